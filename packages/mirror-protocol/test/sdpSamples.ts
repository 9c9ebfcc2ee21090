const FINGERPRINT = Array.from({ length: 32 }, () => 'AB').join(':')

export const HOST_CANDIDATE = 'candidate:1 1 udp 2122260223 192.168.1.20 50000 typ host'

export interface DescriptionOptions {
  sections?: ('video' | 'audio' | 'application')[]
  direction?: string
  usernameFragment?: string
}

const SECTION_LINES = {
  video: [
    'm=video 9 UDP/TLS/RTP/SAVPF 98 97 102 96',
    'a=rtcp-mux',
    'a=rtpmap:98 VP9/90000',
    'a=rtpmap:97 rtx/90000',
    'a=fmtp:97 apt=96',
    'a=rtpmap:102 H264/90000',
    'a=fmtp:102 packetization-mode=1;profile-level-id=42e01f',
    'a=rtpmap:96 VP8/90000',
  ],
  audio: [
    'm=audio 9 UDP/TLS/RTP/SAVPF 111',
    'a=rtcp-mux',
    'a=rtpmap:111 opus/48000/2',
    'a=fmtp:111 minptime=10',
  ],
  application: ['m=application 9 UDP/DTLS/SCTP webrtc-datachannel', 'a=sctp-port:5000'],
}

/** Builds a minimal bundled description: an offer by default, an answer with `recvonly`. */
export function createDescription({
  sections = ['video', 'audio', 'application'],
  direction = 'sendonly',
  usernameFragment = 'Send',
}: DescriptionOptions = {}): string {
  return [
    'v=0',
    'o=- 4611731400430051336 2 IN IP4 127.0.0.1',
    's=-',
    't=0 0',
    `a=group:BUNDLE ${sections.map((_, index) => index).join(' ')}`,
    ...sections.flatMap((section, index) => [
      ...SECTION_LINES[section],
      `a=mid:${index}`,
      `a=ice-ufrag:${usernameFragment}`,
      `a=ice-pwd:${usernameFragment}0123456789abcdefghij`,
      `a=fingerprint:sha-256 ${FINGERPRINT}`,
      ...(section === 'application' ? [] : [`a=${direction}`]),
    ]),
    '',
  ].join('\r\n')
}
