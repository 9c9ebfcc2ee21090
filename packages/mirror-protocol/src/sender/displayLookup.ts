import { createApiClient, unwrapResponse, type Schemas } from '@hallbeam/api-client'
import { normalizeConnectionName } from '../whip'
import { isValidConnectionName } from './displayLink'
import { getOutcome } from './outcome'

/** The route is rate-limited, so a name is looked up only once typing has paused. */
const DEBOUNCE_MS = 400

export interface DisplayLookup {
  /** The display's own spelling if it was found. */
  connectionName: string
  availability: Schemas['DisplayAvailability'] | 'not_found'
}

/**
 * Looks a name up after a pause, and returns a function that cancels the lookup. The result is
 * only a hint, so an unreachable server reports nothing.
 */
export function scheduleDisplayLookup(
  serverUrl: string | null,
  connectionName: string,
  onResult: (lookup: DisplayLookup) => void,
): () => void {
  if (!serverUrl || !isValidConnectionName(connectionName)) return () => undefined
  const controller = new AbortController()
  const timer = setTimeout(async () => {
    const request = createApiClient({ baseUrl: serverUrl }).GET(
      '/presenter/displays/{connectionName}',
      {
        params: { path: { connectionName: normalizeConnectionName(connectionName) } },
        signal: controller.signal,
      },
    )
    const lookup = await unwrapResponse(request).catch((error: unknown): DisplayLookup | null =>
      getOutcome(error) === 'display_not_found'
        ? { connectionName, availability: 'not_found' }
        : null,
    )
    if (lookup && !controller.signal.aborted) onResult(lookup)
  }, DEBOUNCE_MS)
  return () => {
    clearTimeout(timer)
    controller.abort()
  }
}
