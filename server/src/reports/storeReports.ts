import { DAY_MS } from '../platform/clock.js'
import { getStatement, type Database } from '../platform/database.js'
import type { AuthenticatedDisplay } from '../platform/principals.js'
import { appendLogEntries, type NewLogEntry } from './displayLogRepository.js'
import { insertMirrorSession } from './mirrorSessionRepository.js'
import type { DisplayReport } from './reportSchemas.js'
import { resolveReportTime } from './reportTime.js'

const RECEIPT_RETENTION_MS = 7 * DAY_MS

export interface AlertDeliveryRecorder {
  recordAlertDeliveries(
    display: AuthenticatedDisplay,
    deliveries: { alertId: string; occurredAt: number }[],
  ): void
}

/** Stores the reports whose IDs are new. Call it inside a transaction. */
export function storeReports(
  database: Database,
  now: number,
  recorder: AlertDeliveryRecorder,
  display: AuthenticatedDisplay,
  reports: DisplayReport[],
): void {
  const newReports = recordReceipts(database, now, display.id, reports)
  for (const report of newReports) {
    if (report.type === 'mirror_session') insertMirrorSession(database, now, display, report)
  }
  const deliveries = newReports
    .filter((report) => report.type === 'alert_shown')
    .map(({ alertId, occurredAt }) => ({ alertId, occurredAt: resolveReportTime(occurredAt, now) }))
  if (deliveries.length > 0) recorder.recordAlertDeliveries(display, deliveries)
  appendLogEntries(database, now, display.id, newReports.flatMap(toLogEntries))
}

/**
 * Returns the reports that had no receipt. A display repeats an unacknowledged upload before any
 * other, so old receipts are deleted only after an upload that repeats nothing. A display that was
 * switched off for months therefore still finds its receipts.
 */
function recordReceipts(
  database: Database,
  now: number,
  displayId: string,
  reports: DisplayReport[],
): DisplayReport[] {
  const insert = getStatement(
    database,
    `INSERT INTO report_receipts (display_id, report_id, received_at) VALUES (?, ?, ?)
     ON CONFLICT DO NOTHING`,
  )
  const newReports = reports.filter(({ id }) => insert.run(displayId, id, now).changes > 0)
  if (newReports.length > 0 && newReports.length === reports.length) {
    const sql = 'DELETE FROM report_receipts WHERE display_id = ? AND received_at < ?'
    getStatement(database, sql).run(displayId, now - RECEIPT_RETENTION_MS)
  }
  return newReports
}

function toLogEntries(report: DisplayReport): NewLogEntry[] {
  const { occurredAt } = report
  switch (report.type) {
    case 'app_event': {
      const detail = report.detail ?? null
      return [{ source: report.type, level: 'info', message: report.name, detail, occurredAt }]
    }
    case 'signage_skip': {
      const message = `Skipped a playlist item: ${report.reason}`
      return [{ source: report.type, level: 'warn', message, detail: report.itemId, occurredAt }]
    }
    case 'crash': {
      const detail = report.stack ?? null
      return [{ source: report.type, level: 'error', message: report.message, detail, occurredAt }]
    }
    case 'mirror_session':
    case 'alert_shown':
      return []
  }
}
