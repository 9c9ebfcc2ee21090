import { Router } from 'express'
import ipaddr from 'ipaddr.js'
import { z } from 'zod'
import { changeSubscription } from '../src/organizations/changeSubscription.js'
import { subscriptionStatusSchema } from '../src/organizations/subscription.js'
import { claimDisplay } from '../src/pairing/claimDisplay.js'
import { displayClaimSchema } from '../src/pairing/pairingSchemas.js'
import { DAY_MS, toIsoTime } from '../src/platform/clock.js'
import type { ServerContext } from '../src/platform/context.js'
import { createForbiddenError, createNotFoundError } from '../src/platform/errors.js'
import { defineRoute, type Route } from '../src/platform/route.js'
import type { OffsetClock } from './offsetClock.js'
import { findDemoOrganizationId } from './seedAccounts.js'
import { seedAlertProvider } from './seedAlerts.js'
import { storeSampleHeartbeats } from './seedDisplays.js'

const MAX_CLOCK_OFFSET_MS = 100 * 365 * DAY_MS
const DEV_ACTOR = { name: 'Development tools' }

export function createLoopbackGuard(): Router {
  return Router().use('/dev', (request, _response, next) => {
    const address = request.socket.remoteAddress
    if (address && ipaddr.process(address).range() === 'loopback') return next()
    throw createForbiddenError('The /dev routes answer only on loopback.')
  })
}

export function createDevRoutes(context: ServerContext, clock: OffsetClock): Route[] {
  function getOrganizationId(): string {
    const organizationId = findDemoOrganizationId(context.database)
    if (!organizationId) throw createNotFoundError('organization')
    return organizationId
  }

  return [
    defineRoute({
      method: 'post',
      path: '/dev/pairing/claim',
      operationId: 'claimDemoDisplay',
      summary: 'Claim a pairing code for the demo organization',
      access: 'public',
      body: displayClaimSchema,
      response: z.object({ displayId: z.string() }),
      handle: ({ body }) => ({
        displayId: claimDisplay(
          context,
          { ...DEV_ACTOR, organizationId: getOrganizationId() },
          body,
        ),
      }),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/clock',
      operationId: 'setClockOffset',
      summary: 'Set the offset of the server’s clock from real time',
      access: 'public',
      body: z.object({ offsetMs: z.int().min(-MAX_CLOCK_OFFSET_MS).max(MAX_CLOCK_OFFSET_MS) }),
      response: z.object({ serverTime: z.string() }),
      handle({ body }) {
        clock.setOffset(body.offsetMs)
        storeSampleHeartbeats(context)
        return { serverTime: toIsoTime(clock.now()) }
      },
    }),
    defineRoute({
      method: 'post',
      path: '/dev/subscription',
      operationId: 'setDemoSubscription',
      summary: 'Set the demo organization’s subscription status',
      access: 'public',
      body: z.object({ status: subscriptionStatusSchema }),
      response: z.object({ status: subscriptionStatusSchema }),
      handle({ body }) {
        changeSubscription(context, DEV_ACTOR, getOrganizationId(), body.status)
        return body
      },
    }),
    defineRoute({
      method: 'get',
      path: '/dev/alert-provider',
      operationId: 'getDemoAlertProvider',
      summary: 'Read the demo organization’s webhook address and token',
      access: 'public',
      response: z.object({ webhookUrl: z.string(), token: z.string() }),
      handle: () => seedAlertProvider(context, getOrganizationId()),
    }),
  ]
}
