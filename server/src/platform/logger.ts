import { pino, type Logger } from 'pino'
import type { Settings } from './settings.js'

export type { Logger }

export function createLogger(level: Settings['logLevel']): Logger {
  return pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
  })
}
