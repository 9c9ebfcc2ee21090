import type { ReactElement } from 'react'
import type { Schemas } from '../api'
import { Pill } from '../components'
import { formatCount } from '../formatting'
import { describeSubscription, SUBSCRIPTION_LABELS } from './subscription'

export function SubscriptionPill({
  subscription,
}: {
  subscription: Schemas['Subscription']
}): ReactElement {
  const { status, graceDaysLeft } = subscription
  return (
    <Pill hasDot tone={describeSubscription(subscription).tone}>
      {SUBSCRIPTION_LABELS[status]}
      {graceDaysLeft ? ` · ${formatCount(graceDaysLeft, 'day')} left` : null}
    </Pill>
  )
}
