import { webRtcModule } from '../../test/fakeWebRtcModule'
import { DeviceEventEmitter, Dimensions } from 'react-native'
import { captureAndroidScreen } from './captureAndroidScreen'

const mockHeadlessTask = { startTask: jest.fn(async () => 7), finishTask: jest.fn(async () => {}) }
jest.mock('../../modules/headless-task', () => ({ getHeadlessTaskModule: () => mockHeadlessTask }))

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
})
afterEach(() => jest.clearAllTimers())

test('the whole screen is captured, at 1920 pixels on its long edge at most', async () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 400, height: 960, scale: 4, fontScale: 1 })

  await captureAndroidScreen()

  expect(webRtcModule.getDisplayMedia).toHaveBeenCalledWith({
    android: { createConfigForDefaultDisplay: true, resolutionScale: 0.5 },
  })
})

test('releasing the capture disposes of the native track, which stops the service', async () => {
  const capture = await captureAndroidScreen()

  capture.release()

  expect(webRtcModule.mediaStreamTrackRelease).toHaveBeenCalledWith('screen')
})

test('a headless task keeps timers running until the session has closed its connection', async () => {
  const capture = await captureAndroidScreen()
  expect(mockHeadlessTask.startTask).toHaveBeenCalledTimes(1)

  capture.release()

  await jest.advanceTimersByTimeAsync(1000)
  expect(mockHeadlessTask.finishTask).not.toHaveBeenCalled()
  await jest.runAllTimersAsync()
  expect(mockHeadlessTask.finishTask).toHaveBeenCalledWith(7)
})

test("the system's stop control ends the track", async () => {
  const { videoTrack } = await captureAndroidScreen()
  videoTrack.onended = jest.fn()

  DeviceEventEmitter.emit('mediaStreamTrackEnded', { trackId: 'screen' })

  expect(videoTrack.onended).toHaveBeenCalledTimes(1)
})

test.each([
  ['NotAllowedError', 'capture_denied'],
  ['AbortError', 'capture_failed'],
])('a native %s is %s', async (message, outcome) => {
  webRtcModule.getDisplayMedia.mockRejectedValueOnce(new Error(message))

  await expect(captureAndroidScreen()).rejects.toMatchObject({ outcome })
  expect(mockHeadlessTask.startTask).not.toHaveBeenCalled()
})
