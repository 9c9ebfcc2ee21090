import type { Schemas } from '../api'
import type { Tone } from '../components'
import { formatCount } from '../formatting'

export const SUBSCRIPTION_LABELS: Record<Schemas['SubscriptionStatus'], string> = {
  active: 'Active',
  trialing: 'Trial',
  past_due: 'Past due',
  canceled: 'Canceled',
}

interface SubscriptionDescription {
  tone: Tone
  summary: string
  explanation: string
}

const BLOCKED_EXPLANATION =
  'Signage and presenting have stopped on your displays. Emergency alerts still show.'

export function describeSubscription({
  status,
  graceDaysLeft,
}: Schemas['Subscription']): SubscriptionDescription {
  switch (status) {
    case 'active':
      return {
        tone: 'success',
        summary: 'Subscription active',
        explanation: 'Every feature is on.',
      }
    case 'trialing':
      return { tone: 'info', summary: 'Trial subscription', explanation: 'Every feature is on.' }
    case 'canceled':
      return { tone: 'error', summary: 'Subscription canceled', explanation: BLOCKED_EXPLANATION }
    case 'past_due':
      if (!graceDaysLeft) {
        return { tone: 'error', summary: 'Subscription past due', explanation: BLOCKED_EXPLANATION }
      }
      return {
        tone: 'warning',
        summary: 'Subscription past due',
        explanation: `${formatCount(graceDaysLeft, 'day')} of grace left. After that, signage and presenting stop; emergency alerts still show.`,
      }
  }
}
