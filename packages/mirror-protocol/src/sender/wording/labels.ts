import type { ConnectionQuality, QualityLevel } from '../connectionQuality'
import type { DisplayLookup } from '../displayLookup'
import type { NoticeIcon, NoticeTone } from './notice'

export interface StatusLabel {
  text: string
  tone: NoticeTone
}

export const AVAILABILITY_LABELS: Record<
  DisplayLookup['availability'],
  StatusLabel & { icon: NoticeIcon }
> = {
  ready: { text: 'Ready', tone: 'success', icon: 'check' },
  approval_required: { text: 'Asks first', tone: 'success', icon: 'check' },
  takeover_possible: { text: 'In use', tone: 'warning', icon: 'users' },
  busy: { text: 'Busy', tone: 'warning', icon: 'users' },
  unavailable: { text: 'Unavailable', tone: 'warning', icon: 'slash' },
  offline: { text: 'Offline', tone: 'error', icon: 'cloud-off' },
  not_found: { text: 'Not found', tone: 'warning', icon: 'search' },
}

const QUALITY_LABELS: Record<QualityLevel, StatusLabel> = {
  good: { text: 'Good', tone: 'success' },
  fair: { text: 'Fair', tone: 'warning' },
  poor: { text: 'Poor', tone: 'error' },
}

export const POOR_QUALITY_ADVICE = 'The picture may lag. Check your Wi-Fi signal.'

export function getQualityLabel(
  quality: ConnectionQuality | null,
  isReconnecting: boolean,
): StatusLabel {
  if (isReconnecting) return { text: 'Lost', tone: 'error' }
  return quality ? QUALITY_LABELS[quality.level] : { text: 'Checking', tone: 'accent' }
}

/** Formats as m:ss, and from one hour as h:mm:ss. */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000))
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = String(Math.floor(totalSeconds / 60) % 60)
  const seconds = String(totalSeconds % 60).padStart(2, '0')
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`
}

export function formatTakeoverCountdown(remainingMs: number): string {
  return `If you do nothing, you keep presenting (${Math.max(0, Math.ceil(remainingMs / 1000))} s).`
}
