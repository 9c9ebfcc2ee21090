import { millisecondsInHour } from 'date-fns/constants'
import type { FeatureContext } from '../root/featureContext'

export interface SkipReporter {
  reportSkip(itemId: string, reason: string): void
  reset(): void
}

/** A broken item is skipped on every loop, so the same reason is reported at most once an hour. */
export function createSkipReporter({ clock, log, enqueueReport }: FeatureContext): SkipReporter {
  const lastReports = new Map<string, { reason: string; reportedAtMs: number }>()

  return {
    reportSkip(itemId, reason) {
      const nowMs = clock.getMonotonicMs()
      const lastReport = lastReports.get(itemId)
      if (lastReport?.reason === reason && nowMs - lastReport.reportedAtMs < millisecondsInHour)
        return
      lastReports.set(itemId, { reason, reportedAtMs: nowMs })
      log.warn(`Skipped item ${itemId}: ${reason}`)
      enqueueReport({ type: 'signage_skip', itemId, reason })
    },
    reset: () => lastReports.clear(),
  }
}
