import type { ReactElement } from 'react'
import type { Schemas } from '../../api'
import { Button, CopyField, Dialog, DialogActions } from '../../components'
import { formatDateTime } from '../../formatting'

export type IssuedLink = Schemas['AccountLink'] & { email: string }

interface AccountLinkDialogProps {
  link: IssuedLink
  onClose: () => void
}

export function AccountLinkDialog({ link, onClose }: AccountLinkDialogProps): ReactElement {
  return (
    <Dialog
      title={link.purpose === 'invitation' ? 'Invitation ready' : 'Reset link ready'}
      description={`Hallbeam sends no email. Copy this link and send it to ${link.email} yourself.`}
      onClose={onClose}
    >
      <CopyField
        label="One-time link"
        value={link.url}
        hint={`It works once, until ${formatDateTime(link.expiresAt)}, and isn’t shown again.`}
      />
      <DialogActions>
        <Button variant="primary" onClick={onClose}>
          Done
        </Button>
      </DialogActions>
    </Dialog>
  )
}
