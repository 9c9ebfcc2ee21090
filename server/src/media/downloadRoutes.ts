import type { Response } from 'express'
import type { ServerContext } from '../platform/context.js'
import { createNotFoundError } from '../platform/errors.js'
import { defineRoute, type Route } from '../platform/route.js'
import { getMediaAsset } from './mediaRepository.js'
import { mediaParamsSchema } from './mediaSchemas.js'
import { getStoredFileName, type MediaVariant } from './mediaStorage.js'
import { SIGNAGE_ROLES } from './signageAccess.js'

const THUMBNAIL_MIME = 'image/webp'
const FILE_RESPONSE = { contentTypes: ['image/*', 'video/*'] }
// A stored file never changes, and a shared cache must not serve it without the credential.
const CACHE_CONTROL = 'private, max-age=31536000, immutable'

export function createDownloadRoutes({ database, settings }: ServerContext): Route[] {
  /** Express answers Range and conditional requests, and passes its errors to the error handler. */
  function sendMedia(
    response: Response,
    organizationId: string,
    mediaId: string,
    variant: MediaVariant,
  ): void {
    const asset = getMediaAsset(database, organizationId, mediaId)
    if (variant === 'thumbnail' && !asset.hasThumbnail) throw createNotFoundError('thumbnail')
    response.sendFile(getStoredFileName(asset.id, variant), {
      root: settings.mediaDirectory,
      headers: {
        'Content-Type': variant === 'file' ? asset.mime : THUMBNAIL_MIME,
        'Cache-Control': CACHE_CONTROL,
      },
    })
  }

  return [
    defineRoute({
      method: 'get',
      path: '/display/media/:mediaId',
      operationId: 'downloadDisplayMedia',
      summary: 'Download a file, or a byte range of it, to a display',
      access: 'display',
      params: mediaParamsSchema,
      rawResponse: FILE_RESPONSE,
      handle: ({ display, params, response }) =>
        sendMedia(response, display.organizationId, params.mediaId, 'file'),
    }),

    defineRoute({
      method: 'get',
      path: '/admin/media/:mediaId/file',
      operationId: 'downloadMedia',
      summary: 'Download a file, or a byte range of it',
      access: SIGNAGE_ROLES,
      params: mediaParamsSchema,
      rawResponse: FILE_RESPONSE,
      handle: ({ user, params, response }) =>
        sendMedia(response, user.organizationId, params.mediaId, 'file'),
    }),

    defineRoute({
      method: 'get',
      path: '/admin/media/:mediaId/thumbnail',
      operationId: 'downloadMediaThumbnail',
      summary: 'Download the thumbnail of a file',
      access: SIGNAGE_ROLES,
      params: mediaParamsSchema,
      rawResponse: { contentTypes: [THUMBNAIL_MIME] },
      handle: ({ user, params, response }) =>
        sendMedia(response, user.organizationId, params.mediaId, 'thumbnail'),
    }),
  ]
}
