import { useCallback, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useRemoteKey } from '../components/focus'
import { PinProtectedDiagnostics } from '../diagnostics/PinProtectedDiagnostics'
import { useReceiver } from '../root/receiverContext'
import { StartupView } from './StartupView'

/** A paired display with neither cache nor server stays here, so Diagnostics opens here too. */
export function StartupScreen(): ReactElement {
  const isServerReachable = useStore(useReceiver().core.syncStore, (sync) => sync.isServerReachable)
  const [isDiagnosticsOpen, setIsDiagnosticsOpen] = useState(false)
  const closeDiagnostics = useCallback(() => setIsDiagnosticsOpen(false), [])

  useRemoteKey((key) => {
    if (!isServerReachable && (key === 'longBack' || key === 'longSelect'))
      setIsDiagnosticsOpen(true)
  })

  return (
    <>
      <StartupView isRetrying={!isServerReachable} />
      {isDiagnosticsOpen && <PinProtectedDiagnostics onClose={closeDiagnostics} />}
    </>
  )
}
