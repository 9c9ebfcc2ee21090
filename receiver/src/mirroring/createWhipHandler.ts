import {
  findOfferProblem,
  findSdpTextProblem,
  formatIceServerLinks,
  getWhipEndpointPath,
  ICE_FRAGMENT_CONTENT_TYPE,
  parseIceFragment,
  SDP_CONTENT_TYPE,
  writeIceFragment,
  type IceFragment,
  type WhipRequest,
  type WhipResponse,
} from '@hallbeam/mirror-protocol'
import type { MirrorReceiver } from '../../modules/mirror-receiver'
import type { Log } from '../root/featureContext'
import type { CodeGate } from './createCodeGate'
import type { SessionController } from './createSessionController'
import { generateToken, type GetRandomBytes } from './randomValues'
import { readSender } from './readSender'
import { createRefusalResponse, type Refusal } from './refusals'

export type WhipHandler = (request: WhipRequest) => Promise<WhipResponse>

interface WhipHandlerDependencies {
  receiver: MirrorReceiver
  controller: SessionController
  codeGate: CodeGate
  log: Log
  getRandomBytes: GetRandomBytes
  getConnectionName(): string
}

interface WhipSession {
  requestId: string
  entityTag: string
  remoteIce: IceFragment | null
}

/** Implements RFC 9725 for both transports, the server's relay and the LAN listener. */
export function createWhipHandler(dependencies: WhipHandlerDependencies): WhipHandler {
  const { receiver, controller, codeGate, log, getRandomBytes } = dependencies
  const sessions = new Map<string, WhipSession>()
  controller.onEffect((effect) => {
    if (effect.type === 'refuse' || effect.type === 'disconnect') sessions.delete(effect.sessionId)
  })

  function generateEntityTag(): string {
    return `"${generateToken(getRandomBytes)}"`
  }

  // The state is checked before the code, so a refused sender learns nothing about the code.
  function findOfferRefusal(request: WhipRequest): Refusal | null {
    return (
      findContentTypeRefusal(request, SDP_CONTENT_TYPE) ??
      controller.findRefusal() ??
      codeGate.verifyAttempt({
        code: /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1],
        challengeToken: request.query.challengeToken,
        isOffSite: request.isOffSite,
      }) ??
      findOfferProblem(request.body)
    )
  }

  async function createSession(request: WhipRequest): Promise<WhipResponse | Refusal> {
    const offerRefusal = findOfferRefusal(request)
    if (offerRefusal) return offerRefusal

    const { requestId, body: sdp, iceServers } = request
    const sessionId = generateToken(getRandomBytes)
    const sender = readSender(request.query)
    const entityTag = generateEntityTag()
    sessions.set(sessionId, { requestId, entityTag, remoteIce: parseIceFragment(sdp) })
    const admissionRefusal = await controller.requestAdmission(sessionId, sender)
    if (admissionRefusal) return admissionRefusal
    if (!sessions.has(sessionId)) return { code: 'session_not_found' }

    try {
      const body = await receiver.openSession({ sessionId, sender, sdp, iceServers })
      const headers: WhipResponse['headers'] = {
        'content-type': SDP_CONTENT_TYPE,
        location: `${getWhipEndpointPath(dependencies.getConnectionName())}/${sessionId}`,
        etag: entityTag,
      }
      if (iceServers.length > 0) headers.link = formatIceServerLinks(iceServers)
      return { status: 201, headers, body }
    } catch (error) {
      log.error('WebRTC did not accept an offer', error)
      controller.dispatch({ type: 'end', sessionId, reason: 'error' })
      return { code: 'unsupported_offer' }
    }
  }

  async function updateSession(
    request: WhipRequest,
    sessionId: string,
    session: WhipSession,
  ): Promise<WhipResponse | Refusal> {
    const refusal =
      findContentTypeRefusal(request, ICE_FRAGMENT_CONTENT_TYPE) ??
      findPreconditionRefusal(request, session.entityTag) ??
      findSdpTextProblem(request.body)
    if (refusal) return refusal
    const fragment = parseIceFragment(request.body)
    if (!fragment) return { code: 'invalid_sdp' }

    const isRestart =
      fragment.usernameFragment !== session.remoteIce?.usernameFragment ||
      fragment.password !== session.remoteIce.password
    try {
      if (!isRestart) {
        await receiver.addCandidates(sessionId, fragment)
        return { status: 204, headers: {}, body: '' }
      }
      const body = writeIceFragment(await receiver.restartIce(sessionId, fragment))
      session.remoteIce = fragment
      session.entityTag = generateEntityTag()
      const etag = session.entityTag
      return { status: 200, headers: { 'content-type': ICE_FRAGMENT_CONTENT_TYPE, etag }, body }
    } catch (error) {
      // RFC 9725, section 4.3.3: the session keeps its current ICE session.
      log.error('WebRTC did not accept an ICE fragment', error)
      return { code: 'invalid_sdp', message: 'WebRTC did not accept the ICE fragment.' }
    }
  }

  function endSession(sessionId: string): WhipResponse {
    controller.dispatch({ type: 'end', sessionId, reason: 'sender_stop' })
    return { status: 200, headers: {}, body: '' }
  }

  async function routeRequest(request: WhipRequest): Promise<WhipResponse | Refusal> {
    if (request.method === 'POST') return createSession(request)
    const entry = [...sessions].find(([sessionId, { requestId }]) =>
      request.method === 'CANCEL'
        ? requestId === request.requestId
        : sessionId === request.sessionId,
    )
    if (!entry) return { code: 'session_not_found' }
    return request.method === 'PATCH' ? updateSession(request, ...entry) : endSession(entry[0])
  }

  return async function handleWhipRequest(request) {
    const result = await routeRequest(request).catch((error: unknown): Refusal => {
      log.error(`Handling a WHIP ${request.method} request failed`, error)
      return { code: 'display_error' }
    })
    return 'code' in result ? createRefusalResponse(result, request.requestId) : result
  }
}

function findContentTypeRefusal({ headers }: WhipRequest, expectedType: string): Refusal | null {
  const mediaType = headers['content-type']?.split(';')[0]?.trim().toLowerCase()
  if (mediaType === expectedType) return null
  return { code: 'unsupported_media_type', message: `Content-Type must be ${expectedType}.` }
}

function findPreconditionRefusal({ headers }: WhipRequest, entityTag: string): Refusal | null {
  const tags = headers['if-match']?.split(',').map((tag) => tag.trim())
  if (!tags) return { code: 'precondition_required' }
  // The RFC's example of an ICE restart quotes the wildcard, and clients have copied it.
  const isMatch = tags.some((tag) => [entityTag, '*', '"*"'].includes(tag))
  return isMatch ? null : { code: 'precondition_failed' }
}
