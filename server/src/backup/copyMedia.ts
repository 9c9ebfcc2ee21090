import { createHash } from 'node:crypto'
import { createReadStream, createWriteStream, existsSync } from 'node:fs'
import { mkdir, open } from 'node:fs/promises'
import path from 'node:path'
import { pipeline } from 'node:stream/promises'
import Sqlite from 'better-sqlite3'
import { getStoredFileName } from '../media/mediaStorage.js'

interface StoredFile {
  fileName: string
  /** MD5, which a thumbnail does not have. */
  checksum?: string
}

/**
 * Copies the media files that the database at `databasePath` refers to, except those in
 * `copiedFileNames`, to which it adds. Returns the names of the missing or corrupt files.
 */
export async function copyMedia(
  databasePath: string,
  sourceDirectory: string,
  targetDirectory: string,
  copiedFileNames = new Set<string>(),
): Promise<string[]> {
  await mkdir(targetDirectory, { recursive: true, mode: 0o700 })
  const damagedFileNames: string[] = []
  for (const { fileName, checksum } of listStoredFiles(databasePath)) {
    if (copiedFileNames.has(fileName)) continue
    const sourcePath = path.join(sourceDirectory, fileName)
    const copyChecksum = await copyFileDurably(
      sourcePath,
      path.join(targetDirectory, fileName),
    ).catch((error: unknown) => {
      if (existsSync(sourcePath)) throw error
    })
    if (copyChecksum && copyChecksum === (checksum ?? copyChecksum)) copiedFileNames.add(fileName)
    else damagedFileNames.push(fileName)
  }
  return damagedFileNames
}

/** Returns the MD5 of the copied bytes. */
export async function copyFileDurably(sourcePath: string, targetPath: string): Promise<string> {
  const hash = createHash('md5')
  // Opening the source first leaves no empty target behind when the source is missing.
  const source = createReadStream(sourcePath, { fd: await open(sourcePath) })
  await pipeline(
    source.on('data', (chunk) => hash.update(chunk)),
    createWriteStream(targetPath, { flush: true, mode: 0o600 }),
  )
  return hash.digest('hex')
}

function listStoredFiles(databasePath: string): StoredFile[] {
  const database = new Sqlite(databasePath, { readonly: true })
  try {
    return database
      .prepare<[], { id: string; checksum: string; hasThumbnail: number }>(
        'SELECT id, checksum, has_thumbnail AS hasThumbnail FROM media_assets',
      )
      .all()
      .flatMap(({ id, checksum, hasThumbnail }) => [
        { fileName: getStoredFileName(id, 'file'), checksum },
        ...(hasThumbnail ? [{ fileName: getStoredFileName(id, 'thumbnail') }] : []),
      ])
  } finally {
    database.close()
  }
}
