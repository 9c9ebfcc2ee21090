import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { api, unwrapResponse, type Schemas } from '../../api'
import { Button, Form, TextField } from '../../components'
import { useSetSession } from '../../session/sessionQuery'
import { PasswordField } from './PasswordField'

/** With `fixedEmail`, only that account can sign in. */
export function SignInForm({ fixedEmail }: { fixedEmail?: string }): ReactElement {
  const setSession = useSetSession()
  const form = useForm({ defaultValues: { email: fixedEmail ?? '', password: '' } })
  const { errors, isSubmitting } = form.formState

  async function signIn(body: Schemas['SignInInput']): Promise<void> {
    setSession(await unwrapResponse(api.POST('/admin/session', { body })))
  }

  return (
    <Form
      form={form}
      onSubmit={signIn}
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
        autoFocus={!fixedEmail}
        readOnly={Boolean(fixedEmail)}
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
  )
}
