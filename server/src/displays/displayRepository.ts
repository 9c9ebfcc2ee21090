import { randomUUID } from 'node:crypto'
import { hashAdminPin } from '../organizations/adminPin.js'
import { getStatement, type Database } from '../platform/database.js'
import { updateRows, type ColumnValues } from '../platform/sql.js'
import { allocateConnectionName, toConnectionKey } from './connectionName.js'
import type { DisplayUpdate } from './displaySchemas.js'
import { foldText, toSortKey, toVersionRank } from './sortKeys.js'

/** What a pairing code carries into a display's row. */
export interface PairedDevice {
  deviceId: string
  model: string
  appVersion: string
  credentialHash: string
  revocationTokenHash: string
}

export interface DisplayNames {
  name: string
  location: string
  connectionName: string
}

export type DisplaySettings = Omit<DisplayUpdate, keyof DisplayNames>

export function insertDisplay(
  database: Database,
  now: number,
  display: { organizationId: string; name: string; location: string },
  device: PairedDevice,
): string {
  const id = randomUUID()
  const connectionName = allocateConnectionName(database, display.name, id)
  const values = {
    id,
    organization_id: display.organizationId,
    created_at: now,
    ...toNameColumns({ ...display, connectionName }, true),
    ...toDeviceColumns(now, device),
  }
  const columns = Object.keys(values)
  const placeholders = columns.map((column) => `:${column}`)
  getStatement(
    database,
    `INSERT INTO displays (${columns.join()}) VALUES (${placeholders.join()})`,
  ).run(values)
  return id
}

export function updateDisplayNames(
  database: Database,
  id: string,
  names: DisplayNames,
  isPaired: boolean,
): void {
  updateRows(database, 'displays', [id], toNameColumns(names, isPaired))
}

export function updateDisplaySettings(
  database: Database,
  ids: readonly string[],
  settings: DisplaySettings,
): void {
  updateRows(database, 'displays', ids, {
    wifi_name: settings.wifiName === '' ? null : settings.wifiName,
    time_zone: settings.timeZone,
    playlist_id: settings.playlistId,
    show_footer: settings.showFooter,
    allow_takeover: settings.allowTakeover,
    mirroring_mode: settings.mirroringMode,
    admin_pin_hash: settings.adminPin && hashAdminPin(settings.adminPin),
  })
}

/** Pairs `device` into an existing row. The previous device's credential stops working. */
export function replaceDisplayDevice(
  database: Database,
  now: number,
  display: DisplayNames & { id: string },
  device: PairedDevice,
): void {
  const connectionName = allocateConnectionName(database, display.connectionName, display.id)
  clearDisplayDevices(database, [display.id])
  updateRows(database, 'displays', [display.id], {
    ...toNameColumns({ ...display, connectionName }, true),
    ...toDeviceColumns(now, device),
  })
}

/** Unpairs the displays. Their settings and history stay, for Replace device. */
export function clearDisplayDevices(database: Database, ids: readonly string[]): void {
  updateRows(database, 'displays', ids, {
    credential_hash: null,
    revocation_token_hash: null,
    connection_key: null,
    reported_status: 'idle',
    now_playing: null,
    presenter_name: null,
    lan_url: null,
    warnings: '[]',
    performance: '{}',
  })
}

export function deleteDisplays(database: Database, ids: readonly string[]): void {
  const sql = 'DELETE FROM displays WHERE id IN (SELECT value FROM json_each(?))'
  getStatement(database, sql).run(JSON.stringify(ids))
}

/** Returns the spelling in use, so that "main building" joins "Main Building". */
export function resolveLocation(
  database: Database,
  organizationId: string,
  location: string,
  excludedDisplayId = '',
): string {
  const row = getStatement<{ location: string }>(
    database,
    `SELECT location FROM displays
     WHERE organization_id = ? AND location = ? COLLATE NOCASE AND id != ? LIMIT 1`,
  ).get(organizationId, location, excludedDisplayId)
  return row?.location ?? location
}

export function findPlaylistName(
  database: Database,
  organizationId: string,
  playlistId: string,
): string | undefined {
  const sql = 'SELECT name FROM playlists WHERE organization_id = ? AND id = ?'
  return getStatement<{ name: string }>(database, sql).get(organizationId, playlistId)?.name
}

function toNameColumns(names: DisplayNames, isPaired: boolean): ColumnValues {
  const { name, location, connectionName } = names
  return {
    name,
    location,
    connection_name: connectionName,
    connection_key: isPaired ? toConnectionKey(connectionName) : null,
    search_text: foldText([name, location, connectionName].join('\n')),
    name_sort_key: toSortKey(name),
    location_sort_key: toSortKey(location),
  }
}

function toDeviceColumns(now: number, device: PairedDevice): ColumnValues {
  return {
    device_id: device.deviceId,
    model: device.model,
    app_version: device.appVersion,
    app_version_rank: toVersionRank(device.appVersion),
    credential_hash: device.credentialHash,
    revocation_token_hash: device.revocationTokenHash,
    paired_at: now,
    last_seen_at: now,
  }
}
