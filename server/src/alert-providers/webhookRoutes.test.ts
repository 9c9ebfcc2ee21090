import { describe, expect, it, vi } from 'vitest'
import {
  linkWebhook,
  listLog,
  startWebhookScenario,
  syncAlerts,
  syncHeadlines,
} from '../../test/alertFixtures.js'
import {
  CAP_SENT_AT,
  createAtomFeed,
  createCapXml,
  createEmbeddingFeed,
} from '../../test/capXml.js'
import { waitForEvent } from '../../test/sockets.js'
import type { AlertNewEvent } from '../alerts/displayAlertSchemas.js'

describe('delivery', () => {
  it('sends an alert over the socket, as a sync then reports it', async () => {
    const { server, display, webhook } = await startWebhookScenario()
    const received = waitForEvent<AlertNewEvent>(await server.connectDisplay(display), 'alert:new')

    await webhook.send({ info: { instruction: 'Go inside.', description: 'Large hail.' } })

    const { alert } = await received
    expect(alert).toMatchObject({
      severity: 'severe',
      headline: 'Storm warning',
      instruction: 'Go inside.',
      description: 'Large hail.',
      areas: ['East County'],
      sentAt: '2027-03-01T11:00:00.000Z',
      isExercise: false,
      isSilent: false,
    })
    expect(await syncAlerts(display)).toEqual([alert])
  })

  it('sends nothing to another organization', async () => {
    const { server, webhook } = await startWebhookScenario()
    const otherOrganization = server.createOrganization('Other')
    const otherDisplay = await server.pairDisplay(otherOrganization)
    const otherWebhook = await linkWebhook({ server, ...otherOrganization })
    const firstEvent = waitForEvent<AlertNewEvent>(
      await server.connectDisplay(otherDisplay),
      'alert:new',
    )

    await webhook.send({ info: { headline: 'Foreign' } })
    await otherWebhook.send({ info: { headline: 'Own' } })

    expect((await firstEvent).alert.headline).toBe('Own')
    expect(await syncHeadlines(otherDisplay)).toEqual(['Own'])
  })

  it('reaches only the link’s locations', async () => {
    const { server, organization, display, webhook } = await startWebhookScenario({
      locations: ['South'],
    })
    const southDisplay = await server.pairDisplay(organization, { name: 'Gym', location: 'South' })
    const received = waitForEvent(await server.connectDisplay(southDisplay), 'alert:new')

    await webhook.send()

    await received
    expect(await syncHeadlines(southDisplay)).toEqual(['Storm warning'])
    expect(await syncHeadlines(display)).toEqual([])
  })

  it.each([
    'text/xml',
    'text/plain; charset=utf-8',
    'application/atom+xml',
    'application/x-www-form-urlencoded',
  ])('accepts the content type %s', async (contentType) => {
    const { display, webhook } = await startWebhookScenario()
    await webhook.post(createCapXml(), contentType).expect(200)
    expect(await syncHeadlines(display)).toEqual(['Storm warning'])
  })

  it('reads a body just under 5 MB', async () => {
    const { display, webhook } = await startWebhookScenario()
    const area = `<areaDesc>Coast</areaDesc><polygon>${'1.5,2.5 '.repeat(600_000)}</polygon>`
    await webhook.send({ info: { area } })
    expect(await syncAlerts(display)).toMatchObject([{ areas: ['Coast'] }])
  })

  it('applies the valid messages of a wrapper and reports the invalid one', async () => {
    const { display, webhook } = await startWebhookScenario()
    const { body } = await webhook.post(createEmbeddingFeed([{ sender: '' }, {}])).expect(200)
    expect(body).toMatchObject({ results: [{ outcome: 'shown' }, { outcome: 'rejected' }] })
    expect(await syncHeadlines(display)).toEqual(['Storm warning'])
  })

  it('shows only the last of a long chain of updates, without flashing the others', async () => {
    const { server, display, webhook } = await startWebhookScenario()
    const emitSpy = vi.spyOn(server.context.displayGateway, 'emitToOrganization')
    const chain = Array.from({ length: 120 }, (_, index) => ({
      msgType: 'Update',
      identifier: `update-${index}`,
      referencedIdentifiers: [`update-${index - 1}`],
      sent: CAP_SENT_AT + index,
      info: { headline: `Update ${index}` },
    }))
    await webhook.post(createEmbeddingFeed(chain)).expect(200)
    expect(await syncHeadlines(display)).toEqual(['Update 119'])
    expect(emitSpy).toHaveBeenCalledOnce()
  })

  it('takes an empty feed as no alert, and ends nothing', async () => {
    const { display, webhook } = await startWebhookScenario()
    await webhook.send()
    await webhook.post(createAtomFeed([])).expect(200)
    expect(await syncHeadlines(display)).toEqual(['Storm warning'])
  })
})

describe('authentication', () => {
  it('accepts the secret as a Basic password', async () => {
    const { server, webhook } = await startWebhookScenario()
    await server.request
      .post(webhook.path)
      .auth('anyone', webhook.secret)
      .send(createCapXml())
      .expect(200)
  })

  it('challenges a request without the secret, and logs it at most once a minute', async () => {
    const { server, administrator, display, webhook } = await startWebhookScenario()

    await server.request
      .post(webhook.path)
      .send(createCapXml())
      .expect(401)
      .expect('WWW-Authenticate', /^Basic/)
    await server.request
      .post(webhook.path)
      .auth('wrong', { type: 'bearer' })
      .send(createCapXml())
      .expect(401)

    expect(await syncAlerts(display)).toEqual([])
    expect(await listLog(administrator)).toMatchObject([{ outcome: 'rejected', repeatCount: 1 }])
  })

  it('refuses another link’s secret', async () => {
    const scenario = await startWebhookScenario()
    const { secret } = await linkWebhook(scenario)
    await scenario.server.request
      .post(scenario.webhook.path)
      .auth('', secret)
      .send(createCapXml())
      .expect(401)
  })
})

describe('refusals', () => {
  it.each([
    ['malformed XML', '<alert>', 400, 'malformed_xml'],
    [
      'entities',
      `<!DOCTYPE alert [<!ENTITY a "b">]>${createCapXml()}`,
      400,
      'xml_entities_forbidden',
    ],
    ['other XML', '<invoice/>', 422, 'not_cap'],
    ['a feed of links', createAtomFeed(['<link href="cap.xml"/>']), 422, 'not_cap'],
    [
      'a wrapper without a valid message',
      createEmbeddingFeed([{ sender: '' }]),
      422,
      'invalid_cap',
    ],
    ['a body over 5 MB', createCapXml().padEnd(5 * 1024 * 1024 + 1), 413, 'body_too_large'],
  ])('refuses and logs %s', async (_input, xml, status, code) => {
    const { administrator, display, webhook } = await startWebhookScenario()

    const { body } = await webhook.post(xml).expect(status)

    const [entry] = await listLog(administrator)
    expect(entry?.outcome).toBe('rejected')
    expect(body).toMatchObject({ error: { code, message: entry?.reason } })
    expect(await syncAlerts(display)).toEqual([])
  })
})

it('logs that an alert reached nobody after its link’s location was renamed', async () => {
  const { administrator, display, webhook } = await startWebhookScenario({ locations: ['North'] })
  await administrator.request
    .patch(`/admin/displays/${display.id}`)
    .send({ location: 'North Campus' })
    .expect(200)
  expect((await webhook.send()).reason).toContain('No display is in this link’s locations')
})
