import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { getErrorMessage } from '../api/errors'
import { Button } from './Button'
import { Dialog, DialogActions, type DialogProps } from './Dialog'
import { Notice } from './Notice'

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string
  cancelLabel?: string
  /** Defaults to true. */
  isDestructive?: boolean
  /** Runs as a mutation: success calls `onClose`, and a rejection is shown in the dialog. */
  onConfirm: () => Promise<unknown>
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const mutation = useMutation({ mutationFn: () => onConfirm() })
  return (
    <Dialog {...dialogProps}>
      {children}
      {mutation.isError && <Notice tone="error">{getErrorMessage(mutation.error)}</Notice>}
      <DialogActions>
        <Button data-autofocus onClick={dialogProps.onClose}>
          {cancelLabel}
        </Button>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={mutation.isPending}
          onClick={() => mutation.mutate(undefined, { onSuccess: () => dialogProps.onClose() })}
        >
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  )
}
