import { toIsoTime } from '../platform/clock.js'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import type { DisplayFilter, FleetSummary, LocationUsage } from './displaySchemas.js'
import { DISPLAY_STATUS_SQL } from './displayStatus.js'
import { IN_SCOPE_SQL, NEEDS_UPDATE_SQL, type FleetScope } from './fleetScope.js'
import { foldText, toSortKey } from './sortKeys.js'

const MAX_SEARCH_WORD_COUNT = 8

const SORT_EXPRESSIONS: Record<DisplayFilter['sort'], string> = {
  name: 'name_sort_key',
  location: 'location_sort_key',
  // The displays that need attention come first.
  status: `CASE ${DISPLAY_STATUS_SQL} WHEN 'offline' THEN 0 WHEN 'alerting' THEN 1
    WHEN 'blocked' THEN 2 WHEN 'mirroring' THEN 3 WHEN 'idle' THEN 4 ELSE 5 END`,
  playlist: '(SELECT name FROM playlists WHERE id = playlist_id) COLLATE NOCASE',
  version: 'app_version_rank',
  lastSeen: 'last_seen_at',
}

/** Without `bounds`, returns every match. */
export function findDisplayIds(
  database: Database,
  scope: FleetScope,
  filter: DisplayFilter,
  bounds = { limit: -1, offset: 0 },
): string[] {
  const { condition, parameters } = buildCondition(filter)
  const tieBreaker = filter.sort === 'name' ? '' : ', name_sort_key'
  return database
    .prepare<unknown[], string>(
      `SELECT id FROM displays WHERE ${condition}
       ORDER BY ${SORT_EXPRESSIONS[filter.sort]} ${filter.direction} NULLS LAST${tieBreaker}, rowid
       LIMIT :limit OFFSET :offset`,
    )
    .pluck()
    .all({ ...scope, ...parameters, ...bounds })
}

export function countDisplays(
  database: Database,
  scope: FleetScope,
  filter: DisplayFilter,
): number {
  const { condition, parameters } = buildCondition(filter)
  const statement = database.prepare(`SELECT count(*) FROM displays WHERE ${condition}`)
  return Number(statement.pluck().get({ ...scope, ...parameters }))
}

export function getFleetSummary(database: Database, scope: FleetScope): FleetSummary {
  const row = getRequiredRow<
    Omit<FleetSummary, 'oldestOfflineSeenAt'> & { oldestOfflineSeenAt: number | null }
  >(
    database,
    `SELECT count(*) AS totalCount,
       count(*) FILTER (WHERE status NOT IN ('offline', 'unpaired')) AS onlineCount,
       count(*) FILTER (WHERE status = 'mirroring') AS presentingCount,
       count(DISTINCT location) FILTER (WHERE status = 'mirroring') AS presentingLocationCount,
       count(*) FILTER (WHERE status = 'offline') AS offlineCount,
       min(last_seen_at) FILTER (WHERE status = 'offline') AS oldestOfflineSeenAt,
       count(*) FILTER (WHERE status = 'unpaired') AS unpairedCount,
       count(*) FILTER (WHERE needs_update) AS needsUpdateCount,
       :minimumAppVersion AS minimumAppVersion
     FROM (
       SELECT location, last_seen_at, ${DISPLAY_STATUS_SQL} AS status,
         ${NEEDS_UPDATE_SQL} AS needs_update
       FROM displays WHERE ${IN_SCOPE_SQL}
     )`,
    scope,
  )
  return { ...row, oldestOfflineSeenAt: toIsoTime(row.oldestOfflineSeenAt) }
}

export function listLocations(database: Database, scope: FleetScope): LocationUsage[] {
  return getStatement<LocationUsage>(
    database,
    `SELECT location AS name, count(*) AS displayCount FROM displays
     WHERE ${IN_SCOPE_SQL} AND location != '' GROUP BY location`,
  )
    .all(scope)
    .map((location) => ({ location, sortKey: toSortKey(location.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ location }) => location)
}

function buildCondition(filter: DisplayFilter): { condition: string; parameters: object } {
  const { location, status, needsUpdate, playlistId } = filter
  const words = foldText(filter.search ?? '').match(/\S+/g) ?? []
  const wordParameters = Object.fromEntries(
    words.slice(0, MAX_SEARCH_WORD_COUNT).map((word, index) => [`word${index}`, word]),
  )
  const conditions = [
    IN_SCOPE_SQL,
    ...Object.keys(wordParameters).map((name) => `instr(search_text, :${name})`),
  ]
  if (location !== undefined) conditions.push('location = :location')
  if (status === 'online') conditions.push(`${DISPLAY_STATUS_SQL} NOT IN ('offline', 'unpaired')`)
  else if (status) conditions.push(`${DISPLAY_STATUS_SQL} = :status`)
  if (needsUpdate) conditions.push(`${NEEDS_UPDATE_SQL} = ${Number(needsUpdate === 'true')}`)
  if (playlistId) conditions.push(`playlist_id IS nullif(:playlistId, 'none')`)
  return {
    condition: conditions.join(' AND '),
    parameters: { ...wordParameters, location, status, playlistId },
  }
}
