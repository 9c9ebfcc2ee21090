import { getRetryDelayMs, type RetryPolicy } from '@hallbeam/api-client'
import { createRecurringTask, type RecurringTask } from '../clock/recurringTask'
import type { Core } from '../root/core'
import type { SyncResponse } from '../root/featureContext'
import type { DeviceApi } from './deviceApi'
import { syncResponseGuard } from './displayCache'

export const SYNC_POLL_INTERVAL_MS = 30_000
const RETRY_POLICY: RetryPolicy = { initialDelayMs: 2000, maximumDelayMs: SYNC_POLL_INTERVAL_MS }

export interface SyncTask extends RecurringTask {
  hasFailed(): boolean
}

/** Repeats after a failure, and every 30 s while the socket is down. */
export function createSyncTask(core: Core, api: DeviceApi): SyncTask {
  const { clock, log, syncStore } = core
  let failureCount = 0

  async function fetchResponse(): Promise<SyncResponse | null> {
    const startMs = clock.getMonotonicMs()
    try {
      const response = await api.request((client) => client.GET('/display/sync'), syncResponseGuard)
      clock.applyServerTime(response.serverTime, startMs)
      core.lastSyncDurationMs = Math.round(clock.getMonotonicMs() - startMs)
      log.info(`Sync completed in ${core.lastSyncDurationMs} ms`)
      failureCount = 0
      return response
    } catch (error) {
      if (failureCount++ === 0) log.error('Sync failed', error)
      return null
    }
  }

  async function syncDisplay(): Promise<number | null> {
    const completions = [...core.syncObservers].map((observer) => observer())
    const response = await fetchResponse()
    const lastSyncAtMs = clock.getNowMs()
    // One feature's failure must stop neither another feature nor the next sync.
    void core.runGuarded('Applying the sync', () =>
      syncStore.setState(
        response
          ? { response, lastSyncAtMs, isServerReachable: true }
          : { isServerReachable: syncStore.getState().isSocketConnected },
      ),
    )
    for (const complete of completions) {
      void core.runGuarded('Applying the sync', () => complete(response))
    }
    if (!response) return getRetryDelayMs(RETRY_POLICY, failureCount - 1)

    void core.runGuarded('Writing the cache', () =>
      Promise.all([core.displayCache.write({ response, lastSyncAtMs }), clock.saveCheckpoint()]),
    )
    return syncStore.getState().isSocketConnected ? null : SYNC_POLL_INTERVAL_MS
  }

  return { ...createRecurringTask(clock, syncDisplay), hasFailed: () => failureCount > 0 }
}
