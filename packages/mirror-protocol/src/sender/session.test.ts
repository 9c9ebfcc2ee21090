import { describe, expect, test, vi } from 'vitest'
import { FIRST_FRAME_TIMEOUT_MS, SILENCE_TIMEOUT_MS } from '../whip'
import { FIRST_FRAME_MAX_BITRATE_BPS } from './encoderSettings'
import { createSdp } from './test/fakeDevice'
import { createTestSender, SERVER_URL, TARGET } from './test/testSender'

function createCandidateEvent(port: number) {
  return { candidate: { candidate: `candidate:1 1 udp 1 192.0.2.1 ${port} typ host` } }
}

test('presenting begins only once the display has the picture on screen', async () => {
  const { sender, device, getState } = createTestSender()
  await sender.start(TARGET, '4827')

  device.peer.receiveStatus({ isOnScreen: false })
  expect(getState().phase).toBe('connecting')
  device.peer.receiveStatus({ code: '1234' })

  expect(getState()).toMatchObject({ phase: 'presenting', presentation: { code: '1234' } })
})

test('the bitrate is limited only until the picture is on screen', async () => {
  const { sender, device } = createTestSender()
  await sender.start(TARGET, '4827')
  const getMaxBitrate = () => device.peer.senders.video.parameters.encodings[0].maxBitrate

  device.peer.receiveStatus({ isOnScreen: false })
  expect(getMaxBitrate()).toBe(FIRST_FRAME_MAX_BITRATE_BPS)
  device.peer.receiveStatus({ isOnScreen: true })

  expect(getMaxBitrate()).toBeUndefined()
})

test('the first candidate is sent at once, and those found meanwhile in one request', async () => {
  const { device, network, startPresenting } = createTestSender()
  await startPresenting()

  for (const port of [5001, 5002, 5003]) device.peer.onicecandidate?.(createCandidateEvent(port))
  await vi.advanceTimersByTimeAsync(0)

  const patches = network.listRequests('PATCH')
  expect(patches.map(({ body }) => body.match(/500\d/g))).toEqual([['5001'], ['5002', '5003']])
  expect(patches[0]?.url.href).toBe(`${SERVER_URL}/whip/room204/session`)
  expect(patches[0]?.headers.get('If-Match')).toBe('"first"')
})

test.each([
  ['connecting', 'no_network_path'],
  ['connected', 'no_picture'],
] as const)('a %s peer that never gets on screen ends as %s', async (connectionState, outcome) => {
  const { sender, device, network, getState } = createTestSender()
  await sender.start(TARGET, '4827')
  device.peer.changeState(connectionState)

  await vi.advanceTimersByTimeAsync(FIRST_FRAME_TIMEOUT_MS)

  expect(getState()).toMatchObject({ phase: 'ended', outcome })
  expect(network.listRequests('DELETE')).toHaveLength(1)
})

test('an answer that WebRTC rejects frees the display', async () => {
  const { sender, network, getState } = createTestSender()
  network.respond = () => new Response('junk', { status: 201, headers: { Location: '/whip/a/b' } })

  await sender.start(TARGET, '4827')
  await vi.advanceTimersByTimeAsync(0)

  expect(getState()).toMatchObject({ phase: 'ended', outcome: 'error' })
  expect(network.listRequests('DELETE')).toHaveLength(1)
})

describe('a network drop', () => {
  test('that heals in time keeps the session', async () => {
    const { device, getState, startPresenting } = createTestSender()
    await startPresenting()

    device.peer.changeState('disconnected')
    await vi.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS - 1)
    expect(getState()).toMatchObject({ presentation: { isReconnecting: true } })
    device.peer.changeState('connected')
    await vi.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS)

    expect(getState()).toMatchObject({ presentation: { isReconnecting: false } })
  })

  test('that lasts ends the session', async () => {
    const { device, getState, startPresenting } = createTestSender()
    await startPresenting()

    device.peer.changeState('disconnected')
    await vi.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS)

    expect(getState()).toMatchObject({ phase: 'ended', outcome: 'timeout' })
  })

  test('restarts ICE, and trickles under the new credentials', async () => {
    const { device, network, startPresenting } = createTestSender()
    await startPresenting()
    network.respond = () => new Response(createSdp('moved'), { headers: { ETag: '"second"' } })

    device.peer.changeState('disconnected')
    await vi.advanceTimersByTimeAsync(0)
    device.peer.onicecandidate?.(createCandidateEvent(5001))

    const [restart, trickle] = network.listRequests('PATCH')
    expect(restart?.headers.get('If-Match')).toBe('*')
    expect(device.peer.remoteSdp).toContain('a=ice-ufrag:moved')
    expect(trickle?.headers.get('If-Match')).toBe('"second"')
    expect(trickle?.body).toContain('a=ice-ufrag:restarted')
  })
})

describe('ending', () => {
  test('by the presenter tells the display both ways, and leaves nothing running', async () => {
    const { sender, device, network, getState, startPresenting } = createTestSender()
    await startPresenting()

    sender.stop()
    expect(device.capture.isReleased).toBe(true)
    await vi.runAllTimersAsync()

    expect(getState()).toMatchObject({ phase: 'ended', outcome: 'sender_stop' })
    expect(device.peer.sentMessages).toEqual([{ type: 'stop' }])
    expect(network.listRequests('DELETE')).toHaveLength(1)
    expect(device.peer.connectionState).toBe('closed')
  })

  test("by the system's own control counts as the presenter's stop", async () => {
    const { device, getState, startPresenting } = createTestSender()
    await startPresenting()

    device.capture.videoTrack.onended?.()

    expect(getState()).toMatchObject({ phase: 'ended', outcome: 'sender_stop' })
  })

  test('by the display keeps its reason when the channel then closes', async () => {
    const { device, getState, startPresenting } = createTestSender()
    await startPresenting()

    device.peer.receiveMessage({ type: 'session_ended', reason: 'takeover' })
    device.peer.channel.onclose()

    expect(getState()).toMatchObject({ phase: 'ended', outcome: 'takeover' })
    expect(device.capture.isReleased).toBe(true)
    expect(vi.getTimerCount()).toBe(0)
  })

  test('of an earlier session does not disturb the next', async () => {
    const { sender, device, getState, startPresenting } = createTestSender()
    await startPresenting()
    const earlierPeer = device.peer
    sender.stop()
    await startPresenting()

    earlierPeer.receiveMessage({ type: 'session_ended', reason: 'sender_stop' })

    expect(getState().phase).toBe('presenting')
  })
})

test.each([
  [{ roundTripTime: 0.004, fractionLost: 0 }, 'good'],
  [{ roundTripTime: 0.004, fractionLost: 0.03 }, 'fair'],
  [{ roundTripTime: 0.5, fractionLost: 0 }, 'poor'],
])('a receiver report of %o is a %s connection', async (report, level) => {
  const { device, getState, startPresenting } = createTestSender()
  await startPresenting()
  device.peer.statistics.set('report', { type: 'remote-inbound-rtp', kind: 'video', ...report })

  await vi.advanceTimersByTimeAsync(2000)

  expect(getState()).toMatchObject({ presentation: { quality: { level } } })
})
