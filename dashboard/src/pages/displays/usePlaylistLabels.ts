import { useQuery } from '@tanstack/react-query'
import { api, unwrapResponse } from '../../api'

/** Playlist names by ID, in name order; undefined until they load. */
export function usePlaylistLabels(): Record<string, string> | undefined {
  return useQuery({
    queryKey: ['playlist-labels'],
    queryFn: async () => {
      const { playlists } = await unwrapResponse(api.GET('/admin/playlists'))
      return Object.fromEntries(playlists.map(({ id, name }) => [id, name]))
    },
  }).data
}
