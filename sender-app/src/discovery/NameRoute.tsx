import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useAppModel } from '../root/appContext'
import { getConnectHref, returnToDisplayList } from '../root/navigation'
import { NameScreen } from './NameScreen'

export function NameRoute(): ReactElement {
  const { settingsStore, services } = useAppModel()
  const { server } = useLocalSearchParams<{ server?: string }>()
  return (
    <NameScreen
      initialServerUrl={server ? String(server) : settingsStore.getState().serverUrl}
      allowsHttpServer={services.allowsHttpServer}
      onSubmit={(link) => router.navigate(getConnectHref(link))}
      onBack={returnToDisplayList}
    />
  )
}
