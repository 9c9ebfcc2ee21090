import { resolve } from 'node:path'
import type { Page, PageScreenshotOptions } from '@playwright/test'

/** Writes `name`.png, which may name a subdirectory, under `SCREENSHOT_DIRECTORY`. */
export async function saveScreenshot(
  page: Page,
  name: string,
  options: PageScreenshotOptions = {},
): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY
  if (!outputDirectory) throw new Error('SCREENSHOT_DIRECTORY is not set')
  await page.evaluate(() => document.fonts.ready)
  const path = resolve(outputDirectory, `${name}.png`)
  await page.screenshot({ path, animations: 'disabled', ...options })
}
