import type { Schemas } from '../../../api'

/** The server's limit on `displayIds`. */
const BATCH_SIZE = 1000

export interface BulkResult {
  id: string
  name: string
  outcome: Schemas['DisplayActionResult']['outcome'] | 'request_failed'
}

/**
 * Sends the displays in `names` in batches, and returns a result for each, failures first. A failed
 * first batch rejects; after a later one, it and the unsent batches are `request_failed`.
 */
export async function runBulkAction(
  names: ReadonlyMap<string, string>,
  sendBatch: (displayIds: string[]) => Promise<Schemas['BulkActionResults']>,
): Promise<BulkResult[]> {
  const displayIds = [...names.keys()]
  const outcomes = new Map<string, BulkResult['outcome']>()
  for (let offset = 0; offset < displayIds.length; offset += BATCH_SIZE) {
    try {
      const { results } = await sendBatch(displayIds.slice(offset, offset + BATCH_SIZE))
      for (const { displayId, outcome } of results) outcomes.set(displayId, outcome)
    } catch (error) {
      if (offset === 0) throw error
      break
    }
  }
  return [...names]
    .map(([id, name]) => ({ id, name, outcome: outcomes.get(id) ?? 'request_failed' }))
    .sort((first, second) => Number(first.outcome === 'done') - Number(second.outcome === 'done'))
}
