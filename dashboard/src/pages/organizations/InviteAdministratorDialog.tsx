import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { api, unwrapResponse, type Schemas } from '../../api'
import { FormDialog, TextField } from '../../components'
import type { IssuedLink } from '../account/AccountLinkDialog'

interface InviteAdministratorDialogProps {
  organization: Schemas['OperatorOrganization']
  onInvited: (link: IssuedLink) => void
  onClose: () => void
}

export function InviteAdministratorDialog({
  organization,
  onInvited,
  onClose,
}: InviteAdministratorDialogProps): ReactElement {
  const form = useForm({ defaultValues: { email: '' } })

  async function inviteAdministrator(body: { email: string }): Promise<void> {
    const request = { params: { path: { organizationId: organization.id } }, body }
    const link = await unwrapResponse(
      api.POST('/admin/organizations/{organizationId}/administrators', request),
    )
    onInvited({ ...link, email: body.email })
  }

  return (
    <FormDialog
      title="Invite administrator"
      description={`They manage the displays and people of ${organization.name}.`}
      form={form}
      submitLabel="Create invitation"
      onSubmit={inviteAdministrator}
      onClose={onClose}
    >
      <TextField
        label="Email"
        type="email"
        hint="For someone who is already its administrator, you get a password reset link."
        autoComplete="off"
        error={form.formState.errors.email?.message}
        {...form.register('email', { required: 'Enter their email address.' })}
      />
    </FormDialog>
  )
}
