import { useId, type ReactElement } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import type { Schemas } from '../../api'
import { ChoiceGroup, Options, Radio, SelectField, Switch, TextField } from '../../components'
import { useLocations } from '../../pickers/useLocations'
import { usePlaylistLabels } from './usePlaylistLabels'

// Each field edits the property of the same name in the enclosing `Form`.

type DisplayValues = Schemas['DisplayUpdate']

const MIRRORING_MODES: Record<Schemas['MirroringMode'], { label: string; description: string }> = {
  code: { label: 'Code', description: 'Anyone who types the code on the screen can present.' },
  approval: {
    label: 'Code and approval',
    description: 'Someone with the remote also accepts each presenter. Suits classrooms.',
  },
  disabled: { label: 'Off', description: 'Signage and alerts only. Suits corridors.' },
}

export function NameField(): ReactElement {
  const { register, formState } = useFormContext<DisplayValues>()
  return (
    <TextField
      label="Name"
      hint="Shown on the TV, such as Room 204."
      autoComplete="off"
      error={formState.errors.name?.message}
      {...register('name', { required: 'Give the display a name.' })}
    />
  )
}

export function LocationField(): ReactElement {
  const { register, formState } = useFormContext<DisplayValues>()
  const locations = useLocations().data
  const listId = useId()
  return (
    <>
      <TextField
        label="Location"
        hint="Pick one in use, or type a new one."
        list={listId}
        autoComplete="off"
        error={formState.errors.location?.message}
        {...register('location')}
      />
      <datalist id={listId}>
        {locations?.map(({ name }) => (
          <option key={name} value={name} />
        ))}
      </datalist>
    </>
  )
}

export function PlaylistField(): ReactElement {
  const { field, fieldState } = useController<DisplayValues, 'playlistId'>({ name: 'playlistId' })
  const labels = usePlaylistLabels()
  return (
    <SelectField
      label="Playlist"
      error={fieldState.error?.message}
      {...field}
      value={field.value ?? ''}
      onChange={(event) => field.onChange(event.target.value || null)}
    >
      <option value="">None (room name and clock)</option>
      <Options labels={labels ?? (field.value ? { [field.value]: 'Loading…' } : {})} />
    </SelectField>
  )
}

export function FooterField(): ReactElement {
  return (
    <Switch
      label="Show the footer"
      description="The strip with the display’s name, its code and the Wi-Fi name."
      {...useFormContext<DisplayValues>().register('showFooter')}
    />
  )
}

export function TakeoverField(): ReactElement {
  return (
    <Switch
      label="Allow takeover"
      description="A second person can ask to take over from the current presenter."
      {...useFormContext<DisplayValues>().register('allowTakeover')}
    />
  )
}

export function MirroringModeField(): ReactElement {
  const { register } = useFormContext<DisplayValues>()
  return (
    <ChoiceGroup label="Mirroring mode">
      {Object.entries(MIRRORING_MODES).map(([mode, text]) => (
        <Radio key={mode} value={mode} {...text} {...register('mirroringMode')} />
      ))}
    </ChoiceGroup>
  )
}
