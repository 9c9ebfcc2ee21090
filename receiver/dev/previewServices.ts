import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import appConfig from '../app.json'
import { createExpoAlertPlatform } from '../src/platform/alerts/expoAlertPlatform'
import { createDeviceClock } from '../src/platform/deviceClock'
import { appForegroundState } from '../src/platform/foregroundState'
import { createSocketNotifier } from '../src/platform/socketNotifier'
import type { ReceiverServices } from '../src/root/createRoot'
import { createServerSubscriptionStatus } from '../src/subscription/subscriptionStatus'
import { browserNetworkMonitor, browserSecureStore, createBrowserKiosk } from './browserDevice'
import { createKeyboardRemoteControl } from './keyboardRemoteControl'
import { createPreviewMirroringPlatform } from './mirroring/previewMirroringPlatform'
import type { PreviewSettings } from './previewSettings'
import { createPreviewSignagePlatform } from './signage/previewSignagePlatform'

/** The real adapters wherever a browser can run them, and stand-ins for the rest. */
export function createPreviewServices(settings: PreviewSettings): ReceiverServices {
  const deviceClock = createDeviceClock(() => performance.now())
  return {
    deviceInfo: {
      model: 'Browser preview',
      appVersion: appConfig.expo.version,
      defaultServerAddress: settings.serverUrl,
      isHttpAllowed: true,
    },
    deviceClock,
    keyValueStore: AsyncStorage,
    secureStore: browserSecureStore,
    fetch: (request) => fetch(request),
    notifier: createSocketNotifier(deviceClock),
    createSubscriptionStatus: createServerSubscriptionStatus,
    kiosk: createBrowserKiosk(),
    remoteControl: createKeyboardRemoteControl(),
    networkMonitor: browserNetworkMonitor,
    foregroundState: appForegroundState,
    createUuid: randomUUID,
    alerts: createExpoAlertPlatform(),
    mirroring: createPreviewMirroringPlatform(settings.bridgeUrl),
    signage: createPreviewSignagePlatform(),
  }
}
