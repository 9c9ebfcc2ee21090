import { z } from 'zod'
import { appVersionSchema, createTruncatedTextSchema } from '../devices/telemetrySchemas.js'
import { displayNameSchema, timeZoneSchema } from '../displays/displaySchemas.js'
import { idSchema, locationSchema, timeSchema } from '../platform/schemas.js'

export const PAIRING_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'
export const PAIRING_CODE_LENGTH = 6

const typedCodeSchema = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .refine(
    (code) => code.length === PAIRING_CODE_LENGTH,
    `Enter the ${PAIRING_CODE_LENGTH} characters that the display shows.`,
  )
  .meta({ description: 'In any case, with or without spaces and hyphens.' })

export const pairingCodeRequestSchema = z
  .object({
    deviceId: z.guid(),
    model: createTruncatedTextSchema(120),
    appVersion: appVersionSchema,
  })
  .meta({ id: 'PairingCodeRequest' })

export const pairingCodeSchema = z
  .object({
    code: z.string(),
    expiresAt: timeSchema,
    pollToken: z.string(),
    serverTime: timeSchema,
  })
  .meta({ id: 'PairingCode' })

export const pairingStatusSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.enum(['pending', 'expired']) }),
    z.object({
      status: z.literal('claimed'),
      deviceCredential: z.string(),
      revocationToken: z.string(),
    }),
  ])
  .meta({ id: 'PairingStatus' })

export const displayClaimSchema = z
  .strictObject({
    code: typedCodeSchema,
    name: displayNameSchema,
    location: locationSchema.default(''),
    playlistId: idSchema.nullable().optional(),
    timeZone: timeZoneSchema.nullable().optional(),
  })
  .meta({ id: 'DisplayClaim' })

export const deviceReplacementSchema = z
  .strictObject({ code: typedCodeSchema })
  .meta({ id: 'DeviceReplacement' })

export type PairingCodeRequest = z.infer<typeof pairingCodeRequestSchema>
export type PairingCode = z.infer<typeof pairingCodeSchema>
export type PairingStatus = z.infer<typeof pairingStatusSchema>
export type DisplayClaim = z.infer<typeof displayClaimSchema>
