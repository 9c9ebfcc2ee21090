import { getStatement, type Database } from '../platform/database.js'
import type { AlertMessage } from './alertSchemas.js'

export type StoredMessage = AlertMessage & { id: string }

type SavedMessageRow = Omit<StoredMessage, 'isSilent'> & { isSilent: number }

/** Oldest first, so that a message keeps its position on the screen. */
export function listSavedMessages(database: Database, organizationId: string): StoredMessage[] {
  return getStatement<SavedMessageRow>(
    database,
    `SELECT id, severity, headline, instruction, description, duration_minutes AS durationMinutes,
       is_silent AS isSilent
     FROM saved_alert_messages WHERE organization_id = ? ORDER BY created_at, rowid`,
  )
    .all(organizationId)
    .map((row) => ({ ...row, isSilent: row.isSilent === 1 }))
}

export function upsertSavedMessage(
  database: Database,
  organizationId: string,
  message: StoredMessage,
  now: number,
): void {
  getStatement(
    database,
    `INSERT INTO saved_alert_messages (id, organization_id, severity, headline, instruction,
       description, duration_minutes, is_silent, created_at)
     VALUES (:id, :organizationId, :severity, :headline, :instruction, :description,
       :durationMinutes, :isSilent, :now)
     ON CONFLICT DO UPDATE SET severity = :severity, headline = :headline,
       instruction = :instruction, description = :description,
       duration_minutes = :durationMinutes, is_silent = :isSilent`,
  ).run({ ...message, organizationId, now, isSilent: Number(message.isSilent) })
}

export function deleteSavedMessage(database: Database, savedMessageId: string): void {
  getStatement(database, 'DELETE FROM saved_alert_messages WHERE id = ?').run(savedMessageId)
}
