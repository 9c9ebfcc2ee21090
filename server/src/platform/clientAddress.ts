import type { Request } from 'express'
import ipaddr from 'ipaddr.js'

const IPV6_NETWORK_PART_COUNT = 4

/** Unwraps an IPv4-mapped address, so that one client has one spelling. */
export function normalizeAddress(address: string): string {
  return ipaddr.isValid(address) ? ipaddr.process(address).toString() : address
}

/** The nearest address that is not one of the TRUST_PROXY proxies. */
export function getClientAddress(request: Request): string {
  return normalizeAddress(request.ip ?? '')
}

/** Returns an IPv4 address, or the /64 of an IPv6 one, within which a host picks any address. */
export function getNetworkKey(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address
  return ipaddr.IPv6.parse(address).parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
}

/** The key by which a rate limit counts a client. */
export function getClientNetworkKey(request: Request): string {
  return getNetworkKey(getClientAddress(request))
}
