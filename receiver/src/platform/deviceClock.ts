export type CancelTimer = () => void

export interface Timers {
  /** Milliseconds from an arbitrary origin, unaffected by changes to the device's date. */
  getMonotonicMs(): number
  setTimeout(callback: () => void, delayMs: number): CancelTimer
  setInterval(callback: () => void, intervalMs: number): CancelTimer
}

export interface DeviceClock extends Timers {
  /** The device's own Unix time in milliseconds, which can be decades wrong after a boot. */
  getDeviceTimeMs(): number
}

export function createDeviceClock(getMonotonicMs: () => number): DeviceClock {
  return {
    getMonotonicMs,
    getDeviceTimeMs: () => Date.now(),
    setTimeout(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs)
      return () => clearTimeout(timerId)
    },
    setInterval(callback, intervalMs) {
      const timerId = setInterval(callback, intervalMs)
      return () => clearInterval(timerId)
    },
  }
}
