import { expect, test } from 'vitest'
import { formatDuration, formatRelativeTime } from './times'

const NOW_MS = Date.parse('2027-01-11T12:00:00Z')

test.each([
  ['2027-01-11T11:59:01Z', 'Just now'],
  ['2027-01-11T12:00:20Z', 'Just now'],
  ['2027-01-11T11:58:10Z', '1 minute ago'],
  ['2027-01-11T08:15:00Z', '3 hours ago'],
  ['2027-01-18T12:00:00Z', 'in 7 days'],
])('the relative time of %s is "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW_MS)).toBe(expected)
})

test.each([
  [0, '0 s'],
  [59.6, '1 min'],
  [150, '2 min 30 s'],
  [3600, '1 h'],
  [11_159, '3 h 5 min'],
])('a duration of %d seconds is "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected)
})
