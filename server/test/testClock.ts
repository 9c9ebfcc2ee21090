import type { Clock } from '../src/platform/clock.js'

const START_TIME = '2027-03-01T12:00:00.000Z'

/** Stands still until a test moves it. */
export interface TestClock extends Clock {
  advance(durationMs: number): void
  set(epochMs: number): void
}

export function createTestClock(): TestClock {
  let time = Date.parse(START_TIME)
  return {
    now: () => time,
    advance: (durationMs) => void (time += durationMs),
    set: (epochMs) => void (time = epochMs),
  }
}
