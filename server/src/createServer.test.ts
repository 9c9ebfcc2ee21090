import { once } from 'node:events'
import { request as createRequest, type IncomingMessage } from 'node:http'
import { describe, expect, it } from 'vitest'
import { createSessionReport, startPairedServer } from '../test/fleet.js'
import { readDisplay } from '../test/responses.js'
import { waitForEvent } from '../test/sockets.js'

describe('a shutdown', () => {
  it('closes the sockets in the way that makes clients reconnect', async () => {
    const { server, display } = await startPairedServer()
    const disconnected = waitForEvent(await server.connectDisplay(display), 'disconnect')
    await server.stop()
    expect(await disconnected).toBe('transport close')
  })

  it('lets a running request finish', async () => {
    const { server, display } = await startPairedServer()
    const request = createRequest(`${server.url}/display/status`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${display.credential}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    })
    await once(request, 'continue')

    const stopped = server.stop()
    request.end(JSON.stringify({ reports: [createSessionReport(server.clock.now())] }))

    const [response] = (await once(request, 'response')) as [IncomingMessage]
    expect(response.resume().statusCode).toBe(200)
    await stopped
  })

  it('commits the heartbeats that it has answered', async () => {
    const { server, organization, display } = await startPairedServer({ isOnDisk: true })
    await display.request.post('/display/heartbeat').send({ appVersion: '1.5.0' }).expect(200)
    await server.restart()
    expect((await readDisplay(organization, display.id)).appVersion).toBe('1.5.0')
  })
})
