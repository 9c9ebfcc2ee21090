import { createStore } from 'zustand/vanilla'
import { createDeviceMonitorTask } from '../diagnostics/deviceMonitorTask'
import { createPinGate, type PinGate } from '../diagnostics/pinGate'
import { trackDisplayState } from '../display/displayStateTracking'
import { createPairingController, type PairingController } from '../pairing/pairingController'
import { createPairingSlot, type PairingRecord } from '../pairing/pairingRecord'
import { createRevocationQueue } from '../pairing/revocationQueue'
import { readPairingRecord, reportEarlierCrashes, restoreDeviceId } from '../startup/restoreDevice'
import {
  createSubscriptionMonitor,
  type SubscriptionState,
} from '../subscription/subscriptionMonitor'
import { openServerConnection, type ServerConnection } from '../sync/serverConnection'
import { createCore, type Core } from './core'
import type { CoreServices } from './coreServices'
import type { FeatureContext, ReadonlyStore } from './featureContext'
import type { DisplayFeatures } from './featureStatus'

export type Phase = 'starting' | 'unpaired' | 'paired'

/** The running app without its views, so that it also works with no activity on screen. */
export interface Receiver<Features extends DisplayFeatures = DisplayFeatures> {
  core: Core
  features: Features
  phaseStore: ReadonlyStore<{ phase: Phase }>
  subscriptionStore: ReadonlyStore<SubscriptionState>
  pairingController: PairingController
  pinGate: PinGate
  start(): Promise<void>
  refreshDeviceState(): Promise<void>
  resync(): Promise<boolean>
  sendLogs(): Promise<boolean>
  unpair(): Promise<void>
}

export function createReceiver<Features extends DisplayFeatures>(
  services: CoreServices,
  createFeatures: (context: FeatureContext) => Features,
): Receiver<Features> {
  const core = createCore(services)
  const { log, runGuarded, syncStore } = core
  const features = createFeatures(core)
  const { alerts, mirroring, signage, statusStore } = features
  const phaseStore = createStore<{ phase: Phase }>(() => ({ phase: 'starting' }))
  const pairingSlot = createPairingSlot(services.secureStore)
  const subscriptionMonitor = createSubscriptionMonitor(core.clock, services.keyValueStore, log)
  const revocationQueue = createRevocationQueue(core)
  const deviceMonitor = createDeviceMonitorTask(core)
  const pinGate = createPinGate(core)
  const pairingController = createPairingController(core, async (record) => {
    await pairingSlot.write(record)
    log.info('Paired')
    await enterPairedPhase(record)
  })
  let connection: ServerConnection | null = null
  let featureStarts: Promise<unknown> = Promise.resolve()

  async function enterPairedPhase(record: PairingRecord): Promise<void> {
    core.pairing = record
    await Promise.all([
      runGuarded('Reading the cache', async () =>
        syncStore.setState((await core.displayCache.read()) ?? {}),
      ),
      runGuarded('Reading the subscription', subscriptionMonitor.restore),
      runGuarded('Reading the PIN failure count', pinGate.restore),
    ])
    // Alerts must be listening before the socket opens, and must wait for no other feature.
    await runGuarded('Starting alerts', () => alerts.start())
    featureStarts = Promise.all([
      runGuarded('Starting mirroring', () => mirroring.start()),
      runGuarded('Starting signage', () => signage.start()),
    ])
    connection = openServerConnection(core, {
      session: record,
      statusStore,
      subscriptionMonitor,
      onCredentialRejected: () => void leavePairedPhase({ wasRemoved: true }),
    })
    phaseStore.setState({ phase: 'paired' })
  }

  async function leavePairedPhase({ wasRemoved }: { wasRemoved: boolean }): Promise<void> {
    if (!connection || !core.pairing) return
    connection.close()
    connection = null
    phaseStore.setState({ phase: 'starting' })
    // In this order, a power cut at any point leaves a state that the next start completes.
    if (!wasRemoved) await revocationQueue.add(core.pairing)
    await runGuarded('Deleting the credential', pairingSlot.remove)
    await featureStarts
    await Promise.all(
      [alerts, mirroring, signage].map((feature) => runGuarded('Stopping', () => feature.stop())),
    )
    core.pairing = null
    log.clear()
    await enterUnpairedPhase({ wasRemoved })
  }

  async function enterUnpairedPhase(options: { wasRemoved: boolean }): Promise<void> {
    syncStore.setState(syncStore.getInitialState())
    core.deviceStore.setState({ warnings: {} })
    const owners = [alerts, mirroring, signage, core.displayCache, subscriptionMonitor, pinGate]
    await Promise.all([
      ...owners.map((owner) => runGuarded('Clearing stored data', () => owner.clear())),
      runGuarded('Clearing website data', services.kiosk.clearWebsiteData),
    ])
    core.reportQueue.clear()
    await pairingController.start(options)
    phaseStore.setState({ phase: 'unpaired' })
  }

  async function start(): Promise<void> {
    const { kiosk, deviceInfo } = services
    trackDisplayState(core, statusStore, subscriptionMonitor.store)
    await Promise.all([
      runGuarded('Starting the background service', kiosk.startBackgroundService),
      runGuarded('Reading the clock checkpoint', core.clock.restore),
      runGuarded('Reading the device ID', () => restoreDeviceId(core)),
      runGuarded('Reading the reports', core.reportQueue.restore),
      runGuarded('Reading the pending revocations', revocationQueue.start),
    ])
    log.info(`App started: ${deviceInfo.appVersion}`)
    void deviceMonitor.runNow()

    const record = await readPairingRecord(core, pairingSlot)
    if (record) {
      await enterPairedPhase(record)
      core.enqueueReport({ type: 'app_event', name: 'app_started', detail: deviceInfo.appVersion })
    } else {
      await enterUnpairedPhase({ wasRemoved: false })
      void runGuarded('Requesting permissions', kiosk.requestPermissions)
    }
    await runGuarded('Reading the crash records', () => reportEarlierCrashes(core))
  }

  return {
    core,
    features,
    phaseStore,
    subscriptionStore: subscriptionMonitor.store,
    pairingController,
    pinGate,
    start,
    refreshDeviceState: deviceMonitor.runNow,
    resync: async () => (await connection?.resync()) ?? false,
    sendLogs: async () => (await connection?.sendLogs()) ?? false,
    unpair: () => leavePairedPhase({ wasRemoved: false }),
  }
}
