import { DAY_MS, toIsoTime } from '../platform/clock.js'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import type { AuthenticatedDisplay } from '../platform/principals.js'
import { getPageBounds, type Page, type PageQuery } from '../platform/schemas.js'
import type { MirrorSession } from './reportSchemas.js'
import { resolveReportTime } from './reportTime.js'

/** A longer session means that the display's clock was corrected while it ran. */
const MAX_SESSION_DURATION_MS = 7 * DAY_MS

type SessionRow = Omit<MirrorSession, 'startedAt' | 'endedAt'> & {
  startedAt: number
  endedAt: number
}

export function insertMirrorSession(
  database: Database,
  now: number,
  display: Pick<AuthenticatedDisplay, 'id' | 'organizationId'>,
  session: MirrorSession,
): void {
  const elapsedMs = Date.parse(session.endedAt) - Date.parse(session.startedAt)
  const durationMs = elapsedMs > 0 && elapsedMs <= MAX_SESSION_DURATION_MS ? elapsedMs : 0
  getStatement(
    database,
    `INSERT INTO mirror_sessions (id, organization_id, display_id, sender_name, sender_platform,
       started_at, duration_ms, end_reason)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
  ).run(
    session.id,
    display.organizationId,
    display.id,
    session.senderName,
    session.senderPlatform,
    resolveReportTime(session.endedAt, now) - durationMs,
    durationMs,
    session.endReason,
  )
}

export function listMirrorSessions(
  database: Database,
  displayId: string,
  page: PageQuery,
): Page<MirrorSession> {
  const items = getStatement<SessionRow>(
    database,
    `SELECT id, sender_name AS senderName, sender_platform AS senderPlatform,
       started_at AS startedAt, started_at + duration_ms AS endedAt, end_reason AS endReason
     FROM mirror_sessions WHERE display_id = :displayId
     ORDER BY started_at DESC LIMIT :limit OFFSET :offset`,
  )
    .all({ displayId, ...getPageBounds(page) })
    .map((row) => ({
      ...row,
      startedAt: toIsoTime(row.startedAt),
      endedAt: toIsoTime(row.endedAt),
    }))
  const { totalCount } = getRequiredRow<{ totalCount: number }>(
    database,
    'SELECT count(*) AS totalCount FROM mirror_sessions WHERE display_id = ?',
    displayId,
  )
  return { items, totalCount }
}
