import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { RTCView } from 'react-native-webrtc'
import type { StreamViewProps } from './mirroringPlatform'

/** The surface lies behind the window, so prompts and alerts are drawn above it. */
const BEHIND_WINDOW_Z_ORDER = 0

export function NativeStreamView({ streamUrl, onFrame }: StreamViewProps): ReactElement {
  return (
    <RTCView
      streamURL={streamUrl}
      objectFit="contain"
      zOrder={BEHIND_WINDOW_Z_ORDER}
      onDimensionsChange={onFrame}
      style={StyleSheet.absoluteFill}
    />
  )
}
