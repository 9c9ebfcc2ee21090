import { millisecondsInMinute } from 'date-fns/constants'
import { createStore } from 'zustand/vanilla'
import type { Clock } from '../clock/clock'
import { createRecurringTask, type RecurringTask } from '../clock/recurringTask'
import type { CancelTimer } from '../platform/deviceClock'
import type { KeyValueStore } from '../platform/keyValueStore'
import type { Log, ReadonlyStore } from '../root/featureContext'
import { createJsonSlot } from '../storage/jsonSlot'
import { getRemainingServiceMs } from './subscriptionRules'
import {
  subscriptionSchema,
  type Subscription,
  type SubscriptionStatus,
} from './subscriptionStatus'

export const CHECK_INTERVAL_MS = 15 * millisecondsInMinute
export const BLOCKED_CHECK_INTERVAL_MS = 5 * millisecondsInMinute

export interface SubscriptionState {
  subscription: Subscription | null
  isBlocked: boolean
  /** True once the cache was found or a first check has ended, even in failure. */
  isSettled: boolean
}

export interface SubscriptionCheckTask extends RecurringTask {
  hasFailed(): boolean
}

export interface SubscriptionMonitor {
  store: ReadonlyStore<SubscriptionState>
  restore(): Promise<void>
  /** The first check happens on the task's first `runNow`. */
  createCheckTask(source: SubscriptionStatus): SubscriptionCheckTask
  clear(): Promise<void>
}

export function createSubscriptionMonitor(
  clock: Clock,
  keyValueStore: KeyValueStore,
  log: Log,
): SubscriptionMonitor {
  const slot = createJsonSlot(keyValueStore, 'subscription', subscriptionSchema)
  const store = createStore<SubscriptionState>(() => ({
    subscription: null,
    isBlocked: false,
    isSettled: false,
  }))
  let cancelGraceTimer: CancelTimer | undefined

  function applySubscription(subscription: Subscription | null, isSettled: boolean): void {
    cancelGraceTimer?.()
    const remainingMs = getRemainingServiceMs(subscription, clock.getNowMs())
    store.setState({ subscription, isSettled, isBlocked: remainingMs <= 0 })
    // A later deadline gets its timer from a later check, failed ones included.
    if (remainingMs > 0 && remainingMs <= 2 * CHECK_INTERVAL_MS) {
      cancelGraceTimer = clock.setTimeout(reevaluateState, remainingMs)
    }
  }

  function reevaluateState(): void {
    applySubscription(store.getState().subscription, store.getState().isSettled)
  }

  function createCheckTask(source: SubscriptionStatus): SubscriptionCheckTask {
    let hasFailed = false
    const task = createRecurringTask(clock, async () => {
      const previous = store.getState().subscription
      try {
        const subscription = await source.get()
        hasFailed = false
        applySubscription(subscription, true)
        if (subscription.status !== previous?.status) {
          log.info(`Subscription status: ${subscription.status}`)
        }
        await slot.write(subscription)
      } catch (error) {
        if (!hasFailed) log.error('Subscription check failed', error)
        hasFailed = true
        applySubscription(store.getState().subscription, true)
      }
      return store.getState().isBlocked ? BLOCKED_CHECK_INTERVAL_MS : CHECK_INTERVAL_MS
    })
    const subscriptions = [
      clock.onAdjust(reevaluateState),
      store.subscribe(({ isBlocked }) => isBlocked && task.runWithin(BLOCKED_CHECK_INTERVAL_MS)),
    ]
    return {
      ...task,
      hasFailed: () => hasFailed,
      stop() {
        task.stop()
        cancelGraceTimer?.()
        for (const unsubscribe of subscriptions) unsubscribe()
      },
    }
  }

  return {
    store,
    createCheckTask,
    async restore() {
      const subscription = await slot.read()
      applySubscription(subscription, subscription !== null)
    },
    async clear() {
      applySubscription(null, false)
      await slot.remove()
    },
  }
}
