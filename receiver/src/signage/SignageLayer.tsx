import { useEffect, type ReactElement, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import type { SignageFeature } from './createSignageFeature'
import { SlotContent } from './SlotContent'
import { SlotLayer, type SlotRole } from './SlotLayer'

/**
 * The next item is hidden behind the current one and not made transparent, because Android gives a
 * video or a web page no surface until it is drawn.
 */
const ROLES_BACK_TO_FRONT: SlotRole[] = ['next', 'current', 'outgoing']

interface SignageLayerProps {
  feature: SignageFeature
  /** The default template, shown while nothing can play. */
  fallback: ReactNode
}

export function SignageLayer({ feature, fallback }: SignageLayerProps): ReactElement {
  const playback = useStore(feature.player.store)

  useEffect(() => {
    feature.setLayerMounted(true)
    return () => feature.setLayerMounted(false)
  }, [feature])

  function renderSlot(slotRole: SlotRole): ReactElement | null {
    const slot = playback[slotRole]
    if (!slot) return null
    return (
      <SlotLayer key={slot.key} slotRole={slotRole}>
        {slot.item ? (
          <ErrorBoundary
            fallback={null}
            onError={() => feature.player.handleError(slot.key, 'The item could not be drawn')}
          >
            <SlotContent
              feature={feature}
              slotKey={slot.key}
              item={slot.item}
              isPlaying={slotRole === 'current' && !playback.isPaused}
            />
          </ErrorBoundary>
        ) : (
          fallback
        )}
      </SlotLayer>
    )
  }

  return <View style={styles.layer}>{ROLES_BACK_TO_FRONT.map(renderSlot)}</View>
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'none' } })
