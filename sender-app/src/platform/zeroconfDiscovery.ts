import { DNS_SD_SERVICE_TYPE } from '@hallbeam/mirror-protocol'
import Zeroconf, { type Service } from 'react-native-zeroconf'
import type { DisplayAdvertisement, DisplayDiscovery } from './services'

const [type, protocol] = DNS_SD_SERVICE_TYPE.replaceAll('_', '').split('.')

export function createZeroconfDiscovery(): DisplayDiscovery {
  const zeroconf = new Zeroconf()
  return {
    // iOS answers "unknown" while its prompt is still open; a scan started then works once allowed.
    checkAccess: ({ canPrompt }) =>
      zeroconf.checkLocalNetworkAccess({ type, protocol, request: canPrompt }).then(
        (status) => status !== 'denied',
        () => true,
      ),

    startScan({ onChange, onError }) {
      const subscriptions = [
        zeroconf.subscribe('update', () =>
          onChange(Object.values(zeroconf.getServices()).flatMap(readAdvertisement)),
        ),
        zeroconf.subscribe('error', (error) => {
          // One instance that cannot be resolved does not stop the scan.
          if (!error.serviceName) onError()
        }),
      ]
      zeroconf.scan({ type, protocol })
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe())
        zeroconf.stop()
      }
    },
  }
}

/** A service has only its instance name until it is resolved. */
function readAdvertisement({ ipv4, port, txt }: Partial<Service>): DisplayAdvertisement[] {
  const address = ipv4?.[0]
  if (!address || !txt?.name) return []
  return [
    { connectionName: txt.name, server: txt.server ?? '', lanUrl: `http://${address}:${port}` },
  ]
}
