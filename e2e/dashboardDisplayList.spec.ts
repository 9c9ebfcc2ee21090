import { readFile } from 'node:fs/promises'
import {
  createDisplay,
  getButton,
  getDialogButton,
  getDisplayLinks,
} from './helpers/dashboardFleet'
import { getDisplayRecord } from './helpers/displayRecord'
import { expect, test } from './support/fixtures'

test('search, filters and order survive a reload', async ({ admin, server, dashboard }) => {
  await createDisplay(server.url, admin, 'Room 9', 'East Wing')
  await createDisplay(server.url, admin, 'Room 10', 'East Wing')
  await createDisplay(server.url, admin, 'Room 11', 'West Wing')
  await createDisplay(server.url, admin, 'Library', 'East Wing')
  await dashboard.reload()

  await dashboard.getByRole('searchbox').fill('room')
  await dashboard.getByLabel('Filter by location').selectOption('East Wing')
  await expect(getDisplayLinks(dashboard)).toHaveText(['Room 9', 'Room 10'])
  await getButton(dashboard, 'Display').click()
  await expect(getDisplayLinks(dashboard)).toHaveText(['Room 10', 'Room 9'])
  await dashboard.reload()

  await expect(getDisplayLinks(dashboard)).toHaveText(['Room 10', 'Room 9'])
  await expect(dashboard.getByRole('searchbox')).toHaveValue('room')
})

test('Clear filters also empties the search field', async ({ admin, server, dashboard }) => {
  await createDisplay(server.url, admin, 'Library')
  await dashboard.getByRole('searchbox').fill('observatory')

  await getButton(dashboard, 'Clear filters').click()

  await expect(getDisplayLinks(dashboard)).toHaveText(['Library'])
  await expect(dashboard.getByRole('searchbox')).toBeEmpty()
})

test('the counts and the rows follow the fleet without a reload', async ({
  admin,
  server,
  dashboard,
}) => {
  await dashboard.getByText('No displays yet').waitFor()

  await createDisplay(server.url, admin, 'Library')

  await expect(dashboard.getByRole('link', { name: 'Online 1 of 1 display' })).toBeVisible()
  await expect(getDisplayLinks(dashboard)).toHaveText(['Library'])
})

test('a bulk command reports each display, and keeps the unreachable one selected', async ({
  admin,
  server,
  display,
  dashboard,
}) => {
  await createDisplay(server.url, admin, 'Gym')
  await expect
    .poll(async () => (await getDisplayRecord(admin, display.displayId).read()).isConnected)
    .toBe(true)
  await expect(getDisplayLinks(dashboard)).toHaveCount(2)

  await dashboard.getByLabel('Select this page').check()
  await getButton(dashboard, 'Resync').click()
  await getDialogButton(dashboard, 'Resync').click()

  await expect(dashboard.getByRole('dialog').getByRole('listitem')).toHaveText([
    'Gym Not connected',
    'Room 204 Done',
  ])
  await getDialogButton(dashboard, 'Done').click()
  await expect(dashboard.getByLabel('Select Gym')).toBeChecked()
  await expect(dashboard.getByLabel('Select Room 204')).not.toBeChecked()
})

test('Select all applies a setting beyond the first page', async ({ admin, server, dashboard }) => {
  const displays = []
  for (let number = 1; number <= 52; number += 1)
    displays.push(await createDisplay(server.url, admin, `Room ${number}`))
  await expect(dashboard.getByText('1–50 of 52')).toBeVisible()

  await dashboard.getByLabel('Select this page').check()
  await getButton(dashboard, 'Select all 52').click()
  await dashboard.getByText('52 selected').waitFor()
  await getButton(dashboard, 'Takeover').click()
  await dashboard.getByRole('switch', { name: 'Allow takeover' }).check()
  await getDialogButton(dashboard, 'Apply').click()

  await expect(dashboard.getByText('Done for 52 of 52 displays')).toBeVisible()
  expect(await getDisplayRecord(admin, displays.at(-1).id).read()).toMatchObject({
    allowTakeover: true,
  })
})

test('names with markup, quotes or a formula stay text in the page and the CSV', async ({
  admin,
  server,
  dashboard,
}) => {
  const names = ['<b>Hall</b> "A"', '=SUM(A1) Hall']
  for (const name of [...names, 'Library']) await createDisplay(server.url, admin, name)
  await dashboard.goto(`${server.url}/dashboard/displays?search=hall`)
  await expect(getDisplayLinks(dashboard)).toHaveCount(2)
  expect(await getDisplayLinks(dashboard).allTextContents()).toEqual(expect.arrayContaining(names))

  const download = dashboard.waitForEvent('download')
  await getButton(dashboard, 'Export CSV').click()
  const csv = await readFile(await (await download).path(), 'utf8')

  expect(csv).toContain('"<b>Hall</b> ""A"""')
  expect(csv).toContain("'=SUM(A1) Hall")
  expect(csv).not.toContain('Library')
})

test('the list stays on screen while offline, and the banner clears on reconnection', async ({
  admin,
  server,
  dashboard,
}) => {
  await createDisplay(server.url, admin, 'Library')
  await getDisplayLinks(dashboard).waitFor()

  await dashboard.route('**/admin/**', (route) => route.abort())
  await expect(dashboard.getByText('You’re offline')).toBeVisible()
  await expect(getDisplayLinks(dashboard)).toHaveText(['Library'])

  await dashboard.unrouteAll()
  await expect(dashboard.getByText('You’re offline')).toBeHidden()
})
