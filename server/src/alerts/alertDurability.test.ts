import { expect, it, vi } from 'vitest'
import {
  linkWebhook,
  MANUAL_ALERT,
  startAlertScenario,
  startWebhookScenario,
  syncAlerts,
  syncHeadlines,
} from '../../test/alertFixtures.js'
import { createCapXml } from '../../test/capXml.js'
import { waitForEvent } from '../../test/sockets.js'
import { HOUR_MS } from '../platform/clock.js'

it('refuses alerts on a full disk without sending them, and accepts the retry', async () => {
  const { server, administrator, display, webhook } = await startWebhookScenario()
  const { database, displayGateway } = server.context
  const emitSpy = vi.spyOn(displayGateway, 'emitToOrganization')
  // Longer than a page, so that storing it must grow the database.
  const description = '嵐'.repeat(4_000)
  const xml = createCapXml({ info: { description } })
  database.pragma('max_page_count = 1')

  await webhook.post(xml).expect(503).expect('Retry-After', /^\d+$/)
  await administrator.request
    .post('/admin/alerts')
    .send({ ...MANUAL_ALERT, description })
    .expect(503)
  expect(emitSpy).not.toHaveBeenCalled()

  database.pragma('max_page_count = 1000000')
  await webhook.post(xml).expect(200)
  expect(await syncHeadlines(display)).toEqual(['Storm warning'])
})

it('remembers an early cancellation and a scheduled alert across a restart', async () => {
  const scenario = await startAlertScenario({ isOnDisk: true })
  const { server, display } = scenario
  const webhook = await linkWebhook(scenario)
  await webhook.send({ msgType: 'Cancel', identifier: 'cancel', referencedIdentifiers: ['late'] })
  const { alertId } = await webhook.send({ info: { effective: server.clock.now() + HOUR_MS } })

  await server.restart()
  const received = waitForEvent(await server.connectDisplay(display), 'alert:new')
  await webhook.send({ identifier: 'late' })
  server.clock.advance(HOUR_MS)

  expect(await received).toMatchObject({ alert: { id: alertId } })
  expect(await syncAlerts(display)).toHaveLength(1)
})
