import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { unwrapResponse } from '@hallbeam/api-client'
import { ALERT_SCENE_GROUPS, SAVED_MESSAGE } from './helpers/alertScenes'
import { createDisplay, getButton, getDialogButton, VIEWPORTS } from './helpers/dashboardFleet'
import { expectNoAxeViolations } from './support/accessibility'
import { createAdminSession, DEMO_EMAILS } from './support/adminClient'
import { createCapXml, postToWebhook } from './support/capMessage'
import { signIn } from './support/dashboardPage'
import { getAlertProvider, setClockOffset, setSubscriptionStatus } from './support/devRoutes'
import { expect, test } from './support/fixtures'
import { startLocalSite } from './support/localSite'
import { SERVER_DIRECTORY } from './support/paths'

const SMALL_PHONE_VIEWPORT = { width: 375, height: 667 }
const YEAR_MS = 365 * 24 * 60 * 60 * 1000

test('a saved message takes two taps on a phone, with the subscription canceled', async ({
  server,
  admin,
  dashboard,
  display,
}) => {
  await createDisplay(server.url, admin, 'Unplugged display')
  await unwrapResponse(admin.client.POST('/admin/saved-alert-messages', { body: SAVED_MESSAGE }))
  await setSubscriptionStatus(server.url, 'canceled')
  await dashboard.setViewportSize(SMALL_PHONE_VIEWPORT)
  await dashboard.goto(`${server.url}/dashboard/alerts`)

  await dashboard.getByRole('button', { name: /^Lockdown/ }).click()
  await expect(dashboard.getByText('Silent, because of a keyword')).toBeVisible()
  await expect(getDialogButton(dashboard, 'Send alert now')).toBeInViewport({ ratio: 1 })
  await getDialogButton(dashboard, 'Send alert now').click()

  await expect(display.page.getByTestId('alert-overlay')).toContainText('Lockdown')
  await expect(dashboard.getByText('On 1 of 2 displays')).toBeVisible()
  await expect(dashboard.getByRole('row', { name: /Unplugged display/ })).toContainText('Offline')

  const download = dashboard.waitForEvent('download')
  await dashboard.getByRole('link', { name: 'Export CSV' }).click()
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Room 204,,Shown')

  await getButton(dashboard, 'End alert').click()
  await getDialogButton(dashboard, 'End alert').click()
  await expect(display.page.getByTestId('alert-overlay')).toBeHidden()
})

test('a written drill reaches the chosen display once, although the first reply is lost', async ({
  server,
  admin,
  dashboard,
  display,
}) => {
  await dashboard.goto(`${server.url}/dashboard/alerts/new?drill=1`)
  await dashboard.getByLabel('Headline').fill('<b>Fire</b> drill')
  await dashboard.getByRole('radio', { name: 'Some displays' }).check()
  await dashboard.getByRole('checkbox', { name: display.name }).check()
  await getButton(dashboard, 'Review and send').click()
  await dashboard.route('**/admin/alerts', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  })

  await getDialogButton(dashboard, 'Send drill now').click()
  await expect(dashboard.getByRole('dialog').getByRole('alert')).toContainText('Can’t reach')
  await getDialogButton(dashboard, 'Send drill now').click()

  await expect(dashboard.getByText('On 1 of 1 display')).toBeVisible()
  await expect(display.page.getByTestId('alert-overlay')).toContainText(/DRILL.*<b>Fire<\/b> drill/)
  expect((await unwrapResponse(admin.client.GET('/admin/alerts'))).totalCount).toBe(1)
})

test('an administrator saves a message that an alert sender then sends to their locations', async ({
  server,
  admin,
  dashboard,
}) => {
  const { items: users } = await unwrapResponse(admin.client.GET('/admin/users'))
  const [location] = users.find(({ email }) => email === DEMO_EMAILS.alertSender)?.locations ?? []
  await createDisplay(server.url, admin, 'Own room', location)
  await createDisplay(server.url, admin, 'Other room', 'Elsewhere')
  await dashboard.goto(`${server.url}/dashboard/alerts/messages`)
  await getButton(dashboard, 'Add message').click()
  await dashboard.getByLabel('Headline').fill('Gas leak')
  await getDialogButton(dashboard, 'Save message').click()
  await expect(dashboard.getByRole('row', { name: /Gas leak/ })).toBeVisible()

  await dashboard.context().clearCookies()
  await signIn(dashboard, server.url, DEMO_EMAILS.alertSender)
  await dashboard.getByRole('button', { name: /^Gas leak/ }).click()
  await getDialogButton(dashboard, 'Send alert now').click()

  await expect(dashboard.getByRole('row', { name: /Own room/ })).toBeVisible()
  await expect(dashboard.getByText('On 0 of 1 display')).toBeVisible()
})

test('a webhook that is linked in the dashboard delivers and is logged', async ({
  server,
  dashboard,
  display,
}) => {
  await dashboard.goto(`${server.url}/dashboard/alerts/providers`)
  await getButton(dashboard, 'Link provider').click()
  await dashboard.getByLabel('Name', { exact: true }).fill('Safety system')
  await getDialogButton(dashboard, 'Link provider').click()
  const webhookUrl = await dashboard.getByLabel('Webhook address').inputValue()
  const token = await dashboard.getByLabel('Secret').inputValue()
  await getDialogButton(dashboard, 'Done').click()

  await postToWebhook({ webhookUrl, token }, { headline: 'Hail storm' })

  await expect(display.page.getByTestId('alert-overlay')).toContainText('Hail storm')
  await dashboard.getByRole('link', { name: 'View log' }).click()
  await expect(dashboard.getByRole('row', { name: /Hail storm/ })).toContainText('Shown')
})

test('a polled feed delivers, and raises a banner on other pages when it keeps failing', async ({
  server,
  dashboard,
  display,
}) => {
  const xml = createCapXml({ headline: 'Flood warning' })
  const site = await startLocalSite((_request, response) => response.end(xml))
  await dashboard.goto(`${server.url}/dashboard/alerts/providers`)
  await getButton(dashboard, 'Link provider').click()
  await dashboard.getByLabel('Name', { exact: true }).fill('Weather')
  await dashboard.getByRole('radio', { name: 'Polled feed' }).check()
  await expect(dashboard.getByLabel('Severity to show')).toHaveValue('severe')
  await dashboard.getByLabel('Feed address').fill(site.url)
  await getDialogButton(dashboard, 'Link provider').click()
  await expect(display.page.getByTestId('alert-overlay')).toContainText('Flood warning')

  site.stop()
  for (let pollIndex = 0; pollIndex < 3; pollIndex += 1) {
    await Promise.all([
      dashboard.waitForResponse('**/poll'),
      getButton(dashboard, 'Check now').click(),
    ])
  }

  await dashboard.getByRole('link', { name: 'Playlists' }).click()
  await expect(dashboard.getByText('“Weather” has been failing')).toBeVisible()
  await expect(display.page.getByTestId('alert-overlay')).toBeVisible()
})

test('the sample alert shows at any date', async ({ server }) => {
  const { webhookUrl, token } = await getAlertProvider(server.url)
  const body = await readFile(join(SERVER_DIRECTORY, 'dev/sample-alert.xml'), 'utf8')
  await setClockOffset(server.url, 5 * YEAR_MS)
  await fetch(webhookUrl, { method: 'POST', headers: { Authorization: `Bearer ${token}` }, body })

  const { client } = await createAdminSession(server.url)
  expect(await unwrapResponse(client.GET('/admin/alerts'))).toMatchObject({
    items: [{ status: 'active' }],
  })
})

test.describe(() => {
  test.use({ serverOptions: { entry: 'dev', environment: { DEMO_CONTENT: '0' } } })

  test('killing the server right after it acknowledges an alert loses nothing', async ({
    server,
    admin,
  }) => {
    const provider = await getAlertProvider(server.url)
    const listOpenHeadlines = async (): Promise<string[]> => {
      const params = { query: { state: 'open' as const } }
      return (await unwrapResponse(admin.client.GET('/admin/alerts', { params }))).items.map(
        ({ headline }) => headline,
      )
    }

    await postToWebhook(provider, { identifier: 'storm', headline: 'Hail storm' })
    await server.stop('SIGKILL')
    await server.start()
    expect(await listOpenHeadlines()).toEqual(['Hail storm'])

    await postToWebhook(provider, { msgType: 'Cancel', referencedIdentifier: 'storm' })
    await server.stop('SIGKILL')
    await server.start()
    expect(await listOpenHeadlines()).toEqual([])
  })
})

for (const { name, serverOptions, showScenes } of ALERT_SCENE_GROUPS) {
  test.describe(() => {
    test.use({ viewport: VIEWPORTS.narrow, serverOptions })

    test(`the Alerts pages pass axe and fit a phone: ${name}`, async ({
      dashboard: page,
      server,
      admin,
    }) => {
      async function inspect(): Promise<void> {
        await expectNoAxeViolations(page)
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
          VIEWPORTS.narrow.width,
        )
      }
      await showScenes({ page, serverUrl: server.url, admin, inspect })
    })
  })
}
