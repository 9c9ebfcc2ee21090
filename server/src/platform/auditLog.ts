import type { Clock } from './clock.js'
import { getStatement, type Database } from './database.js'

export interface AuditEvent {
  organizationId: string
  /** A user, or a system such as a display or an alert provider, which has no email. */
  actor: { name: string; email?: string }
  /** `resource.verb`, such as `playlist.updated`. */
  action: `${string}.${string}`
  targetId?: string
  /** The text that the dashboard shows after the actor, such as `Renamed the playlist “Lobby”`. */
  summary: string
}

export interface AuditLog {
  /** Synchronous, so that it joins the caller's transaction. */
  record(event: AuditEvent): void
}

export function createAuditLog(database: Database, clock: Clock): AuditLog {
  return {
    record({ organizationId, actor, action, targetId, summary }) {
      getStatement(
        database,
        `INSERT INTO audit_entries
           (organization_id, actor_name, actor_email, action, target_id, summary, occurred_at)
         VALUES (?, ?, ?, ?, ?, ?, ?)`,
      ).run(
        organizationId,
        actor.name,
        actor.email ?? null,
        action,
        targetId ?? null,
        summary,
        clock.now(),
      )
    },
  }
}
