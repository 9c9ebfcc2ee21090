import { expect, test } from 'vitest'
import { hasActiveFilter, parseDisplayFilter } from './displayFilter'

test('an unknown status, sort or direction falls back to the default', () => {
  const searchParams = new URLSearchParams('status=constructor&sort=size&direction=up')

  expect(parseDisplayFilter(searchParams)).toEqual({ sort: 'name', direction: 'asc' })
})

test('the needs_update status maps to the needsUpdate parameter', () => {
  const filter = parseDisplayFilter(new URLSearchParams('status=needs_update'))

  expect(filter).toEqual({ needsUpdate: 'true', sort: 'name', direction: 'asc' })
})

test('order and page are not filters', () => {
  expect(hasActiveFilter(new URLSearchParams('sort=status&page=2'))).toBe(false)
  expect(hasActiveFilter(new URLSearchParams('playlist=none'))).toBe(true)
})
