import type { ReactElement } from 'react'
import { ConfirmDialog } from '../../components/ConfirmDialog'

interface EndSessionDialogProps {
  senderName: string
  onConfirm(): void
  onCancel(): void
}

export function EndSessionDialog({ senderName, ...actions }: EndSessionDialogProps): ReactElement {
  return (
    <ConfirmDialog
      icon="stop-circle"
      title="End this presentation?"
      message={`${senderName} will be disconnected, and the code will change.`}
      confirmLabel="End presentation"
      cancelLabel="Keep presenting"
      {...actions}
    />
  )
}
