import { randomUUID } from 'node:crypto'
import { getStatement, type Database } from '../platform/database.js'
import { createNotFoundError } from '../platform/errors.js'
import type { AuthenticatedUser } from '../platform/principals.js'
import { updateRows } from '../platform/sql.js'

const SELECT_USERS = `
  SELECT id, organization_id AS organizationId, email, name, role, locations,
    password_hash AS passwordHash, last_signed_in_at AS lastSignedInAt, created_at AS createdAt
  FROM users`

export interface UserRecord extends AuthenticatedUser {
  passwordHash: string | null
  lastSignedInAt: number | null
  createdAt: number
}

type UserRow = Omit<UserRecord, 'locations'> & { locations: string }
type NewUser = Omit<AuthenticatedUser, 'id' | 'name'> & { name?: string }
type UserChanges = Partial<
  Pick<UserRecord, 'name' | 'role' | 'locations' | 'passwordHash' | 'lastSignedInAt'>
>

/** A user without a name is listed under the email address until the invitation is accepted. */
export function insertUser(database: Database, now: number, user: NewUser): UserRecord {
  const id = randomUUID()
  const { organizationId, email, name = email, role, locations } = user
  getStatement(
    database,
    `INSERT INTO users (id, organization_id, email, name, role, locations, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
  ).run(id, organizationId, email, name, role, JSON.stringify(locations), now)
  return getUser(database, id)
}

export function getUser(database: Database, id: string): UserRecord {
  const [user] = selectUsers(database, 'id = ?', id)
  if (!user) throw createNotFoundError('person')
  return user
}

export function findUserByEmail(database: Database, email: string): UserRecord | undefined {
  return selectUsers(database, 'email = ?', email)[0]
}

export function listUsers(database: Database, organizationId: string): UserRecord[] {
  return selectUsers(database, 'organization_id = ? ORDER BY name COLLATE NOCASE', organizationId)
}

export function updateUser(database: Database, id: string, changes: UserChanges): void {
  updateRows(database, 'users', [id], {
    name: changes.name,
    role: changes.role,
    locations: changes.locations && JSON.stringify(changes.locations),
    password_hash: changes.passwordHash,
    last_signed_in_at: changes.lastSignedInAt,
  })
}

/** The foreign keys delete the user's sessions and links too. */
export function deleteUser(database: Database, id: string): void {
  getStatement(database, 'DELETE FROM users WHERE id = ?').run(id)
}

function selectUsers(database: Database, condition: string, value: string): UserRecord[] {
  return getStatement<UserRow>(database, `${SELECT_USERS} WHERE ${condition}`)
    .all(value)
    .map((row) => ({ ...row, locations: JSON.parse(row.locations) as string[] }))
}
