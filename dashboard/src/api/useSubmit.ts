import { useMutation } from '@tanstack/react-query'
import type { BaseSyntheticEvent } from 'react'
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form'
import { getErrorMessage, getFieldIssues } from './errors'

/**
 * Returns the submit handler of `form`. When `save` rejects, the values stay, each validation issue
 * is set on the field of the same path, and any other failure is set on `errors.root`.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown>,
): (event?: BaseSyntheticEvent) => Promise<void> {
  const mutation = useMutation({ mutationFn: save })

  return form.handleSubmit(async (values) => {
    try {
      await mutation.mutateAsync(values)
    } catch (error) {
      const issues = getFieldIssues(error).filter(({ path }) => get(values, path) !== undefined)
      issues.forEach(({ path, message }, index) =>
        form.setError(path as Path<Values>, { message }, { shouldFocus: index === 0 }),
      )
      if (issues.length === 0) form.setError('root', { message: getErrorMessage(error) })
    }
  })
}
