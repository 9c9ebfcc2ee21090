import { tvColors } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface StreamFrameProps {
  isOnScreen: boolean
  children: ReactNode
}

/** Covers the screen and supplies the letterbox bars around a stream view. */
export function StreamFrame({ isOnScreen, children }: StreamFrameProps): ReactElement {
  return (
    <View
      testID={isOnScreen ? 'mirror-stream' : undefined}
      // Flattening this view on a style change would detach the video surface.
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.frame, !isOnScreen && styles.hidden]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { backgroundColor: tvColors.letterbox, pointerEvents: 'none' },
  hidden: { opacity: 0 },
})
