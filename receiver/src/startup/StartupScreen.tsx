import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { useReceiver } from '../root/receiverContext'
import { StartupView } from './StartupView'

export function StartupScreen(): ReactElement {
  const isServerReachable = useStore(useReceiver().core.syncStore, (sync) => sync.isServerReachable)
  return <StartupView isRetrying={!isServerReachable} />
}
