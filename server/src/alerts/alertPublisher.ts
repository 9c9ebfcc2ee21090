import type { ServerContext } from '../platform/context.js'
import {
  listAlertsCrossingBoundary,
  listStartedAlertsWithoutRecipients,
} from './alertRepository.js'
import { listRecipients } from './alertTargets.js'
import { recordRecipients } from './deliveryRepository.js'
import type { AlertCancelEvent, AlertNewEvent } from './displayAlertSchemas.js'
import { getAlertStatus, isScheduled, toDisplayAlert, type StoredAlert } from './storedAlert.js'

// Each can be 10,000 rows, so a burst of alerts is recorded over several ticks.
const MAX_RECORDED_ALERT_COUNT = 3

export interface AlertChanges {
  /** New or modified alerts, each with the IDs of the ended alerts that it replaces. */
  added: { alert: StoredAlert; replacedAlertIds: string[] }[]
  ended: StoredAlert[]
}

/** Sends committed changes to the displays. A display that misses an event catches up by sync. */
export function publishAlertChanges(context: ServerContext, { added, ended }: AlertChanges): void {
  const now = context.clock.now()
  const startedAlerts = added.filter(({ alert }) => getAlertStatus(alert, now) === 'active')
  const announcedIds = new Set<string>()
  for (const { alert, replacedAlertIds } of startedAlerts) {
    emitAlert(context, alert, replacedAlertIds)
    if (alert.target.kind === 'all') replacedAlertIds.forEach((id) => announcedIds.add(id))
  }
  emitCancellations(
    context,
    ended.filter(({ id }) => !announcedIds.has(id)),
  )
  if (startedAlerts.length > 0) recordPendingRecipients(context)
}

/** Publishes the scheduled starts and the expiries that fell after `since`, up to `now`. */
export function publishTimedChanges(context: ServerContext, since: number, now: number): void {
  const alerts = listAlertsCrossingBoundary(context.database, since, now)
  // Displays expire alerts by themselves. The event also covers one whose clock is wrong.
  emitCancellations(
    context,
    alerts.filter((alert) => alert.expiresAt <= now),
  )
  for (const alert of alerts) {
    if (alert.expiresAt > now && isScheduled(alert)) emitAlert(context, alert, [])
  }
  recordPendingRecipients(context)
}

function emitAlert(
  { database, displayGateway }: ServerContext,
  alert: StoredAlert,
  replacedAlertIds: string[],
): void {
  const event: AlertNewEvent = { alert: toDisplayAlert(alert), replacedAlertIds }
  if (alert.target.kind === 'all') {
    displayGateway.emitToOrganization(alert.organizationId, 'alert:new', event)
  } else {
    const displayIds = listRecipients(database, alert.organizationId, alert.target).map(
      ({ id }) => id,
    )
    displayGateway.emitToDisplays(displayIds, 'alert:new', event)
  }
}

/** Addresses whole organizations, because a display may have changed location since the alert. */
function emitCancellations({ displayGateway }: ServerContext, alerts: StoredAlert[]): void {
  for (const organizationId of new Set(alerts.map((alert) => alert.organizationId))) {
    const event: AlertCancelEvent = {
      alertIds: alerts
        .filter((alert) => alert.organizationId === organizationId)
        .map(({ id }) => id),
    }
    displayGateway.emitToOrganization(organizationId, 'alert:cancel', event)
  }
}

/** Runs after the broadcast, so that it neither delays nor fails an alert. The next tick retries. */
function recordPendingRecipients({ database, clock, logger }: ServerContext): void {
  try {
    const alerts = listStartedAlertsWithoutRecipients(
      database,
      clock.now(),
      MAX_RECORDED_ALERT_COUNT,
    )
    for (const alert of alerts) recordRecipients(database, alert)
  } catch (error) {
    logger.error({ err: error }, 'Recording alert recipients failed')
  }
}
