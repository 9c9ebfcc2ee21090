import { ApiError } from '@hallbeam/api-client'
import { parseIceServerLinks } from '../iceServerLinks'
import {
  getWhipEndpointPath,
  ICE_FRAGMENT_CONTENT_TYPE,
  PROMPT_TIMEOUT_MS,
  SDP_CONTENT_TYPE,
  type IceServer,
  type SenderPlatform,
} from '../whip'
import { SenderError } from './outcome'

/** The display holds a POST while its prompt is open. */
const OFFER_TIMEOUT_MS = PROMPT_TIMEOUT_MS + 10_000
const PATCH_TIMEOUT_MS = 4000

export interface OfferRequest {
  connectionName: string
  code: string
  challengeToken?: string
  senderName: string
  senderPlatform: SenderPlatform
  sdp: string
}

/** An admitted WHIP session. */
export interface WhipResource {
  url: string
  entityTag: string
  answerSdp: string
  iceServers: IceServer[]
}

interface Reply {
  status: number
  headers: Headers
  body: string
}

export async function postOffer(
  origin: string,
  request: OfferRequest,
  signal: AbortSignal,
): Promise<WhipResource> {
  const { connectionName, code, challengeToken, senderName, senderPlatform, sdp } = request
  const query = new URLSearchParams({ senderName, senderPlatform })
  if (challengeToken) query.set('challengeToken', challengeToken)
  const reply = await sendRequest(
    `${origin}${getWhipEndpointPath(connectionName)}?${query}`,
    {
      method: 'POST',
      headers: { Authorization: `Bearer ${code}`, 'Content-Type': SDP_CONTENT_TYPE },
      body: sdp,
      signal,
    },
    OFFER_TIMEOUT_MS,
  )
  const location = reply.headers.get('Location')
  if (reply.status !== 201 || !location) throw new ApiError(reply.status, null)
  return {
    url: new URL(location, origin).href,
    entityTag: reply.headers.get('ETag') ?? '*',
    answerSdp: reply.body,
    iceServers: parseIceServerLinks(reply.headers.get('Link')),
  }
}

/** Sends trickled candidates, or with `entityTag` "*" an ICE restart. */
export async function patchResource(
  url: string,
  entityTag: string,
  fragment: string,
): Promise<{ entityTag: string; fragment: string }> {
  const headers = { 'Content-Type': ICE_FRAGMENT_CONTENT_TYPE, 'If-Match': entityTag }
  const request = { method: 'PATCH', headers, body: fragment }
  const reply = await sendRequest(url, request, PATCH_TIMEOUT_MS)
  return { entityTag: reply.headers.get('ETag') ?? entityTag, fragment: reply.body }
}

/** Best effort, and survives the page: the display also ends a session that falls silent. */
export function deleteResource(url: string): void {
  fetch(url, { method: 'DELETE', keepalive: true }).catch(() => undefined)
}

/** Reports whether `origin` serves the display's endpoint, without sending a code. */
export function probeEndpoint(
  origin: string,
  connectionName: string,
  timeoutMs: number,
): Promise<boolean> {
  return sendRequest(`${origin}${getWhipEndpointPath(connectionName)}`, {}, timeoutMs).then(
    (reply) => reply.status === 204,
    () => false,
  )
}

async function sendRequest(url: string, init: RequestInit, timeoutMs: number): Promise<Reply> {
  const controller = new AbortController()
  const abortRequest = (): void => controller.abort()
  const timer = setTimeout(abortRequest, timeoutMs)
  if (init.signal?.aborted) abortRequest()
  init.signal?.addEventListener('abort', abortRequest)
  try {
    const response = await fetch(url, { ...init, signal: controller.signal })
    const body = await response.text()
    if (!response.ok) throw new ApiError(response.status, parseJson(body))
    return { status: response.status, headers: response.headers, body }
  } catch (error) {
    throw error instanceof ApiError ? error : new SenderError('server_unreachable', error)
  } finally {
    clearTimeout(timer)
    init.signal?.removeEventListener('abort', abortRequest)
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}
