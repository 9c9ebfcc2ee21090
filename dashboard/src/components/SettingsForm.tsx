import clsx from 'clsx'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { toast } from 'sonner'
import { Button } from './Button'
import { DiscardDialog } from './DiscardDialog'
import { Form } from './Form'
import styles from './SettingsForm.module.css'
import { UnsavedChangesGuard } from './UnsavedChangesGuard'

interface SettingsFormProps<Values extends FieldValues> {
  /** From `useSettingsForm`. */
  form: UseFormReturn<Values>
  /** Gets only the edited values, so that it overwrites no concurrent change. Returns all saved values. */
  onSave: (changes: Partial<Values>) => Promise<Values>
  children: ReactNode
}

/** A page-level form, with a save bar that stays in view while there are unsaved changes. */
export function SettingsForm<Values extends FieldValues>({
  form,
  onSave,
  children,
}: SettingsFormProps<Values>): ReactElement {
  const { isDirty, isSubmitting, dirtyFields } = useFormState({ control: form.control })
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)

  function discardChanges(): void {
    form.reset(undefined, { keepDirtyValues: false })
    setIsConfirmingDiscard(false)
  }

  async function saveChanges(values: Values): Promise<void> {
    const changedEntries = Object.entries(values).filter(([name]) => name in dirtyFields)
    const savedValues = await onSave(Object.fromEntries(changedEntries) as Partial<Values>)
    form.reset(savedValues, { keepDirtyValues: false })
    toast.success('Changes saved')
  }

  return (
    <Form
      form={form}
      onSubmit={saveChanges}
      actions={
        <div className={clsx(styles.saveBar, isDirty && styles.dirty)}>
          <span role="status">{isDirty && 'Unsaved changes'}</span>
          {isDirty && <Button onClick={() => setIsConfirmingDiscard(true)}>Discard</Button>}
          <Button type="submit" variant="primary" isLoading={isSubmitting}>
            Save changes
          </Button>
        </div>
      }
    >
      {children}
      <UnsavedChangesGuard isDirty={isDirty} />
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={discardChanges} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Form>
  )
}
