import { createFakeSubscriptionStatus } from '../../dev/fakeSubscriptionStatus'
import { TEST_START_TIME_MS } from '../../test/fakeClock'
import { startPairedReceiver } from '../../test/receiverHarness'
import { createTestFeatureContext } from '../../test/testFeatureContext'
import {
  BLOCKED_CHECK_INTERVAL_MS,
  CHECK_INTERVAL_MS,
  createSubscriptionMonitor,
} from './subscriptionMonitor'
import { GRACE_PERIOD_MS } from './subscriptionRules'
import type { Subscription } from './subscriptionStatus'

function createSubscription(status: Subscription['status'], ageMs = 0): Subscription {
  return { status, changedAt: new Date(TEST_START_TIME_MS - ageMs).toISOString() }
}

async function startMonitor(subscription: Subscription | null) {
  const { clock, keyValueStore, log } = createTestFeatureContext()
  const source = createFakeSubscriptionStatus(subscription)
  const monitor = createSubscriptionMonitor(clock, keyValueStore, log)
  await monitor.createCheckTask(source).runNow()
  return { clock, source, isBlocked: () => monitor.store.getState().isBlocked }
}

test.each([
  ['active', false],
  ['trialing', false],
  ['past_due', false],
  ['canceled', true],
] as const)('a subscription that became %s today blocks: %s', async (status, expected) => {
  expect((await startMonitor(createSubscription(status))).isBlocked()).toBe(expected)
})

test('a status that was never learned does not block', async () => {
  expect((await startMonitor(null)).isBlocked()).toBe(false)
})

test('a cancellation is noticed at the next check, 15 minutes later', async () => {
  const { clock, source, isBlocked } = await startMonitor(createSubscription('active'))
  source.set(createSubscription('canceled'))

  await clock.advance(CHECK_INTERVAL_MS - 1)
  expect(isBlocked()).toBe(false)
  await clock.advance(1)

  expect(isBlocked()).toBe(true)
})

test('a blocked display checks every 5 minutes, and resumes after a renewal', async () => {
  const { clock, source, isBlocked } = await startMonitor(createSubscription('canceled'))
  await clock.advance(2 * BLOCKED_CHECK_INTERVAL_MS)
  expect(source.getCheckCount()).toBe(3)

  source.set(createSubscription('active'))
  await clock.advance(BLOCKED_CHECK_INTERVAL_MS)

  expect(isBlocked()).toBe(false)
})

test('past due blocks exactly 7 days after the change, with the display offline', async () => {
  const { clock, source, isBlocked } = await startMonitor(createSubscription('past_due', 1234))
  source.set(null)

  await clock.advance(GRACE_PERIOD_MS - 1235)
  expect(isBlocked()).toBe(false)
  await clock.advance(1)

  expect(isBlocked()).toBe(true)
})

test('a clock correction past the grace period blocks at once', async () => {
  const { clock, isBlocked } = await startMonitor(createSubscription('past_due'))

  clock.setNowMs(TEST_START_TIME_MS + GRACE_PERIOD_MS)

  expect(isBlocked()).toBe(true)
})

test('restarting offline with the date set back does not extend the grace period', async () => {
  const harness = await startPairedReceiver()
  harness.server.subscription = createSubscription('past_due', GRACE_PERIOD_MS - 3_600_000)
  await harness.receiver.resync()
  await harness.setFault('outage')
  harness.device.clockErrorMs = -TEST_START_TIME_MS

  for (let restartIndex = 0; restartIndex < 4; restartIndex += 1) {
    await harness.clock.advance(20 * 60_000)
    await harness.restart()
  }

  expect(harness.receiver.core.displayStateStore.getState().state).toBe('blocked')
})
