import { randomUUID } from 'node:crypto'
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'

const STAGING_DIRECTORY_NAME = 'uploads'

export type MediaVariant = 'file' | 'thumbnail'

export interface Staging {
  getPath(variant: MediaVariant): string
  /** Moves a staged file into the media directory, durably. */
  publish(variant: MediaVariant): Promise<void>
}

export interface MediaStorage {
  /**
   * Runs `change`, which inserts, updates or deletes the row of `mediaId`. Whether it succeeds or
   * fails, nothing stays staged, and the stored files remain only if the row exists.
   */
  runChange<Result>(
    mediaId: string,
    change: (staging: Staging) => Result | Promise<Result>,
  ): Promise<Result>
  /** Creates the directories, and cleans up after changes that a crash interrupted. */
  recover(): Promise<void>
}

export function getStoredFileName(mediaId: string, variant: MediaVariant): string {
  return variant === 'file' ? mediaId : `${mediaId}.thumbnail`
}

async function syncToDisk(filePath: string): Promise<void> {
  const handle = await open(filePath)
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}

/**
 * A marker file in the staging directory names each change in progress. Recovery deletes only
 * what a marker names, so starting with a missing or older database never empties the library.
 */
export function createMediaStorage(
  mediaDirectory: string,
  hasMediaRow: (mediaId: string) => boolean,
): MediaStorage {
  const stagingDirectory = path.join(mediaDirectory, STAGING_DIRECTORY_NAME)
  const getStoredPath = (mediaId: string, variant: MediaVariant) =>
    path.join(mediaDirectory, getStoredFileName(mediaId, variant))

  async function removeOrphanedFiles(mediaId: string): Promise<void> {
    if (hasMediaRow(mediaId)) return
    await rm(getStoredPath(mediaId, 'file'), { force: true })
    await rm(getStoredPath(mediaId, 'thumbnail'), { force: true })
  }

  return {
    async runChange(mediaId, change) {
      const markerPath = path.join(stagingDirectory, `${mediaId}.${randomUUID()}`)
      const getPath = (variant: MediaVariant) => `${markerPath}.${variant}`
      await writeFile(markerPath, '')
      try {
        return await change({
          getPath,
          async publish(variant) {
            await syncToDisk(getPath(variant))
            await rename(getPath(variant), getStoredPath(mediaId, variant))
            await syncToDisk(mediaDirectory)
          },
        })
      } finally {
        await removeOrphanedFiles(mediaId)
        for (const stagedPath of [getPath('file'), getPath('thumbnail'), markerPath]) {
          await rm(stagedPath, { force: true })
        }
      }
    },

    async recover() {
      await mkdir(stagingDirectory, { recursive: true, mode: 0o700 })
      for (const fileName of await readdir(stagingDirectory)) {
        const [mediaId] = fileName.split('.')
        if (mediaId) await removeOrphanedFiles(mediaId)
        await rm(path.join(stagingDirectory, fileName), { recursive: true })
      }
    },
  }
}
