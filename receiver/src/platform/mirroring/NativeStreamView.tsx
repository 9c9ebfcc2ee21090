import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RTCView } from 'react-native-webrtc'
import type { StreamViewProps } from './mirroringPlatform'

/** The surface lies behind the window, so prompts and alerts are drawn above it. */
const BEHIND_WINDOW_Z_ORDER = 0

export function NativeStreamView({ streamUrl, onFrame }: StreamViewProps): ReactElement {
  return (
    <>
      <RTCView
        testID="stream-surface"
        streamURL={streamUrl}
        objectFit="contain"
        zOrder={BEHIND_WINDOW_Z_ORDER}
        onDimensionsChange={onFrame}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]} />
    </>
  )
}

const styles = StyleSheet.create({
  // Android skips composing the window above a SurfaceView until its next layout pass, which React
  // Native does not request. An invisible but not transparent view keeps later alerts visible.
  overlay: { backgroundColor: '#00000001' },
})
