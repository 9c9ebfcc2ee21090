import { toIsoTime } from '../platform/clock.js'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import { getPageBounds, type Page } from '../platform/schemas.js'
import type { AuditEntry, AuditQuery } from './activitySchemas.js'

export function listAuditEntries(
  database: Database,
  organizationId: string,
  query: AuditQuery,
): Page<AuditEntry> {
  const targetCondition = query.targetId ? 'AND target_id = :targetId' : ''
  const source = `audit_entries WHERE organization_id = :organizationId ${targetCondition}`
  const parameters = { organizationId, targetId: query.targetId, ...getPageBounds(query) }
  const items = getStatement<Omit<AuditEntry, 'occurredAt'> & { occurredAt: number }>(
    database,
    `SELECT id, actor_name AS actorName, actor_email AS actorEmail, action, target_id AS targetId,
       summary, occurred_at AS occurredAt
     FROM ${source} ORDER BY id DESC LIMIT :limit OFFSET :offset`,
  )
    .all(parameters)
    .map((row) => ({ ...row, occurredAt: toIsoTime(row.occurredAt) }))
  const countSql = `SELECT count(*) AS totalCount FROM ${source}`
  return { items, ...getRequiredRow<{ totalCount: number }>(database, countSql, parameters) }
}
