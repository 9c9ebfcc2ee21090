import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form'

/** A form whose unedited fields follow `values`, which is the server's current state. */
export function useSettingsForm<Values extends FieldValues>(values: Values): UseFormReturn<Values> {
  return useForm({ values, resetOptions: { keepDirtyValues: true } })
}
