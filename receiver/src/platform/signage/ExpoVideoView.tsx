import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { VideoViewProps } from './signagePlatform'

const PROGRESS_INTERVAL_SEC = 1
/** The file is local, and ExoPlayer's default buffer can take over 100 MB of the Java heap. */
const BUFFER_OPTIONS = { preferredForwardBufferDuration: 5, maxBufferBytes: 32 * 1024 * 1024 }

export function ExpoVideoView(props: VideoViewProps): ReactElement {
  const { uri, isPlaying, onReady, onError, onProgress, onEnd } = props
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC
    newPlayer.bufferOptions = BUFFER_OPTIONS
    // Losing the audio focus would pause the video, which would then count as stalled.
    newPlayer.audioMixingMode = 'mixWithOthers'
  })

  useEventListener(player, 'playToEnd', onEnd)
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    onProgress(currentTime * 1000, player.duration * 1000),
  )
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError('The video could not be played')
  })
  useEffect(() => {
    if (isPlaying) player.play()
    else player.pause()
  }, [player, isPlaying])

  return (
    <VideoView
      player={player}
      style={styles.video}
      contentFit="contain"
      nativeControls={false}
      // A surface view ignores opacity, and two of them overlap in the wrong order.
      surfaceType="textureView"
      onFirstFrameRender={onReady}
    />
  )
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } })
