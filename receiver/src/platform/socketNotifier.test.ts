/** @jest-environment node */
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { Server, type ServerOptions, type Socket } from 'socket.io'
import { createFakeClock } from '../../test/fakeClock'
import type { Unsubscribe } from './eventEmitter'
import { createSocketNotifier } from './socketNotifier'

const MAXIMUM_RECONNECT_DELAY_MS = 8000
const cleanups: (() => unknown)[] = []

afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())))

function waitForEvent<Event>(subscribe: (listener: (event: Event) => void) => Unsubscribe) {
  return new Promise<Event>((resolve) => subscribe(resolve))
}

async function startServer(options: Partial<ServerOptions> = {}) {
  const httpServer = createServer().listen(0, '127.0.0.1')
  await once(httpServer, 'listening')
  const server = new Server(httpServer, options)
  const clock = createFakeClock()
  const notifier = createSocketNotifier(clock)
  const serverUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`
  cleanups.push(notifier.unregister, () => server.close())

  /** Resolves to the server's end once both ends are connected. */
  async function waitForConnection(): Promise<Socket> {
    const clientConnection = waitForEvent(notifier.onConnectionChange)
    const socket = await new Promise<Socket>((resolve) => server.once('connection', resolve))
    await clientConnection
    return socket
  }
  const register = (): void => notifier.register({ serverUrl, credential: 'credential' })
  return { clock, notifier, server, register, waitForConnection }
}

async function connectNotifier(options?: Partial<ServerOptions>) {
  const setup = await startServer(options)
  setup.register()
  return { ...setup, socket: await setup.waitForConnection() }
}

test('the credential is sent as auth.token', async () => {
  expect((await connectNotifier()).socket.handshake.auth).toEqual({ token: 'credential' })
})

test('an event arrives as a typed message', async () => {
  const { notifier, socket } = await connectNotifier()

  socket.emit('alert:cancel', { alertIds: ['storm'] })

  expect(await waitForEvent(notifier.onMessage)).toEqual({
    type: 'alert:cancel',
    alertIds: ['storm'],
  })
})

test('a WHIP request is answered by acknowledgement', async () => {
  const { notifier, socket } = await connectNotifier()
  notifier.onMessage((message) => {
    if (message.type === 'whip:request') message.respond({ echo: message.request } as never)
  })

  expect(await socket.emitWithAck('whip:request', 'offer')).toEqual({ echo: 'offer' })
})

test('the state reaches the server', async () => {
  const { notifier, socket } = await connectNotifier()

  notifier.sendState({ status: 'idle' })

  expect(await once(socket, 'display:state')).toEqual([{ status: 'idle' }])
})

test('it falls back to long polling where WebSockets are refused', async () => {
  const { socket } = await connectNotifier({ transports: ['polling'] })

  expect(socket.conn.transport.name).toBe('polling')
})

test.each([
  ['the server disconnects it', (socket: Socket) => socket.disconnect(true)],
  ['the transport closes', (socket: Socket) => socket.conn.close()],
])('it reconnects after %s', async (_description, dropConnection) => {
  const { clock, notifier, socket, waitForConnection } = await connectNotifier()
  dropConnection(socket)
  expect(await waitForEvent(notifier.onConnectionChange)).toBe(false)

  const reconnection = waitForConnection()
  await clock.advance(MAXIMUM_RECONNECT_DELAY_MS)

  expect((await reconnection).connected).toBe(true)
})

test('it tries again after a refused handshake', async () => {
  const { clock, server, register, waitForConnection } = await startServer()
  let handshakeCount = 0
  server.use((_socket, next) => next(handshakeCount++ === 0 ? new Error('Busy') : undefined))
  const connection = waitForConnection()
  register()

  while (clock.getTimerCount() === 0) await new Promise(setImmediate)
  await clock.advance(MAXIMUM_RECONNECT_DELAY_MS)

  expect((await connection).connected).toBe(true)
})

test('unregistering closes the socket and schedules nothing', async () => {
  const { clock, notifier, socket } = await connectNotifier()

  notifier.unregister()
  await once(socket, 'disconnect')

  expect(clock.getTimerCount()).toBe(0)
})
