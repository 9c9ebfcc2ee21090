import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { Controller } from 'react-hook-form'
import { api, unwrapResponse, type Schemas } from '../../api'
import {
  Card,
  Columns,
  Options,
  QueryBoundary,
  SelectField,
  SettingsForm,
  SplitLayout,
  TextField,
} from '../../components'
import { useSettingsForm } from '../../hooks/useSettingsForm'
import { PasswordField } from '../account/PasswordField'
import { MediaPicker } from '../media/MediaPicker'
import { AccentColorField } from './AccentColorField'
import { getLanguageLabels } from './alertLanguages'
import { BrandingPreview } from './BrandingPreview'
import { SubscriptionCard } from './SubscriptionCard'

type Organization = Schemas['Organization']
type Settings = Required<Schemas['OrganizationUpdate']>

function toSettings(organization: Organization): Settings {
  const { name, logoMediaId, accentColor, alertLanguage, minimumAppVersion, adminPin } =
    organization
  return { name, logoMediaId, accentColor, alertLanguage, minimumAppVersion, adminPin }
}

async function saveSettings(body: Partial<Settings>): Promise<Settings> {
  return toSettings(await unwrapResponse(api.PATCH('/admin/organization', { body })))
}

export function OrganizationSettings(): ReactElement {
  const organizationQuery = useQuery({
    queryKey: ['organization'],
    queryFn: () => unwrapResponse(api.GET('/admin/organization')),
  })
  if (organizationQuery.data) return <OrganizationForm organization={organizationQuery.data} />
  return (
    <Card isFlush>
      <QueryBoundary query={organizationQuery}>{() => null}</QueryBoundary>
    </Card>
  )
}

function OrganizationForm({ organization }: { organization: Organization }): ReactElement {
  const form = useSettingsForm(toSettings(organization))
  const { errors } = form.formState
  const [name, logoMediaId, accentColor] = form.watch(['name', 'logoMediaId', 'accentColor'])

  return (
    <SplitLayout
      summary={<BrandingPreview name={name} logoMediaId={logoMediaId} accentColor={accentColor} />}
      aside={<SubscriptionCard subscription={organization.subscription} />}
    >
      <SettingsForm form={form} onSave={saveSettings}>
        <Card title="Name and look">
          <TextField
            label="Organization name"
            autoComplete="organization"
            error={errors.name?.message}
            {...form.register('name', { required: 'Enter your organization’s name.' })}
          />
          <Controller
            control={form.control}
            name="logoMediaId"
            render={({ field }) => (
              <MediaPicker
                label="Logo"
                error={errors.logoMediaId?.message}
                value={field.value}
                onChange={(mediaId) => field.onChange(mediaId)}
              />
            )}
          />
          <AccentColorField />
        </Card>
        <Card title="Alerts">
          <SelectField
            label="Alert language"
            hint="When a provider sends an alert in several languages, displays show this one."
            error={errors.alertLanguage?.message}
            {...form.register('alertLanguage')}
          >
            <Options labels={getLanguageLabels(organization.alertLanguage)} />
          </SelectField>
        </Card>
        <Card title="Displays">
          <Columns>
            <TextField
              label="Minimum app version"
              hint="Such as 1.2.0. Older displays are flagged, and keep working."
              autoComplete="off"
              error={errors.minimumAppVersion?.message}
              {...form.register('minimumAppVersion', {
                setValueAs: (text: string | null) => text?.trim() || null,
              })}
            />
            <PasswordField
              label="Admin PIN"
              hint="Six digits. Hold Back on the remote and enter it to open Diagnostics."
              inputMode="numeric"
              autoComplete="one-time-code"
              error={errors.adminPin?.message}
              {...form.register('adminPin')}
            />
          </Columns>
        </Card>
      </SettingsForm>
    </SplitLayout>
  )
}
