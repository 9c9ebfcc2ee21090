export interface DeviceInfo {
  model: string
  appVersion: string
  /** The server address that the build was given. */
  defaultServerAddress: string | null
  /** False in release builds, whose manifest allows cleartext only for the LAN's sake. */
  isHttpAllowed: boolean
}
