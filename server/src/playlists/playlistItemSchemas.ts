import { z } from 'zod'
import { templateContentSchema } from './templateSchemas.js'
import { createWebAddressSchema } from './webAddress.js'

const MAX_URL_LENGTH = 2000
const MIN_DURATION_SEC = 5
const MAX_DURATION_SEC = 3600
const DURATION_MESSAGE = `Enter a whole number of seconds from ${MIN_DURATION_SEC} to ${MAX_DURATION_SEC}.`

const itemShape = {
  id: z.uuid(),
  durationSec: z
    .int(DURATION_MESSAGE)
    .min(MIN_DURATION_SEC, DURATION_MESSAGE)
    .max(MAX_DURATION_SEC, DURATION_MESSAGE)
    .describe('Ignored for a video, which plays to its end.'),
}
const templateShape = { ...itemShape, kind: z.literal('template') }
const [welcome, announcement, agenda, menu, countdown, link] = templateContentSchema.options

export const playlistItemInputSchema = z
  .discriminatedUnion('kind', [
    z.discriminatedUnion('templateId', [
      welcome.extend(templateShape),
      announcement.extend(templateShape),
      agenda.extend(templateShape),
      menu.extend(templateShape),
      countdown.extend(templateShape),
      link.extend(templateShape),
    ]),
    z.object({
      ...itemShape,
      kind: z.literal('website'),
      url: createWebAddressSchema(MAX_URL_LENGTH),
    }),
    z.object({ ...itemShape, kind: z.literal('image'), mediaId: z.uuid() }),
    z.object({ ...itemShape, kind: z.literal('video'), mediaId: z.uuid() }),
  ])
  .meta({ id: 'PlaylistItemInput' })

export const playlistItemSchema = playlistItemInputSchema
  .and(z.object({ order: z.int().describe('The zero-based index of the item in its playlist.') }))
  .meta({ id: 'PlaylistItem' })

export type PlaylistItemInput = z.infer<typeof playlistItemInputSchema>
export type PlaylistItem = z.infer<typeof playlistItemSchema>
