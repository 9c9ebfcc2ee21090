import type { RouteObject } from 'react-router'

export const displayRoutes: RouteObject[] = [
  {
    path: '/displays',
    lazy: async () => ({ Component: (await import('./list/DisplaysPage')).DisplaysPage }),
  },
  {
    path: '/displays/:displayId/:tab?',
    lazy: async () => ({ Component: (await import('./detail/DisplayPage')).DisplayPage }),
  },
]
