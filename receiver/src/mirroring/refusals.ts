import type { WhipRefusal, WhipRefusalCode, WhipResponse } from '@hallbeam/mirror-protocol'

/** Only the server can find a display offline. */
type RefusalCode = Exclude<WhipRefusalCode, 'display_offline'>

export interface Refusal {
  code: RefusalCode
  /** Replaces the code's default message. */
  message?: string
  details?: WhipRefusal['error']['details']
}

const REFUSALS: Record<RefusalCode, [status: number, message: string]> = {
  invalid_request: [400, 'The HTTP request is malformed.'],
  invalid_sdp: [400, 'The body must be an SDP fragment with mid, ice-ufrag and ice-pwd.'],
  wrong_code: [401, 'The bearer token must be the code that the display shows.'],
  second_code_required: [401, 'Repeat the request with challengeToken and the new code.'],
  mirroring_disabled: [403, 'Mirroring is turned off on this display.'],
  subscription_inactive: [403, 'The subscription of this display is inactive.'],
  prompt_declined: [403, 'The request to present was declined.'],
  prompt_timeout: [403, 'The request to present was not answered.'],
  display_not_found: [404, 'No display has this connection name.'],
  session_not_found: [404, 'No session has this ID.'],
  method_not_allowed: [405, 'The resource does not support this method.'],
  display_busy: [409, 'Another sender is using the display.'],
  alert_active: [409, 'The display is showing an alert.'],
  precondition_failed: [412, 'If-Match does not name the current ICE session.'],
  body_too_large: [413, 'The request is too large.'],
  unsupported_media_type: [415, 'The Content-Type is not supported.'],
  unsupported_offer: [422, 'The display cannot receive this offer.'],
  precondition_required: [428, 'A PATCH request must have an If-Match header.'],
  rate_limited: [429, 'Too many attempts. Retry after retryAfterSeconds.'],
  prompt_cooldown: [429, 'A request was just declined. Retry after retryAfterSeconds.'],
  display_error: [500, 'The display failed to handle the request.'],
}

export function createRefusalResponse(refusal: Refusal, requestId: string): WhipResponse {
  const { code, details } = refusal
  const [status, defaultMessage] = REFUSALS[code]
  const body: WhipRefusal = {
    error: { code, message: refusal.message ?? defaultMessage, requestId, details },
  }
  const headers: WhipResponse['headers'] = { 'content-type': 'application/json' }
  if (status === 401) headers['www-authenticate'] = 'Bearer'
  if (details?.retryAfterSeconds) headers['retry-after'] = String(details.retryAfterSeconds)
  return { status, headers, body: JSON.stringify(body) }
}
