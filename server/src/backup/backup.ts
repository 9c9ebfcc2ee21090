import { existsSync } from 'node:fs'
import { mkdir, readdir, rename, rm } from 'node:fs/promises'
import path from 'node:path'
import Sqlite from 'better-sqlite3'
import { getDataPaths, type DataPaths } from '../platform/settings.js'
import { copyFileDurably, copyMedia } from './copyMedia.js'

/** A file that is deleted after a snapshot is absent from the next snapshot. */
const MAX_SNAPSHOT_COUNT = 3

export interface CopyResult {
  /** Media files that were missing or corrupt in the source. Everything else was copied. */
  damagedFileNames: string[]
}

/**
 * Writes a consistent copy of the database and media, in the layout of a data directory. The
 * server can keep running. The database gets its name last, so an interrupted backup has none.
 */
export async function createBackup(
  source: DataPaths,
  backupDirectory: string,
): Promise<CopyResult> {
  if (!existsSync(source.databasePath)) {
    throw new Error(`There is no database at ${source.databasePath}; check DATA_DIRECTORY`)
  }
  await mkdir(backupDirectory, { recursive: true, mode: 0o700 })
  if ((await readdir(backupDirectory)).length > 0) {
    throw new Error(`The backup directory ${backupDirectory} must be empty or absent`)
  }
  const target = getDataPaths(backupDirectory)
  const snapshotPath = `${target.databasePath}.partial`
  const copiedFileNames = new Set<string>()
  let damagedFileNames: string[] = []
  for (let snapshotCount = 0; snapshotCount < MAX_SNAPSHOT_COUNT; snapshotCount += 1) {
    await rm(snapshotPath, { force: true })
    writeSnapshot(source.databasePath, snapshotPath)
    damagedFileNames = await copyMedia(
      snapshotPath,
      source.mediaDirectory,
      target.mediaDirectory,
      copiedFileNames,
    )
    if (damagedFileNames.length === 0) break
  }
  await rename(snapshotPath, target.databasePath)
  return { damagedFileNames }
}

/** Never overwrites a database, so it cannot harm a server that is running on `target`. */
export async function restoreBackup(
  backupDirectory: string,
  target: DataPaths,
): Promise<CopyResult> {
  const source = getDataPaths(backupDirectory)
  if (!existsSync(source.databasePath)) {
    throw new Error(`${backupDirectory} is not a complete backup: it has no database file`)
  }
  // SQLite would apply a leftover write-ahead log to the restored database.
  if ([target.databasePath, `${target.databasePath}-wal`].some((file) => existsSync(file))) {
    throw new Error(
      `DATA_DIRECTORY ${path.dirname(target.databasePath)} already has a database; stop the server and move the directory away`,
    )
  }
  assertIntegrity(source.databasePath)
  const damagedFileNames = await copyMedia(
    source.databasePath,
    source.mediaDirectory,
    target.mediaDirectory,
  )
  const partialPath = `${target.databasePath}.partial`
  await copyFileDurably(source.databasePath, partialPath)
  await rename(partialPath, target.databasePath)
  return { damagedFileNames }
}

/** VACUUM INTO reads one transaction. The backup API would restart at each of the server's writes. */
function writeSnapshot(databasePath: string, snapshotPath: string): void {
  const database = new Sqlite(databasePath, { readonly: true })
  try {
    database.prepare('VACUUM INTO ?').run(snapshotPath)
  } finally {
    database.close()
  }
}

function assertIntegrity(databasePath: string): void {
  const database = new Sqlite(databasePath, { readonly: true })
  let result: unknown
  try {
    result = database.pragma('integrity_check', { simple: true })
  } catch (error) {
    result = error
  }
  database.close()
  if (result !== 'ok') throw new Error(`${databasePath} is corrupt: ${String(result)}`)
}
