import { io, type Socket } from 'socket.io-client'
import { onTestFinished } from 'vitest'

/** Rejects with the connect_error. The socket closes when the test ends. */
export function connectSocket(
  url: string,
  token: unknown,
  extraHeaders?: Record<string, string>,
): Promise<Socket> {
  const options = { auth: { token }, extraHeaders, reconnection: false, forceNew: true }
  const socket = io(url, { ...options, transports: ['websocket'] })
  onTestFinished(() => void socket.close())
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject)
  })
}

/** Call it before the action that causes the event. */
export function waitForEvent<Payload = unknown>(socket: Socket, event: string): Promise<Payload> {
  return new Promise((resolve) => socket.once(event, resolve))
}
