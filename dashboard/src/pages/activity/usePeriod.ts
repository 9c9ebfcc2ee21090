import { useListParams } from '../../hooks/useListParams'

const DEFAULT_DAY_COUNT = 30

export const PERIOD_LABELS = { 7: 'Last 7 days', 30: 'Last 30 days', 90: 'Last 90 days' }

/** The number of days that the charts cover, kept in the URL. */
export function usePeriod(): [dayCount: number, setDayCount: (days: string) => void] {
  const { searchParams, updateParams } = useListParams()
  const dayCount = Number(searchParams.get('days'))
  return [
    dayCount in PERIOD_LABELS ? dayCount : DEFAULT_DAY_COUNT,
    (days) => updateParams({ days }),
  ]
}
