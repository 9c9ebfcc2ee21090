import { createTestAlert } from '../../test/alerts/testAlert'
import { HEALTHY_DEVICE } from '../../test/fakeDevice'
import { startPairedReceiver, type ReceiverHarness } from '../../test/receiverHarness'
import { REQUEST_TIMEOUT_MS } from './deviceApi'
import { ALERT_STATE_SPREAD_MS } from './stateReporting'
import { SYNC_POLL_INTERVAL_MS } from './syncTask'

const MINUTE_MS = 60_000
const SYNC_ROUTE = 'GET /display/sync'
const HEARTBEAT_ROUTE = 'POST /display/heartbeat'

/** Paired, past the first jittered heartbeat, and with no request recorded. */
async function startSettledReceiver(): Promise<ReceiverHarness> {
  const harness = await startPairedReceiver()
  await harness.clock.advance(MINUTE_MS)
  harness.server.requests = []
  return harness
}

function getSyncState({ receiver }: ReceiverHarness) {
  return receiver.core.syncStore.getState()
}

describe('sync', () => {
  test('does not poll while the socket is up', async () => {
    const { clock, server } = await startSettledReceiver()

    await clock.advance(10 * MINUTE_MS)

    expect(server.countRequests(SYNC_ROUTE)).toBe(0)
  })

  test('polls every 30 s while only the socket is down', async () => {
    const harness = await startSettledReceiver()

    harness.services.notifier.setConnected(false)
    await harness.clock.advance(4 * SYNC_POLL_INTERVAL_MS)

    expect(harness.server.countRequests(SYNC_ROUTE)).toBe(4)
    expect(getSyncState(harness).isServerReachable).toBe(true)
  })

  test('follows display:config', async () => {
    const harness = await startSettledReceiver()
    harness.server.content = { display: { name: 'Library' } }

    harness.services.notifier.fire({ type: 'display:config' })
    await harness.clock.advance(0)

    expect(getSyncState(harness).response?.display.name).toBe('Library')
  })

  test('follows every connect, so a change made during an outage arrives', async () => {
    const harness = await startSettledReceiver()
    await harness.setFault('outage')
    harness.server.content = { display: { name: 'Library' } }

    await harness.setFault(null)

    expect(getSyncState(harness).response?.display.name).toBe('Library')
  })

  test('is retried after a failure although the socket is up', async () => {
    const harness = await startSettledReceiver()
    harness.server.content = { display: { name: 'Library' } }
    harness.server.fault = 'serverError'
    harness.services.notifier.fire({ type: 'display:config' })
    await harness.clock.advance(5 * MINUTE_MS)

    harness.server.fault = null
    await harness.clock.advance(SYNC_POLL_INTERVAL_MS)

    expect(getSyncState(harness).response?.display.name).toBe('Library')
  })

  test('that gets no reply times out and marks the server unreachable', async () => {
    const harness = await startSettledReceiver()

    await harness.setFault('blackHole')
    await harness.clock.advance(SYNC_POLL_INTERVAL_MS + REQUEST_TIMEOUT_MS)

    expect(getSyncState(harness).isServerReachable).toBe(false)
  })

  test('goes on after a feature throws on its reply', async () => {
    const { receiver } = await startSettledReceiver()
    receiver.core.observeSync(() => () => {
      throw new Error('Broken feature')
    })

    await receiver.resync()

    expect(await receiver.resync()).toBe(true)
  })

  test('is applied even if the cache cannot be written', async () => {
    const harness = await startSettledReceiver()
    jest.spyOn(harness.device.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'))
    harness.server.content = { display: { name: 'Library' } }

    await harness.receiver.resync()

    expect(getSyncState(harness).response?.display.name).toBe('Library')
  })
})

describe('the heartbeat', () => {
  test('is sent every 60 s', async () => {
    const { clock, server } = await startSettledReceiver()

    await clock.advance(10 * MINUTE_MS)

    expect(server.countRequests(HEARTBEAT_ROUTE)).toBe(10)
  })

  test('is sent at once on a reconnect', async () => {
    const harness = await startSettledReceiver()
    await harness.setFault('outage')
    await harness.clock.advance(5 * MINUTE_MS)

    await harness.setFault(null)

    expect(harness.server.countRequests(HEARTBEAT_ROUTE)).toBe(1)
  })

  test("carries the device's warnings until they are fixed", async () => {
    const { clock, device, server } = await startSettledReceiver()
    const getLastWarnings = () =>
      JSON.parse(server.requests.findLast(({ route }) => route === HEARTBEAT_ROUTE)?.body ?? '')
        .warnings

    device.health = { ...HEALTHY_DEVICE, freeStorageBytes: 1000 }
    await clock.advance(2 * MINUTE_MS)
    expect(getLastWarnings()).toEqual([{ code: 'low_storage', message: expect.any(String) }])
    device.health = HEALTHY_DEVICE
    await clock.advance(2 * MINUTE_MS)

    expect(getLastWarnings()).toEqual([])
  })
})

describe('the socket', () => {
  test('tells the dashboard about a change of state', async () => {
    const { receiver, server, services } = await startSettledReceiver()
    server.subscription = { ...server.subscription, status: 'canceled' }

    await receiver.resync()

    expect(services.notifier.lastSentState?.status).toBe('blocked')
  })

  test('reports an alert after a random delay, since the whole fleet gets it at once', async () => {
    const { clock, services } = await startSettledReceiver()

    services.notifier.fire({ type: 'alert:new', alert: createTestAlert(), replacedAlertIds: [] })
    expect(services.notifier.lastSentState?.status).toBe('idle')
    await clock.advance(ALERT_STATE_SPREAD_MS)

    expect(services.notifier.lastSentState?.status).toBe('alerting')
  })

  test('repeats an unchanged state after a reconnect', async () => {
    const harness = await startSettledReceiver()
    await harness.setFault('outage')
    harness.services.notifier.lastSentState = null

    await harness.setFault(null)

    expect(harness.services.notifier.lastSentState).toMatchObject({ status: 'idle' })
  })

  test('restarts the app on display:restart', async () => {
    const { notifier, kiosk } = (await startSettledReceiver()).services

    notifier.fire({ type: 'display:restart' })

    expect(kiosk.restartApp).toHaveBeenCalledTimes(1)
  })

  test('uploads the log on display:send-logs', async () => {
    const { clock, server, services } = await startSettledReceiver()

    services.notifier.fire({ type: 'display:send-logs' })
    await clock.advance(0)

    expect(server.requests).toMatchObject([
      { route: 'POST /display/logs', body: expect.stringContaining('Realtime connected') },
    ])
  })
})
