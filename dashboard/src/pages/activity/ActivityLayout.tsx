import type { ReactElement } from 'react'
import { Outlet, useMatch } from 'react-router'
import { Options, Page, Select, Tabs } from '../../components'
import { PERIOD_LABELS, usePeriod } from './usePeriod'

const TABS = [
  { to: '/activity', label: 'Presentations' },
  { to: '/activity/audit-log', label: 'Audit log' },
]

export function ActivityLayout(): ReactElement {
  const [dayCount, setDayCount] = usePeriod()
  const hasPeriod = useMatch('/activity') !== null
  return (
    <Page
      title="Activity"
      actions={
        hasPeriod && (
          <Select
            aria-label="Period"
            value={dayCount}
            onChange={(event) => setDayCount(event.target.value)}
          >
            <Options labels={PERIOD_LABELS} />
          </Select>
        )
      }
    >
      <Tabs label="Activity" tabs={TABS} />
      <Outlet />
    </Page>
  )
}
