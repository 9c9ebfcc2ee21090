import {
  createDisplay,
  getButton,
  getDialogButton,
  getDisplayLinks,
} from './helpers/dashboardFleet'
import { type DisplayRecord, getDisplayRecord } from './helpers/displayRecord'
import { readMirroringCode } from './support/displayPage'
import { expect, test as base } from './support/fixtures'
import { shareScreen } from './support/senderPage'

const test = base.extend<{ record: DisplayRecord }>({
  /** A display named "Library", whose page is open in `dashboard`. */
  record: async ({ admin, server, dashboard }, use) => {
    const { id } = await createDisplay(server.url, admin, 'Library')
    await dashboard.goto(`${server.url}/dashboard/displays/${id}`)
    await use(getDisplayRecord(admin, id))
  },
})

test('every setting is saved', async ({ dashboard, record }) => {
  await dashboard.getByLabel('Name', { exact: true }).fill('Reading room')
  await dashboard.getByLabel('Location').fill('East Wing')
  await dashboard.getByLabel('Wi-Fi name').fill('Staff')
  await dashboard.getByLabel('Time zone').selectOption('America/Chicago')
  await dashboard.getByRole('switch', { name: 'Show the footer' }).uncheck()
  await dashboard.getByRole('radio', { name: 'Code and approval' }).check()
  await dashboard.getByRole('switch', { name: 'Allow takeover' }).check()
  await dashboard.getByRole('switch', { name: 'Use a separate PIN' }).check()
  await dashboard.getByLabel('New PIN').fill('135790')
  await getButton(dashboard, 'Save changes').click()

  await expect(dashboard.getByLabel('Connection name')).toHaveValue('Reading room')
  await expect(dashboard.getByText('Unsaved changes')).toBeHidden()
  expect(await record.read()).toMatchObject({
    name: 'Reading room',
    location: 'East Wing',
    wifiName: 'Staff',
    timeZone: 'America/Chicago',
    showFooter: false,
    mirroringMode: 'approval',
    allowTakeover: true,
    hasOwnPin: true,
  })
})

test("another administrator's change neither replaces nor is undone by an edit", async ({
  dashboard,
  record,
}) => {
  await dashboard.getByLabel('Wi-Fi name').fill('Staff')

  await record.update({ location: 'East Wing', wifiName: 'Guest' })
  await expect(dashboard.getByLabel('Location')).toHaveValue('East Wing')
  await expect(dashboard.getByLabel('Wi-Fi name')).toHaveValue('Staff')
  await getButton(dashboard, 'Save changes').click()

  await expect.poll(record.read).toMatchObject({ location: 'East Wing', wifiName: 'Staff' })
})

test('a save that fails offline keeps the text, and succeeds on a retry', async ({
  dashboard,
  record,
}) => {
  await dashboard.getByLabel('Wi-Fi name').fill('Staff')
  await dashboard.context().setOffline(true)
  await getButton(dashboard, 'Save changes').click()
  await expect(dashboard.getByText('Can’t reach the server')).toBeInViewport()

  await dashboard.context().setOffline(false)
  await getButton(dashboard, 'Save changes').click()

  await expect.poll(record.read).toMatchObject({ wifiName: 'Staff' })
})

test('Discard restores the saved values', async ({ dashboard, record }) => {
  await dashboard.getByLabel('Name', { exact: true }).fill('Reading room')

  await getButton(dashboard, 'Discard').click()
  await getDialogButton(dashboard, 'Discard').click()

  await expect(dashboard.getByLabel('Name', { exact: true })).toHaveValue(
    (await record.read()).name,
  )
})

test('leaving with unsaved changes asks first', async ({ dashboard, record }) => {
  await dashboard.getByLabel('Wi-Fi name').fill('Staff')

  await dashboard.getByRole('link', { name: 'Logs' }).click()
  await getDialogButton(dashboard, 'Keep editing').click()
  await expect(dashboard.getByLabel('Wi-Fi name')).toHaveValue('Staff')
  await dashboard.getByRole('link', { name: 'Logs' }).click()
  await getDialogButton(dashboard, 'Discard').click()

  await expect(dashboard.getByText('No logs yet')).toBeVisible()
  expect((await record.read()).wifiName).toBeNull()
})

test('Remove deletes the display after a confirmation', async ({ dashboard, record }) => {
  await getButton(dashboard, 'Remove').click()
  await getDialogButton(dashboard, 'Remove').click()

  await expect(dashboard.getByText('No displays yet')).toBeVisible()
  await expect(record.read()).rejects.toMatchObject({ status: 404 })
})

test('Unpair returns the TV to pairing and keeps the record', async ({ display, dashboard }) => {
  await getDisplayLinks(dashboard).click()

  await getButton(dashboard, 'Unpair').click()
  await getDialogButton(dashboard, 'Unpair').click()

  await expect(display.page.getByTestId('pairing-code')).toBeVisible()
  await expect(getButton(dashboard, 'Pair a device')).toBeVisible()
})

test("Request logs lists the TV's log", async ({ admin, display, dashboard }) => {
  await expect
    .poll(getDisplayRecord(admin, display.displayId).read)
    .toMatchObject({ isConnected: true })
  await getDisplayLinks(dashboard).click()
  await dashboard.getByRole('link', { name: 'Logs' }).click()

  await getButton(dashboard, 'Request logs').click()

  await expect(dashboard.getByRole('cell', { name: 'Info', exact: true }).first()).toBeVisible()
})

test('End presentation stops the stream, and the session is listed', async ({
  display,
  dashboard,
  openSender,
}) => {
  const sender = await openSender()
  await shareScreen(sender.page, display.name, await readMirroringCode(display.page))
  await getDisplayLinks(dashboard).click()

  await getButton(dashboard, 'End presentation').click()
  await getDialogButton(dashboard, 'End presentation').click()

  await expect(display.page.getByTestId('mirror-stream')).toBeHidden()
  await dashboard.getByRole('link', { name: 'Presentations' }).click()
  await expect(dashboard.getByRole('cell', { name: 'Remote or dashboard' })).toBeVisible()
})
