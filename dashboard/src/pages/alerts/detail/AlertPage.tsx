import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useParams } from 'react-router'
import { api, LIVE_POLL_INTERVAL_MS, unwrapResponse, type Schemas } from '../../../api'
import {
  Card,
  DescriptionList,
  Notice,
  Page,
  Pill,
  QueryBoundary,
  Stack,
} from '../../../components'
import { formatDateTime } from '../../../formatting'
import { formatStatus, formatTarget } from '../alertFormatting'
import { AlertPreview } from '../AlertPreview'
import { DELIVERY_POLL_INTERVAL_MS, isAlertOpen } from '../alertQueries'
import styles from '../Alerts.module.css'
import { DeliveryProgress } from '../DeliveryProgress'
import { EndAlertButton } from '../EndAlertButton'
import { SeverityBadge } from '../SeverityBadge'
import { DeliveryList } from './DeliveryList'

// Roughly what the preview's single page holds.
const PREVIEWED_TEXT_LENGTH = 200
// A longer headline would push the delivery figures off a phone's screen.
const MAX_TITLE_LENGTH = 60
const STATUS_TONES = {
  active: 'error',
  scheduled: 'info',
  cancelled: 'neutral',
  expired: 'neutral',
} as const

export function AlertPage(): ReactElement {
  const { alertId = '' } = useParams()
  const alertQuery = useQuery({
    queryKey: ['alert', alertId],
    queryFn: () =>
      unwrapResponse(api.GET('/admin/alerts/{alertId}', { params: { path: { alertId } } })),
    // Displays that were offline keep reporting after an alert has ended.
    refetchInterval: ({ state }) =>
      state.data && isAlertOpen(state.data) ? DELIVERY_POLL_INTERVAL_MS : LIVE_POLL_INTERVAL_MS,
  })
  const alert = alertQuery.data

  return (
    <Page
      title={alert && alert.headline.length <= MAX_TITLE_LENGTH ? alert.headline : 'Alert'}
      backLink={{ to: '/alerts', label: 'Alerts' }}
      badge={
        alert && (
          <>
            {alert.isExercise && <SeverityBadge alert={alert} />}
            <Pill tone={STATUS_TONES[alert.status]} hasDot>
              {formatStatus(alert)}
            </Pill>
          </>
        )
      }
      actions={alert && <EndAlertButton alert={alert} />}
    >
      <QueryBoundary query={alertQuery}>
        {(loadedAlert) => (
          <>
            {isAlertOpen(loadedAlert) && !loadedAlert.canEnd && (
              <Notice>
                This also covers locations other than yours, so only an administrator can end it.
              </Notice>
            )}
            <AlertSummary alert={loadedAlert} />
            {loadedAlert.recipientCount > 0 && <DeliveryList alert={loadedAlert} />}
          </>
        )}
      </QueryBoundary>
    </Page>
  )
}

function AlertSummary({ alert }: { alert: Schemas['Alert'] }): ReactElement {
  const paragraphs = [alert.instruction, alert.description, alert.areas.join('; ')].filter(Boolean)
  return (
    <Card>
      <div className={styles.split}>
        <Stack gap="lg">
          <DeliveryProgress alert={alert} />
          <DescriptionList
            entries={{
              'Sent by': alert.sourceName,
              'Sent to': formatTarget(alert.target),
              [alert.status === 'scheduled' ? 'Starts' : 'Started']: formatDateTime(alert.startsAt),
              [isAlertOpen(alert) ? 'Ends' : 'Ended']: formatDateTime(
                alert.endedAt ?? alert.expiresAt,
              ),
              Sound: alert.isSilent ? 'Silent' : 'Tone, once',
            }}
          />
        </Stack>
        <Stack gap="xs">
          <AlertPreview alert={alert} />
          {alert.headline.length + paragraphs.join('').length > PREVIEWED_TEXT_LENGTH && (
            <details className={styles.disclosure}>
              <summary>Read the whole message</summary>
              <p dir="auto" className={styles.fullText}>
                {[alert.headline, ...paragraphs].join('\n\n')}
              </p>
            </details>
          )}
        </Stack>
      </div>
    </Card>
  )
}
