import { normalizeConnectionName } from '../whip'

export const APP_URL_SCHEME = 'hallbeam'
/** A 60-character display name and its suffix fit well within this. */
export const MAX_CONNECTION_NAME_LENGTH = 80

export interface DisplayLink {
  serverUrl: string
  connectionName: string
}

export function isValidConnectionName(name: string): boolean {
  return name.length <= MAX_CONNECTION_NAME_LENGTH && normalizeConnectionName(name) !== ''
}

/** Returns the origin of an HTTP or HTTPS address, taking a bare host as HTTPS, or else null. */
export function parseServerUrl(text: string): string | null {
  const address = text.trim()
  const url = parseUrl(address.includes('://') ? address : `https://${address}`)
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return null
  return url.origin
}

/** Reads a display's QR code, `SERVER/?display=NAME`, or a link made by `createAppLink`. */
export function parseDisplayLink(text: string): DisplayLink | null {
  const url = parseUrl(text)
  const connectionName = url?.searchParams.get('display')?.trim() ?? ''
  if (!url || !isValidConnectionName(connectionName)) return null
  const isAppLink = url.protocol === `${APP_URL_SCHEME}:`
  const serverUrl = parseServerUrl(isAppLink ? (url.searchParams.get('server') ?? '') : text)
  return serverUrl ? { serverUrl, connectionName } : null
}

/** The link that opens the phone app. Without a name it only tells the app its server. */
export function createAppLink({ serverUrl, connectionName }: DisplayLink): string {
  const query = `server=${encodeURIComponent(serverUrl)}&display=${encodeURIComponent(connectionName)}`
  return `${APP_URL_SCHEME}://connect?${query}`
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text)
  } catch {
    return null
  }
}
