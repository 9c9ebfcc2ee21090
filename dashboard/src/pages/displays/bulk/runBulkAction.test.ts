import { expect, test, vi } from 'vitest'
import { runBulkAction } from './runBulkAction'

function createNames(count: number) {
  return new Map(Array.from({ length: count }, (_, index) => [`id-${index}`, `Room ${index}`]))
}

async function acceptBatch(displayIds: string[]) {
  return {
    results: displayIds.map((displayId) => ({ displayId, name: '', outcome: 'done' as const })),
  }
}

test("a selection above the server's limit is sent in batches", async () => {
  const sendBatch = vi.fn(acceptBatch)

  const results = await runBulkAction(createNames(2500), sendBatch)

  expect(sendBatch.mock.calls.map(([displayIds]) => displayIds.length)).toEqual([1000, 1000, 500])
  expect(results.filter(({ outcome }) => outcome === 'done')).toHaveLength(2500)
})

test('a failed first batch rejects', async () => {
  const sendBatch = vi.fn().mockRejectedValue(new Error('offline'))

  await expect(runBulkAction(createNames(2), sendBatch)).rejects.toThrow('offline')
})

test('a failed later batch keeps the earlier results and lists the rest first', async () => {
  const sendBatch = vi
    .fn()
    .mockImplementationOnce(acceptBatch)
    .mockRejectedValue(new Error('offline'))

  const results = await runBulkAction(createNames(2500), sendBatch)

  expect(results[0]).toEqual({ id: 'id-1000', name: 'Room 1000', outcome: 'request_failed' })
  expect(results.filter(({ outcome }) => outcome === 'done')).toHaveLength(1000)
  expect(sendBatch).toHaveBeenCalledTimes(2)
})
