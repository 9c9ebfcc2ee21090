import type { CancelTimer, Timers } from '../platform/deviceClock'

export interface RecurringTask {
  /** Resolves after a run that began no earlier than this call. Runs never overlap. */
  runNow(): Promise<void>
  /** Schedules a run after `delayMs`, unless one is due sooner. */
  runWithin(delayMs: number): void
  stop(): void
}

/** `run` must not reject. It resolves to the delay before its next run, or null for none. */
export function createRecurringTask(
  timers: Timers,
  run: () => Promise<number | null>,
): RecurringTask {
  let timer: { dueAtMs: number; cancel: CancelTimer } | null = null
  let currentRun: Promise<void> | null = null
  let queuedRun: Promise<void> | null = null
  let isStopped = false

  function cancelTimer(): void {
    timer?.cancel()
    timer = null
  }

  function runWithin(delayMs: number): void {
    const dueAtMs = timers.getMonotonicMs() + delayMs
    if (isStopped || (timer && timer.dueAtMs <= dueAtMs)) return
    cancelTimer()
    const cancel = timers.setTimeout(() => {
      timer = null
      void runNow()
    }, delayMs)
    timer = { dueAtMs, cancel }
  }

  function runNow(): Promise<void> {
    if (isStopped) return Promise.resolve()
    if (currentRun) {
      queuedRun ??= currentRun.then(() => {
        queuedRun = null
        return runNow()
      })
      return queuedRun
    }
    cancelTimer()
    // The run starts in a microtask, so a call that it triggers already sees `currentRun`.
    currentRun = Promise.resolve()
      .then(() => (isStopped ? null : run()))
      .then((delayMs) => {
        currentRun = null
        if (delayMs !== null) runWithin(delayMs)
      })
    return currentRun
  }

  return {
    runNow,
    runWithin,
    stop() {
      isStopped = true
      cancelTimer()
    },
  }
}
