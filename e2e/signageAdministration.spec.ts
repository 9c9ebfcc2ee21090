import { unwrapResponse } from '@hallbeam/api-client'
import type { Page } from '@playwright/test'
import { getButton, getDialogButton } from './helpers/dashboardFleet'
import {
  chooseFiles,
  createTitledPlaylist,
  fetchPlaylist,
  getFileTile,
  getItemRows,
  readMediaFixture,
  renamePlaylist,
  savePlaylist,
} from './helpers/signageLibrary'
import { type AdminSession, DEMO_EMAILS } from './support/adminClient'
import { signIn } from './support/dashboardPage'
import { expect, test } from './support/fixtures'
import { expectPixel } from './support/pixels'

const PHOTO_LEFT_COLOR = [208, 48, 32] as const

async function openNewPlaylist(page: Page, admin: AdminSession, titles: string[]): Promise<string> {
  const { id } = await createTitledPlaylist(admin, 'Lobby', titles)
  await page.goto(new URL(`/dashboard/playlists/${id}`, page.url()).href)
  await getItemRows(page).first().waitFor()
  return id
}

async function fetchTitles(admin: AdminSession, playlistId: string): Promise<string[]> {
  const { items } = await fetchPlaylist(admin, playlistId)
  return items.map((item) => (item.kind === 'template' ? item.templateFields.title : item.kind))
}

function getTitleField(page: Page) {
  return page.getByLabel('Title', { exact: true })
}

test('an editor puts a phone photo on a display, through the pages alone', async ({
  page,
  server,
  display,
}) => {
  await signIn(page, server.url, DEMO_EMAILS.editor)
  await getButton(page, 'New playlist').click()
  await page.getByLabel('Name').fill('Lobby')
  await getButton(page, 'Create').click()
  await getButton(page, 'Add media').click()
  await chooseFiles(page.getByRole('dialog'), [readMediaFixture('photo.heic', 'IMG_0042.HEIC')])
  await getButton(page, 'Add 1 file').click()
  await savePlaylist(page)
  await getButton(page, 'Choose displays').click()
  await page.getByRole('checkbox', { name: display.name }).check()
  await getDialogButton(page, 'Save').click()

  await expect(page.getByText('On 1 display', { exact: true })).toBeVisible()
  await expectPixel(display.page, PHOTO_LEFT_COLOR, { x: 0.35, y: 0.4 })
})

test('every template previews what is typed, and saves', async ({ dashboard, admin }) => {
  const playlistId = await openNewPlaylist(dashboard, admin, ['First'])
  const names = ['Welcome', 'Announcement', 'Agenda', 'Menu', 'Countdown', 'Link with QR code']
  for (const name of names) {
    await getButton(dashboard, 'Add template').click()
    await dashboard
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .click()
    await getTitleField(dashboard).fill(`<b>${name}</b>`)
    await expect(dashboard.getByRole('figure', { name: 'Preview' })).toContainText(`<b>${name}</b>`)
  }
  await savePlaylist(dashboard)
  expect(await fetchTitles(admin, playlistId)).toEqual([
    'First',
    ...names.map((name) => `<b>${name}</b>`),
  ])
})

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'America/Chicago' })

  test('a countdown is typed in local time', async ({ dashboard, admin }) => {
    const playlistId = await openNewPlaylist(dashboard, admin, ['First'])
    await getButton(dashboard, 'Add template').click()
    await dashboard.getByRole('button', { name: /^Countdown/ }).click()
    await dashboard.getByLabel('Count down to').focus()
    await dashboard.keyboard.type('060120300930A')
    await savePlaylist(dashboard)

    const { items } = await fetchPlaylist(admin, playlistId)
    expect(items[1]).toMatchObject({ templateFields: { targetAt: '2030-06-01T14:30:00.000Z' } })
  })
})

test('a refused save shows each error at its field, and an address needs no https://', async ({
  dashboard,
  admin,
}) => {
  const playlistId = await openNewPlaylist(dashboard, admin, ['First'])
  await dashboard.getByLabel('Duration in seconds').fill('2')
  await getButton(dashboard, 'Add website').click()
  await dashboard.keyboard.type('example.edu/news')
  await getButton(dashboard, 'Save').click()

  await expect(dashboard.getByLabel('Duration in seconds')).toHaveAccessibleDescription(/5 to 3600/)
  await dashboard.getByLabel('Duration in seconds').fill('20')
  await savePlaylist(dashboard)
  expect((await fetchPlaylist(admin, playlistId)).items).toMatchObject([
    { durationSec: 20 },
    { url: 'https://example.edu/news' },
  ])
})

test('items are reordered by dragging', async ({ dashboard, admin }) => {
  await openNewPlaylist(dashboard, admin, ['A', 'B', 'C', 'D'])
  const target = await getItemRows(dashboard).nth(2).boundingBox()
  if (!target) throw new Error('The third row has no bounding box')
  await getButton(dashboard, 'Reorder A').hover()
  await dashboard.mouse.down()
  await dashboard.mouse.move(target.x + 20, target.y + target.height / 2, { steps: 12 })
  await expect(getItemRows(dashboard).nth(2)).toHaveCSS('transform', /-\d+\)$/)
  await dashboard.mouse.up()

  await expect(getItemRows(dashboard).locator('strong')).toHaveText(['B', 'C', 'A', 'D'])
  await expect(getButton(dashboard, 'Save')).toBeVisible()
})

test('the keyboard reorders and edits a 500-item playlist, which renders only the rows in view', async ({
  dashboard,
  admin,
}) => {
  const titles = Array.from({ length: 500 }, (_, index) => `Slide ${index + 1}`)
  const playlistId = await openNewPlaylist(dashboard, admin, titles)
  await getButton(dashboard, 'Reorder Slide 1').focus()
  for (const key of ['Tab', 'ArrowDown', 'Shift+Tab', 'End', 'ArrowUp'])
    await dashboard.keyboard.press(key)

  await expect(getButton(dashboard, 'Reorder Slide 2')).toBeFocused()
  await expect(getButton(dashboard, 'Reorder Slide 2')).toBeInViewport()
  expect(await getItemRows(dashboard).count()).toBeLessThan(25)
  for (const key of ['Tab', 'Tab']) await dashboard.keyboard.press(key)
  await expect(getButton(dashboard, 'Move up')).toBeFocused()
  await savePlaylist(dashboard)
  expect((await fetchTitles(admin, playlistId)).slice(-3)).toEqual([
    'Slide 499',
    'Slide 2',
    'Slide 500',
  ])
})

test('a removed item can be brought back', async ({ dashboard, admin }) => {
  await openNewPlaylist(dashboard, admin, ['A', 'B'])
  await getButton(dashboard, 'Remove item').click()
  await expect(getItemRows(dashboard)).toHaveCount(1)
  await getButton(dashboard, 'Undo').click()
  await expect(getItemRows(dashboard)).toHaveCount(2)
  await expect(getButton(dashboard, 'Save')).toBeHidden()
})

test('cleared fields can be brought back', async ({ dashboard, admin }) => {
  await openNewPlaylist(dashboard, admin, ['A'])
  await getButton(dashboard, 'Clear all fields').click()
  await expect(getTitleField(dashboard)).toHaveValue('')
  await getButton(dashboard, 'Bring the text back').click()
  await expect(getTitleField(dashboard)).toHaveValue('A')
})

test('the preview plays each item for its duration, in a loop', async ({ dashboard, admin }) => {
  await dashboard.clock.install()
  await openNewPlaylist(dashboard, admin, ['A', 'B'])
  await dashboard.clock.pauseAt(Date.now() + 3_600_000)
  await getButton(dashboard, 'Preview').click()
  for (const position of ['1 of 2', '2 of 2', '1 of 2']) {
    await expect(dashboard.getByRole('dialog')).toContainText(position)
    await dashboard.clock.runFor(10_000)
  }
})

test('unsaved changes survive a failed save, and leaving asks first', async ({
  dashboard,
  admin,
}) => {
  const playlistId = await openNewPlaylist(dashboard, admin, ['A'])
  await getTitleField(dashboard).fill('Typed offline')
  await dashboard.context().setOffline(true)
  await getButton(dashboard, 'Save').click()
  await expect(dashboard.getByText('Not saved')).toBeVisible()
  await dashboard.context().setOffline(false)
  await dashboard.getByRole('link', { name: 'Media' }).click()
  await getButton(dashboard, 'Keep editing').click()

  await savePlaylist(dashboard)
  expect(await fetchTitles(admin, playlistId)).toEqual(['Typed offline'])
})

for (const [choice, expectedNames, expectedTitle] of [
  ['Keep both', ['Lobby (copy)', 'Theirs'], 'Mine'],
  ['Keep mine', ['Lobby'], 'Mine'],
  ['Keep theirs', ['Theirs'], 'Original'],
] as const) {
  test(`a save over someone else’s asks first: ${choice}`, async ({ dashboard, admin }) => {
    const playlistId = await openNewPlaylist(dashboard, admin, ['Original'])
    await getTitleField(dashboard).fill('Mine')
    await renamePlaylist(admin, playlistId, 'Theirs')
    await getButton(dashboard, 'Save').click()
    await dashboard.getByRole('radio', { name: choice }).check()
    await getButton(dashboard, 'Continue').click()

    await expect(getButton(dashboard, 'Discard')).toBeHidden()
    await expect(dashboard.getByRole('heading', { level: 1 })).toHaveText(expectedNames[0])
    await expect(getTitleField(dashboard)).toHaveValue(expectedTitle)
    const { playlists } = await unwrapResponse(admin.client.GET('/admin/playlists'))
    expect(playlists.map(({ name }) => name)).toEqual(expectedNames)
  })
}

test.describe('with the demo content', () => {
  test.use({ serverOptions: { environment: { DEMO_CONTENT: '1' } } })

  test('deleting a playlist names its displays', async ({ dashboard }) => {
    await dashboard.getByRole('link', { name: 'Playlists', exact: true }).click()
    await dashboard.getByRole('link', { name: 'Lunch menu' }).click()
    await getButton(dashboard, 'Delete playlist').click()
    await expect(dashboard.getByRole('dialog')).toContainText('Cafeteria')
    await getDialogButton(dashboard, 'Delete playlist').click()

    await expect(dashboard.getByRole('link', { name: 'Daily bulletin' })).toBeVisible()
    await expect(dashboard.getByRole('link', { name: 'Lunch menu' })).toBeHidden()
  })

  test('deleting a file names its playlists, and takes it out of them', async ({ dashboard }) => {
    await dashboard.getByRole('link', { name: 'Media' }).click()
    await getFileTile(dashboard, 'Citrus week.jpg').click()
    await getButton(dashboard, 'Delete').click()
    await expect(dashboard.getByRole('dialog').last()).toContainText('Lunch menu')
    await getButton(dashboard, 'Remove and delete').click()
    await expect(getFileTile(dashboard, 'Citrus week.jpg')).toBeHidden()

    await dashboard.getByRole('link', { name: 'Playlists', exact: true }).click()
    await dashboard.getByRole('link', { name: 'Lunch menu' }).click()
    await expect(getItemRows(dashboard)).toHaveCount(1)
  })

  test('a playlist is assigned to a whole location at once', async ({ dashboard, admin }) => {
    const playlistId = await openNewPlaylist(dashboard, admin, ['A'])
    await getButton(dashboard, 'Choose displays').click()
    await dashboard.getByLabel('Location', { exact: true }).selectOption('Main Building')
    await dashboard.getByRole('checkbox', { name: /^Select all/ }).check()
    await getDialogButton(dashboard, 'Save').click()
    await expect(dashboard.getByRole('dialog')).toBeHidden()

    const { displays } = await unwrapResponse(admin.client.GET('/admin/playlist-assignments'))
    expect(displays.filter((display) => display.playlistId === playlistId)).toEqual(
      displays.filter(({ location }) => location === 'Main Building'),
    )
  })
})
