import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import sirv from 'sirv'
import { type AppName, getBuildDirectory } from './paths'

export interface LocalSite {
  url: string
  stop(): void
}

/** Serves `handleRequest` on a free loopback port. */
export async function startLocalSite(handleRequest: RequestListener): Promise<LocalSite> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  }
}

/** Serves the exported browser preview of an Expo app. */
export function startPreviewSite(appName: AppName): Promise<LocalSite> {
  return startLocalSite(sirv(getBuildDirectory(appName), { single: true, etag: true }))
}
