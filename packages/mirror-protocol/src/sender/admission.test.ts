import { describe, expect, test, vi } from 'vitest'
import { SenderError } from './outcome'
import { createAnswer, createRefusal, neverRespond, respondAsIdleDisplay } from './test/fakeNetwork'
import { createTestSender, SERVER_URL, TARGET } from './test/testSender'

describe('the offer', () => {
  test('carries the code as its bearer token and names the device', async () => {
    const { sender, network, preferencesStore } = createTestSender()
    preferencesStore.setState({ senderName: ' Lab cart & 2 ' })

    await sender.start(TARGET, '4827')

    const { url, headers } = network.listRequests('POST')[0]!
    expect(url.origin + url.pathname).toBe(`${SERVER_URL}/whip/room204`)
    expect(Object.fromEntries(url.searchParams)).toEqual({
      senderName: 'Lab cart & 2',
      senderPlatform: 'macos',
    })
    expect(headers.get('Authorization')).toBe('Bearer 4827')
  })

  test('is prepared while the picker is open, and posted only afterwards', async () => {
    const { sender, device, network, getState } = createTestSender()
    device.showPicker = () => new Promise(() => {})

    void sender.start(TARGET, '4827')
    await vi.advanceTimersByTimeAsync(0)

    expect(getState().phase).toBe('capturing')
    expect(device.peers).toHaveLength(1)
    expect(network.requests).toEqual([])
  })

  test('has an audio section only when sound is shared', async () => {
    const { sender, device, preferencesStore } = createTestSender()

    await sender.start(TARGET, '4827')
    sender.stop()
    preferencesStore.setState({ isSoundShared: true })
    await sender.start(TARGET, '4827')

    expect(device.peers.map((peer) => Object.keys(peer.senders))).toEqual([
      ['video'],
      ['video', 'audio'],
    ])
  })

  test('is posted once when the button is pressed twice', async () => {
    const { sender, network } = createTestSender()

    await Promise.all([sender.start(TARGET, '4827'), sender.start(TARGET, '4827')])

    expect(network.listRequests('POST')).toHaveLength(1)
  })

  test('that the display holds is reported as waiting', async () => {
    const { sender, network, getState } = createTestSender()
    network.respond = (request) =>
      request.method === 'POST' ? neverRespond() : respondAsIdleDisplay(request)

    void sender.start(TARGET, '4827')
    await vi.advanceTimersByTimeAsync(3000)

    expect(getState().phase).toBe('waiting')
  })
})

test('TURN servers from the Link header are set before the local description', async () => {
  const { sender, device, network } = createTestSender()
  const Link = '<turn:turn.example.edu>; rel="ice-server"; username="user"; credential="secret"'
  network.respond = () => createAnswer({ Link })

  await sender.start(TARGET, '4827')
  await vi.advanceTimersByTimeAsync(0)

  expect(device.peer.calls).toEqual([
    'setConfiguration',
    'setLocalDescription',
    'setRemoteDescription',
  ])
  expect(device.peer.configuration.iceServers).toEqual([
    { urls: 'turn:turn.example.edu', username: 'user', credential: 'secret' },
  ])
})

describe('a refused code', () => {
  test('keeps the capture for the next try', async () => {
    const { sender, device, network, getState } = createTestSender()
    network.respond = () => createRefusal(401, 'wrong_code')
    await sender.start(TARGET, '0000')
    expect(getState()).toMatchObject({ phase: 'codeRefused', refusal: 'wrong_code' })

    network.respond = respondAsIdleDisplay
    await sender.start(TARGET, '4827')

    expect(device.captures).toHaveLength(1)
    expect(device.peer.senders.video?.track).toBe(device.capture.videoTrack)
  })

  test('asks for a new capture if the first was stopped meanwhile', async () => {
    const { sender, device, network, getState } = createTestSender()
    network.respond = () => createRefusal(401, 'wrong_code')
    await sender.start(TARGET, '0000')

    device.capture.videoTrack.onended?.()
    expect(getState().phase).toBe('codeRefused')
    await sender.start(TARGET, '4827')

    expect(device.captures).toHaveLength(2)
  })

  test('sends a challenge token with the next code only', async () => {
    const { sender, network } = createTestSender()
    network.respond = () => createRefusal(401, 'second_code_required', { challengeToken: 'token' })
    await sender.start(TARGET, '4827')
    network.respond = () => createRefusal(401, 'wrong_code')

    await sender.start(TARGET, '0000')
    await sender.start(TARGET, '1111')

    const tokens = network.requests.map(({ url }) => url.searchParams.get('challengeToken'))
    expect(tokens).toEqual([null, 'token', null])
  })
})

test.each([
  ['a busy display', () => createRefusal(409, 'display_busy'), { outcome: 'display_busy' }],
  [
    'a rate limit',
    () => createRefusal(429, 'rate_limited', { retryAfterSeconds: 12 }),
    { outcome: 'rate_limited', retryAfterSeconds: 12 },
  ],
  ['an unknown refusal', () => createRefusal(400, 'newer_code'), { outcome: 'error' }],
  ['a captive portal', () => new Response('<html>'), { outcome: 'server_unreachable' }],
  ['a proxy error', () => new Response('', { status: 502 }), { outcome: 'server_unreachable' }],
  ['a network error', () => Promise.reject(new TypeError()), { outcome: 'server_unreachable' }],
])('%s ends the attempt and releases the capture', async (_name, respond, expectedState) => {
  const { sender, device, network, getState } = createTestSender()
  network.respond = respond

  await sender.start(TARGET, '4827')

  expect(getState()).toMatchObject({ phase: 'ended', ...expectedState })
  expect(device.capture.isReleased).toBe(true)
  expect(device.peer.connectionState).toBe('closed')
})

test('a denied capture sends nothing', async () => {
  const { sender, device, network, getState } = createTestSender()
  device.showPicker = () => Promise.reject(new SenderError('capture_denied'))

  await sender.start(TARGET, '4827')

  expect(getState()).toMatchObject({ phase: 'ended', outcome: 'capture_denied' })
  expect(network.requests).toEqual([])
})

describe('cancelling', () => {
  test('releases a capture that is chosen afterwards', async () => {
    const { sender, device, network, getState } = createTestSender()

    const pendingStart = sender.start(TARGET, '4827')
    sender.stop()
    await pendingStart

    expect(getState()).toEqual({ phase: 'idle' })
    expect(device.capture.isReleased).toBe(true)
    expect(network.requests).toEqual([])
  })

  test('withdraws a held offer', async () => {
    const { sender, device, network, getState } = createTestSender()
    network.respond = neverRespond
    const pendingStart = sender.start(TARGET, '4827')
    await vi.advanceTimersByTimeAsync(1000)

    sender.stop()
    await pendingStart

    expect(getState()).toEqual({ phase: 'idle' })
    expect(device.peer.connectionState).toBe('closed')
    expect(vi.getTimerCount()).toBe(0)
  })
})
