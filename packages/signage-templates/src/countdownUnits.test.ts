import { expect, test } from 'vitest'
import { listCountdownUnits } from './countdownUnits'

test.each([
  [400 * 86_400_000 + 3_660_000, '400 days 1 hour 1 minute'],
  [86_400_000, '1 day 0 hours 0 minutes'],
  [86_399_000, '23 hours 59 minutes 59 seconds'],
  [1, '0 hours 0 minutes 1 second'],
  [0, ''],
  [-5000, ''],
])('%i ms reads "%s"', (remainingMs, expectedText) => {
  const units = listCountdownUnits(remainingMs)

  expect(units.map(({ value, label }) => `${value} ${label}`).join(' ')).toBe(expectedText)
})
