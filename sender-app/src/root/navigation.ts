import type { DisplayTarget } from '@hallbeam/mirror-protocol/sender'
import { router, type Href } from 'expo-router'

/** Has the parameters of the sender page's app link. A LAN address is never taken from a link. */
export function getConnectHref(target: Omit<DisplayTarget, 'lanUrl'>): Href {
  const params = { display: target.connectionName, server: target.serverUrl ?? '' }
  return { pathname: '/connect', params }
}

export function returnToDisplayList(): void {
  router.dismissTo('/')
}
