import { publishAlertChanges } from '../alerts/alertPublisher.js'
import { endAlert, listOpenProviderAlerts } from '../alerts/alertRepository.js'
import { meetsMinimumSeverity } from '../alerts/alertSeverity.js'
import { MAX_HEADLINE_LENGTH } from '../alerts/displayAlertSchemas.js'
import { getSilentKeywords } from '../alerts/silentKeywords.js'
import type { StoredAlert } from '../alerts/storedAlert.js'
import type { CapMessage } from '../cap/capTypes.js'
import { truncateAtWord } from '../cap/plainText.js'
import { toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { setMessageWithheld } from './ledgerRepository.js'
import { appendLogEntries } from './messageLog.js'
import type { StoredProvider } from './providerRepository.js'
import type { MessageResult } from './providerSchemas.js'
import { reconcileAlerts, type MessageEffect } from './reconcileAlerts.js'
import { registerMessage, type IngestionScope, type RegisteredMessage } from './registerMessage.js'

const DUPLICATE_REASON =
  'A message with this sender, identifier, sent time and type had already arrived.'

interface IngestionOptions {
  /** True when the messages are all that a polled feed lists, so that absence has a meaning. */
  isCompleteListing: boolean
}

/**
 * Stores `capMessages`, their effects and their log entries in one transaction, and only then
 * notifies the displays. When it throws, nothing was stored or sent.
 */
export function ingestMessages(
  context: ServerContext,
  provider: StoredProvider,
  capMessages: CapMessage[],
  { isCompleteListing }: IngestionOptions = { isCompleteListing: false },
): MessageResult[] {
  const { database, clock } = context
  const silentKeywords = getSilentKeywords(database, provider.organizationId)
  const scope: IngestionScope = { database, provider, silentKeywords, now: clock.now() }

  const { changes, results } = database.transaction(() => {
    const messages = capMessages.map((cap) => registerMessage(scope, cap))
    const { changes, effects } = reconcileAlerts(scope, selectPendingMessages(provider, messages))
    // A feed repeats its messages in every poll, so only a webhook's duplicates are logged.
    const results = messages
      .filter((message) => !provider.feed || message.novelty === 'new' || effects.has(message))
      .map((message) => createResult(message, effects.get(message)))
    for (const alert of isCompleteListing ? endUnlistedAlerts(scope, messages) : []) {
      changes.ended.push(alert)
      const reason = `“${alert.headline}” is no longer in the feed, so it was ended.`
      results.push({ outcome: 'left_feed', reason, alertId: alert.id, message: null })
    }
    appendLogEntries(database, provider.id, results, scope.now)
    return { changes, results }
  })()

  publishAlertChanges(context, changes)
  return results
}

/** The new messages, and the withheld ones that a feed still lists and that now pass its filter. */
function selectPendingMessages(
  provider: StoredProvider,
  messages: RegisteredMessage[],
): RegisteredMessage[] {
  const pendingMessages = messages.filter(
    ({ novelty, interpretation }) =>
      novelty === 'new' ||
      (novelty === 'withheld' &&
        provider.feed &&
        interpretation.kind === 'alert' &&
        meetsMinimumSeverity(interpretation.content.severity, provider.minimumSeverity)),
  )
  return [...new Map(pendingMessages.map((message) => [message.id, message])).values()]
}

function endUnlistedAlerts(
  { database, provider, now }: IngestionScope,
  listedMessages: RegisteredMessage[],
): StoredAlert[] {
  const listedIds = new Set(listedMessages.map(({ id }) => id))
  // A feed of recent messages drops alerts that are still in force, so their expiry decides.
  const isAbsenceFinal = listedIds.size === 0 || provider.feed?.listsEveryActiveAlert === true
  return listOpenProviderAlerts(database, provider.id, now).flatMap((alert) => {
    const { messageId, hasProviderExpiry } = alert
    if (messageId === null || listedIds.has(messageId)) return []
    if (hasProviderExpiry && !isAbsenceFinal) return []
    // A stale cache in front of a feed can omit an alert for one poll. It returns when listed again.
    setMessageWithheld(database, messageId, true)
    return endAlert(database, alert, 'left_feed', now)
  })
}

function createResult(
  { cap, interpretation, novelty }: RegisteredMessage,
  effect?: MessageEffect,
): MessageResult {
  const { identifier, sender, status, messageType, infos, warnings } = cap
  const isIgnored = novelty === 'new' && interpretation.kind === 'ignored'
  const { outcome, reason, alertId } = effect ?? {
    outcome: isIgnored ? 'ignored' : 'duplicate',
    reason: isIgnored ? interpretation.reason : DUPLICATE_REASON,
    alertId: null,
  }
  const headline =
    interpretation.kind === 'alert'
      ? interpretation.content.headline
      : truncateAtWord(infos[0]?.headline || infos[0]?.event || '', MAX_HEADLINE_LENGTH)
  return {
    outcome,
    reason: [reason, ...warnings].join(' '),
    alertId,
    message: { identifier, sender, status, messageType, headline, sentAt: toIsoTime(cap.sentAt) },
  }
}
