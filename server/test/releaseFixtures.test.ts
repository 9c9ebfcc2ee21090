// Each directory in fixtures/ is the output of `npm run backup` from one release, and never changes.
import { readdirSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { describe, expect, it } from 'vitest'
import { restoreBackup } from '../src/backup/backup.js'
import type { SyncResponse } from '../src/devices/deviceSchemas.js'
import { IN_MEMORY_DATABASE, openDatabase, type Database } from '../src/platform/database.js'
import { getDataPaths } from '../src/platform/settings.js'
import { getCookie, signIn } from './accounts.js'
import { listOperations } from './isolation/operations.js'
import { readBody } from './responses.js'
import { createTemporaryDirectory } from './temporaryDirectory.js'
import { startTestServer, type TestServer } from './testServer.js'

const FIXTURES_URL = new URL('fixtures/', import.meta.url)
const ADMINISTRATOR_EMAIL = 'it@example.edu'
const DISPLAY_HEADERS = { Authorization: 'Bearer fixture-credential' }

async function startFromFixture(fixtureName: string): Promise<TestServer> {
  const dataDirectory = createTemporaryDirectory()
  const fixtureDirectory = fileURLToPath(new URL(fixtureName, FIXTURES_URL))
  await restoreBackup(fixtureDirectory, getDataPaths(dataDirectory))
  return startTestServer({ isOnDisk: true, environment: { DATA_DIRECTORY: dataDirectory } })
}

/** The definitions without their comments and layout. */
function readSchema(database: Database): string[] {
  return database
    .prepare<[], string>('SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name')
    .pluck()
    .all()
    .map((sql) => sql.replace(/--.*/g, '').replace(/\s+/g, ' '))
}

describe.each(readdirSync(FIXTURES_URL))('the data of %s', (fixtureName) => {
  it('migrates to the schema of a new database, so no released migration was edited', async () => {
    const { context } = await startFromFixture(fixtureName)
    expect(readSchema(context.database)).toEqual(readSchema(openDatabase(IN_MEMORY_DATABASE)))
  })

  it('keeps its display paired, with its playlist, media and alerts', async () => {
    const { request } = await startFromFixture(fixtureName)
    const sync = await readBody<SyncResponse>(request.get('/display/sync').set(DISPLAY_HEADERS))
    expect(sync.display.name).toBe('Room 204')
    expect(sync.playlist?.items.map(({ kind }) => kind)).toEqual(['image', 'template', 'website'])
    expect(sync.activeAlerts).toHaveLength(2)
    await request
      .get(`/display/media/${sync.settings.logoMediaId}`)
      .set(DISPLAY_HEADERS)
      .expect(200)
  })

  it('lets its administrator sign in and open every list', async () => {
    const server = await startFromFixture(fixtureName)
    const cookie = getCookie(await signIn(server, ADMINISTRATOR_EMAIL).expect(200))
    for (const { method, path, access } of listOperations()) {
      if (method !== 'get' || path.includes('{') || !access.includes('administrator')) continue
      expect((await server.request.get(path).set('Cookie', cookie)).status, path).toBe(200)
    }
  })
})
