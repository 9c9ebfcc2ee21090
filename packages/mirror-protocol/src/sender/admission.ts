import type { CaptureSlot } from './captureSlot'
import type { SenderDevice } from './device'
import { createOfferSender } from './offerRoute'
import { createOutboundPeer, type OutboundPeer } from './outboundPeer'
import type { Preferences } from './preferences'
import type { DisplayTarget, ProgressPhase } from './state'
import { deleteResource, type WhipResource } from './whipClient'

export interface AdmissionRequest {
  device: SenderDevice
  captureSlot: CaptureSlot
  preferences: Preferences
  target: DisplayTarget
  code: string
  challengeToken?: string
  signal: AbortSignal
  onProgress(phase: ProgressPhase): void
}

/**
 * Captures the screen and posts the offer. The picker opens synchronously, as browsers require of
 * a click, and the peer connection and its offer are prepared while it is open.
 */
export async function requestAdmission(
  request: AdmissionRequest,
): Promise<{ peer: OutboundPeer; resource: WhipResource }> {
  const { device, captureSlot, target, code, challengeToken, signal, onProgress } = request
  const { isSoundShared, contentMode, senderName } = request.preferences
  const heldCapture = captureSlot.getCapture()
  if (!heldCapture) onProgress('capturing')
  const pendingCapture =
    heldCapture ?? captureSlot.replaceCapture({ isSoundShared, contentMode, signal })
  const pendingPeer = createOutboundPeer(device, isSoundShared)
  let wasHeld = false
  const sendOffer = createOfferSender(target, signal, () => {
    wasHeld = true
    onProgress('waiting')
  })

  try {
    const [capture, peer] = await Promise.all([pendingCapture, pendingPeer])
    const pendingResource = sendOffer({
      connectionName: target.connectionName,
      code,
      challengeToken,
      senderName: senderName.trim() || device.defaultName,
      senderPlatform: device.platform,
      sdp: peer.offerSdp,
    })
    onProgress('connecting')
    const [resource] = await Promise.all([pendingResource, peer.sendCapture(capture, contentMode)])
    if (signal.aborted) {
      deleteResource(resource.url)
      throw new Error('The admission request was aborted.')
    }
    if (wasHeld) onProgress('connecting')
    return { peer, resource }
  } catch (error) {
    pendingPeer.then((peer) => peer.connection.close()).catch(() => undefined)
    throw error
  }
}
