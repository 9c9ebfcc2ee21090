import { describe, expect, it } from 'vitest'
import { ORGANIZATION_ROLES, type Role } from '../../src/platform/principals.js'
import { waitForEvent } from '../sockets.js'
import { startTestServer, type TestServer } from '../testServer.js'
import { listOperations, type Operation } from './operations.js'
import { sendOperation } from './sendOperation.js'
import { createTenant, SHARED_LOCATION, type Tenant } from './tenant.js'

type Caller = Role | 'anonymous' | 'display'

const OTHER_MARKER = 'othertenant'
const ORGANIZATION_CALLERS = [...ORGANIZATION_ROLES, 'display'] as const
const CALLERS = [...ORGANIZATION_CALLERS, 'operator', 'anonymous'] as const
const OPERATIONS = listOperations()

function isAllowed({ access }: Operation, caller: Caller): boolean {
  if (access === 'public') return true
  if (access === 'user') return caller !== 'anonymous' && caller !== 'display'
  return [access].flat().some((allowedCaller) => allowedCaller === caller)
}

function listGrantedOperations(caller: Caller): Operation[] {
  return OPERATIONS.filter(
    (operation) => operation.access !== 'public' && isAllowed(operation, caller),
  )
}

/** Creates a new user for each request, because one operation signs its caller out. */
function createHeaders(server: TestServer, tenant: Tenant, caller: Caller): Record<string, string> {
  if (caller === 'anonymous') return {}
  if (caller === 'display') return { Authorization: `Bearer ${tenant.display.credential}` }
  const organizationId = caller === 'operator' ? null : tenant.organization.id
  const user = server.createUser({ organizationId, role: caller, locations: [SHARED_LOCATION] })
  return { Cookie: user.cookie }
}

/** Sends each operation with the tenant's own IDs, and returns `operationId: status` lines. */
async function collectStatuses(operations: Operation[], caller: Caller): Promise<string[]> {
  const server = await startTestServer()
  const tenant = await createTenant(server, 'own')
  const lines: string[] = []
  for (const operation of operations) {
    const headers = createHeaders(server, tenant, caller)
    const values = { pathIds: tenant.ids, bodyIds: tenant.ids, headers }
    lines.push(
      `${operation.operationId}: ${(await sendOperation(server, operation, values)).status}`,
    )
  }
  return lines
}

/** Everything that the tenant's administrator and display can read. */
async function readTenant(server: TestServer, tenant: Tenant): Promise<unknown[]> {
  const { organization, display, ids } = tenant
  const headers = {
    Cookie: organization.administrator.cookie,
    Authorization: `Bearer ${display.credential}`,
  }
  server.context.writeBatcher.flush()
  const reads = [...listGrantedOperations('administrator'), ...listGrantedOperations('display')]
    .filter(({ method }) => method === 'get')
    .map((operation) => sendOperation(server, operation, { pathIds: ids, bodyIds: ids, headers }))
  return (await Promise.all(reads)).map(({ status, text }) => ({ status, text }))
}

describe('the access rules in openapi.json', () => {
  it('leave only these operations public', () => {
    const publicOperations = OPERATIONS.filter(({ access }) => access === 'public')
    expect(publicOperations.map(({ operationId }) => operationId).sort()).toEqual([
      'createPairingCode',
      'getHealth',
      'getPresenterDisplay',
      'getPresenterSettings',
      'inspectAccountLink',
      'redeemAccountLink',
      'signIn',
    ])
  })

  it.each([
    ['editor', /^\/admin\/(session|password|media|playlists|displays\/bulk)/],
    ['alert_sender', /^\/admin\/(session|password|alerts)(\/|$)/],
    ['operator', /^\/admin\/(session|password|organizations)/],
    ['display', /^\/display\//],
  ] as const)('let the %s write only to %s', (caller, allowedPathPattern) => {
    const writes = listGrantedOperations(caller).filter(({ method }) => method !== 'get')
    expect(writes.filter(({ path }) => !allowedPathPattern.test(path))).toEqual([])
  })
})

describe.each(CALLERS)('a caller that is %s', (caller) => {
  it('is refused by every operation that it is not granted', async () => {
    // The display checks a WHIP token, and the server answers 404 for an unknown display.
    const expectedPattern = /: (401|403)$|Whip\w+: 4\d\d$/
    const operations = OPERATIONS.filter((operation) => !isAllowed(operation, caller))
    const statuses = await collectStatuses(operations, caller)
    expect(statuses.length).toBeGreaterThan(0)
    expect(statuses.filter((line) => !expectedPattern.test(line))).toEqual([])
  })

  // The control for the other tests: their requests are valid, and fail only on access.
  it('gets past validation and authorization in every operation that it is granted', async () => {
    const expectedPattern = /: (20\d|409)$|^changePassword: 400$/
    const statuses = await collectStatuses(listGrantedOperations(caller), caller)
    expect(statuses.filter((line) => !expectedPattern.test(line))).toEqual([])
  })
})

describe.each(ORGANIZATION_CALLERS)('another organization’s %s', (caller) => {
  it.each(['path and body', 'body'])(
    'reads and changes nothing with IDs in the %s',
    async (position) => {
      const server = await startTestServer()
      const own = await createTenant(server, 'own')
      const other = await createTenant(server, OTHER_MARKER)
      const socket = await server.connectDisplay(other.display)
      const events: string[] = []
      socket.onAny((event: string) => events.push(event))
      const expectedState = await readTenant(server, other)
      const pathIds = position === 'body' ? own.ids : other.ids

      for (const operation of listGrantedOperations(caller)) {
        const headers = createHeaders(server, own, caller)
        const response = await sendOperation(server, operation, {
          pathIds,
          bodyIds: other.ids,
          headers,
        })
        expect.soft(response.text ?? '', operation.operationId).not.toContain(OTHER_MARKER)
        expect.soft(response.status, operation.operationId).toBeLessThan(500)
        if (pathIds === other.ids && operation.path.includes('{')) {
          expect.soft(response.status, operation.operationId).toBe(404)
        }
      }

      expect(await readTenant(server, other)).toEqual(expectedState)
      expect(JSON.stringify(await readTenant(server, own))).not.toContain(OTHER_MARKER)
      // Events arrive in order, so this one shows that no other preceded it.
      const lastEvent = waitForEvent(socket, 'display:send-logs')
      server.context.displayGateway.emitToDisplays([other.display.id], 'display:send-logs', {})
      await lastEvent
      expect(events).toEqual(['display:send-logs'])
    },
  )
})
