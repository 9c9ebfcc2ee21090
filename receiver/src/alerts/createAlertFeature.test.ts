import { startAlertHarness } from '../../test/alerts/alertHarness'
import { createTestAlert, getTestTime } from '../../test/alerts/testAlert'
import { createFakeClock, TEST_START_TIME_MS } from '../../test/fakeClock'
import { createMemoryKeyValueStore } from '../../test/memoryKeyValueStore'
import { createSyncResponse } from '../../test/syncResponse'
import { ALERT_CACHE_KEY } from './alertCache'
import { ROTATION_INTERVAL_MS } from './alertRotation'

const MINUTE_MS = 60_000

describe('order and rotation', () => {
  test('the most severe alert comes first, and the newest among equals', async () => {
    const { sendAlert, getVisibleIds } = await startAlertHarness()

    sendAlert({ id: 'unknown', severity: 'unknown' })
    sendAlert({ id: 'older' })
    sendAlert({ id: 'extreme', severity: 'extreme' })
    sendAlert({ id: 'recent', sentAt: getTestTime(1000) })

    expect(getVisibleIds()).toEqual(['extreme', 'recent', 'older', 'unknown'])
  })

  test('alerts take turns every 10 s', async () => {
    const { context, sendAlert, getCurrentId } = await startAlertHarness()
    sendAlert({ id: 'severe' })
    sendAlert({ id: 'minor', severity: 'minor' })

    await context.clock.advance(ROTATION_INTERVAL_MS - 1)
    expect(getCurrentId()).toBe('severe')
    await context.clock.advance(1)
    expect(getCurrentId()).toBe('minor')
    await context.clock.advance(ROTATION_INTERVAL_MS)
    expect(getCurrentId()).toBe('severe')
  })

  test('a new most severe alert shows at once, for a whole turn', async () => {
    const { context, sendAlert, getCurrentId } = await startAlertHarness()
    sendAlert({ id: 'severe' })
    await context.clock.advance(ROTATION_INTERVAL_MS - 1000)

    sendAlert({ id: 'extreme', severity: 'extreme' })

    expect(getCurrentId()).toBe('extreme')
    await context.clock.advance(ROTATION_INTERVAL_MS - 1)
    expect(getCurrentId()).toBe('extreme')
  })

  test('frequent syncs do not hold up the rotation', async () => {
    const { context, getCurrentId } = await startAlertHarness()
    const activeAlerts = [createTestAlert(), createTestAlert({ id: 'minor', severity: 'minor' })]

    for (let syncIndex = 0; syncIndex < 3; syncIndex += 1) {
      context.completeSync({ activeAlerts })
      await context.clock.advance(4000)
    }

    expect(getCurrentId()).toBe('minor')
  })

  test('a drill is hidden while an actual alert is active, and then returns', async () => {
    const { sendAlert, cancelAlert, getVisibleIds } = await startAlertHarness()
    sendAlert({ id: 'drill', severity: 'extreme', isExercise: true })

    sendAlert({ id: 'actual', severity: 'minor' })
    expect(getVisibleIds()).toEqual(['actual'])

    cancelAlert('actual')
    expect(getVisibleIds()).toEqual(['drill'])
  })
})

describe('events and syncs', () => {
  test('an update replaces the earlier alert', async () => {
    const { sendAlert, getVisibleIds } = await startAlertHarness()
    sendAlert({ id: 'first' })

    sendAlert({ id: 'second' }, ['first'])

    expect(getVisibleIds()).toEqual(['second'])
  })

  test('a repeated providerRef shows once', async () => {
    const { sendAlert, getVisibleIds } = await startAlertHarness()

    sendAlert({ id: 'first', providerRef: 'same' })
    sendAlert({ id: 'second', providerRef: 'same' })

    expect(getVisibleIds()).toEqual(['first'])
  })

  test('a cancelled alert returns only on the word of a later sync', async () => {
    const { context, sendAlert, cancelAlert, getVisibleIds } = await startAlertHarness()
    cancelAlert('storm')

    sendAlert({ id: 'storm' })
    expect(getVisibleIds()).toEqual([])

    context.completeSync({ activeAlerts: [createTestAlert({ id: 'storm' })] })
    expect(getVisibleIds()).toEqual(['storm'])
  })

  test('a sync adds what was missed and drops what has ended', async () => {
    const { context, sendAlert, getVisibleIds } = await startAlertHarness()
    sendAlert({ id: 'ended' })

    context.completeSync({ activeAlerts: [createTestAlert({ id: 'missed' })] })

    expect(getVisibleIds()).toEqual(['missed'])
  })

  test('a slow sync reply undoes neither a newer alert nor a newer cancellation', async () => {
    const { context, sendAlert, cancelAlert, getVisibleIds } = await startAlertHarness()
    const completeSync = context.beginSync()
    cancelAlert('old')
    sendAlert({ id: 'new' })

    completeSync(createSyncResponse({ activeAlerts: [createTestAlert({ id: 'old' })] }))

    expect(getVisibleIds()).toEqual(['new'])
  })

  test('a failed sync drops nothing', async () => {
    const { context, sendAlert, getVisibleIds } = await startAlertHarness()
    sendAlert()

    context.beginSync()(null)

    expect(getVisibleIds()).toEqual(['storm'])
  })
})

describe('expiry', () => {
  test.each([1500, 40 * 24 * 60 * MINUTE_MS])(
    'an alert clears exactly after %i ms',
    async (lifetimeMs) => {
      const { context, sendAlert, getVisibleIds } = await startAlertHarness()
      sendAlert({ expiresAt: getTestTime(lifetimeMs) })
      context.clock.setNowMs(TEST_START_TIME_MS + Math.max(0, lifetimeMs - 3 * MINUTE_MS))

      await context.clock.advance(Math.min(lifetimeMs, 3 * MINUTE_MS) - 1)
      expect(getVisibleIds()).toEqual(['storm'])
      await context.clock.advance(1)
      expect(getVisibleIds()).toEqual([])
    },
  )

  test('an alert hidden by a fast clock shows once the clock is corrected', async () => {
    const clock = createFakeClock(TEST_START_TIME_MS + 60 * MINUTE_MS)
    const { sendAlert, getVisibleIds } = await startAlertHarness({ clock })
    sendAlert({ expiresAt: getTestTime(MINUTE_MS) })
    expect(getVisibleIds()).toEqual([])

    clock.setNowMs(TEST_START_TIME_MS)

    expect(getVisibleIds()).toEqual(['storm'])
  })

  test.each(['1970-01-01', '2040-01-01'])(
    'after a boot in %s, a cached alert stays for the time that it had left',
    async (bootDate) => {
      const harness = await startAlertHarness()
      harness.sendAlert({ expiresAt: getTestTime(30 * MINUTE_MS) })
      await harness.context.clock.advance(10 * MINUTE_MS)
      const clock = createFakeClock(Date.parse(bootDate))
      clock.setTrusted(false)

      const { getVisibleIds } = await harness.restart({ clock })

      await clock.advance(20 * MINUTE_MS - 1)
      expect(getVisibleIds()).toEqual(['storm'])
      await clock.advance(1)
      expect(getVisibleIds()).toEqual([])
    },
  )
})

describe('the cache', () => {
  test('a cancellation outlasts a restart, although the cached sync reply lists the alert', async () => {
    const harness = await startAlertHarness()
    const response = createSyncResponse({ activeAlerts: [createTestAlert()] })
    harness.context.beginSync()(response)
    harness.cancelAlert('storm')

    expect((await harness.restart({ response })).getVisibleIds()).toEqual([])
  })

  test('an unreadable cache falls back on the cached sync reply', async () => {
    const { getVisibleIds } = await startAlertHarness({
      keyValueStore: createMemoryKeyValueStore({ [ALERT_CACHE_KEY]: '{"ledger":' }),
      response: createSyncResponse({ activeAlerts: [createTestAlert()] }),
    })

    expect(getVisibleIds()).toEqual(['storm'])
  })

  test('an alert shows although the disk is full', async () => {
    const { context, sendAlert, getVisibleIds } = await startAlertHarness()
    context.keyValueStore.setItem = () => Promise.reject(new Error('disk full'))

    sendAlert()
    await context.clock.advance(0)

    expect(getVisibleIds()).toEqual(['storm'])
  })

  test('unpairing leaves no alert, timer or stored data', async () => {
    const { context, feature, sendAlert, getVisibleIds } = await startAlertHarness()
    sendAlert({ expiresAt: getTestTime(MINUTE_MS) })
    const completeSync = context.beginSync()

    await feature.stop()
    await feature.clear()
    completeSync(createSyncResponse({ activeAlerts: [createTestAlert()] }))

    expect(getVisibleIds()).toEqual([])
    expect(context.clock.getTimerCount()).toBe(0)
    expect(context.keyValueStore.entries.size).toBe(0)
  })
})
