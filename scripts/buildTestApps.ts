// Usage: npm run build:test -- [APP...]
// Builds the web apps and the Expo apps' browser previews for tests, screenshots and benchmarks.
import { join } from 'node:path'
import {
  APP_NAMES,
  type AppName,
  getBuildDirectory,
  REPOSITORY_DIRECTORY,
} from '../e2e/support/paths'
import { EXPO_ENVIRONMENT } from './expoEnvironment'
import { runCommand } from './runCommand'

function buildWebApp(appName: AppName): void {
  const outputArguments = ['--outDir', getBuildDirectory(appName), '--emptyOutDir']
  runCommand('npx', ['vite', 'build', '--logLevel', 'warn', ...outputArguments], {
    cwd: join(REPOSITORY_DIRECTORY, appName),
  })
}

function buildPreview(appName: AppName): void {
  const outputArguments = ['--output-dir', getBuildDirectory(appName)]
  runCommand('npx', ['expo', 'export', '--platform', 'web', ...outputArguments], {
    cwd: join(REPOSITORY_DIRECTORY, appName, 'dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  })
}

const BUILDERS = {
  receiver: buildPreview,
  'sender-app': buildPreview,
  dashboard: buildWebApp,
  'sender-web': buildWebApp,
}

const requestedNames = process.argv.length > 2 ? process.argv.slice(2) : APP_NAMES
for (const requestedName of requestedNames) {
  const appName = APP_NAMES.find((name) => name === requestedName)
  if (!appName) throw new Error(`Unknown app "${requestedName}"; expected ${APP_NAMES.join(', ')}`)
  BUILDERS[appName](appName)
}
