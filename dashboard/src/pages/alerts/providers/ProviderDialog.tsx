import { useState, type ReactElement } from 'react'
import { Controller, useForm, useFormContext, useFormState, useWatch } from 'react-hook-form'
import { toast } from 'sonner'
import { api, unwrapResponse, type Schemas } from '../../../api'
import {
  Checkbox,
  ChoiceGroup,
  Columns,
  FormDialog,
  Options,
  Radio,
  SelectField,
  Stack,
  TextField,
} from '../../../components'
import { formatDuration } from '../../../formatting'
import { LocationPicker } from '../../../pickers/LocationPicker'
import { getDurationLabels } from '../alertFormatting'
import {
  createProviderValues,
  DEFAULT_MINIMUM_SEVERITIES,
  toProviderInput,
  type ProviderValues,
} from './providerForm'
import { MINIMUM_SEVERITY_LABELS } from './providerLabels'
import { WebhookSecretDialog } from './WebhookSecretDialog'

const POLL_INTERVAL_CHOICES_SEC = [10, 30, 60, 300]

interface ProviderDialogProps {
  /** Absent for a new link. */
  provider?: Schemas['AlertProvider']
  onClose: () => void
}

export function ProviderDialog({ provider, onClose }: ProviderDialogProps): ReactElement {
  const initialValues = createProviderValues(provider)
  const form = useForm({ defaultValues: initialValues })
  const { register, control } = form
  const { errors } = useFormState({ control })
  const [kind, audience] = useWatch({ control, name: ['kind', 'audience'] })
  const [credentials, setCredentials] = useState<Schemas['AlertProviderWithSecret']>()

  async function saveProvider(values: ProviderValues): Promise<void> {
    const body = toProviderInput(values)
    if (provider) {
      const params = { path: { providerId: provider.id } }
      await unwrapResponse(api.PUT('/admin/alert-providers/{providerId}', { params, body }))
    } else {
      const created = await unwrapResponse(api.POST('/admin/alert-providers', { body }))
      if (created.secret) return setCredentials(created)
    }
    onClose()
    toast.success(provider ? 'Provider saved' : 'Provider linked')
  }

  if (credentials) return <WebhookSecretDialog credentials={credentials} onClose={onClose} />

  const kindField = register('kind', {
    onChange: () =>
      form.setValue('minimumSeverity', DEFAULT_MINIMUM_SEVERITIES[form.getValues('kind')]),
  })
  return (
    <FormDialog
      title={provider ? 'Edit provider' : 'Link a provider'}
      size="large"
      form={form}
      submitLabel={provider ? 'Save provider' : 'Link provider'}
      onSubmit={saveProvider}
      onClose={onClose}
    >
      <Columns gap="lg">
        <Stack>
          <TextField
            label="Name"
            autoComplete="off"
            error={errors.name?.message}
            {...register('name')}
          />
          {!provider && (
            <ChoiceGroup label="How alerts arrive">
              <Radio
                label="Webhook"
                description="The provider posts each alert to Hallbeam. Fastest."
                value="webhook"
                {...kindField}
              />
              <Radio
                label="Polled feed"
                description="Hallbeam checks a CAP, Atom or RSS address."
                value="feed"
                {...kindField}
              />
            </ChoiceGroup>
          )}
          {kind === 'feed' && (
            <FeedFields initialIntervalSec={initialValues.feed.pollIntervalSec} />
          )}
        </Stack>
        <Stack>
          <ChoiceGroup label="Show its alerts on">
            <Radio label="All displays" value="all" {...register('audience')} />
            <Radio label="Some locations" value="locations" {...register('audience')} />
          </ChoiceGroup>
          {audience === 'locations' && (
            <Controller
              name="locations"
              control={control}
              rules={{
                validate: (locations) => locations.length > 0 || 'Choose at least one location.',
              }}
              render={({ field, fieldState }) => (
                <LocationPicker
                  label="Locations"
                  value={field.value}
                  onChange={field.onChange}
                  error={fieldState.error?.message}
                />
              )}
            />
          )}
          <SelectField
            label="Severity to show"
            hint="Alerts without a severity always show."
            {...register('minimumSeverity')}
          >
            <Options labels={MINIMUM_SEVERITY_LABELS} />
          </SelectField>
          <SelectField
            label="If an alert has no end time, show it for"
            {...register('defaultDurationMinutes', { valueAsNumber: true })}
          >
            <Options labels={getDurationLabels(initialValues.defaultDurationMinutes)} />
          </SelectField>
        </Stack>
      </Columns>
    </FormDialog>
  )
}

function FeedFields({ initialIntervalSec }: { initialIntervalSec: number }): ReactElement {
  const { register, control } = useFormContext<ProviderValues>()
  const { errors } = useFormState({ control })
  const intervals = [...POLL_INTERVAL_CHOICES_SEC, initialIntervalSec]
  return (
    <>
      <TextField
        label="Feed address"
        type="url"
        placeholder="https://"
        error={errors.feed?.url?.message}
        {...register('feed.url')}
      />
      <SelectField
        label="Check every"
        {...register('feed.pollIntervalSec', { valueAsNumber: true })}
      >
        <Options
          labels={Object.fromEntries(
            intervals.map((intervalSec) => [intervalSec, formatDuration(intervalSec)]),
          )}
        />
      </SelectField>
      <Checkbox
        label="The feed lists every active alert"
        description="An alert then ends as soon as it leaves the feed. Leave this off for a feed of recent messages."
        {...register('feed.listsEveryActiveAlert')}
      />
    </>
  )
}
