import type { ScreenCapture } from '@hallbeam/mirror-protocol/sender'
import type { MediaStream } from 'react-native-webrtc'

/** Neither platform's screen source has sound. */
export function wrapNativeStream(stream: MediaStream): ScreenCapture {
  return {
    videoTrack: stream.getVideoTracks()[0] as unknown as MediaStreamTrack,
    audioTrack: null,
    // `track.stop()` would leave the capturer allocated and Android's foreground service running.
    release: () => stream.release(),
  }
}
