import { z } from 'zod'
import { idSchema } from '../platform/schemas.js'
import { mirroringModeSchema } from './displaySchemas.js'

const MAX_BULK_DISPLAY_COUNT = 1000

export const displayCommandSchema = z
  .enum(['resync', 'restart', 'request_logs', 'end_session'])
  .meta({ id: 'DisplayCommand' })

export const displayActionSchema = z
  .discriminatedUnion('type', [
    z.strictObject({ type: z.literal('set_playlist'), playlistId: idSchema.nullable() }),
    z.strictObject({ type: z.literal('set_footer'), showFooter: z.boolean() }),
    z.strictObject({ type: z.literal('set_mirroring_mode'), mirroringMode: mirroringModeSchema }),
    z.strictObject({ type: z.literal('set_takeover'), allowTakeover: z.boolean() }),
    z.strictObject({ type: z.enum([...displayCommandSchema.options, 'unpair', 'delete']) }),
  ])
  .meta({ id: 'DisplayAction' })

export const bulkActionInputSchema = z
  .strictObject({
    displayIds: z.array(idSchema).min(1).max(MAX_BULK_DISPLAY_COUNT),
    action: displayActionSchema,
  })
  .meta({ id: 'BulkActionInput' })

export const displayActionResultSchema = z
  .object({
    displayId: idSchema,
    name: z.string().nullable().meta({ description: 'Null when the display was not found.' }),
    outcome: z.enum(['done', 'not_found', 'not_connected']),
  })
  .meta({ id: 'DisplayActionResult' })

export type DisplayCommand = z.infer<typeof displayCommandSchema>
export type DisplayAction = z.infer<typeof displayActionSchema>
export type DisplayActionResult = z.infer<typeof displayActionResultSchema>
