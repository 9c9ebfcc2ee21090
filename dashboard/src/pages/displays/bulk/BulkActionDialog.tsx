import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { api, unwrapResponse } from '../../../api'
import { ConfirmDialog, FormDialog } from '../../../components'
import { formatCount } from '../../../formatting'
import { DEFAULT_BULK_VALUES, type BulkAction, type BulkValues } from './bulkActions'
import { runBulkAction, type BulkResult } from './runBulkAction'

interface BulkActionDialogProps {
  action: BulkAction
  names: ReadonlyMap<string, string>
  onFinish: (results: BulkResult[]) => void
  onClose: () => void
}

export function BulkActionDialog({
  action,
  names,
  onFinish,
  onClose,
}: BulkActionDialogProps): ReactElement {
  const form = useForm({ defaultValues: DEFAULT_BULK_VALUES })
  const title = `${action.titlePrefix} ${formatCount(names.size, 'display')}`

  async function applyAction(values: BulkValues): Promise<void> {
    const results = await runBulkAction(names, (displayIds) => {
      const body = { displayIds, action: action.createAction(values) }
      return unwrapResponse(api.POST('/admin/displays/bulk', { body }))
    })
    onFinish(results)
  }

  if (action.Field) {
    return (
      <FormDialog
        title={title}
        description="A display that is offline picks this up when it reconnects."
        form={form}
        submitLabel="Apply"
        onSubmit={applyAction}
        onClose={onClose}
      >
        <action.Field />
      </FormDialog>
    )
  }
  return (
    <ConfirmDialog
      title={`${title}?`}
      description={action.description}
      confirmLabel={action.label}
      isDestructive={action.isDestructive ?? false}
      onConfirm={() => applyAction(DEFAULT_BULK_VALUES)}
      onClose={onClose}
    />
  )
}
