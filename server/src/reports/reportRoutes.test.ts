import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  createSessionReport,
  startPairedServer,
  uploadReports,
  type PairedSetup,
} from '../../test/fleet.js'
import { readBody, readRefusal } from '../../test/responses.js'
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoTime } from '../platform/clock.js'
import type { Page } from '../platform/schemas.js'
import { MAX_STORED_LOG_ENTRY_COUNT } from './displayLogRepository.js'
import { listMirrorSessions } from './mirrorSessionRepository.js'
import type { DisplayLogEntry, MirrorSession } from './reportSchemas.js'

function listSessions({ server, display }: PairedSetup): MirrorSession[] {
  return listMirrorSessions(server.context.database, display.id, { page: 1, pageSize: 200 }).items
}

function readLogs({ organization, display }: PairedSetup): Promise<Page<DisplayLogEntry>> {
  return readBody(organization.administrator.request.get(`/admin/displays/${display.id}/logs`))
}

describe('reports', () => {
  it('lists a reported session in the dashboard', async () => {
    const { server, organization, display } = await startPairedServer()
    const report = createSessionReport(server.clock.now() - HOUR_MS)
    await uploadReports(display, [report])
    const request = organization.administrator.request.get(`/admin/displays/${display.id}/sessions`)
    const { items } = await readBody<Page<MirrorSession>>(request)
    expect(items).toHaveLength(1)
    expect(report).toMatchObject({ ...items[0] })
  })

  it('stores each report once, however uploads overlap and repeat', async () => {
    const setup = await startPairedServer()
    const uploadsArbitrary = fc.array(fc.array(fc.nat(9), { maxLength: 8 }), { maxLength: 5 })
    const property = fc.asyncProperty(uploadsArbitrary, async (uploads) => {
      const display = await setup.server.pairDisplay(setup.organization)
      const reports = Array.from({ length: 10 }, () =>
        createSessionReport(setup.server.clock.now()),
      )
      const batches = uploads.map((indexes) => indexes.flatMap((index) => reports[index] ?? []))
      await Promise.all(batches.map((batch) => uploadReports(display, batch)))
      const storedIds = listSessions({ ...setup, display }).map(({ id }) => id)
      expect(storedIds.sort()).toEqual([...new Set(batches.flat().map(({ id }) => id))].sort())
    })
    await fc.assert(property, { seed: 3, numRuns: 15 })
  })

  it('recognizes a repeat after a restart and months without the display', async () => {
    const setup = await startPairedServer({ isOnDisk: true })
    const report = createSessionReport(setup.server.clock.now() - HOUR_MS)
    await uploadReports(setup.display, [report])
    await setup.server.restart()
    setup.server.clock.advance(100 * DAY_MS)
    const newReport = createSessionReport(setup.server.clock.now() - HOUR_MS)
    await uploadReports(setup.display, [report, newReport])
    await uploadReports(setup.display, [report, newReport])
    expect(listSessions(setup).map(({ id }) => id)).toEqual([newReport.id, report.id])
  })

  it('does not let one display suppress another’s report by using its ID', async () => {
    const setup = await startPairedServer()
    const report = createSessionReport(setup.server.clock.now() - HOUR_MS)
    await uploadReports(await setup.server.pairDisplay(setup.organization), [report])
    await uploadReports(setup.display, [report])
    expect(listSessions(setup)).toHaveLength(1)
  })

  it('stores nothing from an upload that has an invalid report', async () => {
    const setup = await startPairedServer()
    const report = createSessionReport(setup.server.clock.now())
    const reports = [report, { ...report, id: randomUUID(), senderPlatform: 'toaster' }]
    const request = setup.display.request.post('/display/status').send({ reports })
    expect(await readRefusal(request)).toBe('400 invalid_request')
    expect(listSessions(setup)).toEqual([])
  })

  it.each(['1970-01-01', '2040-01-01'])(
    'moves a session dated %s to the time of receipt',
    async (date) => {
      const setup = await startPairedServer()
      await uploadReports(setup.display, [createSessionReport(Date.parse(date))])
      const now = setup.server.clock.now()
      expect(listSessions(setup)).toMatchObject([
        { startedAt: toIsoTime(now - 10 * MINUTE_MS), endedAt: toIsoTime(now) },
      ])
    },
  )

  it('shows events, skipped items and truncated crashes in the display’s log', async () => {
    const setup = await startPairedServer()
    const occurredAt = toIsoTime(setup.server.clock.now())
    const reports = [
      { type: 'app_event', name: 'app_started' },
      { type: 'signage_skip', itemId: randomUUID(), reason: 'timeout' },
      { type: 'crash', message: 'TypeError', stack: 'x'.repeat(9000) },
    ].map((report) => ({ ...report, id: randomUUID(), occurredAt }))
    await uploadReports(setup.display, reports)
    expect((await readLogs(setup)).items).toMatchObject([
      { source: 'crash', level: 'error', detail: 'x'.repeat(8000) },
      { source: 'signage_skip', level: 'warn' },
      { source: 'app_event', message: 'app_started' },
    ])
  })
})

describe('log uploads', () => {
  async function uploadLogs(setup: PairedSetup, firstIndex: number, count: number): Promise<void> {
    const entries = Array.from({ length: count }, (_, offset) => ({
      occurredAt: toIsoTime(setup.server.clock.now() - HOUR_MS + firstIndex + offset),
      level: 'info',
      message: `Entry ${firstIndex + offset}`,
    }))
    await setup.display.request
      .post('/display/logs')
      .send({ entries })
      .expect({ acceptedCount: count })
  }

  it('skips the entries of an earlier upload', async () => {
    const setup = await startPairedServer()
    await uploadLogs(setup, 0, 2)
    await uploadLogs(setup, 1, 2)
    const messages = (await readLogs(setup)).items.map(({ message }) => message)
    expect(messages).toEqual(['Entry 2', 'Entry 1', 'Entry 0'])
  })

  it('keeps only the newest entries of a display', async () => {
    const setup = await startPairedServer()
    for (const firstIndex of [0, 1000, 2000]) await uploadLogs(setup, firstIndex, 1000)
    const { items, totalCount } = await readLogs(setup)
    expect([totalCount, items[0]?.message]).toEqual([MAX_STORED_LOG_ENTRY_COUNT, 'Entry 2999'])
  })
})
