import type { Server as HttpServer } from 'node:http'
import proxyAddr from 'proxy-addr'
import { Server, type DefaultEventsMap, type Socket } from 'socket.io'
import { authenticateDevice } from '../devices/deviceAuthentication.js'
import { normalizeAddress } from '../platform/clientAddress.js'
import type { AckResult, DisplayGateway, ServerContext } from '../platform/context.js'
import { ApiError } from '../platform/errors.js'
import { createPacedQueue } from './pacedQueue.js'
import { createStateListener } from './stateListener.js'

const MAX_MESSAGE_SIZE_BYTES = 256 * 1024
/** A socket that has not authenticated by then is closed. */
const CONNECT_TIMEOUT_MS = 20_000
/** 500 syncs a second, which leaves capacity for heartbeats and alerts. */
const CONFIG_PACE = { batchSize: 25, intervalMs: 50 }

interface SocketData {
  displayId: string
  organizationId: string
  address: string
}

type DisplaySocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>
export type GatewayContext = Omit<ServerContext, 'displayGateway' | 'auditLog'>

export interface SocketGateway extends DisplayGateway {
  /** Call it after the request handler is installed, because Socket.IO wraps that handler. */
  attach(httpServer: HttpServer): void
  close(): void
}

export function createDisplayGateway(context: GatewayContext): SocketGateway {
  const { database, logger, settings } = context
  const isTrustedProxy = proxyAddr.compile(settings.trustedProxies)
  const socketsByDisplayId = new Map<string, DisplaySocket>()
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>({
    serveClient: false,
    cors: { origin: '*' },
    maxHttpBufferSize: MAX_MESSAGE_SIZE_BYTES,
    connectTimeout: CONNECT_TIMEOUT_MS,
  })
  const configQueue = createPacedQueue({
    ...CONFIG_PACE,
    send: (displayIds) => gateway.emitToDisplays(displayIds, 'display:config', {}),
  })

  io.use((socket, next) => {
    try {
      const { id, organizationId } = authenticateDevice(database, socket.handshake.auth.token)
      const address = normalizeAddress(proxyAddr(socket.request, isTrustedProxy) ?? '')
      socket.data = { displayId: id, organizationId, address }
      next()
    } catch (error) {
      if (!(error instanceof ApiError))
        logger.error({ err: error }, 'Authenticating a socket failed')
      const code = error instanceof ApiError ? error.code : 'internal_error'
      next(Object.assign(new Error(code), { data: { code } }))
    }
  })

  io.on('connection', (socket) => {
    const { displayId, organizationId } = socket.data
    // After a network change, the display reconnects before its previous socket has timed out.
    socketsByDisplayId.get(displayId)?.disconnect(true)
    socketsByDisplayId.set(displayId, socket)
    void socket.join(organizationId)
    socket.on('display:state', createStateListener(context, displayId))
    socket.on('disconnect', () => {
      if (socketsByDisplayId.get(displayId) === socket) socketsByDisplayId.delete(displayId)
    })
  })

  function listConnectedDisplayIds(organizationId: string): string[] {
    return [...socketsByDisplayId.values()]
      .filter(({ data }) => data.organizationId === organizationId)
      .map(({ data }) => data.displayId)
  }

  const gateway: SocketGateway = {
    emitToOrganization: (organizationId, event, payload) =>
      void io.to(organizationId).emit(event, payload),
    emitToDisplays(displayIds, event, payload) {
      const socketIds = displayIds.flatMap((id) => socketsByDisplayId.get(id)?.id ?? [])
      // An empty list of rooms would broadcast to every socket.
      if (socketIds.length > 0) io.to(socketIds).emit(event, payload)
    },
    notifyConfigChanged: (target) =>
      configQueue.add(
        'displayIds' in target
          ? target.displayIds.filter((id) => socketsByDisplayId.has(id))
          : listConnectedDisplayIds(target.organizationId),
      ),
    requestWithAck: (displayId, event, payload, timeoutMs) =>
      emitWithAck(socketsByDisplayId.get(displayId), event, payload, timeoutMs),
    isConnected: (displayId) => socketsByDisplayId.has(displayId),
    getPublicAddress: (displayId) => socketsByDisplayId.get(displayId)?.data.address,
    disconnectDisplay(displayId) {
      const socket = socketsByDisplayId.get(displayId)
      socket?.emit('display:removed', {})
      socket?.disconnect(true)
    },
    attach: (httpServer) => void io.attach(httpServer),
    close() {
      configQueue.stop()
      // Closing the transports, unlike disconnecting the sockets, makes the clients reconnect.
      io.engine.close()
    },
  }
  return gateway
}

function emitWithAck(
  socket: DisplaySocket | undefined,
  event: string,
  payload: object,
  timeoutMs: number,
): Promise<AckResult> {
  if (!socket) return Promise.resolve({ outcome: 'not_connected' })
  return new Promise((resolve) => {
    const handleDisconnect = (): void => resolve({ outcome: 'not_connected' })
    socket.setMaxListeners(0).once('disconnect', handleDisconnect)
    socket.timeout(timeoutMs).emit(event, payload, (error: Error | null, response: unknown) => {
      socket.off('disconnect', handleDisconnect)
      resolve(error ? { outcome: 'timeout' } : { outcome: 'acknowledged', response })
    })
  })
}
