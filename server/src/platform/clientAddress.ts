import type { Request } from 'express'
import ipaddr from 'ipaddr.js'

/** Unwraps an IPv4-mapped address, so that one client has one spelling. */
export function normalizeAddress(address: string): string {
  return ipaddr.isValid(address) ? ipaddr.process(address).toString() : address
}

/** The nearest address that is not one of the TRUST_PROXY proxies. */
export function getClientAddress(request: Request): string {
  return normalizeAddress(request.ip ?? '')
}
