import type { SenderDevice } from '@hallbeam/mirror-protocol/sender'
import type { ComponentType } from 'react'
import type { StateStorage } from 'zustand/middleware'

/** A resolved DNS-SD instance. Any device on the network can advertise one. */
export interface DisplayAdvertisement {
  connectionName: string
  server: string
  lanUrl: string
}

export interface AccessOptions {
  canPrompt: boolean
}

export interface DiscoveryListener {
  onChange(advertisements: DisplayAdvertisement[]): void
  onError(): void
}

export interface DisplayDiscovery {
  /** False if local network access is denied. */
  checkAccess(options: AccessOptions): Promise<boolean>
  /** Returns a function that stops the scan. */
  startScan(listener: DiscoveryListener): () => void
}

export interface QrScannerViewProps {
  onScan(text: string): void
  onError(): void
}

export interface QrScanner {
  /** False if camera access is denied. */
  checkAccess(options: AccessOptions): Promise<boolean>
  /** Fills its parent with the camera's picture. */
  View: ComponentType<QrScannerViewProps>
}

export interface System {
  openSettings(): void
  setKeepAwake(isEnabled: boolean): void
  vibrate(): void
  /** True if the user has denied the notification that shows while the screen is shared. */
  isSharingNotificationBlocked(): Promise<boolean>
}

export interface Services {
  senderDevice: SenderDevice
  discovery: DisplayDiscovery
  qrScanner: QrScanner
  system: System
  storage: StateStorage
  appVersion: string
  /** Used until the user has a server of their own; may be empty. */
  defaultServerUrl: string
  allowsHttpServer: boolean
}
