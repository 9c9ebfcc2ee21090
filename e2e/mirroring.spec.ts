import { SILENCE_TIMEOUT_MS } from '@hallbeam/mirror-protocol'
import { createDescription } from '../packages/mirror-protocol/test/sdpSamples'
import { startLanBridge } from '../receiver/dev/mirroring/lanBridgeServer.mjs'
import {
  expectEndReasons,
  expectStreamToStay,
  startPresenting,
  updateDisplay,
} from './helpers/mirroring'
import { pairDisplay, readMirroringCode } from './support/displayPage'
import { expect, test } from './support/fixtures'
import { expectPixel, MAGENTA, TEAL } from './support/pixels'
import { setSlideColor, shareScreen } from './support/senderPage'

const BLACK = [0, 0, 0] as const
const LEFT_EDGE = { x: 0.05, y: 0.5 }

test('acceptance check 6: a stream appears, and stopping it restores signage with a new code', async ({
  admin,
  display,
  openSender,
}) => {
  const sender = await openSender()
  const code = await startPresenting(sender.page, display)
  await setSlideColor(sender.slide, TEAL)
  await expectPixel(display.page, TEAL)

  await sender.page.getByRole('button', { name: 'Stop sharing' }).click()

  await expect(display.page.getByTestId('mirror-stream')).toBeHidden({ timeout: 10_000 })
  await expect(display.page.getByText('Ready to present')).toBeVisible()
  expect(await readMirroringCode(display.page)).not.toBe(code)
  await expectEndReasons(admin, display, ['sender_stop'])
})

test('the picture stays letterboxed when the sender changes its shape', async ({
  display,
  openSender,
}) => {
  const sender = await openSender()
  await startPresenting(sender.page, display)
  await expectPixel(display.page, MAGENTA, LEFT_EDGE)

  await sender.slide.setViewportSize({ width: 500, height: 900 })

  await expectPixel(display.page, BLACK, LEFT_EDGE)
  await expectPixel(display.page, MAGENTA)
})

test('a still slide stays up for 30 s', async ({ display, openSender }) => {
  const sender = await openSender()
  await startPresenting(sender.page, display)
  await expectStreamToStay(display, 30_000)
  await expectPixel(display.page, MAGENTA)
})

test('a paused sender, which sends no frame, is not silent', async ({ display, openSender }) => {
  const sender = await openSender()
  await startPresenting(sender.page, display)
  await sender.page.getByRole('button', { name: 'Pause' }).click()
  await expectStreamToStay(display, SILENCE_TIMEOUT_MS + 5000)
  await expect(display.page.getByText('Paused')).toBeVisible()
})

test('a killed sender ends its session by timeout', async ({ admin, display, openSender }) => {
  const sender = await openSender()
  const code = await startPresenting(sender.page, display)
  const session = await sender.browser.newBrowserCDPSession()
  const { processInfo } = await session.send('SystemInfo.getProcessInfo')

  // Freezing every process first stops the survivors from closing the connection in good order.
  for (const signal of ['SIGSTOP', 'SIGKILL']) {
    for (const { id } of processInfo.toReversed()) process.kill(id, signal)
  }

  await expect(display.page.getByText(/^Reconnecting to/)).toBeVisible()
  await expectEndReasons(admin, display, ['timeout'])
  expect(await readMirroringCode(display.page)).not.toBe(code)
})

test('Back on the remote ends the session after a confirmation', async ({
  admin,
  display,
  openSender,
}) => {
  const sender = await openSender()
  await startPresenting(sender.page, display)

  await display.page.keyboard.press('Escape')
  await expect(display.page.getByRole('button', { name: 'Keep presenting' })).toBeFocused()
  await display.page.keyboard.press('ArrowRight')
  await display.page.keyboard.press('Enter')

  await expectEndReasons(admin, display, ['display_stop'])
  await expect(sender.page.getByRole('button', { name: 'Stop sharing' })).toBeHidden()
})

test('after five wrong codes a presenter needs a second one, shown even without the footer', async ({
  admin,
  display,
  openSender,
  request,
  server,
}) => {
  const code = await readMirroringCode(display.page)
  await updateDisplay(admin, display, { showFooter: false })
  for (let index = 0; index < 5; index++) {
    const headers = { Authorization: 'Bearer wrong', 'Content-Type': 'application/sdp' }
    const response = await request.post(`${server.url}/whip/room204`, { headers, data: 'v=0' })
    expect(response.status()).toBe(401)
  }
  const { page } = await openSender()

  await shareScreen(page, display.name, code)
  await expect(page.getByRole('heading', { name: 'One more code' })).toBeVisible()
  await page.getByLabel('Code', { exact: true }).fill(await readMirroringCode(display.page))
  await page.getByRole('button', { name: 'Share screen' }).click()

  await expectPixel(display.page, MAGENTA)
})

test('offers that WebRTC cannot use are refused and leave the display free', async ({
  display,
  openSender,
  request,
  server,
}) => {
  const code = await readMirroringCode(display.page)
  const headers = { Authorization: `Bearer ${code}`, 'Content-Type': 'application/sdp' }
  const offer = createDescription({ sections: ['audio', 'video'] })
  const unknownCodecOffer = offer.replace(/ (VP8|VP9|H264)\//g, ' X$1/')
  const corruptOffer = offer.replaceAll('sha-256 AB', 'sha-256 ZZ')
  for (const data of [unknownCodecOffer, corruptOffer]) {
    const response = await request.post(`${server.url}/whip/room204`, { headers, data })
    expect(await response.json()).toMatchObject({ error: { code: 'unsupported_offer' } })
  }

  const sender = await openSender()
  expect(await startPresenting(sender.page, display)).toBe(code)
})

test('a session starts over the LAN with the server stopped', async ({
  openReceiver,
  openSender,
  server,
}) => {
  const bridge = await startLanBridge({ host: '127.0.0.1', webSocketPort: 0, lanPort: 0 })
  try {
    const receiverPage = await openReceiver({ query: { bridge: bridge.url } })
    const display = await pairDisplay(receiverPage, server.url)
    const sender = await openSender()
    await startPresenting(sender.page, display)
    await sender.page.getByRole('button', { name: 'Stop sharing' }).click()
    await expect(display.page.getByTestId('mirror-stream')).toBeHidden()
    await sender.page.evaluate(() => navigator.serviceWorker.ready)

    await server.stop()
    await sender.page.reload()
    await setSlideColor(sender.slide, TEAL)
    await startPresenting(sender.page, display, TEAL)

    await sender.page.getByRole('button', { name: 'Stop sharing' }).click()
    await expect(display.page.getByTestId('mirror-stream')).toBeHidden()
  } finally {
    await bridge.close()
  }
})
