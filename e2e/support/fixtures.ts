import { test as base, type Browser, type BrowserContext, type Page } from '@playwright/test'
import { type AdminSession, createAdminSession } from './adminClient'
import { createSenderLaunchOptions } from './chromium'
import { signIn } from './dashboardPage'
import { type PairedDisplay, pairDisplay, TV_CONTEXT_OPTIONS } from './displayPage'
import { startPreviewSite } from './localSite'
import { type Color, MAGENTA } from './pixels'
import { openSlide } from './senderPage'
import { type ServerOptions, type ServerProcess, startServerProcess } from './serverProcess'

export { expect } from '@playwright/test'

export interface Sender {
  browser: Browser
  page: Page
  /** The tab that `page` captures. */
  slide: Page
}

interface TestFixtures {
  /** Set with `test.use({ serverOptions })`. */
  serverOptions: ServerOptions
  server: ServerProcess
  admin: AdminSession
  /** The dashboard, signed in as the demo administrator. */
  dashboard: Page
  /** Opens an unpaired receiver preview. `preparePage` runs before navigation. */
  openReceiver(options?: {
    query?: Record<string, string>
    preparePage?: (page: Page) => Promise<unknown>
  }): Promise<Page>
  /** A receiver preview that is paired as "Room 204". */
  display: PairedDisplay
  /** Opens the sender page, or `url`, in a browser of its own beside a slide of `color`. */
  openSender(options?: { color?: Color; url?: string }): Promise<Sender>
}

interface WorkerFixtures {
  receiverUrl: string
  senderAppUrl: string
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  receiverUrl: [
    async ({}, use) => {
      const site = await startPreviewSite('receiver')
      await use(site.url)
      site.stop()
    },
    { scope: 'worker' },
  ],

  senderAppUrl: [
    async ({}, use) => {
      const site = await startPreviewSite('sender-app')
      await use(site.url)
      site.stop()
    },
    { scope: 'worker' },
  ],

  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use, testInfo) => {
    const server = await startServerProcess(serverOptions)
    await use(server)
    await server.dispose()
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server-log', { body: server.getOutput() })
    }
  },

  admin: async ({ server }, use) => {
    await use(await createAdminSession(server.url))
  },

  dashboard: async ({ page, server }, use) => {
    await signIn(page, server.url)
    await use(page)
  },

  openReceiver: async ({ browser, receiverUrl, server }, use) => {
    const contexts: BrowserContext[] = []
    await use(async ({ query, preparePage } = {}) => {
      const context = await browser.newContext(TV_CONTEXT_OPTIONS)
      contexts.push(context)
      const page = await context.newPage()
      await preparePage?.(page)
      await page.goto(`${receiverUrl}/?${new URLSearchParams({ server: server.url, ...query })}`)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },

  display: async ({ openReceiver, server }, use) => {
    await use(await pairDisplay(await openReceiver(), server.url))
  },

  openSender: async ({ playwright, server }, use) => {
    const browsers: Browser[] = []
    await use(async ({ color = MAGENTA, url = server.url } = {}) => {
      const browser = await playwright.chromium.launch(createSenderLaunchOptions())
      browsers.push(browser)
      const context = await browser.newContext({ viewport: { width: 1280, height: 720 } })
      const slide = await openSlide(context, color)
      const page = await context.newPage()
      await page.goto(url)
      return { browser, page, slide }
    })
    await Promise.all(browsers.map((browser) => browser.close()))
  },
})
