import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { ChevronRight, ScrollText } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { api, LIVE_POLL_INTERVAL_MS, unwrapResponse, type Schemas } from '../../../api'
import {
  Card,
  EmptyState,
  IconButton,
  Options,
  PAGE_SIZE,
  PagedTable,
  Pill,
  Select,
  TitleCell,
  Toolbar,
  type Column,
} from '../../../components'
import { formatNumber } from '../../../formatting'
import { useListParams } from '../../../hooks/useListParams'
import { formatAlertTime } from '../alertFormatting'
import { useProviders } from '../alertQueries'
import { AlertsFrame } from '../AlertsFrame'
import { LogEntryDialog } from './LogEntryDialog'
import { isOutcome, OUTCOMES } from './logOutcomes'

type LogEntry = Schemas['AlertLogEntry']

const OUTCOME_LABELS = Object.fromEntries(
  Object.entries(OUTCOMES).map(([outcome, { label }]) => [outcome, label]),
)

export function LogPage(): ReactElement {
  return (
    <AlertsFrame>
      <MessageLog />
    </AlertsFrame>
  )
}

function MessageLog(): ReactElement {
  const { searchParams, page, updateParams } = useListParams()
  const [openEntry, setOpenEntry] = useState<LogEntry>()
  const { data: providers = [] } = useProviders()
  const providerId = searchParams.get('providerId') ?? ''
  const outcome = searchParams.get('outcome') ?? ''
  const query = {
    providerId: providerId || undefined,
    outcome: isOutcome(outcome) ? outcome : undefined,
    page,
    pageSize: PAGE_SIZE,
  }
  const logQuery = useQuery({
    queryKey: ['alert-log', query],
    queryFn: () => unwrapResponse(api.GET('/admin/alert-log', { params: { query } })),
    refetchInterval: LIVE_POLL_INTERVAL_MS,
    placeholderData: keepPreviousData,
  })

  const columns: Column<LogEntry>[] = [
    {
      header: 'Message',
      renderCell: (entry) => <TitleCell title={getEntryTitle(entry)} subtitle={entry.reason} />,
    },
    {
      header: 'Result',
      width: '170px',
      renderCell: (entry) => (
        <Pill tone={OUTCOMES[entry.outcome].tone} hasDot>
          {OUTCOMES[entry.outcome].label}
          {entry.repeatCount > 1 && ` × ${formatNumber(entry.repeatCount)}`}
        </Pill>
      ),
    },
    {
      header: 'Provider',
      width: '190px',
      narrowLayout: 'hidden',
      renderCell: (entry) => entry.providerName,
    },
    {
      header: 'Received',
      width: '140px',
      renderCell: (entry) => formatAlertTime(entry.receivedAt),
    },
    {
      header: 'Actions',
      kind: 'actions',
      width: '64px',
      renderCell: (entry) => (
        <IconButton icon={ChevronRight} label="Details" onClick={() => setOpenEntry(entry)} />
      ),
    },
  ]

  return (
    <Card isFlush>
      <Toolbar>
        <Select
          aria-label="Provider"
          value={providerId}
          onChange={(event) => updateParams({ providerId: event.target.value })}
        >
          <Options
            labels={{
              '': 'All providers',
              ...Object.fromEntries(providers.map(({ id, name }) => [id, name])),
            }}
          />
        </Select>
        <Select
          aria-label="Result"
          value={outcome}
          onChange={(event) => updateParams({ outcome: event.target.value })}
        >
          <Options labels={{ '': 'Any result', ...OUTCOME_LABELS }} />
        </Select>
      </Toolbar>
      <PagedTable
        query={logQuery}
        label="Provider messages"
        columns={columns}

        getItemKey={({ id }) => id}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={outcome ? 'No message has that result' : 'No messages yet'}
            description="Every message from a provider is listed here, with what became of it and why."
          />
        }
      />
      {openEntry && (
        <LogEntryDialog
          title={getEntryTitle(openEntry)}
          entry={openEntry}
          onClose={() => setOpenEntry(undefined)}
        />
      )}
    </Card>
  )
}

function getEntryTitle({ message, outcome }: LogEntry): string {
  if (message) return message.headline || `${message.messageType} message`
  return outcome === 'rejected' || outcome === 'ignored' ? 'Webhook request' : 'Feed check'
}
