import type { RouteObject } from 'react-router'
import { accountRoutes, publicRoutes } from './pages/account/routes'
import { activityRoutes } from './pages/activity/routes'
import { alertRoutes } from './pages/alerts/routes'
import { displayRoutes } from './pages/displays/routes'
import { mediaRoutes } from './pages/media/routes'
import { organizationRoutes } from './pages/organizations/routes'
import { playlistRoutes } from './pages/playlists/routes'
import { settingsRoutes } from './pages/settings/routes'
import { NotFoundPage, RouteErrorState } from './shell/ProblemPages'
import { HomeRedirect, SessionGate } from './shell/SessionGate'
import { StandaloneLayout } from './shell/StandaloneLayout'

const signedInRoutes: RouteObject[] = [
  { index: true, Component: HomeRedirect },
  ...organizationRoutes,
  ...displayRoutes,
  ...playlistRoutes,
  ...mediaRoutes,
  ...alertRoutes,
  ...activityRoutes,
  ...settingsRoutes,
  ...accountRoutes,
  { path: '*', Component: NotFoundPage },
]

export const routes: RouteObject[] = [
  {
    HydrateFallback: () => null,
    errorElement: (
      <StandaloneLayout>
        <RouteErrorState />
      </StandaloneLayout>
    ),
    children: [
      ...publicRoutes,
      {
        Component: SessionGate,
        // The inner boundary keeps the navigation on screen when a page fails.
        children: [{ ErrorBoundary: RouteErrorState, children: signedInRoutes }],
      },
    ],
  },
]
