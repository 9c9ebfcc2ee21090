import type { Locator, Page } from '@playwright/test'
import { expect } from '../support/fixtures'

export const DEMO_ADMIN_PIN = '246810'

/** The PIN pad's keys, row by row. */
const PIN_PAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['Delete', '0', 'Cancel'],
]

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true })
}

export async function pressKeys(page: Page, ...keys: string[]): Promise<void> {
  for (const key of keys) await page.keyboard.press(key)
}

/** Holds Back (Escape) or OK (Enter) until the PIN pad opens. */
export async function openPinPad(page: Page, key: 'Escape' | 'Enter' = 'Escape'): Promise<void> {
  await page.keyboard.down(key)
  await expect(getButton(page, '1')).toBeFocused()
  await page.keyboard.up(key)
}

function repeatKey(stepCount: number, negativeKey: string, positiveKey: string): string[] {
  return Array(Math.abs(stepCount)).fill(stepCount < 0 ? negativeKey : positiveKey)
}

/** Uses only the arrows and OK, starting from the pad's first key. */
export async function enterPinWithDirectionPad(page: Page, pin: string): Promise<void> {
  let position = { rowIndex: 0, columnIndex: 0 }
  for (const digit of pin) {
    const rowIndex = PIN_PAD_ROWS.findIndex((row) => row.includes(digit))
    const columnIndex = PIN_PAD_ROWS[rowIndex]?.indexOf(digit) ?? 0
    await pressKeys(
      page,
      ...repeatKey(rowIndex - position.rowIndex, 'ArrowUp', 'ArrowDown'),
      ...repeatKey(columnIndex - position.columnIndex, 'ArrowLeft', 'ArrowRight'),
      'Enter',
    )
    position = { rowIndex, columnIndex }
  }
}

export async function openDiagnostics(page: Page): Promise<void> {
  await openPinPad(page)
  await pressKeys(page, ...DEMO_ADMIN_PIN)
  await expect(getButton(page, 'Resync now')).toBeFocused()
}

/** Starts with the focus on Diagnostics' first button. */
export async function unpairFromDiagnostics(page: Page): Promise<void> {
  await pressKeys(page, 'ArrowRight', 'ArrowRight', 'ArrowRight', 'Enter')
  await expect(getButton(page, 'Keep paired')).toBeFocused()
  await pressKeys(page, 'ArrowRight', 'Enter')
}
