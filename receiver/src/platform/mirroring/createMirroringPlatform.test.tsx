import NetInfo from '@react-native-community/netinfo'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Buffer } from 'buffer'
import { DeviceEventEmitter, NativeModules } from 'react-native'
import { createFakeClock } from '../../../test/fakeClock'
import { FAKE_ANSWER } from '../../../test/mirroring/fakeMirrorReceiver'
import { createDescription } from '../../../test/mirroring/mirroringHarness'
import type { MirroringPlatform, TcpConnection } from './mirroringPlatform'

const mockNativeModule = {
  setWifiLockHeld: jest.fn(),
  startAdvertising: jest.fn(),
  stopAdvertising: jest.fn(),
}
jest.mock('../../../modules/mirror-receiver/native', () => ({
  getNativeModule: () => mockNativeModule,
}))
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }))

/** Only the native side of each library is mocked, so their JavaScript runs as it does on a TV. */
function createNativeMock(): Record<string, jest.Mock> {
  const functions: Record<string, jest.Mock> = {}
  return new Proxy(functions, { get: (_, name: string) => (functions[name] ??= jest.fn()) })
}

// react-native-webrtc logs every call, through a reference that it takes on import.
jest.spyOn(console, 'log').mockImplementation()
const webRtcModule = createNativeMock()
const tcpModule = createNativeMock()
Object.assign(NativeModules, { WebRTCModule: webRtcModule, TcpSockets: tcpModule })
const platform: MirroringPlatform = jest
  .requireActual('./createMirroringPlatform')
  .createMirroringPlatform()

function describeTransceiver(kind: string, transceiverOrder: number): object {
  const rtpParameters = { codecs: [], encodings: [], headerExtensions: [], rtcp: {} }
  const track = { id: `${kind}-track`, kind, remote: true, enabled: true, peerConnectionId: 0 }
  return {
    transceiverOrder,
    transceiver: {
      peerConnectionId: 0,
      sender: { id: `${kind}-sender`, rtpParameters },
      receiver: { id: `${kind}-receiver`, track, rtpParameters },
    },
  }
}

function startListener() {
  const handlers = { onListening: jest.fn(), onConnection: jest.fn(), onError: jest.fn() }
  const close = platform.localNetwork.listen(47_204, handlers)
  const [id, options] = tcpModule.listen?.mock.lastCall ?? []
  const connection = { localAddress: '0.0.0.0', localPort: 47_204, remoteAddress: '10.0.0.9' }
  DeviceEventEmitter.emit('listening', { id, connection })

  function acceptSocket(socketId: number): TcpConnection {
    DeviceEventEmitter.emit('connection', { id, info: { id: socketId, connection } })
    return handlers.onConnection.mock.lastCall[0]
  }
  return { id, options, handlers, close, acceptSocket }
}

afterEach(() => jest.clearAllMocks())

it('drives react-native-webrtc from an offer to a closed connection', async () => {
  const sdpInfo = { type: 'answer', sdp: FAKE_ANSWER }
  const newTransceivers = ['video', 'audio'].map(describeTransceiver)
  const result = { sdpInfo, newTransceivers, transceiversInfo: [] }
  webRtcModule.peerConnectionInit?.mockReturnValue(true)
  webRtcModule.peerConnectionSetRemoteDescription?.mockResolvedValue(result)
  webRtcModule.peerConnectionSetLocalDescription?.mockResolvedValue(result)
  webRtcModule.peerConnectionGetStats?.mockResolvedValue(
    JSON.stringify([['video', { type: 'inbound-rtp', framesDecoded: 1 }]]),
  )
  webRtcModule.createDataChannel?.mockReturnValue({ reactTag: 'control', id: 0 })
  const clock = createFakeClock()
  const receiver = platform.createReceiver(clock)
  const onSession = jest.fn()
  receiver.onSession(onSession)
  receiver.start()

  const iceServers = [{ urls: 'turn:turn.example.edu', username: 'name', credential: 'secret' }]
  const sender = { name: 'Lectern PC', platform: 'windows' } as const
  const answer = receiver.openSession({
    sessionId: 'id',
    sender,
    sdp: createDescription(),
    iceServers,
  })
  await clock.advance(0)
  DeviceEventEmitter.emit('peerConnectionIceGatheringChanged', {
    pcId: 0,
    iceGatheringState: 'complete',
    sdp: sdpInfo,
  })
  expect(await answer).toContain('a=recvonly')
  expect(iceServers[0]?.urls).toBe('turn:turn.example.edu')
  expect(webRtcModule.mediaStreamAddTrack?.mock.calls).toEqual([
    [expect.anything(), 0, 'video-track'],
  ])
  expect(webRtcModule.mediaStreamTrackSetEnabled).toHaveBeenLastCalledWith(0, 'audio-track', false)
  expect(mockNativeModule.setWifiLockHeld).toHaveBeenLastCalledWith(true)

  await clock.advance(1000)
  expect(onSession).toHaveBeenCalledWith('Lectern PC', 'windows', 'id')

  receiver.stop()
  expect(webRtcModule.mediaStreamRelease).toHaveBeenCalled()
  expect(webRtcModule.mediaStreamTrackRelease).not.toHaveBeenCalled()
  expect(webRtcModule.peerConnectionClose).toHaveBeenCalledWith(0)
  expect(mockNativeModule.setWifiLockHeld).toHaveBeenLastCalledWith(false)
})

it('draws the stream to fit, behind the window, and reports its first frame', () => {
  const onFrame = jest.fn()
  render(<platform.StreamView streamUrl="stream-tag" isMuted={false} onFrame={onFrame} />)
  const surface = screen.getByTestId('stream-surface')
  expect(surface.props).toMatchObject({
    streamURL: 'stream-tag',
    objectFit: 'contain',
    zOrder: 0,
  })
  fireEvent(surface, 'dimensionsChange')
  expect(onFrame).toHaveBeenCalled()
})

it('passes bytes both ways through react-native-tcp-socket', () => {
  const { options, handlers, acceptSocket } = startListener()
  expect(options).toEqual({ port: 47_204, host: '0.0.0.0' })
  expect(handlers.onListening).toHaveBeenCalledWith(47_204)
  const connection = acceptSocket(-1)
  const onData = jest.fn()
  connection.onData(onData)
  DeviceEventEmitter.emit('data', { id: -1, data: Buffer.from('GET').toString('base64') })
  expect(String(onData.mock.lastCall[0])).toBe('GET')
  connection.end('é')
  expect(tcpModule.write).toHaveBeenCalledWith(-1, Buffer.from('é').toString('base64'), 0)
})

it('does not write to a socket that the peer has closed', () => {
  const connection = startListener().acceptSocket(-2)
  DeviceEventEmitter.emit('end', { id: -2 })
  connection.end('late response')
  expect(tcpModule.write).not.toHaveBeenCalled()
})

it('does not close a failed server a second time', () => {
  const { id, handlers, close } = startListener()
  DeviceEventEmitter.emit('error', { id, error: 'accept failed' })
  close()
  expect(handlers.onError).toHaveBeenCalled()
  expect(tcpModule.close).toHaveBeenCalledTimes(1)
})

it.each([
  [{ ipAddress: '10.0.4.7' }, '10.0.4.7'],
  [{ ipAddress: '0.0.0.0' }, null],
  [{ ipAddress: 'fe80::1' }, null],
  [null, null],
])('reports the network details %j as the address %j', (details, expectedAddress) => {
  const listener = jest.fn()
  platform.localNetwork.onAddressChange(listener)
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]
  emitState?.({ details } as Parameters<NonNullable<typeof emitState>>[0])
  expect(listener).toHaveBeenCalledWith(expectedAddress)
})

it('starts and stops the DNS-SD advertisement', () => {
  const attributes = { name: 'Room 204' }
  platform.localNetwork.setAdvertisement({
    instanceName: 'Room',
    type: '_t._tcp',
    port: 1,
    attributes,
  })
  platform.localNetwork.setAdvertisement(null)
  expect(mockNativeModule.startAdvertising).toHaveBeenCalledWith('Room', '_t._tcp', 1, attributes)
  expect(mockNativeModule.stopAdvertising).toHaveBeenCalled()
})
