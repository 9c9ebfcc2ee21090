import type { Test } from 'supertest'
import type { LogEntry, MessageResult, Provider } from '../src/alert-providers/providerSchemas.js'
import type { Alert } from '../src/alerts/alertSchemas.js'
import type { DisplayAlert } from '../src/alerts/displayAlertSchemas.js'
import { createCapXml, type CapOptions } from './capXml.js'
import {
  startTestServer,
  type TestDisplay,
  type TestOrganization,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from './testServer.js'

export const MANUAL_ALERT = {
  severity: 'extreme',
  headline: 'Leave the building',
  target: { kind: 'all' },
}

export interface AlertScenario {
  server: TestServer
  organization: TestOrganization
  administrator: TestUser
  /** Paired as "Room 204" in the location "North". */
  display: TestDisplay
}

export interface TestWebhook {
  id: string
  path: string
  secret: string
  post(body: string | Buffer, contentType?: string): Test
  /** Posts one CAP message, expects a 200, and returns what became of it. */
  send(options?: CapOptions): Promise<MessageResult>
}

export async function startAlertScenario(options?: TestServerOptions): Promise<AlertScenario> {
  const server = await startTestServer(options)
  const organization = server.createOrganization()
  const display = await server.pairDisplay(organization, { location: 'North' })
  return { server, organization, administrator: organization.administrator, display }
}

export async function startWebhookScenario(
  providerSettings: object = {},
): Promise<AlertScenario & { webhook: TestWebhook }> {
  const scenario = await startAlertScenario()
  return { ...scenario, webhook: await linkWebhook(scenario, providerSettings) }
}

export async function linkWebhook(
  { server, administrator }: Pick<AlertScenario, 'server' | 'administrator'>,
  settings: object = {},
): Promise<TestWebhook> {
  const reply = await administrator.request
    .post('/admin/alert-providers')
    .send({ name: 'Safety system', ...settings })
    .expect(201)
  const { provider, secret } = reply.body as { provider: Provider; secret: string }
  const path = new URL(provider.webhookUrl ?? '').pathname
  const post: TestWebhook['post'] = (body, contentType = 'application/cap+xml') =>
    server.request.post(path).auth(secret, { type: 'bearer' }).type(contentType).send(body)

  async function send(options?: CapOptions): Promise<MessageResult> {
    const { body } = await post(createCapXml(options)).expect(200)
    return (body as { results: [MessageResult] }).results[0]
  }
  return { id: provider.id, path, secret, post, send }
}

export async function sendAlert(user: TestUser, overrides: object = {}): Promise<Alert> {
  const reply = await user.request
    .post('/admin/alerts')
    .send({ ...MANUAL_ALERT, ...overrides })
    .expect(201)
  return reply.body as Alert
}

export async function syncAlerts(display: TestDisplay): Promise<DisplayAlert[]> {
  const reply = await display.request.get('/display/sync').expect(200)
  return (reply.body as { activeAlerts: DisplayAlert[] }).activeAlerts
}

export async function syncHeadlines(display: TestDisplay): Promise<string[]> {
  return (await syncAlerts(display)).map(({ headline }) => headline).sort()
}

export async function listLog(user: TestUser, query: object = {}): Promise<LogEntry[]> {
  const reply = await user.request.get('/admin/alert-log').query(query).expect(200)
  return (reply.body as { items: LogEntry[] }).items
}
