import type { Core } from '../root/core'
import type { ReadonlyStore } from '../root/featureContext'
import type { FeatureStatus } from '../root/featureStatus'
import type { SubscriptionState } from '../subscription/subscriptionMonitor'
import { resolveDisplayState } from './displayState'

/** Keeps `displayStateStore` current, and brings the app to the front for an alert or a session. */
export function trackDisplayState(
  { displayStateStore, services }: Core,
  statusStore: ReadonlyStore<FeatureStatus>,
  subscriptionStore: ReadonlyStore<SubscriptionState>,
): void {
  function updateDisplayState(): void {
    const { hasActiveAlert, presenterName } = statusStore.getState()
    const { isBlocked } = subscriptionStore.getState()
    const isMirroring = presenterName !== null
    const state = resolveDisplayState({ hasActiveAlert, isBlocked, isMirroring })
    const isForeground = services.foregroundState.isForeground()
    const previous = displayStateStore.getState()
    const hasStateChanged = state !== previous.state
    if (
      hasStateChanged ||
      isBlocked !== previous.isBlocked ||
      isForeground !== previous.isForeground
    ) {
      displayStateStore.setState({ state, isBlocked, isForeground })
    }
    if (hasStateChanged && !isForeground && (state === 'alerting' || state === 'mirroring')) {
      services.kiosk.bringToFront()
    }
  }

  statusStore.subscribe(updateDisplayState)
  subscriptionStore.subscribe(updateDisplayState)
  services.foregroundState.onChange(updateDisplayState)
}
