import type { ReactElement } from 'react'
import { Navigate, useLocation } from 'react-router'
import { useSessionQuery } from '../../session/sessionQuery'
import { canOpenPath, getHomePath } from '../../shell/navigation'
import { StandaloneLayout } from '../../shell/StandaloneLayout'
import { SignInForm } from './SignInForm'

export function SignInPage(): ReactElement {
  const session = useSessionQuery().data
  const returnPath = (useLocation().state as { returnPath?: string } | null)?.returnPath

  if (session) {
    const { role } = session.user
    const path = returnPath && canOpenPath(role, returnPath) ? returnPath : getHomePath(role)
    return <Navigate to={path} replace />
  }
  return (
    <StandaloneLayout
      title="Sign in"
      description="Manage your displays, signage and alerts."
      footer="Forgot your password? An administrator of your organization can give you a reset link."
    >
      <SignInForm />
    </StandaloneLayout>
  )
}
