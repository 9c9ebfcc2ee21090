import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import type { Logger } from './logger.js'
import type { Environment } from './settings.js'

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url))

/** Adds the variables of server/.env, if it exists. Those of the process take precedence. */
export function loadEnvironment(): Environment {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH)
  return process.env
}

/** Runs `main`. If it throws, prints the message and exits with status 1. */
export async function runEntryPoint(main: () => void | Promise<void>): Promise<void> {
  try {
    await main()
  } catch (error) {
    console.error(error instanceof Error ? error.message : error)
    process.exit(1)
  }
}

/** npm forwards a terminal's SIGINT, so the signal can arrive twice. */
export function stopOnSignal(logger: Logger, stop: () => Promise<void>): void {
  let isStopping = false
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (isStopping) return
      isStopping = true
      logger.info({ signal }, 'Shutting down')
      void runEntryPoint(stop).then(() => process.exit(0))
    })
  }
}
