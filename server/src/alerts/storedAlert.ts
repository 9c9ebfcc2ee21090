import { toIsoTime } from '../platform/clock.js'
import type { Alert, AlertEndReason, AlertTarget } from './alertSchemas.js'
import type { DisplayAlert } from './displayAlertSchemas.js'

/** A row of the alerts table. Times are epoch milliseconds. */
export interface StoredAlert extends Omit<DisplayAlert, 'sentAt' | 'expiresAt'> {
  organizationId: string
  sourceKind: Alert['sourceKind']
  sourceName: string
  providerId: string | null
  messageId: number | null
  target: AlertTarget
  sentAt: number
  createdAt: number
  startsAt: number
  expiresAt: number
  /** False when `expiresAt` comes from a default duration or from a user. */
  hasProviderExpiry: boolean
  endedAt: number | null
  endReason: AlertEndReason | null
}

export function getAlertStatus(alert: StoredAlert, now: number): Alert['status'] {
  if (alert.endedAt !== null) return 'cancelled'
  if (alert.expiresAt <= now) return 'expired'
  return isScheduled(alert) && alert.startsAt > now ? 'scheduled' : 'active'
}

/** Only these wait for `startsAt`. A backward clock step therefore cannot hide any other alert. */
export function isScheduled(alert: StoredAlert): boolean {
  return alert.startsAt > alert.createdAt
}

/** Active or scheduled. */
export function isOpen(alert: StoredAlert, now: number): boolean {
  return alert.endedAt === null && alert.expiresAt > now
}

export function toDisplayAlert(alert: StoredAlert): DisplayAlert {
  return {
    id: alert.id,
    providerRef: alert.providerRef,
    chainId: alert.chainId,
    severity: alert.severity,
    headline: alert.headline,
    instruction: alert.instruction,
    description: alert.description,
    areas: alert.areas,
    sentAt: toIsoTime(alert.sentAt),
    expiresAt: toIsoTime(alert.expiresAt),
    isExercise: alert.isExercise,
    isSilent: alert.isSilent,
  }
}
