import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useAppModel } from '../root/appContext'
import { useIsForeground } from '../root/useIsForeground'

/** Scans only while a display can be chosen. Each return to the app checks the permission again. */
export function useNearbyScan(isEnabled: boolean): void {
  const { nearbyDisplays, sender } = useAppModel()
  const isIdle = useStore(sender.store, (state) => state.phase === 'idle')
  const shouldScan = useIsForeground() && isIdle && isEnabled
  useEffect(
    () => (shouldScan ? nearbyDisplays.startScan() : undefined),
    [shouldScan, nearbyDisplays],
  )
}
