import type { Database } from '../platform/database.js'
import { ApiError } from '../platform/errors.js'
import type { AuthenticatedDisplay } from '../platform/principals.js'
import { findDisplayByToken } from './deviceRepository.js'

/** The only refusal that makes a display discard its credential. */
export function createCredentialError(): ApiError {
  return new ApiError(401, 'device_credential_invalid', 'The device credential is not valid.')
}

export function authenticateDevice(database: Database, credential: unknown): AuthenticatedDisplay {
  // A distinct code, because a proxy that strips the header must not unpair the display.
  if (typeof credential !== 'string' || credential === '') {
    const message = 'Send the device credential as a bearer token.'
    throw new ApiError(401, 'device_credential_missing', message)
  }
  const display = findDisplayByToken(database, 'credential_hash', credential)
  if (!display) throw createCredentialError()
  return display
}
