import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { format } from 'date-fns'
import { ScrollText } from 'lucide-react'
import type { ReactElement } from 'react'
import { api, LIVE_POLL_INTERVAL_MS, unwrapResponse, useAction, type Schemas } from '../../../api'
import {
  Button,
  Card,
  EmptyState,
  PAGE_SIZE,
  PagedTable,
  Pill,
  SecondaryText,
  type Column,
  type Tone,
} from '../../../components'
import { useListParams } from '../../../hooks/useListParams'
import { sendCommand, type DisplayProps } from './displayApi'
import styles from './LogsTab.module.css'

type LogEntry = Schemas['DisplayLogEntry']

const LEVELS: Record<LogEntry['level'], { label: string; tone: Tone }> = {
  debug: { label: 'Debug', tone: 'neutral' },
  info: { label: 'Info', tone: 'neutral' },
  warn: { label: 'Warning', tone: 'warning' },
  error: { label: 'Error', tone: 'error' },
}

const SOURCE_LABELS: Partial<Record<LogEntry['source'], string>> = {
  app_event: 'Event',
  signage_skip: 'Skipped item',
  crash: 'Crash',
}

const COLUMNS: Column<LogEntry>[] = [
  { header: 'Message', renderCell: (entry) => <LogMessage entry={entry} /> },
  {
    header: 'Type',
    width: '130px',
    renderCell: ({ source, level }) => (
      <Pill tone={LEVELS[level].tone}>{SOURCE_LABELS[source] ?? LEVELS[level].label}</Pill>
    ),
  },
  {
    header: 'Time',
    width: '200px',
    renderCell: ({ occurredAt }) => (
      <SecondaryText>{format(occurredAt, 'MMM d, pp')}</SecondaryText>
    ),
  },
]

function LogMessage({ entry: { message, detail, source } }: { entry: LogEntry }): ReactElement {
  if (source === 'crash' && detail) {
    return (
      <details className={styles.message}>
        <summary>{message}</summary>
        <SecondaryText>{detail}</SecondaryText>
      </details>
    )
  }
  return (
    <p className={styles.message}>
      {message} <SecondaryText>{detail}</SecondaryText>
    </p>
  )
}

export function LogsTab({ display }: DisplayProps): ReactElement {
  const params = {
    path: { displayId: display.id },
    query: { page: useListParams().page, pageSize: PAGE_SIZE },
  }
  const logsQuery = useQuery({
    queryKey: ['displays', 'logs', params],
    queryFn: () => unwrapResponse(api.GET('/admin/displays/{displayId}/logs', { params })),
    placeholderData: keepPreviousData,
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  })
  const logRequest = useAction(
    () => sendCommand(display.id, 'request_logs'),
    'Logs requested. They appear here in a few seconds.',
  )

  return (
    <Card
      isFlush
      title="Logs"
      description="Events, skipped items and crashes arrive by themselves. The full log is sent on request."
      actions={
        <Button isLoading={logRequest.isPending} onClick={() => logRequest.mutate()}>
          Request logs
        </Button>
      }
    >
      <PagedTable
        label="Log entries"
        query={logsQuery}
        columns={COLUMNS}
        getItemKey={({ id }) => id}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="No logs yet"
            description="Request the logs to see what this display has been doing."
          />
        }
      />
    </Card>
  )
}
