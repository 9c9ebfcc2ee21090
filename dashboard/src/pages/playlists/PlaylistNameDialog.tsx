import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { FormDialog, TextField } from '../../components'
import { LIMITS } from './limits'

interface PlaylistNameDialogProps {
  title: string
  submitLabel: string
  initialName?: string
  onSubmit: (name: string) => unknown
  onClose: () => void
}

export function PlaylistNameDialog({
  initialName = '',
  onSubmit,
  ...dialogProps
}: PlaylistNameDialogProps): ReactElement {
  const maxLength = LIMITS.PlaylistInput.name
  const form = useForm({ defaultValues: { name: initialName.slice(0, maxLength) } })

  async function submitName({ name }: { name: string }): Promise<void> {
    await onSubmit(name.trim())
    dialogProps.onClose()
  }

  return (
    <FormDialog {...dialogProps} form={form} onSubmit={submitName}>
      <TextField
        label="Name"
        placeholder="Lobby, Lunch menu, Spring term…"
        dir="auto"
        autoComplete="off"
        maxLength={maxLength}
        error={form.formState.errors.name?.message}
        {...form.register('name', { validate: (name) => name.trim() !== '' || 'Enter a name.' })}
      />
    </FormDialog>
  )
}
