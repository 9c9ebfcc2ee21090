import { PermissionsAndroid } from 'react-native'
import { KioskModule } from '../../modules/kiosk'
import type { Kiosk } from './kiosk'
import type { RemoteControl } from './remoteControl'

export const androidKiosk: Kiosk = {
  startBackgroundService: () => KioskModule.startBackgroundService(),
  bringToFront: () => KioskModule.bringToFront(),
  restartApp: () => KioskModule.restartApp(),
  openSystemSettings: () => KioskModule.openSystemSettings(),
  clearWebsiteData: () => KioskModule.clearWebsiteData(),
  getManagedServerAddress: () => KioskModule.getManagedServerAddress(),
  getHealth: () => KioskModule.getHealth(),
  takeCrashRecords: () => KioskModule.takeCrashRecords(),
  async requestPermissions() {
    const { areNotificationsEnabled } = await KioskModule.getHealth()
    if (areNotificationsEnabled) return
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS)
  },
}

export const androidRemoteControl: RemoteControl = {
  onKey(listener) {
    const subscription = KioskModule.addListener('onRemoteKey', ({ key }) => listener(key))
    return () => subscription.remove()
  },
}

/** Unlike `performance.now`, it also counts the time that the device spent asleep. */
export function getElapsedRealtimeMs(): number {
  return KioskModule.getElapsedRealtimeMs()
}
