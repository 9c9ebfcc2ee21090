import type { WhipRefusal, WhipRequest, WhipResponse } from '@hallbeam/mirror-protocol'
import { createDescription } from '../../../packages/mirror-protocol/test/sdpSamples'
import { createMirroringFeature } from '../../src/mirroring/createMirroringFeature'
import { createSyncResponse, type SyncResponseOverrides } from '../syncResponse'
import { createTestFeatureContext } from '../testFeatureContext'
import { createFakeMirroringPlatform } from './fakeMirroringPlatform'

export {
  createDescription,
  HOST_CANDIDATE,
} from '../../../packages/mirror-protocol/test/sdpSamples'

interface OfferOptions extends Partial<WhipRequest> {
  /** The default is the code on screen. */
  code?: string
}

export type MirroringHarness = ReturnType<typeof startMirroring>

/** Starts the real feature on a fake engine, and sends it requests as the server's relay does. */
export function startMirroring(
  display: SyncResponseOverrides['display'] = {},
  platform = createFakeMirroringPlatform(),
) {
  const context = createTestFeatureContext({ response: createSyncResponse({ display }) })
  const feature = createMirroringFeature(context, platform)
  let requestCount = 0
  feature.start()

  function sendRequest(overrides: Partial<WhipRequest>): Promise<WhipResponse> {
    const request: WhipRequest = {
      method: 'POST',
      requestId: `request-${++requestCount}`,
      query: {},
      headers: {},
      body: '',
      isOffSite: false,
      iceServers: [],
      ...overrides,
    }
    return new Promise((respond) =>
      context.notifier.fire({ type: 'whip:request', request, respond }),
    )
  }

  function sendOffer({ code = getCode(), ...overrides }: OfferOptions = {}): Promise<WhipResponse> {
    const headers = { authorization: `Bearer ${code}`, 'content-type': 'application/sdp' }
    return sendRequest({ headers, body: createDescription(), ...overrides })
  }

  function getCode(): string {
    return feature.store.getState().code
  }

  /** Connects a sender and delivers its first frame. Resolves with its session ID. */
  async function startSession(senderName = 'Lectern PC'): Promise<string> {
    const offer = sendOffer({ query: { senderName, senderPlatform: 'windows' } })
    const { prompt } = feature.store.getState()
    if (prompt) feature.answerPrompt(prompt.sessionId, true)
    const sessionId = getSessionId(await offer)
    platform.receiver.emitSession(sessionId)
    return sessionId
  }

  return {
    context,
    feature,
    receiver: platform.receiver,
    localNetwork: platform.localNetwork,
    getState: feature.store.getState,
    getCode,
    getWrongCode: () => (getCode() === '0000' ? '0001' : '0000'),
    sendRequest,
    sendOffer,
    startSession,
  }
}

export function getSessionId(response: WhipResponse): string {
  const sessionId = response.headers.location?.split('/').at(-1)
  if (!sessionId)
    throw new Error(`Expected a Location, received ${response.status} ${response.body}`)
  return sessionId
}

export function getRefusal(response: { body: string }): WhipRefusal['error'] {
  return JSON.parse(response.body).error
}
