import { expect, test } from 'vitest'
import { formatInTimeZone } from './dateFormats'

const TIME_MS = Date.parse('2027-01-11T02:30:00Z')

test('the date follows the given time zone', () => {
  expect(formatInTimeZone(TIME_MS, 'date', 'America/Chicago')).toBe('Sunday, January 10')
  expect(formatInTimeZone(TIME_MS, 'date', 'Asia/Tokyo')).toBe('Monday, January 11')
})

test('an unknown time zone falls back on that of the device', () => {
  expect(formatInTimeZone(TIME_MS, 'time', 'Example/Unknown')).toBe(
    formatInTimeZone(TIME_MS, 'time', null),
  )
})
