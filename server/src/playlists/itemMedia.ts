import type { MediaAsset } from '../media/mediaSchemas.js'
import { createFieldError } from '../platform/errors.js'
import type { PlaylistItemInput } from './playlistItemSchemas.js'

export function getItemMediaId(item: PlaylistItemInput): string | null {
  if (item.kind === 'website') return null
  if (item.kind !== 'template') return item.mediaId
  return item.templateId === 'announcement' ? item.templateFields.photoMediaId : null
}

export function listMediaIds(items: readonly PlaylistItemInput[]): string[] {
  return items.flatMap((item) => getItemMediaId(item) ?? [])
}

/** Throws a 400 for the first item whose file is missing from `mediaById` or of another kind. */
export function assertItemMedia(
  items: readonly PlaylistItemInput[],
  mediaById: ReadonlyMap<string, MediaAsset>,
): void {
  for (const [index, item] of items.entries()) {
    const mediaId = getItemMediaId(item)
    if (mediaId === null) continue
    const fieldName = item.kind === 'template' ? 'templateFields.photoMediaId' : 'mediaId'
    const expectedKind = item.kind === 'video' ? 'video' : 'image'
    if (mediaById.get(mediaId)?.kind !== expectedKind) {
      throw createFieldError(
        `items.${index}.${fieldName}`,
        `That ${expectedKind} isn’t in the media library. Choose another one.`,
      )
    }
  }
}

export function getTotalDurationSec(
  items: readonly PlaylistItemInput[],
  mediaById: ReadonlyMap<string, MediaAsset>,
): number {
  const durationsSec = items.map((item) =>
    item.kind === 'video'
      ? (mediaById.get(item.mediaId)?.durationMs ?? 0) / 1000
      : item.durationSec,
  )
  return Math.round(durationsSec.reduce((total, durationSec) => total + durationSec, 0))
}

/** Drops the image and video items that play `mediaId`. An announcement only loses its photo. */
export function omitMedia(
  items: readonly PlaylistItemInput[],
  mediaId: string,
): PlaylistItemInput[] {
  return items.flatMap((item): PlaylistItemInput[] => {
    if (getItemMediaId(item) !== mediaId) return [item]
    if (item.kind !== 'template' || item.templateId !== 'announcement') return []
    return [{ ...item, templateFields: { ...item.templateFields, photoMediaId: null } }]
  })
}
