import { ApiError, createApiClient, unwrapResponse, type ApiClient } from '@hallbeam/api-client'
import type { ZodType } from 'zod'
import type { Timers } from '../platform/deviceClock'

export const REQUEST_TIMEOUT_MS = 15_000
const INVALID_CREDENTIAL_CODE = 'device_credential_invalid'
const NO_CONTENT_STATUS = 204

export type Fetch = (request: Request) => Promise<Response>

/** A 2xx reply that is not the server's, such as a captive portal's. */
export class UnexpectedReplyError extends Error {}

interface ApiResult<Data> {
  data?: Data
  error?: unknown
  response: Response
}

export interface DeviceApi {
  /** Rejects unless the reply's body matches `guard` or, without a guard, its status is 204. */
  request<Data>(
    send: (client: ApiClient) => Promise<ApiResult<Data>>,
    guard?: ZodType,
  ): Promise<Data>
  /** Aborts the open requests. No request settles afterwards, so no late reply changes state. */
  close(): void
}

export interface DeviceApiOptions {
  fetch: Fetch
  timers: Timers
  serverUrl: string
  token?: string
  onCredentialRejected?(): void
}

/** A portal or proxy can also answer 401, but not with one of the server's own codes. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code
}

async function readReply<Data>(request: Promise<ApiResult<Data>>, guard?: ZodType): Promise<Data> {
  const data = await unwrapResponse(request)
  const { status } = (await request).response
  if (guard ? guard.safeParse(data).success : status === NO_CONTENT_STATUS) return data
  throw new UnexpectedReplyError(`The reply with status ${status} is not from a Hallbeam server`)
}

export function createDeviceApi(options: DeviceApiOptions): DeviceApi {
  const { fetch, timers, serverUrl, token } = options
  const aborts = new Set<() => void>()
  let isClosed = false

  const request: DeviceApi['request'] = (send, guard) =>
    new Promise((resolve, reject) => {
      if (isClosed) return
      const controller = new AbortController()
      const cancelTimeout = timers.setTimeout(() => {
        abort()
        reject(new Error(`No reply within ${REQUEST_TIMEOUT_MS} ms`))
      }, REQUEST_TIMEOUT_MS)

      /** Returns false if the request had already timed out or been aborted. */
      function release(): boolean {
        cancelTimeout()
        return aborts.delete(abort)
      }
      function abort(): void {
        release()
        controller.abort()
      }
      aborts.add(abort)

      const client = createApiClient({
        baseUrl: serverUrl,
        fetch,
        signal: controller.signal,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      })
      readReply(send(client), guard).then(
        (data) => release() && resolve(data),
        (error: unknown) => {
          if (!release()) return
          if (hasErrorCode(error, INVALID_CREDENTIAL_CODE)) options.onCredentialRejected?.()
          if (!isClosed) reject(error)
        },
      )
    })

  return {
    request,
    close() {
      isClosed = true
      for (const abort of aborts) abort()
    },
  }
}
