import NetInfo from '@react-native-community/netinfo'
import { getRandomValues } from 'expo-crypto'
import TcpSocket from 'react-native-tcp-socket'
import { MediaStream, RTCPeerConnection, type MediaStreamTrack } from 'react-native-webrtc'
import { createMirrorReceiver, type WebRtcPlatform } from '../../../modules/mirror-receiver'
import { getNativeModule } from '../../../modules/mirror-receiver/native'
import { listenOnServer } from './listenOnServer'
import type { LocalNetwork, MirroringPlatform } from './mirroringPlatform'
import { NativeStreamView } from './NativeStreamView'

const ANY_IPV4_ADDRESS = '0.0.0.0'

const webRtc: WebRtcPlatform<MediaStreamTrack> = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream(tracks) {
    // An offer need not name a stream. The audio device plays sound without one.
    const stream = new MediaStream(tracks.filter((track) => track.kind === 'video'))
    // The peer connection owns the tracks and releases them itself.
    return { url: stream.toURL(), release: () => stream.release(false) }
  },
  setWifiLockHeld: (isHeld) => getNativeModule().setWifiLockHeld(isHeld),
}

const localNetwork: LocalNetwork = {
  listen: (port, handlers) =>
    listenOnServer(new TcpSocket.Server(), { port, host: ANY_IPV4_ADDRESS }, handlers),
  onAddressChange: (listener) =>
    NetInfo.addEventListener(({ details }) => {
      const address = details && 'ipAddress' in details ? String(details.ipAddress) : ''
      listener(TcpSocket.isIPv4(address) && address !== ANY_IPV4_ADDRESS ? address : null)
    }),
  setAdvertisement(advertisement) {
    if (!advertisement) return getNativeModule().stopAdvertising()
    const { instanceName, type, port, attributes } = advertisement
    getNativeModule().startAdvertising(instanceName, type, port, attributes)
  },
}

export function createMirroringPlatform(): MirroringPlatform {
  return {
    createReceiver: (timers) => createMirrorReceiver(webRtc, timers),
    localNetwork,
    // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    StreamView: NativeStreamView,
  }
}
