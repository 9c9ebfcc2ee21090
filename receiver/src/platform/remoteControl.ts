import type { Unsubscribe } from './eventEmitter'

export type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9'

export type RemoteKey =
  'up' | 'down' | 'left' | 'right' | 'select' | 'back' | 'longSelect' | 'longBack' | DigitKey

export interface RemoteControl {
  /** A focused control consumes OK itself, so `select` arrives only while no control has focus. */
  onKey(listener: (key: RemoteKey) => void): Unsubscribe
}

export function isDigitKey(key: string): key is DigitKey {
  return /^\d$/.test(key)
}
