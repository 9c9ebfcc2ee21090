import { FIRST_FRAME_TIMEOUT_MS } from '@hallbeam/mirror-protocol'
import { getRefusal, getSessionId, startMirroring } from '../../test/mirroring/mirroringHarness'

describe('a session', () => {
  it('goes on screen at its first frame, and not before', async () => {
    const { receiver, getState, sendOffer } = startMirroring()
    const sessionId = getSessionId(await sendOffer({ query: { senderName: 'Lectern PC' } }))
    expect(getState().presenter).toBeNull()
    receiver.emitSession(sessionId)
    expect(getState().presenter?.sender).toEqual({ name: 'Lectern PC', platform: 'other' })
    expect(receiver.audibleSessionId).toBe(sessionId)
  })

  it('is reported with its times, and the code changes after it', async () => {
    const { context, getCode, sendRequest, startSession } = startMirroring()
    const code = getCode()
    const sessionId = await startSession()
    await context.clock.advance(90_000)
    expect(getCode()).toBe(code)
    await sendRequest({ method: 'DELETE', sessionId })
    expect(getCode()).not.toBe(code)
    expect(context.reports).toEqual([
      {
        type: 'mirror_session',
        senderName: 'Lectern PC',
        senderPlatform: 'windows',
        startedAt: '2027-01-11T10:42:00.000Z',
        endedAt: '2027-01-11T10:43:30.000Z',
        endReason: 'sender_stop',
      },
    ])
  })

  it('ends with timeout on silence', async () => {
    const { context, receiver, getState, startSession } = startMirroring()
    receiver.emitSilence(await startSession())
    expect(getState().presenter).toBeNull()
    expect(context.reports).toMatchObject([{ endReason: 'timeout' }])
  })

  it('ends with sender_stop on a stop message', async () => {
    const { context, receiver, startSession } = startMirroring()
    receiver.emitConnectionEvent(await startSession(), {
      type: 'message',
      message: { type: 'stop' },
    })
    expect(context.reports).toMatchObject([{ endReason: 'sender_stop' }])
  })

  it('ends with display_stop from the dashboard, and its sender is told', async () => {
    const { context, receiver, startSession } = startMirroring()
    const sessionId = await startSession()
    context.notifier.fire({ type: 'display:end-session' })
    expect(context.reports).toMatchObject([{ endReason: 'display_stop' }])
    expect(receiver.getLastMessage(sessionId)).toEqual({
      type: 'session_ended',
      reason: 'display_stop',
    })
  })

  it('ends when the display is blocked', async () => {
    const { context, startSession } = startMirroring()
    await startSession()
    context.displayStateStore.setState({ state: 'blocked', isBlocked: true })
    expect(context.reports).toMatchObject([{ endReason: 'display_stop' }])
  })

  it('runs on muted beneath an alert, and its sender is told', async () => {
    const { context, receiver, getState, startSession } = startMirroring()
    const sessionId = await startSession()
    context.displayStateStore.setState({ state: 'alerting' })
    expect(getState().presenter?.sessionId).toBe(sessionId)
    expect(receiver.audibleSessionId).toBeNull()
    expect(receiver.getLastMessage(sessionId)).toMatchObject({ isCoveredByAlert: true })
    context.displayStateStore.setState({ state: 'mirroring' })
    expect(receiver.audibleSessionId).toBe(sessionId)
  })

  it('gives its sender the code and the LAN address', async () => {
    const { receiver, localNetwork, getCode, startSession } = startMirroring()
    localNetwork.setAddress('192.168.1.40')
    localNetwork.handlers?.onListening(47_204)
    expect(receiver.getLastMessage(await startSession())).toMatchObject({
      isOnScreen: true,
      code: getCode(),
      lanUrl: 'http://192.168.1.40:47204',
    })
  })
})

describe('an offer', () => {
  it('frees the display if it delivers no frame, with no report and the same code', async () => {
    const { context, getCode, sendOffer } = startMirroring()
    const code = getCode()
    await sendOffer()
    expect(getRefusal(await sendOffer()).code).toBe('display_busy')
    await context.clock.advance(FIRST_FRAME_TIMEOUT_MS)
    expect((await sendOffer({ code })).status).toBe(201)
    expect(context.reports).toEqual([])
  })

  it('frees the display at once if WebRTC refuses it', async () => {
    const { receiver, sendOffer } = startMirroring()
    receiver.isRefusing = true
    expect((await sendOffer()).status).toBe(422)
    expect(receiver.openOffers.size).toBe(0)
    receiver.isRefusing = false
    expect((await sendOffer()).status).toBe(201)
  })

  it.each([
    ['alert_active', { state: 'alerting' }],
    ['subscription_inactive', { state: 'blocked', isBlocked: true }],
  ] as const)('is refused with %s', async (expectedCode, status) => {
    const { context, sendOffer } = startMirroring()
    context.displayStateStore.setState(status)
    expect(getRefusal(await sendOffer()).code).toBe(expectedCode)
  })

  it('is refused once a sync turns mirroring off', async () => {
    const { context, sendOffer } = startMirroring()
    context.completeSync({ display: { mirroringMode: 'disabled' } })
    expect(getRefusal(await sendOffer()).code).toBe('mirroring_disabled')
  })

  it.each([
    ['  Lab\r\nlaptop\u202E ', 'Lab laptop'],
    ['💻'.repeat(60), '💻'.repeat(40)],
    [' ', 'Chromebook'],
  ])('from %j is shown as %j', async (senderName, expectedName) => {
    const { receiver, sendOffer } = startMirroring()
    const response = await sendOffer({ query: { senderName, senderPlatform: 'chromeos' } })
    expect(receiver.openOffers.get(getSessionId(response))?.sender.name).toBe(expectedName)
  })
})

describe('the feature', () => {
  it('holds no timer or connection after 200 sessions', async () => {
    const { context, feature, receiver, getState, startSession } = startMirroring()
    for (let index = 0; index < 200; index++) {
      await startSession()
      feature.endSession()
    }
    expect(context.reports).toHaveLength(200)
    expect(context.clock.getTimerCount()).toBe(0)
    expect(receiver.openOffers.size).toBe(0)
    expect(getState().connections).toEqual({})
  })

  it('releases everything on stop, and can start again', async () => {
    const harness = startMirroring({ allowTakeover: true })
    const { context, feature, localNetwork, getState, sendOffer, startSession } = harness
    await startSession()
    const heldOffer = sendOffer()
    feature.stop()
    expect(getRefusal(await heldOffer).code).toBe('mirroring_disabled')
    expect(context.clock.getTimerCount()).toBe(0)
    expect(localNetwork.handlers).toBeNull()
    expect(getState()).toMatchObject({ engineStatus: 'stopped', presenter: null, prompt: null })
    feature.start()
    expect((await sendOffer()).status).toBe(201)
  })
})
