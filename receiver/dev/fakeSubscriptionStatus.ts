import type { Subscription, SubscriptionStatus } from '../src/subscription/subscriptionStatus'

export interface FakeSubscriptionStatus extends SubscriptionStatus {
  /** Null makes every check fail, as when the display is offline. */
  set(subscription: Subscription | null): void
  getCheckCount(): number
}

export function createFakeSubscriptionStatus(
  initialSubscription: Subscription | null,
): FakeSubscriptionStatus {
  let subscription = initialSubscription
  let checkCount = 0
  return {
    async get() {
      checkCount += 1
      if (!subscription) throw new Error('The fake subscription status is set to fail')
      return subscription
    },
    set(newSubscription) {
      subscription = newSubscription
    },
    getCheckCount: () => checkCount,
  }
}
