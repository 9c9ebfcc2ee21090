import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { differenceInSeconds } from 'date-fns'
import { Cast } from 'lucide-react'
import type { ReactElement } from 'react'
import { api, LIVE_POLL_INTERVAL_MS, unwrapResponse, type Schemas } from '../../../api'
import {
  Card,
  EmptyState,
  PAGE_SIZE,
  PagedTable,
  SecondaryText,
  TitleCell,
  type Column,
} from '../../../components'
import { formatDateTime, formatDuration } from '../../../formatting'
import { useListParams } from '../../../hooks/useListParams'
import { PLATFORM_LABELS } from '../displayLabels'
import type { DisplayProps } from './displayApi'

const END_REASON_LABELS: Record<Schemas['MirrorEndReason'], string> = {
  sender_stop: 'Presenter stopped',
  display_stop: 'Remote or dashboard',
  takeover: 'Someone took over',
  timeout: 'Connection lost',
  alert_none: 'Alert',
  error: 'Error',
}

const COLUMNS: Column<Schemas['MirrorSession']>[] = [
  {
    header: 'Presenter',
    renderCell: (session) => (
      <TitleCell title={session.senderName} subtitle={PLATFORM_LABELS[session.senderPlatform]} />
    ),
  },
  { header: 'Started', renderCell: ({ startedAt }) => formatDateTime(startedAt) },
  {
    header: 'Length',
    renderCell: ({ startedAt, endedAt }) => formatDuration(differenceInSeconds(endedAt, startedAt)),
  },
  {
    header: 'How it ended',
    renderCell: ({ endReason }) => <SecondaryText>{END_REASON_LABELS[endReason]}</SecondaryText>,
  },
]

export function SessionsTab({ display }: DisplayProps): ReactElement {
  const params = {
    path: { displayId: display.id },
    query: { page: useListParams().page, pageSize: PAGE_SIZE },
  }
  const sessionsQuery = useQuery({
    queryKey: ['displays', 'sessions', params],
    queryFn: () => unwrapResponse(api.GET('/admin/displays/{displayId}/sessions', { params })),
    placeholderData: keepPreviousData,
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  })
  return (
    <Card isFlush>
      <PagedTable
        label="Presentations"
        query={sessionsQuery}
        columns={COLUMNS}
        getItemKey={({ id }) => id}
        emptyState={
          <EmptyState
            icon={Cast}
            title="Nobody has presented here yet"
            description="Each presentation is listed once it ends. What was on the screen is never recorded."
          />
        }
      />
    </Card>
  )
}
