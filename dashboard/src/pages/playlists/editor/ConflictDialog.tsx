import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { getErrorMessage } from '../../../api'
import { Button, ChoiceGroup, Dialog, DialogActions, Notice, Radio } from '../../../components'

export type ConflictResolution = 'copy' | 'replace' | 'discard'

const RESOLUTIONS = [
  {
    value: 'copy',
    label: 'Keep both',
    description: 'Saves yours as a new playlist, and leaves theirs on the displays.',
  },
  { value: 'replace', label: 'Keep mine', description: 'Their changes are lost.' },
  { value: 'discard', label: 'Keep theirs', description: 'Your changes are lost.' },
] as const

interface ConflictDialogProps {
  /** The server's message, which names who saved. */
  message: string
  onResolve: (resolution: ConflictResolution) => Promise<unknown>
  onClose: () => void
}

export function ConflictDialog({ message, onResolve, onClose }: ConflictDialogProps): ReactElement {
  const [resolution, setResolution] = useState<ConflictResolution>('copy')
  const mutation = useMutation({ mutationFn: () => onResolve(resolution) })
  return (
    <Dialog title="This playlist has changed" description={message} onClose={onClose}>
      <ChoiceGroup label="Which version do you want to keep?">
        {RESOLUTIONS.map((option) => (
          <Radio
            key={option.value}
            name="resolution"
            {...option}
            checked={resolution === option.value}
            onChange={() => setResolution(option.value)}
          />
        ))}
      </ChoiceGroup>
      {mutation.isError && <Notice tone="error">{getErrorMessage(mutation.error)}</Notice>}
      <DialogActions>
        <Button onClick={onClose}>Keep editing</Button>
        <Button
          variant={resolution === 'copy' ? 'primary' : 'danger'}
          isLoading={mutation.isPending}
          onClick={() => mutation.mutate()}
        >
          Continue
        </Button>
      </DialogActions>
    </Dialog>
  )
}
