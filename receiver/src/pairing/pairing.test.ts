import {
  startPairedReceiver,
  startReceiver,
  type ReceiverHarness,
} from '../../test/receiverHarness'
import { POLL_INTERVAL_MS } from './pairingTask'

const MINUTE_MS = 60_000

function getPairingState({ receiver }: ReceiverHarness) {
  return receiver.pairingController.store.getState()
}

describe('the pairing code', () => {
  test('is polled every 3 s', async () => {
    const { clock, server } = await startReceiver()

    await clock.advance(10 * POLL_INTERVAL_MS)

    expect(server.countRequests('GET /pairing/code/CODE01')).toBe(10)
  })

  test('is replaced when it expires, and not before', async () => {
    const harness = await startReceiver()

    await harness.clock.advance(10 * MINUTE_MS - 1)
    expect(getPairingState(harness).issuedCode?.code).toBe('CODE01')
    await harness.clock.advance(1)

    expect(getPairingState(harness).issuedCode?.code).toBe('CODE02')
  })

  test('counts down from 10 minutes on a TV that booted in 1970', async () => {
    const harness = await startReceiver({ clockErrorMs: -57 * 365 * 1440 * MINUTE_MS })

    const expiresAtMs = getPairingState(harness).issuedCode?.expiresAtMs ?? 0

    expect(expiresAtMs - harness.receiver.core.clock.getNowMs()).toBe(10 * MINUTE_MS)
  })

  test('claimed during an outage pairs the display, although it has expired since', async () => {
    const harness = await startReceiver()
    harness.server.claimCode()
    harness.server.fault = 'lostReply'
    await harness.clock.advance(15 * MINUTE_MS)

    harness.server.fault = null
    await harness.clock.advance(MINUTE_MS)

    expect(harness.getPhase()).toBe('paired')
  })

  test('is polled again if the credential could not be stored', async () => {
    const harness = await startReceiver()
    jest.spyOn(harness.device.secureStore, 'setItem').mockRejectedValueOnce(new Error('Keystore'))
    harness.server.claimCode()

    await harness.clock.advance(3 * POLL_INTERVAL_MS)

    expect(harness.getPhase()).toBe('paired')
  })

  test('is no longer polled once paired', async () => {
    const { clock, server } = await startPairedReceiver()

    await clock.advance(MINUTE_MS)

    expect(server.countRequests('GET /pairing/code/CODE01')).toBe(1)
  })
})

describe('a failing request', () => {
  test('is retried with growing delays until it succeeds', async () => {
    const harness = await startReceiver({}, 'lostReply')
    await harness.clock.advance(10 * MINUTE_MS)
    expect(harness.server.requests.length).toBeLessThan(50)
    expect(getPairingState(harness).failureCause).toBe('unknown')

    harness.server.fault = null
    await harness.clock.advance(30_000)

    expect(getPairingState(harness)).toMatchObject({ failureCause: null, issuedCode: {} })
  })

  test('behind a captive portal is put down to interception', async () => {
    expect(getPairingState(await startReceiver({}, 'portalPage')).failureCause).toBe('interception')
  })
})

describe('the server address', () => {
  test('is asked for when the build has none', async () => {
    const harness = await startReceiver({ defaultServerAddress: null })

    expect(getPairingState(harness).serverUrl).toBeNull()
    expect(harness.server.requests).toEqual([])
  })

  test("that was typed replaces the build's, also after a restart", async () => {
    const harness = await startReceiver()
    harness.receiver.pairingController.submitServerAddress('signs.example.org')

    await harness.restart()

    expect(harness.server.requests.at(-1)?.origin).toBe('https://signs.example.org')
  })

  test('from a managed configuration wins, even if it arrives after the start', async () => {
    const harness = await startReceiver()
    harness.receiver.pairingController.submitServerAddress('signs.example.org')

    harness.device.managedServerAddress = 'https://managed.example.org/'
    await harness.clock.advance(MINUTE_MS)

    expect(getPairingState(harness)).toMatchObject({
      serverUrl: 'https://managed.example.org',
      isServerManaged: true,
    })
  })

  test('of a paired display stays the one that issued its credential', async () => {
    const harness = await startPairedReceiver()
    harness.device.managedServerAddress = 'https://managed.example.org'

    await harness.restart()

    const origins = new Set(harness.server.requests.map(({ origin }) => origin))
    expect([...origins]).toEqual(['https://present.example.edu'])
  })
})
