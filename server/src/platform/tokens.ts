import { hash, randomBytes } from 'node:crypto'
import type { IncomingMessage } from 'node:http'

const TOKEN_SIZE_BYTES = 32

export function generateToken(): string {
  return randomBytes(TOKEN_SIZE_BYTES).toString('base64url')
}

/** A token has 256 random bits, so it needs no salt and no slow hash. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url')
}

export function getBearerToken(request: IncomingMessage): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
}
