import { once } from 'node:events'
import { createServer, type AddressInfo, type Socket } from 'node:net'
import { WebSocketServer, type WebSocket } from 'ws'
import type { BridgeCommand, BridgeEvent } from './lanBridgeMessages'

export interface LanBridgeOptions {
  /** The address that senders connect to. The WebSocket always stays on loopback. */
  host: string
  webSocketPort: number
  lanPort: number
}

export interface LanBridge {
  /** The value of the preview's `bridge` parameter. */
  url: string
  lanUrl: string
  close(): Promise<void>
}

/** Gives the preview's LAN listener a real TCP port. It copies bytes and parses nothing. */
export async function startLanBridge(options: LanBridgeOptions): Promise<LanBridge> {
  const sockets = new Map<number, Socket>()
  let preview: WebSocket | undefined
  let connectionCount = 0

  const sendEvent = (event: BridgeEvent): void => preview?.send(JSON.stringify(event))
  const destroySockets = (): void => sockets.forEach((socket) => socket.destroy())

  const tcpServer = createServer({ noDelay: true }, (socket) => {
    if (!preview) return void socket.destroy()
    const connectionId = ++connectionCount
    sockets.set(connectionId, socket)
    sendEvent({ type: 'connection', connectionId, remoteAddress: socket.remoteAddress ?? '' })
    socket.on('data', (chunk) =>
      sendEvent({ type: 'data', connectionId, base64: chunk.toString('base64') }),
    )
    socket.on('error', () => socket.destroy())
    socket.on('close', () => {
      sockets.delete(connectionId)
      sendEvent({ type: 'close', connectionId })
    })
  }).listen(options.lanPort, options.host)
  const webSocketServer = new WebSocketServer({ host: '127.0.0.1', port: options.webSocketPort })
  await Promise.all([once(tcpServer, 'listening'), once(webSocketServer, 'listening')])
  const { port } = tcpServer.address() as AddressInfo

  // The preview that connected last gets the port.
  webSocketServer.on('connection', (webSocket) => {
    destroySockets()
    preview = webSocket
    webSocket.on('message', (data) => {
      const command: BridgeCommand = JSON.parse(String(data))
      const socket = sockets.get(command.connectionId)
      if (command.type === 'end') socket?.end(command.text)
      else socket?.destroy()
    })
    webSocket.on('close', () => {
      if (preview !== webSocket) return
      preview = undefined
      destroySockets()
    })
    sendEvent({ type: 'listening', address: options.host, port })
  })

  return {
    url: `ws://127.0.0.1:${(webSocketServer.address() as AddressInfo).port}`,
    lanUrl: `http://${options.host}:${port}`,
    async close() {
      destroySockets()
      webSocketServer.clients.forEach((client) => client.terminate())
      webSocketServer.close()
      await once(tcpServer.close(), 'close')
    },
  }
}
