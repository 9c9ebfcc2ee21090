import { getOutcome, SenderError, type Outcome } from './outcome'
import type { DisplayTarget } from './state'
import { postOffer, probeEndpoint, type OfferRequest, type WhipResource } from './whipClient'

/** A POST that is open for this long, on a route that works, is held by a prompt. */
const HOLD_DELAY_MS = 1500
const SERVER_PROBE_TIMEOUT_MS = 2500
/** Long enough to answer the browser's prompt for local network access. */
const LAN_PROBE_TIMEOUT_MS = 10_000
const LAN_FALLBACK_OUTCOMES: Outcome[] = ['server_unreachable', 'display_offline']

export type OfferSender = (request: OfferRequest) => Promise<WhipResource>

/**
 * Returns a function that posts an offer to the server, and over the LAN if that fails.
 *
 * A prompt can hold a POST for 15 s, so a timeout cannot tell a dead uplink from a slow answer. A
 * probe can: it starts now, while the presenter is still choosing what to share, and the POST
 * never waits for it.
 */
export function createOfferSender(
  target: DisplayTarget,
  signal: AbortSignal,
  onHeld: () => void,
): OfferSender {
  const { connectionName, serverUrl, lanUrl } = target
  const serverController = new AbortController()
  signal.addEventListener('abort', () => serverController.abort())

  let lanProbe: Promise<boolean> | undefined
  const probeLan = async (): Promise<boolean> => {
    if (!lanUrl || signal.aborted) return false
    return (lanProbe ??= probeEndpoint(lanUrl, connectionName, LAN_PROBE_TIMEOUT_MS))
  }

  if (serverUrl && lanUrl) {
    void probeEndpoint(serverUrl, connectionName, SERVER_PROBE_TIMEOUT_MS).then(
      async (isServerReachable) => {
        if (!isServerReachable && (await probeLan())) serverController.abort()
      },
    )
  }

  async function postToOrigin(
    origin: string,
    request: OfferRequest,
    requestSignal: AbortSignal,
  ): Promise<WhipResource> {
    let isPending = true
    const holdTimer = setTimeout(async () => {
      const isReachable = await probeEndpoint(origin, connectionName, SERVER_PROBE_TIMEOUT_MS)
      if (isReachable && isPending) onHeld()
    }, HOLD_DELAY_MS)
    try {
      return await postOffer(origin, request, requestSignal)
    } finally {
      isPending = false
      clearTimeout(holdTimer)
    }
  }

  return async (request) => {
    try {
      if (!serverUrl) throw new SenderError('display_offline')
      return await postToOrigin(serverUrl, request, serverController.signal)
    } catch (error) {
      const canFallBack = LAN_FALLBACK_OUTCOMES.includes(getOutcome(error)) && (await probeLan())
      if (!canFallBack || !lanUrl) throw error
      return postToOrigin(lanUrl, request, signal)
    }
  }
}
