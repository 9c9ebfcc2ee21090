import { startAlertHarness } from '../../test/alerts/alertHarness'
import { createTestAlert } from '../../test/alerts/testAlert'
import { createSyncResponse } from '../../test/syncResponse'
import { MAX_TONE_HOLD_MS } from './startAlertEngine'

test('the tone plays once, whatever repeats the alert', async () => {
  const { context, tonePlayer, sendAlert } = await startAlertHarness()

  sendAlert()
  sendAlert()
  sendAlert({ id: 'copy', providerRef: createTestAlert().providerRef })
  context.completeSync({ activeAlerts: [createTestAlert()] })
  await context.clock.advance(120_000)

  expect(tonePlayer.playCount).toBe(1)
})

test('a restart shows the cached alert without its tone', async () => {
  const harness = await startAlertHarness()
  harness.sendAlert()

  const { tonePlayer, getVisibleIds } = await harness.restart()

  expect(getVisibleIds()).toEqual(['storm'])
  expect(tonePlayer.playCount).toBe(0)
})

test.each([
  ['minor', 1],
  ['severe', 1],
  ['extreme', 2],
] as const)(
  'after a severe alert, a %s update makes %i tones in all',
  async (severity, expectedCount) => {
    const { tonePlayer, sendAlert } = await startAlertHarness()
    sendAlert({ id: 'first', chainId: 'chain' })

    sendAlert({ id: 'second', chainId: 'chain', severity }, ['first'])

    expect(tonePlayer.playCount).toBe(expectedCount)
  },
)

test('no tone plays for or during a silent alert, nor when it ends', async () => {
  const { tonePlayer, sendAlert, cancelAlert } = await startAlertHarness()

  sendAlert({ id: 'lockdown', isSilent: true })
  sendAlert({ id: 'storm', severity: 'extreme' })
  cancelAlert('lockdown')

  expect(tonePlayer.playCount).toBe(0)
})

test('a silent alert cuts off a tone that is playing', async () => {
  const { tonePlayer, sendAlert } = await startAlertHarness()
  sendAlert()

  sendAlert({ id: 'lockdown', isSilent: true })

  expect(tonePlayer.isPlaying).toBe(false)
})

test('a hidden drill makes no sound', async () => {
  const { tonePlayer, sendAlert } = await startAlertHarness()
  sendAlert()

  sendAlert({ id: 'drill', isExercise: true })

  expect(tonePlayer.playCount).toBe(1)
})

test('no tone plays if the sync in flight brings a silent alert that was missed', async () => {
  const { context, tonePlayer, sendAlert } = await startAlertHarness()
  const completeSync = context.beginSync()
  sendAlert()

  completeSync(
    createSyncResponse({ activeAlerts: [createTestAlert({ id: 'lockdown', isSilent: true })] }),
  )
  await context.clock.advance(MAX_TONE_HOLD_MS)

  expect(tonePlayer.playCount).toBe(0)
})

test('a sync that hangs delays the tone by at most 2 s, and the overlay not at all', async () => {
  const { context, tonePlayer, sendAlert, getVisibleIds } = await startAlertHarness()
  context.beginSync()

  sendAlert()

  expect(getVisibleIds()).toEqual(['storm'])
  await context.clock.advance(MAX_TONE_HOLD_MS)
  expect(tonePlayer.playCount).toBe(1)
})

test('an alert shows although the audio player throws', async () => {
  const { tonePlayer, sendAlert, getVisibleIds } = await startAlertHarness()
  tonePlayer.play = () => {
    throw new Error('no audio output')
  }

  sendAlert()

  expect(getVisibleIds()).toEqual(['storm'])
})
