import { tvLayout } from '@hallbeam/theme'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import type { ImageViewProps } from './signagePlatform'

export function ExpoImageView({
  uri,
  fit,
  onLoad,
  onReady,
  onError,
}: ImageViewProps): ReactElement {
  // In a wider window the canvas is scaled up, so the view's own size understates its pixels.
  const isCanvasScaledUp = useWindowDimensions().width > tvLayout.width

  return (
    <Image
      source={{ uri }}
      style={StyleSheet.absoluteFill}
      contentFit={fit}
      // The file is already on disk, and a memory cache would grow with the playlist.
      cachePolicy="none"
      loading="eager"
      allowDownscaling={!isCanvasScaledUp}
      onLoad={(event) => onLoad?.(event.source)}
      onDisplay={onReady}
      onError={() => onError('The image could not be opened')}
    />
  )
}
