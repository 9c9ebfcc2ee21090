import { formatCount } from '../../formatting'
import type { MediaAsset, MediaEntry } from './mediaApi'

const SIZE_UNITS = ['KB', 'MB', 'GB', 'TB']
const BYTES_PER_KB = 1024

const FORMAT_NAMES: Record<string, string> = {
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'image/gif': 'GIF',
  'image/webp': 'WebP',
  'video/mp4': 'MP4',
  'video/quicktime': 'MOV',
  'video/webm': 'WebM',
}

/** Formats `sizeBytes` as in "840 KB" and "1.2 GB". A file under 1 KB counts as 1 KB. */
export function formatFileSize(sizeBytes: number): string {
  let value = Math.ceil(sizeBytes / BYTES_PER_KB)
  let unitIndex = 0
  while (value >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
    value /= BYTES_PER_KB
    unitIndex += 1
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`
}

export function getFormatName({ mime }: MediaAsset): string {
  return FORMAT_NAMES[mime] ?? mime
}

export function formatDimensions({ width, height }: MediaAsset): string {
  return `${width} × ${height}`
}

/** Returns null for a file that nothing uses. */
export function formatUsage({ playlists, isLogo }: MediaEntry['usage']): string | null {
  const playlistCount = formatCount(playlists.length, 'playlist')
  if (isLogo) return playlists.length > 0 ? `Logo, ${playlistCount}` : 'Logo'
  return playlists.length > 0 ? `In ${playlistCount}` : null
}
