import { setImmediate } from 'node:timers/promises'
import { deleteMessagesReceivedBefore } from '../alert-providers/ledgerRepository.js'
import { deleteOneAlertCreatedBefore } from '../alerts/alertRepository.js'
import { DAY_MS, HOUR_MS } from '../platform/clock.js'
import type { ServerContext, ServerModule } from '../platform/context.js'
import { getStatement, type Database } from '../platform/database.js'

const PRUNE_INTERVAL_MS = HOUR_MS
const DELETE_BATCH_ROW_COUNT = 500
const ALERT_RETENTION_MS = 400 * DAY_MS

const RETENTION_RULES = [
  { table: 'display_logs', column: 'received_at', retentionDays: 30 },
  { table: 'mirror_sessions', column: 'started_at', retentionDays: 400 },
  { table: 'audit_entries', column: 'occurred_at', retentionDays: 730 },
  // Anyone can request a code, so the unclaimed ones must not accumulate.
  {
    table: 'pairing_codes',
    column: 'expires_at',
    retentionDays: 0,
    condition: 'claimed_by_organization_id IS NULL',
  },
  // A display that loses power as it is claimed can still collect its credential days later.
  { table: 'pairing_codes', column: 'expires_at', retentionDays: 7 },
  { table: 'user_sessions', column: 'expires_at', retentionDays: 0 },
  { table: 'account_links', column: 'expires_at', retentionDays: 0 },
]

/** Deletes in short transactions and yields between them, so that requests are not held up. */
export async function pruneExpiredRows(database: Database, now: number): Promise<void> {
  async function deleteAllBatches(deleteBatch: () => number): Promise<void> {
    while (database.open && deleteBatch() > 0) await setImmediate()
  }

  for (const { table, column, retentionDays, condition = 'TRUE' } of RETENTION_RULES) {
    const sql = `DELETE FROM ${table} WHERE rowid IN (SELECT rowid FROM ${table}
      WHERE ${column} < ? AND ${condition} LIMIT ${DELETE_BATCH_ROW_COUNT})`
    const cutoff = now - retentionDays * DAY_MS
    await deleteAllBatches(() => getStatement(database, sql).run(cutoff).changes)
  }
  await deleteAllBatches(() => deleteOneAlertCreatedBefore(database, now - ALERT_RETENTION_MS, now))
  await deleteAllBatches(() => deleteMessagesReceivedBefore(database, now - ALERT_RETENTION_MS))
}

export function createRetentionModule({ database, clock, logger }: ServerContext): ServerModule {
  let timer: NodeJS.Timeout | undefined

  function startPruning(): void {
    pruneExpiredRows(database, clock.now()).catch((error: unknown) =>
      logger.error({ err: error }, 'Pruning expired rows failed'),
    )
  }

  return {
    routes: [],
    start() {
      startPruning()
      timer = setInterval(startPruning, PRUNE_INTERVAL_MS)
    },
    stop: () => clearInterval(timer),
  }
}
