import { randomUUID } from 'node:crypto'
import { setMessageWithheld } from '../alert-providers/ledgerRepository.js'
import { MINUTE_MS } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import type { Database } from '../platform/database.js'
import {
  ApiError,
  createFieldError,
  createForbiddenError,
  createNotFoundError,
} from '../platform/errors.js'
import type { OrganizationUser } from '../platform/principals.js'
import { hashToken } from '../platform/tokens.js'
import { publishAlertChanges } from './alertPublisher.js'
import {
  endAlert,
  findAlertByProviderRef,
  findLatestMessageAlert,
  insertAlert,
} from './alertRepository.js'
import type { AlertTarget, ManualAlert } from './alertSchemas.js'
import { isTargetAllowed, listRecipients, type Recipient } from './alertTargets.js'
import { getSilentKeywords, hasSilentKeyword } from './silentKeywords.js'
import { isOpen, type StoredAlert } from './storedAlert.js'

interface ResolvedAlert {
  target: AlertTarget
  recipients: Recipient[]
  areas: string[]
  isSilent: boolean
}

/** Applies the user's location limits and the silent keywords, without storing anything. */
export function resolveManualAlert(
  database: Database,
  user: OrganizationUser,
  input: ManualAlert,
): ResolvedAlert {
  const target: AlertTarget =
    user.role === 'alert_sender' && input.target.kind === 'all'
      ? { kind: 'locations', locations: user.locations }
      : input.target
  if (!isTargetAllowed(database, user, target)) {
    throw createForbiddenError('You can send alerts to your own locations only.')
  }
  const recipients = listRecipients(database, user.organizationId, target)
  if (target.kind === 'displays' && recipients.length === 0) throw createNotFoundError('display')

  const keywords = getSilentKeywords(database, user.organizationId)
  return {
    target,
    recipients,
    areas: target.kind === 'locations' ? [...new Set(target.locations)].filter(Boolean) : [],
    isSilent: input.isSilent || hasSilentKeyword(input, keywords),
  }
}

export function sendManualAlert(
  context: ServerContext,
  user: OrganizationUser,
  input: ManualAlert,
): StoredAlert {
  const { database, clock, auditLog } = context
  const { organizationId } = user
  const { idempotencyKey = randomUUID(), durationMinutes, ...content } = input
  const providerRef = hashToken(JSON.stringify([user.id, idempotencyKey, input]))
  const existingAlert = findAlertByProviderRef(database, organizationId, providerRef)
  if (existingAlert) return existingAlert

  const { recipients, ...resolved } = resolveManualAlert(database, user, input)
  if (resolved.target.kind === 'locations' && recipients.length === 0) {
    throw createFieldError(
      'target',
      'No display is in those locations, so nobody would see the alert.',
    )
  }
  const id = randomUUID()
  const now = clock.now()
  const alert: StoredAlert = {
    ...content,
    ...resolved,
    id,
    organizationId,
    providerRef,
    chainId: id,
    sourceKind: 'manual',
    sourceName: user.name,
    providerId: null,
    messageId: null,
    sentAt: now,
    createdAt: now,
    startsAt: now,
    expiresAt: now + durationMinutes * MINUTE_MS,
    hasProviderExpiry: false,
    endedAt: null,
    endReason: null,
  }
  database.transaction(() => {
    insertAlert(database, alert)
    const summary = `Sent ${describeAlert(alert)}`
    auditLog.record({ organizationId, actor: user, action: 'alert.sent', targetId: id, summary })
  })()
  publishAlertChanges(context, { added: [{ alert, replacedAlertIds: [] }], ended: [] })
  return alert
}

/** Ending an alert twice is not an error. Its message stays in the ledger, so no poll restores it. */
export function endAlertAsUser(
  context: ServerContext,
  user: OrganizationUser,
  requestedAlert: StoredAlert,
): StoredAlert {
  const { database, clock, auditLog } = context
  // While the user confirms, the alert can leave its feed, and can return under another ID.
  const alert = findLatestMessageAlert(database, requestedAlert.messageId) ?? requestedAlert
  if (!isTargetAllowed(database, user, alert.target)) {
    throw createForbiddenError(
      'This alert also covers other locations. Ask an administrator to end it.',
    )
  }
  if (alert.endReason === 'replaced') {
    const message = 'The provider has just updated this alert. Read the update, and end that one.'
    throw new ApiError(409, 'alert_replaced', message)
  }
  if (!isOpen(alert, clock.now()) && alert.endReason !== 'left_feed') return alert

  const endedAlert = database.transaction(() => {
    auditLog.record({
      organizationId: user.organizationId,
      actor: user,
      action: 'alert.ended',
      targetId: alert.id,
      summary: `Ended ${describeAlert(alert)}`,
    })
    if (alert.messageId !== null) setMessageWithheld(database, alert.messageId, false)
    return endAlert(database, alert, 'ended_by_user', alert.endedAt ?? clock.now())
  })()
  publishAlertChanges(context, { added: [], ended: [endedAlert] })
  return endedAlert
}

function describeAlert(alert: StoredAlert): string {
  return `the ${alert.isExercise ? 'drill' : 'alert'} “${alert.headline}”`
}
