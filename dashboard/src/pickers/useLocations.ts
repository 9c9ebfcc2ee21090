import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { api, unwrapResponse, type Schemas } from '../api'

/** The locations in use. An alert sender gets only their own. */
export function useLocations(): UseQueryResult<Schemas['LocationUsage'][]> {
  return useQuery({
    queryKey: ['locations'],
    queryFn: async () => (await unwrapResponse(api.GET('/admin/locations'))).items,
  })
}
