import { router, useIsFocused } from 'expo-router'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { InputScope, useRemoteKey } from '../components/focus'
import { useReceiver } from '../root/receiverContext'
import { BlockedView } from '../subscription/BlockedView'
import { DisplayLayers } from './DisplayLayers'

/** Idle, Mirroring and Blocked. */
export function DisplayScreen(): ReactElement | null {
  const { syncStore, displayStateStore } = useReceiver().core
  const response = useStore(syncStore, (sync) => sync.response)
  const isServerReachable = useStore(syncStore, (sync) => sync.isServerReachable)
  const isBlocked = useStore(displayStateStore, (status) => status.isBlocked)
  const isFocused = useIsFocused()

  useRemoteKey((key) => {
    if (key === 'longBack' || key === 'longSelect') router.navigate('/diagnostics')
  })

  if (!response) return null
  return (
    <InputScope isEnabled={isFocused}>
      {isBlocked ? (
        <BlockedView displayName={response.display.name} isServerReachable={isServerReachable} />
      ) : (
        <DisplayLayers response={response} />
      )}
    </InputScope>
  )
}
