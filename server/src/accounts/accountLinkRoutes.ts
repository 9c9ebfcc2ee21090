import { getOrganization } from '../organizations/organizationRepository.js'
import type { ServerContext } from '../platform/context.js'
import { defineRoute, type Route } from '../platform/route.js'
import { getLinkPurpose, getLinkUser } from './accountLinks.js'
import {
  accountLinkDetailsSchema,
  accountLinkLookupSchema,
  accountLinkRedemptionSchema,
  sessionSchema,
} from './accountSchemas.js'
import { hashPassword } from './passwords.js'
import { describeSession, replacePassword } from './sessions.js'
import { updateUser } from './userRepository.js'

const REDEMPTION_EVENTS = {
  invitation: { action: 'user.joined', summary: 'Accepted their invitation' },
  reset: { action: 'user.password_changed', summary: 'Reset their password' },
} as const

export function createAccountLinkRoutes(context: ServerContext): Route[] {
  const { database, auditLog } = context
  return [
    defineRoute({
      method: 'post',
      path: '/admin/account-links/inspect',
      operationId: 'inspectAccountLink',
      summary: 'Read whom an invitation or password reset link is for',
      access: 'public',
      body: accountLinkLookupSchema,
      response: accountLinkDetailsSchema,
      errors: { 410: 'account_link_invalid' },
      handle({ body }) {
        const user = getLinkUser(context, body.token)
        const { email, name, role, organizationId } = user
        return {
          purpose: getLinkPurpose(user),
          email,
          name: name === email ? '' : name,
          role,
          organizationName: organizationId && getOrganization(database, organizationId).name,
        }
      },
    }),
    defineRoute({
      method: 'post',
      path: '/admin/account-links/redeem',
      operationId: 'redeemAccountLink',
      summary: 'Set a password with a one-time link, and sign in',
      access: 'public',
      body: accountLinkRedemptionSchema,
      response: sessionSchema,
      errors: { 410: 'account_link_invalid' },
      async handle({ body, response }) {
        // The first lookup spares the hash for a bad token; the second makes the link single-use.
        getLinkUser(context, body.token)
        const passwordHash = await hashPassword(body.password)
        return database.transaction(() => {
          const user = getLinkUser(context, body.token)
          const { id, email, organizationId } = user
          const name = body.name ?? user.name
          updateUser(database, id, { name })
          replacePassword(context, response, id, passwordHash)
          if (organizationId) {
            const event = REDEMPTION_EVENTS[getLinkPurpose(user)]
            auditLog.record({ organizationId, actor: { name, email }, targetId: id, ...event })
          }
          return describeSession(context, id)
        })()
      },
    }),
  ]
}
