import { findLogoMediaId, findMediaAssets } from '../media/mediaRepository.js'
import type { DisplayMedia, MediaAsset } from '../media/mediaSchemas.js'
import type { Database } from '../platform/database.js'
import type { AuthenticatedDisplay } from '../platform/principals.js'
import { findPlaylistRevision } from './playlistRepository.js'
import type { DisplayPlaylist } from './playlistSchemas.js'
import { getPlaylist } from './playlistService.js'

const MAX_CACHED_PLAYLIST_COUNT = 200

export interface DisplaySignage {
  playlist: DisplayPlaylist | null
  /** The files of the playlist and the organization's logo, each once. */
  media: DisplayMedia[]
}

export type SignageReader = (display: AuthenticatedDisplay) => DisplaySignage

const NO_SIGNAGE: DisplaySignage = { playlist: null, media: [] }

function toDisplayMedia({ id, mime, sizeBytes, checksum }: MediaAsset): DisplayMedia {
  return { id, mime, sizeBytes, checksum }
}

/** Caches by revision, because thousands of displays sync the same playlist after each save. */
export function createSignageReader(database: Database): SignageReader {
  const cache = new Map<string, { revision: number; signage: DisplaySignage }>()

  function readPlaylistSignage(organizationId: string, playlistId: string): DisplaySignage {
    const revision = findPlaylistRevision(database, playlistId)
    if (revision === undefined) return NO_SIGNAGE
    const cached = cache.get(playlistId)
    if (cached?.revision === revision) return cached.signage

    const { id, name, updatedAt, items, media } = getPlaylist(database, organizationId, playlistId)
    const signage = { playlist: { id, name, updatedAt, items }, media: media.map(toDisplayMedia) }
    cache.set(playlistId, { revision, signage })
    const [oldestPlaylistId] = cache.keys()
    if (oldestPlaylistId && cache.size > MAX_CACHED_PLAYLIST_COUNT) cache.delete(oldestPlaylistId)
    return signage
  }

  return ({ organizationId, playlistId }) => {
    const signage = playlistId ? readPlaylistSignage(organizationId, playlistId) : NO_SIGNAGE
    const logoMediaId = findLogoMediaId(database, organizationId)
    if (logoMediaId === null || signage.media.some(({ id }) => id === logoMediaId)) return signage
    const logo = findMediaAssets(database, organizationId, [logoMediaId]).map(toDisplayMedia)
    return { ...signage, media: [...logo, ...signage.media] }
  }
}
