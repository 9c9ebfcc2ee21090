/* global self */
// Imported by the service worker. Without this route, an offer would wait for the worker to wake.
self.addEventListener('install', (event) => {
  void event.addRoutes?.({ condition: { urlPattern: '/whip/*' }, source: 'network' })
})
