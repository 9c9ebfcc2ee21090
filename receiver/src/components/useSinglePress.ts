import { useRef } from 'react'

interface PressHandlers {
  onPressIn(): void
  onPress(): void
}

/**
 * On an Android display that does not report itself as a TV, react-native-tvos turns one press of
 * OK into two `onPress` calls: one for the key's release and one for the view's click.
 */
export function useSinglePress(onPress: () => void): PressHandlers {
  const phase = useRef<'idle' | 'pressed' | 'handled'>('idle')
  return {
    onPressIn() {
      phase.current = 'pressed'
    },
    onPress() {
      const isDuplicate = phase.current === 'handled'
      phase.current = phase.current === 'pressed' ? 'handled' : 'idle'
      if (!isDuplicate) onPress()
    },
  }
}
