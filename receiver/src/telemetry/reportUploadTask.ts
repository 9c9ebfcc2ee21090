import { ApiError, getRetryDelayMs, UNEXPECTED_RESPONSE_CODE } from '@hallbeam/api-client'
import { z } from 'zod'
import { createRecurringTask, type RecurringTask } from '../clock/recurringTask'
import type { Core } from '../root/core'
import type { DeviceApi } from '../sync/deviceApi'

const MAXIMUM_BATCH_SIZE = 50
const RETRY_POLICY = { initialDelayMs: 4000, maximumDelayMs: 60_000 }
/** Every display reports an alert at the same moment, so uploads are spread over this time. */
const UPLOAD_SPREAD_MS = 3000
const REFUSAL_STATUSES = [400, 413]

/** A portal's empty reply must not count as a receipt. */
export const receiptGuard = z.object({ acceptedCount: z.number() })

/** True if the server would refuse the same body again. */
function isPermanentRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.code !== UNEXPECTED_RESPONSE_CODE &&
    REFUSAL_STATUSES.includes(error.status)
  )
}

export interface ReportUploadTask extends RecurringTask {
  scheduleUpload(): void
}

export function createReportUploadTask(core: Core, api: DeviceApi): ReportUploadTask {
  const { reportQueue, log } = core
  let batchSize = MAXIMUM_BATCH_SIZE
  let failureCount = 0

  async function uploadBatch(): Promise<number | null> {
    const reports = reportQueue.listReports().slice(0, batchSize)
    if (reports.length === 0) return null
    try {
      await api.request(
        (client) => client.POST('/display/status', { body: { reports } }),
        receiptGuard,
      )
    } catch (error) {
      if (!isPermanentRefusal(error)) return getRetryDelayMs(RETRY_POLICY, failureCount++)
      // Halving isolates the refused report, which would otherwise block the queue for ever.
      batchSize = Math.ceil(reports.length / 2)
      if (reports.length > 1) return 0
      log.error(`Dropped a refused ${reports[0]?.type} report`, error)
    }
    reportQueue.remove(reports.map(({ id }) => id))
    batchSize = Math.min(MAXIMUM_BATCH_SIZE, batchSize * 2)
    failureCount = 0
    return 0
  }

  const task = createRecurringTask(core.clock, uploadBatch)
  return { ...task, scheduleUpload: () => task.runWithin(Math.random() * UPLOAD_SPREAD_MS) }
}
