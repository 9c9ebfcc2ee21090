import { CONTROL_CHANNEL_LABEL, CONTROL_CHANNEL_OPTIONS } from '../channelMessages'
import { PEER_CONNECTION_CONFIGURATION } from '../tuning'
import type { ScreenCapture, SenderDevice } from './device'
import { ENCODER_SETTINGS, FIRST_FRAME_MAX_BITRATE_BPS, type ContentMode } from './encoderSettings'
import type { WhipResource } from './whipClient'

/** The pool gathers host candidates before there is a local description. */
const CONFIGURATION = { ...PEER_CONNECTION_CONFIGURATION, iceCandidatePoolSize: 1 }

/** A send-only peer connection whose offer is ready before there is anything to send. */
export interface OutboundPeer {
  connection: RTCPeerConnection
  channel: RTCDataChannel
  offerSdp: string
  applyAnswer(resource: WhipResource): Promise<void>
  /** With null, nothing is sent and the display keeps its last frame. */
  sendCapture(capture: ScreenCapture | null, contentMode: ContentMode): Promise<void>
  /** Leaves only the limit in the display's answer, once the first frame is on screen. */
  removeBitrateLimit(): Promise<void>
}

export async function createOutboundPeer(
  device: SenderDevice,
  hasAudio: boolean,
): Promise<OutboundPeer> {
  const connection = device.createPeerConnection({ ...CONFIGURATION })
  try {
    const video = connection.addTransceiver('video', { direction: 'sendonly' })
    if (device.videoCodecs) video.setCodecPreferences(device.videoCodecs)
    const audio = hasAudio ? connection.addTransceiver('audio', { direction: 'sendonly' }) : null
    const channel = connection.createDataChannel(CONTROL_CHANNEL_LABEL, CONTROL_CHANNEL_OPTIONS)
    const { sdp: offerSdp = '' } = await connection.createOffer()
    let appliedContentMode: ContentMode | null = null
    let maxBitrate: number | undefined = FIRST_FRAME_MAX_BITRATE_BPS

    async function applyContentMode(
      track: MediaStreamTrack,
      contentMode: ContentMode,
    ): Promise<void> {
      appliedContentMode = contentMode
      track.contentHint = ENCODER_SETTINGS[contentMode].contentHint
      await setEncoderParameters(video.sender, contentMode, maxBitrate)
    }

    return {
      connection,
      channel,
      offerSdp,

      // TURN servers arrive with the answer and must be set before the local description
      // (RFC 9725, section 4.6), or using them would take an ICE restart.
      async applyAnswer({ answerSdp, iceServers }) {
        if (iceServers.length > 0) connection.setConfiguration({ ...CONFIGURATION, iceServers })
        // The connection's operations chain keeps these in order.
        await Promise.all([
          connection.setLocalDescription({ type: 'offer', sdp: offerSdp }),
          connection.setRemoteDescription({ type: 'answer', sdp: answerSdp }),
        ])
      },

      async sendCapture(capture, contentMode) {
        await Promise.all([
          capture &&
            device.supportsContentMode &&
            applyContentMode(capture.videoTrack, contentMode),
          video.sender.replaceTrack(capture?.videoTrack ?? null),
          audio?.sender.replaceTrack(capture?.audioTrack ?? null),
        ])
      },

      async removeBitrateLimit() {
        maxBitrate = undefined
        if (appliedContentMode)
          await setEncoderParameters(video.sender, appliedContentMode, maxBitrate)
      },
    }
  } catch (error) {
    connection.close()
    throw error
  }
}

async function setEncoderParameters(
  sender: RTCRtpSender,
  contentMode: ContentMode,
  maxBitrate: number | undefined,
): Promise<void> {
  const { degradationPreference, frameRate } = ENCODER_SETTINGS[contentMode]
  const parameters = sender.getParameters()
  const encodings = parameters.encodings.map((encoding) => ({
    ...encoding,
    maxFramerate: frameRate,
    maxBitrate,
  }))
  // A browser that rejects these parameters still presents, with its defaults.
  await sender
    .setParameters({ ...parameters, encodings, degradationPreference })
    .catch(() => undefined)
}
