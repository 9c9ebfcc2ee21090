import { describe, expect, it } from 'vitest'
import { startPairedServer } from '../../test/fleet.js'
import { readDisplay } from '../../test/responses.js'
import { connectSocket, waitForEvent } from '../../test/sockets.js'

describe('connecting', () => {
  it.each([
    [undefined, 'device_credential_missing'],
    [{ nested: true }, 'device_credential_missing'],
    ['unknown', 'device_credential_invalid'],
  ])('refuses the token %j with %s', async (token, code) => {
    const { server } = await startPairedServer()
    await expect(connectSocket(server.url, token)).rejects.toMatchObject({ data: { code } })
  })

  it('replaces the display’s previous socket', async () => {
    const { server, display } = await startPairedServer()
    const disconnected = waitForEvent(await server.connectDisplay(display), 'disconnect')
    await server.connectDisplay(display)
    expect(await disconnected).toBe('io server disconnect')
    expect(server.context.displayGateway.isConnected(display.id)).toBe(true)
  })

  it.each([
    ['loopback', '203.0.113.7'],
    ['10.0.0.1', '127.0.0.1'],
  ])('with TRUST_PROXY=%s records the address %s', async (trustedProxy, expectedAddress) => {
    const { server, display } = await startPairedServer({
      environment: { TRUST_PROXY: trustedProxy },
    })
    await server.connectDisplay(display, { 'X-Forwarded-For': '198.51.100.1, 203.0.113.7' })
    expect(server.context.displayGateway.getPublicAddress(display.id)).toBe(expectedAddress)
  })
})

describe('emitting', () => {
  it('reaches neither another organization nor, for an empty list, anyone', async () => {
    const { server, organization, display } = await startPairedServer()
    const { displayGateway } = server.context
    const socket = await server.connectDisplay(display)
    const firstEvent = new Promise((resolve) => socket.onAny(resolve))

    displayGateway.emitToOrganization(server.createOrganization().id, 'display:restart', {})
    displayGateway.emitToDisplays([], 'display:restart', {})
    displayGateway.emitToOrganization(organization.id, 'display:send-logs', {})

    expect(await firstEvent).toBe('display:send-logs')
  })
})

describe('requestWithAck', () => {
  it('returns the display’s acknowledgement', async () => {
    const { server, display } = await startPairedServer()
    const socket = await server.connectDisplay(display)
    socket.on('whip:request', (_payload, acknowledge: (reply: string) => void) => acknowledge('ok'))
    const result = server.context.displayGateway.requestWithAck(
      display.id,
      'whip:request',
      {},
      20_000,
    )
    expect(await result).toEqual({ outcome: 'acknowledged', response: 'ok' })
  })

  it('times out when the display does not answer', async () => {
    const { server, display } = await startPairedServer()
    await server.connectDisplay(display)
    const result = server.context.displayGateway.requestWithAck(display.id, 'whip:request', {}, 1)
    expect(await result).toEqual({ outcome: 'timeout' })
  })

  it('does not wait for the timeout when the display disconnects', async () => {
    const { server, display } = await startPairedServer()
    const socket = await server.connectDisplay(display)
    socket.on('whip:request', () => socket.close())
    const result = server.context.displayGateway.requestWithAck(
      display.id,
      'whip:request',
      {},
      20_000,
    )
    expect(await result).toEqual({ outcome: 'not_connected' })
  })
})

describe('display:state', () => {
  it('shows the latest valid state in the dashboard', async () => {
    const { server, organization, display } = await startPairedServer()
    const socket = await server.connectDisplay(display)
    const state = { status: 'mirroring', nowPlaying: null, presenterName: 'Staff laptop' }
    socket.emit('display:state', { status: 'idle', nowPlaying: 'Welcome' })
    socket.emit('display:state', null)
    socket.emit('display:state', state)
    socket.emit('display:state', { status: 'unpaired' })
    await expect
      .poll(() => readDisplay(organization, display.id), { timeout: 20_000 })
      .toMatchObject({ ...state, isConnected: true })
  })
})
