import { afterEach, expect, test } from 'vitest'
import { formatInTimeZone, setDateSettings } from './dateFormats'

const TIME_MS = Date.parse('2027-01-11T02:30:00Z')

afterEach(() => setDateSettings({ locale: 'en-US', uses24HourClock: null }))

test('the date follows the given time zone', () => {
  expect(formatInTimeZone(TIME_MS, 'date', 'America/Chicago')).toBe('Sunday, January 10')
  expect(formatInTimeZone(TIME_MS, 'date', 'Asia/Tokyo')).toBe('Monday, January 11')
})

test('an unknown time zone falls back on that of the device', () => {
  expect(formatInTimeZone(TIME_MS, 'time', 'Example/Unknown')).toBe(
    formatInTimeZone(TIME_MS, 'time', null),
  )
})

test.each([
  ['en-US', true, /^20:30$/],
  ['en-GB', false, /^8:30\spm$/],
  ['de-DE', null, /^20:30$/],
  ['not a tag', true, /^\d\d:\d\d$/],
])('the time in %s with uses24HourClock %s matches %s', (locale, uses24HourClock, expected) => {
  setDateSettings({ locale, uses24HourClock })

  expect(formatInTimeZone(TIME_MS, 'time', 'America/Chicago')).toMatch(expected)
})

test('the date follows a change of the locale', () => {
  formatInTimeZone(TIME_MS, 'date', 'UTC')

  setDateSettings({ locale: 'de-DE', uses24HourClock: null })

  expect(formatInTimeZone(TIME_MS, 'date', 'UTC')).toBe('Montag, 11. Januar')
})

test('the hour after midnight is 00 where Intl writes 24', () => {
  setDateSettings({ locale: 'en-US-u-hc-h24', uses24HourClock: null })

  expect(formatInTimeZone(TIME_MS, 'time', 'Etc/GMT+2')).toBe('00:30')
})
