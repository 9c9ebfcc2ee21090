import { expect, it } from 'vitest'
import { IN_MEMORY_DATABASE, openDatabase } from './database.js'
import { createWriteBatcher } from './writeBatcher.js'

function createBatcherWithTable() {
  const database = openDatabase(IN_MEMORY_DATABASE)
  database.exec('CREATE TABLE samples (value TEXT)')
  return {
    database,
    batcher: createWriteBatcher(database),
    insertValue: (value: string) => database.prepare('INSERT INTO samples VALUES (?)').run(value),
    listValues: () => database.prepare('SELECT value FROM samples').pluck().all(),
  }
}

it('rolls back a failing write and commits the rest of its batch', async () => {
  const { batcher, insertValue, listValues } = createBatcherWithTable()
  const results = await Promise.allSettled([
    batcher.enqueue(() => insertValue('first')),
    batcher.enqueue(() => {
      insertValue('second')
      throw new Error('Refused')
    }),
    batcher.enqueue(() => insertValue('third')),
  ])
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled'])
  expect(listValues()).toEqual(['first', 'third'])
})

it('resolves only the writes that were stored when the disk fills up', async () => {
  const { database, batcher, insertValue, listValues } = createBatcherWithTable()
  database.pragma('max_page_count = 1')
  const values = ['first', 'x'.repeat(100_000), 'third']
  const results = await Promise.allSettled(
    values.map((value) => batcher.enqueue(() => insertValue(value))),
  )
  expect(results[1]?.status).toBe('rejected')
  expect(listValues()).toEqual(values.filter((_, index) => results[index]?.status === 'fulfilled'))
})
