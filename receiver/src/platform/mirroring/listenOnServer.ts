import { Buffer } from 'buffer'
import type { TcpConnection, TcpListenerHandlers } from './mirroringPlatform'

/** The part of node:net's API that react-native-tcp-socket also implements. */
interface NetSocket {
  remoteAddress?: string
  on(event: 'data', listener: (chunk: Uint8Array | string) => void): unknown
  on(event: 'end' | 'close' | 'error', listener: () => void): unknown
  end(text: string): unknown
  destroy(): unknown
}

interface NetServer {
  on(event: 'connection', listener: (socket: NetSocket) => void): unknown
  on(event: 'error', listener: (error: Error) => void): unknown
  listen(options: { port: number; host: string }, callback: () => void): unknown
  address(): { port: number } | string | null
  close(): unknown
}

/** Starts `server`, and returns the function that closes it. */
export function listenOnServer(
  server: NetServer,
  address: { port: number; host: string },
  handlers: TcpListenerHandlers,
): () => void {
  let isListening = false
  let isClosed = false
  server.on('connection', (socket) => handlers.onConnection(toConnection(socket)))
  server.on('error', (error) => {
    // react-native-tcp-socket has already closed the server, and crashes on a second close.
    isListening = false
    if (!isClosed) handlers.onError(error)
  })
  server.listen(address, () => {
    if (isClosed) return void server.close()
    isListening = true
    const boundAddress = server.address()
    if (boundAddress && typeof boundAddress === 'object') handlers.onListening(boundAddress.port)
  })
  return () => {
    isClosed = true
    if (isListening) server.close()
    isListening = false
  }
}

function toConnection(socket: NetSocket): TcpConnection {
  let isWritable = true
  let closeListener: (() => void) | null = null

  // On Android a write after the peer's FIN throws in native code, which ends the app.
  function handleClose(): void {
    isWritable = false
    const listener = closeListener
    closeListener = null
    listener?.()
  }
  for (const event of ['end', 'close', 'error'] as const) socket.on(event, handleClose)

  return {
    remoteAddress: socket.remoteAddress ?? '',
    onData: (listener) => void socket.on('data', (chunk) => listener(Buffer.from(chunk))),
    onClose(listener) {
      closeListener = listener
    },
    end(text) {
      if (isWritable) socket.end(text)
      isWritable = false
    },
    destroy() {
      isWritable = false
      socket.destroy()
    },
  }
}
