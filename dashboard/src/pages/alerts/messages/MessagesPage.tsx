import { MessageSquareWarning, Pencil, Plus, Trash2 } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { api, unwrapResponse, type Schemas } from '../../../api'
import {
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  IconButton,
  QueryBoundary,
  Table,
  TitleCell,
  type Column,
} from '../../../components'
import { formatMinutes } from '../alertFormatting'
import { useSavedMessages } from '../alertQueries'
import { AlertsFrame } from '../AlertsFrame'
import { SeverityBadge } from '../SeverityBadge'
import { SavedMessageDialog } from './SavedMessageDialog'
import { SilentKeywordsCard } from './SilentKeywordsCard'

type SavedMessage = Schemas['SavedAlertMessage']
type OpenDialog =
  { kind: 'edit'; message?: SavedMessage } | { kind: 'delete'; message: SavedMessage }

export function MessagesPage(): ReactElement {
  const messagesQuery = useSavedMessages()
  const [dialog, setDialog] = useState<OpenDialog>()
  const closeDialog = (): void => setDialog(undefined)

  const columns: Column<SavedMessage>[] = [
    {
      header: 'Message',
      renderCell: (message) => (
        <TitleCell title={message.headline} subtitle={message.instruction} />
      ),
    },
    {
      header: 'Severity',
      width: '130px',
      renderCell: (message) => <SeverityBadge alert={message} />,
    },
    {
      header: 'Shows for',
      width: '120px',
      renderCell: (message) => formatMinutes(message.durationMinutes),
    },
    {
      header: 'Sound',
      width: '90px',
      narrowLayout: 'hidden',
      renderCell: (message) => (message.isSilent || message.hasSilentKeyword ? 'Silent' : 'Tone'),
    },
    {
      header: 'Actions',
      kind: 'actions',
      width: '120px',
      renderCell: (message) => (
        <>
          <IconButton
            icon={Pencil}
            label={`Edit ${message.headline}`}
            onClick={() => setDialog({ kind: 'edit', message })}
          />
          <IconButton
            icon={Trash2}
            label={`Delete ${message.headline}`}
            onClick={() => setDialog({ kind: 'delete', message })}
          />
        </>
      ),
    },
  ]

  return (
    <AlertsFrame
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setDialog({ kind: 'edit' })}>
          Add message
        </Button>
      }
    >
      <Card
        isFlush
        title="Saved messages"
        description="Administrators and alert senders can send these with two taps."
      >
        <QueryBoundary query={messagesQuery} skeletonRowCount={3}>
          {(messages) =>
            messages.length === 0 ? (
              <EmptyState
                icon={MessageSquareWarning}
                title="No saved messages"
                description="Add one for each emergency in your safety plan, such as a lockdown, an evacuation and severe weather."
              />
            ) : (
              <Table
                label="Saved messages"
                columns={columns}
                items={messages}
                getItemKey={({ id }) => id}
              />
            )
          }
        </QueryBoundary>
      </Card>
      <SilentKeywordsCard />
      {dialog?.kind === 'edit' && (
        <SavedMessageDialog message={dialog.message} onClose={closeDialog} />
      )}
      {dialog?.kind === 'delete' && (
        <ConfirmDialog
          title="Delete this message?"
          description={`Nobody will be able to send “${dialog.message.headline}” with two taps. Past alerts stay in the history.`}
          confirmLabel="Delete message"
          onConfirm={() => deleteMessage(dialog.message.id)}
          onClose={closeDialog}
        />
      )}
    </AlertsFrame>
  )
}

function deleteMessage(savedMessageId: string): Promise<unknown> {
  const params = { path: { savedMessageId } }
  return unwrapResponse(api.DELETE('/admin/saved-alert-messages/{savedMessageId}', { params }))
}
