import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
export const SERVER_DIRECTORY = join(REPOSITORY_DIRECTORY, 'server')

export const APP_NAMES = ['receiver', 'dashboard', 'sender-web', 'sender-app'] as const
export type AppName = (typeof APP_NAMES)[number]

/** Where `npm run build:test` writes an app. `BUILD_DIRECTORY` overrides the parent directory. */
export function getBuildDirectory(appName: AppName): string {
  return resolve(REPOSITORY_DIRECTORY, process.env.BUILD_DIRECTORY ?? '.build', appName)
}
