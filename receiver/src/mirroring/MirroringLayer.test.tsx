import { act, fireEvent, render, screen, within } from '@testing-library/react-native'
import { createFakeRemoteControl } from '../../test/fakeRemoteControl'
import { getRefusal, startMirroring } from '../../test/mirroring/mirroringHarness'
import { RemoteControlContext } from '../components/focus'
import { BANNER_DURATION_MS } from './createSessionController'
import { MirroringLayer } from './MirroringLayer'

async function renderSession() {
  const harness = startMirroring({ allowTakeover: true })
  const remoteControl = createFakeRemoteControl()
  const sessionId = await harness.startSession()
  render(
    <RemoteControlContext value={remoteControl}>
      <MirroringLayer feature={harness.feature} />
    </RemoteControlContext>,
  )
  await act(() => harness.context.clock.advance(0))
  const pressBack = () => act(async () => remoteControl.pressKey('back'))

  async function requestTakeover() {
    const offers: ReturnType<typeof harness.sendOffer>[] = []
    await act(async () => void offers.push(harness.sendOffer({ query: { senderName: 'Tablet' } })))
    return offers
  }
  return { ...harness, sessionId, pressBack, requestTakeover }
}

it('names the presenter for 3 s', async () => {
  const { context } = await renderSession()
  await act(() => context.clock.advance(BANNER_DURATION_MS - 1))
  expect(screen.getByText('Lectern PC is presenting')).toBeOnTheScreen()
  await act(() => context.clock.advance(1))
  expect(screen.queryByText('Lectern PC is presenting')).toBeNull()
})

it('labels a paused stream and an interrupted one', async () => {
  const { context, receiver, sessionId } = await renderSession()
  await act(() => context.clock.advance(BANNER_DURATION_MS))
  const message = { type: 'pause', isPaused: true } as const
  await act(async () => receiver.emitConnectionEvent(sessionId, { type: 'message', message }))
  expect(screen.getByText('Paused')).toBeOnTheScreen()
  const interruption = { type: 'interruption', isInterrupted: true } as const
  await act(async () => receiver.emitConnectionEvent(sessionId, interruption))
  expect(screen.getByText('Reconnecting to Lectern PC…')).toBeOnTheScreen()
})

it('mutes the stream beneath an alert', async () => {
  const { context } = await renderSession()
  await act(async () => context.displayStateStore.setState({ state: 'alerting' }))
  expect(screen.getByText('stream of Lectern PC, muted')).toBeOnTheScreen()
})

it('ends the session on Back only after confirmation', async () => {
  const { context, pressBack } = await renderSession()
  await pressBack()
  expect(context.reports).toEqual([])
  fireEvent.press(screen.getByRole('button', { name: 'End presentation' }))
  expect(context.reports).toMatchObject([{ endReason: 'display_stop' }])
  expect(screen.toJSON()).toBeNull()
})

it('keeps the session when Back is pressed twice', async () => {
  const { context, pressBack } = await renderSession()
  await pressBack()
  await pressBack()
  expect(screen.queryByText('End this presentation?')).toBeNull()
  expect(context.reports).toEqual([])
})

it('does not carry an open confirmation over to the next presenter', async () => {
  const { pressBack, startSession } = await renderSession()
  await pressBack()
  await act(() => startSession('Tablet'))
  expect(screen.queryByText('End this presentation?')).toBeNull()
})

it('mounts an accepted sender’s stream hidden and muted until its first frame', async () => {
  const { requestTakeover } = await renderSession()
  await requestTakeover()
  expect(screen.getByText('Tablet wants to present')).toBeOnTheScreen()
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Accept' })))
  expect(screen.getByText('stream of Tablet, muted')).not.toBeVisible()
  expect(
    within(screen.getByTestId('mirror-stream')).getByText('stream of Lectern PC'),
  ).toBeVisible()
})

it('ignores a prompt on Back', async () => {
  const { pressBack, requestTakeover } = await renderSession()
  const offers = await requestTakeover()
  await pressBack()
  expect((await Promise.all(offers)).map(getRefusal)).toMatchObject([{ code: 'prompt_declined' }])
  expect(screen.queryByText('End this presentation?')).toBeNull()
})
