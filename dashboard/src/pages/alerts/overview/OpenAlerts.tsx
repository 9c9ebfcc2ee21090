import { VolumeX } from 'lucide-react'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import type { Schemas } from '../../../api'
import { ButtonLink, Notice, QueryBoundary, Row, SecondaryText } from '../../../components'
import { compareAlerts, getAlertAppearance } from '../alertAppearance'
import { formatAlertTime, formatTarget } from '../alertFormatting'
import type { useAlerts } from '../alertQueries'
import { DeliveryProgress } from '../DeliveryProgress'
import { EndAlertButton } from '../EndAlertButton'
import styles from './OpenAlerts.module.css'

export function OpenAlerts({
  alertsQuery,
}: {
  alertsQuery: ReturnType<typeof useAlerts>
}): ReactElement {
  return (
    <QueryBoundary query={alertsQuery} skeletonRowCount={1}>
      {({ items }) =>
        items.length > 0 ? (
          items
            .toSorted(compareAlerts)
            .map((alert) => <OpenAlertCard key={alert.id} alert={alert} />)
        ) : (
          // Stale data must not read as an all-clear.
          <Notice tone={alertsQuery.isError ? 'neutral' : 'success'}>
            {alertsQuery.isError
              ? 'No alert was active when this page last updated.'
              : 'No alert is active.'}
          </Notice>
        )
      }
    </QueryBoundary>
  )
}

function OpenAlertCard({ alert }: { alert: Schemas['Alert'] }): ReactElement {
  const { bandTitle, icon: Icon, style } = getAlertAppearance(alert)
  const path = `/alerts/${alert.id}`
  return (
    <article aria-label={alert.headline} className={styles.card}>
      <header className={styles.band} style={style}>
        <Icon size={18} />
        <strong>{bandTitle}</strong>
        {alert.isSilent && <VolumeX size={16} role="img" aria-label="Silent" />}
        <span>
          {alert.status === 'scheduled' ? 'Scheduled' : `Until ${formatAlertTime(alert.expiresAt)}`}
        </span>
      </header>
      <div className={styles.body}>
        <div className={styles.heading}>
          <h2 dir="auto">
            <Link to={path}>{alert.headline}</Link>
          </h2>
          <SecondaryText>
            {formatAlertTime(alert.sentAt)} · {alert.sourceName} · {formatTarget(alert.target)}
          </SecondaryText>
        </div>
        <DeliveryProgress alert={alert} />
        <Row className={styles.actions}>
          <ButtonLink to={path}>Details</ButtonLink>
          <EndAlertButton alert={alert} />
        </Row>
      </div>
    </article>
  )
}
