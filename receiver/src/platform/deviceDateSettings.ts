import { setDateSettings } from '@hallbeam/signage-templates'
import { getCalendars, getLocales } from 'expo-localization'
import type { ForegroundState } from './foregroundState'

function applyDeviceDateSettings(): void {
  setDateSettings({
    locale: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock,
  })
}

/** Applies the TV's locale and 12/24-hour setting, and again on the return from TV settings. */
export function followDeviceDateSettings(foregroundState: ForegroundState): void {
  applyDeviceDateSettings()
  foregroundState.onChange(applyDeviceDateSettings)
}
