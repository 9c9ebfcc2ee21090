import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { PinProtectedDiagnostics } from './PinProtectedDiagnostics'

function closeDiagnostics(): void {
  router.dismissTo('/display')
}

export function DiagnosticsScreen(): ReactElement {
  return <PinProtectedDiagnostics onClose={closeDiagnostics} />
}
