import { z } from 'zod'
import type { FeatureContext } from '../root/featureContext'
import { createJsonSlot, type JsonSlot } from '../storage/jsonSlot'
import type { AlertLedger } from './alertLedger'
import type { ToneHistory } from './toneRules'

export const ALERT_CACHE_KEY = 'alerts'

const alertSchema = z.object({
  id: z.string(),
  providerRef: z.string(),
  chainId: z.string(),
  severity: z.enum(['extreme', 'severe', 'moderate', 'minor', 'unknown']),
  headline: z.string(),
  instruction: z.string(),
  description: z.string(),
  areas: z.array(z.string()),
  sentAt: z.iso.datetime(),
  expiresAt: z.iso.datetime().nullable(),
  isExercise: z.boolean(),
  isSilent: z.boolean(),
})

const alertCacheSchema = z.object({
  ledger: z.object({ alerts: z.array(alertSchema), endedIds: z.array(z.string()) }),
  toneHistory: z.array(z.object({ chainId: z.string(), severityRank: z.number() })),
  reportedAlertIds: z.array(z.string()),
  savedAtMs: z.number(),
})

/** One record, so that an alert and the fact that its tone has played are written together. */
export interface AlertCache {
  ledger: AlertLedger
  toneHistory: ToneHistory
  reportedAlertIds: string[]
  /** The real time is known to be at least this, whatever the device's clock says after a boot. */
  savedAtMs: number
}

function getCacheSlot({ keyValueStore }: FeatureContext): JsonSlot<AlertCache> {
  return createJsonSlot(keyValueStore, ALERT_CACHE_KEY, alertCacheSchema)
}

/** Falls back on the alerts of the cached sync reply if the record is missing or unreadable. */
export async function readAlertCache(context: FeatureContext): Promise<AlertCache> {
  try {
    const cache = await getCacheSlot(context).read()
    if (cache) return cache
  } catch (error) {
    context.log.error('Reading the alert cache failed', error)
  }
  const alerts = context.syncStore.getState().response?.activeAlerts ?? []
  return { ledger: { alerts, endedIds: [] }, toneHistory: [], reportedAlertIds: [], savedAtMs: 0 }
}

/** Never rejects: a full disk must not keep an alert off the screen. */
export async function writeAlertCache(context: FeatureContext, cache: AlertCache): Promise<void> {
  try {
    await getCacheSlot(context).write(cache)
  } catch (error) {
    context.log.error('Writing the alert cache failed', error)
  }
}
