import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import type { DisplayAssignment } from './playlistSchemas.js'

// The unary plus keeps SQLite on the primary key instead of scanning the organization's displays.
const OWN_DISPLAYS_CLAUSE = `id IN (SELECT value FROM json_each(:displayIds))
  AND +organization_id = :organizationId`

interface AssignmentTarget {
  organizationId: string
  playlistId: string
  displayIds: readonly string[]
}

function toParameters(target: AssignmentTarget): object {
  return { ...target, displayIds: JSON.stringify(target.displayIds) }
}

export function listDisplayAssignments(
  database: Database,
  organizationId: string,
): DisplayAssignment[] {
  return getStatement<DisplayAssignment>(
    database,
    `SELECT id, name, location, playlist_id AS playlistId FROM displays
     WHERE organization_id = ? ORDER BY name_sort_key`,
  ).all(organizationId)
}

export function listAssignedDisplays(
  database: Database,
  playlistId: string,
): { id: string; name: string }[] {
  return getStatement<{ id: string; name: string }>(
    database,
    'SELECT id, name FROM displays WHERE playlist_id = ? ORDER BY name_sort_key',
  ).all(playlistId)
}

export function ownsAllDisplays(database: Database, target: AssignmentTarget): boolean {
  const { displayCount } = getRequiredRow<{ displayCount: number }>(
    database,
    `SELECT count(*) AS displayCount FROM displays WHERE ${OWN_DISPLAYS_CLAUSE}`,
    toParameters(target),
  )
  return displayCount === new Set(target.displayIds).size
}

/** Returns the IDs of the displays that changed. */
export function assignDisplays(database: Database, target: AssignmentTarget): string[] {
  return getStatement<{ id: string }>(
    database,
    `UPDATE displays SET playlist_id = :playlistId
     WHERE ${OWN_DISPLAYS_CLAUSE} AND playlist_id IS NOT :playlistId RETURNING id`,
  )
    .all(toParameters(target))
    .map(({ id }) => id)
}

/** Returns the IDs of the displays that changed. */
export function unassignDisplays(database: Database, target: AssignmentTarget): string[] {
  return getStatement<{ id: string }>(
    database,
    `UPDATE displays SET playlist_id = NULL
     WHERE ${OWN_DISPLAYS_CLAUSE} AND playlist_id = :playlistId RETURNING id`,
  )
    .all(toParameters(target))
    .map(({ id }) => id)
}
