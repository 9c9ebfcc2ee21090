export type ServerAddressResult = { serverUrl: string } | { problem: string }

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i
const HOST_PATTERN = /^([a-z\d]([a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])$/
const INVALID_ADDRESS_PROBLEM = 'Enter an address like present.example.edu.'

/** Reduces what an installer typed or pasted to the server's origin. */
export function parseServerAddress(address: string, isHttpAllowed: boolean): ServerAddressResult {
  const text = address.trim()
  let url: URL
  try {
    url = new URL(SCHEME_PATTERN.test(text) ? text : `https://${text}`)
  } catch {
    return { problem: INVALID_ADDRESS_PROBLEM }
  }
  if (!/^https?:$/.test(url.protocol) || !HOST_PATTERN.test(url.hostname) || url.username) {
    return { problem: INVALID_ADDRESS_PROBLEM }
  }
  if (url.protocol === 'http:' && !isHttpAllowed) {
    return { problem: 'The address must start with https://, so that the connection is encrypted.' }
  }
  return { serverUrl: url.origin }
}

/** The address as people type it into a browser. */
export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, '').replace(/\/$/, '')
}
