import { webRtcModule } from '../../test/fakeWebRtcModule'
import { Platform } from 'react-native'
import { mediaDevices } from 'react-native-webrtc'
import { createOutboundPeer } from '../../../packages/mirror-protocol/src/sender/outboundPeer'
import { wrapNativeStream } from './nativeCapture'
import { createNativeSenderDevice } from './nativeSenderDevice'

jest.mock('expo-device', () => ({ modelName: 'Pixel 9' }))

beforeEach(() => jest.clearAllMocks())

test('the device is named by its model and platform', () => {
  expect(createNativeSenderDevice()).toMatchObject({
    defaultName: 'Pixel 9',
    platform: Platform.OS,
  })
})

test("the sending client offers and attaches a screen through the library's peer", async () => {
  const capture = wrapNativeStream(await mediaDevices.getDisplayMedia({}))

  const peer = await createOutboundPeer(createNativeSenderDevice(), false)
  await peer.sendCapture(capture, 'text')
  await peer.sendCapture(null, 'text')

  expect(peer.offerSdp).toBe('v=0')
  expect(webRtcModule.senderReplaceTrack.mock.calls.map((call) => call[2])).toEqual([
    'screen',
    null,
  ])
  expect(webRtcModule.senderSetParameters).not.toHaveBeenCalled()
})

test('a phone offers only VP8', async () => {
  await createOutboundPeer(createNativeSenderDevice(), false)

  const preferences = webRtcModule.transceiverSetCodecPreferences.mock.calls.map((call) => call[2])
  expect(preferences).toEqual([[{ mimeType: 'video/VP8' }, { mimeType: 'video/rtx' }]])
})
