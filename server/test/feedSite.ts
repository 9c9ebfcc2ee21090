import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { createServer, type IncomingMessage, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import { onTestFinished } from 'vitest'

export interface FeedSite {
  url: string
  port: number
  /** By path. A string is served with an ETag, and an unknown path gets a 404. */
  pages: Record<string, string | RequestListener>
  requests: IncomingMessage[]
}

/** Starts a provider's web server on a loopback address. It stops when the test ends. */
export async function startFeedSite(
  pages: FeedSite['pages'] = {},
  host = '127.0.0.1',
): Promise<FeedSite> {
  const requests: IncomingMessage[] = []
  const server = createServer((request, response) => {
    requests.push(request)
    const page = pages[request.url ?? '']
    if (page === undefined) return response.writeHead(404).end()
    if (typeof page === 'function') return page(request, response)
    const etag = `"${createHash('sha256').update(page).digest('hex')}"`
    if (request.headers['if-none-match'] === etag) return response.writeHead(304).end()
    response.writeHead(200, { 'Content-Type': 'application/xml', ETag: etag }).end(page)
  }).listen(0, host)
  await once(server, 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  const { port } = server.address() as AddressInfo
  return { url: `http://${host}:${port}`, port, pages, requests }
}

export function respondWithStatus(
  status: number,
  headers: Record<string, string> = {},
): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end()
}
