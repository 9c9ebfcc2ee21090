import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { toast } from 'sonner'
import { api, unwrapResponse, type Schemas } from '../../../api'
import { FormDialog, Notice } from '../../../components'
import { PairingCodeField } from './PairingCodeField'

interface ReplaceDeviceDialogProps {
  display: Schemas['Display']
  onClose: () => void
}

export function ReplaceDeviceDialog({ display, onClose }: ReplaceDeviceDialogProps): ReactElement {
  const form = useForm({ defaultValues: { code: '' } })
  const isPaired = display.status !== 'unpaired'

  async function replaceDevice(body: Schemas['DeviceReplacement']): Promise<void> {
    const params = { path: { displayId: display.id } }
    await unwrapResponse(api.POST('/admin/displays/{displayId}/replace-device', { params, body }))
    toast.success(`The new device is now ${display.name}`)
    onClose()
  }

  return (
    <FormDialog
      title={isPaired ? 'Replace device' : 'Pair a device'}
      description={`Type or scan the code on the new TV. It takes over the name, settings and history of ${display.name}.`}
      form={form}
      submitLabel={isPaired ? 'Replace device' : 'Pair device'}
      onSubmit={replaceDevice}
      onClose={onClose}
    >
      <PairingCodeField />
      {isPaired && (
        <Notice tone="warning">The current device is unpaired at the same moment.</Notice>
      )}
    </FormDialog>
  )
}
