import { SILENCE_TIMEOUT_MS } from '@hallbeam/mirror-protocol'
import { expect } from '@playwright/test'
import { expectEndReasons, expectStreamToStay, startPresenting } from '../helpers/mirroring'
import { expectPixel, TEAL } from '../support/pixels'
import { setSlideColor } from '../support/senderPage'
import { test } from './networkFixtures'

const DROP_DURATION_MS = 8000

test('a session resumes by itself after an 8 s network drop', async ({
  admin,
  display,
  remoteSender,
}) => {
  await startPresenting(remoteSender.page, display)

  remoteSender.host.setOffline(true)
  await Promise.all([
    expectStreamToStay(display, DROP_DURATION_MS).then(() => remoteSender.host.setOffline(false)),
    expect(display.page.getByText(/^Reconnecting to/)).toBeVisible(),
    setSlideColor(remoteSender.slide, TEAL),
  ])

  await expectPixel(display.page, TEAL)
  await expectStreamToStay(display, SILENCE_TIMEOUT_MS + 2000)
  await expect(display.page.getByText(/^Reconnecting to/)).toBeHidden()
  await expectEndReasons(admin, display, [])
})

test('a session follows its sender to a new address, by an ICE restart', async ({
  admin,
  display,
  remoteSender,
}) => {
  await startPresenting(remoteSender.page, display)

  remoteSender.host.changeAddress()
  await setSlideColor(remoteSender.slide, TEAL)

  await expectPixel(display.page, TEAL)
  await expectStreamToStay(display, SILENCE_TIMEOUT_MS + 2000)
  await expectEndReasons(admin, display, [])
})

test('a longer drop ends the session by timeout', async ({ admin, display, remoteSender }) => {
  await startPresenting(remoteSender.page, display)
  remoteSender.host.setOffline(true)
  await expectEndReasons(admin, display, ['timeout'])
})
