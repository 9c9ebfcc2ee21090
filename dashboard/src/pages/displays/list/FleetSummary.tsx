import { useQuery } from '@tanstack/react-query'
import { formatDistanceStrict } from 'date-fns'
import type { ReactNode } from 'react'
import { api, LIVE_POLL_INTERVAL_MS, unwrapResponse, type Schemas } from '../../../api'
import { StatCard, StatGrid } from '../../../components'
import { formatCount, formatNumber } from '../../../formatting'
import { useNow } from '../../../hooks/useNow'

type Summary = Schemas['FleetSummary']

function describeSummary(summary: Summary, nowMs: number) {
  const { oldestOfflineSeenAt, minimumAppVersion, presentingLocationCount } = summary
  return {
    online: `of ${formatCount(summary.totalCount, 'display')}`,
    presenting: summary.presentingCount
      ? `in ${formatCount(presentingLocationCount, 'location')}`
      : 'nobody right now',
    offline: oldestOfflineSeenAt
      ? `longest for ${formatDistanceStrict(oldestOfflineSeenAt, nowMs, { roundingMethod: 'floor' })}`
      : 'none missing',
    needsUpdate: minimumAppVersion ? `below version ${minimumAppVersion}` : 'no minimum set',
  }
}

export function FleetSummary(): ReactNode {
  const nowMs = useNow()
  const { data: summary } = useQuery({
    queryKey: ['fleet-summary'],
    queryFn: () => unwrapResponse(api.GET('/admin/displays/summary')),
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  })
  if (summary?.totalCount === 0) return null

  const details = summary && describeSummary(summary, nowMs)
  const formatValue = (count?: number) => (count === undefined ? '–' : formatNumber(count))
  return (
    <StatGrid>
      <StatCard
        label="Online"
        value={formatValue(summary?.onlineCount)}
        detail={details?.online}
        to="?status=online"
      />
      <StatCard
        label="Presenting now"
        value={formatValue(summary?.presentingCount)}
        detail={details?.presenting}
        to="?status=mirroring"
      />
      <StatCard
        label="Offline"
        value={formatValue(summary?.offlineCount)}
        detail={details?.offline}
        isAlarming={Boolean(summary?.offlineCount)}
        to="?status=offline"
      />
      <StatCard
        label="Need an update"
        value={formatValue(summary?.needsUpdateCount)}
        detail={details?.needsUpdate}
        to="?status=needs_update"
      />
    </StatGrid>
  )
}
