import type {
  DataChannel,
  MediaTrack,
  PeerConfiguration,
  PeerConnection,
  StatsEntry,
  WebRtcPlatform,
} from '../../modules/mirror-receiver'
import { FAKE_ANSWER } from './fakeMirrorReceiver'

export class FakeDataChannel implements DataChannel {
  readyState = 'connecting'
  onopen: (() => void) | null = null
  onmessage: ((event: { data: unknown }) => void) | null = null
  readonly sentMessages: string[] = []

  send(data: string): void {
    if (this.readyState !== 'open') throw new Error('The channel is not open')
    this.sentMessages.push(data)
  }

  open(): void {
    this.readyState = 'open'
    this.onopen?.()
  }
}

export class FakePeerConnection implements PeerConnection {
  onicecandidate: RTCPeerConnection['onicecandidate'] = null
  onconnectionstatechange: (() => void) | null = null
  connectionState = 'new'
  localDescription: { sdp: string } | null = null
  answerSdp = FAKE_ANSWER
  channel: FakeDataChannel | null = null
  stats: StatsEntry[] = []
  isClosed = false
  readonly remoteOffers: string[] = []
  readonly remoteCandidates: string[] = []
  readonly audioTrack: MediaTrack = { kind: 'audio', enabled: true }
  readonly videoTrack: MediaTrack = { kind: 'video', enabled: true }

  constructor(readonly configuration: PeerConfiguration) {}

  async setRemoteDescription({ sdp }: { sdp: string }): Promise<void> {
    this.remoteOffers.push(sdp)
  }

  async setLocalDescription(): Promise<void> {
    this.localDescription = { sdp: this.answerSdp }
  }

  async addIceCandidate({ candidate }: { candidate: string }): Promise<void> {
    if (!candidate.includes(' typ ')) throw new Error('The candidate is malformed')
    this.remoteCandidates.push(candidate)
  }

  createDataChannel(): FakeDataChannel {
    this.channel = new FakeDataChannel()
    return this.channel
  }

  getReceivers(): { track: MediaTrack }[] {
    return [{ track: this.videoTrack }, { track: this.audioTrack }]
  }

  async getStats(): Promise<StatsEntry[]> {
    return this.stats
  }

  close(): void {
    this.isClosed = true
  }

  /** Gathers one local candidate, or completes gathering when given null. */
  gatherCandidate(candidate: string | null): void {
    if (candidate)
      this.localDescription = { sdp: `${this.localDescription?.sdp}a=${candidate}\r\n` }
    const listener = this.onicecandidate as ((event: object) => void) | null
    listener?.({ candidate: candidate && { candidate } })
  }
}

export interface FakeWebRtc extends WebRtcPlatform {
  connections: FakePeerConnection[]
  openStreamCount: number
  isWifiLockHeld: boolean
}

export function createFakeWebRtc(): FakeWebRtc {
  const webRtc: FakeWebRtc = {
    connections: [],
    openStreamCount: 0,
    isWifiLockHeld: false,
    createPeerConnection(configuration) {
      const connection = new FakePeerConnection(configuration)
      webRtc.connections.push(connection)
      return connection
    },
    createStream() {
      webRtc.openStreamCount += 1
      return { url: 'stream-url', release: () => void (webRtc.openStreamCount -= 1) }
    },
    setWifiLockHeld(isHeld) {
      webRtc.isWifiLockHeld = isHeld
    },
  }
  return webRtc
}
