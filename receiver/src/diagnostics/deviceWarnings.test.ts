import { HEALTHY_DEVICE } from '../../test/fakeDevice'
import type { DeviceHealth } from '../platform/kiosk'
import { evaluateDeviceWarnings } from './deviceWarnings'

function listWarningCodes(health: Partial<DeviceHealth>, clockErrorMs = 0): string[] {
  return evaluateDeviceWarnings({ ...HEALTHY_DEVICE, ...health }, clockErrorMs)
    .filter(({ message }) => message !== null)
    .map(({ code }) => code)
}

test('a healthy device has no warning', () => {
  expect(listWarningCodes({}, 60_000)).toEqual([])
})

test.each([
  [{ isBackgroundServiceRunning: false }, 'background_service_blocked'],
  [{ isBackgroundRestricted: true }, 'background_service_blocked'],
  [{ canComeToFront: false }, 'overlay_permission_missing'],
  [{ areNotificationsEnabled: false }, 'notification_permission_missing'],
  [{ freeStorageBytes: 100_000_000 }, 'low_storage'],
])('%j raises %s', (health, code) => {
  expect(listWarningCodes(health)).toEqual([code])
})

test.each([3_600_000, -3_600_000])('a clock that is off by %d ms raises wrong_clock', (errorMs) => {
  expect(listWarningCodes({}, errorMs)).toEqual(['wrong_clock'])
})
