import { z } from 'zod'
import { getDisplay } from '../displays/displayRecords.js'
import { displayParamsSchema, displaySchema } from '../displays/displaySchemas.js'
import { getClientNetworkKey } from '../platform/clientAddress.js'
import type { ServerContext } from '../platform/context.js'
import { createRateLimit } from '../platform/rateLimit.js'
import { defineRoute, type Route } from '../platform/route.js'
import { getBearerToken } from '../platform/tokens.js'
import { claimDisplay, replaceDevice } from './claimDisplay.js'
import { getPairingStatus, issuePairingCode } from './pairingCodes.js'
import {
  deviceReplacementSchema,
  displayClaimSchema,
  pairingCodeRequestSchema,
  pairingCodeSchema,
  pairingStatusSchema,
} from './pairingSchemas.js'

/** A district pairs from one public address. A display polls 20 times a minute. */
const MAX_DISPLAYS_PER_ADDRESS = 2000
const CODE_LIMIT = { limit: 3 * MAX_DISPLAYS_PER_ADDRESS, windowSeconds: 600 }
const POLL_LIMIT = { limit: 30 * MAX_DISPLAYS_PER_ADDRESS, windowSeconds: 60 }
const FAILED_CLAIM_LIMIT = {
  limit: 30,
  windowSeconds: 600,
  message: 'Too many wrong codes. Try again in 10 minutes.',
}
const CLAIM_ERRORS = {
  404: 'pairing_code_unknown',
  409: 'pairing_code_used',
  410: 'pairing_code_expired',
}

export function createPairingRoutes(context: ServerContext): Route[] {
  const { database, clock, writeBatcher } = context
  const codeLimit = createRateLimit(CODE_LIMIT)
  const pollLimit = createRateLimit(POLL_LIMIT)
  const failedClaimLimit = createRateLimit(FAILED_CLAIM_LIMIT)

  /** Limits code guessing, which could take over another organization's unpaired display. */
  async function runClaim<Result>(userId: string, claim: () => Result): Promise<Result> {
    await failedClaimLimit.consume(userId)
    const result = claim()
    await failedClaimLimit.refund(userId)
    return result
  }

  return [
    defineRoute({
      method: 'post',
      path: '/pairing/code',
      operationId: 'createPairingCode',
      summary: 'Issue a pairing code, which expires the device’s earlier one',
      access: 'public',
      body: pairingCodeRequestSchema,
      response: pairingCodeSchema,
      async handle({ body, request }) {
        await codeLimit.consume(getClientNetworkKey(request))
        return writeBatcher.enqueue(() => issuePairingCode(database, clock.now(), body))
      },
    }),
    defineRoute({
      method: 'get',
      path: '/pairing/code/:code',
      operationId: 'getPairingStatus',
      summary: 'Poll a code, with its pollToken as the bearer token',
      access: 'token',
      params: z.object({ code: z.string() }),
      response: pairingStatusSchema,
      errors: { 401: 'poll_token_invalid' },
      async handle({ params, request }) {
        await pollLimit.consume(getClientNetworkKey(request))
        return getPairingStatus(database, clock.now(), params.code, getBearerToken(request))
      },
    }),
    defineRoute({
      method: 'post',
      path: '/admin/displays',
      operationId: 'claimDisplay',
      summary: 'Add the display that shows a pairing code',
      access: ['administrator'],
      body: displayClaimSchema,
      status: 201,
      response: displaySchema,
      errors: CLAIM_ERRORS,
      async handle({ user, body }) {
        const displayId = await runClaim(user.id, () => claimDisplay(context, user, body))
        return getDisplay(context, user, displayId)
      },
    }),
    defineRoute({
      method: 'post',
      path: '/admin/displays/:displayId/replace-device',
      operationId: 'replaceDevice',
      summary: 'Pair another device into a display’s record',
      access: ['administrator'],
      params: displayParamsSchema,
      body: deviceReplacementSchema,
      response: displaySchema,
      errors: CLAIM_ERRORS,
      async handle({ user, params: { displayId }, body }) {
        await runClaim(user.id, () => replaceDevice(context, user, displayId, body.code))
        return getDisplay(context, user, displayId)
      },
    }),
  ]
}
