import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

/** Turns true again when the user returns from the system's settings or from a prompt. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive',
  )
}
