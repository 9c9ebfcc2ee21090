import type { ReactElement } from 'react'
import { getAlertAppearance, type AlertKind } from './alertAppearance'
import styles from './Alerts.module.css'

export function SeverityBadge({ alert }: { alert: AlertKind }): ReactElement {
  const { label, icon: Icon, style } = getAlertAppearance(alert)
  return (
    <span className={styles.badge} style={style}>
      <Icon size={13} />
      {label}
    </span>
  )
}
