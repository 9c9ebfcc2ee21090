import releaseStorage from '../../test/fixtures/storage-1.0.0.json'
import { TEST_START_TIME_MS } from '../../test/fakeClock'
import { createMemoryKeyValueStore } from '../../test/memoryKeyValueStore'
import { startPairedReceiver, startReceiver } from '../../test/receiverHarness'
import { TEST_PIN } from '../../test/simulatedServer'

const MINUTE_MS = 60_000

test('with a cache, the display is ready without waiting for the network', async () => {
  const harness = await startPairedReceiver()
  await harness.setFault('blackHole')

  await harness.restart()

  expect(harness.getPhase()).toBe('paired')
  expect(harness.receiver.core.syncStore.getState().response?.display.name).toBe('Room 204')
  expect(harness.receiver.subscriptionStore.getState().isSettled).toBe(true)
})

test.each([
  ['cut off by a power cut', (cache: string) => cache.slice(0, cache.length / 2)],
  [
    'in an unknown format',
    (cache: string) => cache.replace('"formatVersion":1', '"formatVersion":99'),
  ],
])('a cache that is %s is ignored, and the pairing is kept', async (_description, damageCache) => {
  const harness = await startPairedReceiver()
  const { entries } = harness.device.keyValueStore
  entries.set('displayCache', damageCache(entries.get('displayCache') ?? ''))
  await harness.setFault('outage')

  await harness.restart()
  expect(harness.receiver.core.syncStore.getState().response).toBeNull()
  await harness.setFault(null)

  expect(harness.receiver.core.syncStore.getState().response?.display.name).toBe('Room 204')
})

test('a Keystore that fails just after the boot does not cost the pairing', async () => {
  const harness = await startPairedReceiver()
  const getItem = jest.spyOn(harness.device.secureStore, 'getItem')
  getItem.mockRejectedValue(new Error('Keystore is not ready'))

  await harness.restart()
  getItem.mockRestore()
  await harness.clock.advance(MINUTE_MS)

  expect(harness.getPhase()).toBe('paired')
})

test('secrets are stored only in secure storage', async () => {
  const { device, receiver } = await startPairedReceiver()

  const plainStorage = [...device.keyValueStore.entries.values()].join()

  expect(plainStorage).not.toMatch(/credential-1|revocation-token-1/)
  expect(plainStorage).not.toContain(
    receiver.core.syncStore.getState().response?.settings.adminPin.hash,
  )
})

test('a crash is reported once, at the next start', async () => {
  const harness = await startPairedReceiver()
  harness.device.crashRecords.push({ message: 'OutOfMemoryError', stack: 'at decode' })

  await harness.restart()
  await harness.restart()
  await harness.clock.advance(MINUTE_MS)

  expect([...harness.server.reports.values()].filter(({ type }) => type === 'crash')).toMatchObject(
    [{ message: 'OutOfMemoryError', stack: 'at decode' }],
  )
})

// The fixture is what release 1.0.0 stored. Never edit it: add one for each new format.
test('the storage of release 1.0.0 opens with no network', async () => {
  const { receiver } = await startReceiver(
    {
      keyValueStore: createMemoryKeyValueStore(releaseStorage.keyValueStore),
      secureStore: createMemoryKeyValueStore(releaseStorage.secureStore),
      clockErrorMs: -TEST_START_TIME_MS,
    },
    'outage',
  )

  const { response } = receiver.core.syncStore.getState()
  expect(response?.display.name).toBe('Room 204')
  expect(response?.playlist?.items.length).toBeGreaterThan(0)
  expect(receiver.features.alerts.store.getState().currentAlert?.headline).toBe('Tornado warning')
  expect(receiver.subscriptionStore.getState().subscription?.status).toBe('active')
  expect(receiver.core.reportQueue.listReports()).toContainEqual(
    expect.objectContaining({ type: 'alert_shown' }),
  )
  expect(await receiver.pinGate.checkPin(TEST_PIN)).toBe(true)
})
