import { z } from 'zod'
import { MINUTE_MS } from '../platform/clock.js'

const HEARTBEAT_INTERVAL_MS = MINUTE_MS
const MISSED_HEARTBEAT_LIMIT = 3

export const OFFLINE_AFTER_MS = MISSED_HEARTBEAT_LIMIT * HEARTBEAT_INTERVAL_MS

export const reportedStatusSchema = z
  .enum(['idle', 'mirroring', 'alerting', 'blocked'])
  .meta({ id: 'ReportedDisplayStatus' })

export const displayStatusSchema = z
  .enum([...reportedStatusSchema.options, 'offline', 'unpaired'])
  .meta({ id: 'DisplayStatus' })

export type DisplayStatus = z.infer<typeof displayStatusSchema>

/** The status of a `displays` row at the time that the `:now` parameter gives. */
export const DISPLAY_STATUS_SQL = `CASE
  WHEN credential_hash IS NULL THEN 'unpaired'
  WHEN last_seen_at <= :now - ${OFFLINE_AFTER_MS} THEN 'offline'
  ELSE reported_status END`
