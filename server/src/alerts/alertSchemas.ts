import { z } from 'zod'
import {
  createLineSchema,
  createPageSchema,
  idSchema,
  locationSchema,
  pageQuerySchema,
  timeSchema,
} from '../platform/schemas.js'
import {
  alertSeveritySchema,
  displayAlertSchema,
  MAX_HEADLINE_LENGTH,
} from './displayAlertSchemas.js'

export const ALERT_ROLES = ['administrator', 'alert_sender'] as const
export const MAX_TARGET_COUNT = 500
const MAX_DURATION_MINUTES = 7 * 24 * 60
const MAX_INSTRUCTION_LENGTH = 1_000
const MAX_DESCRIPTION_LENGTH = 4_000
const MAX_KEYWORD_LENGTH = 60
const MAX_KEYWORD_COUNT = 50

function createTextSchema(maxLength: number): z.ZodDefault<z.ZodString> {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`).default('')
}

export const alertParamsSchema = z.object({ alertId: idSchema })

export const durationMinutesSchema = z.number().int().min(1).max(MAX_DURATION_MINUTES)

export const alertTargetSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('all') }),
    z.object({
      kind: z.literal('locations'),
      locations: z
        .array(locationSchema)
        .min(1, 'Choose at least one location.')
        .max(MAX_TARGET_COUNT),
    }),
    z.object({
      kind: z.literal('displays'),
      displayIds: z
        .array(idSchema)
        .min(1, 'Choose at least one display.')
        .max(MAX_TARGET_COUNT, `Choose at most ${MAX_TARGET_COUNT} displays, or use locations.`),
    }),
  ])
  .meta({ id: 'AlertTarget' })

export const alertMessageSchema = z
  .object({
    severity: alertSeveritySchema,
    headline: createLineSchema(1, MAX_HEADLINE_LENGTH),
    instruction: createTextSchema(MAX_INSTRUCTION_LENGTH),
    description: createTextSchema(MAX_DESCRIPTION_LENGTH),
    durationMinutes: durationMinutesSchema.default(60),
    isSilent: z.boolean().default(false),
  })
  .meta({ id: 'AlertMessage' })

export const savedAlertMessageSchema = z
  .object({
    id: idSchema,
    severity: alertSeveritySchema,
    headline: z.string(),
    instruction: z.string(),
    description: z.string(),
    durationMinutes: z.number().int(),
    isSilent: z.boolean(),
    hasSilentKeyword: z.boolean().describe('True makes it silent whatever isSilent says.'),
  })
  .meta({ id: 'SavedAlertMessage' })

export const manualAlertSchema = z
  .object({
    ...alertMessageSchema.shape,
    target: alertTargetSchema.describe('For an alert sender, `all` means all of their locations.'),
    isExercise: z.boolean().default(false),
    idempotencyKey: z
      .string()
      .max(100)
      .optional()
      .describe('Repeating a request with the same key and body returns the first alert.'),
  })
  .meta({ id: 'ManualAlert' })

export const alertPreviewSchema = z
  .object({
    recipientCount: z.number().int(),
    connectedCount: z.number().int(),
    areas: z.array(z.string()),
    isSilent: z.boolean().describe('By choice or by keyword.'),
  })
  .meta({ id: 'AlertPreview' })

export const alertEndReasonSchema = z
  .enum(['cancelled', 'replaced', 'ended_by_user', 'left_feed', 'provider_removed'])
  .meta({ id: 'AlertEndReason' })

export const alertSchema = z
  .object({
    ...displayAlertSchema.shape,
    status: z.enum(['scheduled', 'active', 'cancelled', 'expired']),
    sourceKind: z.enum(['manual', 'provider']),
    sourceName: z.string(),
    target: alertTargetSchema,
    startsAt: timeSchema,
    expiresAt: timeSchema,
    endedAt: timeSchema.nullable(),
    endReason: z.union([alertEndReasonSchema, z.null()]),
    recipientCount: z.number().int(),
    shownCount: z.number().int(),
    canEnd: z.boolean(),
  })
  .meta({ id: 'Alert' })

export const alertListQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'ended']).optional().describe('`open` is active or scheduled.'),
})

export const deliveryQuerySchema = pageQuerySchema.extend({
  state: z.enum(['missing', 'shown']).optional(),
})

export const alertDeliverySchema = z
  .object({
    displayId: idSchema,
    displayName: z.string(),
    location: z.string(),
    shownAt: timeSchema.nullable(),
    latencyMs: z.number().nullable().describe('From the start of the alert until it was drawn.'),
    isConnected: z.boolean(),
  })
  .meta({ id: 'AlertDelivery' })

export const deliveryPageSchema = createPageSchema(alertDeliverySchema).extend({
  medianLatencyMs: z.number().nullable(),
  maxLatencyMs: z.number().nullable(),
})

export const alertSettingsSchema = z
  .object({
    silentKeywords: z.array(createLineSchema(2, MAX_KEYWORD_LENGTH)).max(MAX_KEYWORD_COUNT),
  })
  .meta({ id: 'AlertSettings' })

export type Alert = z.output<typeof alertSchema>
export type AlertEndReason = z.output<typeof alertEndReasonSchema>
export type AlertListQuery = z.output<typeof alertListQuerySchema>
export type AlertMessage = z.output<typeof alertMessageSchema>
export type AlertTarget = z.output<typeof alertTargetSchema>
export type DeliveryQuery = z.output<typeof deliveryQuerySchema>
export type ManualAlert = z.output<typeof manualAlertSchema>
export type SavedAlertMessage = z.output<typeof savedAlertMessageSchema>
