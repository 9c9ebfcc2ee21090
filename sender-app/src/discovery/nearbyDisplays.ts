import { isValidConnectionName, type DisplayTarget } from '@hallbeam/mirror-protocol/sender'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { DisplayAdvertisement, Services } from '../platform/services'
import { checkServerAddress } from '../settings/appSettings'

/** The scan goes on after this; only the wording of an empty list changes. */
const SEARCH_DURATION_MS = 6000

export interface NearbyState {
  status: 'searching' | 'settled' | 'denied' | 'failed'
  displays: DisplayTarget[]
}

export interface NearbyDisplays {
  store: StoreApi<NearbyState>
  /** Checks access and scans. Returns a function that stops the scan. */
  startScan(): () => void
}

export function createNearbyDisplays({
  discovery,
  allowsHttpServer,
}: Pick<Services, 'discovery' | 'allowsHttpServer'>): NearbyDisplays {
  const store = createStore<NearbyState>(() => ({ status: 'searching', displays: [] }))
  // Closing a prompt returns the app to the foreground, which starts a scan: asking again would loop.
  let hasPrompted = false

  function listDisplays(advertisements: DisplayAdvertisement[]): DisplayTarget[] {
    return advertisements
      .filter(({ connectionName }) => isValidConnectionName(connectionName))
      .map(({ connectionName, server, lanUrl }) => ({
        connectionName,
        lanUrl,
        serverUrl: checkServerAddress(server, allowsHttpServer).serverUrl,
      }))
      .sort((first, second) =>
        first.connectionName.localeCompare(second.connectionName, undefined, { numeric: true }),
      )
  }

  function runScan(): () => void {
    store.setState({ status: 'searching' })
    const timer = setTimeout(() => store.setState({ status: 'settled' }), SEARCH_DURATION_MS)
    const stopDiscovery = discovery.startScan({
      onChange: (advertisements) => store.setState({ displays: listDisplays(advertisements) }),
      onError() {
        clearTimeout(timer)
        store.setState({ status: 'failed' })
      },
    })
    return () => {
      clearTimeout(timer)
      stopDiscovery()
    }
  }

  function startScan(): () => void {
    let isStopped = false
    let stopScan: (() => void) | undefined
    void discovery.checkAccess({ canPrompt: !hasPrompted }).then((isGranted) => {
      if (isStopped) return
      if (isGranted) stopScan = runScan()
      else store.setState({ status: 'denied', displays: [] })
    })
    hasPrompted = true
    return () => {
      isStopped = true
      stopScan?.()
    }
  }

  return { store, startScan }
}
