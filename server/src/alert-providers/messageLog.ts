import { toIsoTime } from '../platform/clock.js'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import { getPageBounds, type Page } from '../platform/schemas.js'
import type { LogEntry, LogQuery, MessageResult } from './providerSchemas.js'

const MAX_ENTRY_COUNT_PER_PROVIDER = 5_000
const MAX_EXCERPT_SIZE_BYTES = 2_000

export type NewLogEntry = MessageResult & { bodyExcerpt?: string }

type LogRow = Omit<LogEntry, 'message' | 'receivedAt'> & {
  message: string | null
  receivedAt: number
}

export function createFailureEntry(
  outcome: 'rejected' | 'poll_failed',
  reason: string,
  body?: Buffer,
): NewLogEntry {
  const bodyExcerpt = body?.toString('utf8', 0, MAX_EXCERPT_SIZE_BYTES)
  return { outcome, reason, alertId: null, message: null, bodyExcerpt }
}

/** An entry that equals the provider's latest one only increments its repeat count. */
export function appendLogEntries(
  database: Database,
  providerId: string,
  entries: NewLogEntry[],
  now: number,
): void {
  if (entries.length === 0) return
  const repeatLatest = getStatement(
    database,
    `UPDATE alert_log_entries SET repeat_count = repeat_count + 1, received_at = :now
     WHERE id = (SELECT MAX(id) FROM alert_log_entries WHERE provider_id = :providerId)
       AND outcome = :outcome AND reason = :reason AND message IS :message
       AND alert_id IS :alertId AND body_excerpt IS :bodyExcerpt`,
  )
  const insert = getStatement(
    database,
    `INSERT INTO alert_log_entries
       (provider_id, outcome, reason, alert_id, message, body_excerpt, received_at)
     VALUES (:providerId, :outcome, :reason, :alertId, :message, :bodyExcerpt, :now)`,
  )
  const deleteOldest = getStatement(
    database,
    `DELETE FROM alert_log_entries WHERE provider_id = :providerId AND id <= (
       SELECT id FROM alert_log_entries WHERE provider_id = :providerId
       ORDER BY id DESC LIMIT 1 OFFSET ${MAX_ENTRY_COUNT_PER_PROVIDER})`,
  )
  database.transaction(() => {
    for (const entry of entries) {
      const message = entry.message && JSON.stringify(entry.message)
      const values = { ...entry, providerId, now, message, bodyExcerpt: entry.bodyExcerpt || null }
      if (repeatLatest.run(values).changes === 0) insert.run(values)
    }
    deleteOldest.run({ providerId })
  })()
}

export function listLogEntries(
  database: Database,
  organizationId: string,
  query: LogQuery,
): Page<LogEntry> {
  const source = `
    FROM alert_providers AS providers JOIN alert_log_entries AS entries ON provider_id = providers.id
    WHERE organization_id = :organizationId AND (:providerId IS NULL OR provider_id = :providerId)
      AND (:outcome IS NULL OR outcome = :outcome)`
  const { providerId = null, outcome = null } = query
  const values = { organizationId, providerId, outcome, ...getPageBounds(query) }
  const rows = getStatement<LogRow>(
    database,
    `SELECT entries.id, provider_id AS providerId, name AS providerName, outcome, reason,
       alert_id AS alertId, message, body_excerpt AS bodyExcerpt, repeat_count AS repeatCount,
       received_at AS receivedAt
     ${source} ORDER BY received_at DESC, entries.id DESC LIMIT :limit OFFSET :offset`,
  ).all(values)
  return {
    items: rows.map((row) => ({
      ...row,
      message: row.message === null ? null : (JSON.parse(row.message) as LogEntry['message']),
      receivedAt: toIsoTime(row.receivedAt),
    })),
    ...getRequiredRow<{ totalCount: number }>(
      database,
      `SELECT COUNT(*) AS totalCount ${source}`,
      values,
    ),
  }
}

/** The time at which the provider last delivered a readable CAP message. */
export function getLastMessageTime(database: Database, providerId: string): number | null {
  const row = getStatement<{ receivedAt: number }>(
    database,
    `SELECT received_at AS receivedAt FROM alert_log_entries
     WHERE provider_id = ? AND message IS NOT NULL ORDER BY id DESC LIMIT 1`,
  ).get(providerId)
  return row?.receivedAt ?? null
}
