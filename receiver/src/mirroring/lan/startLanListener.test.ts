import {
  createDescription,
  getRefusal,
  startMirroring,
} from '../../../test/mirroring/mirroringHarness'
import { startLanMirroring } from '../../../test/mirroring/lanHarness'
import { IDLE_TIMEOUT_MS, MAX_CONNECTION_COUNT_PER_ADDRESS } from './createConnectionPool'
import { OFFERS_PER_MINUTE } from './createLanRouter'
import { MAX_BODY_BYTES, MAX_HEADER_BYTES } from './httpMessages'
import { LISTEN_RETRY_DELAY_MS } from './startLanListener'

describe('on a TCP port', () => {
  let lan: Awaited<ReturnType<typeof startLanMirroring>>
  beforeEach(async () => {
    lan = await startLanMirroring({ allowTakeover: true })
  })
  afterEach(() => lan.feature.stop())

  it('admits an offer and ends it by DELETE on its Location', async () => {
    const { status, head } = await lan.sendRaw(
      lan.formatOffer('/whip/ROOM%20204?senderName=Salle+%C3%A9t%C3%A9&senderPlatform=macos'),
    )
    expect(status).toBe(201)
    expect(head).toMatch(/access-control-expose-headers: Location, ETag, Link/)
    expect([...lan.receiver.openOffers.values()]).toMatchObject([
      { sender: { name: 'Salle été', platform: 'macos' }, sdp: createDescription() },
    ])
    const location = /location: (\S+)/.exec(head)?.[1]
    expect((await lan.sendRaw(`DELETE ${location} HTTP/1.1\r\n\r\n`)).status).toBe(200)
    expect(lan.receiver.openOffers.size).toBe(0)
  })

  it('reads a chunked body', async () => {
    const body = createDescription()
    const head = lan.formatOffer().split('Content-Length')[0]
    const chunks = `${body.length.toString(16)}\r\n${body}\r\n0\r\n\r\n`
    expect((await lan.sendRaw(`${head}Transfer-Encoding: chunked\r\n\r\n${chunks}`)).status).toBe(
      201,
    )
  })

  it('answers a CORS preflight with 200 and Accept-Post (RFC 9725, section 4.2)', async () => {
    const { status, head } = await lan.sendRaw('OPTIONS /whip/room204 HTTP/1.1\r\n\r\n')
    expect(status).toBe(200)
    expect(head).toContain('accept-post: application/sdp')
    expect(head).toContain('access-control-allow-origin: *')
    expect(head).toContain('access-control-allow-headers: Authorization, Content-Type, If-Match')
  })

  it.each([
    [204, 'GET /whip/room204 HTTP/1.1\r\n\r\n'],
    [404, 'GET /whip/room205 HTTP/1.1\r\n\r\n'],
    [404, 'GET /whip/%E0%A4%A HTTP/1.1\r\n\r\n'],
    [404, 'GET / HTTP/1.1\r\n\r\n'],
    [405, 'PUT /whip/room204 HTTP/1.1\r\n\r\n'],
    [400, 'not HTTP\r\n\r\n'],
    [400, 'POST /whip/room204 HTTP/1.1\r\nContent-Length: -1\r\n\r\n'],
    [413, `POST /whip/room204 HTTP/1.1\r\nContent-Length: ${MAX_BODY_BYTES + 1}\r\n\r\n`],
  ])('answers %i to %j', async (expectedStatus, request) => {
    expect((await lan.sendRaw(request)).status).toBe(expectedStatus)
  })

  it('refuses oversized headers before they end', async () => {
    const { status } = await lan.sendRaw(`GET /whip/room204?${'x'.repeat(MAX_HEADER_BYTES)}`)
    expect(status).toBe(400)
  })

  it('limits an address to 30 offers a minute', async () => {
    const sendGuess = async () =>
      getRefusal(await lan.sendRaw(lan.formatOffer(undefined, lan.getWrongCode()))).code
    for (let index = 0; index < OFFERS_PER_MINUTE; index++) {
      expect(await sendGuess()).toBe('wrong_code')
    }
    expect(await sendGuess()).toBe('rate_limited')
    await lan.context.clock.advance(60_000)
    expect(await sendGuess()).toBe('wrong_code')
  })

  it('drops connections over the limit until idle ones time out', async () => {
    const clients = []
    for (let index = 0; index < MAX_CONNECTION_COUNT_PER_ADDRESS; index++) {
      clients.push(await lan.openClient())
    }
    expect((await lan.sendRaw(lan.formatOffer())).head).toBe('')
    await lan.context.clock.advance(IDLE_TIMEOUT_MS)
    await Promise.all(clients.map((client) => client.response))
    expect((await lan.sendRaw(lan.formatOffer())).status).toBe(201)
  })

  it('holds a request through a prompt that outlasts the idle timeout', async () => {
    await lan.startSession()
    const response = lan.sendRaw(lan.formatOffer())
    await lan.waitForStateChange()
    await lan.context.clock.advance(2 * IDLE_TIMEOUT_MS)
    lan.feature.answerPrompt(lan.getState().prompt?.sessionId ?? '', true)
    expect((await response).status).toBe(201)
  })

  it('closes the prompt when its sender disconnects', async () => {
    await lan.startSession()
    const { socket } = await lan.openClient()
    socket.write(lan.formatOffer())
    await lan.waitForStateChange()
    expect(lan.getState().prompt).not.toBeNull()
    socket.destroy()
    await lan.waitForStateChange()
    expect(lan.getState().prompt).toBeNull()
  })
})

describe('its address', () => {
  it('follows the address of the device', () => {
    const { localNetwork, getState } = startMirroring()
    localNetwork.handlers?.onListening(47_204)
    expect(getState().lanUrl).toBeNull()
    localNetwork.setAddress('10.0.4.7')
    expect(getState().lanUrl).toBe('http://10.0.4.7:47204')
  })

  it('is advertised under the current connection name, within one DNS label', () => {
    const { context, localNetwork } = startMirroring()
    localNetwork.handlers?.onListening(47_204)
    context.completeSync({ display: { connectionName: '室'.repeat(30) } })
    expect(localNetwork.advertisement).toEqual({
      instanceName: '室'.repeat(21),
      type: '_hallbeam._tcp',
      port: 47_204,
      attributes: { name: '室'.repeat(30), server: 'https://present.example.edu' },
    })
  })

  it('is not advertised while mirroring is off', () => {
    const { context, localNetwork } = startMirroring()
    localNetwork.handlers?.onListening(47_204)
    context.completeSync({ display: { mirroringMode: 'disabled' } })
    expect(localNetwork.advertisement).toBeNull()
  })

  it('raises a warning while the port is taken, and retries', async () => {
    const { context, localNetwork } = startMirroring()
    localNetwork.handlers?.onError(new Error('EADDRINUSE'))
    localNetwork.handlers = null as typeof localNetwork.handlers
    expect(context.warnings.has('lan_listener_failed')).toBe(true)
    await context.clock.advance(LISTEN_RETRY_DELAY_MS)
    localNetwork.handlers?.onListening(47_204)
    expect(context.warnings.size).toBe(0)
  })
})
