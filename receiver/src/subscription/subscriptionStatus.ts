import { z } from 'zod'
import type { DeviceApi } from '../sync/deviceApi'

export const subscriptionSchema = z.object({
  status: z.enum(['active', 'trialing', 'past_due', 'canceled']),
  changedAt: z.iso.datetime(),
})

export type Subscription = z.infer<typeof subscriptionSchema>

export interface SubscriptionStatus {
  get(): Promise<Subscription>
}

export function createServerSubscriptionStatus(api: DeviceApi): SubscriptionStatus {
  return {
    async get() {
      const { status, changedAt } = await api.request(
        (client) => client.GET('/subscription/status'),
        subscriptionSchema,
      )
      return { status, changedAt }
    },
  }
}
