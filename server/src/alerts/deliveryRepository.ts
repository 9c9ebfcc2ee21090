import { SECOND_MS } from '../platform/clock.js'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import type { AuthenticatedDisplay } from '../platform/principals.js'
import type { DeliveryQuery } from './alertSchemas.js'
import { FROM_RECIPIENTS, getRecipientValues } from './alertTargets.js'
import type { StoredAlert } from './storedAlert.js'

// A display's corrected clock is off by at most the round trip of its last sync.
const MAX_CLOCK_ERROR_MS = 5 * SECOND_MS
const STATE_CONDITIONS = { missing: 'shown_at IS NULL', shown: 'shown_at IS NOT NULL', any: 'TRUE' }
const FROM_DELIVERIES = `FROM alert_deliveries WHERE alert_id = :alertId
  AND (:locations IS NULL OR location IN (SELECT value FROM json_each(:locations)))`

export interface DeliveryScope {
  alertId: string
  /** A JSON array, or null for every location. */
  locations: string | null
}

export interface DeliveryReport {
  alertId: string
  occurredAt: number
}

export interface DeliveryTotals {
  recipientCount: number
  shownCount: number
}

export interface DeliveryRow {
  displayId: string
  displayName: string
  location: string
  shownAt: number | null
}

/** Records which displays the alert addresses now. Deliveries that were already reported stay. */
export function recordRecipients(database: Database, alert: StoredAlert): void {
  database.transaction(() => {
    getStatement(
      database,
      `INSERT OR IGNORE INTO alert_deliveries (alert_id, display_id, display_name, location)
       SELECT :alertId, id, name, location ${FROM_RECIPIENTS} ORDER BY id`,
    ).run({ alertId: alert.id, ...getRecipientValues(alert.organizationId, alert.target) })
    getStatement(
      database,
      `INSERT OR REPLACE INTO alert_delivery_totals (alert_id, recipient_count, shown_count)
       SELECT :alertId, COUNT(*), COUNT(shown_at) FROM alert_deliveries WHERE alert_id = :alertId`,
    ).run({ alertId: alert.id })
  })()
}

/** Keeps a display's first report. Ignores an unknown alert and another organization's. */
export function recordDelivery(
  database: Database,
  display: AuthenticatedDisplay,
  { alertId, occurredAt }: DeliveryReport,
  now: number,
): void {
  const current = getStatement<{ startsAt: number; isListed: number; shownAt: number | null }>(
    database,
    `SELECT starts_at AS startsAt, display_id IS NOT NULL AS isListed, shown_at AS shownAt
     FROM alerts LEFT JOIN alert_deliveries ON alert_id = id AND display_id = ?
     WHERE id = ? AND organization_id = ?`,
  ).get(display.id, alertId, display.organizationId)
  if (!current || current.shownAt !== null) return

  // A time from an unset clock falls back to the time of receipt, which is an upper bound.
  const isPlausible = occurredAt >= current.startsAt - MAX_CLOCK_ERROR_MS && occurredAt <= now
  const shownAt = Math.max(current.startsAt, isPlausible ? occurredAt : now)
  // A display that was paired or moved during the alert has no row yet.
  getStatement(
    database,
    `INSERT INTO alert_deliveries (alert_id, display_id, display_name, location, shown_at)
     VALUES (?, ?, ?, ?, ?) ON CONFLICT DO UPDATE SET shown_at = excluded.shown_at`,
  ).run(alertId, display.id, display.name, display.location, shownAt)
  getStatement(
    database,
    `UPDATE alert_delivery_totals
     SET shown_count = shown_count + 1, recipient_count = recipient_count + ? WHERE alert_id = ?`,
  ).run(current.isListed ? 0 : 1, alertId)
}

export function getDeliveryTotals(database: Database, alertId: string): DeliveryTotals {
  const totals = getStatement<DeliveryTotals>(
    database,
    `SELECT recipient_count AS recipientCount, shown_count AS shownCount
     FROM alert_delivery_totals WHERE alert_id = ?`,
  ).get(alertId)
  return totals ?? { recipientCount: 0, shownCount: 0 }
}

/** Lists the missing displays first, and then the slowest. Without `bounds` it lists them all. */
export function listDeliveries(
  database: Database,
  scope: DeliveryScope,
  state?: DeliveryQuery['state'],
  bounds = { limit: -1, offset: 0 },
): DeliveryRow[] {
  return getStatement<DeliveryRow>(
    database,
    `SELECT display_id AS displayId, display_name AS displayName, location, shown_at AS shownAt
     ${FROM_DELIVERIES} AND ${STATE_CONDITIONS[state ?? 'any']}
     ORDER BY shown_at DESC NULLS FIRST, location, display_name LIMIT :limit OFFSET :offset`,
  ).all({ ...scope, ...bounds })
}

export function getDeliveryStatistics(
  database: Database,
  scope: DeliveryScope,
): DeliveryTotals & { medianShownAt: number | null; lastShownAt: number | null } {
  return getRequiredRow(
    database,
    `SELECT COUNT(*) AS recipientCount, COUNT(shown_at) AS shownCount,
       median(shown_at) AS medianShownAt, MAX(shown_at) AS lastShownAt ${FROM_DELIVERIES}`,
    scope,
  )
}
