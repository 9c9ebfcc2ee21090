import { getDisplayRecord } from './helpers/displayRecord'
import {
  DEMO_ADMIN_PIN,
  enterPinWithDirectionPad,
  getButton,
  openDiagnostics,
  openPinPad,
  pressKeys,
} from './helpers/remote'
import { postCapMessage } from './support/capMessage'
import { setSubscriptionStatus } from './support/devRoutes'
import { readMirroringCode } from './support/displayPage'
import { expect, test } from './support/fixtures'

test('the D-pad alone opens Diagnostics, runs each action and exits', async ({
  admin,
  display: { page, displayId },
}) => {
  await openPinPad(page, 'Enter')
  await enterPinWithDirectionPad(page, DEMO_ADMIN_PIN)
  await expect(getButton(page, 'Resync now')).toBeFocused()
  const record = getDisplayRecord(admin, displayId)
  await expect(page.getByTestId('diagnostics')).toContainText((await record.read()).deviceId)

  await pressKeys(page, 'Enter')
  await expect(page.getByText('Up to date')).toBeVisible()
  await pressKeys(page, 'ArrowRight', 'Enter')
  await expect(page.getByText('Logs sent')).toBeVisible()
  expect(await record.listLogMessages()).toContain('Realtime connected')

  await pressKeys(page, 'ArrowRight', 'ArrowRight', 'Enter')
  await expect(getButton(page, 'Keep paired')).toBeFocused()
  await pressKeys(page, 'Enter')
  await expect(getButton(page, 'Resync now')).toBeFocused()
  await pressKeys(page, 'ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowRight', 'Enter')
  await expect(page.getByTestId('diagnostics')).toBeHidden()
  await expect(page.getByText('Ready to present')).toBeVisible()
})

test('five wrong PINs delay the next try, also after a restart', async ({ display: { page } }) => {
  await openPinPad(page)
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await pressKeys(page, ...'111111')
    await expect(page.getByRole('status', { name: '0 digits entered' })).toBeVisible()
  }
  await expect(page.getByText('Too many wrong tries.')).toBeVisible()

  await page.reload()
  await page.getByText('Ready to present').waitFor()
  await openPinPad(page)

  await expect(page.getByText('Too many wrong tries.')).toBeVisible()
})

test('Diagnostics opens from Blocked, and Back returns there', async ({
  display: { page },
  server,
}) => {
  await setSubscriptionStatus(server.url, 'canceled')
  await page.getByTestId('blocked').waitFor()

  await openDiagnostics(page)
  await expect(page.getByTestId('diagnostics')).toContainText('Canceled')
  await pressKeys(page, 'Escape')

  await expect(page.getByTestId('diagnostics')).toBeHidden()
  await expect(page.getByTestId('blocked')).toBeVisible()
})

test('an alert covers Diagnostics and takes the remote from it', async ({
  display: { page },
  server,
}) => {
  await openDiagnostics(page)

  await postCapMessage(server.url, { identifier: 'storm' })
  await expect(page.getByTestId('alert-overlay')).toBeVisible()
  await expect(getButton(page, 'Resync now')).not.toBeFocused()
  await pressKeys(page, 'Escape')
  await postCapMessage(server.url, { msgType: 'Cancel', referencedIdentifier: 'storm' })

  await expect(getButton(page, 'Resync now')).toBeFocused()
})

test('OK shows the code while the footer is hidden, and Back hides it', async ({
  admin,
  display: { page, displayId },
}) => {
  const code = await readMirroringCode(page)
  await getDisplayRecord(admin, displayId).update({ showFooter: false })
  await expect(page.getByTestId('mirroring-code')).toBeHidden()

  await pressKeys(page, 'Enter')
  await expect(page.getByRole('dialog', { name: 'Connection details' })).toContainText(code)
  await pressKeys(page, 'Escape')

  await expect(page.getByTestId('mirroring-code')).toBeHidden()
})
