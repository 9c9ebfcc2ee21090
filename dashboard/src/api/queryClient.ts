import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'
import { hasErrorStatus, isConnectionError } from './errors'

export const SESSION_QUERY_KEY = ['session']
/** The `refetchInterval` of data that displays and providers change. */
export const LIVE_POLL_INTERVAL_MS = 5000
const RECONNECT_INTERVAL_MS = 5000

export function createQueryClient(): QueryClient {
  // A 401 means that the session may have ended; refetching it brings up the sign-in form.
  function recheckSession(error: Error): void {
    if (hasErrorStatus(error, 401)) {
      void queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY })
    }
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: recheckSession }),
    mutationCache: new MutationCache({
      onError: recheckSession,
      // Resources are interdependent, so a write refetches the mounted queries and drops the rest.
      onSuccess: () => {
        queryClient.removeQueries({ type: 'inactive' })
        void queryClient.invalidateQueries()
      },
    }),
    // networkMode 'always' makes an offline request fail visibly instead of pausing.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && isConnectionError(error),
        refetchInterval: (query) => isConnectionError(query.state.error) && RECONNECT_INTERVAL_MS,
      },
      mutations: { networkMode: 'always' },
    },
  })
  return queryClient
}
