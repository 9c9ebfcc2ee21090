import { extname } from 'node:path'
import { Piscina } from 'piscina'
import type { Logger } from '../platform/logger.js'
import type { CapParseResult } from './capTypes.js'
import { parseCapDocument } from './parseCapDocument.js'
import type { CapSource } from './parseCapDocument.js'

// Nearly every real message is smaller, and parses in less time than a worker needs to start.
const MAX_INLINE_SIZE_BYTES = 256 * 1024
const MAX_INLINE_TAG_COUNT = 8_000
const WORKER_TIMEOUT_MS = 20_000
const WORKER_IDLE_TIMEOUT_MS = 120_000
const MAX_WORKER_COUNT = 2

export interface CapParser {
  parse(source: CapSource): Promise<CapParseResult>
  close(): Promise<void>
}

/** Parses large bodies on a worker thread, so that they cannot delay other alerts. */
export function createCapParser(logger: Logger): CapParser {
  let pool: Piscina<CapSource, CapParseResult> | undefined

  return {
    async parse({ body, contentType }) {
      if (isQuickToParse(body)) return parseCapDocument({ body, contentType })
      pool ??= createPool().on('error', (error) =>
        logger.error({ err: error }, 'CAP worker failed'),
      )
      // A timeout rejects, so the provider gets a 5xx and retries: the cause may be load.
      return pool.run({ body, contentType }, { signal: AbortSignal.timeout(WORKER_TIMEOUT_MS) })
    },
    async close() {
      await pool?.destroy()
    },
  }
}

function isQuickToParse(body: Uint8Array): boolean {
  const tagStartByte = '<'.charCodeAt(0)
  return (
    body.length <= MAX_INLINE_SIZE_BYTES &&
    body.reduce((count, byte) => count + Number(byte === tagStartByte), 0) <= MAX_INLINE_TAG_COUNT
  )
}

function createPool(): Piscina<CapSource, CapParseResult> {
  const extension = extname(import.meta.url)
  // On Node 20, `--import tsx` registers its hooks on the main thread only.
  const execArgv =
    extension === '.ts'
      ? [
          '--import',
          `data:text/javascript,import { register } from '${import.meta.resolve('tsx/esm/api')}'; register()`,
        ]
      : []
  return new Piscina({
    filename: new URL(`./capWorker${extension}`, import.meta.url).href,
    execArgv,
    minThreads: 0,
    maxThreads: MAX_WORKER_COUNT,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  })
}
