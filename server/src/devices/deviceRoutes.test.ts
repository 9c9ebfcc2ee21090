import { pbkdf2Sync } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { sendHeartbeat, startPairedServer } from '../../test/fleet.js'
import {
  readAuditSummaries,
  readBody,
  readDisplay,
  readRefusal,
  readSync,
} from '../../test/responses.js'
import { waitForEvent } from '../../test/sockets.js'
import type { TestDisplay } from '../../test/testServer.js'
import { MINUTE_MS, toIsoTime } from '../platform/clock.js'
import { syncResponseSchema } from './deviceSchemas.js'

async function acceptsPin(display: TestDisplay, pin: string): Promise<boolean> {
  const { salt, hash, iterationCount } = (await readSync(display)).settings.adminPin
  const key = pbkdf2Sync(pin, Buffer.from(salt, 'hex'), iterationCount, 32, 'sha256')
  return key.toString('hex') === hash
}

describe('sync', () => {
  it('matches its schema and carries the server’s time', async () => {
    const { server, display } = await startPairedServer()
    const sync = await readSync(display)
    expect(syncResponseSchema.parse(sync)).toEqual(sync)
    expect(sync.serverTime).toBe(toIsoTime(server.clock.now()))
  })

  it('carries the hash of the organization’s PIN, unless the display has its own', async () => {
    const { organization, display } = await startPairedServer()
    const { request } = organization.administrator
    const { adminPin } = await readBody<{ adminPin: string }>(request.get('/admin/organization'))
    expect(await acceptsPin(display, adminPin)).toBe(true)
    await request.patch(`/admin/displays/${display.id}`).send({ adminPin: '013579' }).expect(200)
    expect(await acceptsPin(display, '013579')).toBe(true)
    await request.patch(`/admin/displays/${display.id}`).send({ adminPin: null }).expect(200)
    expect(await acceptsPin(display, adminPin)).toBe(true)
  })

  it('tells a missing credential apart from an invalid one', async () => {
    const { server } = await startPairedServer()
    const sync = () => server.request.get('/display/sync')
    expect(await readRefusal(sync())).toBe('401 device_credential_missing')
    const refusal = await readRefusal(sync().auth('unknown', { type: 'bearer' }))
    expect(refusal).toBe('401 device_credential_invalid')
  })
})

describe('a heartbeat', () => {
  it('keeps the display online until 3 beats are missed', async () => {
    const { server, organization, display } = await startPairedServer()
    server.clock.advance(10 * MINUTE_MS)
    await sendHeartbeat(server, display)
    server.clock.advance(3 * MINUTE_MS - 1)
    expect((await readDisplay(organization, display.id)).status).toBe('idle')
    server.clock.advance(1)
    expect((await readDisplay(organization, display.id)).status).toBe('offline')
  })

  it('shows its version, status, warnings and figures in the dashboard', async () => {
    const { server, organization, display } = await startPairedServer()
    const heartbeat = {
      appVersion: '1.3.0',
      status: 'blocked',
      warnings: [{ code: 'low_storage', message: 'Storage is low.' }],
      lanUrl: 'http://192.168.1.20:8889',
      performance: { uptimeSec: 12 },
    }
    await sendHeartbeat(server, display, heartbeat)
    expect(await readDisplay(organization, display.id)).toMatchObject(heartbeat)
  })

  it('is refused if lanUrl is not a web address', async () => {
    const { display } = await startPairedServer()
    const request = display.request
      .post('/display/heartbeat')
      .send({ lanUrl: 'javascript:alert(1)' })
    expect(await readRefusal(request)).toBe('400 invalid_request')
  })
})

describe('the revocation token', () => {
  it('unpairs the display, ends its socket and is logged', async () => {
    const { server, organization, display } = await startPairedServer()
    const disconnected = waitForEvent(await server.connectDisplay(display), 'disconnect')
    const revoke = () =>
      server.request.post('/display/revoke').auth(display.revocationToken, { type: 'bearer' })

    await revoke().expect(204)

    await disconnected
    await display.request.get('/display/sync').expect(401)
    expect((await readDisplay(organization, display.id)).status).toBe('unpaired')
    expect((await readAuditSummaries(organization))[0]).toContain('Diagnostics')
    expect(await readRefusal(revoke())).toBe('401 revocation_token_invalid')
  })

  it('works for nothing else', async () => {
    const { server, display } = await startPairedServer()
    const impostor = { ...display, credential: display.revocationToken }
    await server.request
      .get('/display/sync')
      .auth(impostor.credential, { type: 'bearer' })
      .expect(401)
    await expect(server.connectDisplay(impostor)).rejects.toThrow('device_credential_invalid')
  })
})
