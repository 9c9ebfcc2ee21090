import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { pino } from 'pino'
import pretty from 'pino-pretty'
import { createServer } from '../src/createServer.js'
import { IN_MEMORY_DATABASE, openDatabase } from '../src/platform/database.js'
import { runEntryPoint, stopOnSignal } from '../src/platform/entryPoint.js'
import { parseSettings } from '../src/platform/settings.js'
import { createDevModule } from './devModule.js'
import { createOffsetClock } from './offsetClock.js'

const DEFAULT_PORT = '4000'

function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'hallbeam-'))
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }))
  return directory
}

await runEntryPoint(async () => {
  const isInMemory = parseArgs({ options: { memory: { type: 'boolean' } } }).values.memory
  const { PORT, DATA_DIRECTORY, DEMO_CONTENT, DASHBOARD_DEV_URL, SENDER_DEV_URL } = process.env
  const settings = parseSettings({
    PUBLIC_URL: `http://localhost:${PORT || DEFAULT_PORT}`,
    PRIVATE_FEED_NETWORKS: '127.0.0.0/8,::1/128',
    ...process.env,
    DATA_DIRECTORY: DATA_DIRECTORY || (isInMemory ? createTemporaryDirectory() : 'dev/data'),
  })
  const hasDemoContent = DEMO_CONTENT ? DEMO_CONTENT === '1' : !isInMemory
  const clock = createOffsetClock()
  const logStream = pretty({ sync: true, singleLine: true, ignore: 'pid,hostname' })
  const logger = pino({ level: settings.logLevel }, logStream)

  const server = createServer({
    settings,
    clock,
    logger,
    database: openDatabase(isInMemory ? IN_MEMORY_DATABASE : settings.databasePath),
    createExtraModule: (context) => createDevModule(context, { clock, hasDemoContent }),
    webApps:
      DASHBOARD_DEV_URL && SENDER_DEV_URL
        ? (await import('./viteProxy.js')).createViteProxy(DASHBOARD_DEV_URL, SENDER_DEV_URL)
        : undefined,
  })
  stopOnSignal(logger, () => server.stop())
  await server.start()
  logger.info(`Listening at ${settings.publicUrl}`)
})
