import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { startAlertHarness, type AlertHarness } from '../../test/alerts/alertHarness'
import { getTestTime } from '../../test/alerts/testAlert'
import { AlertOverlay } from './AlertOverlay'
import { ROTATION_INTERVAL_MS } from './alertRotation'

async function renderOverlay(): Promise<AlertHarness> {
  const harness = await startAlertHarness()
  render(<AlertOverlay feature={harness.feature} />)
  return harness
}

/** Applies `change`, and waits until the frame that follows it has been drawn. */
async function drawFrame(change: () => unknown): Promise<void> {
  await act(async () => void (await change()))
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)))
}

function setHeight(element: Parameters<typeof fireEvent>[0], height: number): void {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } })
}

test('the overlay shows every part of the alert until it is cancelled', async () => {
  const { sendAlert, cancelAlert } = await renderOverlay()

  await drawFrame(() => sendAlert({ expiresAt: getTestTime(24 * 3_600_000) }))

  const expectedTexts = [
    'SEVERE ALERT',
    'Severe thunderstorm warning',
    'Move indoors.',
    'Large hail is possible.',
    '10:42 AM',
    'Jan 12, 10:42 AM',
    'East County',
  ]
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen()
  await drawFrame(() => cancelAlert('storm'))
  expect(screen.queryByTestId('alert-overlay')).toBeNull()
})

test('a drill says so in place of its severity', async () => {
  const { sendAlert } = await renderOverlay()

  await drawFrame(() => sendAlert({ isExercise: true }))

  expect(screen.getByText('DRILL')).toBeOnTheScreen()
  expect(screen.queryByText('SEVERE ALERT')).toBeNull()
})

test('each paragraph is aligned by its own script', async () => {
  const { sendAlert } = await renderOverlay()

  await drawFrame(() => sendAlert({ instruction: 'Move indoors.\nادخلوا المبنى' }))

  expect(screen.getByText('Move indoors.')).toHaveStyle({ textAlign: 'left' })
  expect(screen.getByText('ادخلوا المبنى')).toHaveStyle({ textAlign: 'right' })
})

test('a list of areas that is too long for the footer joins the paged text', async () => {
  const { sendAlert } = await renderOverlay()

  await drawFrame(() => sendAlert({ areas: ['East County', 'West County', 'North County'] }))

  expect(screen.getByText('Areas: East County; West County; North County')).toBeOnTheScreen()
})

test('long text turns its page every 10 s', async () => {
  const { context, sendAlert } = await renderOverlay()
  await drawFrame(() => sendAlert({ instruction: '' }))
  setHeight(screen.getByTestId('alert-page'), 160)
  setHeight(screen.getByText('Large hail is possible.'), 6 * 38)
  expect(screen.getByText('1 of 2')).toBeOnTheScreen()

  await drawFrame(() => context.clock.advance(ROTATION_INTERVAL_MS))

  expect(screen.getByText('2 of 2')).toBeOnTheScreen()
  expect(screen.getByText('Large hail is possible.')).toHaveStyle({ top: -4 * 38 })
})

describe('proof of delivery', () => {
  test('an alert is reported once, and only when its turn has come', async () => {
    const { context, sendAlert } = await renderOverlay()

    await drawFrame(() => sendAlert())
    await drawFrame(() => sendAlert({ id: 'minor', severity: 'minor' }))
    expect(context.reports).toEqual([{ type: 'alert_shown', alertId: 'storm' }])

    await drawFrame(() => context.clock.advance(ROTATION_INTERVAL_MS))
    await drawFrame(() => context.clock.advance(ROTATION_INTERVAL_MS))
    expect(context.reports).toEqual([
      { type: 'alert_shown', alertId: 'storm' },
      { type: 'alert_shown', alertId: 'minor' },
    ])
  })

  test('nothing is reported until the app is in the foreground', async () => {
    const { context, sendAlert } = await renderOverlay()
    await drawFrame(() => context.displayStateStore.setState({ isForeground: false }))

    await drawFrame(() => sendAlert())
    expect(context.reports).toEqual([])

    await drawFrame(() => context.displayStateStore.setState({ isForeground: true }))
    expect(context.reports).toHaveLength(1)
  })

  test('a restart does not report an alert again', async () => {
    const harness = await renderOverlay()
    await drawFrame(() => harness.sendAlert())
    screen.unmount()

    const { context, feature } = await harness.restart()
    render(<AlertOverlay feature={feature} />)
    await drawFrame(() => undefined)

    expect(screen.getByTestId('alert-overlay')).toBeOnTheScreen()
    expect(context.reports).toEqual([])
  })
})
