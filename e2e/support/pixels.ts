import { expect, type Page } from '@playwright/test'
import sharp from 'sharp'

/** Video encoding and colour conversion shift each channel by up to this much. */
const CHANNEL_TOLERANCE = 24

export type Color = readonly [red: number, green: number, blue: number]

export const MAGENTA: Color = [200, 40, 160]
export const TEAL: Color = [20, 160, 170]

interface RelativePoint {
  x: number
  y: number
}

const CENTER: RelativePoint = { x: 0.5, y: 0.5 }

/** Reads what the page draws at `point`, whose coordinates are fractions of the viewport. */
export async function readPixel(page: Page, point = CENTER): Promise<number[]> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }))
  const clip = { x: Math.floor(width * point.x), y: Math.floor(height * point.y) }
  const image = await page.screenshot({ clip: { ...clip, width: 1, height: 1 } })
  return [...(await sharp(image).removeAlpha().raw().toBuffer())].slice(0, 3)
}

/** Waits until the page draws `expectedColor` at `point`. */
export async function expectPixel(page: Page, expectedColor: Color, point = CENTER): Promise<void> {
  await expect(async () => {
    const color = await readPixel(page, point)
    const differences = expectedColor.map((value, index) => Math.abs(value - (color[index] ?? 0)))
    expect(
      Math.max(...differences),
      `expected rgb(${expectedColor}), received rgb(${color})`,
    ).toBeLessThanOrEqual(CHANNEL_TOLERANCE)
  }).toPass({ timeout: 20_000, intervals: [100] })
}
