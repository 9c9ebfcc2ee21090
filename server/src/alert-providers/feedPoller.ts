import type { CapParser } from '../cap/capParser.js'
import { truncateAtWord } from '../cap/plainText.js'
import { SECOND_MS } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { endUnlistedAlerts } from './endUnlistedAlerts.js'
import { createFeedClient, FeedError } from './feedClient.js'
import { createFeedReader, type FeedListing, type FeedReader } from './feedReader.js'
import { ingestMessages } from './ingestMessages.js'
import { appendLogEntries, createFailureEntry } from './messageLog.js'
import { findProvider, listFeedProviders, recordPoll } from './providerRepository.js'

// Entries that are not read by then continue in the next poll.
const POLL_TIMEOUT_MS = 20 * SECOND_MS
const MAX_FAILURE_REASON_LENGTH = 600

export interface FeedPoller {
  /** Polls now, after any poll of this provider that is in progress. */
  pollFeed(providerId: string): Promise<void>
  /** Starts the polls whose interval has passed, without waiting for them. */
  pollDueFeeds(): void
  stop(): Promise<void>
}

interface FeedState {
  reader?: FeedReader
  /** Kept in memory, so that a full disk does not turn every tick into a request. */
  startedAt: number
  pendingPoll?: Promise<void>
}

export function createFeedPoller(context: ServerContext, capParser: CapParser): FeedPoller {
  const { database, clock, logger, settings } = context
  const feedClient = createFeedClient({
    userAgent: `Hallbeam/1.0 (emergency alert receiver; +${settings.publicUrl})`,
    allowedNetworks: settings.privateFeedNetworks,
  })
  const states = new Map<string, FeedState>()
  let isStopped = false

  async function runPoll(providerId: string, state: FeedState): Promise<void> {
    const url = isStopped ? undefined : findProvider(database, providerId)?.feed?.url
    if (!url) return
    if (state.reader?.url !== url)
      state.reader = createFeedReader(url, { feedClient, capParser, clock })
    const { messages, errors } = await state.reader
      .read(AbortSignal.timeout(POLL_TIMEOUT_MS))
      .catch((error: unknown): FeedListing => {
        if (error instanceof FeedError) return { messages: [], errors: [error] }
        if (!isStopped) logger.error({ err: error, providerId }, 'Reading an alert feed failed')
        return { messages: [], errors: [new FeedError('The feed could not be processed.')] }
      })

    // The link can be changed or removed during the requests.
    const provider = isStopped ? undefined : findProvider(database, providerId)
    if (provider?.feed?.url !== url) return
    await ingestMessages(context, provider, messages)
    // A failed request ends nothing: an unread entry may be any of the alerts in force.
    if (errors.length === 0) endUnlistedAlerts(context, provider, messages)

    const [error] = errors.toSorted((first, second) => first.message.localeCompare(second.message))
    const prefix = errors.length > 1 ? `${errors.length} entries could not be read. ` : ''
    const reason = error ? truncateAtWord(prefix + error.message, MAX_FAILURE_REASON_LENGTH) : null
    database.transaction(() => {
      recordPoll(database, providerId, reason, clock.now())
      const entries = reason ? [createFailureEntry('poll_failed', reason, error?.body)] : []
      appendLogEntries(database, providerId, entries, clock.now())
    })()
  }

  function pollFeed(providerId: string): Promise<void> {
    const state = states.get(providerId) ?? { startedAt: 0 }
    states.set(providerId, state)
    state.startedAt = clock.now()
    const startPoll = (): Promise<void> => runPoll(providerId, state)
    const poll = Promise.resolve(state.pendingPoll)
      .then(startPoll, startPoll)
      .finally(() => {
        if (state.pendingPoll === poll) state.pendingPoll = undefined
      })
    state.pendingPoll = poll
    return poll
  }

  return {
    pollFeed,
    pollDueFeeds() {
      const providers = new Map(
        listFeedProviders(database).map((provider) => [provider.id, provider]),
      )
      for (const providerId of states.keys()) {
        if (!providers.has(providerId)) states.delete(providerId)
      }
      for (const { id: providerId, feed } of providers.values()) {
        const state = states.get(providerId)
        // The absolute value keeps polling alive after a backward clock step.
        const elapsedMs = state ? Math.abs(clock.now() - state.startedAt) : Infinity
        if (!feed || state?.pendingPoll || elapsedMs < feed.pollIntervalSec * SECOND_MS) continue
        pollFeed(providerId).catch((error: unknown) => {
          logger.error({ err: error, providerId }, 'Storing a feed poll failed')
        })
      }
    },
    async stop() {
      isStopped = true
      await feedClient.close()
    },
  }
}
