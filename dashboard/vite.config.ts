import react from '@vitejs/plugin-react'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  base: '/dashboard/',
  plugins: [react()],
  // The signage templates are React Native components; react-native-web renders their previews.
  resolve: { alias: { 'react-native': 'react-native-web' } },
  // Inlined assets would need `data:` sources in the Content Security Policy.
  build: { assetsInlineLimit: 0 },
  test: { environment: 'jsdom', setupFiles: ['test/setup.ts'] },
})
