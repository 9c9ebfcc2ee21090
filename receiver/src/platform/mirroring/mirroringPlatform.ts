import type { Buffer } from 'buffer'
import type { ComponentType } from 'react'
import type { MirrorReceiver } from '../../../modules/mirror-receiver'
import type { Timers } from '../deviceClock'
import type { Unsubscribe } from '../eventEmitter'

export interface StreamViewProps {
  streamUrl: string
  /** For a platform whose view plays the sound. The engine also disables the audio track. */
  isMuted: boolean
  /** Called when a frame has arrived, at least once. */
  onFrame(): void
}

export interface TcpConnection {
  remoteAddress: string
  onData(listener: (chunk: Buffer) => void): void
  /** Fires once, whichever end closed the connection. */
  onClose(listener: () => void): void
  /** Writes `text` as UTF-8 and closes. Does nothing on a closed connection. */
  end(text: string): void
  destroy(): void
}

export interface TcpListenerHandlers {
  onListening(port: number): void
  onConnection(connection: TcpConnection): void
  /** The listener could not start, or has stopped. */
  onError(error: unknown): void
}

export interface ServiceAdvertisement {
  instanceName: string
  type: string
  port: number
  attributes: Record<string, string>
}

export interface LocalNetwork {
  /** Returns the function that stops listening. */
  listen(port: number, handlers: TcpListenerHandlers): () => void
  /** Reports the device's IPv4 address, first the current one and then each change. */
  onAddressChange(listener: (address: string | null) => void): Unsubscribe
  /** Replaces the DNS-SD advertisement; null withdraws it. */
  setAdvertisement(advertisement: ServiceAdvertisement | null): void
}

export interface MirroringPlatform {
  createReceiver(timers: Timers): MirrorReceiver
  localNetwork: LocalNetwork
  /** A cryptographically secure source. */
  getRandomBytes(byteCount: number): Uint8Array
  /** Fills its parent and scales the picture to fit. */
  StreamView: ComponentType<StreamViewProps>
}
