import { KeyRound, Pencil, RotateCw, ScrollText, Trash2 } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { toast } from 'sonner'
import { api, unwrapResponse, useAction, type Schemas } from '../../../api'
import {
  Button,
  ButtonLink,
  Card,
  ConfirmDialog,
  CopyField,
  DescriptionList,
  Notice,
  Pill,
  RelativeTime,
  Row,
  Stack,
} from '../../../components'
import { formatDuration, formatNumber } from '../../../formatting'
import { formatAlertTime, formatLocations } from '../alertFormatting'
import { ProviderDialog } from './ProviderDialog'
import { MINIMUM_SEVERITY_LABELS } from './providerLabels'
import { WebhookSecretDialog } from './WebhookSecretDialog'

type Provider = Schemas['AlertProvider']

export function ProviderCard({ provider }: { provider: Provider }): ReactElement {
  const { feed, failure, lastMessageAt, lastPolledAt } = provider
  const [dialog, setDialog] = useState<'edit' | 'replaceSecret' | 'remove'>()
  const [newCredentials, setNewCredentials] = useState<Schemas['AlertProviderWithSecret']>()
  const closeDialog = (): void => setDialog(undefined)
  const params = { path: { providerId: provider.id } }

  const pollAction = useAction(async () => {
    const polled = await unwrapResponse(
      api.POST('/admin/alert-providers/{providerId}/poll', { params }),
    )
    if (polled.failure) toast.error('The feed could not be read')
    else toast.success('The feed is working')
  })

  async function replaceSecret(): Promise<void> {
    setNewCredentials(
      await unwrapResponse(api.POST('/admin/alert-providers/{providerId}/secret', { params })),
    )
  }

  return (
    <Card
      title={provider.name}
      description={
        feed ? `Polled feed, checked every ${formatDuration(feed.pollIntervalSec ?? 0)}` : 'Webhook'
      }
      actions={<ProviderStatus provider={provider} />}
    >
      <Stack>
        {failure && (
          <Notice
            tone={failure.isPersistent ? 'error' : 'warning'}
            title={`Failing since ${formatAlertTime(failure.since)}`}
          >
            {failure.reason}
          </Notice>
        )}
        {provider.recipientCount === 0 && provider.locations.length > 0 && (
          <Notice tone="warning">
            No display is in this link’s locations, so nobody would see its alerts.
          </Notice>
        )}
        {provider.webhookUrl && <CopyField label="Address" value={provider.webhookUrl} />}
        <DescriptionList
          entries={{
            Address: feed?.url,
            'Shows on': `${formatLocations(provider.locations)} · ${formatNumber(provider.recipientCount)} paired`,
            Severity: MINIMUM_SEVERITY_LABELS[provider.minimumSeverity],
            'Last message': lastMessageAt ? <RelativeTime timestamp={lastMessageAt} /> : 'None yet',
            'Last checked': lastPolledAt && <RelativeTime timestamp={lastPolledAt} />,
          }}
        />
        <Row>
          <Button size="small" icon={Pencil} onClick={() => setDialog('edit')}>
            Edit
          </Button>
          {feed ? (
            <Button
              size="small"
              icon={RotateCw}
              isLoading={pollAction.isPending}
              onClick={() => pollAction.mutate()}
            >
              Check now
            </Button>
          ) : (
            <Button size="small" icon={KeyRound} onClick={() => setDialog('replaceSecret')}>
              Replace secret
            </Button>
          )}
          <ButtonLink size="small" icon={ScrollText} to={`/alerts/log?providerId=${provider.id}`}>
            View log
          </ButtonLink>
          <Button
            size="small"
            variant="dangerOutline"
            icon={Trash2}
            onClick={() => setDialog('remove')}
          >
            Remove
          </Button>
        </Row>
      </Stack>

      {dialog === 'edit' && <ProviderDialog provider={provider} onClose={closeDialog} />}
      {dialog === 'replaceSecret' && (
        <ConfirmDialog
          title="Replace the secret?"
          description={`The current secret stops working at once. Alerts from “${provider.name}” are refused until you enter the new one there.`}
          confirmLabel="Replace secret"
          onConfirm={replaceSecret}
          onClose={closeDialog}
        />
      )}
      {dialog === 'remove' && (
        <ConfirmDialog
          title="Remove this provider?"
          description={`Alerts from “${provider.name}” stop reaching your displays, its active alerts end, and its log is deleted.`}
          confirmLabel="Remove provider"
          onConfirm={() =>
            unwrapResponse(api.DELETE('/admin/alert-providers/{providerId}', { params }))
          }
          onClose={closeDialog}
        />
      )}
      {newCredentials && !dialog && (
        <WebhookSecretDialog
          credentials={newCredentials}
          onClose={() => setNewCredentials(undefined)}
        />
      )}
    </Card>
  )
}

function ProviderStatus({
  provider: { feed, failure, lastMessageAt, lastPolledAt },
}: {
  provider: Provider
}): ReactElement {
  if (failure) {
    return (
      <Pill tone={failure.isPersistent ? 'error' : 'warning'} hasDot>
        {failure.isPersistent ? 'Failing' : 'Retrying'}
      </Pill>
    )
  }
  if (feed ? lastPolledAt : lastMessageAt)
    return (
      <Pill tone="success" hasDot>
        {feed ? 'Working' : 'Receiving'}
      </Pill>
    )
  return <Pill hasDot>{feed ? 'Checking' : 'Waiting for a message'}</Pill>
}
