import { shallow } from 'zustand/vanilla/shallow'
import type { CancelTimer } from '../platform/deviceClock'
import type { Unsubscribe } from '../platform/eventEmitter'
import type { DisplayStateMessage } from '../platform/notifier'
import type { Core } from '../root/core'
import type { ReadonlyStore } from '../root/featureContext'
import type { FeatureStatus } from '../root/featureStatus'

/** An alert starts and ends on every display at once, and their replies would delay the next one. */
export const ALERT_STATE_SPREAD_MS = 2000

/** Sends `display:state` on every connect and on every change, which keeps the dashboard live. */
export function startStateReporting(
  core: Core,
  statusStore: ReadonlyStore<FeatureStatus>,
): Unsubscribe {
  let lastSentMessage: DisplayStateMessage | null = null
  let cancelTimer: CancelTimer | null = null

  function sendChangedState(): void {
    const { nowPlaying, presenterName } = statusStore.getState()
    const message = { status: core.displayStateStore.getState().state, nowPlaying, presenterName }
    if (shallow(message, lastSentMessage)) return
    lastSentMessage = message
    core.services.notifier.sendState(message)
  }

  function cancelDelayedSend(): void {
    cancelTimer?.()
    cancelTimer = null
  }

  function handleChange(): void {
    if (!core.syncStore.getState().isSocketConnected) {
      cancelDelayedSend()
      lastSentMessage = null
      return
    }
    if (cancelTimer) return
    const isAlerting = core.displayStateStore.getState().state === 'alerting'
    if (lastSentMessage && isAlerting !== (lastSentMessage.status === 'alerting')) {
      cancelTimer = core.clock.setTimeout(() => {
        cancelTimer = null
        sendChangedState()
      }, Math.random() * ALERT_STATE_SPREAD_MS)
    } else {
      sendChangedState()
    }
  }

  const subscriptions = [core.syncStore, core.displayStateStore, statusStore].map((store) =>
    store.subscribe(handleChange),
  )
  return () => {
    cancelDelayedSend()
    for (const unsubscribe of subscriptions) unsubscribe()
  }
}
