import { randomBytes } from 'node:crypto'
import type { ReactElement } from 'react'
import { Text } from 'react-native'
import { createEventEmitter } from '../../src/platform/eventEmitter'
import type {
  LocalNetwork,
  MirroringPlatform,
  ServiceAdvertisement,
  StreamViewProps,
  TcpListenerHandlers,
} from '../../src/platform/mirroring/mirroringPlatform'
import { createFakeMirrorReceiver, type FakeMirrorReceiver } from './fakeMirrorReceiver'

export interface FakeLocalNetwork extends LocalNetwork {
  handlers: TcpListenerHandlers | null
  advertisement: ServiceAdvertisement | null
  setAddress(address: string | null): void
}

export interface FakeMirroringPlatform extends MirroringPlatform {
  receiver: FakeMirrorReceiver
  localNetwork: FakeLocalNetwork
}

export function createFakeMirroringPlatform(): FakeMirroringPlatform {
  const receiver = createFakeMirrorReceiver()
  const addresses = createEventEmitter<string | null>()
  const localNetwork: FakeLocalNetwork = {
    handlers: null,
    advertisement: null,
    listen(_port, handlers) {
      localNetwork.handlers = handlers
      return () => {
        localNetwork.handlers = null
      }
    },
    onAddressChange: addresses.subscribe,
    setAddress: addresses.emit,
    setAdvertisement(advertisement) {
      localNetwork.advertisement = advertisement
    },
  }
  return {
    receiver,
    localNetwork,
    createReceiver: () => receiver,
    getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
    StreamView: FakeStreamView,
  }
}

function FakeStreamView({ streamUrl, isMuted }: StreamViewProps): ReactElement {
  return <Text>{isMuted ? `${streamUrl}, muted` : streamUrl}</Text>
}
