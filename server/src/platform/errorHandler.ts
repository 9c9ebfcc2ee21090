import { randomUUID } from 'node:crypto'
import type { ErrorRequestHandler, Request, RequestHandler } from 'express'
import { z } from 'zod'
import { getClientAddress } from './clientAddress.js'
import { ApiError, type ErrorResponse } from './errors.js'
import type { Logger } from './logger.js'
import { sendJson } from './sendJson.js'

const REQUEST_ID_HEADER = 'X-Request-Id'
const STORAGE_RETRY_AFTER_SECONDS = 30

const storageFullErrorSchema = z.object({ code: z.enum(['SQLITE_FULL', 'ENOSPC', 'EDQUOT']) })
const storageFailureSchema = z.object({ code: z.string().regex(/^SQLITE_(IOERR|BUSY|READONLY)/) })
/** What Express and its body parsers throw for a malformed request. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
})

export const assignRequestId: RequestHandler = (_request, response, next) => {
  response.setHeader(REQUEST_ID_HEADER, randomUUID())
  next()
}

export const refuseUnknownRoute: RequestHandler = (request) => {
  throw new ApiError(404, 'route_not_found', `There is no ${request.method} route at this path.`)
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const { status, code, message, details } = toApiError(error)
    const requestId = String(response.getHeader(REQUEST_ID_HEADER))
    const fields = { requestId, status, code, ...describeRequest(request) }
    if (status >= 500 && !(error instanceof ApiError)) {
      logger.error({ ...fields, err: error }, 'Request failed')
    } else {
      logger[status === 429 ? 'debug' : 'info'](fields, 'Request refused')
    }
    if (response.headersSent) return next(error)
    if (details?.retryAfterSeconds) response.setHeader('Retry-After', details.retryAfterSeconds)
    if (status === 401 && !response.hasHeader('WWW-Authenticate')) {
      response.setHeader('WWW-Authenticate', 'Bearer')
    }
    const body: ErrorResponse = { error: { code, message, requestId, details } }
    sendJson(response.status(status), body)
  }
}

/** Logs the route's pattern, because a path can hold a pairing code or a session ID. */
function describeRequest(request: Request): object {
  const route = request.route as { path: string } | undefined
  return { method: request.method, route: route?.path, address: getClientAddress(request) }
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  const retryDetails = { retryAfterSeconds: STORAGE_RETRY_AFTER_SECONDS }
  if (storageFullErrorSchema.safeParse(error).success) {
    const message = 'The server’s disk is full, so nothing was saved. Tell the server’s operator.'
    return new ApiError(503, 'storage_full', message, retryDetails)
  }
  if (storageFailureSchema.safeParse(error).success) {
    const message = 'The server can’t write to its disk, so nothing was saved. Try again shortly.'
    return new ApiError(503, 'storage_unavailable', message, retryDetails)
  }
  const clientError = clientErrorSchema.safeParse(error).data
  if (!clientError)
    return new ApiError(500, 'internal_error', 'Something went wrong on the server.')
  if (clientError.type === 'entity.parse.failed') {
    return new ApiError(400, 'invalid_json', 'The request body is not a valid JSON object.')
  }
  if (clientError.type === 'entity.too.large') {
    const message = `The request body is larger than ${clientError.limit} bytes.`
    return new ApiError(413, 'body_too_large', message)
  }
  if (clientError.status === 404) return new ApiError(404, 'not_found', 'That file was not found.')
  return new ApiError(clientError.status, 'invalid_request', 'The request is malformed.')
}
