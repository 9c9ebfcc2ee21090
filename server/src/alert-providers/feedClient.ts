import { lookup } from 'node:dns'
import type { LookupFunction } from 'node:net'
import { Agent, fetch, type Response } from 'undici'
import { MAX_CAP_BODY_BYTES } from '../cap/parseCapDocument.js'
import { SECOND_MS } from '../platform/clock.js'
import { findUrlProblem, isAddressAllowed, PRIVATE_ADDRESS_MESSAGE } from './addressPolicy.js'

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS
const MAX_REDIRECT_COUNT = 5
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308])
// api.weather.gov answers with JSON unless one of these types is preferred.
const ACCEPT_HEADER =
  'application/cap+xml, application/atom+xml, application/rss+xml, application/xml;q=0.9, text/xml;q=0.9, */*;q=0.1'

/** A failure whose `message` is shown to administrators. */
export class FeedError extends Error {
  constructor(
    message: string,
    readonly body?: Buffer,
  ) {
    super(message)
  }
}

export interface FeedResponse {
  /** The address after redirects. */
  url: string
  status: number
  body: Buffer
  contentType?: string
  /** The headers that make the next request for this address conditional. */
  conditionalHeaders: Record<string, string>
}

export interface FeedClient {
  /** Resolves for 2xx and 304, and otherwise rejects with a FeedError. */
  get(
    url: string,
    conditionalHeaders: Record<string, string>,
    signal: AbortSignal,
  ): Promise<FeedResponse>
  close(): Promise<void>
}

interface FeedClientOptions {
  userAgent: string
  allowedNetworks: readonly string[]
  timeoutMs?: number
}

export function createFeedClient({
  userAgent,
  allowedNetworks,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: FeedClientOptions): FeedClient {
  const dispatcher = new Agent({ connect: { lookup: createGuardedLookup(allowedNetworks) } })

  async function followRedirects(
    startUrl: string,
    headers: Record<string, string>,
    signal: AbortSignal,
  ): Promise<Response> {
    let url = new URL(startUrl)
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const problem = findUrlProblem(url, allowedNetworks)
      if (problem)
        throw new FeedError(redirectCount > 0 ? `A redirect was refused. ${problem}` : problem)
      const response = await fetch(url, { dispatcher, headers, signal, redirect: 'manual' })
      const location = response.headers.get('location')
      if (!REDIRECT_STATUSES.has(response.status) || !location) return response
      await response.body?.cancel()
      url = new URL(location, url)
    }
    throw new FeedError(`The address redirects more than ${MAX_REDIRECT_COUNT} times.`)
  }

  return {
    async get(url, conditionalHeaders, signal) {
      const headers = { 'User-Agent': userAgent, Accept: ACCEPT_HEADER, ...conditionalHeaders }
      const timeoutSignal = AbortSignal.timeout(timeoutMs)
      try {
        const response = await followRedirects(
          url,
          headers,
          AbortSignal.any([signal, timeoutSignal]),
        )
        if (!response.ok && response.status !== 304) {
          await response.body?.cancel()
          throw new FeedError(`The provider answered with HTTP status ${response.status}.`)
        }
        return {
          url: response.url,
          status: response.status,
          body: await readLimitedBody(response),
          contentType: response.headers.get('content-type') ?? undefined,
          conditionalHeaders: getConditionalHeaders(response),
        }
      } catch (error) {
        if (timeoutSignal.aborted || signal.aborted)
          throw new FeedError('The provider did not answer in time.')
        throw toFeedError(error)
      }
    },
    close: () => dispatcher.destroy(),
  }
}

/** Checks the addresses that the socket then connects to, which defeats DNS rebinding. */
function createGuardedLookup(allowedNetworks: readonly string[]): LookupFunction {
  return (hostname, options, callback) => {
    lookup(hostname, { ...options, all: true }, (error, addresses) => {
      if (error) return callback(error, [])
      const allowedAddresses = addresses.filter(({ address }) =>
        isAddressAllowed(address, allowedNetworks),
      )
      const [firstAddress] = allowedAddresses
      if (!firstAddress) return callback(new FeedError(PRIVATE_ADDRESS_MESSAGE), [])
      callback(null, options.all ? allowedAddresses : firstAddress.address, firstAddress.family)
    })
  }
}

/** Counts decompressed bytes. Leaving the loop cancels the download. */
async function readLimitedBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = []
  let sizeBytes = 0
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    sizeBytes += chunk.length
    if (sizeBytes > MAX_CAP_BODY_BYTES) throw new FeedError('The reply is larger than 5 MB.')
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

/** Prefers the ETag: Last-Modified cannot tell two changes within one second apart. */
function getConditionalHeaders({ headers }: Response): Record<string, string> {
  const etag = headers.get('etag')
  if (etag) return { 'If-None-Match': etag }
  const lastModified = headers.get('last-modified')
  return lastModified && lastModified !== headers.get('date')
    ? { 'If-Modified-Since': lastModified }
    : {}
}

function toFeedError(error: unknown): FeedError {
  // fetch wraps network errors in a TypeError.
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error
  if (cause instanceof FeedError) return cause
  const detail = cause instanceof Error && 'code' in cause ? String(cause.code) : String(cause)
  return new FeedError(`The provider could not be reached (${detail}).`)
}
