import { PROMPT_TIMEOUT_MS } from '@hallbeam/mirror-protocol'
import { expectEndReasons, startPresenting, updateDisplay } from './helpers/mirroring'
import { readMirroringCode } from './support/displayPage'
import { expect, test as base, type Sender } from './support/fixtures'
import { expectPixel, MAGENTA, TEAL } from './support/pixels'
import { setSlideColor, shareScreen } from './support/senderPage'

const ORANGE = [230, 130, 30] as const

const test = base.extend<{
  /** Presents a magenta slide, then lets a second sender with a teal slide ask to present. */
  requestTakeover(allowTakeover: boolean): Promise<{ first: Sender; second: Sender }>
}>({
  requestTakeover: async ({ admin, display, openSender }, use) => {
    await use(async (allowTakeover) => {
      if (allowTakeover) await updateDisplay(admin, display, { allowTakeover })
      const [first, second] = await Promise.all([openSender(), openSender({ color: TEAL })])
      const code = await startPresenting(first.page, display)
      await shareScreen(second.page, display.name, code)
      return { first, second }
    })
  },
})

test('acceptance check 7: without takeover a second sender is refused and the first continues', async ({
  display,
  requestTakeover,
}) => {
  const { first, second } = await requestTakeover(false)

  await expect(
    second.page.getByRole('heading', { name: 'Someone is already presenting' }),
  ).toBeVisible()
  await expect(display.page.getByText('wants to present')).toBeHidden()
  await setSlideColor(first.slide, ORANGE)
  await expectPixel(display.page, ORANGE)
})

test('a takeover accepted on the remote replaces the stream', async ({
  admin,
  display,
  requestTakeover,
}) => {
  const { first } = await requestTakeover(true)
  await expect(display.page.getByRole('button', { name: 'Accept' })).toBeFocused()

  await display.page.keyboard.press('Enter')

  await expectPixel(display.page, TEAL)
  await expect(
    first.page.getByRole('heading', { name: 'Someone else is presenting now' }),
  ).toBeVisible()
  await expectEndReasons(admin, display, ['takeover'])
})

test('the presenter can hand over from their own device', async ({ display, requestTakeover }) => {
  const { first } = await requestTakeover(true)
  await first.page.getByRole('button', { name: 'Hand over' }).click()
  await expectPixel(display.page, TEAL)
})

test('an ignored takeover leaves the first stream running', async ({
  display,
  requestTakeover,
}) => {
  const { first, second } = await requestTakeover(true)
  await expect(display.page.getByRole('button', { name: 'Accept' })).toBeFocused()

  await display.page.keyboard.press('ArrowRight')
  await display.page.keyboard.press('Enter')

  await expect(
    second.page.getByRole('heading', { name: 'Your request was declined' }),
  ).toBeVisible()
  await setSlideColor(first.slide, ORANGE)
  await expectPixel(display.page, ORANGE)
})

test('an unanswered takeover times out and leaves the first stream running', async ({
  display,
  requestTakeover,
}) => {
  const { second } = await requestTakeover(true)
  await expect(display.page.getByText('wants to present')).toBeVisible()

  await expect(second.page.getByRole('heading', { name: 'Nobody answered' })).toBeVisible({
    timeout: 2 * PROMPT_TIMEOUT_MS,
  })
  await expect(display.page.getByText('wants to present')).toBeHidden()
  await expectPixel(display.page, MAGENTA)
})

test('in approval mode nothing is shown until the remote accepts', async ({
  admin,
  display,
  openSender,
}) => {
  await updateDisplay(admin, display, { mirroringMode: 'approval' })
  const sender = await openSender()
  await shareScreen(sender.page, display.name, await readMirroringCode(display.page))
  await expect(display.page.getByRole('button', { name: 'Accept' })).toBeFocused()
  await expect(display.page.getByTestId('mirror-stream')).toBeHidden()

  await display.page.keyboard.press('Enter')

  await expectPixel(display.page, MAGENTA)
})
