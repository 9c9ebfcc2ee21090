import type { Schemas } from '@hallbeam/api-client'
import type { ServerSession } from '../platform/notifier'
import type { MediaStorage } from '../platform/signage/signagePlatform'

/** Left free, so that the alert cache, the report queue and Android itself can still write. */
export const RESERVED_BYTES = 200 * 1024 * 1024

export type Media = Schemas['DisplayMedia']

export class InsufficientSpaceError extends Error {}

/** A file gets this name only once its checksum has matched. */
export function getFileName(media: Media): string {
  return `${media.id}-${media.checksum}`
}

export function getPartialFileName(media: Media): string {
  return `${getFileName(media)}.partial`
}

interface DownloadOptions {
  storage: MediaStorage
  session: ServerSession
  media: Media
  /** The size of the partial file that an earlier attempt left. */
  receivedBytes: number
  signal: AbortSignal
}

/** Downloads or resumes `media`, verifies it and moves it to its final name. Returns its URI. */
export async function downloadMedia({
  storage,
  session,
  media,
  receivedBytes,
  signal,
}: DownloadOptions): Promise<string> {
  const partialFileName = getPartialFileName(media)
  const missingBytes = media.sizeBytes - receivedBytes
  if (missingBytes > 0) {
    const freeBytes = await storage.getFreeBytes()
    if (freeBytes - missingBytes < RESERVED_BYTES) {
      throw new InsufficientSpaceError(`${missingBytes} bytes are needed and ${freeBytes} are free`)
    }
    await storage.downloadFile({
      url: `${session.serverUrl}/display/media/${media.id}`,
      headers: { Authorization: `Bearer ${session.credential}` },
      fileName: partialFileName,
      offsetBytes: receivedBytes,
      signal,
    })
  }

  const checksum = await storage.computeMd5(partialFileName)
  if (checksum !== media.checksum) {
    await storage.deleteFile(partialFileName)
    throw new Error(`The checksum is ${checksum}; expected ${media.checksum}`)
  }
  return storage.moveFile(partialFileName, getFileName(media))
}
