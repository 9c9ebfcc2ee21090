import { MINUTE_MS } from '../src/platform/clock.js'
import type { ServerContext, ServerModule } from '../src/platform/context.js'
import { createDevRoutes, createLoopbackGuard } from './devRoutes.js'
import type { OffsetClock } from './offsetClock.js'
import { findDemoOrganizationId, seedAccounts } from './seedAccounts.js'
import { seedAlerts } from './seedAlerts.js'
import { seedDisplays, storeSampleHeartbeats } from './seedDisplays.js'
import { seedSignage } from './seedSignage.js'

interface DevModuleOptions {
  clock: OffsetClock
  hasDemoContent: boolean
}

/** Seeds an empty database, and adds the /dev routes. */
export function createDevModule(context: ServerContext, options: DevModuleOptions): ServerModule {
  let heartbeatTimer: NodeJS.Timeout | undefined

  async function seedDatabase(): Promise<void> {
    const administrator = await seedAccounts(context)
    if (!options.hasDemoContent) return
    seedDisplays(context, administrator, await seedSignage(context, administrator))
    seedAlerts(context, administrator.organizationId)
  }

  return {
    middleware: createLoopbackGuard(),
    routes: createDevRoutes(context, options.clock),
    async start() {
      if (!findDemoOrganizationId(context.database)) await seedDatabase()
      storeSampleHeartbeats(context)
      heartbeatTimer = setInterval(storeSampleHeartbeats, MINUTE_MS, context)
    },
    stop: () => clearInterval(heartbeatTimer),
  }
}
