import { z } from 'zod'
import { createTruncatedTextSchema } from '../devices/telemetrySchemas.js'
import { createPageSchema, timeSchema } from '../platform/schemas.js'

const MAX_REPORT_COUNT = 200
const MAX_LOG_ENTRY_COUNT = 1000

export const senderPlatformSchema = z
  .enum(['ios', 'macos', 'windows', 'chromeos', 'android', 'other'])
  .meta({ id: 'SenderPlatform' })

const endReasonSchema = z
  .enum(['sender_stop', 'timeout', 'takeover', 'alert_none', 'error', 'display_stop'])
  .meta({ id: 'MirrorEndReason' })

const logLevelSchema = z.enum(['debug', 'info', 'warn', 'error']).meta({ id: 'LogLevel' })

const reportFields = {
  id: z.guid().meta({ description: 'Chosen by the display. A repeated ID is stored only once.' }),
  occurredAt: timeSchema,
}

const displayReportSchema = z
  .discriminatedUnion('type', [
    z.object({
      ...reportFields,
      type: z.literal('mirror_session'),
      senderName: createTruncatedTextSchema(100),
      senderPlatform: senderPlatformSchema,
      startedAt: timeSchema,
      endedAt: timeSchema,
      endReason: endReasonSchema,
    }),
    z.object({ ...reportFields, type: z.literal('alert_shown'), alertId: z.string().max(100) }),
    z.object({
      ...reportFields,
      type: z.literal('signage_skip'),
      itemId: z.string().max(100),
      reason: createTruncatedTextSchema(200),
    }),
    z.object({
      ...reportFields,
      type: z.literal('app_event'),
      name: createTruncatedTextSchema(100),
      detail: createTruncatedTextSchema(1000).nullish(),
    }),
    z.object({
      ...reportFields,
      type: z.literal('crash'),
      message: createTruncatedTextSchema(1000),
      stack: createTruncatedTextSchema(8000).nullish(),
    }),
  ])
  .meta({ id: 'DisplayReport' })

export const reportUploadSchema = z
  .object({ reports: z.array(displayReportSchema).max(MAX_REPORT_COUNT) })
  .meta({ id: 'ReportUpload' })

const logEntrySchema = z
  .object({
    occurredAt: timeSchema,
    level: logLevelSchema,
    message: createTruncatedTextSchema(1000),
  })
  .meta({ id: 'LogEntry' })

export const logUploadSchema = z
  .object({ entries: z.array(logEntrySchema).max(MAX_LOG_ENTRY_COUNT) })
  .meta({ id: 'LogUpload' })

export const uploadReceiptSchema = z.object({ acceptedCount: z.number().int() }).meta({
  id: 'UploadReceipt',
  description: 'Counts repeated items too. It tells this reply apart from a captive portal’s.',
})

const displayLogEntrySchema = z
  .object({
    id: z.number().int(),
    source: z.enum(['log', 'app_event', 'signage_skip', 'crash']),
    level: logLevelSchema,
    message: z.string(),
    detail: z.string().nullable(),
    occurredAt: timeSchema,
  })
  .meta({ id: 'DisplayLogEntry' })

export const displayLogPageSchema = createPageSchema(displayLogEntrySchema).meta({
  id: 'DisplayLogPage',
})

const mirrorSessionSchema = z
  .object({
    id: z.string(),
    senderName: z.string(),
    senderPlatform: senderPlatformSchema,
    startedAt: timeSchema,
    endedAt: timeSchema,
    endReason: endReasonSchema,
  })
  .meta({ id: 'MirrorSession' })

export const mirrorSessionPageSchema = createPageSchema(mirrorSessionSchema).meta({
  id: 'MirrorSessionPage',
})

export type DisplayReport = z.infer<typeof displayReportSchema>
export type LogEntry = z.infer<typeof logEntrySchema>
export type DisplayLogEntry = z.infer<typeof displayLogEntrySchema>
export type MirrorSession = z.infer<typeof mirrorSessionSchema>
