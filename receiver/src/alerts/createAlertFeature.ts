import { createStore } from 'zustand/vanilla'
import type { AlertPlatform } from '../platform/alerts/alertPlatform'
import type { DisplayFeature, FeatureContext, ReadonlyStore } from '../root/featureContext'
import { ALERT_CACHE_KEY, readAlertCache } from './alertCache'
import { EMPTY_ROTATION, type AlertRotation } from './alertRotation'
import { startAlertEngine, type AlertEngine } from './startAlertEngine'

export interface AlertFeature extends DisplayFeature {
  store: ReadonlyStore<AlertRotation>
  context: Pick<FeatureContext, 'clock' | 'syncStore' | 'displayStateStore'>
  /** Called by the overlay once `alertId` is on the screen. */
  reportDrawn(alertId: string): void
}

export function createAlertFeature(context: FeatureContext, platform: AlertPlatform): AlertFeature {
  const store = createStore<AlertRotation>(() => EMPTY_ROTATION)
  let engine: AlertEngine | null = null
  let stopCount = 0

  return {
    store,
    context,
    reportDrawn: (alertId) => engine?.reportDrawn(alertId),
    async start() {
      const stopCountAtStart = stopCount
      const cache = await readAlertCache(context)
      if (stopCount !== stopCountAtStart) return
      engine ??= startAlertEngine({ context, tonePlayer: platform.tonePlayer, store, cache })
    },
    stop() {
      stopCount += 1
      engine?.stop()
      engine = null
      store.setState(EMPTY_ROTATION)
    },
    clear: () => context.keyValueStore.removeItem(ALERT_CACHE_KEY),
  }
}
