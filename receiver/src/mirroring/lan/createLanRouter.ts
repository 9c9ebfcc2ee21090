import {
  normalizeConnectionName,
  SDP_CONTENT_TYPE,
  type WhipRequest,
} from '@hallbeam/mirror-protocol'
import type { Timers } from '../../platform/deviceClock'
import type { WhipHandler } from '../createWhipHandler'
import { createRefusalResponse, type Refusal } from '../refusals'
import type { HttpRequest, HttpResponse } from './httpMessages'

export const OFFERS_PER_MINUTE = 30
const MINUTE_MS = 60_000
const TARGET_PATTERN = /^\/whip\/([^/?]+)(?:\/([^/?]+))?\/?(?:\?(.*))?$/

const PREFLIGHT_HEADERS = {
  'accept-post': SDP_CONTENT_TYPE,
  'access-control-allow-methods': 'GET, POST, PATCH, DELETE',
  'access-control-allow-headers': 'Authorization, Content-Type, If-Match',
  'access-control-allow-private-network': 'true',
  'access-control-max-age': '7200',
}

export interface LanRequest extends HttpRequest {
  requestId: string
  remoteAddress: string
  /** Aborted if the sender disconnects before the response. */
  signal: AbortSignal
}

export type LanRouter = (request: LanRequest) => Promise<HttpResponse>

/** Does on the LAN what the server's /whip routes do: routing, preflights and the rate limit. */
export function createLanRouter(
  handleWhipRequest: WhipHandler,
  timers: Timers,
  getConnectionName: () => string,
): LanRouter {
  const offerCounts = new Map<string, number>()
  let windowEndsAtMs = -Infinity

  function countOffer(remoteAddress: string): Refusal | null {
    const nowMs = timers.getMonotonicMs()
    if (nowMs >= windowEndsAtMs) {
      offerCounts.clear()
      windowEndsAtMs = nowMs + MINUTE_MS
    }
    const offerCount = (offerCounts.get(remoteAddress) ?? 0) + 1
    offerCounts.set(remoteAddress, offerCount)
    if (offerCount <= OFFERS_PER_MINUTE) return null
    const retryAfterSeconds = Math.ceil((windowEndsAtMs - nowMs) / 1000)
    return { code: 'rate_limited', details: { retryAfterSeconds } }
  }

  function isOwnName(encodedName: string): boolean {
    try {
      const name = decodeURIComponent(encodedName)
      return normalizeConnectionName(name) === normalizeConnectionName(getConnectionName())
    } catch {
      return false
    }
  }

  return async function routeRequest(request) {
    const { requestId } = request
    if (request.method === 'OPTIONS') return { status: 200, headers: PREFLIGHT_HEADERS, body: '' }

    // DHCP can give this address to another display. A session outlives a change of name.
    const [, name, sessionId, queryText] = TARGET_PATTERN.exec(request.url) ?? []
    if (!name || !(sessionId || isOwnName(name))) {
      return createRefusalResponse({ code: 'display_not_found' }, requestId)
    }
    if (['GET', 'HEAD'].includes(request.method)) return { status: 204, headers: {}, body: '' }

    const methods: WhipRequest['method'][] = sessionId ? ['PATCH', 'DELETE'] : ['POST']
    const method = methods.find((allowedMethod) => allowedMethod === request.method)
    if (!method) {
      const response = createRefusalResponse({ code: 'method_not_allowed' }, requestId)
      const allow = ['GET', 'OPTIONS', ...methods].join(', ')
      return { ...response, headers: { ...response.headers, allow } }
    }

    const whipRequest = toWhipRequest(request, method, sessionId, new URLSearchParams(queryText))
    if (method !== 'POST') return handleWhipRequest(whipRequest)
    const refusal = countOffer(request.remoteAddress)
    if (refusal) return createRefusalResponse(refusal, requestId)
    request.signal.addEventListener('abort', () => {
      void handleWhipRequest({ ...whipRequest, method: 'CANCEL' })
    })
    return handleWhipRequest(whipRequest)
  }
}

function toWhipRequest(
  { requestId, headers, body }: LanRequest,
  method: WhipRequest['method'],
  sessionId: string | undefined,
  query: URLSearchParams,
): WhipRequest {
  return {
    method,
    requestId,
    sessionId,
    query: {
      senderName: query.get('senderName') ?? undefined,
      senderPlatform: query.get('senderPlatform') ?? undefined,
      challengeToken: query.get('challengeToken') ?? undefined,
    },
    headers: {
      authorization: headers.get('authorization'),
      'content-type': headers.get('content-type'),
      'if-match': headers.get('if-match'),
    },
    body,
    isOffSite: false,
    iceServers: [],
  }
}
