import { QueryClientProvider } from '@tanstack/react-query'
import { render } from '@testing-library/react'
import type { ReactNode } from 'react'
import { createMemoryRouter, RouterProvider } from 'react-router'
import { createQueryClient } from '../src/api/queryClient'

/** Renders `element` at every path of an in-memory router, with a fresh query cache. */
export function renderWithProviders(
  element: ReactNode,
  initialPath = '/',
): ReturnType<typeof createMemoryRouter> {
  const router = createMemoryRouter([{ path: '*', element }], { initialEntries: [initialPath] })
  render(
    <QueryClientProvider client={createQueryClient()}>
      <RouterProvider router={router} />
    </QueryClientProvider>,
  )
  return router
}
