import type { Request } from 'express'
import { getClientNetworkKey } from '../platform/clientAddress.js'
import type { ServerContext } from '../platform/context.js'
import { ApiError, createFieldError } from '../platform/errors.js'
import { createRateLimit } from '../platform/rateLimit.js'
import { defineRoute, type Route } from '../platform/route.js'
import { passwordChangeSchema, sessionSchema, signInSchema } from './accountSchemas.js'
import { assertHashCapacity, hashPassword, verifyPassword } from './passwords.js'
import {
  authenticateUser,
  describeSession,
  endSession,
  replacePassword,
  startSession,
} from './sessions.js'
import { findUserByEmail, type UserRecord } from './userRepository.js'

const THROTTLE = {
  windowSeconds: 15 * 60,
  message: 'Too many wrong passwords. Try again in 15 minutes.',
}
const MAX_FAILURES_PER_ADDRESS = 10
/** Higher than the limit for one address, so that one client cannot lock an account's owner out. */
const MAX_FAILURES_PER_ACCOUNT = 100

export function createSessionRoutes(context: ServerContext): Route[] {
  const { database, auditLog } = context
  const addressLimit = createRateLimit({ ...THROTTLE, limit: MAX_FAILURES_PER_ADDRESS })
  const accountLimit = createRateLimit({ ...THROTTLE, limit: MAX_FAILURES_PER_ACCOUNT })

  async function findUserByPassword(
    request: Request,
    email: string,
    password: string,
  ): Promise<UserRecord | undefined> {
    // First, so that a refusal counts as no failure and the hash rate bounds the number of keys.
    assertHashCapacity()
    const addressKey = `${getClientNetworkKey(request)} ${email}`
    await addressLimit.consume(addressKey)
    await accountLimit.consume(email)
    const passwordHash = findUserByEmail(database, email)?.passwordHash ?? null
    if (!(await verifyPassword(password, passwordHash))) return undefined
    await Promise.all([addressLimit.refund(addressKey), accountLimit.refund(email)])
    // The account can be removed or reset while the hash is computed.
    const user = findUserByEmail(database, email)
    return user?.passwordHash === passwordHash ? user : undefined
  }

  return [
    defineRoute({
      method: 'post',
      path: '/admin/session',
      operationId: 'signIn',
      summary: 'Sign in and set the session cookie',
      access: 'public',
      body: signInSchema,
      response: sessionSchema,
      errors: { 401: 'sign_in_failed', 429: 'rate_limited' },
      async handle({ body, request, response }) {
        const user = await findUserByPassword(request, body.email, body.password)
        if (!user) throw new ApiError(401, 'sign_in_failed', 'The email or password is wrong.')
        startSession(context, response, user.id)
        return describeSession(context, user.id)
      },
    }),
    defineRoute({
      method: 'get',
      path: '/admin/session',
      operationId: 'getSession',
      summary: 'Read the signed-in user and their organization',
      access: 'user',
      response: sessionSchema,
      errors: { 401: 'sign_in_required' },
      handle: ({ user }) => describeSession(context, user.id),
    }),
    defineRoute({
      method: 'delete',
      path: '/admin/session',
      operationId: 'signOut',
      summary: 'Sign out',
      access: 'user',
      handle: ({ request, response }) => endSession(context, request, response),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/password',
      operationId: 'changePassword',
      summary: 'Change the password and end the other sessions',
      access: 'user',
      body: passwordChangeSchema,
      async handle({ user, body, request, response }) {
        if (!(await findUserByPassword(request, user.email, body.currentPassword))) {
          throw createFieldError('currentPassword', 'This is not your current password.')
        }
        const passwordHash = await hashPassword(body.newPassword)
        const { id, organizationId } = authenticateUser(context, request)
        database.transaction(() => {
          replacePassword(context, response, id, passwordHash)
          if (!organizationId) return
          const summary = 'Changed their password'
          auditLog.record({ organizationId, actor: user, action: 'user.password_changed', summary })
        })()
      },
    }),
  ]
}
