import { webRtcModule } from '../../test/fakeWebRtcModule'
import { captureIosScreen } from './captureIosScreen'

const mockListeners = new Map<string, () => void>()
const mockBroadcast = {
  showPicker: jest.fn(async () => {}),
  startBackgroundAudio: jest.fn(async () => {}),
  stopBackgroundAudio: jest.fn(async () => {}),
  addListener(eventName: string, listener: () => void) {
    mockListeners.set(eventName, listener)
    return { remove: () => mockListeners.delete(eventName) }
  },
}
jest.mock('../../modules/screen-broadcast', () => ({
  getScreenBroadcastModule: () => mockBroadcast,
}))

async function emitEvent(eventName: string) {
  await jest.advanceTimersByTimeAsync(0)
  mockListeners.get(eventName)()
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
})

test('the socket is opened only after the broadcast has started', async () => {
  const pendingCapture = captureIosScreen(new AbortController().signal)
  await jest.advanceTimersByTimeAsync(0)
  expect(mockBroadcast.showPicker).toHaveBeenCalled()
  expect(webRtcModule.getDisplayMedia).not.toHaveBeenCalled()

  await emitEvent('broadcastStarted')
  await emitEvent('broadcastConnected')

  expect((await pendingCapture).videoTrack.id).toBe('screen')
  expect(mockListeners.size).toBe(0)
})

test('background audio runs for as long as the capture', async () => {
  const pendingCapture = captureIosScreen(new AbortController().signal)
  await emitEvent('broadcastStarted')
  await emitEvent('broadcastConnected')
  const capture = await pendingCapture
  expect(mockBroadcast.startBackgroundAudio).toHaveBeenCalled()
  expect(mockBroadcast.stopBackgroundAudio).not.toHaveBeenCalled()

  capture.release()

  expect(mockBroadcast.stopBackgroundAudio).toHaveBeenCalled()
  expect(webRtcModule.mediaStreamTrackRelease).toHaveBeenCalledWith('screen')
})

test('a broadcast that never starts counts as denied', async () => {
  const pendingError = captureIosScreen(new AbortController().signal).catch((error) => error)

  await jest.runAllTimersAsync()

  expect(await pendingError).toMatchObject({ outcome: 'capture_denied' })
  expect(mockBroadcast.stopBackgroundAudio).toHaveBeenCalled()
})

test('an extension that never connects fails the capture without closing the socket', async () => {
  const pendingError = captureIosScreen(new AbortController().signal).catch((error) => error)
  await emitEvent('broadcastStarted')

  await jest.runAllTimersAsync()

  expect(await pendingError).toMatchObject({ outcome: 'capture_failed' })
  expect(webRtcModule.mediaStreamTrackRelease).not.toHaveBeenCalled()
  expect(mockBroadcast.stopBackgroundAudio).toHaveBeenCalled()
})

test('cancelling stops waiting for the broadcast', async () => {
  const controller = new AbortController()
  const pendingCapture = captureIosScreen(controller.signal)
  await jest.advanceTimersByTimeAsync(0)

  controller.abort()

  await expect(pendingCapture).rejects.toThrow()
  expect(mockListeners.size).toBe(0)
})
