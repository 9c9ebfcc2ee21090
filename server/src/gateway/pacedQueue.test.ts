import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createPacedQueue } from './pacedQueue.js'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it('sends one batch at once, and each further batch after the interval, without repeats', () => {
  const sentIds: string[] = []
  const queue = createPacedQueue({
    batchSize: 2,
    intervalMs: 50,
    send: (ids) => sentIds.push(...ids),
  })
  queue.add(['a', 'b', 'c'])
  queue.add(['c', 'd', 'e'])
  expect(sentIds).toEqual(['a', 'b'])
  vi.advanceTimersByTime(50)
  expect(sentIds).toEqual(['a', 'b', 'c', 'd'])
  vi.advanceTimersByTime(50)
  expect(sentIds).toEqual(['a', 'b', 'c', 'd', 'e'])
  expect(vi.getTimerCount()).toBe(0)
})
