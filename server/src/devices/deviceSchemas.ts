import { z } from 'zod'
import { displayAlertSchema } from '../alerts/displayAlertSchemas.js'
import { mirroringModeSchema } from '../displays/displaySchemas.js'
import { displayMediaSchema } from '../media/mediaSchemas.js'
import { adminPinHashSchema } from '../organizations/adminPin.js'
import { subscriptionStatusSchema } from '../organizations/subscription.js'
import { idSchema, timeSchema } from '../platform/schemas.js'
import { displayPlaylistSchema } from '../playlists/playlistSchemas.js'

const syncDisplaySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    connectionName: z.string(),
    location: z.string(),
    wifiName: z.string().nullable(),
    timeZone: z.string().nullable(),
    showFooter: z.boolean(),
    allowTakeover: z.boolean(),
    mirroringMode: mirroringModeSchema,
  })
  .meta({ id: 'SyncDisplay' })

const syncSettingsSchema = z
  .object({
    organizationName: z.string(),
    accentColor: z.string().nullable(),
    logoMediaId: idSchema.nullable(),
    minimumAppVersion: z.string().nullable(),
    publicUrl: z.string(),
    adminPin: adminPinHashSchema,
  })
  .meta({ id: 'SyncSettings' })

export const syncResponseSchema = z
  .object({
    display: syncDisplaySchema,
    settings: syncSettingsSchema,
    playlist: z.union([displayPlaylistSchema, z.null()]),
    media: z.array(displayMediaSchema),
    activeAlerts: z.array(displayAlertSchema),
    serverTime: timeSchema,
  })
  .meta({ id: 'SyncResponse' })

export const heartbeatResponseSchema = z
  .object({ serverTime: timeSchema })
  .meta({ id: 'HeartbeatResponse' })

export const subscriptionResponseSchema = z
  .object({ status: subscriptionStatusSchema, changedAt: timeSchema, serverTime: timeSchema })
  .meta({ id: 'SubscriptionResponse' })

export type SyncResponse = z.infer<typeof syncResponseSchema>
