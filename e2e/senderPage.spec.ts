import { devices } from '@playwright/test'
import { expectStreamToStay, startPresenting } from './helpers/mirroring'
import { startSenderPageGallery, visitGalleryEntries } from './helpers/senderGallery'
import { expectNoAxeViolations } from './support/accessibility'
import { readMirroringCode } from './support/displayPage'
import { expect, test } from './support/fixtures'
import { expectPixel, MAGENTA, TEAL } from './support/pixels'
import { setSlideColor, shareScreen } from './support/senderPage'

const PAUSE_DURATION_MS = 2000

test('every state of the sender page passes axe', async ({ page }) => {
  test.slow()
  const gallery = await startSenderPageGallery()
  try {
    for await (const entryId of visitGalleryEntries(page, gallery.url)) {
      await test.step(entryId, () => expectNoAxeViolations(page))
    }
  } finally {
    gallery.stop()
  }
})

test("a display's link fills in its name, and the keyboard does the rest", async ({
  display,
  openSender,
  server,
}) => {
  const { page } = await openSender({ url: `${server.url}/?display=room-204` })
  await expect(page.getByRole('status')).toHaveText('Ready')

  await page.keyboard.type(await readMirroringCode(display.page))
  await page.keyboard.press('Enter')

  await expectPixel(display.page, MAGENTA)
  await expect(page.getByText('Your screen is on Room 204.')).toBeVisible()
  await expect(page.getByTestId('next-code')).toHaveText(/^\d{4}$/)
  await expect(page.getByText(/^(Good|Fair|Poor)$/)).toBeVisible()
})

test('an unknown display is pointed out before and after sharing', async ({ openSender }) => {
  const { page } = await openSender()

  await page.getByLabel('Display', { exact: true }).fill('Attic')
  await expect(page.getByRole('status')).toHaveText('Not found')
  await shareScreen(page, 'Attic', '1234')

  await expect(page.getByRole('heading')).toHaveText('We can’t find that display')
})

test('pausing holds the last picture until the presenter resumes', async ({
  display,
  openSender,
}) => {
  const { page, slide } = await openSender()
  await startPresenting(page, display)

  await page.getByRole('button', { name: 'Pause' }).click()
  await expect(display.page.getByText(/paused/i)).toBeVisible()
  await setSlideColor(slide, TEAL)
  await expectStreamToStay(display, PAUSE_DURATION_MS)
  await expectPixel(display.page, MAGENTA)
  await page.getByRole('button', { name: 'Resume' }).click()

  await expectPixel(display.page, TEAL)
})

test('the source and the picture mode change within one session', async ({
  display,
  openSender,
}) => {
  const { page, slide } = await openSender()
  await page.getByLabel('Share sound').check()
  await startPresenting(page, display)
  await expect(page.getByText('Sound is shared too.')).toBeVisible()

  await page.getByLabel('Smooth video').check()
  await page.getByRole('button', { name: 'Change what’s shared' }).click()
  await setSlideColor(slide, TEAL)

  await expectPixel(display.page, TEAL)
  await expect(page.getByRole('heading')).toHaveText('You’re presenting')
})

test('the cached page leaves the dashboard and the API to the server', async ({ page, server }) => {
  await page.goto(server.url)
  await page.waitForFunction(() => navigator.serviceWorker.controller)

  for (const path of ['/dashboard/', '/health']) {
    const response = await page.goto(`${server.url}${path}`)
    expect(response?.fromServiceWorker()).toBe(false)
  }
})

test.describe('on a phone', () => {
  const storeUrl = 'https://apps.example.com/hallbeam'
  const { userAgent, viewport } = devices['Pixel 7']
  test.use({ userAgent, viewport, serverOptions: { environment: { ANDROID_APP_URL: storeUrl } } })

  test("a display's link offers the app and the operator's store link", async ({
    page,
    server,
  }) => {
    // Desktop Chromium keeps its capture API under a phone's user agent.
    await page.addInitScript(() =>
      Reflect.deleteProperty(MediaDevices.prototype, 'getDisplayMedia'),
    )

    await page.goto(`${server.url}/?display=Room%20204`)

    await expect(page.getByRole('link', { name: 'Open the app' })).toHaveAttribute(
      'href',
      `hallbeam://connect?server=${encodeURIComponent(server.url)}&display=Room%20204`,
    )
    await expect(page.getByRole('link', { name: /Google Play/ })).toHaveAttribute('href', storeUrl)
  })
})
