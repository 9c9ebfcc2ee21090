import { mkdirSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import Sqlite from 'better-sqlite3'

export const IN_MEMORY_DATABASE = ':memory:'
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url))

export type Database = Sqlite.Database

const statementCaches = new WeakMap<Database, Map<string, Sqlite.Statement>>()

/** Opens or creates the database and applies the pending migrations. */
export function openDatabase(databasePath: string): Database {
  if (databasePath !== IN_MEMORY_DATABASE) {
    mkdirSync(path.dirname(databasePath), { recursive: true, mode: 0o700 })
  }
  const database = new Sqlite(databasePath)
  try {
    database.pragma('journal_mode = WAL')
    // The WAL default, NORMAL, can lose an acknowledged alert in a power cut.
    database.pragma('synchronous = FULL')
    database.pragma('foreign_keys = ON')
    applyMigrations(database)
    return database
  } catch (error) {
    database.close()
    throw error
  }
}

/** Prepares `sql` once for each database. Do not call `pluck` or `raw` on the shared statement. */
export function getStatement<Row = unknown>(
  database: Database,
  sql: string,
): Sqlite.Statement<unknown[], Row> {
  const cache = statementCaches.get(database) ?? new Map<string, Sqlite.Statement>()
  statementCaches.set(database, cache)
  const statement = cache.get(sql) ?? database.prepare(sql)
  cache.set(sql, statement)
  return statement as Sqlite.Statement<unknown[], Row>
}

/** Runs a query that always yields a row, such as an aggregate. */
export function getRequiredRow<Row>(database: Database, sql: string, ...values: unknown[]): Row {
  const row = getStatement<Row>(database, sql).get(...values)
  if (row === undefined) throw new Error(`Expected one row from: ${sql}`)
  return row
}

function applyMigrations(database: Database): void {
  const migrations = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => ({ fileName, version: Number.parseInt(fileName, 10) }))
  const schemaVersion = Number(database.pragma('user_version', { simple: true }))
  const latestVersion = Math.max(...migrations.map(({ version }) => version))
  if (schemaVersion > latestVersion) {
    throw new Error(
      `${database.name} has schema version ${schemaVersion}, but this release supports up to ${latestVersion}`,
    )
  }
  for (const { fileName, version } of migrations) {
    if (version <= schemaVersion) continue
    database.transaction(() => {
      database.exec(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'))
      database.pragma(`user_version = ${version}`)
    })()
  }
}
