import type { RouteObject } from 'react-router'

export const playlistRoutes: RouteObject[] = [
  {
    path: '/playlists',
    lazy: { Component: async () => (await import('./PlaylistsPage')).PlaylistsPage },
  },
  {
    path: '/playlists/:playlistId',
    lazy: { Component: async () => (await import('./PlaylistPage')).PlaylistPage },
  },
]
