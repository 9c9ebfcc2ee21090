import { toVersionRank } from '../displays/sortKeys.js'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import type { AuthenticatedDisplay } from '../platform/principals.js'
import { hashToken } from '../platform/tokens.js'
import type { SyncResponse } from './deviceSchemas.js'
import type { DisplayStateEvent, Heartbeat } from './telemetrySchemas.js'

type SyncRow = Omit<SyncResponse['display'], 'showFooter' | 'allowTakeover'> &
  Omit<SyncResponse['settings'], 'publicUrl' | 'adminPin'> & {
    showFooter: number
    allowTakeover: number
    adminPinHash: string
  }

export function findDisplayByToken(
  database: Database,
  column: 'credential_hash' | 'revocation_token_hash',
  token: string,
): AuthenticatedDisplay | undefined {
  return getStatement<AuthenticatedDisplay>(
    database,
    `SELECT id, organization_id AS organizationId, name, location, playlist_id AS playlistId
     FROM displays WHERE ${column} = ?`,
  ).get(hashToken(token))
}

export function isDisplayPaired(database: Database, id: string): boolean {
  const sql = 'SELECT 1 FROM displays WHERE id = ? AND credential_hash IS NOT NULL'
  return getStatement(database, sql).get(id) !== undefined
}

export function getDisplayConfiguration(
  database: Database,
  id: string,
  publicUrl: string,
): Pick<SyncResponse, 'display' | 'settings'> {
  const {
    organizationName,
    accentColor,
    logoMediaId,
    minimumAppVersion,
    adminPinHash,
    ...display
  } = getRequiredRow<SyncRow>(
    database,
    `SELECT displays.id, displays.name, connection_name AS connectionName, location,
         wifi_name AS wifiName, time_zone AS timeZone, show_footer AS showFooter,
         allow_takeover AS allowTakeover, mirroring_mode AS mirroringMode,
         organizations.name AS organizationName, accent_color AS accentColor,
         logo_media_id AS logoMediaId, minimum_app_version AS minimumAppVersion,
         coalesce(displays.admin_pin_hash, organizations.admin_pin_hash) AS adminPinHash
       FROM displays JOIN organizations ON organizations.id = organization_id
       WHERE displays.id = ?`,
    id,
  )
  const adminPin = JSON.parse(adminPinHash) as SyncResponse['settings']['adminPin']
  return {
    display: {
      ...display,
      showFooter: display.showFooter === 1,
      allowTakeover: display.allowTakeover === 1,
    },
    settings: {
      organizationName,
      accentColor,
      logoMediaId,
      minimumAppVersion,
      publicUrl,
      adminPin,
    },
  }
}

export function storeHeartbeat(
  database: Database,
  now: number,
  id: string,
  { appVersion, status, warnings, lanUrl, performance = {} }: Heartbeat,
): void {
  getStatement(
    database,
    `UPDATE displays SET last_seen_at = ?, app_version = coalesce(?, app_version),
       app_version_rank = coalesce(?, app_version_rank),
       reported_status = coalesce(?, reported_status), warnings = ?, lan_url = ?, performance = ?
     WHERE id = ? AND credential_hash IS NOT NULL`,
  ).run(
    now,
    appVersion ?? null,
    appVersion ? toVersionRank(appVersion) : null,
    status ?? null,
    JSON.stringify(warnings),
    lanUrl,
    JSON.stringify(performance),
    id,
  )
}

export function storeDisplayState(
  database: Database,
  now: number,
  id: string,
  { status, nowPlaying, presenterName }: DisplayStateEvent,
): void {
  getStatement(
    database,
    `UPDATE displays SET last_seen_at = ?, reported_status = ?, now_playing = ?, presenter_name = ?
     WHERE id = ? AND credential_hash IS NOT NULL`,
  ).run(now, status, nowPlaying, presenterName, id)
}
