import { millisecondsInMinute } from 'date-fns/constants'
import { useEffect, useReducer, useState, type ReactElement } from 'react'
import { useReceiver } from '../root/receiverContext'
import { DiagnosticsPanel } from './DiagnosticsPanel'
import { PinPad } from './PinPad'

export const IDLE_TIMEOUT_MS = 5 * millisecondsInMinute

/** The PIN pad, then Diagnostics. Unmounting locks it again. `onClose` must be stable. */
export function PinProtectedDiagnostics({ onClose }: { onClose(): void }): ReactElement {
  const { clock, services } = useReceiver().core
  const [isUnlocked, setIsUnlocked] = useState(false)
  const [activityCount, recordActivity] = useReducer((count: number) => count + 1, 0)

  useEffect(() => services.remoteControl.onKey(() => recordActivity()), [services])
  useEffect(() => clock.setTimeout(onClose, IDLE_TIMEOUT_MS), [clock, onClose, activityCount])

  return isUnlocked ? (
    <DiagnosticsPanel onActivity={recordActivity} onExit={onClose} />
  ) : (
    <PinPad onActivity={recordActivity} onUnlock={() => setIsUnlocked(true)} onCancel={onClose} />
  )
}
