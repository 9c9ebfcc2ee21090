import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import type { OrganizationUser } from '../platform/principals.js'
import type { AlertTarget } from './alertSchemas.js'

export interface Recipient {
  id: string
  location: string
}

/** Selects the paired displays that a target addresses. Bind `getRecipientValues`. */
export const FROM_RECIPIENTS = `
  FROM displays
  WHERE organization_id = :organizationId AND credential_hash IS NOT NULL
    AND (:locations IS NULL OR location IN (SELECT value FROM json_each(:locations)))
    AND (:displayIds IS NULL OR id IN (SELECT value FROM json_each(:displayIds)))`

export function getRecipientValues(organizationId: string, target: AlertTarget): object {
  return {
    organizationId,
    locations: target.kind === 'locations' ? JSON.stringify(target.locations) : null,
    displayIds: target.kind === 'displays' ? JSON.stringify(target.displayIds) : null,
  }
}

export function listRecipients(
  database: Database,
  organizationId: string,
  target: AlertTarget,
): Recipient[] {
  return getStatement<Recipient>(database, `SELECT id, location ${FROM_RECIPIENTS}`).all(
    getRecipientValues(organizationId, target),
  )
}

export function countRecipients(
  database: Database,
  organizationId: string,
  target: AlertTarget,
): number {
  const sql = `SELECT COUNT(*) AS recipientCount ${FROM_RECIPIENTS}`
  const values = getRecipientValues(organizationId, target)
  return getRequiredRow<{ recipientCount: number }>(database, sql, values).recipientCount
}

export function hasRecipients(
  database: Database,
  organizationId: string,
  target: AlertTarget,
): boolean {
  const values = getRecipientValues(organizationId, target)
  return getStatement(database, `SELECT 1 ${FROM_RECIPIENTS} LIMIT 1`).get(values) !== undefined
}

export function isRecipient(target: AlertTarget, display: Recipient): boolean {
  if (target.kind === 'locations') return target.locations.includes(display.location)
  return target.kind === 'all' || target.displayIds.includes(display.id)
}

/** No location means every display. */
export function createLocationTarget(locations: string[]): AlertTarget {
  return locations.length === 0 ? { kind: 'all' } : { kind: 'locations', locations }
}

/** An alert sender may send and end only alerts that stay within their locations. */
export function isTargetAllowed(
  database: Database,
  user: OrganizationUser,
  target: AlertTarget,
): boolean {
  if (user.role === 'administrator') return true
  if (target.kind === 'all') return false
  const locations =
    target.kind === 'locations'
      ? target.locations
      : listDisplayLocations(database, user.organizationId, target.displayIds)
  return locations.every((location) => user.locations.includes(location))
}

/** Includes unpaired displays, because a replacement device shows the alerts of its record. */
function listDisplayLocations(
  database: Database,
  organizationId: string,
  displayIds: string[],
): string[] {
  return getStatement<{ location: string }>(
    database,
    `SELECT DISTINCT location FROM displays
     WHERE id IN (SELECT value FROM json_each(?)) AND +organization_id = ?`,
  )
    .all(JSON.stringify(displayIds), organizationId)
    .map(({ location }) => location)
}
