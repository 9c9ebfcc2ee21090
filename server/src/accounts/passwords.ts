import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { ApiError } from '../platform/errors.js'

const SALT_SIZE_BYTES = 16
const KEY_SIZE_BYTES = 32
const MAX_MEMORY_BYTES = 64 * 1024 * 1024
/** 32 MiB for each hash. The parameters are stored with the hash, so that they can be raised. */
const CURRENT_PARAMETERS = { cost: 2 ** 15, blockSize: 8, parallelization: 3 }
/** scrypt shares libuv's thread pool with file access, so its queue must stay short. */
export const MAX_PENDING_HASH_COUNT = 32

type ScryptParameters = typeof CURRENT_PARAMETERS

interface PasswordHash extends ScryptParameters {
  salt: string
  key: string
}

let pendingHashCount = 0

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_SIZE_BYTES).toString('base64')
  const key = (await deriveKey(password, salt, CURRENT_PARAMETERS)).toString('base64')
  return JSON.stringify({ ...CURRENT_PARAMETERS, salt, key } satisfies PasswordHash)
}

/** Takes as long for a null `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password)
    return false
  }
  const { salt, key, ...parameters } = JSON.parse(passwordHash) as PasswordHash
  return timingSafeEqual(await deriveKey(password, salt, parameters), Buffer.from(key, 'base64'))
}

/** Throws a 429 while the queue of hashes is full. */
export function assertHashCapacity(): void {
  if (pendingHashCount >= MAX_PENDING_HASH_COUNT) {
    throw new ApiError(429, 'rate_limited', 'The server is busy. Try again in a moment.', {
      retryAfterSeconds: 5,
    })
  }
}

function deriveKey(password: string, salt: string, parameters: ScryptParameters): Promise<Buffer> {
  assertHashCapacity()
  pendingHashCount += 1
  return new Promise<Buffer>((resolve, reject) => {
    const options = { ...parameters, maxmem: MAX_MEMORY_BYTES }
    scrypt(password.normalize('NFKC'), salt, KEY_SIZE_BYTES, options, (error, key) =>
      error ? reject(error) : resolve(key),
    )
  }).finally(() => {
    pendingHashCount -= 1
  })
}
