import { useStore } from 'zustand'
import type { SyncResponse } from '../root/featureContext'
import { useReceiver } from '../root/receiverContext'
import { createConnectionInfo, type ConnectionInfo } from './connectionInfo'

export function useConnectionInfo(response: SyncResponse): ConnectionInfo {
  const { core, features } = useReceiver()
  const code = useStore(features.statusStore, (status) => status.mirroringCode)
  const wifiName = useStore(core.deviceStore, ({ network }) => network?.wifiName ?? null)
  return createConnectionInfo(response, code, wifiName)
}
