import { useState, type ReactElement } from 'react'
import { Navigate, useLocation } from 'react-router'
import { QueryBoundary } from '../components'
import { SessionEndedDialog } from '../pages/account/SessionEndedDialog'
import { useSessionQuery } from '../session/sessionQuery'
import { SessionContext, useSession } from '../session/useSession'
import { getHomePath } from './navigation'
import { Shell } from './Shell'
import { StandaloneLayout } from './StandaloneLayout'

/** Renders the shell for a signed-in user, and sends anyone else to the sign-in page. */
export function SessionGate(): ReactElement | null {
  const sessionQuery = useSessionQuery()
  const { pathname, search } = useLocation()
  const [lastSession, setLastSession] = useState(sessionQuery.data)
  if (sessionQuery.data && sessionQuery.data !== lastSession) setLastSession(sessionQuery.data)

  if (lastSession) {
    return (
      <SessionContext value={lastSession}>
        <Shell key={lastSession.user.id} />
        {sessionQuery.data === null && <SessionEndedDialog email={lastSession.user.email} />}
      </SessionContext>
    )
  }
  if (sessionQuery.data === null) {
    return <Navigate to="/sign-in" replace state={{ returnPath: pathname + search }} />
  }
  if (sessionQuery.errorUpdateCount === 0) return null
  return (
    <StandaloneLayout>
      <QueryBoundary query={sessionQuery}>{() => null}</QueryBoundary>
    </StandaloneLayout>
  )
}

export function HomeRedirect(): ReactElement {
  return <Navigate to={getHomePath(useSession().user.role)} replace />
}
