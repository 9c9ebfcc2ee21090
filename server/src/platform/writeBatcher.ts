import type { Database } from './database.js'

const BATCH_DELAY_MS = 50
const MAX_BATCH_SIZE = 200

interface PendingWrite {
  write: () => void
  resolve: () => void
  reject: (error: unknown) => void
}

/** Group commit: frequent small writes share one transaction and therefore one fsync. */
export interface WriteBatcher {
  /** Resolves once `write` is durable. A `write` that throws is rolled back alone. */
  enqueue<Result>(write: () => Result): Promise<Result>
  flush(): void
}

export function createWriteBatcher(database: Database): WriteBatcher {
  let pendingWrites: PendingWrite[] = []
  let timer: NodeJS.Timeout | undefined

  const runInSavepoint = database.transaction((write: () => void) => write())
  const commitBatch = database.transaction((batch: PendingWrite[]) => {
    for (const { write, reject } of batch) {
      try {
        runInSavepoint(write)
      } catch (error) {
        // SQLITE_FULL and I/O errors can roll back the outer transaction, which fails the batch.
        if (!database.inTransaction) throw error
        reject(error)
      }
    }
  })

  function flush(): void {
    clearTimeout(timer)
    timer = undefined
    const batch = pendingWrites
    pendingWrites = []
    if (batch.length === 0) return
    try {
      commitBatch.immediate(batch)
      for (const { resolve } of batch) resolve()
    } catch (error) {
      for (const { reject } of batch) reject(error)
    }
  }

  return {
    flush,
    enqueue: <Result>(write: () => Result) =>
      new Promise<Result>((resolve, reject) => {
        let result: Result
        pendingWrites.push({
          write: () => void (result = write()),
          resolve: () => resolve(result),
          reject,
        })
        if (pendingWrites.length >= MAX_BATCH_SIZE) flush()
        else timer ??= setTimeout(flush, BATCH_DELAY_MS)
      }),
  }
}
