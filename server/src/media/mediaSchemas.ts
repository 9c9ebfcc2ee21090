import { z } from 'zod'

export const displayMediaSchema = z
  .object({
    id: z.uuid(),
    mime: z.string(),
    sizeBytes: z.int(),
    checksum: z.string().describe('MD5 of the file, in lower-case hexadecimal.'),
  })
  .meta({ id: 'DisplayMedia' })

export type DisplayMedia = z.infer<typeof displayMediaSchema>
