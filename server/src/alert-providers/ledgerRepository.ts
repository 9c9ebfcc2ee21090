import { listIdentifiers, type LedgerEntry } from '../cap/messageLifecycle.js'
import { DAY_MS } from '../platform/clock.js'
import { getStatement, type Database } from '../platform/database.js'

const DELETE_BATCH_SIZE = 500
// Several times the size of an ingestion batch, whose messages must all stay linked.
export const MAX_LINKED_MESSAGE_COUNT = 200

export interface KnownMessage {
  id: number
  isWithheld: boolean
}

/** Looks a message up and, at most daily, renews it so that a listed message is never pruned. */
export function renewKnownMessage(
  database: Database,
  providerRef: string,
  now: number,
): KnownMessage | undefined {
  const row = getStatement<{ id: number; isWithheld: number; lastReceivedAt: number }>(
    database,
    `SELECT id, is_withheld AS isWithheld, last_received_at AS lastReceivedAt
     FROM cap_messages WHERE provider_ref = ?`,
  ).get(providerRef)
  if (!row) return undefined
  if (row.lastReceivedAt < now - DAY_MS) {
    getStatement(database, 'UPDATE cap_messages SET last_received_at = ? WHERE id = ?').run(
      now,
      row.id,
    )
  }
  return { id: row.id, isWithheld: row.isWithheld === 1 }
}

export function listMessageIds(database: Database, providerRefs: string[]): number[] {
  return getStatement<{ id: number }>(
    database,
    'SELECT id FROM cap_messages WHERE provider_ref IN (SELECT value FROM json_each(?))',
  )
    .all(JSON.stringify(providerRefs))
    .map(({ id }) => id)
}

/** Returns the ID of the new row. `entry` is null for a message without effect. */
export function insertMessage(
  database: Database,
  message: { providerId: string; providerRef: string; entry: LedgerEntry | null },
  now: number,
): number {
  const { providerId, providerRef, entry } = message
  const identifiers = entry ? listIdentifiers(entry) : []
  const { lastInsertRowid } = getStatement(
    database,
    'INSERT INTO cap_messages (provider_id, provider_ref, entry, last_received_at) VALUES (?, ?, ?, ?)',
  ).run(providerId, providerRef, entry && JSON.stringify(entry), now)
  getStatement(
    database,
    `INSERT INTO cap_message_identifiers (message_id, provider_id, identifier)
     SELECT DISTINCT ?, ?, value FROM json_each(?)`,
  ).run(BigInt(lastInsertRowid), providerId, JSON.stringify(identifiers))
  for (const identifier of identifiers) unlinkOldMessages(database, providerId, identifier, now)
  return Number(lastInsertRowid)
}

/**
 * Some feeds give one identifier a new sent time in every poll. Its latest messages supersede the
 * others, so only they and the alerts in force stay linked, which bounds `loadRelatedEntries`.
 */
function unlinkOldMessages(
  database: Database,
  providerId: string,
  identifier: string,
  now: number,
): void {
  getStatement(
    database,
    `DELETE FROM cap_message_identifiers AS links
     WHERE provider_id = :providerId AND identifier = :identifier
       AND message_id <= (
         SELECT message_id FROM cap_message_identifiers
         WHERE provider_id = :providerId AND identifier = :identifier
         ORDER BY message_id DESC LIMIT 1 OFFSET ${MAX_LINKED_MESSAGE_COUNT})
       AND NOT EXISTS (
         SELECT 1 FROM alerts
         WHERE message_id = links.message_id AND ended_at IS NULL AND expires_at > :now)`,
  ).run({ providerId, identifier, now })
}

export function setMessageWithheld(
  database: Database,
  messageId: number,
  isWithheld: boolean,
): void {
  getStatement(database, 'UPDATE cap_messages SET is_withheld = ? WHERE id = ?').run(
    Number(isWithheld),
    messageId,
  )
}

/** Loads, by message ID, every message that is connected to `identifiers` through references. */
export function loadRelatedEntries(
  database: Database,
  providerId: string,
  identifiers: string[],
): Map<number, LedgerEntry> {
  const statement = getStatement<{ id: number; entry: string }>(
    database,
    `SELECT id, entry FROM cap_messages WHERE id IN (
       SELECT message_id FROM cap_message_identifiers
       WHERE provider_id = ? AND identifier IN (SELECT value FROM json_each(?)))`,
  )
  const entries = new Map<number, LedgerEntry>()
  const seenIdentifiers = new Set(identifiers)
  let pendingIdentifiers = [...seenIdentifiers]
  while (pendingIdentifiers.length > 0) {
    const rows = statement.all(providerId, JSON.stringify(pendingIdentifiers))
    pendingIdentifiers = []
    for (const row of rows.filter(({ id }) => !entries.has(id))) {
      const entry = JSON.parse(row.entry) as LedgerEntry
      entries.set(row.id, entry)
      for (const identifier of listIdentifiers(entry)) {
        if (!seenIdentifiers.has(identifier)) pendingIdentifiers.push(identifier)
        seenIdentifiers.add(identifier)
      }
    }
  }
  return entries
}

/** Deletes one batch and returns its size. A stored alert's message stays, so it can be cancelled. */
export function deleteMessagesReceivedBefore(database: Database, time: number): number {
  return getStatement(
    database,
    `DELETE FROM cap_messages WHERE id IN (
       SELECT id FROM cap_messages WHERE last_received_at < ?
         AND NOT EXISTS (SELECT 1 FROM alerts WHERE message_id = cap_messages.id)
       LIMIT ${DELETE_BATCH_SIZE})`,
  ).run(time).changes
}
