import { pbkdf2Sync, randomBytes, randomInt } from 'node:crypto'
import { z } from 'zod'

const PIN_LENGTH = 6
const SALT_SIZE_BYTES = 16
const HASH_SIZE_BYTES = 32
/** A TV checks the PIN in interpreted JavaScript, and no count makes 6 digits hard to search. */
const ITERATION_COUNT = 1000

export const adminPinSchema = z
  .string()
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), `Use exactly ${PIN_LENGTH} digits.`)

export const adminPinHashSchema = z
  .object({ salt: z.string(), hash: z.string(), iterationCount: z.number().int() })
  .meta({
    id: 'AdminPinHash',
    description: 'PBKDF2-SHA256 of the 6-digit PIN. `salt` and `hash` are hex-encoded bytes.',
  })

export type AdminPinHash = z.infer<typeof adminPinHashSchema>

export function generateAdminPin(): string {
  return String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0')
}

/** Returns the JSON that an `admin_pin_hash` column holds. */
export function hashAdminPin(pin: string): string {
  const salt = randomBytes(SALT_SIZE_BYTES)
  return JSON.stringify({
    salt: salt.toString('hex'),
    hash: pbkdf2Sync(pin, salt, ITERATION_COUNT, HASH_SIZE_BYTES, 'sha256').toString('hex'),
    iterationCount: ITERATION_COUNT,
  } satisfies AdminPinHash)
}
