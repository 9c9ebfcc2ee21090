import { millisecondsInMinute } from 'date-fns/constants'
import type { DeviceHealth } from '../platform/kiosk'

const LOW_STORAGE_BYTES = 500_000_000
const MAXIMUM_CLOCK_ERROR_MS = 5 * millisecondsInMinute

const MESSAGES = {
  background_service_blocked:
    'Android is stopping Hallbeam in the background, so alerts can be missed. In TV settings, open Apps, Special app access, Energy optimization, and switch it off for Hallbeam.',
  overlay_permission_missing:
    'Alerts and presenters cannot appear over other apps. In TV settings, open Apps, Special app access, Display over other apps, and allow Hallbeam.',
  notification_permission_missing:
    'Hallbeam may not show that it is running. In TV settings, open Apps, Hallbeam, and allow notifications.',
  low_storage:
    'Less than 500 MB of storage is free, so new signage may not download. Remove other apps, or take large videos out of the playlist.',
  wrong_clock:
    "This TV's date or time is wrong, which can stop it from connecting. In TV settings, open System, Date and time, and choose automatic.",
}

type WarningCode = keyof typeof MESSAGES

/** Lists every device warning, with a null message for each that does not apply. */
export function evaluateDeviceWarnings(
  health: DeviceHealth,
  clockErrorMs: number,
): { code: WarningCode; message: string | null }[] {
  const conditions: [WarningCode, boolean][] = [
    [
      'background_service_blocked',
      !health.isBackgroundServiceRunning || health.isBackgroundRestricted,
    ],
    ['overlay_permission_missing', !health.canComeToFront],
    ['notification_permission_missing', !health.areNotificationsEnabled],
    ['low_storage', health.freeStorageBytes < LOW_STORAGE_BYTES],
    ['wrong_clock', Math.abs(clockErrorMs) > MAXIMUM_CLOCK_ERROR_MS],
  ]
  return conditions.map(([code, applies]) => ({ code, message: applies ? MESSAGES[code] : null }))
}
