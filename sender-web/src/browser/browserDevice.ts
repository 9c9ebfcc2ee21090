import {
  AUDIO_CONSTRAINTS,
  getVideoConstraints,
  SenderError,
  type CaptureRequest,
  type Outcome,
  type ScreenCapture,
  type SenderDevice,
} from '@hallbeam/mirror-protocol/sender'
import type { Environment } from './environment'

/** Chromium's picker options; other browsers ignore them. */
const PICKER_OPTIONS = { selfBrowserSurface: 'exclude', surfaceSwitching: 'include' }

export function createBrowserDevice(
  environment: Pick<Environment, 'platform' | 'defaultSenderName'>,
): SenderDevice {
  return {
    platform: environment.platform,
    defaultName: environment.defaultSenderName,
    supportsContentMode: true,
    captureScreen,
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  }
}

async function captureScreen(request: CaptureRequest): Promise<ScreenCapture> {
  const stream = await navigator.mediaDevices
    .getDisplayMedia({
      ...PICKER_OPTIONS,
      video: getVideoConstraints(request.contentMode),
      audio: request.isSoundShared && AUDIO_CONSTRAINTS,
    })
    .catch((error: DOMException) => {
      throw new SenderError(getCaptureOutcome(error), error)
    })
  const release = (): void => stream.getTracks().forEach((track) => track.stop())
  const [videoTrack] = stream.getVideoTracks()
  if (!videoTrack) {
    release()
    throw new SenderError('capture_failed')
  }
  return { videoTrack, audioTrack: stream.getAudioTracks()[0] ?? null, release }
}

function getCaptureOutcome({ name, message }: DOMException): Outcome {
  // Firefox reports a missing macOS permission as NotFoundError; Chromium only in the message.
  if (name === 'NotFoundError') return 'capture_blocked'
  if (name !== 'NotAllowedError') return 'capture_failed'
  return /system|policy/i.test(message) ? 'capture_blocked' : 'capture_denied'
}
