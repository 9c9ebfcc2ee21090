import { authenticateUser } from '../accounts/sessions.js'
import { authenticateDevice } from '../devices/deviceAuthentication.js'
import type { ServerContext } from '../platform/context.js'
import type { Authenticator } from '../platform/principals.js'
import { createRateLimit } from '../platform/rateLimit.js'
import { getBearerToken } from '../platform/tokens.js'

/** Counted by credential. It allows the downloads of a 500-item playlist within one window. */
const DISPLAY_REQUEST_LIMIT = { limit: 1200, windowSeconds: 60 }

export function createAuthenticator(context: ServerContext): Authenticator {
  const displayLimit = createRateLimit(DISPLAY_REQUEST_LIMIT)
  return {
    authenticateUser: (request) => authenticateUser(context, request),
    async authenticateDisplay(request) {
      const display = authenticateDevice(context.database, getBearerToken(request))
      await displayLimit.consume(display.id)
      return display
    },
  }
}
