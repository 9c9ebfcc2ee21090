import { createClock, type NodeClock } from '@sinonjs/fake-timers'
import type { Clock } from '../src/clock/clock'
import type { DeviceClock } from '../src/platform/deviceClock'
import { createEventEmitter } from '../src/platform/eventEmitter'

export const TEST_START_TIME_MS = Date.parse('2027-01-11T10:42:00Z')

export interface FakeClock extends Clock, DeviceClock {
  /** Runs the timers that fall due, and lets promises settle after each. */
  advance(durationMs: number): Promise<void>
  /** Moves the date without running timers, as a correction from the server does. */
  setNowMs(nowMs: number): void
  setTrusted(isTrusted: boolean): void
  getTimerCount(): number
  clearTimers(): void
}

/** Replaces no global, so real sockets keep working beside it. */
export function createFakeClock(startTimeMs = TEST_START_TIME_MS): FakeClock {
  const timers = createClock(0) as NodeClock
  const adjustments = createEventEmitter<void>()
  const cancellations = new Set<() => void>()
  let offsetMs = startTimeMs
  let isTrusted = true

  function trackTimer(clear: () => void): () => void {
    const cancel = (): void => {
      cancellations.delete(cancel)
      clear()
    }
    cancellations.add(cancel)
    return cancel
  }

  return {
    getNowMs: () => timers.now + offsetMs,
    getDeviceTimeMs: () => timers.now + offsetMs,
    getMonotonicMs: () => timers.now,
    isTrusted: () => isTrusted,
    onAdjust: adjustments.subscribe,
    setTimeout(callback, delayMs) {
      const timerId = timers.setTimeout(() => {
        cancellations.delete(cancel)
        callback()
      }, delayMs)
      const cancel = trackTimer(() => timers.clearTimeout(timerId))
      return cancel
    },
    setInterval(callback, intervalMs) {
      const timerId = timers.setInterval(callback, intervalMs)
      return trackTimer(() => timers.clearInterval(timerId))
    },
    async advance(durationMs) {
      await timers.tickAsync(durationMs)
    },
    setNowMs(nowMs) {
      offsetMs = nowMs - timers.now
      adjustments.emit()
    },
    setTrusted(value) {
      isTrusted = value
      adjustments.emit()
    },
    getTimerCount: () => cancellations.size,
    clearTimers: () => cancellations.forEach((cancel) => cancel()),
  }
}
