import type { ReactNode } from 'react'
import { Notice } from '../components'
import { describeSubscription } from '../session/subscription'
import { useSession } from '../session/useSession'

export function SubscriptionBanner(): ReactNode {
  const { organization } = useSession()
  if (!organization) return null
  const { tone, summary, explanation } = describeSubscription(organization.subscription)
  if (tone !== 'warning' && tone !== 'error') return null
  return (
    <Notice tone={tone} title={summary}>
      {explanation}
    </Notice>
  )
}
