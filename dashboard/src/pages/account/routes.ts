import type { RouteObject } from 'react-router'
import { SignInPage } from './SignInPage'

export const publicRoutes: RouteObject[] = [
  { path: '/sign-in', Component: SignInPage },
  ...['/invitation', '/reset'].map((path) => ({
    path,
    lazy: async () => ({ Component: (await import('./AccountLinkPage')).AccountLinkPage }),
  })),
]

export const accountRoutes: RouteObject[] = [
  {
    path: '/account',
    lazy: async () => ({ Component: (await import('./AccountPage')).AccountPage }),
  },
]
