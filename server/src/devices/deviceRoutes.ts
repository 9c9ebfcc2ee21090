import { clearDisplayDevices } from '../displays/displayRepository.js'
import { getOrganization } from '../organizations/organizationRepository.js'
import { toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { ApiError } from '../platform/errors.js'
import type { AuthenticatedDisplay } from '../platform/principals.js'
import { defineRoute, type Route } from '../platform/route.js'
import { getBearerToken } from '../platform/tokens.js'
import { findDisplayByToken, getDisplayConfiguration, storeHeartbeat } from './deviceRepository.js'
import {
  heartbeatResponseSchema,
  subscriptionResponseSchema,
  syncResponseSchema,
  type SyncResponse,
} from './deviceSchemas.js'
import { heartbeatSchema } from './telemetrySchemas.js'

export interface SyncSources {
  getDisplaySignage(display: AuthenticatedDisplay): Pick<SyncResponse, 'playlist' | 'media'>
  listActiveAlerts(display: AuthenticatedDisplay): SyncResponse['activeAlerts']
}

export function createDeviceRoutes(context: ServerContext, sources: SyncSources): Route[] {
  const { database, clock, logger, settings, writeBatcher, auditLog, displayGateway } = context

  function unpairDisplay({ id, organizationId, name }: AuthenticatedDisplay): void {
    database.transaction(() => {
      clearDisplayDevices(database, [id])
      auditLog.record({
        organizationId,
        actor: { name },
        action: 'display.unpaired',
        targetId: id,
        summary: `Unpaired “${name}” from its Diagnostics screen`,
      })
    })()
    displayGateway.disconnectDisplay(id)
  }

  return [
    defineRoute({
      method: 'get',
      path: '/display/sync',
      operationId: 'syncDisplay',
      summary: 'Read everything that a display caches',
      access: 'display',
      response: syncResponseSchema,
      errors: { 401: 'device_credential_invalid: the display was removed' },
      handle: ({ display }) => ({
        ...getDisplayConfiguration(database, display.id, settings.publicUrl),
        ...sources.getDisplaySignage(display),
        activeAlerts: sources.listActiveAlerts(display),
        serverTime: toIsoTime(clock.now()),
      }),
    }),
    defineRoute({
      method: 'post',
      path: '/display/heartbeat',
      operationId: 'sendHeartbeat',
      summary: 'Report that the display is online, every 60 s',
      access: 'display',
      body: heartbeatSchema,
      response: heartbeatResponseSchema,
      handle({ display, body }) {
        const now = clock.now()
        // The reply does not wait for the commit: the next heartbeat replaces a lost one.
        writeBatcher
          .enqueue(() => storeHeartbeat(database, now, display.id, body))
          .catch((error: unknown) => logger.error({ err: error }, 'Storing a heartbeat failed'))
        return { serverTime: toIsoTime(now) }
      },
    }),
    defineRoute({
      method: 'get',
      path: '/subscription/status',
      operationId: 'getSubscriptionStatus',
      summary: 'Read the organization’s subscription status',
      access: 'display',
      response: subscriptionResponseSchema,
      handle({ display }) {
        const organization = getOrganization(database, display.organizationId)
        return {
          status: organization.subscriptionStatus,
          changedAt: toIsoTime(organization.subscriptionChangedAt),
          serverTime: toIsoTime(clock.now()),
        }
      },
    }),
    defineRoute({
      method: 'post',
      path: '/display/revoke',
      operationId: 'revokeDisplay',
      summary: 'Unpair the display, with its revocationToken as the bearer token',
      access: 'token',
      errors: { 401: 'revocation_token_invalid: the display is already unpaired' },
      handle({ request }) {
        const token = getBearerToken(request)
        const display = token && findDisplayByToken(database, 'revocation_token_hash', token)
        if (!display) {
          const message = 'The bearer token is not the revocationToken of a paired display.'
          throw new ApiError(401, 'revocation_token_invalid', message)
        }
        unpairDisplay(display)
      },
    }),
  ]
}
