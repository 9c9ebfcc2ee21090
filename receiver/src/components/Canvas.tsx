import { tvColors, tvLayout } from '@hallbeam/theme'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Dimensions, StyleSheet, View } from 'react-native'

/**
 * Gives its children at least 960×540 dp and scales them to fill the window. Android TV already
 * reports that size at 720p, 1080p and 4K; other displays need the transform.
 */
export function Canvas({ children }: { children: ReactNode }): ReactElement {
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(() =>
    Dimensions.get('window'),
  )
  const scale = Math.min(width / tvLayout.width, height / tvLayout.height) || 1
  const layout = { width: width / scale, height: height / scale, transform: [{ scale }] }
  return (
    <View style={styles.window} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <View style={[styles.canvas, layout]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', backgroundColor: tvColors.background },
  canvas: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
})
