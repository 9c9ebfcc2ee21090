import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { toast } from 'sonner'
import { api, unwrapResponse, type Schemas } from '../../api'
import { ChoiceGroup, FormDialog, Notice, Radio, TextField } from '../../components'
import { SUBSCRIPTION_LABELS } from '../../session/subscription'

type Organization = Schemas['OperatorOrganization']
type OrganizationInput = Schemas['OperatorOrganizationInput']

const STATUS_DESCRIPTIONS: [Schemas['SubscriptionStatus'], string][] = [
  ['active', 'Every feature is on.'],
  ['trialing', 'Every feature is on, marked as a trial.'],
  ['past_due', 'Displays keep working for 7 days, then are blocked.'],
  ['canceled', 'Displays are blocked. Emergency alerts still show.'],
]

interface OrganizationDialogProps {
  /** Absent to create one. */
  organization?: Organization
  onCreated: (organization: Organization) => void
  onClose: () => void
}

export function OrganizationDialog({
  organization,
  onCreated,
  onClose,
}: OrganizationDialogProps): ReactElement {
  const currentStatus = organization?.subscription.status ?? 'active'
  const form = useForm<OrganizationInput>({
    defaultValues: { name: organization?.name ?? '', subscriptionStatus: currentStatus },
  })
  const isCanceling =
    form.watch('subscriptionStatus') === 'canceled' && currentStatus !== 'canceled'

  async function saveOrganization(body: OrganizationInput): Promise<void> {
    if (!organization)
      return onCreated(await unwrapResponse(api.POST('/admin/organizations', { body })))
    const params = { path: { organizationId: organization.id } }
    await unwrapResponse(api.PATCH('/admin/organizations/{organizationId}', { params, body }))
    toast.success('Changes saved')
    onClose()
  }

  return (
    <FormDialog
      title={organization ? 'Edit organization' : 'New organization'}
      form={form}
      submitLabel={organization ? 'Save changes' : 'Create organization'}
      onSubmit={saveOrganization}
      onClose={onClose}
    >
      <TextField
        label="Name"
        autoComplete="off"
        error={form.formState.errors.name?.message}
        {...form.register('name', { required: 'Enter the organization’s name.' })}
      />
      <ChoiceGroup label="Subscription">
        {STATUS_DESCRIPTIONS.map(([status, description]) => (
          <Radio
            key={status}
            value={status}
            label={SUBSCRIPTION_LABELS[status]}
            description={description}
            {...form.register('subscriptionStatus')}
          />
        ))}
      </ChoiceGroup>
      {organization && isCanceling && (
        <Notice tone="warning">
          Saving stops signage and presenting on every display of {organization.name}.
        </Notice>
      )}
    </FormDialog>
  )
}
