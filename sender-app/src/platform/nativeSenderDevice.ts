import type { SenderDevice } from '@hallbeam/mirror-protocol/sender'
import * as Device from 'expo-device'
import { Platform } from 'react-native'
import { RTCPeerConnection as NativePeerConnection, RTCRtpSender } from 'react-native-webrtc'
import { captureAndroidScreen } from './captureAndroidScreen'
import { captureIosScreen } from './captureIosScreen'

/**
 * iOS invalidates the hardware H.264 encoder of an app in the background, and most phones encode
 * VP9 in software, which costs more power than VP8.
 */
const OFFERED_CODECS = ['video/VP8', 'video/rtx']

type NativeConfiguration = ConstructorParameters<typeof NativePeerConnection>[0]

// react-native-webrtc implements every W3C member that the sending client uses, under its own types.
export function createNativeSenderDevice(): SenderDevice {
  const isIos = Platform.OS === 'ios'
  return {
    platform: isIos ? 'ios' : 'android',
    // The model, because a device's own name often holds its owner's, and the room will read it.
    defaultName: Device.modelName ?? 'Phone',
    // The iOS bridge passes degradationPreference as a string where WebRTC expects a number. A
    // native screen source already keeps its resolution.
    supportsContentMode: false,
    videoCodecs: listOfferedCodecs(),
    captureScreen: ({ signal }) => (isIos ? captureIosScreen(signal) : captureAndroidScreen()),
    createPeerConnection: (configuration) =>
      new NativePeerConnection(
        configuration as NativeConfiguration,
      ) as unknown as RTCPeerConnection,
  }
}

function listOfferedCodecs(): RTCRtpCodec[] {
  const codecs = RTCRtpSender.getCapabilities('video').codecs as unknown as RTCRtpCodec[]
  return codecs.filter((codec) => OFFERED_CODECS.includes(codec.mimeType))
}
