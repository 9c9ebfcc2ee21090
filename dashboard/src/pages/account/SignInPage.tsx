import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { Navigate, useLocation } from 'react-router'
import { api, unwrapResponse, type Schemas } from '../../api'
import { Button, Form, TextField } from '../../components'
import { useSessionQuery, useSetSession } from '../../session/sessionQuery'
import { canOpenPath, getHomePath } from '../../shell/navigation'
import { StandaloneLayout } from '../../shell/StandaloneLayout'
import { PasswordField } from './PasswordField'

export function SignInPage(): ReactElement {
  const session = useSessionQuery().data
  const setSession = useSetSession()
  const returnPath = (useLocation().state as { returnPath?: string } | null)?.returnPath
  const form = useForm<Schemas['SignInInput']>({ defaultValues: { email: '', password: '' } })
  const { errors, isSubmitting } = form.formState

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
      <Form
        form={form}
        onSubmit={async (body) =>
          setSession(await unwrapResponse(api.POST('/admin/session', { body })))
        }
        actions={
          <Button type="submit" variant="primary" isLoading={isSubmitting}>
            Sign in
          </Button>
        }
      >
        <TextField
          label="Email"
          type="email"
          autoComplete="username"
          autoFocus
          error={errors.email?.message}
          {...form.register('email', { required: 'Enter your email address.' })}
        />
        <PasswordField
          label="Password"
          autoComplete="current-password"
          error={errors.password?.message}
          {...form.register('password', { required: 'Enter your password.' })}
        />
      </Form>
    </StandaloneLayout>
  )
}
