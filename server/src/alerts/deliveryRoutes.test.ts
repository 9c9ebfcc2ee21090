import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { sendAlert, startAlertScenario } from '../../test/alertFixtures.js'
import type { TestDisplay, TestUser } from '../../test/testServer.js'
import { SECOND_MS, toIsoTime } from '../platform/clock.js'

async function reportShown(
  display: TestDisplay,
  alertId: string,
  occurredAt: number,
): Promise<void> {
  const report = {
    id: randomUUID(),
    type: 'alert_shown',
    alertId,
    occurredAt: toIsoTime(occurredAt),
  }
  const { ok } = await display.request.post('/display/status').send({ reports: [report] })
  expect(ok).toBe(true)
}

async function getJson(user: TestUser, path: string): Promise<unknown> {
  return (await user.request.get(`/admin/alerts/${path}`).expect(200)).body as unknown
}

it('lists the missing displays first, and how long the others took', async () => {
  const { server, organization, administrator, display } = await startAlertScenario()
  await server.pairDisplay(organization, { name: 'Gym' })
  const { id } = await sendAlert(administrator)
  const shownAt = server.clock.now() + 240
  server.clock.advance(3 * SECOND_MS)

  await reportShown(display, id, shownAt)

  expect(await getJson(administrator, id)).toMatchObject({ shownCount: 1, recipientCount: 2 })
  expect(await getJson(administrator, `${id}/deliveries`)).toMatchObject({
    items: [
      { displayName: 'Gym', shownAt: null, latencyMs: null, isConnected: false },
      { displayName: 'Room 204', location: 'North', shownAt: toIsoTime(shownAt), latencyMs: 240 },
    ],
    medianLatencyMs: 240,
    maxLatencyMs: 240,
  })
  expect(await getJson(administrator, `${id}/deliveries?state=missing`)).toMatchObject({
    items: [{ displayName: 'Gym' }],
    totalCount: 1,
  })
})

it('counts only a display’s first report', async () => {
  const { server, administrator, display } = await startAlertScenario()
  const { id } = await sendAlert(administrator)
  await reportShown(display, id, server.clock.now())
  server.clock.advance(SECOND_MS)
  await reportShown(display, id, server.clock.now())
  expect(await getJson(administrator, id)).toMatchObject({ shownCount: 1, recipientCount: 1 })
  expect(await getJson(administrator, `${id}/deliveries`)).toMatchObject({ maxLatencyMs: 0 })
})

it.each(['1970-01-01', '2040-01-01'])(
  'uses the time of receipt for a display whose clock says %s',
  async (date) => {
    const { server, administrator, display } = await startAlertScenario()
    const { id } = await sendAlert(administrator)
    server.clock.advance(2 * SECOND_MS)
    await reportShown(display, id, Date.parse(date))
    expect(await getJson(administrator, `${id}/deliveries`)).toMatchObject({ maxLatencyMs: 2000 })
  },
)

it('adds a display that was paired during the alert', async () => {
  const { server, organization, administrator } = await startAlertScenario()
  const { id } = await sendAlert(administrator)
  await reportShown(await server.pairDisplay(organization, { name: 'Gym' }), id, server.clock.now())
  expect(await getJson(administrator, id)).toMatchObject({ shownCount: 1, recipientCount: 2 })
})

it('ignores a report from another organization, and one for an unknown alert', async () => {
  const { server, administrator, display } = await startAlertScenario()
  const { id } = await sendAlert(administrator)
  await reportShown(
    await server.pairDisplay(server.createOrganization('Other')),
    id,
    server.clock.now(),
  )
  await reportShown(display, 'unknown', server.clock.now())
  expect(await getJson(administrator, id)).toMatchObject({ shownCount: 0, recipientCount: 1 })
})

it('keeps the proof after the display is removed', async () => {
  const { server, administrator, display } = await startAlertScenario()
  const { id } = await sendAlert(administrator)
  await reportShown(display, id, server.clock.now())
  await administrator.request.delete(`/admin/displays/${display.id}`).expect(204)
  expect(await getJson(administrator, `${id}/deliveries`)).toMatchObject({
    items: [{ displayName: 'Room 204', latencyMs: 0 }],
  })
})

it('exports CSV in which names stay text', async () => {
  const { server, organization, administrator, display } = await startAlertScenario()
  const missingDisplay = await server.pairDisplay(organization, { name: '=SUM(A1), "Gym"' })
  const { id } = await sendAlert(administrator, { isExercise: true })
  await reportShown(display, id, server.clock.now())

  const reply = await administrator.request
    .get(`/admin/alerts/${id}/deliveries.csv`)
    .expect('Content-Type', /text\/csv/)

  const prefix = 'Leave the building,Yes,2027-03-01T12:00:00.000Z'
  expect(reply.text.trim().split('\r\n')).toEqual([
    'Alert,Drill,Started at,Display,Location,Result,Shown at,Delay (ms),Display ID',
    `${prefix},"'=SUM(A1), ""Gym""",,Not confirmed,,,${missingDisplay.id}`,
    `${prefix},Room 204,North,Shown,2027-03-01T12:00:00.000Z,0,${display.id}`,
  ])
})
