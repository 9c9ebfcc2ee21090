import ipaddr from 'ipaddr.js'
import { getNetworkKey } from '../platform/clientAddress.js'

/** A sender is off-site unless its address is private or is the display's own public address. */
export function isOffSite(senderAddress: string, displayAddress: string | undefined): boolean {
  if (displayAddress && getNetworkKey(senderAddress) === getNetworkKey(displayAddress)) return false
  if (!ipaddr.isValid(senderAddress)) return true
  return !['private', 'uniqueLocal', 'loopback', 'linkLocal'].includes(
    ipaddr.parse(senderAddress).range(),
  )
}
