import { toIsoTime } from '../platform/clock.js'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import { createNotFoundError } from '../platform/errors.js'
import { getItemMediaId } from './itemMedia.js'
import type { PlaylistItem, PlaylistItemInput } from './playlistItemSchemas.js'
import type { PlaylistHeader, PlaylistSummary } from './playlistSchemas.js'

const HEADER_COLUMNS = `id, name, revision, item_count AS itemCount,
  total_duration_sec AS totalDurationSec, updated_by_name AS updatedByName, updated_at AS updatedAt,
  (SELECT count(*) FROM displays WHERE playlist_id = playlists.id) AS displayCount`

const nameCollator = new Intl.Collator('en', { numeric: true })

interface HeaderRow extends Omit<PlaylistHeader, 'updatedAt'> {
  updatedAt: number
}

interface PlaylistRecord {
  id: string
  organizationId: string
  name: string
  items: readonly PlaylistItemInput[]
  totalDurationSec: number
  updatedByName: string
  updatedAt: number
}

function toHeader(row: HeaderRow): PlaylistHeader {
  return { ...row, updatedAt: toIsoTime(row.updatedAt) }
}

function parseItem(content: string, order: number): PlaylistItem {
  return { ...(JSON.parse(content) as PlaylistItemInput), order }
}

export function listPlaylistSummaries(
  database: Database,
  organizationId: string,
): PlaylistSummary[] {
  return getStatement<HeaderRow & { content: string | null }>(
    database,
    `SELECT ${HEADER_COLUMNS}, content FROM playlists
     LEFT JOIN playlist_items ON playlist_id = playlists.id AND item_index = 0
     WHERE organization_id = ?`,
  )
    .all(organizationId)
    .map(({ content, ...row }) => ({
      ...toHeader(row),
      firstItem: content === null ? null : parseItem(content, 0),
    }))
    .sort((first, second) => nameCollator.compare(first.name, second.name))
}

export function countPlaylists(database: Database, organizationId: string): number {
  return getRequiredRow<{ playlistCount: number }>(
    database,
    'SELECT count(*) AS playlistCount FROM playlists WHERE organization_id = ?',
    organizationId,
  ).playlistCount
}

/** Throws a 404 unless `organizationId` owns the playlist. */
export function getPlaylistHeader(
  database: Database,
  organizationId: string,
  playlistId: string,
): PlaylistHeader {
  const row = getStatement<HeaderRow>(
    database,
    `SELECT ${HEADER_COLUMNS} FROM playlists WHERE id = ? AND organization_id = ?`,
  ).get(playlistId, organizationId)
  if (!row) throw createNotFoundError('playlist')
  return toHeader(row)
}

export function findPlaylistRevision(database: Database, playlistId: string): number | undefined {
  return getStatement<{ revision: number }>(
    database,
    'SELECT revision FROM playlists WHERE id = ?',
  ).get(playlistId)?.revision
}

export function listPlaylistItems(database: Database, playlistId: string): PlaylistItem[] {
  return getStatement<{ content: string }>(
    database,
    'SELECT content FROM playlist_items WHERE playlist_id = ? ORDER BY item_index',
  )
    .all(playlistId)
    .map(({ content }, order) => parseItem(content, order))
}

/** Inserts the playlist, or replaces it with its next revision. Call it inside a transaction. */
export function writePlaylist(database: Database, { items, ...playlist }: PlaylistRecord): void {
  getStatement(
    database,
    `INSERT INTO playlists (id, organization_id, name, revision, item_count, total_duration_sec,
       updated_by_name, updated_at)
     VALUES (:id, :organizationId, :name, 1, :itemCount, :totalDurationSec,
       :updatedByName, :updatedAt)
     ON CONFLICT (id) DO UPDATE SET name = :name, revision = revision + 1, item_count = :itemCount,
       total_duration_sec = :totalDurationSec, updated_by_name = :updatedByName,
       updated_at = :updatedAt`,
  ).run({ ...playlist, itemCount: items.length })

  getStatement(database, 'DELETE FROM playlist_items WHERE playlist_id = ?').run(playlist.id)
  const insertItem = getStatement(
    database,
    'INSERT INTO playlist_items (playlist_id, item_index, content, media_id) VALUES (?, ?, ?, ?)',
  )
  for (const [index, item] of items.entries()) {
    insertItem.run(playlist.id, index, JSON.stringify(item), getItemMediaId(item))
  }
}

export function deletePlaylistRow(database: Database, playlistId: string): void {
  getStatement(database, 'DELETE FROM playlists WHERE id = ?').run(playlistId)
}
