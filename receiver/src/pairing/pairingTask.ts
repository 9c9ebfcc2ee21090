import { getRetryDelayMs, type RetryPolicy, type Schemas } from '@hallbeam/api-client'
import { z } from 'zod'
import { createRecurringTask, type RecurringTask } from '../clock/recurringTask'
import type { Core } from '../root/core'
import { createDeviceApi, hasErrorCode } from '../sync/deviceApi'
import { identifyFailureCause, type FailureCause } from './failureCause'
import type { PairingRecord } from './pairingRecord'

export const POLL_INTERVAL_MS = 3000
const RETRY_POLICY: RetryPolicy = { initialDelayMs: 2000, maximumDelayMs: 30_000 }
const UNKNOWN_CODE_ERROR = 'poll_token_invalid'

const issuedCodeGuard = z.object({
  code: z.string(),
  pollToken: z.string(),
  expiresAt: z.iso.datetime(),
  serverTime: z.iso.datetime(),
})
const claimStatusGuard = z.object({ status: z.enum(['pending', 'claimed', 'expired']) })

export interface PairingProgress {
  issuedCode: { code: string; expiresAtMs: number } | null
  failureCause: FailureCause | null
}

export interface PairingTaskOptions {
  serverUrl: string
  onProgress(progress: PairingProgress): void
  /** If it rejects, the next poll delivers the credential again. */
  onClaimed(record: PairingRecord): Promise<void>
}

/** Requests a code from one server, polls it, and renews it until an administrator claims one. */
export function createPairingTask(core: Core, options: PairingTaskOptions): RecurringTask {
  const { clock, services } = core
  const { serverUrl, onProgress } = options
  const api = createDeviceApi({ fetch: services.fetch, timers: clock, serverUrl })
  let current: { code: string; pollToken: string; expiresAtMs: number } | null = null
  let failureCount = 0

  async function requestCode(): Promise<NonNullable<typeof current>> {
    const { model, appVersion } = services.deviceInfo
    const body = { deviceId: core.deviceStore.getState().deviceId, model, appVersion }
    const startMs = clock.getMonotonicMs()
    const { code, pollToken, expiresAt, serverTime } = await api.request(
      (client) => client.POST('/pairing/code', { body }),
      issuedCodeGuard,
    )
    clock.applyServerTime(serverTime, startMs)
    return { code, pollToken, expiresAtMs: Date.parse(expiresAt) }
  }

  async function pollCode(
    code: string,
    pollToken: string,
  ): Promise<Schemas['PairingStatus']['status']> {
    const request = {
      params: { path: { code } },
      headers: { Authorization: `Bearer ${pollToken}` },
    }
    try {
      const reply = await api.request(
        (client) => client.GET('/pairing/code/{code}', request),
        claimStatusGuard,
      )
      if (reply.status !== 'claimed') return reply.status
      const { deviceCredential: credential, revocationToken } = reply
      await options.onClaimed({ serverUrl, credential, revocationToken })
      return 'claimed'
    } catch (error) {
      if (hasErrorCode(error, UNKNOWN_CODE_ERROR)) return 'expired'
      throw error
    }
  }

  async function advancePairing(): Promise<number | null> {
    // A code is polled once more after its expiry, since it may have been claimed just before.
    const status = current ? await pollCode(current.code, current.pollToken) : 'expired'
    if (status === 'claimed') return null
    if (!current || status === 'expired') current = await requestCode()
    failureCount = 0
    const { code, expiresAtMs } = current
    onProgress({ issuedCode: { code, expiresAtMs }, failureCause: null })
    const remainingMs = expiresAtMs - clock.getNowMs()
    return remainingMs > 0 ? Math.min(POLL_INTERVAL_MS, remainingMs) : POLL_INTERVAL_MS
  }

  function reportFailure(error: unknown): number {
    const networkType = core.deviceStore.getState().network?.type ?? 'other'
    const deviceTimeMs = services.deviceClock.getDeviceTimeMs()
    onProgress({
      issuedCode: null,
      failureCause: identifyFailureCause(error, networkType, deviceTimeMs),
    })
    if (failureCount === 0) core.log.error('Pairing request failed', error)
    return getRetryDelayMs(RETRY_POLICY, failureCount++)
  }

  const task = createRecurringTask(clock, () =>
    advancePairing().catch(async (error: unknown) => {
      await core.refreshNetworkDetails()
      return reportFailure(error)
    }),
  )
  return {
    ...task,
    stop() {
      task.stop()
      api.close()
    },
  }
}
