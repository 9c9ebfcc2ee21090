import { createSampleContent, TEMPLATE_NAMES, type TemplateId } from '@hallbeam/signage-templates'
import { formatCount, formatDuration } from '../../formatting'
import type { MediaAsset } from '../media/mediaApi'
import type { Item, MediaById } from './playlistApi'

const DEFAULT_DURATIONS_SEC = { template: 15, website: 30, media: 10 }
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i

export function createTemplateItem(templateId: TemplateId, nowMs: number): Item {
  return {
    id: crypto.randomUUID(),
    kind: 'template',
    durationSec: DEFAULT_DURATIONS_SEC.template,
    ...createSampleContent(templateId, nowMs),
  }
}

export function createWebsiteItem(): Item {
  const durationSec = DEFAULT_DURATIONS_SEC.website
  return { id: crypto.randomUUID(), kind: 'website', durationSec, url: '' }
}

export function createMediaItem({ id, kind }: MediaAsset): Item {
  return { id: crypto.randomUUID(), kind, durationSec: DEFAULT_DURATIONS_SEC.media, mediaId: id }
}

/** Reads an address that is still being typed, with https as the default scheme. */
export function parseWebAddress(address: string): URL | null {
  const text = address.trim()
  const absoluteAddress = SCHEME_PATTERN.test(text) ? text : `https://${text}`
  if (!URL.canParse(absoluteAddress)) return null
  const url = new URL(absoluteAddress)
  // Chromium percent-encodes a space in the host, where the server's parser refuses it.
  return /^https?:$/.test(url.protocol) && !url.host.includes('%') ? url : null
}

export function getKindName(item: Item): string {
  if (item.kind === 'template') return TEMPLATE_NAMES[item.templateId]
  return { website: 'Website', image: 'Image', video: 'Video' }[item.kind]
}

export function getItemTitle(item: Item, mediaById: MediaById): string {
  if (item.kind === 'template') return item.templateFields.title.trim() || 'Untitled'
  if (item.kind !== 'website') return mediaById.get(item.mediaId)?.fileName ?? 'Missing file'
  return item.url.trim().replace(SCHEME_PATTERN, '').replace(/\/$/, '') || 'No address yet'
}

/** Null for an empty duration field, and for a video that states no length. */
export function getItemDurationSec(item: Item, mediaById: MediaById): number | null {
  if (item.kind !== 'video') return item.durationSec > 0 ? item.durationSec : null
  const durationMs = mediaById.get(item.mediaId)?.durationMs
  return durationMs ? durationMs / 1000 : null
}

export function getTotalDurationSec(items: readonly Item[], mediaById: MediaById): number {
  return items.reduce((total, item) => total + (getItemDurationSec(item, mediaById) ?? 0), 0)
}

export function formatPlaylistSize(itemCount: number, totalDurationSec: number): string {
  if (itemCount === 0) return 'No items'
  return `${formatCount(itemCount, 'item')} · ${formatDuration(totalDurationSec)}`
}
