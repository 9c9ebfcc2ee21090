import { randomUUID } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import sharp, { type Sharp } from 'sharp'
import type { Test } from 'supertest'
import type { MediaLibraryEntry } from '../src/media/mediaSchemas.js'
import type { Playlist } from '../src/playlists/playlistSchemas.js'
import { startTestServer, type TestServerOptions, type TestUser } from './testServer.js'

export const RED = [208, 48, 32]
export const BLUE = [32, 64, 192]

export function readFixture(fileName: string): Buffer {
  return readFileSync(new URL(`../src/media/fixtures/${fileName}`, import.meta.url))
}

/** Red on the left and blue on the right, so that a test can tell how it was turned. */
export function drawPicture(width = 160, height = 96): Sharp {
  const pixels = Buffer.from([...RED, ...BLUE])
  return sharp(pixels, { raw: { width: 2, height: 1, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  })
}

export function sendUpload(user: TestUser, fileName: string, bytes: Buffer): Test {
  return user.request
    .post('/admin/media')
    .query({ fileName })
    .type('application/octet-stream')
    .send(bytes)
}

export async function uploadFile(
  user: TestUser,
  fileName = 'poster.png',
  bytes?: Buffer,
): Promise<MediaLibraryEntry> {
  const content = bytes ?? (await drawPicture().png().toBuffer())
  return (await sendUpload(user, fileName, content).expect(201)).body as MediaLibraryEntry
}

export function createItem<Content extends object>(content: Content) {
  return { id: randomUUID(), durationSec: 10, ...content }
}

export function createAnnouncement(photoMediaId: string | null) {
  const templateFields = { theme: 'light', eyebrow: '', title: 'News', body: '', photoMediaId }
  return createItem({ kind: 'template', templateId: 'announcement', templateFields })
}

export async function addPlaylist(user: TestUser, name: string, items: object[] = []) {
  const response = await user.request.post('/admin/playlists').send({ name, items }).expect(201)
  return response.body as Playlist
}

/** A server with one organization and its editor. */
export async function startSignageServer(options?: TestServerOptions) {
  const server = await startTestServer(options)
  const organization = server.createOrganization()
  const editor = server.createUser({ organizationId: organization.id, role: 'editor' })
  const { mediaDirectory } = server.context.settings
  /** The names of all stored and staged files. */
  const listStoredFiles = () =>
    readdirSync(mediaDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => entry.name)
      .sort()
  return { server, organization, editor, mediaDirectory, listStoredFiles }
}
