import {
  createPreferencesStore,
  createSender,
  type PersistedStore,
  type PreferencesStore,
  type Sender,
} from '@hallbeam/mirror-protocol/sender'
import { createContext, use } from 'react'
import { createNearbyDisplays, type NearbyDisplays } from '../discovery/nearbyDisplays'
import type { Services } from '../platform/services'
import { createSettingsStore, type AppSettings } from '../settings/appSettings'

/** Lives outside React, so a presentation outlasts the Android activity. */
export interface AppModel {
  services: Services
  sender: Sender
  preferencesStore: PreferencesStore
  settingsStore: PersistedStore<AppSettings>
  nearbyDisplays: NearbyDisplays
}

export const AppContext = createContext<AppModel | null>(null)

export function createAppModel(services: Services): AppModel {
  const preferencesStore = createPreferencesStore(services.storage)
  const settingsStore = createSettingsStore(services)
  const sender = createSender(services.senderDevice, preferencesStore)

  // A server is adopted only once it has led to a display: a link alone cannot set one.
  sender.store.subscribe((state) => {
    if (state.phase !== 'presenting' || settingsStore.getState().serverUrl) return
    settingsStore.setState({ serverUrl: state.target.serverUrl })
  })

  const nearbyDisplays = createNearbyDisplays(services)
  return { services, sender, preferencesStore, settingsStore, nearbyDisplays }
}

export function useAppModel(): AppModel {
  const model = use(AppContext)
  if (!model) throw new Error('useAppModel was called outside AppContext.')
  return model
}
