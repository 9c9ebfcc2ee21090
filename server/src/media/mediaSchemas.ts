import { z } from 'zod'
import {
  createLineSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timeSchema,
} from '../platform/schemas.js'

const MAX_FILE_NAME_LENGTH = 255

const mediaKindSchema = z.enum(['image', 'video']).meta({ id: 'MediaKind' })

export const displayMediaSchema = z
  .object({
    id: idSchema,
    mime: z.string(),
    sizeBytes: z.int(),
    checksum: z.string().describe('MD5 of the file, in lower-case hexadecimal.'),
  })
  .meta({ id: 'DisplayMedia' })

export const mediaAssetSchema = z
  .object({
    ...displayMediaSchema.shape,
    fileName: z.string(),
    kind: mediaKindSchema,
    width: z.int(),
    height: z.int(),
    durationMs: z.int().nullable().describe('Null for an image, or a video that states none.'),
    hasThumbnail: z.boolean(),
    createdAt: timeSchema,
  })
  .meta({ id: 'MediaAsset' })

const mediaUsageSchema = z
  .object({
    playlists: z.array(z.object({ id: idSchema, name: z.string() })),
    isLogo: z.boolean(),
  })
  .meta({ id: 'MediaUsage' })

export const libraryEntrySchema = z
  .object({ ...mediaAssetSchema.shape, usage: mediaUsageSchema })
  .meta({ id: 'MediaLibraryEntry' })

export const mediaPageSchema = createPageSchema(libraryEntrySchema)
  .extend({ storage: z.object({ usedBytes: z.int(), quotaBytes: z.int() }) })
  .meta({ id: 'MediaPage' })

export const mediaQuerySchema = pageQuerySchema.extend({
  search: z.string().trim().max(MAX_FILE_NAME_LENGTH).default(''),
  kind: mediaKindSchema.optional(),
  usage: z.enum(['used', 'unused']).optional(),
  sort: z.enum(['newest', 'name', 'largest']).default('newest'),
})

export const mediaParamsSchema = z.object({ mediaId: idSchema })

// macOS names files in decomposed form (NFD).
export const fileNameInputSchema = z.object({
  fileName: createLineSchema(1, MAX_FILE_NAME_LENGTH).normalize(),
})

export type DisplayMedia = z.infer<typeof displayMediaSchema>
export type MediaAsset = z.infer<typeof mediaAssetSchema>
export type MediaUsage = z.infer<typeof mediaUsageSchema>
export type MediaLibraryEntry = z.infer<typeof libraryEntrySchema>
export type MediaQuery = z.output<typeof mediaQuerySchema>
