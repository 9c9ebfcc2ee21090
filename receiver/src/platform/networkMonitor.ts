export interface NetworkDetails {
  type: 'wifi' | 'ethernet' | 'other' | 'none'
  /** Android reveals it only to an app that holds the location permission. */
  wifiName: string | null
  ipAddress: string | null
}

export interface NetworkMonitor {
  getDetails(): Promise<NetworkDetails>
}
