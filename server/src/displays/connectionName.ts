import { randomInt } from 'node:crypto'
import { getStatement, type Database } from '../platform/database.js'
import type { MirroringMode } from './displaySchemas.js'
import { DISPLAY_STATUS_SQL, type DisplayStatus } from './displayStatus.js'

/** Letters only: "Room 2" with the suffix "04" would match "Room 204". No vowels, so no words. */
const SUFFIX_ALPHABET = 'BCDFGHJKMNPQRSTVWXZ'
const MIN_SUFFIX_LENGTH = 2
const ATTEMPTS_PER_SUFFIX_LENGTH = 5

export interface ConnectableDisplay {
  id: string
  connectionName: string
  status: DisplayStatus
  mirroringMode: MirroringMode
  allowTakeover: boolean
}

/** Ignores case, accents, spaces and punctuation. Displays and senders apply the same rule. */
export function toConnectionKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
}

export function findDisplayByConnectionName(
  database: Database,
  now: number,
  name: string,
): ConnectableDisplay | undefined {
  const row = getStatement<Omit<ConnectableDisplay, 'allowTakeover'> & { allowTakeover: number }>(
    database,
    `SELECT id, connection_name AS connectionName, ${DISPLAY_STATUS_SQL} AS status,
       mirroring_mode AS mirroringMode, allow_takeover AS allowTakeover
     FROM displays WHERE connection_key = :key`,
  ).get({ now, key: toConnectionKey(name) })
  return row && { ...row, allowTakeover: row.allowTakeover === 1 }
}

export function isConnectionNameAvailable(
  database: Database,
  name: string,
  displayId: string,
): boolean {
  const key = toConnectionKey(name)
  const sql = 'SELECT 1 FROM displays WHERE connection_key = ? AND id != ?'
  return key !== '' && getStatement(database, sql).get(key, displayId) === undefined
}

/** Returns `name`, with a short suffix if another display on the server has it. */
export function allocateConnectionName(
  database: Database,
  name: string,
  displayId: string,
): string {
  let candidate = name
  for (let attempt = 0; !isConnectionNameAvailable(database, candidate, displayId); attempt += 1) {
    const length = MIN_SUFFIX_LENGTH + Math.floor(attempt / ATTEMPTS_PER_SUFFIX_LENGTH)
    const letters = Array.from({ length }, () => SUFFIX_ALPHABET[randomInt(SUFFIX_ALPHABET.length)])
    candidate = `${name} ${letters.join('')}`
  }
  return candidate
}

/** False for a connection name that an administrator chose. */
export function isAllocatedFrom(connectionName: string, name: string): boolean {
  const suffixPattern = new RegExp(`^( [${SUFFIX_ALPHABET}]{${MIN_SUFFIX_LENGTH},})*$`)
  return connectionName.startsWith(name) && suffixPattern.test(connectionName.slice(name.length))
}
