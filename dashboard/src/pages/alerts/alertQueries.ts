import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { api, LIVE_POLL_INTERVAL_MS, unwrapResponse, type Schemas } from '../../api'
import { PAGE_SIZE } from '../../components'

/** Faster than other live data, because people watch delivery during an emergency. */
export const DELIVERY_POLL_INTERVAL_MS = 1500
const MAX_OPEN_ALERT_COUNT = 100

export function useAlerts(
  state: 'open' | 'ended',
  page = 1,
): UseQueryResult<{ items: Schemas['Alert'][]; totalCount: number }> {
  const query = { state, page, pageSize: state === 'open' ? MAX_OPEN_ALERT_COUNT : PAGE_SIZE }
  return useQuery({
    queryKey: ['alerts', query],
    queryFn: () => unwrapResponse(api.GET('/admin/alerts', { params: { query } })),
    refetchInterval: state === 'open' ? DELIVERY_POLL_INTERVAL_MS : LIVE_POLL_INTERVAL_MS,
    placeholderData: keepPreviousData,
  })
}

export function useSavedMessages(): UseQueryResult<Schemas['SavedAlertMessage'][]> {
  return useQuery({
    queryKey: ['saved-alert-messages'],
    queryFn: async () => (await unwrapResponse(api.GET('/admin/saved-alert-messages'))).items,
  })
}

export function useProviders(): UseQueryResult<Schemas['AlertProvider'][]> {
  return useQuery({
    queryKey: ['alert-providers'],
    queryFn: async () => (await unwrapResponse(api.GET('/admin/alert-providers'))).items,
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  })
}

/** Active or scheduled. */
export function isAlertOpen({ status }: Schemas['Alert']): boolean {
  return status === 'active' || status === 'scheduled'
}
