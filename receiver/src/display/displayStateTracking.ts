import { shallow } from 'zustand/vanilla/shallow'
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
    const { activeAlertCount, presenterName } = statusStore.getState()
    const { isBlocked } = subscriptionStore.getState()
    const state = resolveDisplayState({
      hasActiveAlert: activeAlertCount > 0,
      isMirroring: presenterName !== null,
      isBlocked,
    })
    const status = { state, isBlocked, isForeground: services.foregroundState.isForeground() }
    if (!shallow(status, displayStateStore.getState())) displayStateStore.setState(status)
  }

  statusStore.subscribe((status, previous) => {
    updateDisplayState()
    const hasNewAlert = status.activeAlertCount > previous.activeAlertCount
    const hasNewSession = status.presenterName !== null && previous.presenterName === null
    if ((hasNewAlert || hasNewSession) && !services.foregroundState.isForeground()) {
      services.kiosk.bringToFront()
    }
  })
  subscriptionStore.subscribe(updateDisplayState)
  services.foregroundState.onChange(updateDisplayState)
}
