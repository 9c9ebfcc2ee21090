import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { useAppModel } from '../root/appContext'
import { returnToDisplayList } from '../root/navigation'
import { SettingsScreen } from './SettingsScreen'

export function SettingsRoute(): ReactElement {
  const { preferencesStore, settingsStore, services } = useAppModel()
  const preferences = useStore(preferencesStore)
  const settings = useStore(settingsStore)
  return (
    <SettingsScreen
      senderName={preferences.senderName}
      defaultSenderName={services.senderDevice.defaultName}
      serverUrl={settings.serverUrl}
      allowsHttpServer={services.allowsHttpServer}
      hasRecentDisplays={preferences.recentDisplays.length > 0}
      appVersion={services.appVersion}
      onSenderNameChange={(senderName) => preferencesStore.setState({ senderName })}
      onServerUrlChange={(serverUrl) => settingsStore.setState({ serverUrl })}
      onClearRecentDisplays={() => preferencesStore.setState({ recentDisplays: [] })}
      onBack={returnToDisplayList}
    />
  )
}
