import { Redirect, router } from 'expo-router'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { useAppModel } from '../root/appContext'
import { getConnectHref } from '../root/navigation'
import { FindScreen } from './FindScreen'

export function FindRoute(): ReactElement {
  const { nearbyDisplays, preferencesStore, sender, services } = useAppModel()
  const nearby = useStore(nearbyDisplays.store)
  const recentDisplays = useStore(preferencesStore, (preferences) => preferences.recentDisplays)
  const activeTarget = useStore(sender.store, (state) =>
    state.phase === 'idle' ? null : state.target,
  )

  // Android recreates the activity at this route while a presentation goes on.
  if (activeTarget) return <Redirect href={getConnectHref(activeTarget)} />
  return (
    <FindScreen
      nearby={nearby}
      recentDisplays={recentDisplays}
      onSelect={(display) => router.navigate(getConnectHref(display))}
      onScan={() => router.navigate('/scan')}
      onTypeName={() => router.navigate('/name')}
      onOpenSettings={() => router.navigate('/settings')}
      onOpenSystemSettings={services.system.openSettings}
    />
  )
}
