import { tvColors } from '@hallbeam/theme'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { Animated, StyleSheet } from 'react-native'
import { FADE_DURATION_MS } from './playbackState'

/** The fade ends this long before the player removes the layer, so a late start is not cut off. */
const FADE_MARGIN_MS = 80

export type SlotRole = 'next' | 'current' | 'outgoing'

interface SlotLayerProps {
  slotRole: SlotRole
  children: ReactNode
}

/** An opaque layer that fades out once it is outgoing. */
export function SlotLayer({ slotRole, children }: SlotLayerProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1))
  const isOutgoing = slotRole === 'outgoing'

  useEffect(() => {
    if (!isOutgoing) return
    const duration = FADE_DURATION_MS - FADE_MARGIN_MS
    const animation = Animated.timing(opacity, { toValue: 0, duration, useNativeDriver: true })
    animation.start()
    return () => animation.stop()
  }, [isOutgoing, opacity])

  return (
    <Animated.View
      testID={`signage-${slotRole}`}
      aria-hidden={slotRole !== 'current'}
      // Otherwise Android fades each child separately, and the background shows through the content.
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, styles.layer, { opacity }]}
    >
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  layer: { backgroundColor: tvColors.letterbox, overflow: 'hidden' },
})
