import { useEffect, useState } from 'react'
import type { CancelTimer } from '../platform/deviceClock'
import type { Clock } from './clock'

/** The corrected time, refreshed on each multiple of `intervalMs` and whenever the clock jumps. */
export function useNowMs(clock: Clock, intervalMs: number): number {
  const [nowMs, setNowMs] = useState(() => clock.getNowMs())
  useEffect(() => {
    let cancelTimer: CancelTimer
    function scheduleRefresh(): void {
      cancelTimer = clock.setTimeout(refreshTime, intervalMs - (clock.getNowMs() % intervalMs))
    }
    function refreshTime(): void {
      cancelTimer()
      setNowMs(clock.getNowMs())
      scheduleRefresh()
    }
    scheduleRefresh()
    const unsubscribe = clock.onAdjust(refreshTime)
    return () => {
      cancelTimer()
      unsubscribe()
    }
  }, [clock, intervalMs])
  return nowMs
}
