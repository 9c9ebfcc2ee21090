import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
    // Worker threads inherit this, and load their TypeScript source through it.
    execArgv: ['--import', 'tsx'],
  },
})
