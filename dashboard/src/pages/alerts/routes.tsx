import type { RouteObject } from 'react-router'
import { NewAlertPage } from './compose/NewAlertPage'
import { AlertPage } from './detail/AlertPage'
import { OverviewPage } from './overview/OverviewPage'

// The pages that send and end alerts are not lazy: an emergency must not wait for a download.
export const alertRoutes: RouteObject[] = [
  { path: '/alerts', Component: OverviewPage },
  { path: '/alerts/new', Component: NewAlertPage },
  { path: '/alerts/:alertId', Component: AlertPage },
  {
    path: '/alerts/messages',
    lazy: { Component: async () => (await import('./messages/MessagesPage')).MessagesPage },
  },
  {
    path: '/alerts/providers',
    lazy: { Component: async () => (await import('./providers/ProvidersPage')).ProvidersPage },
  },
  { path: '/alerts/log', lazy: { Component: async () => (await import('./log/LogPage')).LogPage } },
]
