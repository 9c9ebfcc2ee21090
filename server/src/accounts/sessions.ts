import { parse } from 'cookie'
import type { CookieOptions, Request, Response } from 'express'
import { getOrganization, toOrganizationProfile } from '../organizations/organizationRepository.js'
import type { ServerContext } from '../platform/context.js'
import { ApiError } from '../platform/errors.js'
import { SESSION_COOKIE_NAME } from '../platform/openApi.js'
import type { AuthenticatedUser } from '../platform/principals.js'
import { deleteAccountLink } from './accountLinks.js'
import type { Session } from './accountSchemas.js'
import {
  deleteSession,
  deleteUserSessions,
  findSessionUserId,
  insertSession,
  SESSION_LIFETIME_MS,
} from './sessionRepository.js'
import { getUser, updateUser } from './userRepository.js'

export function authenticateUser(
  { database, clock }: ServerContext,
  request: Request,
): AuthenticatedUser {
  const token = getSessionToken(request)
  const userId = token && findSessionUserId(database, clock.now(), token)
  if (!userId) throw new ApiError(401, 'sign_in_required', 'Sign in to continue.')
  const { id, email, name, role, organizationId, locations } = getUser(database, userId)
  return { id, email, name, role, organizationId, locations }
}

export function startSession(context: ServerContext, response: Response, userId: string): void {
  const { database, clock } = context
  const token = database.transaction(() => {
    updateUser(database, userId, { lastSignedInAt: clock.now() })
    return insertSession(database, clock.now(), userId)
  })()
  const options = { ...getCookieOptions(context), maxAge: SESSION_LIFETIME_MS }
  response.cookie(SESSION_COOKIE_NAME, token, options)
}

export function endSession(context: ServerContext, request: Request, response: Response): void {
  const token = getSessionToken(request)
  if (token) deleteSession(context.database, token)
  response.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(context))
}

/** Ends every session and one-time link of the user, then signs this browser in again. */
export function replacePassword(
  context: ServerContext,
  response: Response,
  userId: string,
  passwordHash: string,
): void {
  const { database } = context
  database.transaction(() => {
    updateUser(database, userId, { passwordHash })
    deleteUserSessions(database, userId)
    deleteAccountLink(database, userId)
    startSession(context, response, userId)
  })()
}

export function describeSession({ database, clock }: ServerContext, userId: string): Session {
  const { id, name, email, role, locations, organizationId } = getUser(database, userId)
  return {
    user: { id, name, email, role, locations },
    organization: organizationId
      ? toOrganizationProfile(getOrganization(database, organizationId), clock.now())
      : null,
  }
}

function getSessionToken(request: Request): string | undefined {
  return parse(request.headers.cookie ?? '')[SESSION_COOKIE_NAME]
}

function getCookieOptions({ settings }: ServerContext): CookieOptions {
  const secure = settings.publicUrl.startsWith('https:')
  return { httpOnly: true, sameSite: 'strict', secure, path: '/admin' }
}
