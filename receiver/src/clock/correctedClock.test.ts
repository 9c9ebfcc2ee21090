import { createFakeClock, TEST_START_TIME_MS } from '../../test/fakeClock'
import { createMemoryKeyValueStore } from '../../test/memoryKeyValueStore'
import { createCorrectedClock } from './correctedClock'

const HOUR_MS = 3_600_000
const SERVER_TIME = new Date(TEST_START_TIME_MS).toISOString()
const YEAR_2040_MS = Date.UTC(2040, 0)

function createClock(deviceTimeMs: number, store = createMemoryKeyValueStore()) {
  const device = createFakeClock(deviceTimeMs)
  return { device, store, clock: createCorrectedClock(device, store) }
}

/** Reaches the server with the device's clock at `syncTimeMs`, then boots at `bootTimeMs`. */
async function rebootClock(syncTimeMs: number, bootTimeMs: number) {
  const firstRun = createClock(syncTimeMs)
  firstRun.clock.applyServerTime(SERVER_TIME, 0)
  await firstRun.clock.saveCheckpoint()
  const secondRun = createClock(bootTimeMs, firstRun.store)
  await secondRun.clock.restore()
  return secondRun
}

test.each([0, YEAR_2040_MS])('a TV that booted at %d takes the server time', (deviceTimeMs) => {
  const { clock } = createClock(deviceTimeMs)
  expect(clock.isTrusted()).toBe(false)

  clock.applyServerTime(SERVER_TIME, 0)

  expect([clock.getNowMs(), clock.isTrusted()]).toEqual([TEST_START_TIME_MS, true])
})

test("a jump of the device's date does not move the corrected time", async () => {
  const { clock, device } = createClock(TEST_START_TIME_MS)
  clock.applyServerTime(SERVER_TIME, 0)

  device.setNowMs(YEAR_2040_MS)
  await device.advance(5000)

  expect(clock.getNowMs()).toBe(TEST_START_TIME_MS + 5000)
})

test('half of the round trip is added to the server time', async () => {
  const { clock, device } = createClock(0)
  await device.advance(400)

  clock.applyServerTime(SERVER_TIME, 0)

  expect(clock.getNowMs()).toBe(TEST_START_TIME_MS + 200)
})

test('a slow reply that is consistent with the current time changes nothing', async () => {
  const { clock, device } = createClock(0)
  clock.applyServerTime(SERVER_TIME, 0)
  const onAdjust = jest.fn()
  clock.onAdjust(onAdjust)
  await device.advance(12_000)

  clock.applyServerTime(SERVER_TIME, 0)

  expect(onAdjust).not.toHaveBeenCalled()
  expect(clock.getNowMs()).toBe(TEST_START_TIME_MS + 12_000)
})

test("after a restart, a plausible device time is trusted and keeps the server's correction", async () => {
  const errorMs = 3 * HOUR_MS
  const syncTimeMs = TEST_START_TIME_MS + errorMs

  const { clock } = await rebootClock(syncTimeMs, syncTimeMs + 10 * HOUR_MS)

  expect([clock.getNowMs(), clock.isTrusted()]).toEqual([TEST_START_TIME_MS + 10 * HOUR_MS, true])
})

test.each([0, YEAR_2040_MS])(
  'after a restart at %d, time resumes from the checkpoint and is not trusted',
  async (bootTimeMs) => {
    const { clock } = await rebootClock(TEST_START_TIME_MS, bootTimeMs)

    expect([clock.getNowMs(), clock.isTrusted()]).toEqual([TEST_START_TIME_MS, false])
  },
)

test('a correction is dropped once the device has set its own clock', async () => {
  const { clock } = await rebootClock(0, TEST_START_TIME_MS + HOUR_MS)

  expect(clock.getNowMs()).toBe(TEST_START_TIME_MS + HOUR_MS)
})

test('a device clock that becomes plausible after the boot is adopted', async () => {
  const { clock, device } = await rebootClock(TEST_START_TIME_MS, 0)

  device.setNowMs(TEST_START_TIME_MS + HOUR_MS)
  await clock.saveCheckpoint()

  expect([clock.getNowMs(), clock.isTrusted()]).toEqual([TEST_START_TIME_MS + HOUR_MS, true])
})

test('no checkpoint is stored before the server has ever been reached', async () => {
  const { clock, store } = createClock(YEAR_2040_MS)

  await clock.saveCheckpoint()

  expect(store.entries.size).toBe(0)
})
