import type { Page } from '@playwright/test'
import { getDisplayRecord } from './helpers/displayRecord'
import {
  assignPlaylist,
  listDurationsMs,
  recordShowings,
  type Showing,
  startColorSite,
  uploadImage,
  uploadVideo,
  VIDEO_COLOR,
} from './helpers/signagePlayback'
import { expect, test as base } from './support/fixtures'
import { expectPixel, MAGENTA, TEAL } from './support/pixels'

/** Wide enough for a loaded machine. `npm run benchmark:signage` measures the real accuracy. */
const DURATION_TOLERANCE_MS = 3000

const test = base.extend<{ siteUrl: string }>({
  siteUrl: async ({}, use) => {
    const site = await startColorSite(TEAL)
    await use(site.url)
    site.stop()
  },
})

async function expectSequence(
  showings: Showing[],
  expectedKinds: Showing['kind'][],
): Promise<void> {
  await expect
    .poll(() => showings.slice(0, expectedKinds.length).map(({ kind }) => kind), {
      timeout: 60_000,
    })
    .toEqual(expectedKinds)
}

function expectDurations(showings: Showing[], expectedDurationsMs: number[]): void {
  const durationsMs = listDurationsMs(showings)
  expectedDurationsMs.forEach((expectedMs, index) => {
    expect(Math.abs((durationsMs[index] ?? 0) - expectedMs)).toBeLessThan(DURATION_TOLERANCE_MS)
  })
}

/** Resolves once the server has accepted a skip report whose reason contains `reasonText`. */
function waitForSkipReport(page: Page, reasonText: string): Promise<unknown> {
  return page.waitForResponse(
    (response) =>
      response.url().endsWith('/display/status') &&
      response.ok() &&
      (response.request().postData() ?? '').includes(reasonText),
    { timeout: 120_000 },
  )
}

test('acceptance check 4: an image and a website play in order and loop at their durations', async ({
  server,
  admin,
  display,
  siteUrl,
}) => {
  const mediaId = await uploadImage(server.url, admin, MAGENTA)
  const showings = await recordShowings(display.page)

  await assignPlaylist(admin, display.displayId, [
    { kind: 'image', mediaId, durationSec: 10 },
    { kind: 'website', url: siteUrl, durationSec: 20 },
  ])

  await expectPixel(display.page, MAGENTA)
  await expectPixel(display.page, TEAL)
  await expectSequence(showings, ['image', 'website', 'image'])
  await expectPixel(display.page, MAGENTA)
  expectDurations(showings, [10_000, 20_000])
})

test('acceptance check 5: a website that never answers is skipped after 15 s', async ({
  server,
  admin,
  display,
  siteUrl,
}) => {
  const showings = await recordShowings(display.page)
  const skipReport = waitForSkipReport(display.page, 'did not load within 15 seconds')

  await assignPlaylist(admin, display.displayId, [
    { kind: 'image', mediaId: await uploadImage(server.url, admin, MAGENTA), durationSec: 5 },
    { kind: 'website', url: `${siteUrl}/hanging`, durationSec: 20 },
    { kind: 'website', url: siteUrl, durationSec: 20 },
  ])

  await expectSequence(showings, ['image', 'website'])
  await expectPixel(display.page, TEAL)
  expectDurations(showings, [16_000])
  await skipReport
})

test('a website that answers with an error is reported, and the default template stays', async ({
  admin,
  display,
  siteUrl,
}) => {
  const showings = await recordShowings(display.page)
  const skipReport = waitForSkipReport(display.page, 'answered with error 500')

  await assignPlaylist(admin, display.displayId, [
    { kind: 'website', url: `${siteUrl}/error`, durationSec: 5 },
  ])

  await skipReport
  await expect(display.page.getByText('Ready to present')).toBeVisible()
  expect(showings).toEqual([])
})

test('a video plays to its end and gives way to the next item', async ({
  server,
  admin,
  display,
}) => {
  const showings = await recordShowings(display.page)

  await assignPlaylist(admin, display.displayId, [
    { kind: 'video', mediaId: await uploadVideo(server.url, admin), durationSec: 3600 },
    { kind: 'image', mediaId: await uploadImage(server.url, admin, MAGENTA), durationSec: 5 },
  ])

  await expectPixel(display.page, VIDEO_COLOR)
  await expectSequence(showings, ['video', 'image', 'video'])
  expectDurations(showings, [1000, 5000])
})

test.describe('with a server that keeps its data', () => {
  test.use({ serverOptions: { entry: 'dev' } })

  test('acceptance check 10: signage plays from the cache offline, and the display is seen on reconnecting', async ({
    server,
    admin,
    display,
  }) => {
    const { page, displayId } = display
    await assignPlaylist(admin, displayId, [
      { kind: 'image', mediaId: await uploadImage(server.url, admin, MAGENTA), durationSec: 5 },
      { kind: 'image', mediaId: await uploadImage(server.url, admin, TEAL), durationSec: 5 },
    ])
    await expectPixel(page, MAGENTA)
    await expectPixel(page, TEAL)

    await server.stop('SIGKILL')
    await expectPixel(page, MAGENTA)
    await page.reload()
    await expectPixel(page, TEAL)
    await expectPixel(page, MAGENTA)

    const reconnectedAtMs = Date.now()
    await server.start()
    await expect
      .poll(
        async () => Date.parse((await getDisplayRecord(admin, displayId).read()).lastSeenAt ?? ''),
        { timeout: 60_000 },
      )
      .toBeGreaterThan(reconnectedAtMs)
  })
})

/** The texts that leave the template's margins or run into another text. */
function listMisplacedTexts(safeArea: Element): string[] {
  const tolerancePx = 2
  const bounds = safeArea.getBoundingClientRect()
  const texts = [...safeArea.querySelectorAll('[dir]')].map((element) => ({
    text: element.textContent,
    box: element.getBoundingClientRect(),
  }))
  return texts
    .filter(
      ({ box }) =>
        Math.max(bounds.top - box.top, box.bottom - bounds.bottom, box.right - bounds.right) >
          tolerancePx ||
        texts.some(
          ({ box: otherBox }) =>
            otherBox !== box &&
            Math.min(box.right, otherBox.right) - Math.max(box.left, otherBox.left) > tolerancePx &&
            Math.min(box.bottom, otherBox.bottom) - Math.max(box.top, otherBox.top) > tolerancePx,
        ),
    )
    .map(({ text }) => text)
}

test('the longest text of every template stays inside the margins and overlaps nothing', async ({
  page,
  receiverUrl,
}) => {
  await page.setViewportSize({ width: 960, height: 540 })
  await page.goto(`${receiverUrl}/?gallery`)
  const links = page.locator('[data-gallery-entry^=template-][data-gallery-entry*=longest]')
  await links.first().waitFor()
  const urls = await links.evaluateAll((anchors: HTMLAnchorElement[]) =>
    anchors.map(({ href }) => href),
  )

  for (const url of urls) {
    await page.goto(url)
    expect
      .soft(await page.getByTestId('template-safe-area').evaluate(listMisplacedTexts), url)
      .toEqual([])
  }
})
