import { z } from 'zod'

export const MAX_HEADLINE_LENGTH = 160

export const alertSeveritySchema = z
  .enum(['extreme', 'severe', 'moderate', 'minor', 'unknown'])
  .meta({ id: 'AlertSeverity' })

export const displayAlertSchema = z
  .object({
    id: z.uuid(),
    providerRef: z.string().describe('Deduplication key of the message behind this alert.'),
    chainId: z
      .string()
      .describe('Stable across updates. The tone plays once per chainId unless severity rose.'),
    severity: alertSeveritySchema,
    headline: z.string().max(MAX_HEADLINE_LENGTH),
    instruction: z.string().describe('Plain text; empty when absent.'),
    description: z.string().describe('Plain text; empty when absent.'),
    areas: z.array(z.string()),
    sentAt: z.iso.datetime(),
    expiresAt: z.iso.datetime().nullable(),
    isExercise: z.boolean(),
    isSilent: z.boolean(),
  })
  .meta({ id: 'DisplayAlert' })

export const alertNewEventSchema = z
  .object({ alert: displayAlertSchema, replacedAlertIds: z.array(z.uuid()) })
  .meta({ id: 'AlertNewEvent', description: 'Payload of the Socket.IO event alert:new.' })

export const alertCancelEventSchema = z
  .object({ alertIds: z.array(z.uuid()) })
  .meta({ id: 'AlertCancelEvent', description: 'Payload of the Socket.IO event alert:cancel.' })

export type AlertSeverity = z.infer<typeof alertSeveritySchema>
export type DisplayAlert = z.infer<typeof displayAlertSchema>
export type AlertNewEvent = z.infer<typeof alertNewEventSchema>
export type AlertCancelEvent = z.infer<typeof alertCancelEventSchema>
