import { FIRST_FRAME_TIMEOUT_MS, PROMPT_TIMEOUT_MS } from '@hallbeam/mirror-protocol'
import { getRefusal, getSessionId, startMirroring } from '../../test/mirroring/mirroringHarness'
import type { SyncResponseOverrides } from '../../test/syncResponse'
import { PROMPT_COOLDOWN_MS } from './admission'

/** Starts a session, then sends a second sender's offer, which the display holds. */
async function requestTakeover(display: SyncResponseOverrides['display'] = {}) {
  const harness = startMirroring({ allowTakeover: true, ...display })
  const firstSessionId = await harness.startSession()
  const offer = harness.sendOffer({ requestId: 'second', query: { senderName: 'Chromebook 14' } })
  const { sessionId = '', promptId = '' } = harness.getState().prompt ?? {}
  return {
    ...harness,
    firstSessionId,
    offer,
    answerWithRemote: (isAccepted: boolean) => harness.feature.answerPrompt(sessionId, isAccepted),
    acceptAsPresenter: () =>
      harness.receiver.emitConnectionEvent(firstSessionId, {
        type: 'message',
        message: { type: 'takeover_answer', promptId, isAccepted: true },
      }),
  }
}

describe('takeover', () => {
  it('is refused without a prompt when it is not allowed', async () => {
    const { offer, getState, firstSessionId } = await requestTakeover({ allowTakeover: false })
    expect(getRefusal(await offer).code).toBe('display_busy')
    expect(getState()).toMatchObject({ prompt: null, presenter: { sessionId: firstSessionId } })
  })

  it('keeps the first stream up until the second delivers a frame', async () => {
    const harness = await requestTakeover()
    const { context, receiver, getState, firstSessionId } = harness
    harness.answerWithRemote(true)
    const secondSessionId = getSessionId(await harness.offer)
    expect(getState().presenter?.sessionId).toBe(firstSessionId)
    receiver.emitSession(secondSessionId)
    expect(getState().presenter?.sender.name).toBe('Chromebook 14')
    expect(context.reports).toMatchObject([{ senderName: 'Lectern PC', endReason: 'takeover' }])
    expect(receiver.getLastMessage(firstSessionId)).toMatchObject({ reason: 'takeover' })
  })

  it('leaves the first presenter on screen if the second never delivers a frame', async () => {
    const { context, receiver, firstSessionId, offer, answerWithRemote } = await requestTakeover()
    answerWithRemote(true)
    await offer
    await context.clock.advance(FIRST_FRAME_TIMEOUT_MS)
    expect([...receiver.openOffers.keys()]).toEqual([firstSessionId])
    expect(context.reports).toEqual([])
  })

  it('can be accepted by the presenter, who does not learn the new session ID', async () => {
    const { receiver, firstSessionId, offer, acceptAsPresenter } = await requestTakeover()
    const message = receiver.getLastMessage(firstSessionId)
    expect(message).toMatchObject({ takeoverPrompt: { senderName: 'Chromebook 14' } })
    acceptAsPresenter()
    expect(JSON.stringify(message)).not.toContain(getSessionId(await offer))
  })

  it('counts down and times out after 15 s', async () => {
    const { context, getState, offer } = await requestTakeover()
    await context.clock.advance(PROMPT_TIMEOUT_MS - 1000)
    expect(getState().prompt?.remainingSeconds).toBe(1)
    await context.clock.advance(1000)
    expect(getRefusal(await offer).code).toBe('prompt_timeout')
    expect(getState().prompt).toBeNull()
  })

  it('shows no prompt for 30 s after one was ignored', async () => {
    const { context, getState, offer, answerWithRemote, sendOffer } = await requestTakeover()
    answerWithRemote(false)
    expect(getRefusal(await offer).code).toBe('prompt_declined')
    await context.clock.advance(PROMPT_COOLDOWN_MS - 5000)
    const response = await sendOffer()
    expect(getRefusal(response).code).toBe('prompt_cooldown')
    expect(response.headers['retry-after']).toBe('5')
    await context.clock.advance(5000)
    void sendOffer()
    expect(getState().prompt).not.toBeNull()
  })

  it('closes the prompt and starts the cooldown when the sender withdraws', async () => {
    const { getState, sendOffer, sendRequest } = await requestTakeover()
    await sendRequest({ method: 'CANCEL', requestId: 'second' })
    expect(getState().prompt).toBeNull()
    expect(getRefusal(await sendOffer()).code).toBe('prompt_cooldown')
  })

  it('refuses a third sender while the prompt is open', async () => {
    const { sendOffer } = await requestTakeover()
    expect(getRefusal(await sendOffer()).code).toBe('display_busy')
  })

  it('admits the waiting sender when the presenter stops', async () => {
    const { feature, offer } = await requestTakeover()
    feature.endSession()
    expect((await offer).status).toBe(201)
  })

  it('refuses the waiting sender when an alert begins', async () => {
    const { context, offer } = await requestTakeover()
    context.displayStateStore.setState({ state: 'alerting' })
    expect(getRefusal(await offer).code).toBe('alert_active')
  })
})

describe('approval mode', () => {
  it('prompts on an idle display, and brings the app to the front', async () => {
    const { context, feature, getState, sendOffer } = startMirroring({ mirroringMode: 'approval' })
    const offer = sendOffer()
    expect(context.bringToFront).toHaveBeenCalled()
    feature.answerPrompt(getState().prompt?.sessionId ?? '', true)
    expect((await offer).status).toBe(201)
  })

  it('does not prompt for a wrong code', async () => {
    const { getState, getWrongCode, sendOffer } = startMirroring({ mirroringMode: 'approval' })
    expect(getRefusal(await sendOffer({ code: getWrongCode() })).code).toBe('wrong_code')
    expect(getState().prompt).toBeNull()
  })

  it('leaves a takeover to the remote', async () => {
    const harness = await requestTakeover({ mirroringMode: 'approval' })
    harness.acceptAsPresenter()
    expect(harness.getState().prompt).not.toBeNull()
    const message = harness.receiver.getLastMessage(harness.firstSessionId)
    expect(message).toMatchObject({ takeoverPrompt: null })
  })
})
