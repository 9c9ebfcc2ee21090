import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { type Schemas, unwrapResponse } from '@hallbeam/api-client'
import { expect, type Locator, type Page } from '@playwright/test'
import type { AdminSession } from '../support/adminClient'
import { SERVER_DIRECTORY } from '../support/paths'
import { getButton } from './dashboardFleet'

export interface UploadedFile {
  name: string
  mimeType: string
  buffer: Buffer
}

/** A file for a file input, with the content of one of the server's fixtures. */
export function readMediaFixture(fixtureName: string, name = fixtureName): UploadedFile {
  const buffer = readFileSync(join(SERVER_DIRECTORY, 'src/media/fixtures', fixtureName))
  return { name, mimeType: 'application/octet-stream', buffer }
}

export function chooseFiles(scope: Page | Locator, files: UploadedFile[]): Promise<void> {
  return scope.getByLabel('Files to upload').setInputFiles(files)
}

/** Fires one event of a drag from the desktop, which Playwright's mouse cannot perform. */
export async function dispatchFileDrag(
  page: Page,
  type: 'dragenter' | 'drop',
  file: UploadedFile,
): Promise<void> {
  const dataTransfer = await page.evaluateHandle(
    ({ name, bytes }) => {
      const transfer = new DataTransfer()
      transfer.items.add(new File([new Uint8Array(bytes)], name))
      return transfer
    },
    { name: file.name, bytes: [...file.buffer] },
  )
  await page.getByRole('heading', { level: 1 }).dispatchEvent(type, { dataTransfer })
}

export function createWelcomeItem(title: string): Schemas['PlaylistItemInput'] {
  const templateFields = { theme: 'dark', eyebrow: '', title, message: '' } as const
  return {
    id: randomUUID(),
    kind: 'template',
    durationSec: 10,
    templateId: 'welcome',
    templateFields,
  }
}

/** Creates a playlist with one welcome template for each title. */
export function createTitledPlaylist(
  admin: AdminSession,
  name: string,
  titles: string[],
): Promise<Schemas['Playlist']> {
  const body = { name, items: titles.map(createWelcomeItem) }
  return unwrapResponse(admin.client.POST('/admin/playlists', { body }))
}

export function fetchPlaylist(
  admin: AdminSession,
  playlistId: string,
): Promise<Schemas['Playlist']> {
  return unwrapResponse(
    admin.client.GET('/admin/playlists/{playlistId}', { params: { path: { playlistId } } }),
  )
}

/** Saves the playlist under `name`, as a colleague would in another browser. */
export async function renamePlaylist(
  admin: AdminSession,
  playlistId: string,
  name: string,
): Promise<void> {
  const { items, revision } = await fetchPlaylist(admin, playlistId)
  const params = { path: { playlistId } }
  await unwrapResponse(
    admin.client.PUT('/admin/playlists/{playlistId}', { params, body: { name, items, revision } }),
  )
}

export function getItemRows(page: Page): Locator {
  return page.getByRole('list', { name: 'Items' }).getByRole('listitem')
}

export function getFileTile(scope: Page | Locator, fileName: string): Locator {
  return scope.getByRole('list', { name: 'Files' }).getByRole('button', { name: fileName })
}

export async function savePlaylist(page: Page): Promise<void> {
  await getButton(page, 'Save').click()
  await expect(getButton(page, 'Discard')).toBeHidden()
}
