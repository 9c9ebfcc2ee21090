import type { SenderPlatform } from '../whip'
import type { ContentMode } from './encoderSettings'

export interface CaptureRequest {
  isSoundShared: boolean
  contentMode: ContentMode
  /** Aborted when the presenter cancels. A capture that resolves afterwards is released. */
  signal: AbortSignal
}

export interface ScreenCapture {
  videoTrack: MediaStreamTrack
  audioTrack: MediaStreamTrack | null
  release(): void
}

/** What the sending client needs from a browser or a phone. */
export interface SenderDevice {
  platform: SenderPlatform
  /** Shown on the display unless the presenter has chosen a name. */
  defaultName: string
  /** Whether `contentHint` and `degradationPreference` may be set. */
  supportsContentMode: boolean
  /** Restricts the offer to these codecs. */
  videoCodecs?: RTCRtpCodec[]
  /** Rejects with a `SenderError` whose outcome starts with `capture_`. */
  captureScreen(request: CaptureRequest): Promise<ScreenCapture>
  createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection
}
