import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import {
  MANUAL_ALERT,
  sendAlert,
  startAlertScenario,
  startWebhookScenario,
  syncAlerts,
  syncHeadlines,
  type AlertScenario,
} from '../../test/alertFixtures.js'
import { waitForEvent } from '../../test/sockets.js'
import type { TestDisplay, TestUser } from '../../test/testServer.js'
import { MINUTE_MS } from '../platform/clock.js'
import type { Alert } from './alertSchemas.js'

/** Adds a display in "South" and an alert sender for "North". */
async function startTwoLocationScenario(): Promise<
  AlertScenario & { southDisplay: TestDisplay; sender: TestUser }
> {
  const scenario = await startAlertScenario()
  const { server, organization } = scenario
  return {
    ...scenario,
    southDisplay: await server.pairDisplay(organization, { name: 'Gym', location: 'South' }),
    sender: server.createUser({
      organizationId: organization.id,
      role: 'alert_sender',
      locations: ['North'],
    }),
  }
}

async function listHeadlines(user: TestUser, state: string): Promise<string[]> {
  const reply = await user.request.get('/admin/alerts').query({ state }).expect(200)
  return (reply.body as { items: Alert[] }).items.map(({ headline }) => headline)
}

describe('sending', () => {
  it('sends a silent drill over the socket', async () => {
    const { server, administrator, display } = await startAlertScenario()
    const received = waitForEvent(await server.connectDisplay(display), 'alert:new')
    const { id } = await sendAlert(administrator, { isExercise: true, isSilent: true })
    expect(await received).toMatchObject({ alert: { id, isExercise: true, isSilent: true } })
  })

  it('addresses all displays, some locations or some displays', async () => {
    const { administrator, display, southDisplay } = await startTwoLocationScenario()
    await sendAlert(administrator, { headline: 'All' })
    await sendAlert(administrator, {
      headline: 'Location',
      target: { kind: 'locations', locations: ['South'] },
    })
    await sendAlert(administrator, {
      headline: 'Display',
      target: { kind: 'displays', displayIds: [display.id] },
    })
    expect(await syncHeadlines(display)).toEqual(['All', 'Display'])
    expect(await syncHeadlines(southDisplay)).toEqual(['All', 'Location'])
  })

  it('moves an alert to the history after its duration', async () => {
    const { server, administrator, display } = await startAlertScenario()
    await sendAlert(administrator, { durationMinutes: 5 })
    server.clock.advance(5 * MINUTE_MS)
    expect(await syncAlerts(display)).toEqual([])
    expect(await listHeadlines(administrator, 'open')).toEqual([])
    expect(await listHeadlines(administrator, 'ended')).toEqual([MANUAL_ALERT.headline])
  })

  it('sends a retried request once, but a changed one again', async () => {
    const { administrator, display } = await startAlertScenario()
    await sendAlert(administrator, { idempotencyKey: 'key', isExercise: true })
    await sendAlert(administrator, { idempotencyKey: 'key', isExercise: true })
    await sendAlert(administrator, { idempotencyKey: 'key', isExercise: false })
    expect((await syncAlerts(display)).map(({ isExercise }) => isExercise).sort()).toEqual([
      false,
      true,
    ])
  })

  it('applies the organization’s own silent keywords', async () => {
    const { administrator } = await startAlertScenario()
    await administrator.request
      .put('/admin/alert-settings')
      .send({ silentKeywords: ['code red'] })
      .expect(200)
    expect(await sendAlert(administrator, { headline: 'CODE-RED' })).toMatchObject({
      isSilent: true,
    })
    expect(await sendAlert(administrator, { headline: 'Lockdown' })).toMatchObject({
      isSilent: false,
    })
  })

  it('previews the audience and the sound without sending', async () => {
    const { server, administrator, display } = await startTwoLocationScenario()
    await server.connectDisplay(display)
    const { body } = await administrator.request
      .post('/admin/alerts/preview')
      .send({ ...MANUAL_ALERT, headline: 'Intruder' })
      .expect(200)
    expect(body).toEqual({ recipientCount: 2, connectedCount: 1, areas: [], isSilent: true })
    expect(await syncAlerts(display)).toEqual([])
  })

  it.each([
    ['a blank headline', { headline: ' ' }, 400],
    ['a headline over 160 characters', { headline: 'x'.repeat(161) }, 400],
    ['an empty list of displays', { target: { kind: 'displays', displayIds: [] } }, 400],
    ['a location without displays', { target: { kind: 'locations', locations: ['Nowhere'] } }, 400],
    ['an unknown display', { target: { kind: 'displays', displayIds: [randomUUID()] } }, 404],
  ])('refuses %s', async (_input, overrides, status) => {
    const { administrator } = await startAlertScenario()
    await administrator.request
      .post('/admin/alerts')
      .send({ ...MANUAL_ALERT, ...overrides })
      .expect(status)
    expect(await listHeadlines(administrator, 'open')).toEqual([])
  })

  it('cannot address another organization’s display', async () => {
    const { server, administrator, display } = await startAlertScenario()
    const foreignDisplay = await server.pairDisplay(server.createOrganization('Other'))
    const alert = await sendAlert(administrator, {
      target: { kind: 'displays', displayIds: [display.id, foreignDisplay.id] },
    })
    expect(alert.recipientCount).toBe(1)
    expect(await syncAlerts(foreignDisplay)).toEqual([])
  })
})

describe('ending', () => {
  it('clears the displays, and is safe to repeat', async () => {
    const { server, administrator, display } = await startAlertScenario()
    const { id } = await sendAlert(administrator)
    const received = waitForEvent(await server.connectDisplay(display), 'alert:cancel')

    await administrator.request.post(`/admin/alerts/${id}/end`).expect(200)
    const { body } = await administrator.request.post(`/admin/alerts/${id}/end`).expect(200)

    expect(body).toMatchObject({ status: 'cancelled', endReason: 'ended_by_user', canEnd: false })
    expect(await received).toEqual({ alertIds: [id] })
    expect(await syncAlerts(display)).toEqual([])
  })

  it('says so when an update has replaced the alert in the meantime', async () => {
    const { administrator, display, webhook } = await startWebhookScenario()
    const { alertId } = await webhook.send()
    await webhook.send({ msgType: 'Update' })
    await administrator.request.post(`/admin/alerts/${alertId}/end`).expect(409)
    expect(await syncAlerts(display)).toHaveLength(1)
  })
})

describe('an alert sender', () => {
  it('reaches only their locations when sending to all', async () => {
    const { sender, display, southDisplay } = await startTwoLocationScenario()
    await sendAlert(sender)
    expect(await syncAlerts(display)).toHaveLength(1)
    expect(await syncAlerts(southDisplay)).toEqual([])
  })

  it('cannot name another location or a display there', async () => {
    const { sender, southDisplay } = await startTwoLocationScenario()
    for (const target of [
      { kind: 'locations', locations: ['North', 'South'] },
      { kind: 'displays', displayIds: [southDisplay.id] },
    ]) {
      await sender.request
        .post('/admin/alerts')
        .send({ ...MANUAL_ALERT, target })
        .expect(403)
    }
  })

  it('cannot name an unpaired display elsewhere, whose next device would show the alert', async () => {
    const { administrator, sender, display, southDisplay } = await startTwoLocationScenario()
    await administrator.request.post(`/admin/displays/${southDisplay.id}/unpair`).expect(204)
    const target = { kind: 'displays', displayIds: [display.id, southDisplay.id] }
    await sender.request
      .post('/admin/alerts')
      .send({ ...MANUAL_ALERT, target })
      .expect(403)
  })

  it('gets the proof of delivery of their own locations only', async () => {
    const { administrator, sender, display, southDisplay } = await startTwoLocationScenario()
    const path = `/admin/alerts/${(await sendAlert(administrator)).id}/deliveries`

    const page = await sender.request.get(path).expect(200)
    const csv = await sender.request.get(`${path}.csv`).expect(200)

    expect(page.body).toMatchObject({ items: [{ displayId: display.id }], totalCount: 1 })
    expect(csv.text).toContain(display.id)
    expect(csv.text).not.toContain(southDisplay.id)
  })

  it('sees the alerts that touch their locations, and ends only those within them', async () => {
    const { administrator, sender, display } = await startTwoLocationScenario()
    const wide = await sendAlert(administrator, { headline: 'Wide' })
    const own = await sendAlert(administrator, {
      headline: 'Own',
      target: { kind: 'displays', displayIds: [display.id] },
    })
    const foreign = await sendAlert(administrator, {
      target: { kind: 'locations', locations: ['South'] },
    })

    expect(await listHeadlines(sender, 'open')).toEqual(['Own', 'Wide'])
    await sender.request.post(`/admin/alerts/${wide.id}/end`).expect(403)
    await sender.request.post(`/admin/alerts/${foreign.id}/end`).expect(404)
    await sender.request.post(`/admin/alerts/${own.id}/end`).expect(200)
  })
})

it('receives, sends and ends alerts with the subscription canceled', async () => {
  const { server, administrator, display, webhook } = await startWebhookScenario()
  server.context.database.exec("UPDATE organizations SET subscription_status = 'canceled'")
  const received = waitForEvent(await server.connectDisplay(display), 'alert:new')

  const { alertId } = await webhook.send()
  await sendAlert(administrator)
  await administrator.request.post(`/admin/alerts/${alertId}/end`).expect(200)

  expect(await received).toMatchObject({ alert: { id: alertId } })
  expect(await syncHeadlines(display)).toEqual([MANUAL_ALERT.headline])
})
