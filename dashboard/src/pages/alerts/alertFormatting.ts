import { format, isToday } from 'date-fns'
import type { Schemas } from '../../api'
import { formatCount, formatDuration } from '../../formatting'

const MAX_NAMED_LOCATION_COUNT = 3
const DURATION_CHOICES_MINUTES = [5, 15, 30, 60, 120, 240, 480, 1440, 2880]
const END_REASON_LABELS: Record<Schemas['AlertEndReason'], string> = {
  cancelled: 'Cancelled by provider',
  replaced: 'Updated',
  ended_by_user: 'Ended',
  left_feed: 'Left the feed',
  provider_removed: 'Provider removed',
}
const STATUS_LABELS = {
  active: 'Active',
  scheduled: 'Scheduled',
  expired: 'Expired',
  cancelled: 'Ended',
}

export function formatStatus({
  status,
  endReason,
}: Pick<Schemas['Alert'], 'status' | 'endReason'>): string {
  return endReason ? END_REASON_LABELS[endReason] : STATUS_LABELS[status]
}

/** No location means every display. */
export function formatLocations(locations: string[]): string {
  if (locations.length === 0) return 'All displays'
  const names = locations.slice(0, MAX_NAMED_LOCATION_COUNT).join(', ')
  const otherCount = locations.length - MAX_NAMED_LOCATION_COUNT
  return otherCount > 0 ? `${names} and ${otherCount} more` : names
}

export function formatTarget(target: Schemas['AlertTarget']): string {
  if (target.kind === 'displays') return formatCount(target.displayIds.length, 'chosen display')
  return formatLocations(target.kind === 'all' ? [] : target.locations)
}

/** The time of day, after the date when that is not today. */
export function formatAlertTime(time: string | number): string {
  return format(time, isToday(time) ? 'p' : 'MMM d, p')
}

export function formatLatency(latencyMs: number): string {
  if (latencyMs < 1000) return `${latencyMs} ms`
  return latencyMs < 60_000
    ? `${(latencyMs / 1000).toFixed(1)} s`
    : formatDuration(latencyMs / 1000)
}

export function formatMinutes(durationMinutes: number): string {
  return durationMinutes % 60 === 0
    ? formatCount(durationMinutes / 60, 'hour')
    : formatCount(durationMinutes, 'minute')
}

/** Labels by value for a select. Includes `currentMinutes`, which the API may have set freely. */
export function getDurationLabels(currentMinutes: number): Record<string, string> {
  const choices = [...DURATION_CHOICES_MINUTES, currentMinutes]
  return Object.fromEntries(choices.map((minutes) => [minutes, formatMinutes(minutes)]))
}
