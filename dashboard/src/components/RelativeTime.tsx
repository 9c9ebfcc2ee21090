import type { ReactElement } from 'react'
import { formatDateTime, formatRelativeTime } from '../formatting'
import { useNow } from '../hooks/useNow'

export function RelativeTime({ timestamp }: { timestamp: string }): ReactElement {
  const nowMs = useNow()
  return (
    <time dateTime={timestamp} title={formatDateTime(timestamp)}>
      {formatRelativeTime(timestamp, nowMs)}
    </time>
  )
}
