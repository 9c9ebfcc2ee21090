interface PacedQueueOptions {
  batchSize: number
  intervalMs: number
  send(ids: string[]): void
}

export interface PacedQueue {
  /** An ID that is already waiting is not added again. */
  add(ids: Iterable<string>): void
  stop(): void
}

/** Sends one batch of IDs at once, and each further batch after `intervalMs`. */
export function createPacedQueue({ batchSize, intervalMs, send }: PacedQueueOptions): PacedQueue {
  const pendingIds = new Set<string>()
  let timer: NodeJS.Timeout | undefined

  function sendBatch(): void {
    const batch: string[] = []
    for (const id of pendingIds) {
      pendingIds.delete(id)
      if (batch.push(id) === batchSize) break
    }
    timer = batch.length === batchSize ? setTimeout(sendBatch, intervalMs) : undefined
    send(batch)
  }

  return {
    add(ids) {
      for (const id of ids) pendingIds.add(id)
      if (!timer) sendBatch()
    },
    stop: () => clearTimeout(timer),
  }
}
