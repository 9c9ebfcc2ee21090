import type { ReactElement } from 'react'
import { api, unwrapResponse } from '../../../api'
import {
  Card,
  Columns,
  Options,
  SelectField,
  SettingsForm,
  Switch,
  TextField,
} from '../../../components'
import { useSettingsForm } from '../../../hooks/useSettingsForm'
import {
  FooterField,
  LocationField,
  MirroringModeField,
  NameField,
  PlaylistField,
  TakeoverField,
} from '../DisplayFields'
import type { DisplayProps } from './displayApi'
import { toDisplaySettings, toDisplayUpdate, type DisplaySettings } from './displaySettings'

function getTimeZoneLabels(currentZone: string | null): Record<string, string> {
  // The list of canonical zones lacks aliases, such as UTC, that a display can have.
  const zones = [...Intl.supportedValuesOf('timeZone'), ...(currentZone ? [currentZone] : [])]
  return Object.fromEntries(zones.map((zone) => [zone, zone.replaceAll('_', ' ')]))
}

export function DisplaySettingsForm({ display }: DisplayProps): ReactElement {
  const form = useSettingsForm(toDisplaySettings(display))
  const { errors } = form.formState
  const usesOwnPin = form.watch('hasOwnPin')

  async function saveSettings(changes: Partial<DisplaySettings>): Promise<DisplaySettings> {
    const request = {
      params: { path: { displayId: display.id } },
      body: toDisplayUpdate(changes, usesOwnPin),
    }
    return toDisplaySettings(
      await unwrapResponse(api.PATCH('/admin/displays/{displayId}', request)),
    )
  }

  return (
    <SettingsForm form={form} onSave={saveSettings}>
      <Card title="Room">
        <Columns>
          <NameField />
          <LocationField />
        </Columns>
        <Columns>
          <TextField
            label="Wi-Fi name"
            hint="The network for presenters. Leave it empty to show the TV’s own."
            autoComplete="off"
            error={errors.wifiName?.message}
            {...form.register('wifiName')}
          />
          <SelectField
            label="Time zone"
            error={errors.timeZone?.message}
            {...form.register('timeZone')}
          >
            <Options
              labels={{ '': 'The TV’s own setting', ...getTimeZoneLabels(display.timeZone) }}
            />
          </SelectField>
        </Columns>
      </Card>
      <Card title="Signage">
        <PlaylistField />
        <FooterField />
      </Card>
      <Card title="Presenting">
        <TextField
          label="Connection name"
          hint="What presenters type to find this display. It follows the name when you rename the display."
          autoComplete="off"
          error={errors.connectionName?.message}
          {...form.register('connectionName')}
        />
        <MirroringModeField />
        <TakeoverField />
      </Card>
      <Card title="Admin PIN">
        <Switch
          label="Use a separate PIN"
          description="Otherwise the organization’s PIN, from Settings, opens Diagnostics on this TV."
          {...form.register('hasOwnPin')}
        />
        {usesOwnPin && (
          <TextField
            label="New PIN"
            hint={
              display.hasOwnPin
                ? 'Leave it empty to keep the current PIN.'
                : 'Six digits. It isn’t shown again.'
            }
            inputMode="numeric"
            autoComplete="off"
            error={errors.adminPin?.message}
            {...form.register('adminPin', {
              required: !display.hasOwnPin && 'Enter a PIN for this display.',
            })}
          />
        )}
      </Card>
    </SettingsForm>
  )
}
