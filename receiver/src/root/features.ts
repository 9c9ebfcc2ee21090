import { createStore } from 'zustand/vanilla'
import { createAlertFeature, type AlertFeature } from '../alerts/createAlertFeature'
import { createMirroringFeature, type MirroringFeature } from '../mirroring/createMirroringFeature'
import type { AlertPlatform } from '../platform/alerts/alertPlatform'
import type { MirroringPlatform } from '../platform/mirroring/mirroringPlatform'
import type { SignagePlatform } from '../platform/signage/signagePlatform'
import { createSignageFeature, type SignageFeature } from '../signage/createSignageFeature'
import type { FeatureContext } from './featureContext'
import type { DisplayFeatures, FeatureStatus } from './featureStatus'

export interface FeaturePlatforms {
  alerts: AlertPlatform
  mirroring: MirroringPlatform
  signage: SignagePlatform
}

export interface Features extends DisplayFeatures {
  alerts: AlertFeature
  mirroring: MirroringFeature
  signage: SignageFeature
}

export function createFeatures(context: FeatureContext, platforms: FeaturePlatforms): Features {
  const alerts = createAlertFeature(context, platforms.alerts)
  const mirroring = createMirroringFeature(context, platforms.mirroring)
  const signage = createSignageFeature(context, platforms.signage)

  function getStatus(): FeatureStatus {
    const { presenter, code, engineStatus, lanUrl } = mirroring.store.getState()
    const { nowPlaying, storedFileCount, totalFileCount } = signage.store.getState()
    return {
      activeAlertIds: alerts.store.getState().alerts.map(({ id }) => id),
      presenterName: presenter?.sender.name ?? null,
      mirroringCode: engineStatus === 'running' ? code : null,
      lanUrl,
      nowPlaying,
      storedFileCount,
      totalFileCount,
    }
  }

  const statusStore = createStore(getStatus)
  for (const { store } of [alerts, mirroring, signage]) {
    store.subscribe(() => statusStore.setState(getStatus()))
  }
  return { alerts, mirroring, signage, statusStore }
}
