import { unwrapResponse } from '@hallbeam/api-client'
import type { Page } from '@playwright/test'
import { type AdminSession, DEMO_EMAILS } from '../support/adminClient'
import { signIn } from '../support/dashboardPage'
import { expect } from '../support/fixtures'
import { getButton, getDialogButton } from './dashboardFleet'
import {
  chooseFiles,
  createTitledPlaylist,
  dispatchFileDrag,
  getFileTile,
  getItemRows,
  readMediaFixture,
  renamePlaylist,
} from './signageLibrary'

const LONGEST_NAME =
  'Performing Arts Centre foyer, box office and rehearsal corridor, second semester'
const LONGEST_FILE_NAME = `${'IMG_20270111_093000_original_full_resolution_'.repeat(3)}export.HEIC`

interface SceneContext {
  page: Page
  serverUrl: string
  admin: AdminSession
  /** Called with the name of each state once it is on screen. */
  inspect(name: string): Promise<void>
}

async function openPath(
  { page, serverUrl }: SceneContext,
  path: string,
  text: string,
): Promise<void> {
  await page.goto(`${serverUrl}/dashboard${path}`)
  await page.getByRole('main').getByText(text).first().waitFor()
}

async function openPlaylist(context: SceneContext, name: string): Promise<void> {
  await openPath(context, '/playlists', name)
  await context.page.getByRole('link', { name }).click()
  await getItemRows(context.page).first().waitFor()
}

/** Closes the dialog in which a narrow screen edits an item. */
async function closeItem(page: Page): Promise<void> {
  if (await getButton(page, 'Done').isVisible()) await getButton(page, 'Done').click()
}

async function inspectItem(
  { page, inspect }: SceneContext,
  index: number,
  name: string,
): Promise<void> {
  await getItemRows(page).nth(index).getByRole('button').last().click()
  await inspect(name)
  await closeItem(page)
}

async function showFirstRun(context: SceneContext): Promise<void> {
  const { page, inspect } = context
  await openPath(context, '/media', 'Drop images and videos here')
  await inspect('media-empty')
  await openPath(context, '/playlists', 'No playlists yet')
  await inspect('playlists-empty')
  await getButton(page, 'New playlist').click()
  await page.getByLabel('Name').fill('Lobby')
  await inspect('playlist-new')
  await getButton(page, 'Create').click()
  await page.getByText('Add the first item').waitFor()
  await inspect('playlist-empty')
  await getButton(page, 'Choose displays').click()
  await page.getByText('No displays yet').waitFor()
  await inspect('playlist-no-displays')
  await getDialogButton(page, 'Close').click()
  await getButton(page, 'Add template').click()
  await inspect('playlist-templates')
  await page.getByRole('button', { name: /^Menu Dishes/ }).click()
  await inspect('playlist-menu')
}

async function showMedia(context: SceneContext): Promise<void> {
  const { page, inspect } = context
  await openPath(context, '/media', 'Sunrise loop.webm')
  await getFileTile(page, 'Sunrise loop.webm').locator('img').waitFor()
  await inspect('media')
  await getFileTile(page, 'Sunrise loop.webm').click()
  await inspect('media-details')
  await getDialogButton(page, 'Delete').click()
  await inspect('media-delete')
  await openPath(context, '/media?search=aquarium', 'No files match')
  await inspect('media-no-match')

  await openPath(context, '/media', 'Sunrise loop.webm')
  await chooseFiles(page, [
    readMediaFixture('photo.heic', LONGEST_FILE_NAME),
    readMediaFixture('prores.mov', 'Graduation master.mov'),
  ])
  await page.getByText('Displays can’t play ProRes').waitFor()
  await getFileTile(page, LONGEST_FILE_NAME).waitFor()
  await page.route(/\/admin\/media\?fileName/, () => {})
  await chooseFiles(
    page,
    ['Assembly.mp4', '運動会.mp4', 'Field day.mp4'].map((name) =>
      readMediaFixture('h264-aac.mp4', name),
    ),
  )
  await page.getByText('Waiting').waitFor()
  await inspect('media-uploading')
  await getFileTile(page, LONGEST_FILE_NAME).click()
  await inspect('media-longest-text')
  await getDialogButton(page, 'Close').click()
  await dispatchFileDrag(page, 'dragenter', readMediaFixture('photo.heic'))
  await page.getByText('Drop to upload').waitFor()
  await inspect('media-drop')
}

async function showEditor(context: SceneContext): Promise<void> {
  const { page, inspect } = context
  await openPath(context, '/playlists', 'Daily bulletin')
  await inspect('playlists')
  await openPlaylist(context, 'Daily bulletin')
  await getItemRows(page).nth(4).locator('img').waitFor()
  await inspect('playlist')
  const itemNames = ['announcement', 'agenda', 'image', 'countdown', 'video', 'link']
  for (const [index, name] of itemNames.entries())
    await inspectItem(context, index, `playlist-${name}`)

  await getButton(page, 'Preview').click()
  await inspect('playlist-playback')
  await getDialogButton(page, 'Close').click()
  await getButton(page, 'Choose displays').click()
  await page.getByRole('checkbox', { name: 'Cafeteria' }).check()
  await inspect('playlist-displays')
  await getDialogButton(page, 'Cancel').click()
  await getDialogButton(page, 'Discard').click()
  await getButton(page, 'Delete playlist').click()
  await page.getByRole('dialog').getByText('Room 202').waitFor()
  await inspect('playlist-delete')
  await getDialogButton(page, 'Cancel').click()
  await getButton(page, 'Add media').click()
  await getFileTile(page, 'Winter concert.jpg').click()
  await getFileTile(page, 'Main building.jpg').click()
  await inspect('playlist-add-media')
}

async function showFailedSaves(context: SceneContext): Promise<void> {
  const { page, admin, inspect } = context
  const titles = Array.from({ length: 500 }, (_, index) =>
    index === 1 ? LONGEST_NAME : `Slide ${index + 1}`,
  )
  await createTitledPlaylist(admin, LONGEST_NAME, titles)
  await createTitledPlaylist(admin, 'Staff room', [])
  const { id } = await createTitledPlaylist(admin, 'Lobby', ['Welcome'])
  await openPath(context, '/playlists', 'Lobby')
  await inspect('playlists-longest-text')
  await openPlaylist(context, LONGEST_NAME)
  await inspect('playlist-longest')

  await openPlaylist(context, 'Lobby')
  await getButton(page, 'Add website').click()
  await page.getByLabel('Web address').fill('school news')
  await closeItem(page)
  await getButton(page, 'Save').click()
  await page.getByText('Needs a fix').waitFor()
  await inspect('playlist-invalid')
  await getItemRows(page).last().getByRole('button').last().click()
  await page.getByLabel('Web address').fill('example.edu/news')
  await inspect('playlist-website')
  await closeItem(page)
  await renamePlaylist(admin, id, 'Front lobby')
  await getButton(page, 'Save').click()
  await page.getByText('This playlist has changed').waitFor()
  await inspect('playlist-conflict')
  await getDialogButton(page, 'Keep editing').click()
  await unwrapResponse(
    admin.client.DELETE('/admin/playlists/{playlistId}', { params: { path: { playlistId: id } } }),
  )
  await getButton(page, 'Save').click()
  await page.getByText('Someone deleted this playlist').waitFor()
  await inspect('playlist-deleted')
}

async function showFailedLoads(context: SceneContext): Promise<void> {
  const { page, inspect } = context
  await openPath(
    context,
    '/playlists/3f2b8c1e-7d4a-4c55-9b1f-0a6e5d9c2b77',
    'We couldn’t find that',
  )
  await inspect('playlist-not-found')
  const error = { code: 'internal_error', message: 'Something went wrong on the server.' }
  for (const name of ['media', 'playlists']) {
    const pattern = new RegExp(`/admin/${name}`)
    await page.route(pattern, () => {})
    await page.goto(`${context.serverUrl}/dashboard/${name}`)
    await expect(page.getByRole('main').getByLabel('Loading')).toBeVisible()
    await inspect(`${name}-loading`)
    await page.route(pattern, (route) => route.fulfill({ status: 500, json: { error } }))
    await openPath(context, `/${name}`, 'This didn’t load')
    await inspect(`${name}-error`)
    await page.route(pattern, (route) => route.abort())
    await openPath(context, `/${name}`, 'Check your connection. We’ll keep trying.')
    await inspect(`${name}-offline`)
  }
}

/** Every state of the Media and Playlists pages, for the screenshots and the accessibility test. */
export const SIGNAGE_SCENE_GROUPS = [
  { name: 'first run', hasDemoContent: false, show: showFirstRun },
  { name: 'media', hasDemoContent: true, show: showMedia },
  { name: 'editor', hasDemoContent: true, show: showEditor },
  { name: 'failed saves and longest text', hasDemoContent: false, show: showFailedSaves },
  { name: 'failed loads', hasDemoContent: false, show: showFailedLoads },
].map(({ name, hasDemoContent, show }) => ({
  name,
  serverOptions: { environment: { DEMO_CONTENT: hasDemoContent ? '1' : '0' } },
  async showScenes(context: SceneContext): Promise<void> {
    await signIn(context.page, context.serverUrl, DEMO_EMAILS.editor)
    await show(context)
  },
}))
