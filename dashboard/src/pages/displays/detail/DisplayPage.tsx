import { useQuery } from '@tanstack/react-query'
import type { ComponentType, ReactElement } from 'react'
import { useParams } from 'react-router'
import { api, hasErrorStatus, LIVE_POLL_INTERVAL_MS, unwrapResponse } from '../../../api'
import { Card, Page, QueryBoundary, Tabs } from '../../../components'
import { NotFoundPage } from '../../../shell/ProblemPages'
import { AuditLog } from '../../activity/AuditLog'
import { StatusPill } from '../DisplayCells'
import { DisplayCommands } from './DisplayCommands'
import type { DisplayProps } from './displayApi'
import { LogsTab } from './LogsTab'
import { OverviewTab } from './OverviewTab'
import { SessionsTab } from './SessionsTab'

const BACK_LINK = { to: '/displays', label: 'Displays' }

const TABS: { segment?: string; label: string; Content: ComponentType<DisplayProps> }[] = [
  { label: 'Overview', Content: OverviewTab },
  { segment: 'presentations', label: 'Presentations', Content: SessionsTab },
  { segment: 'logs', label: 'Logs', Content: LogsTab },
  {
    segment: 'changes',
    label: 'Changes',
    Content: ({ display }) => <AuditLog targetId={display.id} />,
  },
]

export function DisplayPage(): ReactElement {
  const { displayId = '', tab: segment } = useParams()
  const displayQuery = useQuery({
    queryKey: ['displays', 'detail', displayId],
    queryFn: () =>
      unwrapResponse(api.GET('/admin/displays/{displayId}', { params: { path: { displayId } } })),
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  })
  const display = displayQuery.data
  const tab = TABS.find((candidate) => candidate.segment === segment)

  if (!tab || hasErrorStatus(displayQuery.error, 400)) return <NotFoundPage />
  if (!display || hasErrorStatus(displayQuery.error, 404)) {
    return (
      <Page title="Display" backLink={BACK_LINK}>
        <Card isFlush>
          <QueryBoundary query={displayQuery}>{() => null}</QueryBoundary>
        </Card>
      </Page>
    )
  }
  return (
    <Page
      key={display.id}
      title={display.name}
      description={display.location}
      badge={<StatusPill display={display} />}
      backLink={BACK_LINK}
      actions={<DisplayCommands display={display} />}
    >
      <Tabs
        label="Display"
        tabs={TABS.map(({ segment, label }) => ({
          label,
          to: ['/displays', display.id, segment].filter(Boolean).join('/'),
        }))}
      />
      <tab.Content display={display} />
    </Page>
  )
}
