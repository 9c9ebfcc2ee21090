import type { operations } from '@hallbeam/api-client'
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { api, unwrapResponse, type Schemas } from '../../api'

export const MEDIA_QUERY_KEY = 'media'
/** Fills whole rows of two, three, four or six tiles. */
export const MEDIA_PAGE_SIZE = 24

export type MediaAsset = Schemas['MediaAsset']
export type MediaEntry = Schemas['MediaLibraryEntry']
export type MediaFilters = NonNullable<operations['listMedia']['parameters']['query']>

export function getFileUrl(mediaId: string): string {
  return `/admin/media/${mediaId}/file`
}

export function getThumbnailUrl(mediaId: string): string {
  return `/admin/media/${mediaId}/thumbnail`
}

export function useMediaPage(filters: MediaFilters): UseQueryResult<Schemas['MediaPage']> {
  const query = { ...filters, pageSize: MEDIA_PAGE_SIZE }
  return useQuery({
    queryKey: [MEDIA_QUERY_KEY, query],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/admin/media', { params: { query }, signal })),
    placeholderData: keepPreviousData,
  })
}

export function useMediaEntry(mediaId: string): UseQueryResult<MediaEntry> {
  return useQuery({
    queryKey: [MEDIA_QUERY_KEY, mediaId],
    queryFn: () =>
      unwrapResponse(api.GET('/admin/media/{mediaId}', { params: { path: { mediaId } } })),
  })
}

export function renameMedia(mediaId: string, fileName: string): Promise<MediaEntry> {
  return unwrapResponse(
    api.PATCH('/admin/media/{mediaId}', { params: { path: { mediaId } }, body: { fileName } }),
  )
}

export async function deleteMedia(mediaId: string, { force }: { force: boolean }): Promise<void> {
  await unwrapResponse(
    api.DELETE('/admin/media/{mediaId}', {
      params: { path: { mediaId }, query: { force: force ? 'true' : 'false' } },
    }),
  )
}
