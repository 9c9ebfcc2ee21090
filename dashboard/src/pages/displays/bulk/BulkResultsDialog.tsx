import type { ReactElement } from 'react'
import { Button, Dialog, DialogActions, Pill, type Tone } from '../../../components'
import { formatCount, formatNumber } from '../../../formatting'
import styles from './Bulk.module.css'
import type { BulkResult } from './runBulkAction'

const OUTCOMES: Record<BulkResult['outcome'], { label: string; tone: Tone }> = {
  done: { label: 'Done', tone: 'success' },
  not_connected: { label: 'Not connected', tone: 'error' },
  not_found: { label: 'No longer exists', tone: 'neutral' },
  request_failed: { label: 'Request failed', tone: 'error' },
}

interface BulkResultsDialogProps {
  results: BulkResult[]
  onClose: () => void
}

export function BulkResultsDialog({ results, onClose }: BulkResultsDialogProps): ReactElement {
  const doneCount = results.filter(({ outcome }) => outcome === 'done').length
  const canRetry = results.some(({ outcome }) => OUTCOMES[outcome].tone === 'error')
  return (
    <Dialog
      title={`Done for ${formatNumber(doneCount)} of ${formatCount(results.length, 'display')}`}
      description={
        canRetry && 'The displays that couldn’t be reached stay selected, so you can try again.'
      }
      onClose={onClose}
    >
      <ul aria-label="Result for each display" tabIndex={0} className={styles.results}>
        {results.map(({ id, name, outcome }) => (
          <li key={id}>
            {name} <Pill tone={OUTCOMES[outcome].tone}>{OUTCOMES[outcome].label}</Pill>
          </li>
        ))}
      </ul>
      <DialogActions>
        <Button data-autofocus variant="primary" onClick={onClose}>
          Done
        </Button>
      </DialogActions>
    </Dialog>
  )
}
