import { z } from 'zod'

export const SIGNAGE_ROLES = ['administrator', 'editor'] as const

export const deletionQuerySchema = z.object({
  force: z.enum(['true', 'false']).default('false').describe('Deletes it even if it is in use.'),
})
