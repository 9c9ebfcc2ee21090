import type { Schemas } from '@hallbeam/api-client'
import { TEMPLATE_NAMES } from '@hallbeam/signage-templates'

export type Playlist = Schemas['DisplayPlaylist']
export type PlaylistItem = Schemas['PlaylistItem']

/** The file without which `item` cannot play, if any. */
export function getItemMediaId(item: PlaylistItem): string | null {
  if (item.kind === 'image' || item.kind === 'video') return item.mediaId
  if (item.kind === 'template' && item.templateId === 'announcement')
    return item.templateFields.photoMediaId
  return null
}

/** False for an item from a newer server that this version cannot draw. */
export function isItemSupported(item: PlaylistItem): boolean {
  if (item.kind === 'template') return item.templateId in TEMPLATE_NAMES
  return ['image', 'video', 'website'].includes(item.kind)
}

export function isSameRevision(left: Playlist | null, right: Playlist | null): boolean {
  return JSON.stringify(left) === JSON.stringify(right)
}
