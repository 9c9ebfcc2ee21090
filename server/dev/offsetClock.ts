import type { Clock } from '../src/platform/clock.js'

export interface OffsetClock extends Clock {
  setOffset(offsetMs: number): void
}

export function createOffsetClock(): OffsetClock {
  let currentOffsetMs = 0
  return {
    now: () => Date.now() + currentOffsetMs,
    setOffset: (offsetMs) => void (currentOffsetMs = offsetMs),
  }
}
