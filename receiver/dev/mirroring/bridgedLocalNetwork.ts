import { Buffer } from 'buffer'
import { createEventEmitter } from '../../src/platform/eventEmitter'
import type {
  LocalNetwork,
  TcpListenerHandlers,
} from '../../src/platform/mirroring/mirroringPlatform'
import type { BridgeCommand, BridgeEvent } from './lanBridgeMessages'

/** Reaches a TCP port through lanBridgeServer.mts. Without `bridgeUrl` there is no LAN listener. */
export function createBridgedLocalNetwork(bridgeUrl: string | null): LocalNetwork {
  const addresses = createEventEmitter<string | null>()

  function connectBridge(url: string, handlers: TcpListenerHandlers): () => void {
    const webSocket = new WebSocket(url)
    const listeners = new Map<number, { onData?(chunk: Buffer): void; onClose?(): void }>()
    const sendCommand = (command: BridgeCommand): void => webSocket.send(JSON.stringify(command))

    function acceptConnection(connectionId: number, remoteAddress: string): void {
      listeners.set(connectionId, {})
      handlers.onConnection({
        remoteAddress,
        onData: (onData) => listeners.set(connectionId, { ...listeners.get(connectionId), onData }),
        onClose: (onClose) =>
          listeners.set(connectionId, { ...listeners.get(connectionId), onClose }),
        end: (text) => sendCommand({ type: 'end', connectionId, text }),
        destroy: () => sendCommand({ type: 'destroy', connectionId }),
      })
    }

    webSocket.onmessage = ({ data }) => {
      const event: BridgeEvent = JSON.parse(data)
      switch (event.type) {
        case 'listening':
          addresses.emit(event.address)
          return handlers.onListening(event.port)
        case 'connection':
          return acceptConnection(event.connectionId, event.remoteAddress)
        case 'data':
          return listeners.get(event.connectionId)?.onData?.(Buffer.from(event.base64, 'base64'))
        case 'close':
          listeners.get(event.connectionId)?.onClose?.()
          listeners.delete(event.connectionId)
      }
    }
    webSocket.onclose = () => handlers.onError(new Error(`The LAN bridge at ${url} closed`))
    return () => {
      webSocket.onclose = null
      webSocket.close()
    }
  }

  return {
    listen: (_port, handlers) => (bridgeUrl ? connectBridge(bridgeUrl, handlers) : () => undefined),
    onAddressChange: addresses.subscribe,
    // A browser cannot publish DNS-SD records.
    setAdvertisement: () => undefined,
  }
}
