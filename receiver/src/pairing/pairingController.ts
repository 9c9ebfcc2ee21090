import { createStore } from 'zustand/vanilla'
import type { RecurringTask } from '../clock/recurringTask'
import type { CancelTimer } from '../platform/deviceClock'
import type { Core } from '../root/core'
import type { ReadonlyStore } from '../root/featureContext'
import type { PairingRecord } from './pairingRecord'
import { createPairingTask, type PairingProgress } from './pairingTask'
import { parseServerAddress } from './serverAddress'

const TYPED_ADDRESS_KEY = 'serverUrl'
/** A device manager can deliver its configuration after the app's first start. */
const MANAGED_ADDRESS_CHECK_INTERVAL_MS = 10_000

export interface PairingState extends PairingProgress {
  /** Null until someone types an address. */
  serverUrl: string | null
  isServerManaged: boolean
  wasRemoved: boolean
}

export interface PairingController {
  store: ReadonlyStore<PairingState>
  start(options: { wasRemoved: boolean }): Promise<void>
  /** Returns what is wrong with `address`, or null after switching to it. */
  submitServerAddress(address: string): string | null
}

/** Chooses the server (managed, else typed, else built in) and pairs with it. */
export function createPairingController(
  core: Core,
  onClaimed: (record: PairingRecord) => Promise<void>,
): PairingController {
  const { keyValueStore, kiosk, deviceInfo } = core.services
  const store = createStore<PairingState>(() => ({
    serverUrl: null,
    isServerManaged: false,
    wasRemoved: false,
    issuedCode: null,
    failureCause: null,
  }))
  let task: RecurringTask | null = null
  let cancelManagedCheck: CancelTimer | null = null
  let typedAddress: string | null = null
  let managedAddress: string | null = null

  function toServerUrl(address: string | null): string | null {
    const result = address ? parseServerAddress(address, deviceInfo.isHttpAllowed) : null
    return result && 'serverUrl' in result ? result.serverUrl : null
  }

  async function completePairing(record: PairingRecord): Promise<void> {
    await onClaimed(record)
    cancelManagedCheck?.()
    cancelManagedCheck = null
    task?.stop()
    task = null
  }

  function selectServer(): void {
    const managedUrl = toServerUrl(managedAddress)
    const serverUrl =
      managedUrl ?? toServerUrl(typedAddress) ?? toServerUrl(deviceInfo.defaultServerAddress)
    store.setState({ isServerManaged: managedUrl !== null })
    if (task && serverUrl === store.getState().serverUrl) return

    task?.stop()
    store.setState({ serverUrl, issuedCode: null, failureCause: null })
    task = serverUrl
      ? createPairingTask(core, {
          serverUrl,
          onClaimed: completePairing,
          onProgress(progress) {
            if (serverUrl === store.getState().serverUrl) store.setState(progress)
          },
        })
      : null
    void task?.runNow()
  }

  function readManagedAddress(): Promise<void> {
    return core.runGuarded('Reading the managed configuration', async () => {
      managedAddress = await kiosk.getManagedServerAddress()
    })
  }

  return {
    store,
    async start({ wasRemoved }) {
      await core.runGuarded('Reading the server address', async () => {
        typedAddress = await keyValueStore.getItem(TYPED_ADDRESS_KEY)
      })
      await readManagedAddress()
      store.setState({ wasRemoved })
      selectServer()
      cancelManagedCheck = core.clock.setInterval(async () => {
        await readManagedAddress()
        if (cancelManagedCheck) selectServer()
      }, MANAGED_ADDRESS_CHECK_INTERVAL_MS)
    },
    submitServerAddress(address) {
      const result = parseServerAddress(address, deviceInfo.isHttpAllowed)
      if ('problem' in result) return result.problem
      typedAddress = result.serverUrl
      void core.runGuarded('Storing the server address', () =>
        keyValueStore.setItem(TYPED_ADDRESS_KEY, result.serverUrl),
      )
      selectServer()
      return null
    },
  }
}
