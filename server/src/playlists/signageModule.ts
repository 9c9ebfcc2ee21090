import { createDownloadRoutes } from '../media/downloadRoutes.js'
import { createMediaLibrary } from '../media/mediaLibrary.js'
import { createMediaRoutes } from '../media/mediaRoutes.js'
import type { ServerContext, ServerModule } from '../platform/context.js'
import { createSignageReader, type SignageReader } from './displaySignage.js'
import { createPlaylistRoutes } from './playlistRoutes.js'
import { removeMediaFromPlaylists } from './playlistService.js'
import { templateContentSchema } from './templateSchemas.js'

export interface SignageModule extends ServerModule {
  getDisplaySignage: SignageReader
}

export function createSignageModule(context: ServerContext): SignageModule {
  const library = createMediaLibrary(context, (user, mediaId) =>
    removeMediaFromPlaylists(context, user, mediaId),
  )
  return {
    routes: [
      ...createMediaRoutes(context, library),
      ...createDownloadRoutes(context),
      ...createPlaylistRoutes(context),
    ],
    schemas: [templateContentSchema],
    start: () => library.start(),
    stop: () => library.stop(),
    getDisplaySignage: createSignageReader(context.database),
  }
}
