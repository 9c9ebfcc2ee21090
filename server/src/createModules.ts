import { createAccountLinkRoutes } from './accounts/accountLinkRoutes.js'
import { createSessionRoutes } from './accounts/sessionRoutes.js'
import { createUserRoutes } from './accounts/userRoutes.js'
import { createActivityRoutes } from './activity/activityRoutes.js'
import { createAlertModule } from './alerts/alertModule.js'
import { createDeviceRoutes } from './devices/deviceRoutes.js'
import { displayStateEventSchema } from './devices/telemetrySchemas.js'
import { createDisplayRoutes } from './displays/displayRoutes.js'
import { createFleetRoutes } from './displays/fleetRoutes.js'
import { createHealthRoutes } from './http/healthRoutes.js'
import { createOperatorRoutes } from './organizations/operatorRoutes.js'
import { createOrganizationRoutes } from './organizations/organizationRoutes.js'
import { createPairingRoutes } from './pairing/pairingRoutes.js'
import type { ServerContext, ServerModule } from './platform/context.js'
import { createSignageModule } from './playlists/signageModule.js'
import { createReportRoutes } from './reports/reportRoutes.js'
import { createRetentionModule } from './retention/retentionModule.js'
import { createWhipModule } from './whip/whipModule.js'

/** Routes match in order: the busiest come first, and a literal path before a parameter. */
export function createModules(context: ServerContext): ServerModule[] {
  const signage = createSignageModule(context)
  const alerts = createAlertModule(context)
  const devices: ServerModule = {
    routes: [
      ...createDeviceRoutes(context, { ...signage, ...alerts }),
      ...createReportRoutes(context, alerts),
      ...createPairingRoutes(context),
      ...createHealthRoutes(context),
    ],
    schemas: [displayStateEventSchema],
  }
  const administration: ServerModule = {
    routes: [
      ...createSessionRoutes(context),
      ...createAccountLinkRoutes(context),
      ...createUserRoutes(context),
      ...createOrganizationRoutes(context),
      ...createOperatorRoutes(context),
      ...createFleetRoutes(context),
      ...createDisplayRoutes(context),
      ...createActivityRoutes(context),
    ],
  }
  const whip = createWhipModule(context)
  return [devices, whip, alerts, signage, administration, createRetentionModule(context)]
}
