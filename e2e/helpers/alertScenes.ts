import { randomUUID } from 'node:crypto'
import { createApiClient, type Schemas, unwrapResponse } from '@hallbeam/api-client'
import type { Page } from '@playwright/test'
import { provisionFleet } from '../../benchmarks/fleet/provisionFleet'
import { type AdminSession, DEMO_EMAILS } from '../support/adminClient'
import { postCapMessage } from '../support/capMessage'
import { signIn } from '../support/dashboardPage'
import { getAlertProvider } from '../support/devRoutes'
import { startLocalSite } from '../support/localSite'
import { getButton, getDialogButton } from './dashboardFleet'

const LONGEST_HEADLINE =
  'The tsunami warning continues in effect for the coastal areas from the northern county line to the southern harbor entrance, including every bay and river mouth'
const ALERT_REQUEST_PATTERN = /\/admin\/(alerts|saved-alert-messages)/

export const SAVED_MESSAGE: Schemas['AlertMessage'] = {
  severity: 'extreme',
  headline: 'Lockdown',
  instruction: 'Secure the door, switch off the lights and stay quiet.',
}

interface AlertSceneContext {
  page: Page
  serverUrl: string
  admin: AdminSession
  /** Called with the name of each state once it is on screen. */
  inspect(name: string): Promise<void>
}

async function openAlerts(
  { page, serverUrl }: AlertSceneContext,
  path: string,
  text: string | RegExp,
): Promise<void> {
  await page.goto(`${serverUrl}/dashboard/alerts${path}`)
  await page.getByRole('main').getByText(text).filter({ visible: true }).first().waitFor()
}

function sendAlert(
  admin: AdminSession,
  overrides: Partial<Schemas['ManualAlert']>,
): Promise<Schemas['Alert']> {
  const body = { ...SAVED_MESSAGE, target: { kind: 'all' as const }, ...overrides }
  return unwrapResponse(admin.client.POST('/admin/alerts', { body }))
}

async function reportShown(serverUrl: string, credential: string, alertId: string): Promise<void> {
  const client = createApiClient({
    baseUrl: serverUrl,
    headers: { Authorization: `Bearer ${credential}` },
  })
  const report = {
    id: randomUUID(),
    type: 'alert_shown' as const,
    alertId,
    occurredAt: new Date().toISOString(),
  }
  await unwrapResponse(client.POST('/display/status', { body: { reports: [report] } }))
}

async function showEmptyStates(context: AlertSceneContext): Promise<void> {
  const { page, inspect } = context
  for (const [name, path, text] of [
    ['overview', '', 'No past alerts'],
    ['messages', '/messages', 'No saved messages'],
    ['providers', '/providers', 'No provider is linked'],
    ['log', '/log', 'No messages yet'],
  ] as const) {
    await openAlerts(context, path, text)
    await inspect(`${name}-empty`)
  }
  await openAlerts(context, `/${randomUUID()}`, 'We couldn’t find that')
  await inspect('not-found')

  await page.route(ALERT_REQUEST_PATTERN, () => {})
  await openAlerts(context, '', 'History')
  await inspect('overview-loading')
  await page.route(ALERT_REQUEST_PATTERN, (route) => route.abort())
  await openAlerts(context, '', 'We’ll keep trying')
  await inspect('overview-offline')
}

async function showSending(context: AlertSceneContext): Promise<void> {
  const { page, inspect } = context
  await openAlerts(context, '', 'Lockdown')
  await page.getByRole('button', { name: /^Lockdown/ }).click()
  await page
    .getByRole('dialog')
    .getByText(/\d paired/)
    .waitFor()
  await inspect('confirmation')

  await openAlerts(context, '/new?drill=1', 'Lockdown')
  await page.getByRole('radio', { name: 'Some locations' }).check()
  await page.getByRole('checkbox', { name: 'Athletics' }).check()
  await getButton(page, 'Review and send').click()
  await page.getByText('Fill this in.').waitFor()
  await inspect('new-invalid')
  await page.getByLabel('Headline').fill('Fire drill')
  await page
    .getByLabel('What to do')
    .fill('Leave by the nearest exit and go to your assembly point.')
  await inspect('new-drill')
  await getButton(page, 'Review and send').click()
  await page.route('**/admin/alerts', (route) => route.abort())
  await getDialogButton(page, 'Send drill now').click()
  await page.getByRole('dialog').getByRole('alert').waitFor()
  await inspect('confirmation-failed')

  page.once('dialog', (dialog) => void dialog.accept())
  await openAlerts(context, '/messages', 'Lockdown')
  await inspect('messages')
  await getButton(page, 'Edit Lockdown').click()
  await inspect('message-editor')
}

async function showDelivery(context: AlertSceneContext): Promise<void> {
  const { page, serverUrl, admin, inspect } = context
  const members = await provisionFleet(serverUrl, 12)
  await unwrapResponse(admin.client.POST('/admin/saved-alert-messages', { body: SAVED_MESSAGE }))
  const drill = await sendAlert(admin, { headline: 'Fire drill', isExercise: true })
  await Promise.all(members.map(({ credential }) => reportShown(serverUrl, credential, drill.id)))
  await unwrapResponse(
    admin.client.POST('/admin/alerts/{alertId}/end', { params: { path: { alertId: drill.id } } }),
  )
  const alert = await sendAlert(admin, {
    headline: 'Tornado warning. Take shelter now.',
    instruction:
      'Move to an interior hallway on the lowest floor. Stay away from windows and glass doors.',
  })
  for (const { credential } of members.slice(2)) await reportShown(serverUrl, credential, alert.id)

  await openAlerts(context, '', 'On 10 of 12 displays')
  await inspect('overview')
  await openAlerts(context, `/${alert.id}`, 'Typical delay')
  await inspect('delivery')
  await getButton(page, 'End alert').click()
  await inspect('end-confirmation')

  const description = 'Waves may continue for many hours after the first one arrives. '.repeat(20)
  const longAlert = await sendAlert(admin, {
    severity: 'moderate',
    headline: LONGEST_HEADLINE,
    description,
  })
  await openAlerts(context, `/${longAlert.id}`, 'Offline')
  await inspect('delivery-longest-text')
  await page.context().clearCookies()
  await signIn(page, serverUrl, DEMO_EMAILS.alertSender)
  await openAlerts(context, '', LONGEST_HEADLINE)
  await inspect('overview-alert-sender')
}

async function showProviders(context: AlertSceneContext): Promise<void> {
  const { page, serverUrl, admin, inspect } = context
  const { webhookUrl, token } = await getAlertProvider(serverUrl)
  await postCapMessage(serverUrl, { identifier: 'storm' })
  await postCapMessage(serverUrl, { msgType: 'Cancel', referencedIdentifier: 'storm' })
  await fetch(webhookUrl, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
    body: '{"headline": "Storm"}',
  })
  const site = await startLocalSite((_request, response) => response.writeHead(503).end())
  try {
    const body = { name: 'Weather service', feed: { url: `${site.url}/alerts.atom` } }
    const { provider } = await unwrapResponse(admin.client.POST('/admin/alert-providers', { body }))
    const params = { path: { providerId: provider.id } }
    for (let pollIndex = 0; pollIndex < 3; pollIndex += 1) {
      await unwrapResponse(
        admin.client.POST('/admin/alert-providers/{providerId}/poll', { params }),
      )
    }

    await openAlerts(context, '/log', 'Feed check')
    await inspect('log')
    await getButton(page.getByRole('row', { name: /Refused/ }), 'Details').click()
    await inspect('log-entry')
    await openAlerts(context, '/providers', 'Failing since')
    await inspect('providers')
    await getButton(page, 'Link provider').click()
    await page.getByLabel('Name', { exact: true }).fill('County emergency management')
    await page.getByRole('radio', { name: 'Polled feed' }).check()
    await inspect('link-feed')
    await page.getByRole('radio', { name: 'Webhook' }).check()
    await getDialogButton(page, 'Link provider').click()
    await page.getByLabel('Secret').waitFor()
    await inspect('webhook-secret')
  } finally {
    site.stop()
  }
}

/** Every state of the Alerts pages, for the screenshots and the accessibility test. */
export const ALERT_SCENE_GROUPS = [
  { name: 'empty and failing pages', hasDemoContent: false, showScenes: showEmptyStates },
  { name: 'sending', hasDemoContent: true, showScenes: showSending },
  { name: 'delivery', hasDemoContent: false, showScenes: showDelivery },
  { name: 'providers', hasDemoContent: true, showScenes: showProviders },
].map(({ hasDemoContent, ...group }) => ({
  ...group,
  serverOptions: { environment: { DEMO_CONTENT: hasDemoContent ? '1' : '' } },
}))
