import type { Alert } from '../../src/alerts/alertRules'
import { createAlertFeature, type AlertFeature } from '../../src/alerts/createAlertFeature'
import {
  createTestFeatureContext,
  type TestFeatureContext,
  type TestFeatureContextOptions,
} from '../testFeatureContext'
import { createFakeAlertPlatform, type FakeAlertPlatform } from './fakeAlertPlatform'
import { createTestAlert } from './testAlert'

export interface AlertHarness extends FakeAlertPlatform {
  context: TestFeatureContext
  feature: AlertFeature
  sendAlert(overrides?: Partial<Alert>, replacedAlertIds?: string[]): void
  cancelAlert(alertId: string): void
  getVisibleIds(): string[]
  getCurrentId(): string | undefined
  /** Starts a new process on the same storage, by default with the same clock. */
  restart(options?: TestFeatureContextOptions): Promise<AlertHarness>
}

export async function startAlertHarness(
  options?: TestFeatureContextOptions,
): Promise<AlertHarness> {
  const context = createTestFeatureContext(options)
  const platform = createFakeAlertPlatform()
  const feature = createAlertFeature(context, platform)
  await feature.start()

  return {
    ...platform,
    context,
    feature,
    sendAlert: (overrides, replacedAlertIds = []) =>
      context.notifier.fire({
        type: 'alert:new',
        alert: createTestAlert(overrides),
        replacedAlertIds,
      }),
    cancelAlert: (alertId) => context.notifier.fire({ type: 'alert:cancel', alertIds: [alertId] }),
    getVisibleIds: () => feature.store.getState().alerts.map((alert) => alert.id),
    getCurrentId: () => feature.store.getState().currentAlert?.id,
    async restart(overrides) {
      await feature.stop()
      return startAlertHarness({
        clock: context.clock,
        keyValueStore: context.keyValueStore,
        ...overrides,
      })
    },
  }
}
