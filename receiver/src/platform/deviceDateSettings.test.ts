import { formatInTimeZone } from '@hallbeam/signage-templates'
import { followDeviceDateSettings } from './deviceDateSettings'
import { createEventEmitter } from './eventEmitter'

const TIME_MS = Date.parse('2027-01-11T15:30:00Z')
const mockCalendar = { uses24hourClock: false }

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [mockCalendar],
}))

test("times follow the TV's settings, also after a change", () => {
  const foregroundChanges = createEventEmitter<void>()
  followDeviceDateSettings({ isForeground: () => true, onChange: foregroundChanges.subscribe })
  expect(formatInTimeZone(TIME_MS, 'time', 'UTC')).toMatch(/^3:30\spm$/)

  mockCalendar.uses24hourClock = true
  foregroundChanges.emit()

  expect(formatInTimeZone(TIME_MS, 'time', 'UTC')).toBe('15:30')
})
