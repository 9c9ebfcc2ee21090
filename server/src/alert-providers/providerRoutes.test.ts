import { expect, it } from 'vitest'
import {
  linkWebhook,
  listLog,
  startAlertScenario,
  startWebhookScenario,
  syncAlerts,
} from '../../test/alertFixtures.js'
import { createCapXml } from '../../test/capXml.js'
import { startFeedSite } from '../../test/feedSite.js'
import { waitForEvent } from '../../test/sockets.js'

it('never shows or stores a webhook’s secret after creating it', async () => {
  const { server, administrator, webhook } = await startWebhookScenario()
  const reply = await administrator.request.get('/admin/alert-providers').expect(200)
  expect(reply.body).toMatchObject({ items: [{ minimumSeverity: 'minor', recipientCount: 1 }] })
  expect(reply.text).not.toContain(webhook.secret)
  expect(server.context.database.serialize().includes(webhook.secret)).toBe(false)
})

it('accepts only the new secret after a replacement', async () => {
  const { server, administrator, webhook } = await startWebhookScenario()
  const reply = await administrator.request
    .post(`/admin/alert-providers/${webhook.id}/secret`)
    .expect(200)
  const { secret } = reply.body as { secret: string }
  await webhook.post(createCapXml()).expect(401)
  await server.request
    .post(webhook.path)
    .auth(secret, { type: 'bearer' })
    .send(createCapXml())
    .expect(200)
})

it('keeps the secret when the settings change', async () => {
  const { administrator, webhook } = await startWebhookScenario()
  await administrator.request
    .put(`/admin/alert-providers/${webhook.id}`)
    .send({ name: 'Renamed', minimumSeverity: 'extreme' })
    .expect(200)
  expect(await webhook.send()).toMatchObject({ outcome: 'filtered' })
})

it('ends a provider’s alerts when it is removed, and keeps them in the history', async () => {
  const { server, administrator, display, webhook } = await startWebhookScenario()
  const { alertId } = await webhook.send()
  const received = waitForEvent(await server.connectDisplay(display), 'alert:cancel')

  await administrator.request.delete(`/admin/alert-providers/${webhook.id}`).expect(204)

  expect(await received).toEqual({ alertIds: [alertId] })
  expect(await syncAlerts(display)).toEqual([])
  const { body } = await administrator.request.get(`/admin/alerts/${alertId}`).expect(200)
  expect(body).toMatchObject({ sourceName: 'Safety system', endReason: 'provider_removed' })
})

it.each([
  ['http://', 'private network'],
  ['ftp://', 'https://'],
  ['http://user:password@', 'user name'],
])('refuses a loopback feed address that starts with %s', async (prefix, cause) => {
  const { administrator } = await startAlertScenario()
  const feed = { url: `${prefix}127.0.0.1:${(await startFeedSite()).port}/` }
  const { body } = await administrator.request
    .post('/admin/alert-providers')
    .send({ name: 'Feed', feed })
    .expect(400)
  expect(body).toMatchObject({
    error: { details: { fields: { 'feed.url': expect.stringContaining(cause) as string } } },
  })
})

it('logs every message with its outcome and reason, newest first', async () => {
  const { administrator, webhook } = await startWebhookScenario()
  await webhook.send({ status: 'Test' })
  await webhook.send()
  await webhook.send()
  await webhook.send({
    msgType: 'Cancel',
    identifier: 'cancel',
    referencedIdentifiers: ['alert-1', 'late'],
  })
  await webhook.send({ identifier: 'late' })

  expect(
    (await listLog(administrator)).map(({ outcome, reason }) => `${outcome}: ${reason}`),
  ).toEqual([
    'superseded: Its cancellation had already arrived.',
    'cancellation: It is a Cancel message. It ended “Storm warning”.',
    'duplicate: A message with this sender, identifier, sent time and type had already arrived.',
    'shown: It was sent to the displays.',
    'ignored: Messages with the status Test are never shown.',
  ])
})

it('filters the log by provider and outcome, within one organization', async () => {
  const scenario = await startWebhookScenario()
  const { server, administrator, webhook } = scenario
  await webhook.send()
  await webhook.send({ status: 'Test' })
  await (await linkWebhook(scenario)).send()

  const query = { providerId: webhook.id, outcome: 'shown' }
  expect(await listLog(administrator, query)).toMatchObject([query])
  expect(await listLog(server.createOrganization('Other').administrator, query)).toEqual([])
})
