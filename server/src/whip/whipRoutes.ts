import cors from 'cors'
import { Router } from 'express'
import { z } from 'zod'
import type { ServerContext } from '../platform/context.js'
import { ApiError } from '../platform/errors.js'
import { defineRoute, type Route } from '../platform/route.js'
import { connectionNameParamsSchema, MAX_WHIP_BODY_BYTES, offerQuerySchema } from './schemas.js'
import { createWhipRelay } from './whipRelay.js'

const ENDPOINT_PATH = '/whip/:connectionName'
const SESSION_PATH = '/whip/:connectionName/:sessionId'
const SDP_CONTENT_TYPE = 'application/sdp'
const ICE_FRAGMENT_CONTENT_TYPE = 'application/trickle-ice-sdpfrag'
const PREFLIGHT_MAX_AGE_SECONDS = 7200

const sessionParamsSchema = connectionNameParamsSchema.extend({ sessionId: z.string().max(64) })

export function createWhipRoutes(context: ServerContext): Route[] {
  const relayRequest = createWhipRelay(context)
  return [
    defineRoute({
      method: 'post',
      path: ENDPOINT_PATH,
      operationId: 'createWhipSession',
      summary: 'Send an SDP offer to a display, with its mirroring code as the bearer token',
      access: 'token',
      params: connectionNameParamsSchema,
      query: offerQuerySchema,
      rawBody: { contentTypes: [SDP_CONTENT_TYPE], limitBytes: MAX_WHIP_BODY_BYTES },
      rawResponse: { contentTypes: [SDP_CONTENT_TYPE] },
      status: 201,
      errors: {
        401: 'wrong_code, or second_code_required with details.challengeToken',
        403: 'mirroring_disabled, subscription_inactive, prompt_declined or prompt_timeout',
        404: 'display_not_found',
        409: 'display_busy or alert_active',
        429: 'rate_limited or prompt_cooldown',
        503: 'display_offline',
      },
      handle: (input) => relayRequest({ ...input, method: 'POST' }),
    }),
    defineRoute({
      method: 'patch',
      path: SESSION_PATH,
      operationId: 'updateWhipSession',
      summary: 'Trickle ICE candidates (204) or restart ICE (200)',
      access: 'token',
      params: sessionParamsSchema,
      rawBody: { contentTypes: [ICE_FRAGMENT_CONTENT_TYPE], limitBytes: MAX_WHIP_BODY_BYTES },
      rawResponse: { contentTypes: [ICE_FRAGMENT_CONTENT_TYPE] },
      errors: { 404: 'session_not_found', 412: 'A stale If-Match', 428: 'No If-Match' },
      handle: (input) => relayRequest({ ...input, method: 'PATCH' }),
    }),
    defineRoute({
      method: 'delete',
      path: SESSION_PATH,
      operationId: 'deleteWhipSession',
      summary: 'End a mirroring session',
      access: 'token',
      params: sessionParamsSchema,
      rawResponse: { contentTypes: [] },
      errors: { 404: 'session_not_found' },
      handle: ({ params, request, response }) =>
        relayRequest({ method: 'DELETE', params, request, response }),
    }),
  ]
}

/** Answers what RFC 9725 requires of every WHIP resource and what needs no display. */
export function createWhipMiddleware(): Router {
  const router = Router()
  router.options(ENDPOINT_PATH, (_request, response, next) => {
    response.setHeader('Accept-Post', SDP_CONTENT_TYPE)
    next()
  })
  router.use(
    '/whip',
    cors({
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
      allowedHeaders: ['Authorization', 'Content-Type', 'If-Match'],
      exposedHeaders: ['Location', 'ETag', 'Link', 'Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      optionsSuccessStatus: 200,
    }),
  )
  for (const [path, methods] of [
    [ENDPOINT_PATH, ['POST']],
    [SESSION_PATH, ['PATCH', 'DELETE']],
  ] satisfies [string, string[]][]) {
    router.get(path, (_request, response) => void response.status(204).end())
    router.all(path, (request, response, next) => {
      if (methods.some((method) => method === request.method)) return next()
      response.setHeader('Allow', ['GET', 'OPTIONS', ...methods].join(', '))
      throw new ApiError(405, 'method_not_allowed', 'The resource does not support this method.')
    })
  }
  return router
}
