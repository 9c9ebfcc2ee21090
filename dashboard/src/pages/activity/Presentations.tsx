import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { ChartColumn } from 'lucide-react'
import type { ReactElement } from 'react'
import { api, unwrapResponse, type Schemas } from '../../api'
import { Card, Columns, EmptyState, QueryBoundary, StatCard, StatGrid } from '../../components'
import { formatDuration, formatNumber, getBrowserTimeZone } from '../../formatting'
import { PLATFORM_LABELS } from '../displays/displayLabels'
import { DailyChart } from './DailyChart'
import { RankingChart } from './RankingChart'
import { usePeriod } from './usePeriod'

export function Presentations(): ReactElement {
  const [days] = usePeriod()
  const query = { days, timeZone: getBrowserTimeZone() }
  const activityQuery = useQuery({
    queryKey: ['activity', query],
    queryFn: () => unwrapResponse(api.GET('/admin/activity', { params: { query } })),
    placeholderData: keepPreviousData,
  })

  if (activityQuery.data?.sessionCount) return <Charts activity={activityQuery.data} />
  return (
    <Card isFlush>
      <QueryBoundary query={activityQuery}>
        {() => (
          <EmptyState
            icon={ChartColumn}
            title="No presentations in this period"
            description="Once people present to your displays, you’ll see when, where and from which devices."
          />
        )}
      </QueryBoundary>
    </Card>
  )
}

function Charts({ activity }: { activity: Schemas['Activity'] }): ReactElement {
  const { sessionCount, durationSec } = activity
  const hourCount = durationSec / 3600
  return (
    <>
      <StatGrid>
        <StatCard label="Presentations" value={formatNumber(sessionCount)} />
        <StatCard
          label="Hours presented"
          value={formatNumber(Number(hourCount.toFixed(hourCount < 10 ? 1 : 0)))}
        />
        <StatCard
          label="Average length"
          value={formatDuration(
            Math.round(durationSec / sessionCount / 60) * 60 || durationSec / sessionCount,
          )}
        />
        <StatCard label="Rooms used" value={formatNumber(activity.activeDisplayCount)} />
      </StatGrid>
      <Card title="By day">
        <DailyChart days={activity.byDay} />
      </Card>
      <Columns>
        <Card title="Busiest rooms">
          <RankingChart
            entries={activity.byDisplay.map((display) => ({
              label: display.name,
              count: display.sessionCount,
              to: `/displays/${display.id}/presentations`,
            }))}
          />
        </Card>
        <Card title="By platform">
          <RankingChart
            entries={activity.byPlatform.map((entry) => ({
              label: PLATFORM_LABELS[entry.platform],
              count: entry.sessionCount,
            }))}
          />
        </Card>
      </Columns>
    </>
  )
}
