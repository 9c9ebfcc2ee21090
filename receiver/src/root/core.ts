import { createStore, type StoreApi } from 'zustand/vanilla'
import { createCorrectedClock, type CorrectedClock } from '../clock/correctedClock'
import type { PairingRecord } from '../pairing/pairingRecord'
import type { DeviceHealth } from '../platform/kiosk'
import type { NetworkDetails } from '../platform/networkMonitor'
import { createDisplayCache, type DisplayCache } from '../sync/displayCache'
import { createLogBuffer, type LogBuffer } from '../telemetry/log'
import { redactReport, redactText } from '../telemetry/redaction'
import { createReportQueue, type ReportQueue } from '../telemetry/reportQueue'
import type { CoreServices } from './coreServices'
import type { DisplayStatus, FeatureContext, SyncObserver, SyncState } from './featureContext'

export interface DeviceState {
  deviceId: string
  health: DeviceHealth | null
  network: NetworkDetails | null
  /** Messages by code. */
  warnings: Record<string, string>
}

/** The state that outlives a pairing. Features see only its `FeatureContext` part. */
export interface Core extends FeatureContext {
  services: CoreServices
  clock: CorrectedClock
  log: LogBuffer
  syncStore: StoreApi<SyncState>
  displayStateStore: StoreApi<DisplayStatus>
  deviceStore: StoreApi<DeviceState>
  displayCache: DisplayCache
  reportQueue: ReportQueue
  syncObservers: Set<SyncObserver>
  /** The monotonic time at which the app started. */
  startMs: number
  lastSyncDurationMs: number | null
  pairing: PairingRecord | null
  refreshNetworkDetails(): Promise<void>
  /** Logs a failure of `step` instead of passing it on, for steps that others must outlive. */
  runGuarded(description: string, step: () => unknown): Promise<void>
}

export function createCore(services: CoreServices): Core {
  const { keyValueStore } = services
  const clock = createCorrectedClock(services.deviceClock, keyValueStore)
  const redact = (text: string): string =>
    redactText(text, core.pairing ? [core.pairing.credential, core.pairing.revocationToken] : [])
  const log = createLogBuffer(clock, redact)

  const core: Core = {
    services,
    clock,
    log,
    keyValueStore,
    notifier: services.notifier,
    syncStore: createStore<SyncState>(() => ({
      response: null,
      lastSyncAtMs: null,
      isSocketConnected: false,
      isServerReachable: true,
    })),
    displayStateStore: createStore<DisplayStatus>(() => ({
      state: 'idle',
      isBlocked: false,
      isForeground: services.foregroundState.isForeground(),
    })),
    deviceStore: createStore<DeviceState>(() => ({
      deviceId: '',
      health: null,
      network: null,
      warnings: {},
    })),
    displayCache: createDisplayCache(keyValueStore, services.secureStore),
    reportQueue: createReportQueue(keyValueStore, (error) =>
      log.error('Storing the reports failed', error),
    ),
    syncObservers: new Set(),
    startMs: clock.getMonotonicMs(),
    lastSyncDurationMs: null,
    pairing: null,
    bringToFront: services.kiosk.bringToFront,

    getServerSession: () =>
      core.pairing && { serverUrl: core.pairing.serverUrl, credential: core.pairing.credential },

    observeSync(observer) {
      core.syncObservers.add(observer)
      return () => core.syncObservers.delete(observer)
    },

    enqueueReport(content) {
      const occurredAt = new Date(clock.getNowMs()).toISOString()
      core.reportQueue.add({
        ...redactReport(content, redact),
        id: services.createUuid(),
        occurredAt,
      })
    },

    setWarning(code, message) {
      const { [code]: currentMessage = null, ...warnings } = core.deviceStore.getState().warnings
      if (message === currentMessage) return
      core.deviceStore.setState({ warnings: message ? { ...warnings, [code]: message } : warnings })
    },

    refreshNetworkDetails: () =>
      core.runGuarded('Reading the network details', async () => {
        core.deviceStore.setState({ network: await services.networkMonitor.getDetails() })
      }),

    async runGuarded(description, step) {
      try {
        await step()
      } catch (error) {
        log.error(`${description} failed`, error)
      }
    },
  }
  return core
}
