import { registerRootComponent } from 'expo'
import { randomUUID } from 'expo-crypto'
import { createExpoAlertPlatform } from './src/platform/alerts/expoAlertPlatform'
import { readAndroidDeviceInfo } from './src/platform/androidDeviceInfo'
import { androidKeyValueStore } from './src/platform/androidKeyValueStore'
import {
  androidKiosk,
  androidRemoteControl,
  getElapsedRealtimeMs,
} from './src/platform/androidKiosk'
import { createAndroidNetworkMonitor } from './src/platform/androidNetworkMonitor'
import { androidSecureStore } from './src/platform/androidSecureStore'
import { createDeviceClock } from './src/platform/deviceClock'
import { followDeviceDateSettings } from './src/platform/deviceDateSettings'
import { appForegroundState } from './src/platform/foregroundState'
import { createMirroringPlatform } from './src/platform/mirroring/createMirroringPlatform'
import { createExpoSignagePlatform } from './src/platform/signage/expoSignagePlatform'
import { createSocketNotifier } from './src/platform/socketNotifier'
import { createRoot } from './src/root/createRoot'
import { createServerSubscriptionStatus } from './src/subscription/subscriptionStatus'

followDeviceDateSettings(appForegroundState)

const deviceClock = createDeviceClock(getElapsedRealtimeMs)

registerRootComponent(
  createRoot({
    deviceInfo: readAndroidDeviceInfo(),
    deviceClock,
    keyValueStore: androidKeyValueStore,
    secureStore: androidSecureStore,
    fetch: (request) => fetch(request),
    notifier: createSocketNotifier(deviceClock),
    createSubscriptionStatus: createServerSubscriptionStatus,
    kiosk: androidKiosk,
    remoteControl: androidRemoteControl,
    networkMonitor: createAndroidNetworkMonitor(),
    foregroundState: appForegroundState,
    createUuid: randomUUID,
    alerts: createExpoAlertPlatform(),
    mirroring: createMirroringPlatform(),
    signage: createExpoSignagePlatform(),
  }),
)
