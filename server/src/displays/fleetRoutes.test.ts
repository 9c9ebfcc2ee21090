import { describe, expect, it } from 'vitest'
import { createEmptyPlaylist, sendHeartbeat } from '../../test/fleet.js'
import { readBody, readRefusal } from '../../test/responses.js'
import { startTestServer, type TestAgent } from '../../test/testServer.js'
import { HOUR_MS, toIsoTime } from '../platform/clock.js'
import type { Page } from '../platform/schemas.js'
import type { DisplayListItem } from './displaySchemas.js'

async function startFleet() {
  const server = await startTestServer()
  const organization = server.createOrganization()
  const { request } = organization.administrator
  const pair = (name: string, location: string) =>
    server.pairDisplay(organization, { name, location })
  await pair('Gym', 'Athletics')
  const offlineSinceAt = server.clock.now()
  server.clock.advance(HOUR_MS)
  await sendHeartbeat(server, await pair('Room 10', 'Science'), {
    status: 'mirroring',
    appVersion: '1.10.0',
  })
  await sendHeartbeat(server, await pair('Room 9', 'science'), { appVersion: '1.9.0' })
  const cafe = await pair('Café 100%', '')
  await request.post(`/admin/displays/${(await pair('Annex', 'Athletics')).id}/unpair`).expect(204)
  const playlistId = await createEmptyPlaylist(organization)
  await request.patch(`/admin/displays/${cafe.id}`).send({ playlistId }).expect(200)
  await request.patch('/admin/organization').send({ minimumAppVersion: '1.10.0' }).expect(200)
  return { server, organization, request, offlineSinceAt }
}

async function listNames(request: TestAgent, query: string): Promise<string[]> {
  const page = await readBody<Page<DisplayListItem>>(request.get(`/admin/displays?${query}`))
  return page.items.map(({ name }) => name)
}

describe('the list of displays', () => {
  it.each([
    ['', ['Annex', 'Café 100%', 'Gym', 'Room 9', 'Room 10']],
    ['direction=desc&page=2&pageSize=2', ['Gym', 'Café 100%']],
    ['sort=status', ['Gym', 'Room 10', 'Café 100%', 'Room 9', 'Annex']],
    ['sort=version&direction=desc&pageSize=2', ['Room 10', 'Room 9']],
    ['sort=playlist&pageSize=1', ['Café 100%']],
    ['sort=lastSeen&pageSize=1', ['Gym']],
    ['sort=location&direction=desc&pageSize=2', ['Room 9', 'Room 10']],
    ['search=CAFE', ['Café 100%']],
    ['search=science%2010', ['Room 10']],
    ['search=%25', ['Café 100%']],
    ["search='%20OR%201=1--", []],
    ['location=Science', ['Room 9', 'Room 10']],
    ['location=', ['Café 100%']],
    ['status=online', ['Café 100%', 'Room 9', 'Room 10']],
    ['status=offline', ['Gym']],
    ['needsUpdate=true', ['Café 100%', 'Gym', 'Room 9']],
    ['playlistId=none&status=idle', ['Room 9']],
  ])('answers ?%s', async (query, expectedNames) => {
    expect(await listNames((await startFleet()).request, query)).toEqual(expectedNames)
  })

  it('counts every match and not only the page', async () => {
    const { request } = await startFleet()
    const page = await readBody(request.get('/admin/displays?search=room&pageSize=1'))
    expect(page).toMatchObject({ totalCount: 2, items: [{ name: 'Room 9' }] })
  })

  it.each(['sort=id', 'direction=up', 'page=0', 'pageSize=201', 'search=a&search=b'])(
    'refuses ?%s',
    async (query) => {
      const { request } = (await startTestServer()).createOrganization().administrator
      expect(await readRefusal(request.get(`/admin/displays?${query}`))).toBe('400 invalid_request')
    },
  )

  it('shows an alert sender only their locations', async () => {
    const { server, organization } = await startFleet()
    const { request } = server.createUser({
      organizationId: organization.id,
      role: 'alert_sender',
      locations: ['Science'],
    })
    expect(await listNames(request, '')).toEqual(['Room 9', 'Room 10'])
    await request.get('/admin/locations').expect({ items: [{ name: 'Science', displayCount: 2 }] })
    expect(await readBody(request.get('/admin/displays/summary'))).toMatchObject({ totalCount: 2 })
  })
})

describe('the summary', () => {
  it('counts the displays by status', async () => {
    const { request, offlineSinceAt } = await startFleet()
    expect(await readBody(request.get('/admin/displays/summary'))).toEqual({
      totalCount: 5,
      onlineCount: 3,
      presentingCount: 1,
      presentingLocationCount: 1,
      offlineCount: 1,
      oldestOfflineSeenAt: toIsoTime(offlineSinceAt),
      unpairedCount: 1,
      needsUpdateCount: 3,
      minimumAppVersion: '1.10.0',
    })
  })
})

describe('the CSV export', () => {
  it('applies the filters', async () => {
    const { request } = await startFleet()
    const response = await request.get('/admin/displays/export?location=Science')
    const firstCells = response.text
      .trim()
      .split('\r\n')
      .map((line) => line.split(',')[0])
    expect(firstCells).toEqual(['Name', 'Room 9', 'Room 10'])
    expect(response.get('Content-Disposition')).toMatch(/^attachment; filename="?displays.csv/)
  })

  it.each([
    ['=1+2', "'=1+2"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['<b>"A", B</b>', '"<b>""A"", B</b>"'],
  ])('keeps the name %s as text', async (name, expectedCell) => {
    const server = await startTestServer()
    const organization = server.createOrganization()
    await server.pairDisplay(organization, { name })
    const { text } = await organization.administrator.request.get('/admin/displays/export')
    expect(text).toContain(`\r\n${expectedCell},`)
  })
})
