import type { ReactElement, ReactNode } from 'react'
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { useSubmit } from '../api/useSubmit'
import { Stack } from './Layout'
import { Notice } from './Notice'

interface FormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>
  onSubmit: (values: Values) => Promise<unknown>
  /** The buttons, rendered below the message of a failed save. */
  actions: ReactNode
  children: ReactNode
}

/** A long form can be submitted while its end is out of view. */
function revealElement(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' })
}

/** Submits through `useSubmit`, and provides `form` to `useFormContext`. */
export function Form<Values extends FieldValues>({
  form,
  onSubmit,
  actions,
  children,
}: FormProps<Values>): ReactElement {
  const submitForm = useSubmit(form, onSubmit)
  const { errors } = useFormState({ control: form.control })
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={(event) => void submitForm(event)}>
        <Stack>
          {children}
          {errors.root && (
            <div ref={revealElement}>
              <Notice tone="error">{errors.root.message}</Notice>
            </div>
          )}
          {actions}
        </Stack>
      </form>
    </FormProvider>
  )
}
