import { randomUUID } from 'node:crypto'
import type { PairingCode } from '../src/pairing/pairingSchemas.js'
import { MINUTE_MS, toIsoTime } from '../src/platform/clock.js'
import type { DisplayReport } from '../src/reports/reportSchemas.js'
import { readBody } from './responses.js'
import { drawPicture, uploadFile } from './signage.js'
import {
  startTestServer,
  type TestDisplay,
  type TestOrganization,
  type TestServer,
  type TestServerOptions,
} from './testServer.js'

type SessionReport = Extract<DisplayReport, { type: 'mirror_session' }>

export interface PairedSetup {
  server: TestServer
  organization: TestOrganization
  display: TestDisplay
}

/** A server with one organization, whose one display is "Room 204". */
export async function startPairedServer(options?: TestServerOptions): Promise<PairedSetup> {
  const server = await startTestServer(options)
  const organization = server.createOrganization()
  return { server, organization, display: await server.pairDisplay(organization) }
}

export function requestPairingCode(
  server: TestServer,
  deviceId: string = randomUUID(),
): Promise<PairingCode> {
  const device = { deviceId, model: 'Second TV', appVersion: '1.1.0' }
  return readBody(server.request.post('/pairing/code').send(device))
}

/** Resolves once the heartbeat is stored. */
export async function sendHeartbeat(
  server: TestServer,
  display: TestDisplay,
  heartbeat: object = {},
): Promise<void> {
  await display.request.post('/display/heartbeat').send(heartbeat).expect(200)
  server.context.writeBatcher.flush()
}

export async function createEmptyPlaylist(
  { administrator }: TestOrganization,
  name = 'Daily bulletin',
): Promise<string> {
  const request = administrator.request.post('/admin/playlists').send({ name, items: [] })
  return (await readBody<{ id: string }>(request)).id
}

export async function uploadSampleImage(
  { administrator }: TestOrganization,
  fileName = 'poster.jpg',
): Promise<string> {
  return (await uploadFile(administrator, fileName, await drawPicture().jpeg().toBuffer())).id
}

/** A presentation of 10 minutes. */
export function createSessionReport(
  startedAt: number,
  senderPlatform: SessionReport['senderPlatform'] = 'windows',
): SessionReport {
  const endedAt = toIsoTime(startedAt + 10 * MINUTE_MS)
  return {
    id: randomUUID(),
    type: 'mirror_session',
    occurredAt: endedAt,
    senderName: 'Staff laptop',
    senderPlatform,
    startedAt: toIsoTime(startedAt),
    endedAt,
    endReason: 'sender_stop',
  }
}

export async function uploadReports(display: TestDisplay, reports: object[]): Promise<void> {
  await display.request.post('/display/status').send({ reports }).expect(200)
}
