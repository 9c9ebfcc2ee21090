import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { type Schemas, unwrapResponse } from '@hallbeam/api-client'
import type { Page } from '@playwright/test'
import sharp from 'sharp'
import type { AdminSession } from '../support/adminClient'
import { type LocalSite, startLocalSite } from '../support/localSite'
import type { Color } from '../support/pixels'

/** The colour of orangeVideo.webm, which lasts one second and has the shape of the signage area. */
export const VIDEO_COLOR: Color = [200, 140, 40]
/** The style sheet is late, so a page that is shown before it has loaded is white. */
const STYLE_SHEET_DELAY_MS = 100

type PlaylistItemInput = Schemas['PlaylistItemInput']
type WithoutId<Item> = Item extends unknown ? Omit<Item, 'id'> : never
export type NewPlaylistItem = WithoutId<PlaylistItemInput>

/** An item that came on screen, and when, on the page's monotonic clock. */
export interface Showing {
  kind: 'image' | 'video' | 'website' | 'template' | 'default'
  shownAtMs: number
}

async function uploadFile(
  serverUrl: string,
  admin: AdminSession,
  fileName: string,
  content: Buffer,
): Promise<string> {
  const response = await fetch(`${serverUrl}/admin/media?fileName=${fileName}`, {
    method: 'POST',
    headers: { ...admin.headers, 'Content-Type': 'application/octet-stream' },
    body: new Uint8Array(content),
  })
  if (!response.ok) throw new Error(`Uploading ${fileName} failed: ${await response.text()}`)
  return ((await response.json()) as Schemas['MediaAsset']).id
}

/** Uploads an image of one `color` that fills the signage area, and returns its media ID. */
export async function uploadImage(
  serverUrl: string,
  admin: AdminSession,
  [r, g, b]: Color,
): Promise<string> {
  const image = sharp({
    create: { width: 1920, height: 896, channels: 3, background: { r, g, b } },
  })
  return uploadFile(serverUrl, admin, 'poster.png', await image.png().toBuffer())
}

export async function uploadVideo(serverUrl: string, admin: AdminSession): Promise<string> {
  const content = await readFile(new URL('orangeVideo.webm', import.meta.url))
  return uploadFile(serverUrl, admin, 'clip.webm', content)
}

/** Serves a page of one `color` at /, an error at /error, and no reply at all at /hanging. */
export function startColorSite(color: Color): Promise<LocalSite> {
  return startLocalSite((request, response) => {
    if (request.url === '/hanging') return
    response.setHeader('Access-Control-Allow-Origin', '*').setHeader('Cache-Control', 'no-store')
    if (request.url === '/style.css') {
      response.setHeader('Content-Type', 'text/css')
      setTimeout(
        () => response.end(`html { background: rgb(${color.join(' ')}) }`),
        STYLE_SHEET_DELAY_MS,
      )
      return
    }
    response.writeHead(request.url === '/error' ? 500 : 200, { 'Content-Type': 'text/html' })
    response.end('<!doctype html><title>News</title><link rel="stylesheet" href="/style.css">')
  })
}

/** Saves `items` as a new playlist and assigns it to the display. */
export async function assignPlaylist(
  { client }: AdminSession,
  displayId: string,
  items: NewPlaylistItem[],
): Promise<Schemas['Playlist']> {
  const body = {
    name: `Lobby ${randomUUID()}`,
    items: items.map((item) => ({ ...item, id: randomUUID() })),
  }
  const playlist = await unwrapResponse(client.POST('/admin/playlists', { body }))
  await unwrapResponse(
    client.POST('/admin/playlists/{playlistId}/assignments', {
      params: { path: { playlistId: playlist.id } },
      body: { assignDisplayIds: [displayId], unassignDisplayIds: [] },
    }),
  )
  return playlist
}

/** Returns an array that grows by one entry whenever another item starts to fade in. */
export async function recordShowings(page: Page): Promise<Showing[]> {
  const showings: Showing[] = []
  const bindingName = `recordShowing${randomUUID().slice(0, 8)}`
  await page.exposeFunction(bindingName, (showing: Showing) => void showings.push(showing))
  await page.evaluate((name) => {
    const selectorsByKind = {
      default: '[data-testid=default-template]',
      template: '[data-testid=template-slide]',
      website: 'iframe',
      video: 'video',
      image: 'img',
    }
    new MutationObserver((mutations) => {
      for (const { target } of mutations) {
        if (!(target instanceof HTMLElement) || target.dataset.testid !== 'signage-current')
          continue
        const match = Object.entries(selectorsByKind).find(([, selector]) =>
          target.querySelector(selector),
        )
        Reflect.get(window, name)({ kind: match?.[0], shownAtMs: performance.now() })
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['data-testid'] })
  }, bindingName)
  return showings
}

/** How long each showing but the last stayed on screen. */
export function listDurationsMs(showings: Showing[]): number[] {
  return showings
    .slice(1)
    .map((showing, index) => showing.shownAtMs - (showings[index]?.shownAtMs ?? 0))
}
