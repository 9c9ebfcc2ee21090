import { toIsoTime } from '../platform/clock.js'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import { getPageBounds, type Page, type PageQuery } from '../platform/schemas.js'
import type { DisplayLogEntry } from './reportSchemas.js'
import { resolveReportTime } from './reportTime.js'

export const MAX_STORED_LOG_ENTRY_COUNT = 2000

export type NewLogEntry = Omit<DisplayLogEntry, 'id'>

/** Appends `entries`, then deletes the display's oldest ones beyond the stored limit. */
export function appendLogEntries(
  database: Database,
  now: number,
  displayId: string,
  entries: NewLogEntry[],
): void {
  if (entries.length === 0) return
  const insert = getStatement(
    database,
    `INSERT INTO display_logs (display_id, source, level, message, detail, occurred_at, received_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
  )
  for (const { source, level, message, detail, occurredAt } of entries) {
    insert.run(displayId, source, level, message, detail, resolveReportTime(occurredAt, now), now)
  }
  getStatement(
    database,
    `DELETE FROM display_logs WHERE id IN (
       SELECT id FROM display_logs WHERE display_id = ?
       ORDER BY occurred_at DESC, id DESC LIMIT -1 OFFSET ${MAX_STORED_LOG_ENTRY_COUNT})`,
  ).run(displayId)
}

export function hasLogEntry(database: Database, displayId: string, entry: NewLogEntry): boolean {
  const sql = 'SELECT 1 FROM display_logs WHERE display_id = ? AND occurred_at = ? AND message = ?'
  const row = getStatement(database, sql).get(
    displayId,
    Date.parse(entry.occurredAt),
    entry.message,
  )
  return row !== undefined
}

export function listLogEntries(
  database: Database,
  displayId: string,
  page: PageQuery,
): Page<DisplayLogEntry> {
  const rows = getStatement<Omit<DisplayLogEntry, 'occurredAt'> & { occurredAt: number }>(
    database,
    `SELECT id, source, level, message, detail, occurred_at AS occurredAt FROM display_logs
     WHERE display_id = :displayId ORDER BY occurred_at DESC, id DESC LIMIT :limit OFFSET :offset`,
  ).all({ displayId, ...getPageBounds(page) })
  const { totalCount } = getRequiredRow<{ totalCount: number }>(
    database,
    'SELECT count(*) AS totalCount FROM display_logs WHERE display_id = ?',
    displayId,
  )
  return {
    items: rows.map((row) => ({ ...row, occurredAt: toIsoTime(row.occurredAt) })),
    totalCount,
  }
}
