import { ApiError } from '@hallbeam/api-client'
import { render, screen } from '@testing-library/react'
import { expect, test } from 'vitest'
import { QueryBoundary } from '.'

function renderQuery(data?: string, error?: Error) {
  const query = { data, error, errorUpdateCount: error ? 1 : 0 }
  render(<QueryBoundary query={query}>{(name) => <p>{name}</p>}</QueryBoundary>)
}

function createApiError(status: number, code: string) {
  return new ApiError(status, { error: { code, message: 'The request failed.' } })
}

test('a pending query shows the loading state', () => {
  renderQuery()

  expect(screen.getByRole('status', { name: 'Loading' })).toBeVisible()
})

test("a refusal shows the server's message", () => {
  renderQuery(undefined, createApiError(500, 'internal_error'))

  expect(screen.getByRole('alert')).toHaveTextContent('The request failed.')
})

test("a proxy's 502 shows the offline state", () => {
  renderQuery(undefined, new ApiError(502, '<html>'))

  expect(screen.getByRole('alert')).toHaveTextContent('Can’t reach the server')
})

test('loaded data stays after a failed refetch', () => {
  renderQuery('Library', new TypeError('Failed to fetch'))

  expect(screen.getByText('Library')).toBeVisible()
})

test('loaded data is replaced when the resource was deleted', () => {
  renderQuery('Library', createApiError(404, 'not_found'))

  expect(screen.getByRole('heading')).toHaveTextContent('We couldn’t find that')
})
