import type { StoreApi } from 'zustand/vanilla'
import type { TonePlayer } from '../platform/alerts/alertPlatform'
import type { CancelTimer } from '../platform/deviceClock'
import type { NotifierMessage } from '../platform/notifier'
import type { FeatureContext, SyncResponse } from '../root/featureContext'
import { writeAlertCache, type AlertCache } from './alertCache'
import { applyAlertEvent, applySyncReply, type AlertEvent } from './alertLedger'
import {
  advanceRotation,
  ROTATION_INTERVAL_MS,
  setRotationAlerts,
  type AlertRotation,
} from './alertRotation'
import { getExpiryMs, listVisibleAlerts, type Alert } from './alertRules'
import { decideTone, isToneForbidden } from './toneRules'

/** Also keeps the delay of an alert that expires in a month below the 32-bit timer limit. */
const MAX_EXPIRY_CHECK_DELAY_MS = 60_000
/** A sync in flight may bring a silent alert that was missed offline, so the tone waits for it. */
export const MAX_TONE_HOLD_MS = 2000

export interface AlertEngine {
  reportDrawn(alertId: string): void
  stop(): void
}

interface AlertEngineOptions {
  context: FeatureContext
  tonePlayer: TonePlayer
  store: StoreApi<AlertRotation>
  cache: AlertCache
}

/** Turns events, sync replies and the passing of time into the alerts on screen and the tone. */
export function startAlertEngine({
  context,
  tonePlayer,
  store,
  cache,
}: AlertEngineOptions): AlertEngine {
  const { clock, log } = context
  let { ledger, toneHistory, reportedAlertIds } = cache
  const startedAtMonotonicMs = clock.getMonotonicMs()
  /** Null while no sync is in flight. */
  let eventsDuringSync: AlertEvent[] | null = null
  let cancelToneHold: CancelTimer | null = null
  let cancelExpiryCheck: CancelTimer | undefined
  let cancelRotation: CancelTimer | undefined
  let isStopped = false

  /** With an implausible clock this is a lower bound, so an alert may clear late but never early. */
  function getNowMs(): number {
    if (clock.isTrusted()) return clock.getNowMs()
    return cache.savedAtMs + clock.getMonotonicMs() - startedAtMonotonicMs
  }

  function saveCache(): void {
    void writeAlertCache(context, { ledger, toneHistory, reportedAlertIds, savedAtMs: getNowMs() })
  }

  function controlTone(action: keyof TonePlayer): void {
    try {
      tonePlayer[action]()
    } catch (error) {
      log.error(`The alert tone failed to ${action}`, error)
    }
  }

  function updateTone(activeAlerts: Alert[]): void {
    if (isToneForbidden(activeAlerts)) controlTone('stop')
    const { shouldPlay, history } = decideTone(toneHistory, activeAlerts)
    if (history === toneHistory || (shouldPlay && cancelToneHold)) return
    toneHistory = history
    saveCache()
    if (shouldPlay) controlTone('play')
  }

  function updateRotation(activeAlerts: Alert[]): void {
    const previousAlert = store.getState().currentAlert
    const rotation = setRotationAlerts(store.getState(), listVisibleAlerts(activeAlerts))
    if (rotation.currentAlert?.id !== previousAlert?.id) {
      cancelRotation?.()
      if (rotation.currentAlert) {
        cancelRotation = clock.setInterval(
          () => store.setState(advanceRotation),
          ROTATION_INTERVAL_MS,
        )
      }
    }
    store.setState(rotation)
  }

  function evaluateAlerts(): void {
    const nowMs = getNowMs()
    const activeAlerts = ledger.alerts.filter((alert) => getExpiryMs(alert) > nowMs)
    cancelExpiryCheck?.()
    if (activeAlerts.length > 0) {
      const delaysMs = activeAlerts.map((alert) => getExpiryMs(alert) - nowMs)
      cancelExpiryCheck = clock.setTimeout(
        checkExpiry,
        Math.min(MAX_EXPIRY_CHECK_DELAY_MS, ...delaysMs),
      )
    }
    updateRotation(activeAlerts)
    updateTone(activeAlerts)
  }

  /** Saving the time keeps an expired alert from returning after a boot with a wrong clock. */
  function checkExpiry(): void {
    evaluateAlerts()
    saveCache()
  }

  function releaseToneHold(): void {
    cancelToneHold?.()
    cancelToneHold = null
    evaluateAlerts()
  }

  function handleMessage(message: NotifierMessage): void {
    if (message.type !== 'alert:new' && message.type !== 'alert:cancel') return
    eventsDuringSync?.push(message)
    ledger = applyAlertEvent(ledger, message)
    evaluateAlerts()
    saveCache()
    log.info(
      message.type === 'alert:new'
        ? `Alert ${message.alert.id} received`
        : `Alert ${message.alertIds.join(', ')} cancelled`,
    )
  }

  function handleSyncStart(): (response: SyncResponse | null) => void {
    const events: AlertEvent[] = []
    eventsDuringSync = events
    cancelToneHold ??= clock.setTimeout(releaseToneHold, MAX_TONE_HOLD_MS)
    return (response) => {
      if (isStopped) return
      eventsDuringSync = null
      if (response) ledger = applySyncReply(ledger, response.activeAlerts, events)
      releaseToneHold()
      if (response) saveCache()
    }
  }

  const subscriptions = [
    context.notifier.onMessage(handleMessage),
    context.observeSync(handleSyncStart),
    clock.onAdjust(evaluateAlerts),
    // Android may suspend timers in the background, so expiry is checked again on the way back.
    context.displayStateStore.subscribe((status, previousStatus) => {
      if (status.isForeground && !previousStatus.isForeground) evaluateAlerts()
    }),
  ]
  evaluateAlerts()

  return {
    reportDrawn(alertId) {
      if (!context.displayStateStore.getState().isForeground) return
      const drawnRef = ledger.alerts.find((alert) => alert.id === alertId)?.providerRef
      const unreportedIds = ledger.alerts
        .filter((alert) => alert.providerRef === drawnRef && !reportedAlertIds.includes(alert.id))
        .map((alert) => alert.id)
      if (unreportedIds.length === 0) return
      for (const id of unreportedIds) context.enqueueReport({ type: 'alert_shown', alertId: id })
      const knownIds = reportedAlertIds.filter((id) =>
        ledger.alerts.some((alert) => alert.id === id),
      )
      reportedAlertIds = [...knownIds, ...unreportedIds]
      saveCache()
    },
    stop() {
      isStopped = true
      for (const release of [...subscriptions, cancelToneHold, cancelExpiryCheck, cancelRotation])
        release?.()
      controlTone('stop')
    },
  }
}
