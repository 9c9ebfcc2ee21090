import { visitGalleryEntries } from '../helpers/senderGallery'
import { test } from '../support/fixtures'
import { saveScreenshot } from '../support/screenshot'

const VIEWPORTS = {
  phone: { width: 390, height: 780 },
  'phone-small': { width: 320, height: 568 },
  'phone-landscape': { width: 780, height: 360 },
  tablet: { width: 820, height: 1180 },
}

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test(`the phone app at ${sizeName} size`, async ({ page, senderAppUrl }) => {
    test.slow()
    await page.setViewportSize(viewport)

    for await (const entryId of visitGalleryEntries(page, senderAppUrl)) {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme })
        // The change of scheme reaches React with the next frame.
        await page.evaluate(() => new Promise(requestAnimationFrame))
        await saveScreenshot(page, `sender-app/${sizeName}-${colorScheme}/${entryId}`)
      }
    }
  })
}
