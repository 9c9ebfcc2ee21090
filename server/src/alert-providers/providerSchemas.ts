import { z } from 'zod'
import { durationMinutesSchema, MAX_TARGET_COUNT } from '../alerts/alertSchemas.js'
import { CAP_MESSAGE_TYPES, CAP_STATUSES } from '../cap/capTypes.js'
import {
  createLineSchema,
  idSchema,
  locationSchema,
  pageQuerySchema,
  timeSchema,
} from '../platform/schemas.js'

const DEFAULT_DURATION_MINUTES = 24 * 60
const DEFAULT_POLL_INTERVAL_SEC = 30
const MIN_POLL_INTERVAL_SEC = 10
const MAX_POLL_INTERVAL_SEC = 3_600
const MAX_URL_LENGTH = 2_000

export const providerParamsSchema = z.object({ providerId: idSchema })

const minimumSeveritySchema = z
  .enum(['minor', 'moderate', 'severe', 'extreme'])
  .meta({ id: 'MinimumAlertSeverity' })

const feedSettingsSchema = z
  .object({
    url: z
      .url({
        protocol: /^https?$/,
        error: 'Enter a web address that starts with https:// or http://.',
      })
      .max(MAX_URL_LENGTH),
    pollIntervalSec: z
      .number()
      .int()
      .min(MIN_POLL_INTERVAL_SEC)
      .max(MAX_POLL_INTERVAL_SEC)
      .default(DEFAULT_POLL_INTERVAL_SEC),
    listsEveryActiveAlert: z.boolean().default(false),
  })
  .meta({ id: 'AlertFeedSettings' })

export const providerInputSchema = z
  .object({
    name: createLineSchema(1, 60),
    feed: z.union([feedSettingsSchema, z.null()]).default(null).describe('Null makes a webhook.'),
    locations: z
      .array(locationSchema)
      .max(MAX_TARGET_COUNT)
      .default([])
      .describe('Empty means every display.'),
    minimumSeverity: minimumSeveritySchema
      .optional()
      .describe('The default is minor for a webhook and severe for a feed.'),
    defaultDurationMinutes: durationMinutesSchema.default(DEFAULT_DURATION_MINUTES),
  })
  .meta({ id: 'AlertProviderInput' })

export const providerSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    feed: z.union([feedSettingsSchema, z.null()]),
    webhookUrl: z.string().nullable(),
    locations: z.array(z.string()),
    minimumSeverity: minimumSeveritySchema,
    defaultDurationMinutes: z.number().int(),
    recipientCount: z.number().int(),
    lastMessageAt: timeSchema.nullable(),
    lastPolledAt: timeSchema.nullable(),
    failure: z
      .object({ since: timeSchema, reason: z.string(), isPersistent: z.boolean() })
      .nullable()
      .describe('Set while the latest poll has failed.'),
  })
  .meta({ id: 'AlertProvider' })

export const providerWithSecretSchema = z
  .object({
    provider: providerSchema,
    secret: z.string().nullable().describe('A webhook’s secret. It is returned only once.'),
  })
  .meta({ id: 'AlertProviderWithSecret' })

export const failingFeedSchema = z
  .object({ id: idSchema, name: z.string(), since: timeSchema })
  .meta({ id: 'FailingAlertFeed' })

export const messageOutcomeSchema = z
  .enum([
    'shown',
    'scheduled',
    'updated',
    'cancellation',
    'left_feed',
    'duplicate',
    'superseded',
    'filtered',
    'ignored',
    'rejected',
    'poll_failed',
  ])
  .meta({ id: 'AlertMessageOutcome' })

const loggedMessageSchema = z.object({
  identifier: z.string(),
  sender: z.string(),
  sentAt: timeSchema,
  status: z.enum(CAP_STATUSES),
  messageType: z.enum(CAP_MESSAGE_TYPES),
  headline: z.string(),
})

export const messageResultSchema = z
  .object({
    outcome: messageOutcomeSchema,
    reason: z.string(),
    alertId: idSchema.nullable(),
    message: loggedMessageSchema.nullable(),
  })
  .meta({ id: 'AlertMessageResult' })

export const logEntrySchema = z
  .object({
    ...messageResultSchema.shape,
    id: z.number().int(),
    providerId: idSchema,
    providerName: z.string(),
    bodyExcerpt: z.string().nullable(),
    repeatCount: z.number().int(),
    receivedAt: timeSchema,
  })
  .meta({ id: 'AlertLogEntry' })

export const logQuerySchema = pageQuerySchema.extend({
  providerId: idSchema.optional(),
  outcome: messageOutcomeSchema.optional(),
})

export type FeedSettings = z.output<typeof feedSettingsSchema>
export type LogEntry = z.output<typeof logEntrySchema>
export type LogQuery = z.output<typeof logQuerySchema>
export type MessageResult = z.output<typeof messageResultSchema>
export type MinimumSeverity = z.output<typeof minimumSeveritySchema>
export type Provider = z.output<typeof providerSchema>
export type ProviderInput = z.output<typeof providerInputSchema>
