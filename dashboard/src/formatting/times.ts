import { format, formatDistanceStrict } from 'date-fns'

const MINUTE_MS = 60_000

/** Formats an ISO 8601 `timestamp` in the browser's time zone, as in "Jan 11, 2027, 9:05 AM". */
export function formatDateTime(timestamp: string): string {
  return format(timestamp, 'PP, p')
}

export function formatDate(timestamp: string): string {
  return format(timestamp, 'PP')
}

export function formatRelativeTime(timestamp: string, nowMs: number): string {
  if (Math.abs(nowMs - Date.parse(timestamp)) < MINUTE_MS) return 'Just now'
  return formatDistanceStrict(timestamp, nowMs, { addSuffix: true, roundingMethod: 'floor' })
}

/** Formats `durationSec` in its two largest units, as in "45 s", "2 min 30 s" and "3 h 5 min". */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec)
  const hours = Math.floor(totalSec / 3600)
  const minutes = Math.floor((totalSec % 3600) / 60)
  const seconds = totalSec % 60
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`
  if (minutes > 0) return seconds > 0 ? `${minutes} min ${seconds} s` : `${minutes} min`
  return `${seconds} s`
}

export function getBrowserTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone
}
