import type { ReactElement } from 'react'
import { useNavigate } from 'react-router'
import { Button, Dialog } from '../../components'
import { SignInForm } from './SignInForm'

/** Covers the page instead of replacing it, so that unsaved input outlasts an expired session. */
export function SessionEndedDialog({ email }: { email: string }): ReactElement {
  const navigate = useNavigate()
  const openSignInPage = () => void navigate('/sign-in')
  return (
    <Dialog
      title="You’ve been signed out"
      description="Sign in again to carry on where you left off."
      hasOpaqueBackdrop
      onClose={openSignInPage}
    >
      <SignInForm fixedEmail={email} />
      <Button variant="ghost" onClick={openSignInPage}>
        Use another account
      </Button>
    </Dialog>
  )
}
