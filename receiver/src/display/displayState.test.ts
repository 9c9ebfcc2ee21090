import fc from 'fast-check'
import { createTestAlert } from '../../test/alerts/testAlert'
import { startPairedReceiver } from '../../test/receiverHarness'
import { resolveDisplayState } from './displayState'
import { ALERT_FRONT_INTERVAL_MS } from './displayStateTracking'

test('the state is the highest-priority condition that holds', () => {
  const conditions = fc.record({
    hasActiveAlert: fc.boolean(),
    isBlocked: fc.boolean(),
    isMirroring: fc.boolean(),
  })

  fc.assert(
    fc.property(conditions, ({ hasActiveAlert, isBlocked, isMirroring }) => {
      const state = resolveDisplayState({ hasActiveAlert, isBlocked, isMirroring })
      expect(state === 'alerting').toBe(hasActiveAlert)
      expect(state === 'blocked').toBe(isBlocked && !hasActiveAlert)
      expect(state === 'mirroring').toBe(isMirroring && !isBlocked && !hasActiveAlert)
    }),
    { seed: 1 },
  )
})

test.each([
  [false, 1],
  [true, 0],
])('with isForeground %s, an alert requests the front %d times', async (isForeground, count) => {
  const { services } = await startPairedReceiver()
  services.setForeground(isForeground)

  services.notifier.fire({ type: 'alert:new', alert: createTestAlert(), replacedAlertIds: [] })

  expect(services.kiosk.bringToFront).toHaveBeenCalledTimes(count)
})

test('a second alert requests the front again after someone left the first', async () => {
  const { notifier, kiosk, setForeground } = (await startPairedReceiver()).services
  notifier.fire({ type: 'alert:new', alert: createTestAlert(), replacedAlertIds: [] })
  setForeground(false)

  notifier.fire({ type: 'alert:new', alert: createTestAlert({ id: 'fire' }), replacedAlertIds: [] })

  expect(kiosk.bringToFront).toHaveBeenCalledTimes(1)
})

test('an actual alert that hides a drill requests the front', async () => {
  const { notifier, kiosk, setForeground } = (await startPairedReceiver()).services
  const drill = createTestAlert({ id: 'drill', isExercise: true })
  notifier.fire({ type: 'alert:new', alert: drill, replacedAlertIds: [] })
  setForeground(false)

  notifier.fire({ type: 'alert:new', alert: createTestAlert({ id: 'fire' }), replacedAlertIds: [] })

  expect(kiosk.bringToFront).toHaveBeenCalledTimes(1)
})

test('a covered alert requests the front every minute until it ends', async () => {
  const { services, clock } = await startPairedReceiver()
  const alert = createTestAlert({ expiresAt: null })
  services.notifier.fire({ type: 'alert:new', alert, replacedAlertIds: [] })
  services.setForeground(false)

  await clock.advance(2 * ALERT_FRONT_INTERVAL_MS)
  services.notifier.fire({ type: 'alert:cancel', alertIds: [alert.id] })
  await clock.advance(2 * ALERT_FRONT_INTERVAL_MS)

  expect(services.kiosk.bringToFront).toHaveBeenCalledTimes(2)
})
