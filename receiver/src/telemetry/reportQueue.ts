import type { Schemas } from '@hallbeam/api-client'
import { z } from 'zod'
import { createEventEmitter, type Unsubscribe } from '../platform/eventEmitter'
import type { KeyValueStore } from '../platform/keyValueStore'
import { createJsonSlot } from '../storage/jsonSlot'

export const MAXIMUM_REPORT_COUNT = 500
/** A full queue drops its oldest report of the first type listed that it holds. */
const EVICTION_ORDER: Report['type'][] = [
  'signage_skip',
  'app_event',
  'crash',
  'mirror_session',
  'alert_shown',
]

export type Report = Schemas['DisplayReport']

const reportGuard = z.object({ id: z.string(), type: z.enum(EVICTION_ORDER) })
const queueSchema = z.array(z.custom<Report>((value) => reportGuard.safeParse(value).success))

export interface ReportQueue {
  /** Puts the reports of earlier runs ahead of any added since the start. */
  restore(): Promise<void>
  add(report: Report): void
  /** Oldest first. */
  listReports(): Report[]
  /** Removes by ID, so reports added during an upload are kept. */
  remove(reportIds: string[]): void
  clear(): void
  onAdd(listener: () => void): Unsubscribe
}

function evictOverflow(reports: Report[]): Report[] {
  const overflowCount = reports.length - MAXIMUM_REPORT_COUNT
  if (overflowCount <= 0) return reports
  const candidates = EVICTION_ORDER.flatMap((type) => reports.filter((item) => item.type === type))
  const evicted = new Set(candidates.slice(0, overflowCount))
  return reports.filter((report) => !evicted.has(report))
}

export function createReportQueue(
  store: KeyValueStore,
  onWriteError: (error: unknown) => void,
): ReportQueue {
  const slot = createJsonSlot(store, 'reports', queueSchema)
  const additions = createEventEmitter<void>()
  let reports: Report[] = []
  let isRestored = false
  let isWriteQueued = false
  let lastWrite = Promise.resolve()

  /** Writes run one at a time, and a burst of changes costs one write. */
  function setReports(newReports: Report[]): void {
    reports = evictOverflow(newReports)
    if (!isRestored || isWriteQueued) return
    isWriteQueued = true
    lastWrite = lastWrite
      .then(() => {
        isWriteQueued = false
        return reports.length > 0 ? slot.write(reports) : slot.remove()
      })
      .catch(onWriteError)
  }

  return {
    async restore() {
      try {
        const storedReports = (await slot.read()) ?? []
        reports = [...storedReports, ...reports]
      } finally {
        isRestored = true
        setReports(reports)
      }
    },
    add(report) {
      setReports([...reports, report])
      additions.emit()
    },
    listReports: () => reports,
    remove: (reportIds) => setReports(reports.filter(({ id }) => !reportIds.includes(id))),
    clear: () => setReports([]),
    onAdd: additions.subscribe,
  }
}
