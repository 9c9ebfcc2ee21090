import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { publishAlertChanges } from '../alerts/alertPublisher.js'
import { meetsMinimumSeverity } from '../alerts/alertSeverity.js'
import { createLocationTarget, hasRecipients } from '../alerts/alertTargets.js'
import { MAX_HEADLINE_LENGTH } from '../alerts/displayAlertSchemas.js'
import { getSilentKeywords } from '../alerts/silentKeywords.js'
import type { CapMessage } from '../cap/capTypes.js'
import { truncateAtWord } from '../cap/plainText.js'
import { toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { appendLogEntries } from './messageLog.js'
import type { StoredProvider } from './providerRepository.js'
import type { MessageResult } from './providerSchemas.js'
import { reconcileAlerts, type MessageEffect } from './reconcileAlerts.js'
import { registerMessage, type IngestionScope, type RegisteredMessage } from './registerMessage.js'

const BATCH_SIZE = 50
const DUPLICATE_REASON =
  'A message with this sender, identifier, sent time and type had already arrived.'
const NO_RECIPIENTS_WARNING = 'No display is in this link’s locations, so nobody sees it.'

/**
 * Applies `capMessages` in batches, so that a long feed cannot delay other work. The order does not
 * change the final state; newest first keeps an outdated alert from showing between two batches.
 */
export async function ingestMessages(
  context: ServerContext,
  provider: StoredProvider,
  capMessages: CapMessage[],
): Promise<MessageResult[]> {
  const sortedMessages = capMessages.toSorted((first, second) => second.sentAt - first.sentAt)
  const results: MessageResult[] = []
  for (let offset = 0; offset < sortedMessages.length; offset += BATCH_SIZE) {
    if (offset > 0) await yieldToEventLoop()
    results.push(
      ...ingestBatch(context, provider, sortedMessages.slice(offset, offset + BATCH_SIZE)),
    )
  }
  return results
}

/**
 * Stores the messages, their effects and their log entries in one transaction, and only then
 * notifies the displays. When it throws, nothing of this batch was stored or sent.
 */
function ingestBatch(
  context: ServerContext,
  provider: StoredProvider,
  capMessages: CapMessage[],
): MessageResult[] {
  const { database, clock } = context
  const silentKeywords = getSilentKeywords(database, provider.organizationId)
  const scope: IngestionScope = { database, provider, silentKeywords, now: clock.now() }

  const { changes, results } = database.transaction(() => {
    const messages = capMessages.map((cap) => registerMessage(scope, cap))
    const { changes, effects } = reconcileAlerts(scope, selectPendingMessages(provider, messages))
    const alertWarnings = changes.added.length > 0 ? listTargetWarnings(scope) : []
    // A feed repeats its messages in every poll, so only a webhook's duplicates are logged.
    const results = messages
      .filter((message) => !provider.feed || message.novelty === 'new' || effects.has(message))
      .map((message) => createResult(message, effects.get(message), alertWarnings))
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

/** A link names its locations as text, so moving their displays leaves it without any. */
function listTargetWarnings({ database, provider }: IngestionScope): string[] {
  const target = createLocationTarget(provider.locations)
  const isAddressable =
    target.kind === 'all' || hasRecipients(database, provider.organizationId, target)
  return isAddressable ? [] : [NO_RECIPIENTS_WARNING]
}

function createResult(
  { cap, interpretation, novelty }: RegisteredMessage,
  effect: MessageEffect | undefined,
  alertWarnings: string[],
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
    reason: [reason, ...(effect?.addedAlert ? alertWarnings : []), ...warnings].join(' '),
    alertId,
    message: { identifier, sender, status, messageType, headline, sentAt: toIsoTime(cap.sentAt) },
  }
}
