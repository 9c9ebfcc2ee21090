import type { ConnectableDisplay } from '../displays/connectionName.js'
import { getClientNetworkKey } from '../platform/clientAddress.js'
import type { ServerContext } from '../platform/context.js'
import { createRateLimit } from '../platform/rateLimit.js'
import { defineRoute, type Route } from '../platform/route.js'
import {
  connectionNameParamsSchema,
  presenterDisplaySchema,
  presenterSettingsSchema,
  type DisplayAvailability,
} from './schemas.js'
import { getDisplayByConnectionName } from './whipRelay.js'

/** A whole class may look up the same display from one address. */
export const LOOKUPS_PER_MINUTE = 300

export function createPresenterRoutes(context: ServerContext): Route[] {
  const { displayGateway, settings } = context
  const lookupLimit = createRateLimit({ limit: LOOKUPS_PER_MINUTE, windowSeconds: 60 })
  return [
    defineRoute({
      method: 'get',
      path: '/presenter/displays/:connectionName',
      operationId: 'getPresenterDisplay',
      summary: 'Say whether the display with this connection name can be presented to',
      access: 'public',
      params: connectionNameParamsSchema,
      response: presenterDisplaySchema,
      errors: { 404: 'display_not_found', 429: 'rate_limited' },
      async handle({ params, request }) {
        const display = getDisplayByConnectionName(context, params.connectionName)
        await lookupLimit.consume(`${display.id} ${getClientNetworkKey(request)}`)
        return {
          connectionName: display.connectionName,
          availability: displayGateway.isConnected(display.id)
            ? getAvailability(display)
            : 'offline',
        }
      },
    }),
    defineRoute({
      method: 'get',
      path: '/presenter/settings',
      operationId: 'getPresenterSettings',
      summary: 'Get the store links of the phone app',
      access: 'public',
      response: presenterSettingsSchema,
      handle: () => ({ iosAppUrl: settings.iosAppUrl, androidAppUrl: settings.androidAppUrl }),
    }),
  ]
}

function getAvailability({
  status,
  mirroringMode,
  allowTakeover,
}: ConnectableDisplay): DisplayAvailability {
  if (status === 'alerting' || status === 'blocked' || mirroringMode === 'disabled') {
    return 'unavailable'
  }
  if (status === 'mirroring') return allowTakeover ? 'takeover_possible' : 'busy'
  return mirroringMode === 'approval' ? 'approval_required' : 'ready'
}
