import { randomUUID } from 'node:crypto'
import { createWriteStream } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { findUserByEmail } from '../accounts/userRepository.js'
import type { AuditEvent } from '../platform/auditLog.js'
import type { ServerContext } from '../platform/context.js'
import { ApiError, createForbiddenError } from '../platform/errors.js'
import { formatNames } from '../platform/formatNames.js'
import type { OrganizationUser } from '../platform/principals.js'
import { isDiskFullError } from './diskSpace.js'
import * as repository from './mediaRepository.js'
import type { MediaAsset, MediaLibraryEntry } from './mediaSchemas.js'
import { createMediaStorage, type Staging } from './mediaStorage.js'
import { createMediaProcessor } from './processing/mediaProcessor.js'
import { SIGNAGE_ROLES } from './signageAccess.js'
import { createDiskFullError, createUploadCapacity } from './uploadCapacity.js'

export interface Upload {
  fileName: string
  sizeBytes: number
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>
}

export interface MediaLibrary {
  addFile(user: OrganizationUser, upload: Upload): Promise<MediaLibraryEntry>
  /** Keeps the thumbnail that a file already has, because browsers cache it indefinitely. */
  addThumbnail(asset: MediaAsset, imageBytes: Buffer): Promise<void>
  renameFile(user: OrganizationUser, mediaId: string, fileName: string): MediaLibraryEntry
  deleteFile(user: OrganizationUser, mediaId: string, options: { force: boolean }): Promise<void>
  start(): Promise<void>
  stop(): Promise<void>
}

function assertDeletable({ fileName, usage }: MediaLibraryEntry, force: boolean): void {
  if (usage.isLogo) {
    const message = `“${fileName}” is your organization’s logo. An administrator can choose another logo in Settings.`
    throw new ApiError(409, 'media_in_use', message, { usage })
  }
  if (usage.playlists.length > 0 && !force) {
    const playlistNames = formatNames(usage.playlists)
    throw new ApiError(409, 'media_in_use', `“${fileName}” is used in ${playlistNames}.`, { usage })
  }
}

export function createMediaLibrary(
  context: ServerContext,
  removeFromPlaylists: (user: OrganizationUser, mediaId: string) => void,
): MediaLibrary {
  const { database, clock, settings, auditLog } = context
  const processor = createMediaProcessor(context.logger)
  const capacity = createUploadCapacity(context)
  const storage = createMediaStorage(settings.mediaDirectory, (mediaId) =>
    repository.hasMediaAsset(database, mediaId),
  )

  function commitChange(
    user: OrganizationUser,
    event: Omit<AuditEvent, 'organizationId' | 'actor'>,
    change: () => void,
  ): void {
    database.transaction(() => {
      change()
      auditLog.record({ organizationId: user.organizationId, actor: user, ...event })
    })()
  }

  /** A user can be removed or given another role during the minutes that an upload takes. */
  function assertStillAuthorized({ id, email }: OrganizationUser): void {
    const currentUser = findUserByEmail(database, email)
    const hasRole = SIGNAGE_ROLES.some((role) => role === currentUser?.role)
    if (currentUser?.id !== id || !hasRole) throw createForbiddenError()
  }

  function processStagedFile(staging: Staging, fileName: string) {
    return processor.processUpload({
      fileName,
      filePath: staging.getPath('file'),
      thumbnailPath: staging.getPath('thumbnail'),
    })
  }

  async function storeUpload(user: OrganizationUser, { fileName, chunks }: Upload) {
    const { organizationId } = user
    const id = randomUUID()
    await storage.runChange(id, async (staging) => {
      await pipeline(chunks, createWriteStream(staging.getPath('file')))
      const properties = await processStagedFile(staging, fileName)
      assertStillAuthorized(user)
      await staging.publish('file')
      if (properties.kind === 'image') await staging.publish('thumbnail')
      const asset = { ...properties, id, organizationId, fileName, createdAt: clock.now() }
      const summary = `Uploaded “${fileName}”`
      commitChange(user, { action: 'media.uploaded', targetId: id, summary }, () =>
        repository.insertMediaAsset(database, asset),
      )
    })
    return repository.getLibraryEntry(database, organizationId, id)
  }

  return {
    async addFile(user, upload) {
      const reservation = { organizationId: user.organizationId, sizeBytes: upload.sizeBytes }
      try {
        return await capacity.runWithReservation(reservation, () => storeUpload(user, upload))
      } catch (error) {
        throw isDiskFullError(error) ? createDiskFullError() : error
      }
    },

    async addThumbnail(asset, imageBytes) {
      if (asset.hasThumbnail) return
      await storage.runChange(asset.id, async (staging) => {
        await writeFile(staging.getPath('file'), imageBytes)
        const { kind } = await processStagedFile(staging, asset.fileName)
        if (kind !== 'image') {
          throw new ApiError(422, 'unsupported_media', 'A thumbnail must be an image.')
        }
        await staging.publish('thumbnail')
        repository.markThumbnailStored(database, asset.id)
      })
    },

    renameFile(user, mediaId, fileName) {
      const entry = repository.getLibraryEntry(database, user.organizationId, mediaId)
      const summary = `Renamed “${entry.fileName}” to “${fileName}”`
      commitChange(user, { action: 'media.renamed', targetId: mediaId, summary }, () =>
        repository.updateFileName(database, mediaId, fileName),
      )
      return { ...entry, fileName }
    },

    deleteFile(user, mediaId, { force }) {
      return storage.runChange(mediaId, () => {
        const entry = repository.getLibraryEntry(database, user.organizationId, mediaId)
        assertDeletable(entry, force)
        const summary = `Deleted “${entry.fileName}”`
        commitChange(user, { action: 'media.deleted', targetId: mediaId, summary }, () => {
          removeFromPlaylists(user, mediaId)
          repository.deleteMediaAsset(database, mediaId)
        })
      })
    },

    start: () => storage.recover(),
    stop: () => processor.stop(),
  }
}
