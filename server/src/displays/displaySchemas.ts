import { IANAZone } from 'luxon'
import { z } from 'zod'
import { displayPerformanceSchema, displayWarningSchema } from '../devices/telemetrySchemas.js'
import { adminPinSchema } from '../organizations/adminPin.js'
import {
  createLineSchema,
  createPageSchema,
  idSchema,
  locationSchema,
  timeSchema,
} from '../platform/schemas.js'
import { displayStatusSchema } from './displayStatus.js'

const countSchema = z.number().int()

export const displayParamsSchema = z.object({ displayId: idSchema })
export const displayNameSchema = createLineSchema(1, 60)

export const mirroringModeSchema = z
  .enum(['code', 'approval', 'disabled'])
  .meta({ id: 'MirroringMode' })

export const timeZoneSchema = z
  .string()
  .max(64)
  .regex(/^[A-Za-z]/, 'Choose a time zone such as America/Chicago.')
  .refine((name) => IANAZone.isValidZone(name), 'Choose a time zone such as America/Chicago.')

export const displayListItemSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    location: z.string(),
    connectionName: z.string(),
    status: displayStatusSchema,
    playlistId: idSchema.nullable(),
    playlistName: z.string().nullable(),
    appVersion: z.string(),
    needsUpdate: z.boolean(),
    warningCount: countSchema,
    lastSeenAt: timeSchema,
  })
  .meta({ id: 'DisplayListItem' })

export const displayPageSchema = createPageSchema(displayListItemSchema).meta({ id: 'DisplayPage' })

export const displaySchema = z
  .object({
    ...displayListItemSchema.shape,
    wifiName: z.string().nullable(),
    timeZone: z.string().nullable(),
    showFooter: z.boolean(),
    allowTakeover: z.boolean(),
    mirroringMode: mirroringModeSchema,
    hasOwnPin: z.boolean(),
    deviceId: z.string(),
    model: z.string(),
    isConnected: z.boolean().meta({ description: 'Whether a command can reach the display now.' }),
    nowPlaying: z.string().nullable(),
    presenterName: z.string().nullable(),
    lanUrl: z.string().nullable(),
    warnings: z.array(displayWarningSchema),
    performance: displayPerformanceSchema,
    pairedAt: timeSchema,
    createdAt: timeSchema,
  })
  .meta({ id: 'Display' })

export const displayUpdateSchema = z
  .strictObject({
    name: displayNameSchema,
    connectionName: createLineSchema(1, 70).meta({
      description: 'Follows the display’s name until it is set to something else.',
    }),
    location: locationSchema,
    wifiName: createLineSchema(0, 64).nullable(),
    timeZone: timeZoneSchema.nullable(),
    playlistId: idSchema.nullable(),
    showFooter: z.boolean(),
    allowTakeover: z.boolean(),
    mirroringMode: mirroringModeSchema,
    adminPin: adminPinSchema
      .nullable()
      .meta({ description: 'Null selects the organization’s PIN.' }),
  })
  .partial()
  .meta({ id: 'DisplayUpdate' })

export const displayFilterSchema = z.object({
  search: z.string().max(200).optional(),
  location: z.string().max(120).optional(),
  status: z.enum([...displayStatusSchema.options, 'online']).optional(),
  needsUpdate: z.enum(['true', 'false']).optional(),
  playlistId: z.union([idSchema, z.literal('none')]).optional(),
  sort: z.enum(['name', 'location', 'status', 'playlist', 'version', 'lastSeen']).default('name'),
  direction: z.enum(['asc', 'desc']).default('asc'),
})

export const fleetSummarySchema = z
  .object({
    totalCount: countSchema.meta({ description: 'Unpaired displays included.' }),
    onlineCount: countSchema,
    presentingCount: countSchema,
    presentingLocationCount: countSchema,
    offlineCount: countSchema,
    oldestOfflineSeenAt: timeSchema.nullable(),
    unpairedCount: countSchema,
    needsUpdateCount: countSchema,
    minimumAppVersion: z.string().nullable(),
  })
  .meta({ id: 'FleetSummary' })

export const locationUsageSchema = z
  .object({ name: z.string(), displayCount: countSchema })
  .meta({ id: 'LocationUsage' })

export type MirroringMode = z.infer<typeof mirroringModeSchema>
export type Display = z.infer<typeof displaySchema>
export type DisplayListItem = z.infer<typeof displayListItemSchema>
export type DisplayUpdate = z.infer<typeof displayUpdateSchema>
export type DisplayFilter = z.infer<typeof displayFilterSchema>
export type FleetSummary = z.infer<typeof fleetSummarySchema>
export type LocationUsage = z.infer<typeof locationUsageSchema>
