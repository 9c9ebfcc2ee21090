import { NativeModules } from 'react-native'

// Import this before react-native-webrtc: the library's own JavaScript then runs in the test, and
// only its native module is fake.
export const webRtcModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getDisplayMedia: jest.fn(async (_constraints: unknown) => ({
    streamId: 'stream',
    track: { id: 'screen', kind: 'video', enabled: true, readyState: 'live', remote: false },
  })),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRelease: jest.fn(),
  senderGetCapabilities: () => ({
    codecs: ['H264', 'VP8', 'VP9', 'rtx'].map((name) => ({ mimeType: `video/${name}` })),
  }),
  peerConnectionInit: jest.fn(() => true),
  peerConnectionAddTransceiver: () => ({
    transceiverOrder: 0,
    transceiver: {
      sender: { id: 'sender', rtpParameters: createRtpParameters() },
      receiver: { id: 'receiver', rtpParameters: createRtpParameters() },
    },
  }),
  transceiverSetCodecPreferences: jest.fn(),
  createDataChannel: () => ({ reactTag: 'channel', id: 0, readyState: 'connecting' }),
  peerConnectionCreateOffer: async () => ({
    sdpInfo: { type: 'offer', sdp: 'v=0' },
    transceiversInfo: [],
  }),
  senderReplaceTrack: jest.fn(),
  senderSetParameters: jest.fn(),
}

function createRtpParameters() {
  return { codecs: [], encodings: [], headerExtensions: [], rtcp: {} }
}

NativeModules.WebRTCModule = webRtcModule

// The library turns its debug log on when it is imported.
jest.spyOn(console, 'log').mockImplementation(() => {})
