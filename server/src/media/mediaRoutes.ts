import type { Request } from 'express'
import type { ServerContext } from '../platform/context.js'
import { ApiError } from '../platform/errors.js'
import { defineRoute, type Route } from '../platform/route.js'
import type { MediaLibrary } from './mediaLibrary.js'
import {
  getLibraryEntry,
  getMediaAsset,
  getUsedBytes,
  listLibraryEntries,
} from './mediaRepository.js'
import {
  fileNameInputSchema,
  libraryEntrySchema,
  mediaPageSchema,
  mediaParamsSchema,
  mediaQuerySchema,
} from './mediaSchemas.js'
import { deletionQuerySchema, SIGNAGE_ROLES } from './signageAccess.js'

const MAX_THUMBNAIL_BYTES = 2 * 1024 ** 2

/** Node ends the body at Content-Length, so the size that is checked is the size that is stored. */
function getUploadSize(request: Request): number {
  const contentLength = request.get('Content-Length')
  if (contentLength === undefined) {
    throw new ApiError(411, 'length_required', 'An upload needs a Content-Length header.')
  }
  if (Number(contentLength) === 0) {
    const message = 'This file is empty. Copy or export it again, then upload the new file.'
    throw new ApiError(422, 'damaged_media', message)
  }
  return Number(contentLength)
}

export function createMediaRoutes(
  { database, settings }: ServerContext,
  library: MediaLibrary,
): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/admin/media',
      operationId: 'listMedia',
      summary: 'List the media library, with where each file is used',
      access: SIGNAGE_ROLES,
      query: mediaQuerySchema,
      response: mediaPageSchema,
      handle: ({ user: { organizationId }, query }) => ({
        ...listLibraryEntries(database, organizationId, query),
        storage: {
          usedBytes: getUsedBytes(database, organizationId),
          quotaBytes: settings.mediaQuotaBytes,
        },
      }),
    }),

    defineRoute({
      method: 'post',
      path: '/admin/media',
      operationId: 'uploadMedia',
      summary: 'Upload an image or a video as the request body',
      access: SIGNAGE_ROLES,
      query: fileNameInputSchema,
      rawBody: { contentTypes: ['application/octet-stream'] },
      status: 201,
      response: libraryEntrySchema,
      errors: {
        411: 'The request has no Content-Length',
        413: 'The file exceeds a size limit or the organization’s quota',
        422: 'Displays cannot play the file',
        507: 'The server’s disk is full',
      },
      async handle({ user, query, request }) {
        const sizeBytes = getUploadSize(request)
        // A failed write must leave the connection open, or the refusal could not be delivered.
        const chunks = request.iterator({ destroyOnReturn: false })
        try {
          return await library.addFile(user, { fileName: query.fileName, sizeBytes, chunks })
        } catch (error) {
          if (!request.readableAborted) throw error
          throw new ApiError(400, 'upload_aborted', 'The upload was interrupted.')
        } finally {
          request.resume()
        }
      },
    }),

    defineRoute({
      method: 'get',
      path: '/admin/media/:mediaId',
      operationId: 'getMedia',
      summary: 'Read the details of a file',
      access: SIGNAGE_ROLES,
      params: mediaParamsSchema,
      response: libraryEntrySchema,
      handle: ({ user, params }) => getLibraryEntry(database, user.organizationId, params.mediaId),
    }),

    defineRoute({
      method: 'patch',
      path: '/admin/media/:mediaId',
      operationId: 'renameMedia',
      summary: 'Rename a file',
      access: SIGNAGE_ROLES,
      params: mediaParamsSchema,
      body: fileNameInputSchema,
      response: libraryEntrySchema,
      handle: ({ user, params, body }) => library.renameFile(user, params.mediaId, body.fileName),
    }),

    defineRoute({
      method: 'put',
      path: '/admin/media/:mediaId/thumbnail',
      operationId: 'addMediaThumbnail',
      summary: 'Store a frame of a video as its thumbnail, unless it has one',
      access: SIGNAGE_ROLES,
      params: mediaParamsSchema,
      rawBody: { contentTypes: ['image/jpeg'], limitBytes: MAX_THUMBNAIL_BYTES },
      async handle({ user, params, readBody }) {
        const asset = getMediaAsset(database, user.organizationId, params.mediaId)
        await library.addThumbnail(asset, await readBody())
      },
    }),

    defineRoute({
      method: 'delete',
      path: '/admin/media/:mediaId',
      operationId: 'deleteMedia',
      summary: 'Delete a file; `force` also removes it from the playlists that use it',
      access: SIGNAGE_ROLES,
      params: mediaParamsSchema,
      query: deletionQuerySchema,
      errors: { 409: 'The file is in use; `details.usage` says where' },
      handle: ({ user, params, query }) =>
        library.deleteFile(user, params.mediaId, { force: query.force === 'true' }),
    }),
  ]
}
