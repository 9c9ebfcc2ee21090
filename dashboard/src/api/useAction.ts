import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { toast } from 'sonner'
import { getErrorMessage } from './errors'

/** A mutation outside a form or dialog, which reports its outcome in a toast. */
export function useAction<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  successMessage?: string,
): UseMutationResult<Result, Error, Variables> {
  return useMutation({
    mutationFn,
    onSuccess: () => {
      if (successMessage) toast.success(successMessage)
    },
    onError: (error) => {
      toast.error(getErrorMessage(error))
    },
  })
}
