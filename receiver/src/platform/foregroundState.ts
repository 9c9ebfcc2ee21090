import { AppState } from 'react-native'
import type { Unsubscribe } from './eventEmitter'

export interface ForegroundState {
  isForeground(): boolean
  onChange(listener: () => void): Unsubscribe
}

export const appForegroundState: ForegroundState = {
  isForeground: () => AppState.currentState === 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener)
    return () => subscription.remove()
  },
}
