import { parse, parsePayloads, write, type MediaDescription } from 'sdp-transform'
import { parseIceFragment } from './iceFragment'
import {
  MAX_BITRATE_KBPS,
  OPUS_PARAMETERS,
  START_BITRATE_KBPS,
  VIDEO_CODEC_PREFERENCE,
} from './tuning'

// sdp-transform's patterns backtrack, so their cost grows faster than the length of a line.
const MAX_LINE_LENGTH = 1024
const BITRATE_PARAMETERS = {
  'x-google-start-bitrate': START_BITRATE_KBPS,
  'x-google-max-bitrate': MAX_BITRATE_KBPS,
}

export interface SdpProblem {
  code: 'invalid_sdp' | 'unsupported_offer'
  message: string
}

/** Checks the text of a description or fragment before any parser reads it. */
export function findSdpTextProblem(sdp: string): SdpProblem | null {
  if (sdp.split('\n').every((line) => line.length <= MAX_LINE_LENGTH)) return null
  return { code: 'invalid_sdp', message: `An SDP line exceeds ${MAX_LINE_LENGTH} characters.` }
}

/** Checks an offer against RFC 9725, sections 4.2 and 4.4, and requires one video track. */
export function findOfferProblem(sdp: string): SdpProblem | null {
  const textProblem = findSdpTextProblem(sdp)
  if (textProblem) return textProblem
  const offer = parse(sdp)
  const hasFingerprint = Boolean(offer.fingerprint ?? offer.media[0]?.fingerprint)
  if (!sdp.startsWith('v=0') || !hasFingerprint || !parseIceFragment(sdp)) {
    const message = 'The body must be an SDP offer with mid, ice-ufrag, ice-pwd and fingerprint.'
    return { code: 'invalid_sdp', message }
  }
  const types = offer.media.map((media) => media.type)
  const hasOnlyKnownTypes = types.every((type) => ['video', 'audio', 'application'].includes(type))
  if (!types.includes('video') || !hasOnlyKnownTypes || new Set(types).size < types.length) {
    const message = 'The offer must have one video section, and at most one each of audio and data.'
    return { code: 'unsupported_offer', message }
  }
  const directions = offer.media.map((media) => media.direction ?? offer.direction)
  if (directions.includes('recvonly') || directions.includes('inactive')) {
    return { code: 'unsupported_offer', message: 'Each direction must be sendonly or sendrecv.' }
  }
  return null
}

export function hasDataChannel(sdp: string): boolean {
  return parse(sdp).media.some((media) => media.type === 'application')
}

/** Returns a valid offer in the form that the display passes to `setRemoteDescription`. */
export function prepareOffer(sdp: string): string {
  const offer = parse(sdp)
  offer.media.forEach(declareGroupedSources)
  return write(offer)
}

/** Returns the display's local answer in the form that is sent to the sender. */
export function prepareAnswer(sdp: string): string {
  const answer = parse(sdp)
  for (const media of answer.media) {
    if (media.type === 'video') sortCodecs(media)
    sortCandidates(media)
    // The bundle has one bandwidth estimator, which takes its limits from the last section set.
    for (const { payload, codec } of media.rtp) {
      if (codec === 'opus') addParameters(media, payload, OPUS_PARAMETERS)
      if (codec === 'opus' || VIDEO_CODEC_PREFERENCE.includes(codec)) {
        addParameters(media, payload, BITRATE_PARAMETERS)
      }
    }
    if (media.rtcpMux) media.invalid = [...(media.invalid ?? []), { value: 'rtcp-mux-only' }]
  }
  return write(answer)
}

/** Reports whether WebRTC rejected a media section, for example for want of a common codec. */
export function hasRejectedSection(answerSdp: string): boolean {
  return parse(answerSdp).media.some((media) => media.port === 0 && !media.bundleOnly)
}

// ffmpeg names its RTX source in a=ssrc-group only, and libwebrtc rejects such an offer.
function declareGroupedSources(media: MediaDescription): void {
  const sources = media.ssrcs ?? []
  const retransmissionGroup = media.ssrcGroups?.find((group) => group.semantics === 'FID')
  const [primaryId, retransmissionId] = parsePayloads(retransmissionGroup?.ssrcs ?? '')
  if (!retransmissionId || sources.some((source) => source.id === retransmissionId)) return
  const primarySources = sources.filter((source) => source.id === primaryId)
  media.ssrcs = [...sources, ...primarySources.map((line) => ({ ...line, id: retransmissionId }))]
}

function sortCodecs(media: MediaDescription): void {
  const getRank = (payload: number): number => {
    const codec = media.rtp.find((entry) => entry.payload === payload)?.codec ?? ''
    const index = VIDEO_CODEC_PREFERENCE.indexOf(codec)
    return index === -1 ? VIDEO_CODEC_PREFERENCE.length : index
  }
  const payloads = parsePayloads(media.payloads ?? '')
  media.payloads = payloads.sort((first, second) => getRank(first) - getRank(second)).join(' ')
}

// ffmpeg tries only the first candidate, so that must be the one most likely to be reachable.
function sortCandidates({ candidates }: MediaDescription): void {
  const getRank = ({ transport, type, ip }: NonNullable<typeof candidates>[number]): number =>
    transport === 'udp' && type === 'host' && /^(?!127\.)[\d.]+$/.test(ip) ? 0 : 1
  candidates?.sort((first, second) => getRank(first) - getRank(second))
}

function addParameters(
  media: MediaDescription,
  payload: number,
  parameters: Record<string, number>,
): void {
  const config = Object.entries(parameters)
    .map(([name, value]) => `${name}=${value}`)
    .join(';')
  const format = media.fmtp.find((entry) => entry.payload === payload)
  if (format) format.config += `;${config}`
  else media.fmtp.push({ payload, config })
}
