interface ErrorEnvelope {
  error: { code: string; message: string; requestId?: string; details?: unknown }
}

/** The code of a reply that lacks the server's error envelope, such as a proxy's or a portal's. */
export const UNEXPECTED_RESPONSE_CODE = 'unexpected_response'

/** A reply with a status outside 2xx. A request that got no reply rejects with fetch's own error. */
export class ApiError extends Error {
  readonly status: number
  readonly code: string
  readonly requestId?: string
  readonly details?: unknown

  constructor(status: number, body: unknown) {
    const error: ErrorEnvelope['error'] = isErrorEnvelope(body)
      ? body.error
      : { code: UNEXPECTED_RESPONSE_CODE, message: `Unexpected response with status ${status}.` }
    super(error.message)
    this.name = 'ApiError'
    this.status = status
    this.code = error.code
    this.requestId = error.requestId
    this.details = error.details
  }
}

function isErrorEnvelope(body: unknown): body is ErrorEnvelope {
  const error = (body as Partial<ErrorEnvelope> | null | undefined)?.error
  return typeof error?.code === 'string' && typeof error.message === 'string'
}
