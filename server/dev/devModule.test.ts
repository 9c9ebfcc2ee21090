import supertest from 'supertest'
import { expect, it, onTestFinished } from 'vitest'
import { createServer } from '../src/createServer.js'
import type { PairingCode } from '../src/pairing/pairingSchemas.js'
import { MINUTE_MS } from '../src/platform/clock.js'
import { IN_MEMORY_DATABASE, openDatabase } from '../src/platform/database.js'
import { createLogger } from '../src/platform/logger.js'
import { parseSettings } from '../src/platform/settings.js'
import { readBody, readRefusal } from '../test/responses.js'
import { createTemporaryDirectory } from '../test/temporaryDirectory.js'
import { createDevModule } from './devModule.js'
import { createOffsetClock } from './offsetClock.js'
import { SAMPLE_DISPLAYS } from './sampleDisplays.js'
import { DEMO_PASSWORD } from './seedAccounts.js'

/** Returns an agent that is signed in as the demo administrator. */
async function startDevServer(hasDemoContent: boolean) {
  const clock = createOffsetClock()
  const environment = { PUBLIC_URL: 'http://localhost', PORT: '0' }
  const server = createServer({
    clock,
    settings: parseSettings({ ...environment, DATA_DIRECTORY: createTemporaryDirectory() }),
    database: openDatabase(IN_MEMORY_DATABASE),
    logger: createLogger('silent'),
    createExtraModule: (context) => createDevModule(context, { clock, hasDemoContent }),
  })
  const agent = supertest.agent(`http://127.0.0.1:${await server.start()}`)
  onTestFinished(() => server.stop())
  await agent
    .post('/admin/session')
    .send({ email: 'admin@example.edu', password: DEMO_PASSWORD })
    .expect(200)
  return agent
}

it('keeps the sample displays online when the clock moves, except the offline one', async () => {
  const agent = await startDevServer(true)
  await agent
    .post('/dev/clock')
    .send({ offsetMs: 60 * MINUTE_MS })
    .expect(200)
  expect(await readBody(agent.get('/admin/displays/summary'))).toMatchObject({
    totalCount: SAMPLE_DISPLAYS.length,
    offlineCount: 1,
  })
})

it('claims a code, or refuses it as the dashboard would, by the offset clock', async () => {
  const agent = await startDevServer(false)
  const device = { deviceId: crypto.randomUUID(), model: 'Test TV', appVersion: '1.0.0' }
  const { code } = await readBody<PairingCode>(agent.post('/pairing/code').send(device))
  const claim = () => agent.post('/dev/pairing/claim').send({ code, name: 'Room 204' })

  await agent
    .post('/dev/clock')
    .send({ offsetMs: 11 * MINUTE_MS })
    .expect(200)
  expect(await readRefusal(claim())).toBe('410 pairing_code_expired')
  await agent.post('/dev/clock').send({ offsetMs: 0 }).expect(200)
  expect(await readBody(claim())).toHaveProperty('displayId')
})

it('sets the subscription status', async () => {
  const agent = await startDevServer(false)
  await agent.post('/dev/subscription').send({ status: 'past_due' }).expect(200)
  expect(await readBody(agent.get('/admin/organization'))).toMatchObject({
    subscription: { status: 'past_due', graceDaysLeft: 7 },
  })
})
