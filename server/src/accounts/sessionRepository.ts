import { DAY_MS } from '../platform/clock.js'
import { getStatement, type Database } from '../platform/database.js'
import { generateToken, hashToken } from '../platform/tokens.js'

export const SESSION_LIFETIME_MS = 30 * DAY_MS

/** Returns the session's token, which is stored only as a hash. */
export function insertSession(database: Database, now: number, userId: string): string {
  const token = generateToken()
  getStatement(
    database,
    'INSERT INTO user_sessions (token_hash, user_id, expires_at) VALUES (?, ?, ?)',
  ).run(hashToken(token), userId, now + SESSION_LIFETIME_MS)
  return token
}

export function findSessionUserId(
  database: Database,
  now: number,
  token: string,
): string | undefined {
  return getStatement<{ userId: string }>(
    database,
    'SELECT user_id AS userId FROM user_sessions WHERE token_hash = ? AND expires_at > ?',
  ).get(hashToken(token), now)?.userId
}

export function deleteSession(database: Database, token: string): void {
  getStatement(database, 'DELETE FROM user_sessions WHERE token_hash = ?').run(hashToken(token))
}

export function deleteUserSessions(database: Database, userId: string): void {
  getStatement(database, 'DELETE FROM user_sessions WHERE user_id = ?').run(userId)
}
