import { existsSync } from 'node:fs'
import path from 'node:path'
import { createServer } from './createServer.js'
import { systemClock } from './platform/clock.js'
import { openDatabase } from './platform/database.js'
import { loadEnvironment, runEntryPoint, stopOnSignal } from './platform/entryPoint.js'
import { createLogger } from './platform/logger.js'
import { parseProductionSettings } from './platform/settings.js'

await runEntryPoint(async () => {
  const settings = parseProductionSettings(loadEnvironment())
  const logger = createLogger(settings.logLevel)
  // Only a warning, because displays and alerts work without the web apps.
  for (const [setting, directory] of [
    ['DASHBOARD_DIRECTORY', settings.dashboardDirectory],
    ['SENDER_DIRECTORY', settings.senderDirectory],
  ] as const) {
    if (existsSync(path.join(directory, 'index.html'))) continue
    logger.warn({ directory }, `${setting} has no index.html; run npm run build`)
  }
  const database = openDatabase(settings.databasePath)
  const server = createServer({ settings, logger, database, clock: systemClock })
  stopOnSignal(logger, () => server.stop())
  const port = await server.start()
  logger.info({ host: settings.host, port, publicUrl: settings.publicUrl }, 'Listening')
})
