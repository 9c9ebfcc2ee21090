import type { DeviceClock } from '../platform/deviceClock'
import type { DeviceInfo } from '../platform/deviceInfo'
import type { ForegroundState } from '../platform/foregroundState'
import type { KeyValueStore } from '../platform/keyValueStore'
import type { Kiosk } from '../platform/kiosk'
import type { NetworkMonitor } from '../platform/networkMonitor'
import type { Notifier } from '../platform/notifier'
import type { RemoteControl } from '../platform/remoteControl'
import type { SubscriptionStatus } from '../subscription/subscriptionStatus'
import type { DeviceApi, Fetch } from '../sync/deviceApi'

/** The device capabilities that pairing, sync and diagnostics need. */
export interface CoreServices {
  deviceInfo: DeviceInfo
  deviceClock: DeviceClock
  keyValueStore: KeyValueStore
  secureStore: KeyValueStore
  fetch: Fetch
  notifier: Notifier
  createSubscriptionStatus(api: DeviceApi): SubscriptionStatus
  kiosk: Kiosk
  remoteControl: RemoteControl
  networkMonitor: NetworkMonitor
  foregroundState: ForegroundState
  createUuid(): string
}
