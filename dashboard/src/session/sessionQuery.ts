import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { api, hasErrorStatus, unwrapResponse, type Schemas } from '../api'
import { SESSION_QUERY_KEY } from '../api/queryClient'

const SESSION_POLL_INTERVAL_MS = 15_000

type Session = Schemas['Session']

async function fetchSession(): Promise<Session | null> {
  try {
    return await unwrapResponse(api.GET('/admin/session'))
  } catch (error) {
    if (hasErrorStatus(error, 401)) return null
    throw error
  }
}

/** The data is null while nobody is signed in. */
export function useSessionQuery(): UseQueryResult<Session | null> {
  return useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: fetchSession,
    refetchInterval: SESSION_POLL_INTERVAL_MS,
    staleTime: SESSION_POLL_INTERVAL_MS,
  })
}

export function useSetSession(): (session: Session | null) => void {
  const queryClient = useQueryClient()
  return (session) => void queryClient.setQueryData(SESSION_QUERY_KEY, session)
}
