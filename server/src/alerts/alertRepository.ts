import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import { createNotFoundError } from '../platform/errors.js'
import type { OrganizationUser } from '../platform/principals.js'
import { getPageBounds, type Page } from '../platform/schemas.js'
import type { AlertEndReason, AlertListQuery, AlertTarget } from './alertSchemas.js'
import type { StoredAlert } from './storedAlert.js'

type AlertRow = Omit<
  StoredAlert,
  'target' | 'areas' | 'isExercise' | 'isSilent' | 'hasProviderExpiry'
> & {
  hasProviderExpiry: number
  target: string
  areas: string
  isExercise: number
  isSilent: number
}

const SELECT_ALERTS = `
  SELECT id, organization_id AS organizationId, provider_ref AS providerRef, chain_id AS chainId,
    source_kind AS sourceKind, source_name AS sourceName, provider_id AS providerId,
    message_id AS messageId, severity, is_exercise AS isExercise, is_silent AS isSilent,
    sent_at AS sentAt, created_at AS createdAt, starts_at AS startsAt, expires_at AS expiresAt,
    has_provider_expiry AS hasProviderExpiry, ended_at AS endedAt, end_reason AS endReason,
    target, headline, areas, instruction, description
  FROM alerts`
const IS_OPEN = 'ended_at IS NULL AND expires_at > :now'
const STATE_CONDITIONS = { open: IS_OPEN, ended: `NOT (${IS_OPEN})`, any: 'TRUE' }
// An alert sender sees the alerts that address at least one of their locations.
const IS_VISIBLE = `organization_id = :organizationId AND (
  :locations IS NULL
  OR target ->> 'kind' = 'all'
  OR EXISTS (
    SELECT 1 FROM json_each(target, '$.locations')
    WHERE value IN (SELECT value FROM json_each(:locations)))
  OR EXISTS (
    SELECT 1 FROM json_each(target, '$.displayIds') AS ids JOIN displays ON displays.id = ids.value
    WHERE location IN (SELECT value FROM json_each(:locations))))`

export function insertAlert(database: Database, alert: StoredAlert): void {
  getStatement(
    database,
    `INSERT INTO alerts (id, organization_id, provider_ref, chain_id, source_kind, source_name,
       provider_id, message_id, severity, is_exercise, is_silent, sent_at, created_at, starts_at,
       expires_at, has_provider_expiry, ended_at, end_reason, target, headline, areas, instruction,
       description)
     VALUES (:id, :organizationId, :providerRef, :chainId, :sourceKind, :sourceName,
       :providerId, :messageId, :severity, :isExercise, :isSilent, :sentAt, :createdAt, :startsAt,
       :expiresAt, :hasProviderExpiry, :endedAt, :endReason, :target, :headline, :areas,
       :instruction, :description)`,
  ).run({
    ...alert,
    target: JSON.stringify(alert.target),
    areas: JSON.stringify(alert.areas),
    isExercise: Number(alert.isExercise),
    isSilent: Number(alert.isSilent),
    hasProviderExpiry: Number(alert.hasProviderExpiry),
  } satisfies AlertRow)
}

export function endAlert(
  database: Database,
  alert: StoredAlert,
  endReason: AlertEndReason,
  endedAt: number,
): StoredAlert {
  getStatement(database, 'UPDATE alerts SET ended_at = ?, end_reason = ? WHERE id = ?').run(
    endedAt,
    endReason,
    alert.id,
  )
  return { ...alert, endedAt, endReason }
}

export function setAlertSilent(
  database: Database,
  alert: StoredAlert,
  isSilent: boolean,
): StoredAlert {
  getStatement(database, 'UPDATE alerts SET is_silent = ? WHERE id = ?').run(
    Number(isSilent),
    alert.id,
  )
  return { ...alert, isSilent }
}

/** Throws a 404 for an alert that `user` may not see. */
export function getVisibleAlert(
  database: Database,
  user: OrganizationUser,
  alertId: string,
): StoredAlert {
  const values = { alertId, ...getAlertScope(user) }
  const [alert] = selectAlerts(database, `id = :alertId AND ${IS_VISIBLE}`, values)
  if (!alert) throw createNotFoundError('alert')
  return alert
}

export function findAlertByProviderRef(
  database: Database,
  organizationId: string,
  providerRef: string,
): StoredAlert | undefined {
  const condition = 'organization_id = :organizationId AND provider_ref = :providerRef'
  return selectAlerts(database, condition, { organizationId, providerRef })[0]
}

/** A message has one alert for each time that it has entered its feed. */
export function findLatestMessageAlert(
  database: Database,
  messageId: number | null,
): StoredAlert | undefined {
  const condition = 'message_id = :messageId ORDER BY rowid DESC LIMIT 1'
  return selectAlerts(database, condition, { messageId })[0]
}

export function listVisibleAlerts(
  database: Database,
  user: OrganizationUser,
  query: AlertListQuery,
  now: number,
): Page<StoredAlert> {
  const condition = `${IS_VISIBLE} AND ${STATE_CONDITIONS[query.state ?? 'any']}`
  const values = { ...getAlertScope(user), ...getPageBounds(query), now }
  const countSql = `SELECT COUNT(*) AS totalCount FROM alerts WHERE ${condition}`
  const order = 'ORDER BY created_at DESC, rowid DESC LIMIT :limit OFFSET :offset'
  return {
    items: selectAlerts(database, `${condition} ${order}`, values),
    ...getRequiredRow<{ totalCount: number }>(database, countSql, values),
  }
}

export function listOpenAlerts(
  database: Database,
  organizationId: string,
  now: number,
): StoredAlert[] {
  const condition = `organization_id = :organizationId AND ${IS_OPEN}`
  return selectAlerts(database, condition, { organizationId, now })
}

export function listOpenProviderAlerts(
  database: Database,
  providerId: string,
  now: number,
): StoredAlert[] {
  return selectAlerts(database, `provider_id = :providerId AND ${IS_OPEN}`, { providerId, now })
}

/** The alerts of all organizations that started or expired after `since`, up to `now`. */
export function listAlertsCrossingBoundary(
  database: Database,
  since: number,
  now: number,
): StoredAlert[] {
  const condition = `ended_at IS NULL AND expires_at > :since
    AND (expires_at <= :now OR (starts_at > :since AND starts_at <= :now))`
  return selectAlerts(database, condition, { since, now })
}

export function listStartedAlertsWithoutRecipients(
  database: Database,
  now: number,
  limit: number,
): StoredAlert[] {
  const condition = `${IS_OPEN} AND starts_at <= :now
    AND NOT EXISTS (SELECT 1 FROM alert_delivery_totals WHERE alert_id = alerts.id)
    ORDER BY starts_at DESC LIMIT :limit`
  return selectAlerts(database, condition, { now, limit })
}

/** Deletes at most one alert, because its deliveries can be 10,000 rows. Returns the count. */
export function deleteOneAlertCreatedBefore(database: Database, time: number, now: number): number {
  const sql = `DELETE FROM alerts WHERE rowid = (SELECT MIN(rowid) FROM alerts WHERE NOT (${IS_OPEN}))
    AND created_at < :time`
  return getStatement(database, sql).run({ time, now }).changes
}

/** `locations` is a JSON array for an alert sender, and null for an administrator. */
export function getAlertScope(user: OrganizationUser): {
  organizationId: string
  locations: string | null
} {
  const locations = user.role === 'alert_sender' ? JSON.stringify(user.locations) : null
  return { organizationId: user.organizationId, locations }
}

function selectAlerts(database: Database, condition: string, values: object): StoredAlert[] {
  return getStatement<AlertRow>(database, `${SELECT_ALERTS} WHERE ${condition}`)
    .all(values)
    .map((row) => ({
      ...row,
      target: JSON.parse(row.target) as AlertTarget,
      areas: JSON.parse(row.areas) as string[],
      isExercise: row.isExercise === 1,
      isSilent: row.isSilent === 1,
      hasProviderExpiry: row.hasProviderExpiry === 1,
    }))
}
