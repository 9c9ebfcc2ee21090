import { describe, expect, it } from 'vitest'
import { startTestServer } from '../../test/testServer.js'
import { LOOKUPS_PER_MINUTE } from './presenterRoutes.js'

async function startWithDisplay() {
  const server = await startTestServer()
  const organization = server.createOrganization()
  const display = await server.pairDisplay(organization)
  const lookUpDisplay = (name = 'room 204') => server.request.get(`/presenter/displays/${name}`)
  return { server, organization, display, lookUpDisplay }
}

describe('GET /presenter/displays/:connectionName', () => {
  it('reports a display that is not connected as offline, and nothing else about it', async () => {
    const { lookUpDisplay } = await startWithDisplay()
    await lookUpDisplay().expect(200, { connectionName: 'Room 204', availability: 'offline' })
  })

  it('does not match part of a name', async () => {
    const { lookUpDisplay } = await startWithDisplay()
    await lookUpDisplay('room').expect(404)
  })

  it.each([
    ['ready', 'idle', { mirroringMode: 'code' }],
    ['approval_required', 'idle', { mirroringMode: 'approval' }],
    ['unavailable', 'idle', { mirroringMode: 'disabled' }],
    ['unavailable', 'alerting', { mirroringMode: 'code' }],
    ['busy', 'mirroring', { allowTakeover: false }],
    ['takeover_possible', 'mirroring', { allowTakeover: true }],
  ])('reports %s for a display that is %s with %j', async (expected, status, changes) => {
    const { server, organization, display, lookUpDisplay } = await startWithDisplay()
    const { request } = organization.administrator
    await request.patch(`/admin/displays/${display.id}`).send(changes).expect(200)
    const socket = await server.connectDisplay(display)
    socket.emit('display:state', { status, nowPlaying: null, presenterName: null })
    await expect.poll(async () => (await lookUpDisplay()).body.availability).toBe(expected)
  })

  it('limits lookups', async () => {
    const { lookUpDisplay } = await startWithDisplay()
    await Promise.all(Array.from({ length: LOOKUPS_PER_MINUTE }, () => lookUpDisplay().expect(200)))
    await lookUpDisplay().expect(429)
  })
})

it('GET /presenter/settings returns the store links that are set', async () => {
  const iosAppUrl = 'https://store.example.com/hallbeam'
  const server = await startTestServer({ environment: { IOS_APP_URL: iosAppUrl } })
  await server.request.get('/presenter/settings').expect(200, { iosAppUrl, androidAppUrl: null })
})
