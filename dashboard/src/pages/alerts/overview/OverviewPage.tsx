import { Clipboard, TriangleAlert } from 'lucide-react'
import type { ReactElement } from 'react'
import { ButtonLink, Card, ErrorState } from '../../../components'
import { useAlerts, useSavedMessages } from '../alertQueries'
import { AlertsFrame } from '../AlertsFrame'
import { SavedMessagePicker } from '../compose/SavedMessagePicker'
import { AlertHistory } from './AlertHistory'
import { OpenAlerts } from './OpenAlerts'

export function OverviewPage(): ReactElement {
  const alertsQuery = useAlerts('open')
  const messagesQuery = useSavedMessages()
  // One error replaces three. Saved messages that did load stay available for sending.
  const hasFailed = alertsQuery.isLoadingError && messagesQuery.isLoadingError
  const retryQueries = (): void =>
    void Promise.all([alertsQuery.refetch(), messagesQuery.refetch()])

  return (
    <AlertsFrame
      isOpenToAlertSenders
      actions={
        <>
          <ButtonLink to="/alerts/new?drill=1" icon={Clipboard}>
            Run a drill
          </ButtonLink>
          <ButtonLink to="/alerts/new" variant="danger" icon={TriangleAlert}>
            Send alert
          </ButtonLink>
        </>
      }
    >
      {hasFailed ? (
        <Card>
          <ErrorState error={alertsQuery.error} onRetry={retryQueries} />
        </Card>
      ) : (
        <>
          <OpenAlerts alertsQuery={alertsQuery} />
          <SavedMessagePicker messagesQuery={messagesQuery} />
          <AlertHistory />
        </>
      )}
    </AlertsFrame>
  )
}
