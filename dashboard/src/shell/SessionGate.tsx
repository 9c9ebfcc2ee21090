import type { ReactElement } from 'react'
import { Navigate, useLocation } from 'react-router'
import { QueryBoundary } from '../components'
import { useSessionQuery } from '../session/sessionQuery'
import { SessionContext, useSession } from '../session/useSession'
import { getHomePath } from './navigation'
import { Shell } from './Shell'
import { StandaloneLayout } from './StandaloneLayout'

/** Renders the shell for a signed-in user, and sends anyone else to the sign-in page. */
export function SessionGate(): ReactElement | null {
  const sessionQuery = useSessionQuery()
  const { pathname, search } = useLocation()

  if (sessionQuery.data) {
    return (
      <SessionContext value={sessionQuery.data}>
        <Shell />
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
