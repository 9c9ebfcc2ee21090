import type { Page } from '@playwright/test'
import {
  getButton,
  getDialogButton,
  getDisplayLinks,
  installCamera,
  requestPairingCode,
  VIEWPORTS,
} from './helpers/dashboardFleet'
import { setClockOffset } from './support/devRoutes'
import { readPairingCode } from './support/displayPage'
import { expect, test } from './support/fixtures'

const QUIET_ZONE_PX = 20

test.use({ viewport: VIEWPORTS.narrow })

async function captureQrCode(receiver: Page): Promise<Buffer> {
  await readPairingCode(receiver)
  const boxes = await Promise.all(
    (await receiver.locator('svg').all()).map((svg) => svg.boundingBox()),
  )
  const [box] = boxes
    .filter((candidate) => candidate && Math.abs(candidate.width - candidate.height) < 1)
    .sort((first, second) => second.width - first.width)
  const sizePx = box.width + 2 * QUIET_ZONE_PX
  const clip = { x: box.x - QUIET_ZONE_PX, y: box.y - QUIET_ZONE_PX, width: sizePx, height: sizePx }
  return receiver.screenshot({ clip })
}

test('scanning the QR code on the TV pairs that display', async ({ dashboard, openReceiver }) => {
  const receiver = await openReceiver()
  await installCamera(dashboard, await captureQrCode(receiver))

  await getButton(dashboard, 'Add display').click()
  await getButton(dashboard, 'Scan').click()

  await expect(dashboard.getByLabel('Pairing code')).toHaveValue(await readPairingCode(receiver))
  await expect(dashboard.getByLabel('Name', { exact: true })).toBeFocused()
  await dashboard.keyboard.type('Library\n')
  await expect(receiver.getByText('Ready to present')).toBeVisible()
})

test('without a camera, Scan says to type the code', async ({ dashboard }) => {
  await getButton(dashboard, 'Add display').click()
  await getButton(dashboard, 'Scan').click()

  await expect(dashboard.getByText('The camera isn’t available')).toBeVisible()
})

test('Add another keeps the location and empties the rest', async ({ dashboard, server }) => {
  const code = await requestPairingCode(server.url)
  await getButton(dashboard, 'Add display').click()
  await dashboard
    .getByLabel('Pairing code')
    .fill(` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase())
  await dashboard.getByLabel('Name', { exact: true }).fill('Room 301')
  await dashboard.getByLabel('Location', { exact: true }).fill('East Wing')
  await getButton(dashboard, 'Pair display').click()

  await getButton(dashboard, 'Add another').click()

  await expect(dashboard.getByLabel('Location', { exact: true })).toHaveValue('East Wing')
  await expect(dashboard.getByLabel('Name', { exact: true })).toBeEmpty()
  await getDialogButton(dashboard, 'Cancel').click()
  await expect(getDisplayLinks(dashboard)).toHaveText(['Room 301'])
})

test('an expired code is refused beside its field, and the name stays', async ({
  dashboard,
  server,
}) => {
  const code = await requestPairingCode(server.url)
  await setClockOffset(server.url, 11 * 60_000)

  await getButton(dashboard, 'Add display').click()
  await dashboard.getByLabel('Pairing code').fill(code)
  await dashboard.getByLabel('Name', { exact: true }).fill('Room 301')
  await getButton(dashboard, 'Pair display').click()

  await expect(dashboard.getByLabel('Pairing code')).toHaveAccessibleDescription(/expired/)
  await expect(dashboard.getByLabel('Name', { exact: true })).toHaveValue('Room 301')
})

test('Replace device moves the record to the new TV and unpairs the old one', async ({
  dashboard,
  display,
  openReceiver,
}) => {
  const newReceiver = await openReceiver()
  await getDisplayLinks(dashboard).click()

  await getButton(dashboard, 'Replace device').click()
  await dashboard.getByLabel('Pairing code').fill(await readPairingCode(newReceiver))
  await getDialogButton(dashboard, 'Replace device').click()

  await expect(newReceiver.getByText(display.name).first()).toBeVisible()
  await expect(display.page.getByTestId('pairing-code')).toBeVisible()
})
