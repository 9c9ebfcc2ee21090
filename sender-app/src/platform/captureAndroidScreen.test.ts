import { webRtcModule } from '../../test/fakeWebRtcModule'
import { DeviceEventEmitter, Dimensions } from 'react-native'
import { captureAndroidScreen } from './captureAndroidScreen'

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
})
