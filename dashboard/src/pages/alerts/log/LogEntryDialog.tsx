import type { ReactElement } from 'react'
import type { Schemas } from '../../../api'
import {
  Button,
  ButtonLink,
  DescriptionList,
  Dialog,
  DialogActions,
  Notice,
  Stack,
} from '../../../components'
import { formatCount, formatDateTime } from '../../../formatting'
import styles from '../Alerts.module.css'
import { OUTCOMES } from './logOutcomes'

interface LogEntryDialogProps {
  title: string
  entry: Schemas['AlertLogEntry']
  onClose: () => void
}

export function LogEntryDialog({ title, entry, onClose }: LogEntryDialogProps): ReactElement {
  const { message, repeatCount } = entry
  const { label, tone } = OUTCOMES[entry.outcome]
  return (
    <Dialog title={title} size="large" onClose={onClose}>
      <Notice tone={tone} title={label}>
        {entry.reason}
      </Notice>
      <DescriptionList
        entries={{
          Provider: entry.providerName,
          Received: formatDateTime(entry.receivedAt),
          Repeated: repeatCount > 1 ? `${formatCount(repeatCount, 'time')} in a row` : null,
          Type: message && `${message.messageType}, ${message.status}`,
          Sent: message && formatDateTime(message.sentAt),
          Sender: message?.sender,
          Identifier: message?.identifier,
        }}
      />
      {entry.bodyExcerpt && (
        <Stack gap="xs">
          <h3>Start of what was received</h3>
          <pre className={styles.code}>{entry.bodyExcerpt}</pre>
        </Stack>
      )}
      <DialogActions>
        {entry.alertId && <ButtonLink to={`/alerts/${entry.alertId}`}>View alert</ButtonLink>}
        <Button variant="primary" onClick={onClose}>
          Done
        </Button>
      </DialogActions>
    </Dialog>
  )
}
