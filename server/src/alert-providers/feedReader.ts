import type { CapParser } from '../cap/capParser.js'
import type { CapDocument, CapMessage, FeedEntry } from '../cap/capTypes.js'
import { MINUTE_MS, type Clock } from '../platform/clock.js'
import { FeedError, type FeedClient } from './feedClient.js'

const MAX_CONCURRENT_REQUEST_COUNT = 8
// Covers providers that rewrite a message without changing its entry in the feed.
const ENTRY_REVALIDATION_INTERVAL_MS = 5 * MINUTE_MS
const EMPTY_DOCUMENT: CapDocument = { messages: [], invalidMessageReasons: [], linkedEntries: [] }

export interface FeedListing {
  messages: CapMessage[]
  /** One for each entry that could not be read. The listing is complete only without any. */
  errors: FeedError[]
}

export interface FeedReader {
  readonly url: string
  /** Rejects with a FeedError when the feed itself cannot be read. */
  read(signal: AbortSignal): Promise<FeedListing>
}

interface CachedDocument {
  document: CapDocument
  baseUrl: string
  conditionalHeaders: Record<string, string>
  version: string
  validatedAt: number
}

interface FeedReaderServices {
  feedClient: FeedClient
  capParser: CapParser
  clock: Clock
}

/** Reads one feed and the CAP messages that it links to, downloading only what has changed. */
export function createFeedReader(
  url: string,
  { feedClient, capParser, clock }: FeedReaderServices,
): FeedReader {
  const cache = new Map<string, CachedDocument>()
  let failedUrls = new Set<string>()

  /** An unchanged, non-empty `version` lets the cache answer without a request. */
  async function loadDocument(
    documentUrl: string,
    version: string,
    signal: AbortSignal,
  ): Promise<CachedDocument> {
    const cached = cache.get(documentUrl)
    const isFresh = cached && clock.now() - cached.validatedAt < ENTRY_REVALIDATION_INTERVAL_MS
    if (isFresh && version !== '' && cached.version === version) return cached

    const response = await feedClient.get(documentUrl, cached?.conditionalHeaders ?? {}, signal)
    let content = response.status === 304 ? cached : undefined
    if (!content) {
      const result = response.status === 204 ? undefined : await capParser.parse(response)
      if (result && !result.isValid) throw new FeedError(result.reason, response.body)
      const { url: baseUrl, conditionalHeaders } = response
      content = {
        document: result?.document ?? EMPTY_DOCUMENT,
        baseUrl,
        conditionalHeaders,
        version,
        validatedAt: 0,
      }
    }
    const loaded = { ...content, version, validatedAt: clock.now() }
    cache.set(documentUrl, loaded)
    return loaded
  }

  return {
    url,
    async read(signal) {
      const { document: index, baseUrl } = await loadDocument(url, '', signal)
      const documents = [index]
      const errors: FeedError[] = []
      const versionsByUrl = new Map<string, string>()
      for (const entry of index.linkedEntries) {
        const entryUrl = resolveLink(entry, baseUrl)
        if (entryUrl) versionsByUrl.set(entryUrl, entry.version)
        else errors.push(new FeedError('An entry has neither a CAP message nor a link to one.'))
      }

      // New entries go first, so that slow or broken ones cannot use up the poll's time.
      const getPriority = (entryUrl: string): number =>
        failedUrls.has(entryUrl) ? 2 : Number(cache.has(entryUrl))
      const queue = [...versionsByUrl]
        .sort(([first], [second]) => getPriority(first) - getPriority(second))
        .values()
      failedUrls = new Set()
      const drainQueue = async (): Promise<void> => {
        for (const [entryUrl, version] of queue) {
          const isAttempted = !signal.aborted
          try {
            documents.push((await loadDocument(entryUrl, version, signal)).document)
          } catch (error) {
            if (!(error instanceof FeedError)) throw error
            if (isAttempted) failedUrls.add(entryUrl)
            errors.push(new FeedError(`${entryUrl}: ${error.message}`, error.body))
          }
        }
      }
      await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUEST_COUNT }, drainQueue))

      for (const cachedUrl of cache.keys()) {
        if (cachedUrl !== url && !versionsByUrl.has(cachedUrl)) cache.delete(cachedUrl)
      }
      for (const document of documents) {
        errors.push(...document.invalidMessageReasons.map((reason) => new FeedError(reason)))
        if (document !== index && document.linkedEntries.length > 0) {
          errors.push(new FeedError('An entry links to another feed, not to a CAP message.'))
        }
      }
      return { messages: documents.flatMap(({ messages }) => messages), errors }
    },
  }
}

function resolveLink({ link }: FeedEntry, baseUrl: string): string | undefined {
  return link !== null && URL.canParse(link, baseUrl) ? new URL(link, baseUrl).href : undefined
}
