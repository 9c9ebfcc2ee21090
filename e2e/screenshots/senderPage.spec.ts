import { startSenderPageGallery, visitGalleryEntries } from '../helpers/senderGallery'
import { test } from '../support/fixtures'
import type { LocalSite } from '../support/localSite'
import { saveScreenshot } from '../support/screenshot'

const VIEWPORTS = { laptop: { width: 1100, height: 720 }, narrow: { width: 375, height: 720 } }

let gallery: LocalSite
test.beforeAll(async () => {
  gallery = await startSenderPageGallery()
})
test.afterAll(() => gallery.stop())

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test(`the sender page at ${sizeName} size`, async ({ page }) => {
    const savePage = (name: string) =>
      saveScreenshot(page, `sender-page/${sizeName}/${name}`, { fullPage: true })
    await page.setViewportSize(viewport)

    for await (const entryId of visitGalleryEntries(page, gallery.url)) await savePage(entryId)

    await page.goto(`${gallery.url}/?gallery=connect`)
    await page.getByRole('button', { name: 'Share screen' }).click()
    await savePage('connect-incomplete')

    await page.getByLabel('Display', { exact: true }).fill('Room 204')
    await page.getByLabel('Code', { exact: true }).fill('4827')
    await page.getByText('Ready').waitFor()
    await savePage('connect-ready')

    await page.getByText('More options').click()
    await savePage('connect-options')
  })
}
