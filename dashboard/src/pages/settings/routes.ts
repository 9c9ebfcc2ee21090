import type { RouteObject } from 'react-router'

export const settingsRoutes: RouteObject[] = [
  {
    path: '/settings',
    lazy: async () => ({ Component: (await import('./SettingsLayout')).SettingsLayout }),
    children: [
      {
        index: true,
        lazy: async () => ({
          Component: (await import('./OrganizationSettings')).OrganizationSettings,
        }),
      },
      {
        path: 'people',
        lazy: async () => ({ Component: (await import('./people/People')).People }),
      },
    ],
  },
]
