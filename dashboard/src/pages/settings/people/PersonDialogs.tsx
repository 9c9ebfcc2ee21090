import type { ReactElement } from 'react'
import { useController, useForm, useFormContext } from 'react-hook-form'
import { toast } from 'sonner'
import { api, unwrapResponse, type Schemas } from '../../../api'
import { ChoiceGroup, FormDialog, Radio, TextField } from '../../../components'
import { LocationPicker } from '../../../pickers/LocationPicker'
import { ROLE_LABELS } from '../../../session/roles'
import type { IssuedLink } from '../../account/AccountLinkDialog'

type OrganizationRole = Schemas['OrganizationRole']

const ROLE_DESCRIPTIONS: [OrganizationRole, string][] = [
  ['administrator', 'Manages everything, including displays and people.'],
  ['editor', 'Manages playlists and media.'],
  ['alert_sender', 'Sends and ends alerts for the locations that you choose.'],
]

function RoleFields(): ReactElement {
  const { register, watch } = useFormContext<Schemas['UserUpdate']>()
  const { field, fieldState } = useController<Schemas['UserUpdate'], 'locations'>({
    name: 'locations',
  })
  return (
    <>
      <ChoiceGroup label="Role">
        {ROLE_DESCRIPTIONS.map(([role, description]) => (
          <Radio
            key={role}
            value={role}
            label={ROLE_LABELS[role]}
            description={description}
            {...register('role')}
          />
        ))}
      </ChoiceGroup>
      {watch('role') === 'alert_sender' && (
        <LocationPicker
          label="Locations"
          error={fieldState.error?.message}
          value={field.value ?? []}
          onChange={field.onChange}
        />
      )}
    </>
  )
}

interface InvitePersonDialogProps {
  onInvited: (link: IssuedLink) => void
  onClose: () => void
}

export function InvitePersonDialog({ onInvited, onClose }: InvitePersonDialogProps): ReactElement {
  const form = useForm<Schemas['UserInvitation']>({
    defaultValues: { email: '', role: 'editor', locations: [] },
  })

  async function invitePerson(body: Schemas['UserInvitation']): Promise<void> {
    onInvited({ ...(await unwrapResponse(api.POST('/admin/users', { body }))), email: body.email })
  }

  return (
    <FormDialog
      title="Invite person"
      description="You get a one-time link to send them."
      form={form}
      submitLabel="Create invitation"
      onSubmit={invitePerson}
      onClose={onClose}
    >
      <TextField
        label="Email"
        type="email"
        autoComplete="off"
        error={form.formState.errors.email?.message}
        {...form.register('email', { required: 'Enter their email address.' })}
      />
      <RoleFields />
    </FormDialog>
  )
}

interface EditPersonDialogProps {
  person: Schemas['User']
  onClose: () => void
}

export function EditPersonDialog({ person, onClose }: EditPersonDialogProps): ReactElement {
  const { id, name, email, role, locations } = person
  const form = useForm<Schemas['UserUpdate']>({
    defaultValues: { name, locations, role: role === 'operator' ? undefined : role },
  })

  async function updatePerson(body: Schemas['UserUpdate']): Promise<void> {
    await unwrapResponse(
      api.PATCH('/admin/users/{userId}', { params: { path: { userId: id } }, body }),
    )
    toast.success('Changes saved')
    onClose()
  }

  return (
    <FormDialog
      title="Edit person"
      description={email}
      form={form}
      submitLabel="Save changes"
      onSubmit={updatePerson}
      onClose={onClose}
    >
      <TextField
        label="Name"
        autoComplete="off"
        error={form.formState.errors.name?.message}
        {...form.register('name')}
      />
      <RoleFields />
    </FormDialog>
  )
}
