import { randomUUID } from 'node:crypto'
import { findMediaAssets, getMediaUsage } from '../media/mediaRepository.js'
import type { ServerContext } from '../platform/context.js'
import type { Database } from '../platform/database.js'
import { ApiError } from '../platform/errors.js'
import { formatNames } from '../platform/formatNames.js'
import type { OrganizationUser } from '../platform/principals.js'
import { listAssignedDisplays } from './assignmentRepository.js'
import { assertItemMedia, getTotalDurationSec, listMediaIds, omitMedia } from './itemMedia.js'
import {
  countPlaylists,
  deletePlaylistRow,
  getPlaylistHeader,
  listPlaylistItems,
  writePlaylist,
} from './playlistRepository.js'
import type { Playlist, PlaylistInput, PlaylistUpdate } from './playlistSchemas.js'

const MAX_PLAYLIST_COUNT = 2000

export function getPlaylist(
  database: Database,
  organizationId: string,
  playlistId: string,
): Playlist {
  const header = getPlaylistHeader(database, organizationId, playlistId)
  const items = listPlaylistItems(database, playlistId)
  return { ...header, items, media: findMediaAssets(database, organizationId, listMediaIds(items)) }
}

function savePlaylist(
  { database, clock, auditLog, displayGateway }: ServerContext,
  user: OrganizationUser,
  playlist: PlaylistInput & { id: string },
  event: { action: `playlist.${string}`; summary: string },
): void {
  const { organizationId } = user
  const { id, name, items } = playlist
  const media = findMediaAssets(database, organizationId, listMediaIds(items))
  const mediaById = new Map(media.map((asset) => [asset.id, asset]))
  assertItemMedia(items, mediaById)
  database.transaction(() => {
    writePlaylist(database, {
      id,
      organizationId,
      name,
      items,
      totalDurationSec: getTotalDurationSec(items, mediaById),
      updatedByName: user.name,
      updatedAt: clock.now(),
    })
    auditLog.record({ organizationId, actor: user, targetId: id, ...event })
  })()
  const displayIds = listAssignedDisplays(database, id).map((display) => display.id)
  displayGateway.notifyConfigChanged({ displayIds })
}

export function createPlaylist(
  context: ServerContext,
  user: OrganizationUser,
  input: PlaylistInput,
): Playlist {
  if (countPlaylists(context.database, user.organizationId) >= MAX_PLAYLIST_COUNT) {
    const message = `An organization can have up to ${MAX_PLAYLIST_COUNT} playlists. Delete one that you no longer use.`
    throw new ApiError(409, 'playlist_limit_reached', message)
  }
  const id = randomUUID()
  const summary = `Created the playlist “${input.name}”`
  savePlaylist(context, user, { ...input, id }, { action: 'playlist.created', summary })
  return getPlaylist(context.database, user.organizationId, id)
}

export function updatePlaylist(
  context: ServerContext,
  user: OrganizationUser,
  playlistId: string,
  update: PlaylistUpdate,
): Playlist {
  const current = getPlaylistHeader(context.database, user.organizationId, playlistId)
  if (current.revision !== update.revision) {
    const message = `${current.updatedByName} saved this playlist while you were editing it.`
    throw new ApiError(409, 'edit_conflict', message, { revision: current.revision })
  }
  const summary =
    current.name === update.name
      ? `Edited the playlist “${update.name}”`
      : `Edited the playlist “${current.name}” and renamed it to “${update.name}”`
  savePlaylist(
    context,
    user,
    { ...update, id: playlistId },
    { action: 'playlist.updated', summary },
  )
  return getPlaylist(context.database, user.organizationId, playlistId)
}

/** Saves a new revision of every playlist that uses `mediaId`, without that file. */
export function removeMediaFromPlaylists(
  context: ServerContext,
  user: OrganizationUser,
  mediaId: string,
): void {
  for (const playlist of getMediaUsage(context.database, user.organizationId, mediaId).playlists) {
    const items = omitMedia(listPlaylistItems(context.database, playlist.id), mediaId)
    const summary = `Removed a deleted file from the playlist “${playlist.name}”`
    savePlaylist(context, user, { ...playlist, items }, { action: 'playlist.updated', summary })
  }
}

export function deletePlaylist(
  { database, auditLog, displayGateway }: ServerContext,
  user: OrganizationUser,
  playlistId: string,
  { force }: { force: boolean },
): void {
  const { organizationId } = user
  const { name } = getPlaylistHeader(database, organizationId, playlistId)
  const displays = listAssignedDisplays(database, playlistId)
  if (displays.length > 0 && !force) {
    const message = `“${name}” is playing on ${formatNames(displays)}.`
    throw new ApiError(409, 'playlist_in_use', message, { displays })
  }
  database.transaction(() => {
    deletePlaylistRow(database, playlistId)
    auditLog.record({
      organizationId,
      actor: user,
      action: 'playlist.deleted',
      targetId: playlistId,
      summary: `Deleted the playlist “${name}”`,
    })
  })()
  displayGateway.notifyConfigChanged({ displayIds: displays.map((display) => display.id) })
}
