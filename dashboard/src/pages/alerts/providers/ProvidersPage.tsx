import { Plus, RadioTower } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { Button, Card, EmptyState, QueryBoundary } from '../../../components'
import { useProviders } from '../alertQueries'
import { AlertsFrame } from '../AlertsFrame'
import { ProviderCard } from './ProviderCard'
import { ProviderDialog } from './ProviderDialog'

export function ProvidersPage(): ReactElement {
  const providersQuery = useProviders()
  const [isLinking, setIsLinking] = useState(false)

  return (
    <AlertsFrame
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setIsLinking(true)}>
          Link provider
        </Button>
      }
    >
      <QueryBoundary query={providersQuery} skeletonRowCount={3}>
        {(providers) =>
          providers.length === 0 ? (
            <Card>
              <EmptyState
                icon={RadioTower}
                title="No provider is linked"
                description="Link your emergency notification system or a weather service, and its alerts show on your displays by themselves. Any provider that speaks CAP works."
              />
            </Card>
          ) : (
            providers.map((provider) => <ProviderCard key={provider.id} provider={provider} />)
          )
        }
      </QueryBoundary>
      {isLinking && <ProviderDialog onClose={() => setIsLinking(false)} />}
    </AlertsFrame>
  )
}
