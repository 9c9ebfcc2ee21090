import { act, renderHook } from '@testing-library/react'
import { expect, test } from 'vitest'
import { useSelection } from './useSelection'

const LIBRARY = { id: 'id-1', name: 'Library' }

test('a change of filter empties the selection', () => {
  const { result, rerender } = renderHook(useSelection, { initialProps: 'all' })
  act(() => result.current.setSelected([LIBRARY], true))
  expect(result.current.names.size).toBe(1)

  rerender('offline')

  expect(result.current.names.size).toBe(0)
})

test('a selection that resolves after a change of filter is dropped', () => {
  const { result, rerender } = renderHook(useSelection, { initialProps: 'all' })
  const { setSelected } = result.current
  rerender('offline')

  act(() => setSelected([LIBRARY], true))

  expect(result.current.names.size).toBe(0)
})
