import { unwrapResponse } from '@hallbeam/api-client'
import type { Page } from '@playwright/test'
import { assignPlaylist, uploadImage } from './helpers/signagePlayback'
import type { AdminSession } from './support/adminClient'
import { postCapMessage } from './support/capMessage'
import { readMirroringCode } from './support/displayPage'
import { expect, test } from './support/fixtures'
import { type Color, expectPixel, MAGENTA, TEAL } from './support/pixels'
import { setSlideColor, shareScreen } from './support/senderPage'

const SEVERE_BAND_COLOR: Color = [242, 128, 30]
const ALERT_BACKGROUND_COLOR: Color = [23, 13, 12]
const BAND_POINT = { x: 0.7, y: 0.05 }
const MARGIN_POINT = { x: 0.98, y: 0.5 }

/** Counts the times that the tone has really started to sound, across reloads. */
async function countTones(page: Page): Promise<() => number> {
  let toneCount = 0
  function observePlayback(): void {
    const { play } = HTMLAudioElement.prototype
    HTMLAudioElement.prototype.play = async function () {
      await play.call(this)
      if (this.src.includes('alert-tone')) Reflect.get(window, 'countTone')()
    }
  }
  await page.exposeFunction('countTone', () => void (toneCount += 1))
  await page.addInitScript(observePlayback)
  await page.evaluate(observePlayback)
  return () => toneCount
}

async function readShownCount({ client }: AdminSession): Promise<number | undefined> {
  return (await unwrapResponse(client.GET('/admin/alerts'))).items[0]?.shownCount
}

test('acceptance check 8: an alert covers a mirrored stream, and the tone plays once', async ({
  server,
  admin,
  display,
  openSender,
}) => {
  const { page } = display
  const getToneCount = await countTones(page)
  const sender = await openSender({ color: MAGENTA })
  await shareScreen(sender.page, display.name, await readMirroringCode(page))
  await expectPixel(page, MAGENTA)
  const video = page.getByTestId('mirror-stream').locator('video')

  await postCapMessage(server.url, { identifier: 'storm' })

  await expect(page.getByTestId('alert-overlay')).toContainText('Severe thunderstorm warning', {
    timeout: 5000,
  })
  await expectPixel(page, SEVERE_BAND_COLOR, BAND_POINT)
  await expectPixel(page, ALERT_BACKGROUND_COLOR, MARGIN_POINT)
  await expect(video).toHaveJSProperty('muted', true)
  await expect.poll(() => readShownCount(admin)).toBe(1)

  await postCapMessage(server.url, {
    identifier: 'update',
    msgType: 'Update',
    referencedIdentifier: 'storm',
    headline: 'Storm moving east',
  })
  await expect(page.getByTestId('alert-overlay')).toContainText('Storm moving east')
  await setSlideColor(sender.slide, TEAL)
  await postCapMessage(server.url, { msgType: 'Cancel', referencedIdentifier: 'update' })

  await expectPixel(page, TEAL)
  await expect(video).toHaveJSProperty('muted', false)
  expect(getToneCount()).toBe(1)
})

test('acceptance check 9: an alert clears at its expiry, and signage resumes', async ({
  server,
  admin,
  display,
}) => {
  const overlay = display.page.getByTestId('alert-overlay')
  await assignPlaylist(admin, display.displayId, [
    { kind: 'image', mediaId: await uploadImage(server.url, admin, MAGENTA), durationSec: 45 },
    { kind: 'image', mediaId: await uploadImage(server.url, admin, TEAL), durationSec: 45 },
  ])
  await expectPixel(display.page, MAGENTA)
  const expiresAt = new Date(Date.now() + 60_000)
  await postCapMessage(server.url, { expiresAt })
  await expect(overlay).toBeVisible()

  // Without the server, only the display's own corrected clock can clear the alert.
  await server.stop('SIGKILL')

  await expect(overlay).toBeHidden({ timeout: 75_000 })
  expect(Date.now()).toBeGreaterThan(expiresAt.getTime() - 3000)
  await expectPixel(display.page, MAGENTA)
})

test('a cached alert survives a restart without a network, and does not sound again', async ({
  server,
  display,
}) => {
  const { page } = display
  const getToneCount = await countTones(page)
  await postCapMessage(server.url)
  await expect.poll(getToneCount).toBe(1)

  await server.stop('SIGKILL')
  await page.reload()

  await expectPixel(page, SEVERE_BAND_COLOR, BAND_POINT)
  await page.waitForLoadState('networkidle')
  expect(getToneCount()).toBe(1)
})

test('a display that was off shows what is active and drops what has ended', async ({
  server,
  display,
}) => {
  const { page } = display
  const displayUrl = page.url()
  await postCapMessage(server.url, { identifier: 'storm', severity: 'Extreme' })
  await expect(page.getByTestId('alert-overlay')).toBeVisible()
  await page.goto('about:blank')
  await postCapMessage(server.url, { msgType: 'Cancel', referencedIdentifier: 'storm' })
  await postCapMessage(server.url, { headline: 'Flood warning' })

  await page.goto(displayUrl)

  await expect(page.getByTestId('alert-overlay')).toContainText('Flood warning')
  await expect(page.getByTestId('alert-overlay')).not.toContainText('of 2')
})

test('a lockdown shows without a sound', async ({ server, admin, display }) => {
  const getToneCount = await countTones(display.page)

  await postCapMessage(server.url, { headline: 'Lockdown now' })

  await expect(display.page.getByTestId('alert-overlay')).toContainText('Lockdown now')
  await expect.poll(() => readShownCount(admin)).toBe(1)
  expect(getToneCount()).toBe(0)
})
