import { formatServerAddress } from '../pairing/serverAddress'
import type { SyncResponse } from '../root/featureContext'

/** What the room needs in order to present, as the footer and the details card show it. */
export interface ConnectionInfo {
  address: string
  connectionName: string
  wifiName: string | null
  /** For the QR code. It never holds the mirroring code, so a photo of it admits nobody. */
  presenterUrl: string
  /** Null while this display accepts no presenters. */
  code: string | null
}

export function createConnectionInfo(
  { display, settings }: SyncResponse,
  code: string | null,
  detectedWifiName: string | null,
): ConnectionInfo {
  const query = `display=${encodeURIComponent(display.connectionName)}`
  return {
    address: formatServerAddress(settings.publicUrl),
    connectionName: display.connectionName,
    wifiName: display.wifiName || detectedWifiName,
    presenterUrl: `${settings.publicUrl.replace(/\/$/, '')}/?${query}`,
    code: display.mirroringMode === 'disabled' ? null : code,
  }
}
