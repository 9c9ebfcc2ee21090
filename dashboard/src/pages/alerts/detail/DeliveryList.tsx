import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { format } from 'date-fns'
import { CircleCheck, Download, MonitorOff } from 'lucide-react'
import type { ReactElement } from 'react'
import { api, LIVE_POLL_INTERVAL_MS, unwrapResponse, type Schemas } from '../../../api'
import {
  ButtonLink,
  Card,
  EmptyState,
  Options,
  PAGE_SIZE,
  PagedTable,
  Pill,
  Select,
  TitleCell,
  type Column,
} from '../../../components'
import { useListParams } from '../../../hooks/useListParams'
import { formatLatency } from '../alertFormatting'
import { DELIVERY_POLL_INTERVAL_MS } from '../alertQueries'

type Delivery = Schemas['AlertDelivery']

const FILTER_LABELS = { '': 'Any result', missing: 'Missing', shown: 'Shown' }

export function DeliveryList({ alert }: { alert: Schemas['Alert'] }): ReactElement {
  const { searchParams, page, updateParams } = useListParams()
  const state = (['missing', 'shown'] as const).find((value) => value === searchParams.get('state'))
  const isActive = alert.status === 'active'
  const params = { path: { alertId: alert.id }, query: { state, page, pageSize: PAGE_SIZE } }
  const deliveriesQuery = useQuery({
    queryKey: ['alert-deliveries', params],
    queryFn: () => unwrapResponse(api.GET('/admin/alerts/{alertId}/deliveries', { params })),
    refetchInterval: isActive ? DELIVERY_POLL_INTERVAL_MS : LIVE_POLL_INTERVAL_MS,
    placeholderData: keepPreviousData,
  })
  const { medianLatencyMs = null, maxLatencyMs = null } = deliveriesQuery.data ?? {}

  const columns: Column<Delivery>[] = [
    {
      header: 'Display',
      renderCell: (delivery) => (
        <TitleCell title={delivery.displayName} subtitle={delivery.location} />
      ),
    },
    {
      header: 'Result',
      width: '22%',
      renderCell: (delivery) => <DeliveryPill delivery={delivery} isActive={isActive} />,
    },
    {
      header: 'Shown at',
      width: '18%',
      renderCell: ({ shownAt }) => shownAt && format(shownAt, 'pp'),
    },
    {
      header: 'Delay',
      width: '14%',
      renderCell: ({ latencyMs }) => latencyMs !== null && formatLatency(latencyMs),
    },
  ]

  return (
    <Card
      isFlush
      title="Proof of delivery"
      description={
        medianLatencyMs === null || maxLatencyMs === null
          ? 'Each display reports when it has drawn the alert.'
          : `Typical delay ${formatLatency(medianLatencyMs)}, slowest ${formatLatency(maxLatencyMs)}.`
      }
      actions={
        <>
          <Select
            aria-label="Result"
            value={state ?? ''}
            onChange={(event) => updateParams({ state: event.target.value })}
          >
            <Options labels={FILTER_LABELS} />
          </Select>
          <ButtonLink
            to={`${window.location.origin}/admin/alerts/${alert.id}/deliveries.csv`}
            reloadDocument
            download
            icon={Download}
          >
            Export CSV
          </ButtonLink>
        </>
      }
    >
      <PagedTable
        query={deliveriesQuery}
        label="Deliveries"
        columns={columns}

        getItemKey={({ displayId }) => displayId}
        emptyState={
          <EmptyState
            icon={state === 'missing' ? CircleCheck : MonitorOff}
            title={state === 'missing' ? 'Every display showed it' : 'No display has shown it'}
          />
        }
      />
    </Card>
  )
}

function DeliveryPill({
  delivery,
  isActive,
}: {
  delivery: Delivery
  isActive: boolean
}): ReactElement {
  if (delivery.shownAt)
    return (
      <Pill tone="success" hasDot>
        Shown
      </Pill>
    )
  if (isActive && delivery.isConnected)
    return (
      <Pill tone="warning" hasDot>
        Waiting
      </Pill>
    )
  return (
    <Pill tone="error" hasDot>
      {isActive ? 'Offline' : 'Not confirmed'}
    </Pill>
  )
}
