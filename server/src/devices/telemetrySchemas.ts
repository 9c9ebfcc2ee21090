import { z } from 'zod'
import { reportedStatusSchema } from '../displays/displayStatus.js'

const MAX_WARNING_COUNT = 20

/** Truncates instead of refusing, because a display cannot correct a refused upload. */
export function createTruncatedTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.slice(0, maxLength))
    .meta({ description: `Truncated to ${maxLength} characters.` })
}

export const appVersionSchema = z.string().trim().min(1).max(40)

export const displayWarningSchema = z
  .object({ code: createTruncatedTextSchema(60), message: createTruncatedTextSchema(400) })
  .meta({ id: 'DisplayWarning' })

export const displayPerformanceSchema = z
  .object({
    uptimeSec: z.number(),
    freeStorageBytes: z.number(),
    mediaCacheBytes: z.number(),
    heapUsedBytes: z.number(),
    syncDurationMs: z.number(),
    queuedReportCount: z.number(),
  })
  .partial()
  .meta({ id: 'DisplayPerformance' })

export const heartbeatSchema = z
  .object({
    appVersion: appVersionSchema.optional(),
    status: reportedStatusSchema.optional(),
    warnings: z.array(displayWarningSchema).max(MAX_WARNING_COUNT).default([]),
    lanUrl: z
      .url({ protocol: /^https?$/ })
      .max(200)
      .nullable()
      .default(null),
    performance: displayPerformanceSchema.optional(),
  })
  .meta({ id: 'Heartbeat' })

export const displayStateEventSchema = z
  .object({
    status: reportedStatusSchema,
    nowPlaying: createTruncatedTextSchema(200).nullable().default(null),
    presenterName: createTruncatedTextSchema(100).nullable().default(null),
  })
  .meta({ id: 'DisplayStateEvent', description: 'The payload of display:state.' })

export type Heartbeat = z.infer<typeof heartbeatSchema>
export type DisplayStateEvent = z.infer<typeof displayStateEventSchema>
