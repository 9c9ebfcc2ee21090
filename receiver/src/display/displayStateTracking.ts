import { shallow } from 'zustand/vanilla/shallow'
import type { CancelTimer } from '../platform/deviceClock'
import type { Core } from '../root/core'
import type { ReadonlyStore } from '../root/featureContext'
import type { FeatureStatus } from '../root/featureStatus'
import type { SubscriptionState } from '../subscription/subscriptionMonitor'
import { resolveDisplayState } from './displayState'

/** Long enough for an administrator to repair the network in TV settings during an alert. */
export const ALERT_FRONT_INTERVAL_MS = 60_000

/** Keeps `displayStateStore` current, and brings the app to the front for an alert or a session. */
export function trackDisplayState(
  { clock, displayStateStore, services }: Core,
  statusStore: ReadonlyStore<FeatureStatus>,
  subscriptionStore: ReadonlyStore<SubscriptionState>,
): void {
  let cancelFrontRequests: CancelTimer | undefined

  function updateDisplayState(): void {
    const { activeAlertIds, presenterName } = statusStore.getState()
    const { isBlocked } = subscriptionStore.getState()
    const state = resolveDisplayState({
      hasActiveAlert: activeAlertIds.length > 0,
      isMirroring: presenterName !== null,
      isBlocked,
    })
    const status = { state, isBlocked, isForeground: services.foregroundState.isForeground() }
    if (!shallow(status, displayStateStore.getState())) displayStateStore.setState(status)
  }

  statusStore.subscribe((status, previous) => {
    updateDisplayState()
    const hasNewAlert = status.activeAlertIds.some((id) => !previous.activeAlertIds.includes(id))
    const hasNewSession = status.presenterName !== null && previous.presenterName === null
    if ((hasNewAlert || hasNewSession) && !services.foregroundState.isForeground()) {
      services.kiosk.bringToFront()
    }
  })
  // The Home key covers an active alert, and Android can ignore a request to come to the front.
  displayStateStore.subscribe(({ state, isForeground }) => {
    cancelFrontRequests?.()
    if (state !== 'alerting' || isForeground) return
    cancelFrontRequests = clock.setInterval(services.kiosk.bringToFront, ALERT_FRONT_INTERVAL_MS)
  })
  subscriptionStore.subscribe(updateDisplayState)
  services.foregroundState.onChange(updateDisplayState)
}
