import { expect, test } from 'vitest'
import { getRetryDelayMs } from './retryDelay'

const POLICY = { initialDelayMs: 1000, maximumDelayMs: 30_000 }

test('the delay doubles with each attempt', () => {
  const delays = [0, 1, 2].map((attemptIndex) => getRetryDelayMs(POLICY, attemptIndex, () => 1))

  expect(delays).toEqual([1000, 2000, 4000])
})

test('the delay stays at the maximum after any number of attempts', () => {
  expect(getRetryDelayMs(POLICY, 100_000, () => 1)).toBe(30_000)
})

test('jitter shortens the delay by at most half', () => {
  expect(getRetryDelayMs(POLICY, 2, () => 0)).toBe(2000)
})
