import type { ReactElement } from 'react'
import { useFormContext, useFormState } from 'react-hook-form'
import {
  Columns,
  Options,
  SelectField,
  Switch,
  TextAreaField,
  TextField,
} from '../../../components'
import { getDurationLabels } from '../alertFormatting'
import { EMPTY_MESSAGE, type MessageValues } from './alertDraft'

const SEVERITY_LABELS = {
  extreme: 'Extreme (red)',
  severe: 'Severe (orange)',
  moderate: 'Moderate (yellow)',
  minor: 'Minor (blue)',
}

/** The fields that an alert and a saved message share. Needs an enclosing `Form`. */
export function MessageFields(): ReactElement {
  const { register, control } = useFormContext<MessageValues>()
  const { errors, defaultValues } = useFormState({ control })
  return (
    <>
      <TextField
        label="Headline"
        hint="What is happening, in a few words."
        autoComplete="off"
        error={errors.headline?.message}
        {...register('headline')}
      />
      <TextAreaField
        label="What to do"
        error={errors.instruction?.message}
        {...register('instruction')}
      />
      <TextAreaField
        label="More detail (optional)"
        rows={2}
        error={errors.description?.message}
        {...register('description')}
      />
      <Columns>
        <SelectField label="Severity" {...register('severity')}>
          <Options labels={SEVERITY_LABELS} />
        </SelectField>
        <SelectField label="Show for" {...register('durationMinutes', { valueAsNumber: true })}>
          <Options
            labels={getDurationLabels(
              defaultValues?.durationMinutes ?? EMPTY_MESSAGE.durationMinutes,
            )}
          />
        </SelectField>
      </Columns>
      <Switch
        label="Silent"
        description="No tone plays while this alert is on screen."
        {...register('isSilent')}
      />
    </>
  )
}
