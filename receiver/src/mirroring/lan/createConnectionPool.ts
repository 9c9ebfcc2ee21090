import type { Timers } from '../../platform/deviceClock'
import type { TcpConnection } from '../../platform/mirroring/mirroringPlatform'
import { createRefusalResponse } from '../refusals'
import type { LanRouter } from './createLanRouter'
import { createRequestReader, formatResponse, type HttpResponse } from './httpMessages'

export const MAX_CONNECTION_COUNT = 32
export const MAX_CONNECTION_COUNT_PER_ADDRESS = 8
/** For the whole request rather than each gap, so that sending a byte at a time does not extend it. */
export const IDLE_TIMEOUT_MS = 5000

const COMMON_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'Location, ETag, Link, Retry-After',
  'cache-control': 'no-store',
}

export interface ConnectionPool {
  accept(connection: TcpConnection): void
  closeAll(): void
}

/** Serves one HTTP request on each connection, within the limits above. */
export function createConnectionPool(routeRequest: LanRouter, timers: Timers): ConnectionPool {
  const connections = new Map<TcpConnection, () => void>()
  let requestCount = 0

  function isOverLimit({ remoteAddress }: TcpConnection): boolean {
    const sameAddress = [...connections.keys()].filter(
      (open) => open.remoteAddress === remoteAddress,
    )
    return (
      connections.size >= MAX_CONNECTION_COUNT ||
      sameAddress.length >= MAX_CONNECTION_COUNT_PER_ADDRESS
    )
  }

  function accept(connection: TcpConnection): void {
    if (isOverLimit(connection)) return connection.destroy()
    const requestId = `lan-${++requestCount}`
    const readChunk = createRequestReader()
    const disconnection = new AbortController()
    let phase: 'reading' | 'handling' | 'answered' = 'reading'
    let cancelTimeout = timers.setTimeout(close, IDLE_TIMEOUT_MS)

    function close(): void {
      if (!connections.delete(connection)) return
      cancelTimeout()
      connection.destroy()
      if (phase === 'handling') disconnection.abort()
    }

    function respond(response: HttpResponse): void {
      if (!connections.has(connection)) return
      phase = 'answered'
      cancelTimeout = timers.setTimeout(close, IDLE_TIMEOUT_MS)
      connection.end(
        formatResponse({ ...response, headers: { ...COMMON_HEADERS, ...response.headers } }),
      )
    }

    connections.set(connection, close)
    connection.onClose(close)
    connection.onData((chunk) => {
      const result = phase === 'reading' ? readChunk(chunk) : null
      if (!result) return
      cancelTimeout()
      if ('code' in result) return respond(createRefusalResponse(result, requestId))
      phase = 'handling'
      const { remoteAddress } = connection
      const { signal } = disconnection
      routeRequest({ ...result, requestId, remoteAddress, signal }).then(respond, close)
    })
  }

  return { accept, closeAll: () => connections.forEach((close) => close()) }
}
