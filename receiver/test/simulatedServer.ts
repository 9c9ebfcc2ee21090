import { pbkdf2Sync } from 'node:crypto'
import type { Schemas } from '@hallbeam/api-client'
import type { SyncResponse } from '../src/root/featureContext'
import type { Subscription } from '../src/subscription/subscriptionStatus'
import type { Fetch } from '../src/sync/deviceApi'
import type { FakeClock } from './fakeClock'
import { createSyncResponse, type SyncResponseOverrides } from './syncResponse'

export const TEST_PIN = '135790'
export const TEST_SERVER_URL = 'https://present.example.edu'
const CODE_LIFETIME_MS = 600_000
const PIN_SALT = '00112233445566778899aabbccddeeff'
const ADMIN_PIN = {
  salt: PIN_SALT,
  hash: pbkdf2Sync(TEST_PIN, Buffer.from(PIN_SALT, 'hex'), 10, 32, 'sha256').toString('hex'),
  iterationCount: 10,
}

/** What the network between a display and its server can do to a request. */
export const NETWORK_FAULTS = {
  outage: () => Promise.reject(new Error('fetch failed: java.net.ConnectException')),
  blackHole: () => new Promise<Response>(() => {}),
  portalPage: async () => new Response('<html>Sign in to this network</html>'),
  portalJson: async () => Response.json({ login: true }),
  proxyUnauthorized: async () => createRefusal(401, 'proxy_authentication_required'),
  badGateway: async () => new Response('Bad Gateway', { status: 502 }),
  serverError: async () => createRefusal(500, 'internal_error'),
} satisfies Record<string, Fetch>

/** With `lostReply`, the server handles the request and the display never learns of it. */
export type NetworkFault = keyof typeof NETWORK_FAULTS | 'lostReply'

export interface RecordedRequest {
  route: string
  origin: string
  body: string
}

export interface SimulatedServer {
  fetch: Fetch
  fault: NetworkFault | null
  content: SyncResponseOverrides
  subscription: Subscription
  /** Null while no display is paired. */
  credential: string | null
  /** The requests that reached the server. */
  requests: RecordedRequest[]
  reports: Map<string, Schemas['DisplayReport']>
  isReportValid(report: Schemas['DisplayReport']): boolean
  claimCode(): void
  countRequests(route: string): number
}

function createRefusal(status: number, code: string): Response {
  return Response.json({ error: { code, message: code, requestId: 'request' } }, { status })
}

/**
 * The device API on a fake clock, for the rules that span days and for faults that no real server
 * produces. The end-to-end tests hold the same client against the real server.
 */
export function createSimulatedServer(clock: FakeClock): SimulatedServer {
  let issuedCode = { number: 0, expiresAtMs: 0, isClaimed: false }
  const getServerTime = (): string => new Date(clock.getNowMs()).toISOString()

  function issueCode(): Schemas['PairingCode'] {
    const expiresAtMs = clock.getNowMs() + CODE_LIFETIME_MS
    issuedCode = { number: issuedCode.number + 1, expiresAtMs, isClaimed: false }
    return {
      code: `CODE${String(issuedCode.number).padStart(2, '0')}`,
      pollToken: `poll-token-${issuedCode.number}`,
      expiresAt: new Date(expiresAtMs).toISOString(),
      serverTime: getServerTime(),
    }
  }

  function getClaimStatus(): Schemas['PairingStatus'] {
    if (issuedCode.isClaimed && server.credential) {
      const revocationToken = `revocation-token-${issuedCode.number}`
      return { status: 'claimed', deviceCredential: server.credential, revocationToken }
    }
    return { status: clock.getNowMs() < issuedCode.expiresAtMs ? 'pending' : 'expired' }
  }

  function getSyncResponse(): SyncResponse {
    const settings = { adminPin: ADMIN_PIN, ...server.content.settings }
    return createSyncResponse({ ...server.content, settings, serverTime: getServerTime() })
  }

  function storeReports({ reports }: Schemas['ReportUpload']): Response {
    if (!reports.every(server.isReportValid)) return createRefusal(400, 'invalid_request')
    for (const report of reports) server.reports.set(report.id, report)
    return Response.json({ acceptedCount: reports.length })
  }

  function revokeCredential(token: string | undefined): Response {
    if (
      !server.credential ||
      token !== server.credential.replace('credential', 'revocation-token')
    ) {
      return createRefusal(401, 'revocation_token_invalid')
    }
    server.credential = null
    return new Response(null, { status: 204 })
  }

  function handleRequest({ route, body }: RecordedRequest, token: string | undefined): Response {
    if (route === 'POST /pairing/code') return Response.json(issueCode())
    if (route.startsWith('GET /pairing/code/')) {
      return token === `poll-token-${issuedCode.number}`
        ? Response.json(getClaimStatus())
        : createRefusal(401, 'poll_token_invalid')
    }
    if (route === 'POST /display/revoke') return revokeCredential(token)
    if (token !== server.credential) return createRefusal(401, 'device_credential_invalid')
    if (route === 'GET /display/sync') return Response.json(getSyncResponse())
    if (route === 'GET /subscription/status') return Response.json(server.subscription)
    if (route === 'POST /display/heartbeat') return Response.json({ serverTime: getServerTime() })
    if (route === 'POST /display/status') return storeReports(JSON.parse(body))
    if (route === 'POST /display/logs') return Response.json({ acceptedCount: 0 })
    return createRefusal(404, 'not_found')
  }

  const server: SimulatedServer = {
    fault: null,
    content: {},
    subscription: { status: 'active', changedAt: getServerTime() },
    credential: null,
    requests: [],
    reports: new Map(),
    isReportValid: () => true,
    countRequests: (route) => server.requests.filter((request) => request.route === route).length,
    claimCode() {
      issuedCode.isClaimed = true
      server.credential = `credential-${issuedCode.number}`
    },
    async fetch(request) {
      const { fault } = server
      if (fault && fault !== 'lostReply') return NETWORK_FAULTS[fault]()
      const { origin, pathname } = new URL(request.url)
      const recorded = {
        origin,
        route: `${request.method} ${pathname}`,
        body: await request.text(),
      }
      server.requests.push(recorded)
      const token = request.headers.get('Authorization')?.replace('Bearer ', '')
      const response = handleRequest(recorded, token)
      return fault ? NETWORK_FAULTS.outage() : response
    },
  }
  return server
}
