import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { api, unwrapResponse, type Schemas } from '../../api'
import type { MediaAsset } from '../media/mediaApi'

export type Playlist = Schemas['Playlist']
export type PlaylistSummary = Schemas['PlaylistSummary']
export type PlaylistContent = Schemas['PlaylistInput']
export type Item = Schemas['PlaylistItemInput']
export type DisplayAssignment = Schemas['DisplayAssignment']
export type MediaById = ReadonlyMap<string, MediaAsset>

export interface PlaylistList {
  playlists: PlaylistSummary[]
  media: MediaAsset[]
}

export function indexMedia(media: Iterable<MediaAsset>): MediaById {
  return new Map([...media].map((asset) => [asset.id, asset]))
}

export function usePlaylistList(): UseQueryResult<PlaylistList> {
  return useQuery({
    queryKey: ['playlist-list'],
    queryFn: () => unwrapResponse(api.GET('/admin/playlists')),
  })
}

export function fetchPlaylist(playlistId: string): Promise<Playlist> {
  return unwrapResponse(
    api.GET('/admin/playlists/{playlistId}', { params: { path: { playlistId } } }),
  )
}

/** Keeps no cache, so that an edit never starts from an outdated revision. */
export function usePlaylist(playlistId: string): UseQueryResult<Playlist> {
  return useQuery({
    queryKey: ['playlist', playlistId],
    queryFn: () => fetchPlaylist(playlistId),
    gcTime: 0,
  })
}

/** Keeps no cache, because a form takes its initial values from the result. */
export function useDisplayAssignments(): UseQueryResult<DisplayAssignment[]> {
  return useQuery({
    queryKey: ['playlist-assignments'],
    queryFn: async () => (await unwrapResponse(api.GET('/admin/playlist-assignments'))).displays,
    gcTime: 0,
  })
}

export function createPlaylist(body: PlaylistContent): Promise<Playlist> {
  return unwrapResponse(api.POST('/admin/playlists', { body }))
}

export function updatePlaylist(
  playlistId: string,
  body: Schemas['PlaylistUpdate'],
): Promise<Playlist> {
  return unwrapResponse(
    api.PUT('/admin/playlists/{playlistId}', { params: { path: { playlistId } }, body }),
  )
}

export async function deletePlaylist(
  playlistId: string,
  { force }: { force: boolean },
): Promise<void> {
  await unwrapResponse(
    api.DELETE('/admin/playlists/{playlistId}', {
      params: { path: { playlistId }, query: { force: force ? 'true' : 'false' } },
    }),
  )
}

export async function changeAssignments(
  playlistId: string,
  body: { assignDisplayIds: string[]; unassignDisplayIds: string[] },
): Promise<void> {
  await unwrapResponse(
    api.POST('/admin/playlists/{playlistId}/assignments', {
      params: { path: { playlistId } },
      body,
    }),
  )
}
