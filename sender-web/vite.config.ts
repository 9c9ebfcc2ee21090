import react from '@vitejs/plugin-react'
import { VitePWA } from 'vite-plugin-pwa'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  plugins: [
    react(),
    // The cached page can present over the LAN while the server is down. A new version applies at
    // the next load, because a reload would end a presentation.
    VitePWA({
      registerType: 'autoUpdate',
      injectRegister: 'script-defer',
      manifest: false,
      workbox: {
        globPatterns: ['**/*.{html,js,css,svg}', '**/*-latin-wght-*.woff2'],
        // The worker's scope also covers the dashboard and the API, which it must leave alone.
        navigateFallbackAllowlist: [/^\/(\?.*)?$/],
        importScripts: ['bypassSignalling.js'],
        inlineWorkboxRuntime: true,
        skipWaiting: true,
        clientsClaim: true,
      },
    }),
  ],
  // Inlined assets would need `data:` sources in the Content Security Policy.
  build: { assetsInlineLimit: 0 },
  test: { environment: 'jsdom', setupFiles: ['test/setup.ts'] },
})
