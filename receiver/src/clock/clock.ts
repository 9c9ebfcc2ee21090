import type { Timers } from '../platform/deviceClock'
import type { Unsubscribe } from '../platform/eventEmitter'

export interface Clock extends Timers {
  /** Unix time in milliseconds: the last server time plus the monotonic time elapsed since. */
  getNowMs(): number
  /** False while the server has not been reached and the device's own date is implausible. */
  isTrusted(): boolean
  /** Fires when `getNowMs` jumps or `isTrusted` changes, so that deadlines can be re-evaluated. */
  onAdjust(listener: () => void): Unsubscribe
}
