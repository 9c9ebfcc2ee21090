import { LogOut } from 'lucide-react'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useNavigate } from 'react-router'
import { toast } from 'sonner'
import { api, unwrapResponse, useAction, type Schemas } from '../../api'
import { Button, Card, Columns, DescriptionList, Form, Page, Row } from '../../components'
import { ROLE_LABELS } from '../../session/roles'
import { useSetSession } from '../../session/sessionQuery'
import { useSession } from '../../session/useSession'
import { NEW_PASSWORD_HINT, PasswordField } from './PasswordField'

export function AccountPage(): ReactElement {
  const { user, organization } = useSession()
  const setSession = useSetSession()
  const navigate = useNavigate()
  const signOut = useAction(async () => {
    await unwrapResponse(api.DELETE('/admin/session'))
    setSession(null)
    await navigate('/sign-in', { flushSync: true })
  })

  return (
    <Page
      title="Your account"
      actions={
        <Button icon={LogOut} isLoading={signOut.isPending} onClick={() => signOut.mutate()}>
          Sign out
        </Button>
      }
    >
      <Columns>
        <Card title="Profile">
          <DescriptionList
            entries={{
              Name: user.name,
              Email: user.email,
              Role: ROLE_LABELS[user.role],
              Organization: organization?.name,
              'Sends alerts to': user.locations.length > 0 ? user.locations.join(', ') : null,
            }}
          />
        </Card>
        <Card title="Password" description="Changing it signs you out everywhere else.">
          <PasswordForm email={user.email} />
        </Card>
      </Columns>
    </Page>
  )
}

function PasswordForm({ email }: { email: string }): ReactElement {
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } })
  const { errors, isSubmitting } = form.formState

  async function changePassword(body: Schemas['PasswordChange']): Promise<void> {
    await unwrapResponse(api.POST('/admin/password', { body }))
    form.reset()
    toast.success('Password changed')
  }

  return (
    <Form
      form={form}
      onSubmit={changePassword}
      actions={
        <Row>
          <Button type="submit" variant="primary" isLoading={isSubmitting}>
            Change password
          </Button>
        </Row>
      }
    >
      {/* Tells a password manager which account to update. */}
      <input hidden readOnly autoComplete="username" value={email} />
      <PasswordField
        label="Current password"
        autoComplete="current-password"
        error={errors.currentPassword?.message}
        {...form.register('currentPassword', { required: 'Enter your current password.' })}
      />
      <PasswordField
        label="New password"
        autoComplete="new-password"
        hint={NEW_PASSWORD_HINT}
        error={errors.newPassword?.message}
        {...form.register('newPassword', { required: 'Choose a new password.' })}
      />
    </Form>
  )
}
