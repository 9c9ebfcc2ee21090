import { unwrapResponse, type Schemas } from '@hallbeam/api-client'
import { expect, type Page } from '@playwright/test'
import type { AdminSession } from '../support/adminClient'
import { readMirroringCode, type PairedDisplay } from '../support/displayPage'
import { expectPixel, MAGENTA, type Color } from '../support/pixels'
import { shareScreen } from '../support/senderPage'
import { getDisplayRecord } from './displayRecord'

/** Presents from the sender page and waits for `color` on the display. Returns the code it used. */
export async function startPresenting(
  senderPage: Page,
  display: PairedDisplay,
  color: Color = MAGENTA,
): Promise<string> {
  const code = await readMirroringCode(display.page)
  await shareScreen(senderPage, display.name, code)
  await expectPixel(display.page, color)
  return code
}

/** Changes a display's settings, and waits until the display has synced them. */
export async function updateDisplay(
  admin: AdminSession,
  { page, displayId }: PairedDisplay,
  changes: Schemas['DisplayUpdate'],
): Promise<void> {
  const sync = page.waitForResponse(async (response) => {
    if (!response.url().endsWith('/display/sync') || !response.ok()) return false
    const { display } = await response.json()
    return Object.entries(changes).every(([name, value]) => display[name] === value)
  })
  await getDisplayRecord(admin, displayId).update(changes)
  await sync
}

/** Waits until the server has received these session reports, newest first. */
export async function expectEndReasons(
  admin: AdminSession,
  { displayId }: PairedDisplay,
  expectedReasons: Schemas['MirrorEndReason'][],
): Promise<void> {
  const params = { path: { displayId } }
  await expect
    .poll(async () => {
      const request = admin.client.GET('/admin/displays/{displayId}/sessions', { params })
      return (await unwrapResponse(request)).items.map((session) => session.endReason)
    })
    .toEqual(expectedReasons)
}

/** Watches the display for `durationMs`, and fails as soon as the stream leaves its screen. */
export async function expectStreamToStay(
  { page }: PairedDisplay,
  durationMs: number,
): Promise<void> {
  const removal = page
    .getByTestId('mirror-stream')
    .waitFor({ state: 'detached', timeout: durationMs })
  await expect(removal).rejects.toThrow(/Timeout/)
}
