import type { RouteObject } from 'react-router'

export const mediaRoutes: RouteObject[] = [
  { path: '/media', lazy: { Component: async () => (await import('./MediaPage')).MediaPage } },
]
