import NetInfo from '@react-native-community/netinfo'
import { getNetworkStateAsync, NetworkStateType } from 'expo-network'
import type { NetworkDetails, NetworkMonitor } from './networkMonitor'

const UNASSIGNED_IP_ADDRESS = '0.0.0.0'
const NETWORK_TYPES: Partial<Record<NetworkStateType, NetworkDetails['type']>> = {
  [NetworkStateType.WIFI]: 'wifi',
  [NetworkStateType.ETHERNET]: 'ethernet',
}

/** expo-network reports neither the Wi-Fi name nor an Ethernet address, so NetInfo adds both. */
export function createAndroidNetworkMonitor(): NetworkMonitor {
  // NetInfo would otherwise probe a third party's server for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return {
    async getDetails() {
      const [network, info] = await Promise.all([getNetworkStateAsync(), NetInfo.refresh()])
      if (!network.isConnected) return { type: 'none', wifiName: null, ipAddress: null }
      const ipAddress = info.details && 'ipAddress' in info.details ? info.details.ipAddress : null
      return {
        type: (network.type && NETWORK_TYPES[network.type]) ?? 'other',
        wifiName: (info.details && 'ssid' in info.details && info.details.ssid) || null,
        ipAddress: ipAddress && ipAddress !== UNASSIGNED_IP_ADDRESS ? ipAddress : null,
      } as NetworkDetails
    },
  }
}
