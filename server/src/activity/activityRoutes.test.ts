import { describe, expect, it } from 'vitest'
import { createSessionReport, startPairedServer, uploadReports } from '../../test/fleet.js'
import { readBody } from '../../test/responses.js'
import type { TestOrganization } from '../../test/testServer.js'
import { DAY_MS, HOUR_MS } from '../platform/clock.js'
import type { Activity } from './activitySchemas.js'

function readActivity({ administrator }: TestOrganization, query: string): Promise<Activity> {
  return readBody(administrator.request.get(`/admin/activity?${query}`))
}

describe('activity', () => {
  it('totals the sessions of the period by day, room and platform', async () => {
    const { server, organization, display } = await startPairedServer()
    const library = await server.pairDisplay(organization, { name: 'Library' })
    const today = server.clock.now() - HOUR_MS
    await uploadReports(display, [
      createSessionReport(today, 'ios'),
      createSessionReport(today - 3 * DAY_MS),
    ])
    await uploadReports(library, [
      createSessionReport(today),
      createSessionReport(today - 2 * DAY_MS),
    ])

    expect(await readActivity(organization, 'days=3')).toMatchObject({
      sessionCount: 3,
      durationSec: 1800,
      activeDisplayCount: 2,
      byDay: [
        { date: '2027-02-27', sessionCount: 1 },
        { date: '2027-02-28', sessionCount: 0 },
        { date: '2027-03-01', sessionCount: 2 },
      ],
      byDisplay: [
        { name: 'Library', sessionCount: 2, durationSec: 1200 },
        { name: 'Room 204', sessionCount: 1 },
      ],
      byPlatform: [
        { platform: 'windows', sessionCount: 2 },
        { platform: 'ios', sessionCount: 1 },
      ],
    })
  })

  it('splits days at local midnight, across a change to daylight saving time', async () => {
    const { server, organization, display } = await startPairedServer()
    server.clock.set(Date.parse('2027-03-15T18:00:00Z'))
    const startTimes = [
      '2027-03-13T23:59:00-06:00',
      '2027-03-14T00:00:00-06:00',
      '2027-03-15T00:00:00-05:00',
    ]
    await uploadReports(
      display,
      startTimes.map((time) => createSessionReport(Date.parse(time))),
    )
    const { byDay } = await readActivity(organization, 'days=3&timeZone=America/Chicago')
    expect(byDay.map(({ sessionCount }) => sessionCount)).toEqual([1, 1, 1])
  })

  it('keeps the sessions of a deleted display in the totals', async () => {
    const { server, organization, display } = await startPairedServer()
    await uploadReports(display, [createSessionReport(server.clock.now() - HOUR_MS)])
    await organization.administrator.request.delete(`/admin/displays/${display.id}`).expect(204)
    expect(await readActivity(organization, '')).toMatchObject({ sessionCount: 1, byDisplay: [] })
  })
})

describe('the audit log', () => {
  it('names who changed one display, after that user is removed', async () => {
    const { server, organization } = await startPairedServer()
    const { request } = organization.administrator
    const administrator = server.createUser({
      organizationId: organization.id,
      role: 'administrator',
    })
    const { id } = await server.pairDisplay({ ...organization, administrator }, { name: 'Gym' })
    await request.delete(`/admin/users/${administrator.id}`).expect(204)
    expect(await readBody(request.get(`/admin/audit-log?targetId=${id}`))).toMatchObject({
      totalCount: 1,
      items: [
        { actorEmail: administrator.email, action: 'display.paired', summary: 'Paired “Gym”' },
      ],
    })
  })
})
