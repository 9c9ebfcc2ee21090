import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { sendAlert, startWebhookScenario, syncAlerts } from '../../test/alertFixtures.js'
import {
  createSessionReport,
  requestPairingCode,
  startPairedServer,
  uploadReports,
} from '../../test/fleet.js'
import { DAY_MS, HOUR_MS, toIsoTime } from '../platform/clock.js'
import { pruneExpiredRows } from './retentionModule.js'

it.each([
  ['pairing_codes', 7],
  ['display_logs', 30],
  ['user_sessions', 30],
  ['mirror_sessions', 400],
  ['audit_entries', 730],
])('keeps %s for %i days', async (table, retentionDays) => {
  const { server, display } = await startPairedServer()
  const { database } = server.context
  const now = server.clock.now()
  const event = { type: 'app_event', id: randomUUID(), occurredAt: toIsoTime(now), name: 'started' }
  await uploadReports(display, [event, createSessionReport(now - HOUR_MS / 2)])
  const countRows = () => database.prepare(`SELECT count(*) FROM ${table}`).pluck().get()

  await pruneExpiredRows(database, now + retentionDays * DAY_MS - HOUR_MS)
  expect(countRows()).toBe(1)
  await pruneExpiredRows(database, now + retentionDays * DAY_MS + HOUR_MS)
  expect(countRows()).toBe(0)
})

it('keeps no pairing code that expired unclaimed', async () => {
  const { server } = await startPairedServer()
  const { database } = server.context
  const { code } = await requestPairingCode(server)
  await pruneExpiredRows(database, server.clock.now() + 2 * HOUR_MS)
  expect(database.prepare('SELECT code FROM pairing_codes').pluck().all()).not.toContain(code)
})

it('prunes every old alert, but not one in force or the means to cancel it', async () => {
  const { server, administrator, display, webhook } = await startWebhookScenario()
  const { database } = server.context
  await webhook.send({ info: { expires: '2040-01-01T00:00:00Z' } })
  await webhook.send({ identifier: 'expired' })
  await sendAlert(administrator)
  server.clock.advance(401 * DAY_MS)

  await pruneExpiredRows(database, server.clock.now())

  expect(database.prepare('SELECT count(*) FROM alerts').pluck().get()).toBe(1)
  expect(database.prepare('SELECT count(*) FROM cap_messages').pluck().get()).toBe(1)
  await webhook.send({ msgType: 'Cancel' })
  expect(await syncAlerts(display)).toEqual([])
})

it('drops old report receipts once the display has moved on', async () => {
  const { server, display } = await startPairedServer()
  await uploadReports(display, [createSessionReport(server.clock.now())])
  server.clock.advance(8 * DAY_MS)
  const report = createSessionReport(server.clock.now())
  await uploadReports(display, [report])
  const receipts = server.context.database.prepare('SELECT report_id FROM report_receipts').pluck()
  expect(receipts.all()).toEqual([report.id])
})
