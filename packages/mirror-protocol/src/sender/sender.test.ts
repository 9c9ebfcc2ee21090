import { describe, expect, test } from 'vitest'
import { ENCODER_SETTINGS } from './encoderSettings'
import { SenderError } from './outcome'
import { createTestSender, LAN_URL, TARGET } from './test/testSender'

describe('pausing', () => {
  test('sends nothing until resumed, and tells the display', async () => {
    const { sender, device, startPresenting } = createTestSender()
    await startPresenting()

    await sender.setPaused(true)
    expect(device.peer.senders.video?.track).toBeNull()
    await sender.setPaused(false)

    expect(device.peer.senders.video?.track).toBe(device.capture.videoTrack)
    expect(device.peer.sentMessages).toEqual([
      { type: 'pause', isPaused: true },
      { type: 'pause', isPaused: false },
    ])
  })

  test('outlasts a change of source and of content mode', async () => {
    const { sender, device, startPresenting } = createTestSender()
    await startPresenting()
    await sender.setPaused(true)

    await sender.changeSource()
    await sender.setContentMode('video')

    expect(device.peer.senders.video?.track).toBeNull()
  })

  test('ends the session if the track cannot be removed', async () => {
    const { sender, device, getState, startPresenting } = createTestSender()
    await startPresenting()
    device.peer.senders.video!.replaceTrack = () => Promise.reject(new Error())

    await sender.setPaused(true)

    expect(getState()).toMatchObject({ phase: 'ended', outcome: 'error' })
  })
})

describe('changing the source', () => {
  test('sends the new capture and releases the old one', async () => {
    const { sender, device, startPresenting } = createTestSender()
    await startPresenting()

    await sender.changeSource()

    expect(device.captures.map((capture) => capture.isReleased)).toEqual([true, false])
    expect(device.peer.senders.video?.track).toBe(device.capture.videoTrack)
  })

  test('keeps presenting when the picker is dismissed', async () => {
    const { sender, device, getState, startPresenting } = createTestSender()
    await startPresenting()
    device.showPicker = () => Promise.reject(new SenderError('capture_denied'))

    await sender.changeSource()

    expect(getState().phase).toBe('presenting')
    expect(device.capture.isReleased).toBe(false)
  })

  test('to one that has sound clears the warning', async () => {
    const { sender, device, preferencesStore, getState, startPresenting } = createTestSender()
    preferencesStore.setState({ isSoundShared: true })
    await startPresenting()
    expect(getState()).toMatchObject({ presentation: { soundStatus: 'missing' } })
    device.showPicker = async (capture) => void (capture.audioTrack = {})

    await sender.changeSource()

    expect(getState()).toMatchObject({ presentation: { soundStatus: 'shared' } })
    expect(device.peer.senders.audio?.track).toBe(device.capture.audioTrack)
  })
})

describe('the content mode', () => {
  test('applies to a running session', async () => {
    const { sender, device, startPresenting } = createTestSender()
    await startPresenting()

    await sender.setContentMode('video')

    const { contentHint, degradationPreference } = ENCODER_SETTINGS.video
    expect(device.capture.videoTrack.contentHint).toBe(contentHint)
    expect(device.peer.senders.video?.parameters).toMatchObject({ degradationPreference })
  })

  test('is left alone on a device that does not support it', async () => {
    const { device, startPresenting } = createTestSender()
    device.supportsContentMode = false

    await startPresenting()

    expect(device.peer.senders.video?.parameters).toEqual({ encodings: [{}] })
  })
})

test('a takeover request is answered once, by its ID', async () => {
  const { sender, device, startPresenting } = createTestSender()
  await startPresenting()
  const takeoverPrompt = { promptId: 'prompt', senderName: 'iPad', remainingMs: 15_000 }
  device.peer.receiveStatus({ takeoverPrompt })

  sender.answerTakeover(true)
  sender.answerTakeover(false)

  expect(device.peer.sentMessages).toEqual([
    { type: 'takeover_answer', promptId: 'prompt', isAccepted: true },
  ])
})

test('a display is remembered with its LAN address once it shows the picture', async () => {
  const { sender, device, preferencesStore } = createTestSender()
  await sender.start(TARGET, '4827')
  expect(preferencesStore.getState().recentDisplays).toEqual([])

  device.peer.receiveStatus({ lanUrl: LAN_URL })

  expect(preferencesStore.getState().recentDisplays).toEqual([{ ...TARGET, lanUrl: LAN_URL }])
})
