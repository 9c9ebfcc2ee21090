import { once } from 'node:events'
import { connect, createServer, type Socket } from 'node:net'
import { listenOnServer } from '../../src/platform/mirroring/listenOnServer'
import type { SyncResponseOverrides } from '../syncResponse'
import { createFakeMirroringPlatform } from './fakeMirroringPlatform'
import { createDescription, startMirroring } from './mirroringHarness'

const LOOPBACK_ADDRESS = '127.0.0.1'

export interface LanClient {
  socket: Socket
  /** Everything that the listener sent, once the connection has closed. */
  response: Promise<string>
}

/** Starts the feature with its LAN listener on a real loopback port. */
export async function startLanMirroring(display?: SyncResponseOverrides['display']) {
  const server = createServer()
  const platform = createFakeMirroringPlatform()
  platform.localNetwork.listen = (_port, handlers) =>
    listenOnServer(server, { port: 0, host: LOOPBACK_ADDRESS }, handlers)
  const harness = startMirroring(display, platform)
  harness.localNetwork.setAddress(LOOPBACK_ADDRESS)
  await once(server, 'listening')
  const port = Number(harness.getState().lanUrl?.split(':').at(-1))

  /** Resolves once the listener has accepted the connection. */
  async function openClient(): Promise<LanClient> {
    const socket = connect(port, LOOPBACK_ADDRESS)
    const chunks: Buffer[] = []
    socket.on('data', (chunk) => chunks.push(chunk)).on('error', () => socket.destroy())
    const response = new Promise<string>((resolve) =>
      socket.on('close', () => resolve(Buffer.concat(chunks).toString())),
    )
    await once(server, 'connection')
    return { socket, response }
  }

  async function sendRaw(text: string): Promise<{ status: number; head: string; body: string }> {
    const { socket, response } = await openClient()
    socket.write(text)
    const [head = '', body = ''] = (await response).split('\r\n\r\n')
    return { status: Number(head.split(' ')[1]), head, body }
  }

  function formatOffer(target = '/whip/room204', code = harness.getCode()): string {
    const body = createDescription()
    const headers = `Authorization: Bearer ${code}\r\nContent-Type: application/sdp\r\nContent-Length: ${body.length}`
    return `POST ${target} HTTP/1.1\r\nHost: display\r\n${headers}\r\n\r\n${body}`
  }

  /** Resolves at the next change of the feature's store. */
  function waitForStateChange(): Promise<void> {
    return new Promise((resolve) => harness.feature.store.subscribe(() => resolve()))
  }

  return { ...harness, openClient, sendRaw, formatOffer, waitForStateChange }
}
