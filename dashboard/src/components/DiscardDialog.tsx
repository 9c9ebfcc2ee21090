import type { ReactElement } from 'react'
import { Button } from './Button'
import { Dialog, DialogActions } from './Dialog'

interface DiscardDialogProps {
  onDiscard: () => void
  onClose: () => void
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactElement {
  return (
    <Dialog title="Discard your changes?" description="They haven’t been saved." onClose={onClose}>
      <DialogActions>
        <Button data-autofocus onClick={onClose}>
          Keep editing
        </Button>
        <Button variant="danger" onClick={onDiscard}>
          Discard
        </Button>
      </DialogActions>
    </Dialog>
  )
}
