import { tvColors, tvLayout } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

/**
 * Gives its children at least 960×540 dp and scales them to fill the window. Android TV already
 * reports that size at 720p, 1080p and 4K; other displays need the transform.
 */
export function Canvas({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useSafeAreaFrame()
  const scale = Math.min(width / tvLayout.width, height / tvLayout.height) || 1
  const layout = { width: width / scale, height: height / scale, transform: [{ scale }] }
  return (
    <View style={styles.window}>
      <View style={[styles.canvas, layout]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', backgroundColor: tvColors.background },
  canvas: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
})
