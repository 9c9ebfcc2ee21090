import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { formatNumber } from '../../formatting'
import styles from './RankingChart.module.css'

interface RankingChartProps {
  entries: { label: string; count: number; to?: string }[]
}

/** Horizontal bars in a list, so that labels wrap and a screen reader gets every value. */
export function RankingChart({ entries }: RankingChartProps): ReactElement {
  const maximumCount = Math.max(1, ...entries.map((entry) => entry.count))
  return (
    <ol className={styles.ranking}>
      {entries.map(({ label, count, to }) => (
        <li key={to ?? label}>
          <span>{to ? <Link to={to}>{label}</Link> : label}</span>
          <span className={styles.track}>
            <span style={{ width: `${(100 * count) / maximumCount}%` }} />
          </span>
          <strong>{formatNumber(count)}</strong>
        </li>
      ))}
    </ol>
  )
}
