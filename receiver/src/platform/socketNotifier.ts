import { getRetryDelayMs, type RetryPolicy } from '@hallbeam/api-client'
import { io, type Socket } from 'socket.io-client'
import type { CancelTimer, Timers } from './deviceClock'
import { createEventEmitter } from './eventEmitter'
import type { Notifier, NotifierMessage } from './notifier'

const RECONNECT_POLICY: RetryPolicy = { initialDelayMs: 2000, maximumDelayMs: 8000 }
const EVENT_NAMES = [
  'alert:new',
  'alert:cancel',
  'display:config',
  'display:restart',
  'display:send-logs',
  'display:end-session',
  'display:removed',
] as const satisfies NotifierMessage['type'][]

/**
 * Reconnection is scheduled here, because Socket.IO's own stops after a refused handshake or a
 * disconnect by the server, and loses its jitter once the delay reaches the maximum.
 */
export function createSocketNotifier(timers: Timers): Notifier {
  const messages = createEventEmitter<NotifierMessage>()
  const connectionChanges = createEventEmitter<boolean>()
  let socket: Socket | null = null
  let cancelReconnect: CancelTimer | undefined
  let attemptIndex = 0

  function scheduleReconnect(): void {
    cancelReconnect?.()
    const delayMs = getRetryDelayMs(RECONNECT_POLICY, attemptIndex++)
    cancelReconnect = timers.setTimeout(() => socket?.disconnect().connect(), delayMs)
  }

  function unregister(): void {
    cancelReconnect?.()
    socket?.removeAllListeners()
    socket?.disconnect()
    socket = null
    attemptIndex = 0
  }

  return {
    register({ serverUrl, credential }) {
      unregister()
      socket = io(serverUrl, {
        auth: { token: credential },
        forceNew: true,
        reconnection: false,
        // Long polling is the fallback for web filters that block WebSockets.
        transports: ['websocket', 'polling'],
        tryAllTransports: true,
      })
      socket.on('connect', () => {
        cancelReconnect?.()
        attemptIndex = 0
        connectionChanges.emit(true)
      })
      socket.on('disconnect', () => {
        scheduleReconnect()
        connectionChanges.emit(false)
      })
      socket.on('connect_error', scheduleReconnect)
      for (const type of EVENT_NAMES) {
        socket.on(type, (payload) => messages.emit({ ...payload, type }))
      }
      socket.on('whip:request', (request, respond) =>
        messages.emit({ type: 'whip:request', request, respond }),
      )
    },
    unregister,
    onMessage: messages.subscribe,
    onConnectionChange: connectionChanges.subscribe,
    sendState(state) {
      if (socket?.connected) socket.emit('display:state', state)
    },
  }
}
