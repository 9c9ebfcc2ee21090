import react from '@vitejs/plugin-react'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  base: '/dashboard/',
  plugins: [react()],
  // The signage templates are React Native components; react-native-web renders their previews.
  resolve: { alias: { 'react-native': 'react-native-web' } },
  build: {
    // Inlined assets would need `data:` sources in the Content Security Policy.
    assetsInlineLimit: 0,
    // React's chunk keeps its hash, and so its cache entry, when only the pages change.
    rolldownOptions: {
      output: {
        codeSplitting: { groups: [{ name: 'react', test: /node_modules[\\/]react(-dom)?[\\/]/ }] },
      },
    },
  },
  test: { environment: 'jsdom', setupFiles: ['test/setup.ts'] },
})
