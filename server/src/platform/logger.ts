import { destination, pino, stdTimeFunctions, type Logger } from 'pino'
import type { Settings } from './settings.js'

const MAX_BUFFERED_BYTES = 1024 * 1024

export type { Logger }

/** Writes JSON lines to standard output. */
export function createLogger(level: Settings['logLevel']): Logger {
  const output = destination({ sync: true, maxLength: MAX_BUFFERED_BYTES })
  // Without a listener, a log file on a full disk would end the process.
  output.on('error', () => undefined)
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
    },
    output,
  )
}
