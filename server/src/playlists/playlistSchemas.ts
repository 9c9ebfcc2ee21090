import { z } from 'zod'
import { mediaAssetSchema } from '../media/mediaSchemas.js'
import { createLineSchema, idSchema, timeSchema } from '../platform/schemas.js'
import { playlistItemInputSchema, playlistItemSchema } from './playlistItemSchemas.js'

const MAX_NAME_LENGTH = 80
const MAX_ITEM_COUNT = 500
const MAX_ASSIGNMENT_COUNT = 10_000

export const playlistParamsSchema = z.object({ playlistId: idSchema })

export const playlistInputSchema = z
  .object({
    name: createLineSchema(1, MAX_NAME_LENGTH),
    items: z
      .array(playlistItemInputSchema)
      .max(MAX_ITEM_COUNT, `A playlist can have up to ${MAX_ITEM_COUNT} items.`)
      .refine(
        (items) => new Set(items.map(({ id }) => id)).size === items.length,
        'Each item needs an ID of its own.',
      ),
  })
  .meta({ id: 'PlaylistInput' })

export const playlistUpdateSchema = z
  .object({
    ...playlistInputSchema.shape,
    revision: z.int().describe('The revision that this edit is based on.'),
  })
  .meta({ id: 'PlaylistUpdate' })

export const displayPlaylistSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    updatedAt: timeSchema,
    items: z.array(playlistItemSchema),
  })
  .meta({ id: 'DisplayPlaylist' })

const playlistHeaderSchema = z.object({
  id: idSchema,
  name: z.string(),
  revision: z.int(),
  itemCount: z.int(),
  totalDurationSec: z.int(),
  displayCount: z.int(),
  updatedByName: z.string(),
  updatedAt: timeSchema,
})

const playlistSummarySchema = playlistHeaderSchema
  .extend({ firstItem: z.union([playlistItemSchema, z.null()]) })
  .meta({ id: 'PlaylistSummary' })

export const playlistListSchema = z.object({
  playlists: z.array(playlistSummarySchema),
  media: z.array(mediaAssetSchema).describe('The files that the first items refer to.'),
})

export const playlistSchema = playlistHeaderSchema
  .extend({
    items: z.array(playlistItemSchema),
    media: z.array(mediaAssetSchema).describe('The files that the items refer to.'),
  })
  .meta({ id: 'Playlist' })

export const displayAssignmentSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    location: z.string(),
    playlistId: idSchema.nullable(),
  })
  .meta({ id: 'DisplayAssignment' })

const displayIdsSchema = z.array(idSchema).max(MAX_ASSIGNMENT_COUNT).default([])

export const assignmentChangeSchema = z.object({
  assignDisplayIds: displayIdsSchema,
  unassignDisplayIds: displayIdsSchema.describe('One that plays another playlist keeps it.'),
})

export type PlaylistInput = z.output<typeof playlistInputSchema>
export type PlaylistUpdate = z.output<typeof playlistUpdateSchema>
export type DisplayPlaylist = z.infer<typeof displayPlaylistSchema>
export type PlaylistHeader = z.infer<typeof playlistHeaderSchema>
export type PlaylistSummary = z.infer<typeof playlistSummarySchema>
export type Playlist = z.infer<typeof playlistSchema>
export type DisplayAssignment = z.infer<typeof displayAssignmentSchema>
export type AssignmentChange = z.output<typeof assignmentChangeSchema>
