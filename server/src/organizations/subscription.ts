import { z } from 'zod'
import { DAY_MS, toIsoTime } from '../platform/clock.js'
import { timeSchema } from '../platform/schemas.js'

const GRACE_PERIOD_MS = 7 * DAY_MS

export const subscriptionStatusSchema = z
  .enum(['active', 'trialing', 'past_due', 'canceled'])
  .meta({ id: 'SubscriptionStatus' })

export const subscriptionSchema = z
  .object({
    status: subscriptionStatusSchema,
    changedAt: timeSchema,
    graceDaysLeft: z
      .number()
      .int()
      .nullable()
      .meta({ description: 'Rounded up. Null unless past_due, and 0 once displays are blocked.' }),
  })
  .meta({ id: 'Subscription' })

export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>

export interface SubscriptionState {
  subscriptionStatus: SubscriptionStatus
  subscriptionChangedAt: number
}

export function describeSubscription(
  { subscriptionStatus, subscriptionChangedAt }: SubscriptionState,
  now: number,
): z.infer<typeof subscriptionSchema> {
  const graceRemainingMs = Math.max(0, subscriptionChangedAt + GRACE_PERIOD_MS - now)
  return {
    status: subscriptionStatus,
    changedAt: toIsoTime(subscriptionChangedAt),
    graceDaysLeft: subscriptionStatus === 'past_due' ? Math.ceil(graceRemainingMs / DAY_MS) : null,
  }
}
