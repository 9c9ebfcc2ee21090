import { History } from 'lucide-react'
import type { ReactElement } from 'react'
import type { Schemas } from '../../../api'
import { Card, EmptyState, PagedTable, TitleCell, type Column } from '../../../components'
import { formatDateTime, formatNumber } from '../../../formatting'
import { useListParams } from '../../../hooks/useListParams'
import { formatStatus, formatTarget } from '../alertFormatting'
import { useAlerts } from '../alertQueries'
import { SeverityBadge } from '../SeverityBadge'

const getAlertPath = (alert: Schemas['Alert']): string => `/alerts/${alert.id}`

const COLUMNS: Column<Schemas['Alert']>[] = [
  {
    header: 'Alert',
    renderCell: (alert) => (
      <TitleCell
        title={alert.headline}
        subtitle={`${alert.sourceName} · ${formatTarget(alert.target)}`}
        to={getAlertPath(alert)}
      />
    ),
  },
  { header: 'Severity', width: '130px', renderCell: (alert) => <SeverityBadge alert={alert} /> },
  { header: 'Started', width: '190px', renderCell: (alert) => formatDateTime(alert.startsAt) },
  {
    header: 'Shown on',
    width: '140px',
    narrowLayout: 'labelled',
    renderCell: (alert) =>
      `${formatNumber(alert.shownCount)} of ${formatNumber(alert.recipientCount)}`,
  },
  { header: 'Outcome', width: '170px', renderCell: formatStatus },
]

export function AlertHistory(): ReactElement {
  const { page } = useListParams()
  const alertsQuery = useAlerts('ended', page)
  return (
    <Card title="History" isFlush>
      <PagedTable
        query={alertsQuery}
        label="Past alerts"
        columns={COLUMNS}

        getItemKey={({ id }) => id}
        getItemPath={getAlertPath}
        emptyState={
          <EmptyState
            icon={History}
            title="No past alerts"
            description="Alerts and drills appear here when they end, with proof of delivery."
          />
        }
      />
    </Card>
  )
}
