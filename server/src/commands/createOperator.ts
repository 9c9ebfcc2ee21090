import { createOperatorLink } from '../accounts/operators.js'
import { systemClock } from '../platform/clock.js'
import { openDatabase } from '../platform/database.js'
import { loadEnvironment, runEntryPoint } from '../platform/entryPoint.js'
import { parseProductionSettings } from '../platform/settings.js'

await runEntryPoint(() => {
  const [email, ...extraArguments] = process.argv.slice(2)
  if (!email || extraArguments.length > 0)
    throw new Error('Usage: npm run create-operator -- EMAIL')
  const settings = parseProductionSettings(loadEnvironment())
  const database = openDatabase(settings.databasePath)
  const link = createOperatorLink({ database, settings, clock: systemClock }, email)
  database.close()
  console.log(`Open this link before ${link.expiresAt} to set the password:\n${link.url}`)
})
