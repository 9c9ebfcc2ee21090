import type { Page } from '@playwright/test'
import { startLanBridge } from '../receiver/dev/mirroring/lanBridgeServer'
import { expectEndReasons, updateDisplay } from './helpers/mirroring'
import { pairDisplay, readMirroringCode } from './support/displayPage'
import { expect, test as base, type Sender } from './support/fixtures'
import { type Color, expectPixel, MAGENTA, TEAL } from './support/pixels'

interface AppOptions {
  path?: string
  query?: Record<string, string>
  color?: Color
}

const test = base.extend<{ openApp(options?: AppOptions): Promise<Sender> }>({
  /** Opens the phone app's preview and passes its first-run screen. */
  openApp: async ({ openSender, senderAppUrl, server }, use) => {
    await use(async ({ path = '/', query, color } = {}) => {
      const url = `${senderAppUrl}${path}?${new URLSearchParams({ server: server.url, ...query })}`
      const sender = await openSender({ url, color })
      await pressButton(sender.page, 'Continue')
      return sender
    })
  },
})

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click()
}

async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Code', { exact: true }).fill(code)
  await pressButton(page, 'Share screen')
}

test('the phone app presents to a display whose name is typed, and remembers it', async ({
  admin,
  display,
  openApp,
}) => {
  const { page } = await openApp()
  await pressButton(page, 'Type its name')
  await page.getByLabel('Display', { exact: true }).fill('room 204')
  await pressButton(page, 'Continue')
  await expect(page.getByText('Ready')).toBeVisible()

  await enterCode(page, await readMirroringCode(display.page))
  await expectPixel(display.page, MAGENTA)
  await pressButton(page, 'Stop sharing')

  await expect(display.page.getByText('Ready to present')).toBeVisible()
  await expectEndReasons(admin, display, ['sender_stop'])
  await pressButton(page, 'Choose another display')
  await expect(page.getByRole('button', { name: /^Room 204/ })).toBeVisible()
})

test('one phone hands over to another, which uses the code that the first shows', async ({
  admin,
  display,
  openApp,
  server,
}) => {
  await updateDisplay(admin, display, { allowTakeover: true })
  const first = await openApp({ path: '/connect', query: { display: display.name } })
  await enterCode(first.page, await readMirroringCode(display.page))
  await expectPixel(display.page, MAGENTA)

  const second = await openApp({ color: TEAL })
  await pressButton(second.page, 'Scan its QR code')
  await second.page.getByLabel('Stand-in camera').fill(`${server.url}/?display=Room%20204`)
  await second.page.keyboard.press('Enter')
  await enterCode(second.page, await first.page.getByText(/^\d{4}$/).innerText())
  await expect(second.page.getByText('Waiting for an answer')).toBeVisible()
  await pressButton(first.page, 'Hand over')

  await expectPixel(display.page, TEAL)
  await expect(first.page.getByText('Someone else is presenting now')).toBeVisible()
  await expect(second.page.getByText('You’re presenting')).toBeVisible()
})

test('a nearby display is reached over the LAN while the server is down', async ({
  openApp,
  openReceiver,
  server,
}) => {
  const bridge = await startLanBridge({ host: '127.0.0.1', webSocketPort: 0, lanPort: 0 })
  try {
    const receiver = await openReceiver({ query: { bridge: bridge.url } })
    const display = await pairDisplay(receiver, server.url)
    await server.stop()
    const { page } = await openApp({ query: { nearby: display.name, lan: bridge.lanUrl } })

    await pressButton(page, display.name)
    await enterCode(page, await readMirroringCode(receiver))

    await expectPixel(receiver, MAGENTA)
  } finally {
    await bridge.close()
  }
})
