import { format } from 'date-fns'
import { useState, type ReactElement } from 'react'
import type { Schemas } from '../../../api'
import { TextAreaField, TextField } from '../../../components'
import { MediaPicker } from '../../media/MediaPicker'
import { LIMITS } from '../limits'
import { createTextBinder, type FieldsProps } from './fieldBinding'

const LOCAL_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm"

export function WelcomeFields(props: FieldsProps<Schemas['WelcomeFields']>): ReactElement {
  const bindText = createTextBinder(props, LIMITS.WelcomeFields)
  return (
    <>
      <TextField label="Title" {...bindText('title')} />
      <TextField label="Line above the title" {...bindText('eyebrow')} />
      <TextAreaField label="Message" rows={2} {...bindText('message')} />
    </>
  )
}

export function AnnouncementFields(
  props: FieldsProps<Schemas['AnnouncementFields']>,
): ReactElement {
  const { fields, getError, onChange } = props
  const bindText = createTextBinder(props, LIMITS.AnnouncementFields)
  return (
    <>
      <TextField label="Title" {...bindText('title')} />
      <TextField label="Line above the title" {...bindText('eyebrow')} />
      <TextAreaField label="Message" {...bindText('body')} />
      <MediaPicker
        label="Photo (optional)"
        error={getError('photoMediaId')}
        value={fields.photoMediaId}
        onChange={(photoMediaId) => onChange({ ...fields, photoMediaId })}
      />
    </>
  )
}

export function CountdownFields(props: FieldsProps<Schemas['CountdownFields']>): ReactElement {
  const { fields, getError, onChange } = props
  const bindText = createTextBinder(props, LIMITS.CountdownFields)
  // The typed text is kept while it matches, because a half-typed year does not survive formatting.
  const [typed, setTyped] = useState({ targetAt: '', localTime: '' })
  const isTyped = typed.targetAt === fields.targetAt || fields.targetAt === ''

  function changeTarget(localTime: string): void {
    const date = new Date(localTime)
    const targetAt = Number.isNaN(date.getTime()) ? '' : date.toISOString()
    setTyped({ targetAt, localTime })
    onChange({ ...fields, targetAt })
  }

  return (
    <>
      <TextField label="Title" {...bindText('title')} />
      <TextField
        label="Count down to"
        type="datetime-local"
        max="9999-12-31T23:59"
        hint="In this device’s time zone."
        error={getError('targetAt')}
        value={isTyped ? typed.localTime : format(fields.targetAt, LOCAL_TIME_FORMAT)}
        onChange={(event) => changeTarget(event.target.value)}
      />
      <TextAreaField label="Message" rows={2} {...bindText('message')} />
      <TextField label="Text when the time is up" {...bindText('finishedMessage')} />
    </>
  )
}

export function LinkFields(props: FieldsProps<Schemas['LinkFields']>): ReactElement {
  const bindText = createTextBinder(props, LIMITS.LinkFields)
  return (
    <>
      <TextField label="Title" {...bindText('title')} />
      <TextField
        label="Web address"
        inputMode="url"
        autoCapitalize="none"
        spellCheck={false}
        placeholder="example.edu/clubs"
        hint="A short address is easier to scan from across the room."
        error={props.getError('url')}
        {...bindText('url')}
      />
      <TextAreaField label="Message" rows={2} {...bindText('message')} />
    </>
  )
}
