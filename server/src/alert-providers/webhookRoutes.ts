import { timingSafeEqual } from 'node:crypto'
import type { Request, Response } from 'express'
import { z } from 'zod'
import type { CapParser } from '../cap/capParser.js'
import type { CapErrorCode, CapParseResult } from '../cap/capTypes.js'
import { MAX_CAP_BODY_BYTES } from '../cap/parseCapDocument.js'
import { MINUTE_MS } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { ApiError } from '../platform/errors.js'
import { defineRoute, type Route } from '../platform/route.js'
import { getBearerToken, hashToken } from '../platform/tokens.js'
import { ingestMessages } from './ingestMessages.js'
import { appendLogEntries, createFailureEntry } from './messageLog.js'
import { findProvider, type StoredProvider } from './providerRepository.js'
import { messageResultSchema, providerParamsSchema } from './providerSchemas.js'

const UNAUTHORIZED_LOG_INTERVAL_MS = MINUTE_MS
const UNAUTHORIZED_MESSAGE =
  'The secret is missing or wrong. Send it as a bearer token or as the Basic password.'
const TOO_LARGE_MESSAGE = 'The body is larger than 5 MB.'
const INDEX_MESSAGE =
  'The feed only links to its CAP messages. Link its address as a polled feed instead.'
const STATUS_BY_ERROR_CODE: Record<CapErrorCode, number> = {
  malformed_xml: 400,
  xml_entities_forbidden: 400,
  not_cap: 422,
  invalid_cap: 422,
  document_too_complex: 413,
}

export function getWebhookUrl(publicUrl: string, providerId: string): string {
  return `${publicUrl}/alerts/webhook/${providerId}`
}

export function createWebhookRoutes(context: ServerContext, capParser: CapParser): Route[] {
  const { database, clock } = context
  const lastUnauthorizedLogTimes = new Map<string, number>()

  function logRejection(providerId: string, reason: string, body?: Buffer): void {
    appendLogEntries(
      database,
      providerId,
      [createFailureEntry('rejected', reason, body)],
      clock.now(),
    )
  }

  function authenticateProvider(
    providerId: string,
    request: Request,
    response: Response,
  ): StoredProvider {
    const provider = findProvider(database, providerId)
    if (provider?.secretHash && isSecretValid(request, provider.secretHash)) return provider
    // Throttled, so that a caller without the secret cannot force a disk write for each request.
    const elapsedMs = clock.now() - (lastUnauthorizedLogTimes.get(providerId) ?? -Infinity)
    if (provider?.secretHash && elapsedMs >= UNAUTHORIZED_LOG_INTERVAL_MS) {
      lastUnauthorizedLogTimes.set(providerId, clock.now())
      logRejection(providerId, UNAUTHORIZED_MESSAGE)
    }
    // Java and .NET clients send Basic credentials only after this challenge.
    response.setHeader('WWW-Authenticate', ['Basic realm="Hallbeam alerts"', 'Bearer'])
    throw new ApiError(401, 'invalid_secret', UNAUTHORIZED_MESSAGE)
  }

  return [
    defineRoute({
      method: 'post',
      path: '/alerts/webhook/:providerId',
      operationId: 'receiveAlertWebhook',
      summary: 'Receive CAP 1.0 to 1.2, bare or wrapped. The reply follows durable storage',
      access: 'token',
      params: providerParamsSchema,
      rawBody: { contentTypes: ['*/*'], limitBytes: MAX_CAP_BODY_BYTES },
      response: z.object({ results: z.array(messageResultSchema) }),
      errors: {
        400: 'The body is not well-formed XML, or it declares entities.',
        401: 'The secret is missing or wrong.',
        413: 'The body is larger than 5 MB.',
        422: 'The body is not CAP.',
        503: 'The message could not be stored. Retry.',
      },
      async handle({ params: { providerId }, request, response, readBody }) {
        authenticateProvider(providerId, request, response)
        const body = await readBody().catch((error: unknown) => {
          if (!z.object({ status: z.literal(413) }).safeParse(error).success) throw error
          logRejection(providerId, TOO_LARGE_MESSAGE)
          throw new ApiError(413, 'body_too_large', TOO_LARGE_MESSAGE)
        })
        const contentType = request.headers['content-type']
        const result = requireEmbeddedMessages(await capParser.parse({ body, contentType }))
        // The link can be changed or removed while the body arrives.
        const provider = authenticateProvider(providerId, request, response)
        if (!result.isValid) {
          logRejection(providerId, result.reason, body)
          throw new ApiError(STATUS_BY_ERROR_CODE[result.code], result.code, result.reason)
        }

        const results = await ingestMessages(context, provider, result.document.messages)
        const otherResults = result.document.invalidMessageReasons.map((reason) =>
          createFailureEntry('rejected', reason),
        )
        if (result.document.linkedEntries.length > 0)
          otherResults.push(createFailureEntry('rejected', INDEX_MESSAGE))
        if (results.length === 0) {
          otherResults.push({
            outcome: 'ignored',
            reason: 'The feed is empty.',
            alertId: null,
            message: null,
          })
        }
        appendLogEntries(database, providerId, otherResults, clock.now())
        return { results: [...results, ...otherResults] }
      },
    }),
  ]
}

/** Refuses a document that has entries of which none is a usable, embedded CAP message. */
function requireEmbeddedMessages(result: CapParseResult): CapParseResult {
  if (!result.isValid || result.document.messages.length > 0) return result
  const [invalidReason] = result.document.invalidMessageReasons
  if (invalidReason) return { isValid: false, code: 'invalid_cap', reason: invalidReason }
  const isIndex = result.document.linkedEntries.length > 0
  return isIndex ? { isValid: false, code: 'not_cap', reason: INDEX_MESSAGE } : result
}

/** Accepts the secret as the bearer token or as the Basic password, with any user name. */
function isSecretValid(request: Request, secretHash: string): boolean {
  const basicToken = /^Basic +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  const basicPassword = Buffer.from(basicToken, 'base64').toString().split(':').at(-1)
  const secret = getBearerToken(request) ?? basicPassword ?? ''
  return timingSafeEqual(Buffer.from(hashToken(secret)), Buffer.from(secretHash))
}
