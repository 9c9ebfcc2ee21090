import { DAY_MS, toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { getStatement, type Database } from '../platform/database.js'
import { ApiError } from '../platform/errors.js'
import { generateToken, hashToken } from '../platform/tokens.js'
import type { AccountLink } from './accountSchemas.js'
import { getUser, type UserRecord } from './userRepository.js'

const LINK_LIFETIMES_MS = { invitation: 7 * DAY_MS, reset: DAY_MS }

export type AccountLinkContext = Pick<ServerContext, 'database' | 'clock' | 'settings'>

export function getLinkPurpose(user: UserRecord): AccountLink['purpose'] {
  return user.passwordHash === null ? 'invitation' : 'reset'
}

/** Replaces the user's earlier link. The token is in the fragment, which no proxy logs. */
export function createAccountLink(
  { database, clock, settings }: AccountLinkContext,
  user: UserRecord,
  createdByUserId: string | null,
): AccountLink {
  const token = generateToken()
  const purpose = getLinkPurpose(user)
  const expiresAt = clock.now() + LINK_LIFETIMES_MS[purpose]
  getStatement(
    database,
    `REPLACE INTO account_links (user_id, token_hash, created_by_user_id, expires_at)
     VALUES (?, ?, ?, ?)`,
  ).run(user.id, hashToken(token), createdByUserId, expiresAt)
  const url = `${settings.publicUrl}/dashboard/${purpose}#${token}`
  return { userId: user.id, purpose, url, expiresAt: toIsoTime(expiresAt) }
}

export function getLinkUser({ database, clock }: AccountLinkContext, token: string): UserRecord {
  const link = getStatement<{ userId: string }>(
    database,
    'SELECT user_id AS userId FROM account_links WHERE token_hash = ? AND expires_at > ?',
  ).get(hashToken(token), clock.now())
  if (link) return getUser(database, link.userId)
  const message = 'This link has expired or was already used. Ask your administrator for a new one.'
  throw new ApiError(410, 'account_link_invalid', message)
}

export function deleteAccountLink(database: Database, userId: string): void {
  getStatement(database, 'DELETE FROM account_links WHERE user_id = ?').run(userId)
}

export function deleteLinksCreatedBy(database: Database, userId: string): void {
  getStatement(database, 'DELETE FROM account_links WHERE created_by_user_id = ?').run(userId)
}
