import type { DisplayFeature, ReadonlyStore } from './featureContext'

/** What the rest of the receiver reads from signage, mirroring and alerts. */
export interface FeatureStatus {
  activeAlertIds: string[]
  /** Non-null while a session is on screen. */
  presenterName: string | null
  /** Null while the engine is not running. */
  mirroringCode: string | null
  lanUrl: string | null
  nowPlaying: string | null
  storedFileCount: number
  totalFileCount: number
}

export interface DisplayFeatures {
  alerts: DisplayFeature
  mirroring: DisplayFeature
  signage: DisplayFeature
  statusStore: ReadonlyStore<FeatureStatus>
}
