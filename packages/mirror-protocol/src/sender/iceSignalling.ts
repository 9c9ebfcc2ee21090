import {
  applyIceRestart,
  parseIceFragment,
  writeIceFragment,
  type IceFragment,
} from '../iceFragment'
import type { OutboundPeer } from './outboundPeer'
import { patchResource, type WhipResource } from './whipClient'

export interface IceSignalling {
  /** Moves the session to the current network. On failure the old ICE session is untouched. */
  restartIce(): Promise<void>
}

/** Trickles the peer's candidates by PATCH: one request at a time, each with all that are new. */
export function startIceSignalling(peer: OutboundPeer, resource: WhipResource): IceSignalling {
  const { connection } = peer
  let localFragment = requireIceFragment(peer.offerSdp)
  let entityTag = resource.entityTag
  let isPatching = false
  const pendingCandidates: string[] = []

  async function flushCandidates(): Promise<void> {
    if (isPatching) return
    isPatching = true
    while (pendingCandidates.length > 0 && connection.connectionState !== 'closed') {
      const body = writeIceFragment({ ...localFragment, candidates: pendingCandidates.splice(0) })
      // The answer holds all of the display's candidates, so ICE can succeed without these.
      await patchResource(resource.url, entityTag, body).catch(() => undefined)
    }
    isPatching = false
  }

  connection.onicecandidate = ({ candidate }) => {
    if (!candidate?.candidate) return
    pendingCandidates.push(candidate.candidate)
    void flushCandidates()
  }

  return {
    async restartIce() {
      const { sdp = '' } = await connection.createOffer({ iceRestart: true })
      const fragment = { ...requireIceFragment(sdp), candidates: [] }
      const reply = await patchResource(resource.url, '*', writeIceFragment(fragment))
      const answerSdp = applyIceRestart(resource.answerSdp, requireIceFragment(reply.fragment))
      localFragment = fragment
      entityTag = reply.entityTag
      pendingCandidates.length = 0
      await connection.setLocalDescription({ type: 'offer', sdp })
      await connection.setRemoteDescription({ type: 'answer', sdp: answerSdp })
    },
  }
}

function requireIceFragment(sdp: string): IceFragment {
  const fragment = parseIceFragment(sdp)
  if (!fragment) throw new Error('The SDP lacks mid, ice-ufrag or ice-pwd.')
  return fragment
}
