import type { Page } from '@playwright/test'
import { getDisplayRecord } from './helpers/displayRecord'
import { openDiagnostics, unpairFromDiagnostics } from './helpers/remote'
import { postCapMessage } from './support/capMessage'
import { setClockOffset, setSubscriptionStatus } from './support/devRoutes'
import { pairDisplay, readPairingCode } from './support/displayPage'
import { expect, test } from './support/fixtures'

const BLOCKED_MESSAGE = "This display's subscription is inactive. Contact your administrator."
const DAY_MS = 86_400_000
const RECONNECT_DEADLINE_MS = 60_000

function listStoredKeys(page: Page): Promise<string[]> {
  return page.evaluate(() => Object.keys(localStorage).sort())
}

async function requestSyncStatus(serverUrl: string, credential: string): Promise<number> {
  const headers = { Authorization: `Bearer ${credential}` }
  return (await fetch(`${serverUrl}/display/sync`, { headers })).status
}

function readCredential(page: Page): Promise<string> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('secure.pairing') ?? '{}').credential)
}

test('acceptance check 11: a canceled subscription blocks the display, and an alert still appears', async ({
  display: { page },
  server,
}) => {
  await setSubscriptionStatus(server.url, 'canceled')
  await expect(page.getByText(BLOCKED_MESSAGE)).toBeVisible()
  await expect(page.getByText('Ready to present')).toBeHidden()

  await postCapMessage(server.url, { headline: 'Tornado warning' })

  await expect(page.getByTestId('alert-overlay')).toContainText('Tornado warning')
})

test('acceptance check 12: unpairing in Diagnostics clears the cache and shows a new code', async ({
  display: { page },
  server,
}) => {
  const credential = await readCredential(page)
  expect(await listStoredKeys(page)).toContain('displayCache')
  await openDiagnostics(page)

  await unpairFromDiagnostics(page)

  expect(await readPairingCode(page)).toHaveLength(6)
  await expect.poll(() => listStoredKeys(page)).toEqual(['clock', 'deviceId'])
  expect(await requestSyncStatus(server.url, credential)).toBe(401)
})

test('unpairing offline revokes the credential once the network is back', async ({
  display: { page },
  server,
}) => {
  const credential = await readCredential(page)
  await page.context().setOffline(true)
  await openDiagnostics(page)
  await unpairFromDiagnostics(page)
  await expect(page.getByText("Can't reach the service. Retrying…")).toBeVisible()
  expect(await requestSyncStatus(server.url, credential)).toBe(200)

  await page.context().setOffline(false)

  await expect
    .poll(() => requestSyncStatus(server.url, credential), { timeout: RECONNECT_DEADLINE_MS })
    .toBe(401)
})

test('a display unpaired in the dashboard says so, and can be paired again', async ({
  admin,
  display: { page, displayId },
  server,
}) => {
  await getDisplayRecord(admin, displayId).unpair()

  await expect(page.getByText('This display was removed in the dashboard.')).toBeVisible()
  await pairDisplay(page, server.url, 'Art studio')
  await expect(page.getByRole('heading', { name: 'Art studio' })).toBeVisible()
})

test('past due keeps service for 7 days, and payment ends the block', async ({
  admin,
  display: { page, displayId },
  server,
}) => {
  await setSubscriptionStatus(server.url, 'past_due')
  await getDisplayRecord(admin, displayId).update({ name: 'Still in service' })
  await expect(page.getByRole('heading', { name: 'Still in service' })).toBeVisible()

  await setClockOffset(server.url, 7 * DAY_MS + 1000)
  await page.reload()
  await expect(page.getByText(BLOCKED_MESSAGE)).toBeVisible()

  await setSubscriptionStatus(server.url, 'active')
  await expect(page.getByText('Ready to present')).toBeVisible()
})

test("the dashboard's settings reach the screen at once", async ({
  admin,
  display: { page, displayId },
}) => {
  const record = getDisplayRecord(admin, displayId)

  await record.update({ location: 'North wing', wifiName: 'Staff-5G' })
  await expect(page.getByTestId('footer')).toContainText('Staff-5G')
  await expect(page.getByText('North wing')).toBeVisible()

  await record.update({ showFooter: false })
  await expect(page.getByTestId('footer')).toBeHidden()
})

test('a restart command restarts the app, which reports its start', async ({
  admin,
  display: { page, displayId },
}) => {
  const record = getDisplayRecord(admin, displayId)
  await expect.poll(async () => (await record.read()).isConnected).toBe(true)

  await Promise.all([page.waitForEvent('load'), record.sendCommand('restart')])

  await expect(page.getByText('Ready to present')).toBeVisible()
  await expect.poll(record.listLogMessages).toContainEqual(expect.stringContaining('app_started'))
})

test.describe('with a server that keeps its data', () => {
  test.use({ serverOptions: { entry: 'dev' } })

  test('the display starts from its cache, and is seen again within 60 s of a reconnect', async ({
    admin,
    display: { page, displayId },
    server,
  }) => {
    await server.stop()
    await page.reload()
    await expect(page.getByRole('heading', { name: 'Room 204' })).toBeVisible()
    await expect(page.getByTestId('footer')).toContainText('Alerts unavailable')
    const offlineAtMs = Date.now()

    await server.start()

    const record = getDisplayRecord(admin, displayId)
    await expect
      .poll(async () => Date.parse((await record.read()).lastSeenAt), {
        timeout: RECONNECT_DEADLINE_MS,
      })
      .toBeGreaterThan(offlineAtMs)
    await expect(page.getByTestId('footer')).not.toContainText('Alerts unavailable')
  })
})
