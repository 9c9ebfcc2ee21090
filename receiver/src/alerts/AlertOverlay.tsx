import { millisecondsInMinute } from 'date-fns/constants'
import { useEffect, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useNowMs } from '../clock/useNowMs'
import { AlertScreen } from './AlertScreen'
import type { AlertFeature } from './createAlertFeature'

/** Covers its parent while an alert is active, and reports each alert once it has been drawn. */
export function AlertOverlay({ feature }: { feature: AlertFeature }): ReactElement | null {
  const { clock, syncStore, displayStateStore } = feature.context
  const { alerts, currentAlert, turnCounts } = useStore(feature.store)
  const isForeground = useStore(displayStateStore, (status) => status.isForeground)
  const timeZone = useStore(syncStore, (sync) => sync.response?.display.timeZone ?? null)
  const nowMs = useNowMs(clock, millisecondsInMinute)

  // `alerts` is a dependency because a duplicate of the drawn alert needs its own report.
  useEffect(() => {
    if (!currentAlert || !isForeground) return
    const frameId = requestAnimationFrame(() => feature.reportDrawn(currentAlert.id))
    return () => cancelAnimationFrame(frameId)
  }, [feature, currentAlert, isForeground, alerts])

  if (!currentAlert) return null
  return (
    <AlertScreen
      alert={currentAlert}
      alertIndex={alerts.indexOf(currentAlert)}
      alertCount={alerts.length}
      turnIndex={turnCounts[currentAlert.id] ?? 0}
      nowMs={nowMs}
      timeZone={timeZone}
    />
  )
}
