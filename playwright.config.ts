import { resolve } from 'node:path'
import { defineConfig } from '@playwright/test'
import { createReceiverLaunchOptions } from './e2e/support/chromium'

export default defineConfig({
  outputDir: resolve(process.env.BUILD_DIRECTORY ?? '.', 'test-results'),
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: createReceiverLaunchOptions(),
    viewport: { width: 1360, height: 800 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['network/**', 'screenshots/**'] },
    { name: 'network', testDir: 'e2e/network', workers: 1 },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
})
