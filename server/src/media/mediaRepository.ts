import { foldText } from '../displays/sortKeys.js'
import { toIsoTime } from '../platform/clock.js'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import { createNotFoundError } from '../platform/errors.js'
import { getPageBounds, type Page } from '../platform/schemas.js'
import type { MediaAsset, MediaLibraryEntry, MediaQuery, MediaUsage } from './mediaSchemas.js'
import type { MediaProperties } from './processing/mediaWorker.js'

const ASSET_COLUMNS = `id, file_name AS fileName, kind, mime, size_bytes AS sizeBytes, checksum,
  width, height, duration_ms AS durationMs, has_thumbnail AS hasThumbnail, created_at AS createdAt`

const SORT_CLAUSES: Record<MediaQuery['sort'], string> = {
  newest: 'created_at DESC, rowid DESC',
  name: 'search_text, rowid',
  largest: 'size_bytes DESC, rowid',
}

const FILTER_CLAUSE = `organization_id = :organizationId
  AND instr(search_text, :search)
  AND (:kind IS NULL OR kind = :kind)
  AND (:isUsed IS NULL OR :isUsed = (
    EXISTS (SELECT 1 FROM playlist_items WHERE media_id = media_assets.id)
    OR id IS (SELECT logo_media_id FROM organizations WHERE organizations.id = :organizationId)
  ))`

interface AssetRow extends Omit<MediaAsset, 'hasThumbnail' | 'createdAt'> {
  hasThumbnail: number
  createdAt: number
}

interface NewAsset extends MediaProperties {
  id: string
  organizationId: string
  fileName: string
  createdAt: number
}

function toMediaAsset(row: AssetRow): MediaAsset {
  return { ...row, hasThumbnail: row.hasThumbnail === 1, createdAt: toIsoTime(row.createdAt) }
}

export function insertMediaAsset(database: Database, asset: NewAsset): void {
  getStatement(
    database,
    `INSERT INTO media_assets (id, organization_id, file_name, search_text, kind, mime, size_bytes,
       checksum, width, height, duration_ms, has_thumbnail, created_at)
     VALUES (:id, :organizationId, :fileName, :searchText, :kind, :mime, :sizeBytes,
       :checksum, :width, :height, :durationMs, :kind = 'image', :createdAt)`,
  ).run({ ...asset, searchText: foldText(asset.fileName) })
}

export function hasMediaAsset(database: Database, mediaId: string): boolean {
  return Boolean(getStatement(database, 'SELECT 1 FROM media_assets WHERE id = ?').get(mediaId))
}

/** Omits the IDs that `organizationId` does not own. */
export function findMediaAssets(
  database: Database,
  organizationId: string,
  mediaIds: readonly string[],
): MediaAsset[] {
  // The unary plus keeps SQLite on the primary key instead of scanning the organization's files.
  return getStatement<AssetRow>(
    database,
    `SELECT ${ASSET_COLUMNS} FROM media_assets
     WHERE id IN (SELECT value FROM json_each(?)) AND +organization_id = ?`,
  )
    .all(JSON.stringify(mediaIds), organizationId)
    .map(toMediaAsset)
}

/** Throws a 404 unless `organizationId` owns the file. */
export function getMediaAsset(
  database: Database,
  organizationId: string,
  mediaId: string,
): MediaAsset {
  const [asset] = findMediaAssets(database, organizationId, [mediaId])
  if (!asset) throw createNotFoundError('file')
  return asset
}

export function findLogoMediaId(database: Database, organizationId: string): string | null {
  return getRequiredRow<{ logoMediaId: string | null }>(
    database,
    'SELECT logo_media_id AS logoMediaId FROM organizations WHERE id = ?',
    organizationId,
  ).logoMediaId
}

export function getMediaUsage(
  database: Database,
  organizationId: string,
  mediaId: string,
): MediaUsage {
  const playlists = getStatement<{ id: string; name: string }>(
    database,
    `SELECT id, name FROM playlists
     WHERE id IN (SELECT playlist_id FROM playlist_items WHERE media_id = ?)
     ORDER BY name COLLATE NOCASE`,
  ).all(mediaId)
  return { playlists, isLogo: findLogoMediaId(database, organizationId) === mediaId }
}

export function getLibraryEntry(
  database: Database,
  organizationId: string,
  mediaId: string,
): MediaLibraryEntry {
  const asset = getMediaAsset(database, organizationId, mediaId)
  return { ...asset, usage: getMediaUsage(database, organizationId, mediaId) }
}

export function listLibraryEntries(
  database: Database,
  organizationId: string,
  query: MediaQuery,
): Page<MediaLibraryEntry> {
  const filter = {
    organizationId,
    search: foldText(query.search),
    kind: query.kind ?? null,
    isUsed: query.usage ? Number(query.usage === 'used') : null,
  }
  const items = getStatement<AssetRow>(
    database,
    `SELECT ${ASSET_COLUMNS} FROM media_assets WHERE ${FILTER_CLAUSE}
     ORDER BY ${SORT_CLAUSES[query.sort]} LIMIT :limit OFFSET :offset`,
  )
    .all({ ...filter, ...getPageBounds(query) })
    .map((row) => ({
      ...toMediaAsset(row),
      usage: getMediaUsage(database, organizationId, row.id),
    }))
  const { totalCount } = getRequiredRow<{ totalCount: number }>(
    database,
    `SELECT count(*) AS totalCount FROM media_assets WHERE ${FILTER_CLAUSE}`,
    filter,
  )
  return { items, totalCount }
}

export function getUsedBytes(database: Database, organizationId: string): number {
  return getRequiredRow<{ usedBytes: number }>(
    database,
    'SELECT total(size_bytes) AS usedBytes FROM media_assets WHERE organization_id = ?',
    organizationId,
  ).usedBytes
}

export function updateFileName(database: Database, mediaId: string, fileName: string): void {
  getStatement(database, 'UPDATE media_assets SET file_name = ?, search_text = ? WHERE id = ?').run(
    fileName,
    foldText(fileName),
    mediaId,
  )
}

export function markThumbnailStored(database: Database, mediaId: string): void {
  getStatement(database, 'UPDATE media_assets SET has_thumbnail = 1 WHERE id = ?').run(mediaId)
}

export function deleteMediaAsset(database: Database, mediaId: string): void {
  getStatement(database, 'DELETE FROM media_assets WHERE id = ?').run(mediaId)
}
