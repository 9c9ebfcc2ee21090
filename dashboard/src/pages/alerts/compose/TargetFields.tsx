import { useId, type ReactElement } from 'react'
import type { Schemas } from '../../../api'
import { ChoiceGroup, Radio, Stack } from '../../../components'
import { DisplayPicker } from '../../../pickers/DisplayPicker'
import { LocationPicker } from '../../../pickers/LocationPicker'
import { useSession } from '../../../session/useSession'

type AlertTarget = Schemas['AlertTarget']

interface TargetFieldsProps {
  value: AlertTarget
  onChange: (target: AlertTarget) => void
  error?: string
}

export function TargetFields({ value, onChange, error }: TargetFieldsProps): ReactElement {
  const groupName = useId()
  const isLimited = useSession().user.role === 'alert_sender'
  const choices: [string, AlertTarget][] = [
    [isLimited ? 'All my locations' : 'All displays', { kind: 'all' }],
    ['Some locations', { kind: 'locations', locations: [] }],
    ['Some displays', { kind: 'displays', displayIds: [] }],
  ]

  return (
    <Stack gap="sm">
      <ChoiceGroup label="Send to">
        {choices.map(([label, target]) => (
          <Radio
            key={target.kind}
            name={groupName}
            label={label}
            checked={value.kind === target.kind}
            onChange={() => onChange(target)}
          />
        ))}
      </ChoiceGroup>
      {value.kind === 'locations' && (
        <LocationPicker
          label="Locations"
          value={value.locations}
          error={error}
          onChange={(locations) => onChange({ kind: 'locations', locations })}
        />
      )}
      {value.kind === 'displays' && (
        <DisplayPicker
          label="Displays"
          value={value.displayIds}
          error={error}
          onChange={(displayIds) => onChange({ kind: 'displays', displayIds })}
        />
      )}
    </Stack>
  )
}
