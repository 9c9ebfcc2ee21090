import { millisecondsInDay } from 'date-fns/constants'
import type { Subscription } from './subscriptionStatus'

export const GRACE_PERIOD_MS = 7 * millisecondsInDay

/** Infinity while paid or not yet known, and at most 0 once the display is blocked. */
export function getRemainingServiceMs(subscription: Subscription | null, nowMs: number): number {
  if (subscription?.status === 'canceled') return 0
  if (subscription?.status !== 'past_due') return Infinity
  return Date.parse(subscription.changedAt) + GRACE_PERIOD_MS - nowMs
}
