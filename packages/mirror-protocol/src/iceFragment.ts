import { parse, write } from 'sdp-transform'

const CANDIDATE_PREFIX = 'a=candidate:'

/** The ICE fields of a session description or of an RFC 8840 fragment. */
export interface IceFragment {
  usernameFragment: string
  password: string
  /** Media identification of the first m= section, whose transport the whole bundle shares. */
  mid: string
  /** Candidate attributes as in `RTCIceCandidate.candidate`: "candidate:...". */
  candidates: string[]
}

/** Accepts a fragment or a whole description. Returns null if a required field is missing. */
export function parseIceFragment(sdp: string): IceFragment | null {
  const description = parse(sdp)
  const [media] = description.media
  const usernameFragment = media?.iceUfrag ?? description.iceUfrag
  const password = media?.icePwd ?? description.icePwd
  if (usernameFragment === undefined || password === undefined || media?.mid === undefined) {
    return null
  }
  const candidates = sdp
    .split(/\r?\n/)
    .filter((line) => line.startsWith(CANDIDATE_PREFIX))
    .map((line) => line.slice('a='.length))
  // sdp-transform returns a number for any value that looks like one.
  return {
    usernameFragment: String(usernameFragment),
    password: String(password),
    mid: String(media.mid),
    candidates: [...new Set(candidates)],
  }
}

/** Writes the body of a PATCH request, or of the reply to an ICE restart. */
export function writeIceFragment(fragment: IceFragment): string {
  return [
    'a=ice-options:trickle',
    // RFC 8840, section 4.4: this pseudo m= line only delimits the section that a=mid names.
    'm=audio 9 RTP/AVP 0',
    `a=mid:${fragment.mid}`,
    `a=ice-ufrag:${fragment.usernameFragment}`,
    `a=ice-pwd:${fragment.password}`,
    ...fragment.candidates.map((candidate) => `a=${candidate}`),
    '',
  ].join('\r\n')
}

/**
 * Returns the remote description `sdp` with the credentials and candidates of an ICE restart,
 * which WHIP signals without a new offer or answer.
 */
export function applyIceRestart(sdp: string, fragment: IceFragment): string {
  const description = parse(sdp)
  const candidates = parse(writeIceFragment(fragment)).media[0]?.candidates
  delete description.iceUfrag
  delete description.icePwd
  description.media.forEach((media, index) => {
    media.iceUfrag = fragment.usernameFragment
    media.icePwd = fragment.password
    media.candidates = index === 0 ? candidates : undefined
    delete media.endOfCandidates
  })
  return write(description)
}
