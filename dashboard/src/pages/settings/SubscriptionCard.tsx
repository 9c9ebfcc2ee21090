import type { ReactElement } from 'react'
import type { Schemas } from '../../api'
import { Card, DescriptionList, SecondaryText } from '../../components'
import { formatDate } from '../../formatting'
import { describeSubscription } from '../../session/subscription'
import { SubscriptionPill } from '../../session/SubscriptionPill'

export function SubscriptionCard({
  subscription,
}: {
  subscription: Schemas['Subscription']
}): ReactElement {
  return (
    <Card title="Subscription">
      <DescriptionList
        entries={{
          Status: <SubscriptionPill subscription={subscription} />,
          Since: formatDate(subscription.changedAt),
        }}
      />
      <SecondaryText>
        {describeSubscription(subscription).explanation} To change your subscription, contact
        whoever runs this Hallbeam server.
      </SecondaryText>
    </Card>
  )
}
