import type { RouteObject } from 'react-router'

export const activityRoutes: RouteObject[] = [
  {
    path: '/activity',
    lazy: async () => ({ Component: (await import('./ActivityLayout')).ActivityLayout }),
    children: [
      {
        index: true,
        lazy: async () => ({ Component: (await import('./Presentations')).Presentations }),
      },
      {
        path: 'audit-log',
        lazy: async () => ({ Component: (await import('./AuditLog')).AuditLog }),
      },
    ],
  },
]
