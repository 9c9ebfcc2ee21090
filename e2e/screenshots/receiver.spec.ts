import { expect, test } from '../support/fixtures'
import { saveScreenshot } from '../support/screenshot'

test.use({ viewport: { width: 1440, height: 810 }, timezoneId: 'UTC' })

test('every entry of the receiver gallery', async ({ page, receiverUrl }) => {
  test.slow()
  const pageErrors: Error[] = []
  page.on('pageerror', (error) => pageErrors.push(error))
  await page.goto(`${receiverUrl}/?gallery`)
  const links = page.locator('[data-gallery-entry]')
  await links.first().waitFor()
  const entryIds = await links.evaluateAll((elements) =>
    elements.map((element) => element.getAttribute('data-gallery-entry')),
  )

  for (const entryId of entryIds) {
    await page.goto(`${receiverUrl}/?gallery=${entryId}`, { waitUntil: 'networkidle' })
    await page.getByTestId('gallery-entry').waitFor()
    await saveScreenshot(page, `receiver/${entryId}`)
  }

  expect(new Set(entryIds).size).toBe(entryIds.length)
  expect(pageErrors).toEqual([])
})
