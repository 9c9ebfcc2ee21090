import type { DisplayMessage, DisplayStatusMessage } from '../../channelMessages'
import type { CaptureRequest, ScreenCapture, SenderDevice } from '../device'

export function createSdp(usernameFragment: string): string {
  return [
    'v=0',
    'm=video 9 UDP/TLS/RTP/SAVPF 96',
    'a=mid:0',
    `a=ice-ufrag:${usernameFragment}`,
    `a=ice-pwd:${usernameFragment}-password`,
    '',
  ].join('\r\n')
}

class FakeRtpSender {
  track: unknown = null
  parameters = { encodings: [{}] }
  getParameters = () => this.parameters
  setParameters = async (parameters: FakeRtpSender['parameters']) => {
    this.parameters = parameters
  }
  replaceTrack = async (track: unknown) => {
    this.track = track
  }
}

/** Records what the sending client does, and lets a test play the network and the display. */
export class FakePeerConnection {
  connectionState = 'new'
  /** The names of the negotiation methods, in the order of their calls. */
  calls: string[] = []
  configuration: RTCConfiguration = {}
  remoteSdp = ''
  senders: Record<string, FakeRtpSender> = {}
  statistics = new Map<string, object>()
  sentMessages: unknown[] = []
  onconnectionstatechange?: () => void
  onicecandidate?: (event: { candidate: { candidate: string } }) => void
  channel = {
    readyState: 'open',
    send: (data: string) => this.sentMessages.push(JSON.parse(data)),
    onmessage: (_event: { data: string }) => {},
    onclose: () => {},
  }

  addTransceiver = (kind: string) => ({ sender: (this.senders[kind] = new FakeRtpSender()) })
  createDataChannel = () => this.channel
  createOffer = async (options?: RTCOfferOptions) => ({
    sdp: createSdp(options?.iceRestart ? 'restarted' : 'sender'),
  })
  getStats = async () => this.statistics

  setConfiguration(configuration: RTCConfiguration) {
    this.calls.push('setConfiguration')
    this.configuration = configuration
  }

  async setLocalDescription() {
    this.calls.push('setLocalDescription')
  }

  async setRemoteDescription({ sdp }: { sdp: string }) {
    this.calls.push('setRemoteDescription')
    if (!sdp.startsWith('v=0')) throw new Error('The description is not SDP.')
    this.remoteSdp = sdp
  }

  close() {
    this.connectionState = 'closed'
  }

  changeState(connectionState: RTCPeerConnectionState) {
    this.connectionState = connectionState
    this.onconnectionstatechange?.()
  }

  receiveMessage(message: DisplayMessage) {
    this.channel.onmessage({ data: JSON.stringify(message) })
  }

  receiveStatus(changes: Partial<DisplayStatusMessage> = {}) {
    this.receiveMessage({
      type: 'display_status',
      isOnScreen: true,
      code: '4827',
      lanUrl: null,
      isCoveredByAlert: false,
      takeoverPrompt: null,
      ...changes,
    })
  }
}

export class FakeCapture {
  isReleased = false
  videoTrack = { onended: null as (() => void) | null, contentHint: '' }
  audioTrack: object | null = null
  release = () => {
    this.isReleased = true
  }
}

export class FakeDevice implements SenderDevice {
  platform: SenderDevice['platform'] = 'macos'
  defaultName = 'Mac'
  supportsContentMode = true
  peers: FakePeerConnection[] = []
  captures: FakeCapture[] = []
  /** Stands for the system's picker: reject to deny, or stay pending to keep it open. */
  showPicker = async (_capture: FakeCapture) => {}

  get peer() {
    return this.peers.at(-1)!
  }

  get capture() {
    return this.captures.at(-1)!
  }

  async captureScreen(_request: CaptureRequest) {
    const capture = new FakeCapture()
    await this.showPicker(capture)
    this.captures.push(capture)
    return capture as unknown as ScreenCapture
  }

  createPeerConnection() {
    this.peers.push(new FakePeerConnection())
    return this.peer as unknown as RTCPeerConnection
  }
}
