import type { BrowserContext, Page } from '@playwright/test'
import { CAPTURED_TAB_TITLE } from './chromium'
import type { Color } from './pixels'

/** Opens the tab that the sender's browser captures, filled with `color`. */
export async function openSlide(context: BrowserContext, color: Color): Promise<Page> {
  const slide = await context.newPage()
  await slide.setContent(`<title>${CAPTURED_TAB_TITLE}</title>`)
  await setSlideColor(slide, color)
  return slide
}

export async function setSlideColor(slide: Page, color: Color): Promise<void> {
  await slide.evaluate(
    (value) => {
      document.documentElement.style.background = value
    },
    `rgb(${color.join(' ')})`,
  )
}

/** Fills in the sender page's form and presses Share screen. */
export async function shareScreen(page: Page, displayName: string, code: string): Promise<void> {
  await page.getByLabel('Display', { exact: true }).fill(displayName)
  await page.getByLabel('Code', { exact: true }).fill(code)
  await page.getByRole('button', { name: 'Share screen' }).click()
}
