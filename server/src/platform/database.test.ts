import path from 'node:path'
import { expect, it } from 'vitest'
import { createTemporaryDirectory } from '../../test/temporaryDirectory.js'
import { openDatabase } from './database.js'

it('syncs every commit to disk, also when the database is opened again', () => {
  const databasePath = path.join(createTemporaryDirectory(), 'test.sqlite')
  openDatabase(databasePath).close()
  const database = openDatabase(databasePath)
  const pragmas = ['journal_mode', 'synchronous'].map((name) =>
    database.pragma(name, { simple: true }),
  )
  database.close()
  expect(pragmas).toEqual(['wal', 2])
})

it('refuses a database that a later release has migrated', () => {
  const databasePath = path.join(createTemporaryDirectory(), 'test.sqlite')
  openDatabase(databasePath).exec('PRAGMA user_version = 999').close()
  expect(() => openDatabase(databasePath)).toThrow('schema version 999')
})
