import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { History } from 'lucide-react'
import type { ReactElement } from 'react'
import { api, unwrapResponse, type Schemas } from '../../api'
import {
  Card,
  EmptyState,
  PAGE_SIZE,
  PagedTable,
  SecondaryText,
  TitleCell,
  type Column,
} from '../../components'
import { formatDateTime } from '../../formatting'
import { useListParams } from '../../hooks/useListParams'

const COLUMNS: Column<Schemas['AuditEntry']>[] = [
  {
    header: 'Who',
    width: '28%',
    renderCell: (entry) => <TitleCell title={entry.actorName} subtitle={entry.actorEmail} />,
  },
  { header: 'What', narrowLayout: 'line', renderCell: ({ summary }) => summary },
  {
    header: 'When',
    width: '210px',
    renderCell: ({ occurredAt }) => <SecondaryText>{formatDateTime(occurredAt)}</SecondaryText>,
  },
]

/** The organization's audit log, or only the entries about `targetId`. */
export function AuditLog({ targetId }: { targetId?: string }): ReactElement {
  const query = { targetId, page: useListParams().page, pageSize: PAGE_SIZE }
  const entriesQuery = useQuery({
    queryKey: ['audit-log', query],
    queryFn: () => unwrapResponse(api.GET('/admin/audit-log', { params: { query } })),
    placeholderData: keepPreviousData,
  })
  return (
    <Card isFlush>
      <PagedTable
        label="Audit log"
        query={entriesQuery}
        columns={COLUMNS}
        getItemKey={({ id }) => id}
        emptyState={
          <EmptyState
            icon={History}
            title="No changes yet"
            description="Every change is listed here, with who made it and when."
          />
        }
      />
    </Card>
  )
}
