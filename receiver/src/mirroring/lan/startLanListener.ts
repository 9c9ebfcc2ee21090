import { DNS_SD_SERVICE_TYPE, LAN_PORT } from '@hallbeam/mirror-protocol'
import { Buffer } from 'buffer'
import type { CancelTimer } from '../../platform/deviceClock'
import type { LocalNetwork, ServiceAdvertisement } from '../../platform/mirroring/mirroringPlatform'
import type { FeatureContext } from '../../root/featureContext'
import type { MirroringStore } from '../mirroringStore'
import { createConnectionPool } from './createConnectionPool'
import type { LanRouter } from './createLanRouter'

export const LISTEN_RETRY_DELAY_MS = 30_000
const WARNING_CODE = 'lan_listener_failed'
/** A DNS label. The TXT record carries the whole name. */
const MAX_INSTANCE_NAME_BYTES = 63

/** Keeps the listener up, its address in the store and its DNS-SD record current. */
export function startLanListener(
  context: FeatureContext,
  network: LocalNetwork,
  store: MirroringStore,
  routeRequest: LanRouter,
): () => void {
  const pool = createConnectionPool(routeRequest, context.clock)
  let address: string | null = null
  let port: number | null = null
  let advertisementKey = JSON.stringify(null)
  let cancelRetry: CancelTimer | undefined
  let closeListener: (() => void) | undefined

  function getAdvertisement(): ServiceAdvertisement | null {
    const { response } = context.syncStore.getState()
    if (!response || !port || response.display.mirroringMode === 'disabled') return null
    const name = response.display.connectionName
    const attributes = { name, server: response.settings.publicUrl }
    return { instanceName: truncateToDnsLabel(name), type: DNS_SD_SERVICE_TYPE, port, attributes }
  }

  function publishAddress(): void {
    store.setState({ lanUrl: address && port ? `http://${address}:${port}` : null })
    const advertisement = getAdvertisement()
    if (JSON.stringify(advertisement) === advertisementKey) return
    advertisementKey = JSON.stringify(advertisement)
    try {
      network.setAdvertisement(advertisement)
    } catch (error) {
      context.log.error('Publishing the DNS-SD record failed', error)
    }
  }

  function listen(): void {
    closeListener = network.listen(LAN_PORT, {
      onConnection: pool.accept,
      onListening(boundPort) {
        port = boundPort
        context.setWarning(WARNING_CODE, null)
        publishAddress()
      },
      onError(error) {
        port = null
        context.log.error(`Listening on port ${LAN_PORT} failed`, error)
        context.setWarning(WARNING_CODE, 'Presenting won’t work while the server is unreachable.')
        publishAddress()
        cancelRetry?.()
        cancelRetry = context.clock.setTimeout(listen, LISTEN_RETRY_DELAY_MS)
      },
    })
  }

  const subscriptions = [
    context.syncStore.subscribe(publishAddress),
    network.onAddressChange((newAddress) => {
      address = newAddress
      publishAddress()
    }),
  ]
  listen()

  return function stopLanListener() {
    subscriptions.forEach((unsubscribe) => unsubscribe())
    cancelRetry?.()
    closeListener?.()
    pool.closeAll()
    port = null
    publishAddress()
    context.setWarning(WARNING_CODE, null)
  }
}

function truncateToDnsLabel(name: string): string {
  const characters = [...name]
  while (Buffer.byteLength(characters.join('')) > MAX_INSTANCE_NAME_BYTES) characters.pop()
  return characters.join('')
}
