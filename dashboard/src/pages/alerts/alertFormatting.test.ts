import { expect, it } from 'vitest'
import { formatLatency, formatTarget, getDurationLabels } from './alertFormatting'

it('names up to three locations and counts the rest', () => {
  expect(formatTarget({ kind: 'locations', locations: ['A', 'B', 'C', 'D', 'E'] })).toBe(
    'A, B, C and 2 more',
  )
})

it.each([
  [240, '240 ms'],
  [10_250, '10.3 s'],
  [150_000, '2 min 30 s'],
])('formats a latency of %d ms as %s', (latencyMs, expected) => {
  expect(formatLatency(latencyMs)).toBe(expected)
})

it('offers a stored duration that is not a standard choice, in order', () => {
  expect(Object.values(getDurationLabels(45)).slice(2, 5)).toEqual([
    '30 minutes',
    '45 minutes',
    '1 hour',
  ])
})
