import { useState, type ReactElement } from 'react'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { Button } from './Button'
import { Dialog, DialogActions, type DialogProps } from './Dialog'
import { DiscardDialog } from './DiscardDialog'
import { Form } from './Form'

interface FormDialogProps<Values extends FieldValues> extends DialogProps {
  form: UseFormReturn<Values>
  submitLabel: string
  /** Closes the dialog itself on success, or replaces it with the next step. */
  onSubmit: (values: Values) => Promise<unknown>
}

/** A `Form` in a dialog, which asks before it discards typed values. */
export function FormDialog<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps<Values>): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose

  return (
    <Dialog {...dialogProps} onClose={requestClose}>
      <Form
        form={form}
        onSubmit={onSubmit}
        actions={
          <DialogActions>
            <Button onClick={requestClose}>Cancel</Button>
            <Button type="submit" variant="primary" isLoading={isSubmitting}>
              {submitLabel}
            </Button>
          </DialogActions>
        }
      >
        {children}
      </Form>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Dialog>
  )
}
