import { z } from 'zod'
import { accountLinkSchema, administratorInvitationSchema } from '../accounts/accountSchemas.js'
import { inviteUser, reissueAccountLink } from '../accounts/invitations.js'
import { findUserByEmail } from '../accounts/userRepository.js'
import { toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { defineRoute, type Route } from '../platform/route.js'
import { idSchema } from '../platform/schemas.js'
import { changeSubscription } from './changeSubscription.js'
import {
  getOrganization,
  getOrganizationUsage,
  insertOrganization,
  listOrganizations,
  updateOrganization,
  type OrganizationRecord,
} from './organizationRepository.js'
import {
  operatorOrganizationInputSchema,
  operatorOrganizationSchema,
  operatorOrganizationUpdateSchema,
} from './organizationSchemas.js'
import { describeSubscription } from './subscription.js'

const params = z.object({ organizationId: idSchema })

export function createOperatorRoutes(context: ServerContext): Route[] {
  const { database, clock, auditLog, displayGateway } = context

  function describeOrganization(
    organization: OrganizationRecord,
  ): z.infer<typeof operatorOrganizationSchema> {
    return {
      id: organization.id,
      name: organization.name,
      subscription: describeSubscription(organization, clock.now()),
      ...getOrganizationUsage(database, organization.id),
      createdAt: toIsoTime(organization.createdAt),
    }
  }

  return [
    defineRoute({
      method: 'get',
      path: '/admin/organizations',
      operationId: 'listOrganizations',
      summary: 'List the organizations on this server',
      access: 'operator',
      response: z
        .object({ items: z.array(operatorOrganizationSchema) })
        .meta({ id: 'OperatorOrganizationList' }),
      handle: () => ({ items: listOrganizations(database).map(describeOrganization) }),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/organizations',
      operationId: 'createOrganization',
      summary: 'Create an organization',
      access: 'operator',
      body: operatorOrganizationInputSchema,
      status: 201,
      response: operatorOrganizationSchema,
      handle: ({ user, body }) =>
        database.transaction(() => {
          const organizationId = insertOrganization(database, clock.now(), body)
          const summary = `Created the organization “${body.name}”`
          auditLog.record({ organizationId, actor: user, action: 'organization.created', summary })
          return describeOrganization(getOrganization(database, organizationId))
        })(),
    }),
    defineRoute({
      method: 'patch',
      path: '/admin/organizations/:organizationId',
      operationId: 'updateOrganizationAsOperator',
      summary: 'Rename an organization or set its subscription status',
      access: 'operator',
      params,
      body: operatorOrganizationUpdateSchema,
      response: operatorOrganizationSchema,
      handle: ({ user, params: { organizationId }, body: { name, subscriptionStatus } }) =>
        database.transaction(() => {
          const organization = getOrganization(database, organizationId)
          if (name && name !== organization.name) {
            updateOrganization(database, organizationId, { name })
            const summary = `Renamed the organization to “${name}”`
            auditLog.record({
              organizationId,
              actor: user,
              action: 'organization.updated',
              summary,
            })
            displayGateway.notifyConfigChanged({ organizationId })
          }
          if (subscriptionStatus) {
            changeSubscription(context, user, organizationId, subscriptionStatus)
          }
          return describeOrganization(getOrganization(database, organizationId))
        })(),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/organizations/:organizationId/administrators',
      operationId: 'inviteAdministrator',
      summary: 'Invite an administrator, or issue a new link for an existing one',
      access: 'operator',
      params,
      body: administratorInvitationSchema,
      status: 201,
      response: accountLinkSchema,
      errors: { 409: 'email_in_use' },
      handle({ user, params, body }) {
        const organizationId = getOrganization(database, params.organizationId).id
        const existingUser = findUserByEmail(database, body.email)
        if (
          existingUser?.organizationId === organizationId &&
          existingUser.role === 'administrator'
        ) {
          return reissueAccountLink(context, user, organizationId, existingUser)
        }
        const invitation = { ...body, role: 'administrator' as const, locations: [] }
        return inviteUser(context, user, organizationId, invitation)
      },
    }),
  ]
}
