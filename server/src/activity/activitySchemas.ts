import { z } from 'zod'
import { timeZoneSchema } from '../displays/displaySchemas.js'
import { createPageSchema, idSchema, pageQuerySchema, timeSchema } from '../platform/schemas.js'
import { senderPlatformSchema } from '../reports/reportSchemas.js'
import { MAX_DAY_COUNT } from './activityDays.js'

const totalsFields = { sessionCount: z.number().int(), durationSec: z.number().int() }

export const activityQuerySchema = z.object({
  days: z.coerce.number().int().min(1).max(MAX_DAY_COUNT).default(30),
  timeZone: timeZoneSchema.default('UTC'),
})

export const activitySchema = z
  .object({
    ...totalsFields,
    activeDisplayCount: z.number().int(),
    byDay: z
      .array(z.object({ date: z.iso.date(), ...totalsFields }))
      .meta({ description: 'Every day up to today in `timeZone`, oldest first.' }),
    byDisplay: z
      .array(z.object({ id: idSchema, name: z.string(), location: z.string(), ...totalsFields }))
      .meta({ description: 'The 10 displays with the most sessions.' }),
    byPlatform: z
      .array(z.object({ platform: senderPlatformSchema, ...totalsFields }))
      .meta({ description: 'The platforms that have sessions, most sessions first.' }),
  })
  .meta({ id: 'Activity' })

export const auditQuerySchema = pageQuerySchema.extend({ targetId: idSchema.optional() })

const auditEntrySchema = z
  .object({
    id: z.number().int(),
    actorName: z.string(),
    actorEmail: z.string().nullable(),
    action: z.string().meta({ description: '`resource.verb`, such as `display.paired`.' }),
    targetId: z.string().nullable(),
    summary: z.string(),
    occurredAt: timeSchema,
  })
  .meta({ id: 'AuditEntry' })

export const auditPageSchema = createPageSchema(auditEntrySchema).meta({ id: 'AuditPage' })

export type Activity = z.infer<typeof activitySchema>
export type ActivityQuery = z.infer<typeof activityQuerySchema>
export type AuditEntry = z.infer<typeof auditEntrySchema>
export type AuditQuery = z.infer<typeof auditQuerySchema>
