import { createHmac, randomInt } from 'node:crypto'
import type { PairedDevice } from '../displays/displayRepository.js'
import { MINUTE_MS, toIsoTime } from '../platform/clock.js'
import { getStatement, type Database } from '../platform/database.js'
import { ApiError } from '../platform/errors.js'
import { generateToken, hashToken } from '../platform/tokens.js'
import {
  PAIRING_CODE_ALPHABET,
  PAIRING_CODE_LENGTH,
  type PairingCode,
  type PairingCodeRequest,
  type PairingStatus,
} from './pairingSchemas.js'

const PAIRING_CODE_LIFETIME_MS = 10 * MINUTE_MS

interface PairingCodeRow extends PairedDevice {
  pollTokenHash: string
  expiresAt: number
  isClaimed: number
}

/** Issues a code, and expires the device's earlier one. */
export function issuePairingCode(
  database: Database,
  now: number,
  device: PairingCodeRequest,
): PairingCode {
  let code = generateCode()
  while (findPairingCode(database, code)) code = generateCode()
  const pollToken = generateToken()
  const { deviceCredential, revocationToken } = deriveDeviceTokens(pollToken)
  const expiresAt = now + PAIRING_CODE_LIFETIME_MS
  // Otherwise every request of a device would scan the rows of all its earlier ones. The latest
  // stays, so that an administrator who is still typing it is told that it has expired.
  getStatement(
    database,
    `DELETE FROM pairing_codes
     WHERE device_id = :deviceId AND expires_at <= :now AND claimed_by_organization_id IS NULL
       AND rowid < (SELECT max(rowid) FROM pairing_codes WHERE device_id = :deviceId)`,
  ).run({ now, deviceId: device.deviceId })
  getStatement(
    database,
    'UPDATE pairing_codes SET expires_at = :now WHERE device_id = :deviceId AND expires_at > :now',
  ).run({ now, deviceId: device.deviceId })
  getStatement(
    database,
    `INSERT INTO pairing_codes (code, device_id, model, app_version, poll_token_hash,
       credential_hash, revocation_token_hash, expires_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
  ).run(
    code,
    device.deviceId,
    device.model,
    device.appVersion,
    hashToken(pollToken),
    hashToken(deviceCredential),
    hashToken(revocationToken),
    expiresAt,
  )
  return { code, pollToken, expiresAt: toIsoTime(expiresAt), serverTime: toIsoTime(now) }
}

/** An unknown code and a wrong token get the same refusal, which reveals no live code. */
export function getPairingStatus(
  database: Database,
  now: number,
  code: string,
  pollToken: string | undefined,
): PairingStatus {
  const row = findPairingCode(database, code)
  if (!pollToken || row?.pollTokenHash !== hashToken(pollToken)) {
    throw new ApiError(401, 'poll_token_invalid', 'The bearer token is not this code’s pollToken.')
  }
  if (row.isClaimed) return { status: 'claimed', ...deriveDeviceTokens(pollToken) }
  return { status: row.expiresAt > now ? 'pending' : 'expired' }
}

/** Marks the code as claimed. Call it in the transaction that stores the returned device. */
export function consumePairingCode(
  database: Database,
  now: number,
  code: string,
  organizationId: string,
): PairedDevice {
  const row = findPairingCode(database, code)
  if (!row) {
    const message = 'No display is showing this code. Check it and try again.'
    throw createCodeError(404, 'pairing_code_unknown', message)
  }
  if (row.isClaimed) throw createCodeError(409, 'pairing_code_used', 'This code was already used.')
  if (row.expiresAt <= now) {
    const message = 'This code has expired. Enter the new code that the display shows.'
    throw createCodeError(410, 'pairing_code_expired', message)
  }
  const sql = 'UPDATE pairing_codes SET claimed_by_organization_id = ? WHERE code = ?'
  getStatement(database, sql).run(organizationId, code)
  return row
}

/**
 * The tokens are functions of the poll token. Every poll can therefore repeat them, so a lost
 * reply strands no display, although the database holds only hashes.
 */
function deriveDeviceTokens(pollToken: string): {
  deviceCredential: string
  revocationToken: string
} {
  const deriveToken = (purpose: string): string =>
    createHmac('sha256', pollToken).update(purpose).digest('base64url')
  return { deviceCredential: deriveToken('credential'), revocationToken: deriveToken('revocation') }
}

function findPairingCode(database: Database, code: string): PairingCodeRow | undefined {
  return getStatement<PairingCodeRow>(
    database,
    `SELECT device_id AS deviceId, model, app_version AS appVersion,
       poll_token_hash AS pollTokenHash, credential_hash AS credentialHash,
       revocation_token_hash AS revocationTokenHash, expires_at AS expiresAt,
       claimed_by_organization_id IS NOT NULL AS isClaimed
     FROM pairing_codes WHERE code = ?`,
  ).get(code)
}

function generateCode(): string {
  return Array.from(
    { length: PAIRING_CODE_LENGTH },
    () => PAIRING_CODE_ALPHABET[randomInt(PAIRING_CODE_ALPHABET.length)],
  ).join('')
}

function createCodeError(status: number, errorCode: string, message: string): ApiError {
  return new ApiError(status, errorCode, message, { fields: { code: message } })
}
