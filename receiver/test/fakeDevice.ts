import { randomUUID } from 'node:crypto'
import { createFakeNotifier, type FakeNotifier } from '../dev/fakeNotifier'
import { createEventEmitter } from '../src/platform/eventEmitter'
import type { CrashRecord, DeviceHealth, Kiosk } from '../src/platform/kiosk'
import type { NetworkDetails } from '../src/platform/networkMonitor'
import type { CoreServices } from '../src/root/coreServices'
import { createServerSubscriptionStatus } from '../src/subscription/subscriptionStatus'
import type { Fetch } from '../src/sync/deviceApi'
import type { FakeClock } from './fakeClock'
import { createFakeRemoteControl, type FakeRemoteControl } from './fakeRemoteControl'
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from './memoryKeyValueStore'
import { TEST_SERVER_URL } from './simulatedServer'

export const HEALTHY_DEVICE: DeviceHealth = {
  isBackgroundServiceRunning: true,
  isBackgroundRestricted: false,
  canComeToFront: true,
  areNotificationsEnabled: true,
  freeStorageBytes: 4_000_000_000,
  usedMemoryBytes: 200_000_000,
}

/** What a TV keeps across restarts of the app. */
export interface FakeDevice {
  keyValueStore: MemoryKeyValueStore
  secureStore: MemoryKeyValueStore
  /** How far the device's own date is ahead of the true time. */
  clockErrorMs: number
  health: DeviceHealth
  network: NetworkDetails
  defaultServerAddress: string | null
  managedServerAddress: string | null
  crashRecords: CrashRecord[]
}

export interface FakeServices extends CoreServices {
  notifier: FakeNotifier
  remoteControl: FakeRemoteControl
  kiosk: Kiosk & Record<'bringToFront' | 'restartApp' | 'clearWebsiteData', jest.Mock>
  setForeground(isForeground: boolean): void
}

export function createFakeDevice(overrides: Partial<FakeDevice> = {}): FakeDevice {
  return {
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemoryKeyValueStore(),
    clockErrorMs: 0,
    health: HEALTHY_DEVICE,
    network: { type: 'ethernet', wifiName: null, ipAddress: '192.0.2.41' },
    defaultServerAddress: TEST_SERVER_URL,
    managedServerAddress: null,
    crashRecords: [],
    ...overrides,
  }
}

/** The services of one run of the app on `device`. `clock` holds the true time. */
export function createFakeServices(
  device: FakeDevice,
  clock: FakeClock,
  fetch: Fetch,
): FakeServices {
  const foregroundChanges = createEventEmitter<void>()
  let isForeground = true
  return {
    deviceInfo: {
      model: 'Test TV',
      appVersion: '1.0.0',
      defaultServerAddress: device.defaultServerAddress,
      isHttpAllowed: false,
    },
    deviceClock: { ...clock, getDeviceTimeMs: () => clock.getNowMs() + device.clockErrorMs },
    keyValueStore: device.keyValueStore,
    secureStore: device.secureStore,
    fetch,
    notifier: createFakeNotifier(),
    createSubscriptionStatus: createServerSubscriptionStatus,
    remoteControl: createFakeRemoteControl(),
    networkMonitor: { getDetails: async () => device.network },
    foregroundState: { isForeground: () => isForeground, onChange: foregroundChanges.subscribe },
    createUuid: randomUUID,
    kiosk: {
      startBackgroundService: jest.fn(),
      bringToFront: jest.fn(),
      restartApp: jest.fn(),
      openSystemSettings: jest.fn(),
      clearWebsiteData: jest.fn(async () => {}),
      requestPermissions: async () => {},
      getManagedServerAddress: async () => device.managedServerAddress,
      getHealth: async () => device.health,
      takeCrashRecords: async () => device.crashRecords.splice(0),
    },
    setForeground(value) {
      isForeground = value
      foregroundChanges.emit()
    },
  }
}
