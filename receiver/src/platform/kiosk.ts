export interface DeviceHealth {
  isBackgroundServiceRunning: boolean
  isBackgroundRestricted: boolean
  /** Android lets a background app open its screen only as an overlay app or as the home app. */
  canComeToFront: boolean
  areNotificationsEnabled: boolean
  freeStorageBytes: number
  usedMemoryBytes: number
}

export interface CrashRecord {
  message: string
  stack: string
}

/** What keeps an unattended display running and in front. */
export interface Kiosk {
  startBackgroundService(): void
  bringToFront(): void
  restartApp(): void
  openSystemSettings(): void
  /** Deletes the cookies, storage and cache of the websites that signage showed. */
  clearWebsiteData(): Promise<void>
  /** Shows a system dialog, so call it only while someone holds the remote. */
  requestPermissions(): Promise<void>
  /** The address from Android's managed configuration, as the administrator typed it. */
  getManagedServerAddress(): Promise<string | null>
  getHealth(): Promise<DeviceHealth>
  /** Returns each crash of an earlier run once. */
  takeCrashRecords(): Promise<CrashRecord[]>
}
