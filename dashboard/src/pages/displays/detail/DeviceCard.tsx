import { useState, type ReactElement } from 'react'
import { useNavigate } from 'react-router'
import { toast } from 'sonner'
import { api, unwrapResponse } from '../../../api'
import { Button, Card, ConfirmDialog, DescriptionList, Row } from '../../../components'
import { formatDate, formatNumber } from '../../../formatting'
import { formatFileSize } from '../../media/mediaFormatting'
import { ReplaceDeviceDialog } from '../pairing/ReplaceDeviceDialog'
import type { DisplayProps } from './displayApi'

function formatOptional<Value>(
  value: Value | null | undefined,
  format: (value: Value) => string,
): string | null {
  return value === null || value === undefined ? null : format(value)
}

export function DeviceCard({ display }: DisplayProps): ReactElement {
  const [dialog, setDialog] = useState<'replace' | 'unpair' | 'remove'>()
  const closeDialog = () => setDialog(undefined)
  const navigate = useNavigate()
  const params = { path: { displayId: display.id } }
  const isPaired = display.status !== 'unpaired'
  const { performance } = display

  async function unpairDisplay(): Promise<void> {
    await unwrapResponse(api.POST('/admin/displays/{displayId}/unpair', { params }))
    toast.success(`${display.name} was unpaired`)
  }

  async function removeDisplay(): Promise<void> {
    await unwrapResponse(api.DELETE('/admin/displays/{displayId}', { params }))
    toast.success(`${display.name} was removed`)
    await navigate('/displays', { replace: true, state: { isSaved: true } })
  }

  return (
    <Card title={isPaired ? 'Device' : 'Last device'}>
      <DescriptionList
        entries={{
          Model: display.model,
          'Device ID': display.deviceId,
          'Local address': formatOptional(display.lanUrl, (url) => new URL(url).host),
          'Free storage': formatOptional(performance.freeStorageBytes, formatFileSize),
          'Stored media': formatOptional(performance.mediaCacheBytes, formatFileSize),
          'Memory in use': formatOptional(performance.heapUsedBytes, formatFileSize),
          'Last sync took': formatOptional(
            performance.syncDurationMs,
            (ms) => `${formatNumber(Math.round(ms))} ms`,
          ),
          Paired: formatDate(display.pairedAt),
        }}
      />
      <Row gap="xs">
        <Button
          size="small"
          variant={isPaired ? 'secondary' : 'primary'}
          onClick={() => setDialog('replace')}
        >
          {isPaired ? 'Replace device' : 'Pair a device'}
        </Button>
        {isPaired && (
          <Button size="small" variant="dangerOutline" onClick={() => setDialog('unpair')}>
            Unpair
          </Button>
        )}
        <Button size="small" variant="dangerOutline" onClick={() => setDialog('remove')}>
          Remove
        </Button>
      </Row>
      {dialog === 'replace' && <ReplaceDeviceDialog display={display} onClose={closeDialog} />}
      {dialog === 'unpair' && (
        <ConfirmDialog
          title={`Unpair ${display.name}?`}
          description="The TV returns to its pairing screen and shows no alerts until someone pairs it again. Its settings are kept."
          confirmLabel="Unpair"
          onConfirm={unpairDisplay}
          onClose={closeDialog}
        />
      )}
      {dialog === 'remove' && (
        <ConfirmDialog
          title={`Remove ${display.name}?`}
          description="The TV is unpaired, and this display’s settings and logs are deleted. This can’t be undone."
          confirmLabel="Remove"
          onConfirm={removeDisplay}
          onClose={closeDialog}
        />
      )}
    </Card>
  )
}
