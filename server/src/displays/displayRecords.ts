import { toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { getStatement, type Database } from '../platform/database.js'
import { createNotFoundError } from '../platform/errors.js'
import type { OrganizationUser } from '../platform/principals.js'
import type { Display, DisplayListItem } from './displaySchemas.js'
import { DISPLAY_STATUS_SQL } from './displayStatus.js'
import { getFleetScope, IN_SCOPE_SQL, NEEDS_UPDATE_SQL, type FleetScope } from './fleetScope.js'

type FlagField = 'needsUpdate' | 'showFooter' | 'allowTakeover' | 'hasOwnPin'
type TimeField = 'lastSeenAt' | 'pairedAt' | 'createdAt'
type JsonField = 'warnings' | 'performance'

export type DisplayRecord = Omit<Display, 'isConnected'>
type DisplayRow = Omit<DisplayRecord, FlagField | TimeField | JsonField | 'warningCount'> &
  Record<FlagField | TimeField, number> &
  Record<JsonField, string>

/** Returns the displays in the order of `ids`, without those that are outside `scope`. */
export function listDisplaysById(
  database: Database,
  scope: FleetScope,
  ids: readonly string[],
): DisplayRecord[] {
  // CROSS JOIN makes SQLite iterate over the IDs instead of the organization's displays.
  return getStatement<DisplayRow>(
    database,
    `SELECT displays.id, displays.name, location, connection_name AS connectionName,
       ${DISPLAY_STATUS_SQL} AS status, playlist_id AS playlistId, playlists.name AS playlistName,
       app_version AS appVersion, ${NEEDS_UPDATE_SQL} AS needsUpdate, last_seen_at AS lastSeenAt,
       wifi_name AS wifiName, time_zone AS timeZone, show_footer AS showFooter,
       allow_takeover AS allowTakeover, mirroring_mode AS mirroringMode,
       admin_pin_hash IS NOT NULL AS hasOwnPin, device_id AS deviceId, model,
       now_playing AS nowPlaying, presenter_name AS presenterName, lan_url AS lanUrl, warnings,
       performance, paired_at AS pairedAt, displays.created_at AS createdAt
     FROM json_each(:ids) AS requested
     CROSS JOIN displays ON displays.id = requested.value
     LEFT JOIN playlists ON playlists.id = playlist_id
     WHERE ${IN_SCOPE_SQL}
     ORDER BY requested.key`,
  )
    .all({ ...scope, ids: JSON.stringify(ids) })
    .map(toDisplayRecord)
}

/** Throws a 404 for a display that is unknown or outside the user's scope. */
export function getDisplay(context: ServerContext, user: OrganizationUser, id: string): Display {
  const [display] = listDisplaysById(context.database, getFleetScope(context, user), [id])
  if (!display) throw createNotFoundError('display')
  return { ...display, isConnected: context.displayGateway.isConnected(id) }
}

export function toDisplayListItem(display: DisplayRecord): DisplayListItem {
  return {
    id: display.id,
    name: display.name,
    location: display.location,
    connectionName: display.connectionName,
    status: display.status,
    playlistId: display.playlistId,
    playlistName: display.playlistName,
    appVersion: display.appVersion,
    needsUpdate: display.needsUpdate,
    warningCount: display.warningCount,
    lastSeenAt: display.lastSeenAt,
  }
}

function toDisplayRecord(row: DisplayRow): DisplayRecord {
  const warnings = JSON.parse(row.warnings) as Display['warnings']
  const isOffline = row.status === 'offline'
  return {
    ...row,
    needsUpdate: row.needsUpdate === 1,
    showFooter: row.showFooter === 1,
    allowTakeover: row.allowTakeover === 1,
    hasOwnPin: row.hasOwnPin === 1,
    nowPlaying: isOffline ? null : row.nowPlaying,
    presenterName: isOffline ? null : row.presenterName,
    warnings,
    warningCount: warnings.length,
    performance: JSON.parse(row.performance) as Display['performance'],
    lastSeenAt: toIsoTime(row.lastSeenAt),
    pairedAt: toIsoTime(row.pairedAt),
    createdAt: toIsoTime(row.createdAt),
  }
}
