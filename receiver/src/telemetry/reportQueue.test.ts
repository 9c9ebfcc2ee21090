import fc from 'fast-check'
import { createMemoryKeyValueStore } from '../../test/memoryKeyValueStore'
import { startPairedReceiver, type ReceiverHarness } from '../../test/receiverHarness'
import { createReportQueue, MAXIMUM_REPORT_COUNT, type Report } from './reportQueue'

const MINUTE_MS = 60_000
const OCCURRED_AT = '2027-01-11T10:42:00.000Z'

function listDeliveredAlertIds({ server }: ReceiverHarness): string[] {
  return [...server.reports.values()].flatMap((report) =>
    report.type === 'alert_shown' ? [report.alertId] : [],
  )
}

function createSkipReport(id: string): Report {
  return { id, occurredAt: OCCURRED_AT, type: 'signage_skip', itemId: id, reason: 'timeout' }
}

test('any order of reports, faults and restarts delivers each report once, in order', async () => {
  const step = fc.oneof(
    fc.constantFrom('report', 'report', 'restart' as const),
    fc.record({ fault: fc.constantFrom(null, 'outage', 'lostReply', 'portalJson' as const) }),
    fc.integer({ min: 0, max: 20_000 }),
  )

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const harness = await startPairedReceiver()
      const alertIds: string[] = []
      for (const [index, action] of steps.entries()) {
        if (typeof action === 'number') await harness.clock.advance(action)
        else if (typeof action === 'object') await harness.setFault(action.fault)
        else if (action === 'restart') await harness.restart()
        else {
          alertIds.push(`alert-${index}`)
          harness.receiver.core.enqueueReport({ type: 'alert_shown', alertId: `alert-${index}` })
        }
      }
      await harness.setFault(null)
      await harness.clock.advance(2 * MINUTE_MS)

      expect(listDeliveredAlertIds(harness)).toEqual(alertIds)
      expect(harness.receiver.core.reportQueue.listReports()).toEqual([])
    }),
    { seed: 1, numRuns: 40 },
  )
}, 60_000)

test('a report that the server refuses is dropped alone', async () => {
  const harness = await startPairedReceiver()
  harness.server.isReportValid = (report) => !('alertId' in report && report.alertId === 'c')

  for (const alertId of 'abcdefg') {
    harness.receiver.core.enqueueReport({ type: 'alert_shown', alertId })
  }
  await harness.clock.advance(MINUTE_MS)

  expect(listDeliveredAlertIds(harness).join('')).toBe('abdefg')
})

test('a full queue drops its oldest skip, and keeps an older proof of delivery', () => {
  const queue = createReportQueue(createMemoryKeyValueStore(), jest.fn())
  queue.add({ id: 'proof', occurredAt: OCCURRED_AT, type: 'alert_shown', alertId: 'storm' })

  for (let index = 0; index < MAXIMUM_REPORT_COUNT; index += 1) {
    queue.add(createSkipReport(`skip-${index}`))
  }

  const reportIds = queue.listReports().map(({ id }) => id)
  expect(reportIds).toHaveLength(MAXIMUM_REPORT_COUNT)
  expect(reportIds.slice(0, 2)).toEqual(['proof', 'skip-1'])
})

test('a report added before the stored ones are read follows them', async () => {
  const store = createMemoryKeyValueStore({ reports: JSON.stringify([createSkipReport('old')]) })
  const queue = createReportQueue(store, jest.fn())

  queue.add(createSkipReport('new'))
  await queue.restore()

  expect(queue.listReports().map(({ id }) => id)).toEqual(['old', 'new'])
})
