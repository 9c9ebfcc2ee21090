import { writeFileSync } from 'node:fs'
import { createContext } from '../src/createContext.js'
import { createModules } from '../src/createModules.js'
import { systemClock } from '../src/platform/clock.js'
import { IN_MEMORY_DATABASE, openDatabase } from '../src/platform/database.js'
import { createLogger } from '../src/platform/logger.js'
import { createOpenApiDocument } from '../src/platform/openApi.js'
import { parseSettings } from '../src/platform/settings.js'

const context = createContext({
  database: openDatabase(IN_MEMORY_DATABASE),
  clock: systemClock,
  logger: createLogger('silent'),
  settings: parseSettings({ PUBLIC_URL: 'https://hallbeam.example.edu' }),
})
const document = createOpenApiDocument(createModules(context))
writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`)
