import type { Request, Response } from 'express'
import { findDisplayByConnectionName, type ConnectableDisplay } from '../displays/connectionName.js'
import { getClientAddress, getNetworkKey } from '../platform/clientAddress.js'
import type { ServerContext } from '../platform/context.js'
import { ApiError } from '../platform/errors.js'
import { createRateLimit } from '../platform/rateLimit.js'
import { whipResponseSchema, type WhipRequest } from './schemas.js'
import { isOffSite } from './senderLocation.js'
import { createIceServers } from './turnCredentials.js'

export const OFFERS_PER_MINUTE = 30
const SESSION_REQUESTS_PER_MINUTE = 300
/** A display holds a POST for up to 15 s while its prompt is open, and then gathers candidates. */
const OFFER_TIMEOUT_MS = 22_000
const SESSION_REQUEST_TIMEOUT_MS = 5000

interface RelayInput {
  method: 'POST' | 'PATCH' | 'DELETE'
  params: { connectionName: string; sessionId?: string }
  query?: WhipRequest['query']
  readBody?: () => Promise<Buffer>
  request: Request
  response: Response
}

export function getDisplayByConnectionName(
  { database, clock }: ServerContext,
  connectionName: string,
): ConnectableDisplay {
  const display = findDisplayByConnectionName(database, clock.now(), connectionName)
  if (!display) throw new ApiError(404, 'display_not_found', 'No display has this connection name.')
  return display
}

/** Forwards a WHIP request to the display, which alone knows the code and decides admission. */
export function createWhipRelay(context: ServerContext): (input: RelayInput) => Promise<void> {
  const { clock, displayGateway, settings } = context
  const offerLimit = createRateLimit({ limit: OFFERS_PER_MINUTE, windowSeconds: 60 })
  const sessionLimit = createRateLimit({ limit: SESSION_REQUESTS_PER_MINUTE, windowSeconds: 60 })

  return async function relayRequest({ method, params, query, readBody, request, response }) {
    const display = getDisplayByConnectionName(context, params.connectionName)
    const senderAddress = getClientAddress(request)
    const isOffer = method === 'POST'
    const limit = isOffer ? offerLimit : sessionLimit
    await limit.consume(`${display.id} ${getNetworkKey(senderAddress)}`)

    const requestId = String(response.getHeader('X-Request-Id'))
    const { authorization, 'content-type': contentType, 'if-match': ifMatch } = request.headers
    const whipRequest: WhipRequest = {
      method,
      requestId,
      sessionId: params.sessionId,
      query: query ?? {},
      headers: { authorization, 'content-type': contentType, 'if-match': ifMatch },
      body: (await readBody?.())?.toString() ?? '',
      isOffSite: isOffSite(senderAddress, displayGateway.getPublicAddress(display.id)),
      // The display passes these on only to a sender that it admits.
      iceServers: isOffer ? createIceServers(settings.turn, requestId, clock.now()) : [],
    }

    const cancelOffer = (): void => {
      const cancellation: WhipRequest = { ...whipRequest, method: 'CANCEL', body: '' }
      void sendRequest(display.id, cancellation)
    }
    if (isOffer) response.once('close', cancelOffer)
    const result = await sendRequest(display.id, whipRequest)
    response.off('close', cancelOffer)

    if (result.outcome !== 'acknowledged') {
      throw new ApiError(503, 'display_offline', 'The display is not connected to the server.')
    }
    const reply = whipResponseSchema.safeParse(result.response).data
    if (!reply) throw new ApiError(502, 'display_error', 'The display sent an invalid response.')
    // `send` would add an ETag, and `writeHead` a chunked encoding that ffmpeg fails to read.
    response.status(reply.status).set({ ...reply.headers, 'cache-control': 'no-store' })
    response.end(reply.body)
  }

  function sendRequest(displayId: string, whipRequest: WhipRequest) {
    const timeoutMs = whipRequest.method === 'POST' ? OFFER_TIMEOUT_MS : SESSION_REQUEST_TIMEOUT_MS
    return displayGateway.requestWithAck(displayId, 'whip:request', whipRequest, timeoutMs)
  }
}
