import { createFeedPoller } from '../alert-providers/feedPoller.js'
import { createProviderRoutes } from '../alert-providers/providerRoutes.js'
import { createWebhookRoutes } from '../alert-providers/webhookRoutes.js'
import { createCapParser } from '../cap/capParser.js'
import type { ServerContext, ServerModule } from '../platform/context.js'
import type { AuthenticatedDisplay } from '../platform/principals.js'
import { publishTimedChanges } from './alertPublisher.js'
import { listOpenAlerts } from './alertRepository.js'
import { createAlertRoutes } from './alertRoutes.js'
import { createAlertSettingsRoutes } from './alertSettingsRoutes.js'
import { isRecipient } from './alertTargets.js'
import { recordDelivery, type DeliveryReport } from './deliveryRepository.js'
import { createDeliveryRoutes } from './deliveryRoutes.js'
import {
  alertCancelEventSchema,
  alertNewEventSchema,
  type DisplayAlert,
} from './displayAlertSchemas.js'
import { createSavedMessageRoutes } from './savedMessageRoutes.js'
import { getAlertStatus, toDisplayAlert } from './storedAlert.js'

const TICK_INTERVAL_MS = 500

export interface AlertModule extends ServerModule {
  listActiveAlerts(display: AuthenticatedDisplay): DisplayAlert[]
  /** Runs inside the caller's transaction. */
  recordAlertDeliveries(display: AuthenticatedDisplay, reports: DeliveryReport[]): void
}

export function createAlertModule(context: ServerContext): AlertModule {
  const { database, clock, logger } = context
  const capParser = createCapParser(logger)
  const feedPoller = createFeedPoller(context, capParser)
  const timers: NodeJS.Timeout[] = []

  function startTask(taskName: string, intervalMs: number, runTask: () => void): void {
    const timer = setInterval(() => {
      try {
        runTask()
      } catch (error) {
        logger.error({ err: error, taskName }, 'Alert task failed')
      }
    }, intervalMs)
    timers.push(timer)
  }

  return {
    routes: [
      ...createWebhookRoutes(context, capParser),
      ...createProviderRoutes(context, feedPoller),
      ...createAlertRoutes(context),
      ...createDeliveryRoutes(context),
      ...createSavedMessageRoutes(context),
      ...createAlertSettingsRoutes(context),
    ],
    schemas: [alertNewEventSchema, alertCancelEventSchema],

    start() {
      // What started or expired while the server was down reaches the displays by their sync.
      let publishedUntil = clock.now()
      startTask('publish', TICK_INTERVAL_MS, () => {
        const now = clock.now()
        publishTimedChanges(context, publishedUntil, now)
        publishedUntil = now
      })
      startTask('poll', TICK_INTERVAL_MS, () => feedPoller.pollDueFeeds())
    },
    async stop() {
      timers.forEach(clearInterval)
      await Promise.all([feedPoller.stop(), capParser.close()])
    },

    listActiveAlerts(display) {
      const now = clock.now()
      return listOpenAlerts(database, display.organizationId, now)
        .filter(
          (alert) => getAlertStatus(alert, now) === 'active' && isRecipient(alert.target, display),
        )
        .map(toDisplayAlert)
    },
    recordAlertDeliveries(display, reports) {
      for (const report of reports) recordDelivery(database, display, report, clock.now())
    },
  }
}
