import { ApiError, UNEXPECTED_RESPONSE_CODE, type Schemas } from '@hallbeam/api-client'

export interface FieldIssue {
  path: string
  message: string
}

/** True when the server gave no reply: fetch rejected, or a proxy answered in its place. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof ApiError) {
    return error.code === UNEXPECTED_RESPONSE_CODE && error.status >= 500
  }
  return error instanceof TypeError
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status
}

export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error))
    return 'Can’t reach the server. Check your connection and try again.'
  return error instanceof Error ? error.message : 'Something went wrong. Try again.'
}

/** Returns the per-field messages of a validation refusal; `path` is dot-separated. */
export function getFieldIssues(error: unknown): FieldIssue[] {
  if (!(error instanceof ApiError)) return []
  const details = error.details as Schemas['ErrorResponse']['error']['details']
  return Object.entries(details?.fields ?? {}).map(([path, message]) => ({ path, message }))
}
