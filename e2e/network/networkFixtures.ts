import type { Page } from '@playwright/test'
import { createReceiverLaunchOptions, createSenderLaunchOptions } from '../support/chromium'
import { pairDisplay, TV_CONTEXT_OPTIONS, type PairedDisplay } from '../support/displayPage'
import { test as base } from '../support/fixtures'
import { MAGENTA } from '../support/pixels'
import { openSlide } from '../support/senderPage'
import { createNetworkHost, exposeOnHub, type NetworkHost } from './networkHost'

interface NetworkFixtures {
  /** Creates a host that reaches the server and the receiver preview, but no other host. */
  createHost(): Promise<NetworkHost>
  /** A paired display on a host of its own. */
  remoteDisplay: PairedDisplay
  /** The sender page and its magenta slide, on a host of their own. */
  remoteSender: { host: NetworkHost; page: Page; slide: Page }
}

export const test = base.extend<NetworkFixtures>({
  createHost: async ({ receiverUrl, server }, use) => {
    const hosts: NetworkHost[] = []
    const closeFunctions = await Promise.all([server.url, receiverUrl].map(exposeOnHub))
    await use(async () => {
      const host = await createNetworkHost()
      hosts.push(host)
      return host
    })
    await Promise.all(hosts.map((host) => host.dispose()))
    closeFunctions.forEach((close) => close())
  },

  remoteDisplay: async ({ createHost, receiverUrl, server }, use) => {
    const browser = await (await createHost()).launchBrowser(createReceiverLaunchOptions())
    const page = await browser.newPage(TV_CONTEXT_OPTIONS)
    await page.goto(`${receiverUrl}/?${new URLSearchParams({ server: server.url })}`)
    await use(await pairDisplay(page, server.url))
  },

  remoteSender: async ({ createHost, server }, use) => {
    const host = await createHost()
    const browser = await host.launchBrowser(createSenderLaunchOptions())
    const context = await browser.newContext()
    const slide = await openSlide(context, MAGENTA)
    const page = await context.newPage()
    await page.goto(server.url)
    await use({ host, page, slide })
  },
})
