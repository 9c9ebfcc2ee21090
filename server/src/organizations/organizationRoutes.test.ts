import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { redeemLink } from '../../test/accounts.js'
import { createEmptyPlaylist, startPairedServer } from '../../test/fleet.js'
import {
  readAuditSummaries,
  readBody,
  readInvalidFields,
  readRefusal,
  readSync,
} from '../../test/responses.js'
import { waitForEvent } from '../../test/sockets.js'
import { startTestServer, type TestServer } from '../../test/testServer.js'
import type { AccountLink } from '../accounts/accountSchemas.js'
import { DAY_MS, toIsoTime } from '../platform/clock.js'

function createOperatorAgent(server: TestServer) {
  return server.createUser({ organizationId: null, role: 'operator' }).request
}

async function setSubscription(server: TestServer, id: string, subscriptionStatus: string) {
  const request = createOperatorAgent(server).patch(`/admin/organizations/${id}`)
  await request.send({ subscriptionStatus }).expect(200)
}

describe('organization settings', () => {
  it('reach the displays, and are logged without their values', async () => {
    const { server, organization, display } = await startPairedServer()
    const notified = waitForEvent(await server.connectDisplay(display), 'display:config')
    const settings = { accentColor: '#2F5244', minimumAppVersion: '1.2.0' }
    await organization.administrator.request
      .patch('/admin/organization')
      .send({ ...settings, name: 'Lincoln Schools', adminPin: '135790' })
      .expect(200)
    await notified
    expect((await readSync(display)).settings).toMatchObject(settings)
    expect((await readAuditSummaries(organization))[0]).toBe(
      'Changed the organization’s accent colour, minimum app version and admin PIN',
    )
  })

  it.each([
    { name: '  ' },
    { accentColor: 'red' },
    { logoMediaId: randomUUID() },
    { alertLanguage: 'English language' },
    { minimumAppVersion: 'latest' },
    { adminPin: '1234' },
  ])('refuse %j', async (update) => {
    const { administrator } = (await startTestServer()).createOrganization()
    const request = administrator.request.patch('/admin/organization').send(update)
    expect(await readInvalidFields(request)).toEqual(Object.keys(update))
  })

  it('do not let an administrator set the subscription', async () => {
    const { administrator } = (await startTestServer()).createOrganization()
    const request = administrator.request
      .patch('/admin/organization')
      .send({ subscriptionStatus: 'active' })
    expect(await readRefusal(request)).toBe('400 invalid_request')
  })
})

describe('the checklist', () => {
  it('follows what the organization has done', async () => {
    const server = await startTestServer()
    const organization = server.createOrganization()
    const { request } = organization.administrator
    const readSteps = async () =>
      Object.values(await readBody<object>(request.get('/admin/checklist')))
    expect(await readSteps()).toEqual([false, false, false, false])

    await server.pairDisplay(organization)
    await createEmptyPlaylist(organization)
    expect(await readSteps()).toEqual([true, true, false, false])

    await request.post('/admin/alert-providers').send({ name: 'Campus safety' }).expect(201)
    const drill = {
      severity: 'severe',
      headline: 'Fire drill',
      target: { kind: 'all' },
      isExercise: true,
    }
    await readBody(request.post('/admin/alerts').send(drill))
    expect(await readSteps()).toEqual([true, true, true, true])
  })
})

describe('the subscription', () => {
  it('is announced to the displays, which can still sync once it has lapsed', async () => {
    const { server, organization, display } = await startPairedServer()
    const notified = waitForEvent(await server.connectDisplay(display), 'display:config')
    server.clock.advance(DAY_MS)
    await setSubscription(server, organization.id, 'canceled')
    await notified
    expect(await readBody(display.request.get('/subscription/status'))).toMatchObject({
      status: 'canceled',
      changedAt: toIsoTime(server.clock.now()),
    })
    await display.request.get('/display/sync').expect(200)
  })

  it.each([
    [0, 7],
    [6.5, 1],
    [7, 0],
    [20, 0],
  ])(
    'has, %d days into past_due, %i days of grace even if set again',
    async (elapsedDays, graceDaysLeft) => {
      const server = await startTestServer()
      const organization = server.createOrganization()
      await setSubscription(server, organization.id, 'past_due')
      server.clock.advance(elapsedDays * DAY_MS)
      await setSubscription(server, organization.id, 'past_due')
      const settings = await readBody(organization.administrator.request.get('/admin/organization'))
      expect(settings).toMatchObject({ subscription: { graceDaysLeft } })
    },
  )
})

describe('an operator', () => {
  it('creates an organization, invites its administrator and can reset their password', async () => {
    const server = await startTestServer()
    const operator = createOperatorAgent(server)
    const { id } = await readBody<{ id: string }>(
      operator
        .post('/admin/organizations')
        .send({ name: 'Northside', subscriptionStatus: 'trialing' }),
    )
    const invite = () =>
      readBody<AccountLink>(
        operator
          .post(`/admin/organizations/${id}/administrators`)
          .send({ email: 'it@example.edu' }),
      )
    expect(await readBody(redeemLink(server, await invite()))).toMatchObject({
      user: { role: 'administrator' },
      organization: { name: 'Northside' },
    })
    expect((await invite()).purpose).toBe('reset')
    expect(await readBody(operator.get('/admin/organizations'))).toMatchObject({
      items: [{ id, userCount: 1, displayCount: 0 }],
    })
  })
})
