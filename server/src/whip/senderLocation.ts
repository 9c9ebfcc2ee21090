import ipaddr from 'ipaddr.js'

const IPV6_NETWORK_PART_COUNT = 4

/** Returns an IPv4 address, or the /64 of an IPv6 one, within which a host picks any address. */
export function getNetworkKey(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address
  return ipaddr.IPv6.parse(address).parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
}

/** A sender is off-site unless its address is private or is the display's own public address. */
export function isOffSite(senderAddress: string, displayAddress: string | undefined): boolean {
  if (displayAddress && getNetworkKey(senderAddress) === getNetworkKey(displayAddress)) return false
  if (!ipaddr.isValid(senderAddress)) return true
  return !['private', 'uniqueLocal', 'loopback', 'linkLocal'].includes(
    ipaddr.parse(senderAddress).range(),
  )
}
