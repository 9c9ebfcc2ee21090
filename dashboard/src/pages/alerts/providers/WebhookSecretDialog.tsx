import type { ReactElement } from 'react'
import type { Schemas } from '../../../api'
import { Button, CopyField, Dialog, DialogActions, Notice } from '../../../components'

interface WebhookSecretDialogProps {
  credentials: Schemas['AlertProviderWithSecret']
  onClose: () => void
}

export function WebhookSecretDialog({
  credentials: { provider, secret },
  onClose,
}: WebhookSecretDialogProps): ReactElement {
  return (
    <Dialog
      title="Enter these at your provider"
      description="Have it post CAP messages to this address. Then send a test message, and look for it in the log."
      onClose={onClose}
    >
      <CopyField label="Webhook address" value={provider.webhookUrl ?? ''} />
      <CopyField
        label="Secret"
        value={secret ?? ''}
        hint="Use it as a bearer token, or as the password with any user name."
      />
      <Notice tone="warning">The secret is shown only once. If you lose it, replace it.</Notice>
      <DialogActions>
        <Button variant="primary" onClick={onClose}>
          Done
        </Button>
      </DialogActions>
    </Dialog>
  )
}
