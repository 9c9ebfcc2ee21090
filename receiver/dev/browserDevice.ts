import type { KeyValueStore } from '../src/platform/keyValueStore'
import type { CrashRecord, Kiosk } from '../src/platform/kiosk'
import type { NetworkMonitor } from '../src/platform/networkMonitor'

const SECURE_KEY_PREFIX = 'secure.'
const CRASH_STORAGE_KEY = 'hallbeam-preview-crash'

/** Not encrypted: a browser has no Keystore. */
export const browserSecureStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
}

/** A browser reveals neither its link type nor its address. */
export const browserNetworkMonitor: NetworkMonitor = {
  getDetails: async () =>
    navigator.onLine
      ? { type: 'other', wifiName: null, ipAddress: '127.0.0.1' }
      : { type: 'none', wifiName: null, ipAddress: null },
}

/** A reload stands in for a restart, and an uncaught error for a crash. */
export function createBrowserKiosk(): Kiosk {
  addEventListener('error', ({ message, error }) => {
    const record: CrashRecord = {
      message,
      stack: error instanceof Error ? (error.stack ?? '') : '',
    }
    localStorage.setItem(CRASH_STORAGE_KEY, JSON.stringify(record))
  })
  return {
    startBackgroundService() {},
    bringToFront: () => window.focus(),
    restartApp: () => location.reload(),
    openSystemSettings: () => console.info('A TV opens its system settings here.'),
    clearWebsiteData: async () => {},
    requestPermissions: async () => {},
    getManagedServerAddress: async () => null,
    async getHealth() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate()
      return {
        isBackgroundServiceRunning: true,
        isBackgroundRestricted: false,
        canComeToFront: true,
        areNotificationsEnabled: true,
        freeStorageBytes: quota - usage,
        usedMemoryBytes: 0,
      }
    },
    async takeCrashRecords() {
      const text = localStorage.getItem(CRASH_STORAGE_KEY)
      localStorage.removeItem(CRASH_STORAGE_KEY)
      return text ? [JSON.parse(text) as CrashRecord] : []
    },
  }
}
