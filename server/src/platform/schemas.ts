import { z } from 'zod'

const DEFAULT_PAGE_SIZE = 50
const MAX_PAGE_SIZE = 200
const MAX_PAGE_NUMBER = 1_000_000

export const idSchema = z.uuid()
export const timeSchema = z.iso.datetime({ offset: true })

/** One trimmed line that a user typed. */
export function createLineSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength, 'Fill this in.')
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !/\p{Cc}/u.test(text), 'Remove line breaks and control characters.')
}

export const locationSchema = createLineSchema(0, 120)

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(MAX_PAGE_NUMBER).default(1),
  pageSize: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
})

export type PageQuery = z.output<typeof pageQuerySchema>

export interface Page<Item> {
  items: Item[]
  totalCount: number
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; totalCount: z.ZodNumber }> {
  return z.object({ items: z.array(itemSchema), totalCount: z.number().int() })
}

/** The values for `LIMIT :limit OFFSET :offset`. */
export function getPageBounds({ page, pageSize }: PageQuery): { limit: number; offset: number } {
  return { limit: pageSize, offset: (page - 1) * pageSize }
}
