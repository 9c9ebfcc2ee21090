import type { BrowserContextOptions, Page } from '@playwright/test'
import { claimPairingCode } from './devRoutes'

/** The microphone permission makes Chromium gather real host addresses, as Android does. */
export const TV_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 1280, height: 720 },
  permissions: ['microphone'],
}

export interface PairedDisplay {
  page: Page
  displayId: string
  name: string
}

async function readCode(page: Page, testId: string): Promise<string> {
  const text = await page.getByTestId(testId).filter({ hasText: /\w/ }).last().innerText()
  return text.replace(/\s/g, '')
}

export function readPairingCode(page: Page): Promise<string> {
  return readCode(page, 'pairing-code')
}

export function readMirroringCode(page: Page): Promise<string> {
  return readCode(page, 'mirroring-code')
}

/** Claims the code that `page` shows, and waits until the display is idle and connected. */
export async function pairDisplay(
  page: Page,
  serverUrl: string,
  name = 'Room 204',
): Promise<PairedDisplay> {
  const displayId = await claimPairingCode(serverUrl, await readPairingCode(page), name)
  await page.getByText('Ready to present').waitFor()
  return { page, displayId, name }
}
