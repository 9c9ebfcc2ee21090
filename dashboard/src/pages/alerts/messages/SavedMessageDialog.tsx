import type { ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { toast } from 'sonner'
import { api, unwrapResponse, type Schemas } from '../../../api'
import { Columns, FormDialog, Stack } from '../../../components'
import { useNow } from '../../../hooks/useNow'
import { AlertPreview } from '../AlertPreview'
import { createDraftPreview, EMPTY_MESSAGE, type MessageValues } from '../compose/alertDraft'
import { MessageFields } from '../compose/MessageFields'

interface SavedMessageDialogProps {
  /** Absent for a new message. */
  message?: Schemas['SavedAlertMessage']
  onClose: () => void
}

export function SavedMessageDialog({ message, onClose }: SavedMessageDialogProps): ReactElement {
  const form = useForm<MessageValues>({ defaultValues: message ?? EMPTY_MESSAGE })
  const values = useWatch({ control: form.control, compute: (current: MessageValues) => current })
  const nowMs = useNow()

  async function saveMessage(body: MessageValues): Promise<void> {
    await unwrapResponse(
      message
        ? api.PUT('/admin/saved-alert-messages/{savedMessageId}', {
            params: { path: { savedMessageId: message.id } },
            body,
          })
        : api.POST('/admin/saved-alert-messages', { body }),
    )
    onClose()
    toast.success('Message saved')
  }

  return (
    <FormDialog
      title={message ? 'Edit message' : 'Add a message'}
      size="large"
      form={form}
      submitLabel="Save message"
      onSubmit={saveMessage}
      onClose={onClose}
    >
      <Columns>
        <Stack>
          <MessageFields />
        </Stack>
        <AlertPreview alert={createDraftPreview(values, nowMs)} />
      </Columns>
    </FormDialog>
  )
}
