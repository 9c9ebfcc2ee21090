import { createStore } from 'zustand/vanilla'
import type { Clock } from '../clock/clock'
import type { Log, ReadonlyStore } from '../root/featureContext'
import { getErrorMessage, MAXIMUM_MESSAGE_LENGTH } from './redaction'

export const MAXIMUM_LOG_ENTRY_COUNT = 200

export interface LogEntry {
  loggedAtMs: number
  level: 'info' | 'warn' | 'error'
  message: string
}

export interface LogBuffer extends Log {
  /** Oldest first. */
  store: ReadonlyStore<{ entries: LogEntry[] }>
  clear(): void
}

export function createLogBuffer(clock: Clock, redact: (text: string) => string): LogBuffer {
  const store = createStore<{ entries: LogEntry[] }>(() => ({ entries: [] }))

  function appendEntry(level: LogEntry['level'], text: string): void {
    const message = redact(text).slice(0, MAXIMUM_MESSAGE_LENGTH)
    const entries = [...store.getState().entries, { loggedAtMs: clock.getNowMs(), level, message }]
    store.setState({ entries: entries.slice(-MAXIMUM_LOG_ENTRY_COUNT) })
  }

  return {
    store,
    info: (message) => appendEntry('info', message),
    warn: (message) => appendEntry('warn', message),
    error: (message, cause) =>
      appendEntry('error', cause === undefined ? message : `${message}: ${getErrorMessage(cause)}`),
    clear: () => store.setState({ entries: [] }),
  }
}
