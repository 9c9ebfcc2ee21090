import { createHmac } from 'node:crypto'
import { SECOND_MS } from '../platform/clock.js'
import type { Settings } from '../platform/settings.js'
import type { IceServer } from './schemas.js'

/** coturn checks the expiry when it creates an allocation, and an ICE restart creates new ones. */
export const TURN_CREDENTIAL_LIFETIME_SECONDS = 2 * 60 * 60

/** Creates time-limited credentials in the format of coturn's `use-auth-secret`. */
export function createIceServers(
  turn: Settings['turn'],
  requestId: string,
  nowMs: number,
): IceServer[] {
  if (!turn) return []
  const expiresAtSeconds = Math.floor(nowMs / SECOND_MS) + TURN_CREDENTIAL_LIFETIME_SECONDS
  const username = `${expiresAtSeconds}:${requestId}`
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64')
  return turn.urls.map((urls) => ({ urls, username, credential }))
}
