import type { Schemas } from '@hallbeam/api-client'
import { z } from 'zod'
import { createRecurringTask, type RecurringTask } from '../clock/recurringTask'
import type { Core } from '../root/core'
import type { DeviceApi } from './deviceApi'

export const HEARTBEAT_INTERVAL_MS = 60_000

const replyGuard = z.object({ serverTime: z.iso.datetime() })

function createHeartbeat(core: Core, lanUrl: string | null): Schemas['Heartbeat'] {
  const { health, warnings } = core.deviceStore.getState()
  return {
    appVersion: core.services.deviceInfo.appVersion,
    status: core.displayStateStore.getState().state,
    warnings: Object.entries(warnings).map(([code, message]) => ({ code, message })),
    lanUrl,
    performance: {
      uptimeSec: Math.round((core.clock.getMonotonicMs() - core.startMs) / 1000),
      syncDurationMs: core.lastSyncDurationMs ?? undefined,
      heapUsedBytes: health?.usedMemoryBytes,
      queuedReportCount: core.reportQueue.listReports().length,
      freeStorageBytes: health?.freeStorageBytes,
    },
  }
}

export function createHeartbeatTask(
  core: Core,
  api: DeviceApi,
  getLanUrl: () => string | null,
): RecurringTask {
  const { clock, log } = core
  let hasFailed = false

  return createRecurringTask(clock, async () => {
    const startMs = clock.getMonotonicMs()
    try {
      const body = createHeartbeat(core, getLanUrl())
      const { serverTime } = await api.request(
        (client) => client.POST('/display/heartbeat', { body }),
        replyGuard,
      )
      clock.applyServerTime(serverTime, startMs)
      hasFailed = false
    } catch (error) {
      if (!hasFailed) log.error('Heartbeat failed', error)
      hasFailed = true
    }
    return Math.max(0, startMs + HEARTBEAT_INTERVAL_MS - clock.getMonotonicMs())
  })
}
