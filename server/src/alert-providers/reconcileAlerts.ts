import { randomUUID } from 'node:crypto'
import type { AlertChanges } from '../alerts/alertPublisher.js'
import {
  endAlert,
  insertAlert,
  listOpenProviderAlerts,
  setAlertSilent,
} from '../alerts/alertRepository.js'
import { meetsMinimumSeverity } from '../alerts/alertSeverity.js'
import { createLocationTarget } from '../alerts/alertTargets.js'
import { isScheduled, type StoredAlert } from '../alerts/storedAlert.js'
import type { CapAlertContent } from '../cap/interpretCapMessage.js'
import { getMessageFate, type LedgerEntry, type MessageFate } from '../cap/messageLifecycle.js'
import { MINUTE_MS, toIsoTime } from '../platform/clock.js'
import { loadRelatedEntries, setMessageWithheld } from './ledgerRepository.js'
import type { MessageResult } from './providerSchemas.js'
import type { IngestionScope, RegisteredMessage } from './registerMessage.js'

export type MessageEffect = Omit<MessageResult, 'message'> & {
  addedAlert?: AlertChanges['added'][number]
}

export interface Reconciliation {
  changes: AlertChanges
  effects: Map<RegisteredMessage, MessageEffect>
}

interface Ending {
  alert: StoredAlert
  endedBy: LedgerEntry[]
}

/** Brings the provider's alerts in line with its ledger, which already holds `messages`. */
export function reconcileAlerts(
  scope: IngestionScope,
  messages: RegisteredMessage[],
): Reconciliation {
  const { database, provider, now } = scope
  const changes: AlertChanges = { added: [], ended: [] }
  const effects = new Map<RegisteredMessage, MessageEffect>()
  if (messages.length === 0) return { changes, effects }

  const entries = loadRelatedEntries(
    database,
    provider.id,
    messages.map(({ cap }) => cap.identifier),
  )
  const ledger = [...entries.values()]
  const endings: Ending[] = []

  for (const alert of listOpenProviderAlerts(database, provider.id, now)) {
    const entry = alert.messageId === null ? undefined : entries.get(alert.messageId)
    if (!entry) continue
    const { endReason, endedBy, isSilent } = getMessageFate(entry, ledger)
    if (endReason) {
      changes.ended.push(endAlert(database, alert, endReason, now))
      endings.push({ alert, endedBy })
    } else if (isSilent !== alert.isSilent) {
      changes.added.push({ alert: setAlertSilent(database, alert, isSilent), replacedAlertIds: [] })
    }
  }

  for (const message of messages) {
    const { interpretation } = message
    const entry = entries.get(message.id)
    if (!entry || interpretation.kind === 'ignored') continue
    let effect: MessageEffect
    if (interpretation.kind === 'alert') {
      const fate = getMessageFate(entry, ledger)
      const replacedAlerts = listAlertsEndedBy(endings, [entry, ...fate.ancestors])
      effect = applyAlertMessage(scope, message, interpretation.content, fate, replacedAlerts)
    } else {
      effect = describeCancellation(interpretation.reason, listAlertsEndedBy(endings, [entry]))
    }
    effects.set(message, effect)
    if (effect.addedAlert) changes.added.push(effect.addedAlert)
  }
  return { changes, effects }
}

function listAlertsEndedBy(endings: Ending[], entries: LedgerEntry[]): StoredAlert[] {
  return endings
    .filter(({ endedBy }) => endedBy.some((entry) => entries.includes(entry)))
    .map(({ alert }) => alert)
}

function applyAlertMessage(
  { database, provider, now }: IngestionScope,
  message: RegisteredMessage,
  content: CapAlertContent,
  fate: MessageFate,
  replacedAlerts: StoredAlert[],
): MessageEffect {
  const isFiltered = !meetsMinimumSeverity(content.severity, provider.minimumSeverity)
  setMessageWithheld(database, message.id, isFiltered && !fate.endReason)
  if (fate.endReason) {
    const successor = fate.endReason === 'cancelled' ? 'cancellation' : 'update'
    return { outcome: 'superseded', reason: `Its ${successor} had already arrived.`, alertId: null }
  }
  if (isFiltered) {
    const reason = `Its severity, ${content.severity}, is below this link’s minimum, ${provider.minimumSeverity}.`
    const suffix = replacedAlerts.length > 0 ? ' It ended the alert that it updates.' : ''
    return { outcome: 'filtered', reason: reason + suffix, alertId: null }
  }

  const id = randomUUID()
  const alert: StoredAlert = {
    ...content,
    id,
    organizationId: provider.organizationId,
    // Displays drop a providerRef that they know, so an alert that returns needs a new one.
    providerRef: message.novelty === 'new' ? message.providerRef : `${message.providerRef}:${id}`,
    chainId: replacedAlerts[0]?.chainId ?? message.providerRef,
    sourceKind: 'provider',
    sourceName: provider.name,
    providerId: provider.id,
    messageId: message.id,
    target: createLocationTarget(provider.locations),
    isExercise: message.cap.status === 'Exercise',
    isSilent: fate.isSilent,
    sentAt: message.cap.sentAt,
    createdAt: now,
    expiresAt: content.expiresAt ?? content.startsAt + provider.defaultDurationMinutes * MINUTE_MS,
    hasProviderExpiry: content.expiresAt !== null,
    endedAt: null,
    endReason: null,
  }
  insertAlert(database, alert)
  const replacedAlertIds = replacedAlerts.map((replaced) => replaced.id)
  return {
    ...describeAddition(alert, replacedAlertIds.length > 0),
    alertId: id,
    addedAlert: { alert, replacedAlertIds },
  }
}

function describeAddition(
  alert: StoredAlert,
  isUpdate: boolean,
): Pick<MessageResult, 'outcome' | 'reason'> {
  if (isScheduled(alert)) {
    return { outcome: 'scheduled', reason: `It takes effect at ${toIsoTime(alert.startsAt)}.` }
  }
  const manner = `${alert.isExercise ? ' as a drill' : ''}${alert.isSilent ? ', without a tone' : ''}`
  return isUpdate
    ? {
        outcome: 'updated',
        reason: `It replaced an earlier alert and was sent to the displays${manner}.`,
      }
    : { outcome: 'shown', reason: `It was sent to the displays${manner}.` }
}

function describeCancellation(cause: string, endedAlerts: StoredAlert[]): MessageEffect {
  const [firstAlert] = endedAlerts
  const otherAlerts = endedAlerts.length > 1 ? ` and ${endedAlerts.length - 1} more` : ''
  const result = firstAlert
    ? `It ended “${firstAlert.headline}”${otherAlerts}.`
    : 'No matching alert was active.'
  return { outcome: 'cancellation', reason: `${cause} ${result}`, alertId: firstAlert?.id ?? null }
}
