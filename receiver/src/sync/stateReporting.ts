import { shallow } from 'zustand/vanilla/shallow'
import type { Unsubscribe } from '../platform/eventEmitter'
import type { DisplayStateMessage } from '../platform/notifier'
import type { Core } from '../root/core'
import type { ReadonlyStore } from '../root/featureContext'
import type { FeatureStatus } from '../root/featureStatus'

/** Sends `display:state` on every connect and on every change, which keeps the dashboard live. */
export function startStateReporting(
  core: Core,
  statusStore: ReadonlyStore<FeatureStatus>,
): Unsubscribe {
  let lastSentMessage: DisplayStateMessage | null = null

  function sendChangedState(): void {
    if (!core.syncStore.getState().isSocketConnected) {
      lastSentMessage = null
      return
    }
    const { nowPlaying, presenterName } = statusStore.getState()
    const message = { status: core.displayStateStore.getState().state, nowPlaying, presenterName }
    if (shallow(message, lastSentMessage)) return
    lastSentMessage = message
    core.services.notifier.sendState(message)
  }

  const subscriptions = [core.syncStore, core.displayStateStore, statusStore].map((store) =>
    store.subscribe(sendChangedState),
  )
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
