import { getButton, pressKeys } from './helpers/remote'
import { claimPairingCode, setClockOffset } from './support/devRoutes'
import { pairDisplay, readPairingCode } from './support/displayPage'
import { expect, test } from './support/fixtures'

const CODE_LIFETIME_MS = 10 * 60_000

test('acceptance check 1: a code claimed in the dashboard pairs the display under its name', async ({
  dashboard,
  openReceiver,
}) => {
  const page = await openReceiver()
  const code = await readPairingCode(page)
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/)
  await expect(page.getByText(/New code in (10:00|9:\d\d)/)).toBeVisible()
  await expect(page.getByRole('img', { name: 'Pairing code to scan' })).toBeVisible()
  await expect(page.getByText('Browser preview')).toBeVisible()

  await dashboard.getByRole('button', { name: 'Add display' }).first().click()
  const dialog = dashboard.getByRole('dialog')
  await dialog.getByLabel('Pairing code').fill(code)
  await dialog.getByLabel(/^(Display )?name/i).fill('Chemistry lab')
  await dialog.getByRole('button', { name: 'Pair display' }).click()

  await expect(page.getByTestId('default-template').getByRole('heading')).toHaveText(
    'Chemistry lab',
  )
})

test('acceptance check 2: after 10 minutes a new code replaces the old one, which is refused', async ({
  openReceiver,
  server,
}) => {
  const page = await openReceiver()
  const oldCode = await readPairingCode(page)

  await setClockOffset(server.url, CODE_LIFETIME_MS)

  await expect.poll(() => readPairingCode(page)).not.toBe(oldCode)
  await expect(page.getByText(/New code in (10:00|9:\d\d)/)).toBeVisible()
  await expect(claimPairingCode(server.url, oldCode, 'Room 204')).rejects.toThrow(
    'pairing_code_expired',
  )
})

test('acceptance check 3: with no playlist the screen shows the room, the clock and "Ready to present"', async ({
  display,
}) => {
  const template = display.page.getByTestId('default-template')

  await expect(template.getByRole('heading')).toHaveText('Room 204')
  await expect(template.getByTestId('clock')).toContainText(/\d{1,2}:\d\d [AP]M/)
  await expect(template.getByText('Ready to present')).toBeVisible()
  await expect(template.getByRole('img', { name: 'Scan to present' })).toBeVisible()
  await expect(display.page.getByTestId('mirroring-code')).toHaveText(/^\d{4}$/)
})

test('pairing retries while the server is down, and shows a code once it is back', async ({
  openReceiver,
  server,
}) => {
  await server.stop()
  const page = await openReceiver()
  await expect(page.getByText("Can't reach the service. Retrying…")).toBeVisible()

  await server.start()

  await expect(page.getByTestId('pairing-code')).toBeVisible({ timeout: 60_000 })
})

test('pairing names a missing network as the cause', async ({ openReceiver }) => {
  const page = await openReceiver()
  await readPairingCode(page)

  await page.context().setOffline(true)

  await expect(page.getByText('This display has no network.')).toBeVisible()
})

test('a build with no server address asks for one, and pairs with it', async ({
  openReceiver,
  server,
}) => {
  const page = await openReceiver({ query: { server: '' } })
  const field = page.getByLabel('Server address')
  await expect(field).toBeFocused()

  await page.keyboard.type('not an address')
  await pressKeys(page, 'Enter')
  await expect(page.getByText('Enter an address like present.example.edu.')).toBeVisible()
  await field.fill(`${server.url}/dashboard`)
  await pressKeys(page, 'ArrowDown')
  await expect(getButton(page, 'Connect')).toBeFocused()
  await pressKeys(page, 'Enter')

  await pairDisplay(page, server.url)
  await expect(page.getByTestId('footer')).toContainText(new URL(server.url).host)
})

test('Back leaves the server address screen and keeps the code', async ({ openReceiver }) => {
  const page = await openReceiver()
  const code = await readPairingCode(page)
  await expect(getButton(page, 'Change server')).toBeFocused()
  await pressKeys(page, 'Enter')
  await expect(page.getByLabel('Server address')).toBeFocused()

  await pressKeys(page, 'Escape')

  await expect(getButton(page, 'Change server')).toBeFocused()
  expect(await readPairingCode(page)).toBe(code)
})

test('the screen is rescaled when the panel changes its resolution', async ({ openReceiver }) => {
  const page = await openReceiver()
  await readPairingCode(page)

  for (const viewport of [
    { width: 3840, height: 2160 },
    { width: 1024, height: 768 },
  ]) {
    await page.setViewportSize(viewport)
    await expect
      .poll(async () => Math.round((await page.getByTestId('pairing').boundingBox())?.width ?? 0))
      .toBe(viewport.width)
  }
})
