import { Buffer } from 'buffer'
import fc from 'fast-check'
import { createDescription, startMirroring } from '../../../test/mirroring/mirroringHarness'
import type { TcpConnection } from '../../platform/mirroring/mirroringPlatform'
import { IDLE_TIMEOUT_MS, MAX_CONNECTION_COUNT } from './createConnectionPool'

const OPTIONS = { seed: 9725, numRuns: 400 }

function openConnection(
  { localNetwork }: ReturnType<typeof startMirroring>,
  remoteAddress: string,
) {
  const client = { responses: [] as string[], isDestroyed: false, send: (_chunk: Buffer) => {} }
  const connection: TcpConnection = {
    remoteAddress,
    onData: (listener) => void (client.send = listener),
    onClose: () => undefined,
    end: (text) => void client.responses.push(text),
    destroy: () => void (client.isDestroyed = true),
  }
  localNetwork.handlers?.onConnection(connection)
  return client
}

function formatRequest(requestLine: string, headers: string, body: string): Buffer {
  const length = Buffer.byteLength(body)
  return Buffer.from(
    `${requestLine} HTTP/1.1\r\n${headers}\r\nContent-Length: ${length}\r\n\r\n${body}`,
  )
}

function splitBytes(bytes: Buffer, chunkLength: number): Buffer[] {
  return Array.from({ length: Math.ceil(bytes.length / chunkLength) }, (_, index) =>
    bytes.slice(index * chunkLength, (index + 1) * chunkLength),
  )
}

it('limits the connections of all addresses together', () => {
  const harness = startMirroring()
  const clients = Array.from({ length: MAX_CONNECTION_COUNT + 1 }, (_, index) =>
    openConnection(harness, `10.0.0.${index}`),
  )
  expect(clients.findIndex((client) => client.isDestroyed)).toBe(MAX_CONNECTION_COUNT)
})

it('does not extend the timeout for a request that arrives a byte at a time', async () => {
  const harness = startMirroring()
  const client = openConnection(harness, '10.0.0.1')
  for (const character of 'GET /') {
    client.send(Buffer.from(character))
    await harness.context.clock.advance(IDLE_TIMEOUT_MS / 5)
  }
  expect(client.isDestroyed).toBe(true)
})

it('reads the same offer however its bytes are split', async () => {
  const sdp = createDescription().replace('s=-', 's=Salle été 会議室')
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 200 }), async (chunkLength) => {
      const harness = startMirroring()
      const headers = `Authorization: Bearer ${harness.getCode()}\r\nContent-Type: application/sdp`
      const client = openConnection(harness, '10.0.0.1')
      splitBytes(formatRequest('POST /whip/room204', headers, sdp), chunkLength).forEach(
        client.send,
      )
      await harness.context.clock.advance(0)
      expect([...harness.receiver.openOffers.values()]).toMatchObject([{ sdp }])
    }),
    { ...OPTIONS, numRuns: 40 },
  )
})

it('answers corrupted requests at most once, without a 5xx or an effect on the session', async () => {
  const harness = startMirroring({ allowTakeover: true })
  const sessionId = await harness.startSession()
  await harness.context.clock.advance(IDLE_TIMEOUT_MS)
  const state = harness.getState()
  const fragmentHeaders = 'Content-Type: application/trickle-ice-sdpfrag\r\nIf-Match: "stale"'
  const request = fc.constantFrom(
    formatRequest(
      'POST /whip/room204?senderName=%C3%A9',
      'Authorization: Bearer none\r\nContent-Type: application/sdp',
      'v=0',
    ),
    formatRequest(`PATCH /whip/room204/${sessionId}`, fragmentHeaders, 'a=mid:0'),
    formatRequest('DELETE /whip/room204/unknown', 'Connection: upgrade\r\nUpgrade: h2c', ''),
    Buffer.from(
      'POST /whip/room204 HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n3\r\nv=0\r\n0\r\n\r\n',
    ),
  )
  const edit = fc.record({
    offset: fc.nat(200),
    removedCount: fc.nat(8),
    inserted: fc.uint8Array(),
  })
  const chunkLength = fc.integer({ min: 1, max: 300 })

  await fc.assert(
    fc.asyncProperty(request, fc.array(edit, { maxLength: 3 }), chunkLength, async (...input) => {
      const bytes = [...input[0], ...input[0]]
      for (const { offset, removedCount, inserted } of input[1]) {
        bytes.splice(offset, removedCount, ...inserted)
      }
      const client = openConnection(harness, '10.0.0.1')
      splitBytes(Buffer.from(bytes), input[2]).forEach(client.send)
      await harness.context.clock.advance(2 * IDLE_TIMEOUT_MS)

      expect(client.responses.join('')).toMatch(/^(HTTP\/1\.1 4\d\d \r\n|$)/)
      expect(client.responses.length).toBeLessThanOrEqual(1)
      expect(client.isDestroyed).toBe(true)
      expect(harness.getState()).toBe(state)
      expect(harness.context.clock.getTimerCount()).toBe(0)
    }),
    OPTIONS,
  )
})
