import { millisecondsInMinute } from 'date-fns/constants'
import { router } from 'expo-router'
import { useEffect, useReducer, useState, type ReactElement } from 'react'
import { useReceiver } from '../root/receiverContext'
import { DiagnosticsPanel } from './DiagnosticsPanel'
import { PinPad } from './PinPad'

export const IDLE_TIMEOUT_MS = 5 * millisecondsInMinute

function closeDiagnostics(): void {
  router.dismissTo('/display')
}

/** The PIN pad, then Diagnostics. Leaving the route locks it again. */
export function DiagnosticsScreen(): ReactElement {
  const { clock, services } = useReceiver().core
  const [isUnlocked, setIsUnlocked] = useState(false)
  const [activityCount, recordActivity] = useReducer((count: number) => count + 1, 0)

  useEffect(() => services.remoteControl.onKey(() => recordActivity()), [services])
  useEffect(() => clock.setTimeout(closeDiagnostics, IDLE_TIMEOUT_MS), [clock, activityCount])

  return isUnlocked ? (
    <DiagnosticsPanel onActivity={recordActivity} onExit={closeDiagnostics} />
  ) : (
    <PinPad
      onActivity={recordActivity}
      onUnlock={() => setIsUnlocked(true)}
      onCancel={closeDiagnostics}
    />
  )
}
