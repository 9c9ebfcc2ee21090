import { z } from 'zod'
import { playlistItemSchema } from './playlistItemSchemas.js'

export const displayPlaylistSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    updatedAt: z.iso.datetime(),
    items: z.array(playlistItemSchema),
  })
  .meta({ id: 'DisplayPlaylist' })

export type DisplayPlaylist = z.infer<typeof displayPlaylistSchema>
