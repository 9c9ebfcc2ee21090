import type { ReactElement } from 'react'
import type { Schemas } from '../../api'
import { SecondaryText } from '../../components'
import { formatCount, formatNumber } from '../../formatting'
import { formatAlertTime } from './alertFormatting'
import styles from './Alerts.module.css'

export function DeliveryProgress({ alert }: { alert: Schemas['Alert'] }): ReactElement {
  const { status, shownCount, recipientCount } = alert
  if (status === 'scheduled') {
    return <SecondaryText>Goes to the displays at {formatAlertTime(alert.startsAt)}.</SecondaryText>
  }
  if (recipientCount === 0) return <SecondaryText>No display was there to show it.</SecondaryText>

  const missingCount = recipientCount - shownCount
  const summary = `${status === 'active' ? 'On' : 'Shown on'} ${formatNumber(shownCount)} of ${formatCount(recipientCount, 'display')}`
  return (
    <div className={styles.progress}>
      <p role="status">
        <strong>{summary}</strong>{' '}
        {missingCount > 0 && <span>{formatNumber(missingCount)} missing</span>}
      </p>
      <progress
        aria-label="Displays that showed the alert"
        value={shownCount}
        max={recipientCount}
      />
    </div>
  )
}
