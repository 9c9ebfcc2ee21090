import type { NotifierMessage } from '../platform/notifier'
import type { Alert } from './alertRules'

const MAX_ENDED_ID_COUNT = 200

export type AlertEvent = Extract<NotifierMessage, { type: 'alert:new' | 'alert:cancel' }>

/** What the server has told this display. Expired alerts stay, since the clock may be corrected. */
export interface AlertLedger {
  alerts: Alert[]
  /** Cancelled and replaced alerts, which a repeated `alert:new` must not bring back. */
  endedIds: string[]
}

function endAlerts(ledger: AlertLedger, alertIds: string[]): AlertLedger {
  return {
    alerts: ledger.alerts.filter((alert) => !alertIds.includes(alert.id)),
    endedIds: [...new Set([...ledger.endedIds, ...alertIds])].slice(-MAX_ENDED_ID_COUNT),
  }
}

export function applyAlertEvent(ledger: AlertLedger, event: AlertEvent): AlertLedger {
  if (event.type === 'alert:cancel') return endAlerts(ledger, event.alertIds)

  const { alert } = event
  const { alerts, endedIds } = endAlerts(
    ledger,
    event.replacedAlertIds.filter((id) => id !== alert.id),
  )
  if (endedIds.includes(alert.id)) return { alerts, endedIds }
  return { alerts: [...alerts.filter(({ id }) => id !== alert.id), alert], endedIds }
}

/**
 * Replaces the alerts with the server's `activeAlerts`. That list may be older than the
 * `eventsDuringSync` that arrived while its request was in flight, so they are applied again.
 */
export function applySyncReply(
  ledger: AlertLedger,
  activeAlerts: Alert[],
  eventsDuringSync: AlertEvent[],
): AlertLedger {
  const endedIds = ledger.endedIds.filter((id) => !activeAlerts.some((alert) => alert.id === id))
  return eventsDuringSync.reduce(applyAlertEvent, { alerts: activeAlerts, endedIds })
}
