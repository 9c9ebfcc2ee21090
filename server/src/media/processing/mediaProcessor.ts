import path from 'node:path'
import { Piscina } from 'piscina'
import { ApiError } from '../../platform/errors.js'
import type { Logger } from '../../platform/logger.js'
import { createDiskFullError } from '../uploadCapacity.js'
import type { MediaProperties, ProcessingResult, ProcessingTask } from './mediaWorker.js'

// The worker is TypeScript when this module is. It inherits the loader through process.execArgv.
const WORKER_URL = new URL(`./mediaWorker${path.extname(import.meta.url)}`, import.meta.url)
// sharp occupies one of libuv's four threads for each task. File access and DNS need the others.
const MAX_THREAD_COUNT = 2
// WebAssembly memory never shrinks, so a large HEIC holds it until its thread exits.
const THREAD_IDLE_TIMEOUT_MS = 10_000

export interface MediaProcessor {
  /** Throws an ApiError for a file that displays cannot play. */
  processUpload(task: ProcessingTask): Promise<MediaProperties>
  stop(): Promise<void>
}

/** Decodes and hashes uploads in worker threads, so that they never delay an alert. */
export function createMediaProcessor(logger: Logger): MediaProcessor {
  let pool: Piscina<ProcessingTask, ProcessingResult> | undefined

  return {
    async processUpload(task) {
      pool ??= new Piscina<ProcessingTask, ProcessingResult>({
        filename: WORKER_URL.href,
        name: 'processUpload',
        minThreads: 0,
        maxThreads: MAX_THREAD_COUNT,
        idleTimeout: THREAD_IDLE_TIMEOUT_MS,
      }).on('error', (error) => logger.error({ err: error }, 'Media worker failed'))
      const result = await pool.run(task)
      if (result.outcome === 'processed') return result.properties
      if (result.outcome === 'disk_full') throw createDiskFullError()
      throw new ApiError(result.code === 'media_too_large' ? 413 : 422, result.code, result.message)
    },

    async stop() {
      // Drops the queued tasks but lets the running ones finish their native calls.
      await pool?.close({ force: true })
    },
  }
}
