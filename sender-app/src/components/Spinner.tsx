import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { usePalette } from '../theme/usePalette'

/** Decorative. The native ActivityIndicator ignores `aria-hidden`, so a View carries it. */
export function Spinner(): ReactElement {
  const { accent } = usePalette()
  return (
    <View aria-hidden>
      <ActivityIndicator color={accent} />
    </View>
  )
}
