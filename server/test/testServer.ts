import { randomUUID } from 'node:crypto'
import type { Socket } from 'socket.io-client'
import supertest from 'supertest'
import { onTestFinished } from 'vitest'
import { insertSession } from '../src/accounts/sessionRepository.js'
import { insertUser } from '../src/accounts/userRepository.js'
import { createServer, type HallbeamServer } from '../src/createServer.js'
import type { Display } from '../src/displays/displaySchemas.js'
import { insertOrganization } from '../src/organizations/organizationRepository.js'
import { getPairingStatus, issuePairingCode } from '../src/pairing/pairingCodes.js'
import type { ServerContext } from '../src/platform/context.js'
import { IN_MEMORY_DATABASE, openDatabase } from '../src/platform/database.js'
import { createLogger, type Logger } from '../src/platform/logger.js'
import { SESSION_COOKIE_NAME } from '../src/platform/openApi.js'
import type { Role } from '../src/platform/principals.js'
import { parseSettings, type Environment } from '../src/platform/settings.js'
import { connectSocket } from './sockets.js'
import { createTemporaryDirectory } from './temporaryDirectory.js'
import { createTestClock, type TestClock } from './testClock.js'

export const TEST_PUBLIC_URL = 'https://hallbeam.example.edu'

export type TestAgent = ReturnType<typeof supertest.agent>

export interface TestUser {
  id: string
  email: string
  /** The value of the Cookie header. */
  cookie: string
  request: TestAgent
}

export interface TestOrganization {
  id: string
  administrator: TestUser
}

export interface TestDisplay {
  id: string
  deviceId: string
  connectionName: string
  credential: string
  revocationToken: string
  request: TestAgent
}

export interface TestServerOptions {
  environment?: Environment
  /** Keeps the database in a file, which `restart` requires. */
  isOnDisk?: boolean
  logger?: Logger
}

export interface TestServer {
  url: string
  readonly context: ServerContext
  clock: TestClock
  /** Sends no credential. */
  request: ReturnType<typeof supertest>
  stop(): Promise<void>
  /** Starts again on the same port and data. */
  restart(): Promise<void>
  createOrganization(name?: string): TestOrganization
  createUser(user: { organizationId: string | null; role: Role; locations?: string[] }): TestUser
  pairDisplay(
    organization: TestOrganization,
    display?: { name?: string; location?: string },
  ): Promise<TestDisplay>
  connectDisplay(display: TestDisplay, headers?: Record<string, string>): Promise<Socket>
}

/** Starts the real server on loopback. It stops, and its data is deleted, when the test ends. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const dataDirectory = createTemporaryDirectory()
  const clock = createTestClock()
  const logger = options.logger ?? createLogger('silent')

  function createInstance(port: number): HallbeamServer {
    const settings = parseSettings({
      PUBLIC_URL: TEST_PUBLIC_URL,
      DATA_DIRECTORY: dataDirectory,
      PORT: String(port),
      ...options.environment,
    })
    const database = openDatabase(options.isOnDisk ? settings.databasePath : IN_MEMORY_DATABASE)
    return createServer({ settings, database, clock, logger })
  }

  let instance = createInstance(0)
  const port = await instance.start()
  const url = `http://127.0.0.1:${port}`

  const server: TestServer = {
    url,
    clock,
    request: supertest(url),
    get context() {
      return instance.context
    },
    async stop() {
      if (instance.context.database.open) await instance.stop()
    },
    async restart() {
      await server.stop()
      instance = createInstance(port)
      await instance.start()
    },
    createOrganization(name = 'Lincoln Schools') {
      const organization = { name, subscriptionStatus: 'active' as const }
      const id = insertOrganization(server.context.database, clock.now(), organization)
      return { id, administrator: server.createUser({ organizationId: id, role: 'administrator' }) }
    },
    createUser({ organizationId, role, locations = [] }) {
      const { database } = server.context
      const email = `${role}-${randomUUID()}@example.edu`
      const user = { organizationId, role, locations, email, name: `Test ${role}` }
      const { id } = insertUser(database, clock.now(), user)
      const cookie = `${SESSION_COOKIE_NAME}=${insertSession(database, clock.now(), id)}`
      return { id, email, cookie, request: supertest.agent(url).set('Cookie', cookie) }
    },
    async pairDisplay({ administrator }, { name = 'Room 204', location } = {}) {
      const { database } = server.context
      const device = { deviceId: randomUUID(), model: 'Test TV', appVersion: '1.0.0' }
      const { code, pollToken } = issuePairingCode(database, clock.now(), device)
      const claim = administrator.request.post('/admin/displays').send({ code, name, location })
      const { id, deviceId, connectionName } = (await claim.expect(201)).body as Display
      const pairing = getPairingStatus(database, clock.now(), code, pollToken)
      if (pairing.status !== 'claimed') throw new Error(`Expected claimed, got ${pairing.status}`)
      const { deviceCredential: credential, revocationToken } = pairing
      const request = supertest.agent(url).auth(credential, { type: 'bearer' })
      return { id, deviceId, connectionName, credential, revocationToken, request }
    },
    connectDisplay: (display, headers) => connectSocket(url, display.credential, headers),
  }

  onTestFinished(() => server.stop())
  return server
}
