import { getItemMediaId, type Playlist, type PlaylistItem } from '../../src/signage/playlistItems'
import type { SyncResponseOverrides } from '../syncResponse'
import { createTestMedia } from './fakeMediaStorage'

/** The file of an image or video item has the item's own `id`. */
export function createTestItem(
  kind: 'image' | 'video' | 'website',
  id: string,
  durationSec = 10,
): PlaylistItem {
  const base = { id, order: 0, durationSec }
  return kind === 'website'
    ? { ...base, kind, url: `https://example.edu/${id}` }
    : { ...base, kind, mediaId: id }
}

export function createTestPlaylist(items: PlaylistItem[], id = 'lobby'): Playlist {
  const orderedItems = items.map((item, order) => ({ ...item, order }))
  return { id, name: 'Lobby', updatedAt: '2027-01-11T10:00:00Z', items: orderedItems }
}

/** The part of a sync reply that assigns `items`. */
export function createSignageReply(items: PlaylistItem[]): SyncResponseOverrides {
  const mediaIds = items.flatMap((item) => getItemMediaId(item) ?? [])
  return { playlist: createTestPlaylist(items), media: mediaIds.map(createTestMedia) }
}
