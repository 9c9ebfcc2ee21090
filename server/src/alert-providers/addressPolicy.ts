import ipaddr from 'ipaddr.js'

const GLOBAL_IPV6_NETWORK = ipaddr.parseCIDR('2000::/3')

export const PRIVATE_ADDRESS_MESSAGE =
  'The address is on a private network. The server’s operator can allow it with PRIVATE_FEED_NETWORKS.'

/** True for a public unicast address, and for any address in one of `allowedNetworks` (CIDR). */
export function isAddressAllowed(address: string, allowedNetworks: readonly string[]): boolean {
  // `process` unwraps an IPv4-mapped IPv6 address.
  const parsedAddress = ipaddr.process(address)
  const isGlobal = parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_IPV6_NETWORK)
  if (isGlobal && parsedAddress.range() === 'unicast') return true
  return allowedNetworks
    .map((network) => ipaddr.parseCIDR(network))
    .some((network) => network[0].kind() === parsedAddress.kind() && parsedAddress.match(network))
}

/** Returns why `url` may not be requested. A host name is checked later, when it is resolved. */
export function findUrlProblem(url: URL, allowedNetworks: readonly string[]): string | undefined {
  if (url.protocol !== 'https:' && url.protocol !== 'http:') {
    return 'The address does not start with https:// or http://.'
  }
  if (url.username || url.password) return 'The address must not contain a user name or password.'
  const host = url.hostname.replace(/^\[|\]$/g, '')
  const isBlocked = ipaddr.isValid(host) && !isAddressAllowed(host, allowedNetworks)
  return isBlocked ? PRIVATE_ADDRESS_MESSAGE : undefined
}
