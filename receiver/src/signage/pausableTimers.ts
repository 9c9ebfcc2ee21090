import type { CancelTimer, Timers } from '../platform/deviceClock'

interface Timer {
  callback(): void
  remainingMs: number
  startedAtMs: number
  cancel?: CancelTimer
}

/** Named timeouts that count only the time during which signage is playing. */
export interface PausableTimers<Name> {
  /** Replaces any timer of that name. */
  start(name: Name, delayMs: number, callback: () => void): void
  cancel(...names: Name[]): void
  has(name: Name): boolean
  setPaused(isPaused: boolean): void
}

export function createPausableTimers<Name>(clock: Timers): PausableTimers<Name> {
  const timers = new Map<Name, Timer>()
  let isPaused = true

  function runTimer(timer: Timer, name: Name): void {
    timer.startedAtMs = clock.getMonotonicMs()
    timer.cancel = clock.setTimeout(
      () => {
        timers.delete(name)
        timer.callback()
      },
      Math.max(0, timer.remainingMs),
    )
  }

  function pauseTimer(timer: Timer): void {
    timer.cancel?.()
    timer.remainingMs -= clock.getMonotonicMs() - timer.startedAtMs
  }

  function cancel(...names: Name[]): void {
    for (const name of names) {
      timers.get(name)?.cancel?.()
      timers.delete(name)
    }
  }

  return {
    start(name, delayMs, callback) {
      cancel(name)
      const timer = { callback, remainingMs: delayMs, startedAtMs: 0 }
      timers.set(name, timer)
      if (!isPaused) runTimer(timer, name)
    },
    cancel,
    has: (name) => timers.has(name),
    setPaused(value) {
      if (value === isPaused) return
      isPaused = value
      timers.forEach(isPaused ? pauseTimer : runTimer)
    },
  }
}
