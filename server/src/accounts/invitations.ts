import type { ServerContext } from '../platform/context.js'
import { ApiError } from '../platform/errors.js'
import type { AuthenticatedUser } from '../platform/principals.js'
import { createAccountLink } from './accountLinks.js'
import type { AccountLink, UserInvitation } from './accountSchemas.js'
import { resolveRoleLocations, ROLE_LABELS } from './roles.js'
import { findUserByEmail, insertUser, type UserRecord } from './userRepository.js'

export function inviteUser(
  context: ServerContext,
  actor: AuthenticatedUser,
  organizationId: string,
  invitation: UserInvitation,
): AccountLink {
  const { database, clock, auditLog } = context
  const locations = resolveRoleLocations(invitation.role, invitation.locations)
  if (findUserByEmail(database, invitation.email)) {
    const message = 'This email address already has an account.'
    throw new ApiError(409, 'email_in_use', message, { fields: { email: message } })
  }
  return database.transaction(() => {
    const user = insertUser(database, clock.now(), { ...invitation, locations, organizationId })
    const summary = `Invited ${user.email} as ${ROLE_LABELS[user.role]}`
    auditLog.record({ organizationId, actor, action: 'user.invited', targetId: user.id, summary })
    return createAccountLink(context, user, actor.id)
  })()
}

export function reissueAccountLink(
  context: ServerContext,
  actor: AuthenticatedUser,
  organizationId: string,
  user: UserRecord,
): AccountLink {
  return context.database.transaction(() => {
    const link = createAccountLink(context, user, actor.id)
    const linkName = link.purpose === 'reset' ? 'a password reset link' : 'a new invitation link'
    context.auditLog.record({
      organizationId,
      actor,
      action: 'user.link_created',
      targetId: user.id,
      summary: `Created ${linkName} for ${user.email}`,
    })
    return link
  })()
}
