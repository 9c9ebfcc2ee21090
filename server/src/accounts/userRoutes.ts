import { z } from 'zod'
import { describeChanges } from '../platform/changes.js'
import { toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { ApiError, createNotFoundError } from '../platform/errors.js'
import type { OrganizationUser } from '../platform/principals.js'
import { defineRoute, type Route } from '../platform/route.js'
import { idSchema } from '../platform/schemas.js'
import { deleteLinksCreatedBy } from './accountLinks.js'
import {
  accountLinkSchema,
  userInvitationSchema,
  userSchema,
  userUpdateSchema,
  type User,
  type UserUpdate,
} from './accountSchemas.js'
import { inviteUser, reissueAccountLink } from './invitations.js'
import { resolveRoleLocations, ROLE_LABELS } from './roles.js'
import { deleteUser, getUser, listUsers, updateUser, type UserRecord } from './userRepository.js'

const FIELD_LABELS = { name: 'name', role: 'role', locations: 'locations' }
const params = z.object({ userId: idSchema })

export function createUserRoutes(context: ServerContext): Route[] {
  const { database, auditLog } = context

  function getMember(actor: OrganizationUser, userId: string): UserRecord {
    const member = getUser(database, userId)
    if (member.organizationId !== actor.organizationId) throw createNotFoundError('person')
    return member
  }

  function assertOtherAdministrator(actor: OrganizationUser, member: UserRecord): void {
    const hasOther = listUsers(database, actor.organizationId).some(
      ({ id, role, passwordHash }) => id !== member.id && role === 'administrator' && passwordHash,
    )
    if (hasOther || member.id !== actor.id) return
    const message = 'You are the only administrator. Make someone else an administrator first.'
    throw new ApiError(409, 'last_administrator', message)
  }

  function updateMember(actor: OrganizationUser, member: UserRecord, update: UserUpdate): void {
    const role = update.role ?? member.role
    const locations = resolveRoleLocations(role, update.locations ?? member.locations)
    const changes = describeChanges(member, { ...update, locations }, FIELD_LABELS)
    if (!changes) return
    if (role !== 'administrator') {
      assertOtherAdministrator(actor, member)
      deleteLinksCreatedBy(database, member.id)
    }
    updateUser(database, member.id, { ...update, locations })
    auditLog.record({
      organizationId: actor.organizationId,
      actor,
      action: 'user.updated',
      targetId: member.id,
      summary:
        role === member.role
          ? `Changed the ${changes} of ${member.email}`
          : `Made ${member.email} ${ROLE_LABELS[role]}`,
    })
  }

  function removeMember(actor: OrganizationUser, member: UserRecord): void {
    assertOtherAdministrator(actor, member)
    deleteUser(database, member.id)
    auditLog.record({
      organizationId: actor.organizationId,
      actor,
      action: 'user.removed',
      targetId: member.id,
      summary: `Removed ${member.email}`,
    })
  }

  return [
    defineRoute({
      method: 'get',
      path: '/admin/users',
      operationId: 'listUsers',
      summary: 'List the people of the organization, invited ones included',
      access: ['administrator'],
      response: z.object({ items: z.array(userSchema) }).meta({ id: 'UserList' }),
      handle: ({ user }) => ({ items: listUsers(database, user.organizationId).map(toUser) }),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/users',
      operationId: 'inviteUser',
      summary: 'Invite a person with a one-time link',
      access: ['administrator'],
      body: userInvitationSchema,
      status: 201,
      response: accountLinkSchema,
      errors: { 409: 'email_in_use' },
      handle: ({ user, body }) => inviteUser(context, user, user.organizationId, body),
    }),
    defineRoute({
      method: 'patch',
      path: '/admin/users/:userId',
      operationId: 'updateUser',
      summary: 'Change a person’s name, role or locations',
      access: ['administrator'],
      params,
      body: userUpdateSchema,
      response: userSchema,
      errors: { 409: 'last_administrator' },
      handle({ user, params, body }) {
        database.transaction(updateMember)(user, getMember(user, params.userId), body)
        return toUser(getUser(database, params.userId))
      },
    }),
    defineRoute({
      method: 'delete',
      path: '/admin/users/:userId',
      operationId: 'removeUser',
      summary: 'Remove a person, which ends their sessions',
      access: ['administrator'],
      params,
      errors: { 409: 'last_administrator' },
      handle: ({ user, params }) =>
        database.transaction(removeMember)(user, getMember(user, params.userId)),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/users/:userId/link',
      operationId: 'createAccountLink',
      summary: 'Create a password reset link, or a new invitation link for an invited person',
      access: ['administrator'],
      params,
      status: 201,
      response: accountLinkSchema,
      handle: ({ user, params }) =>
        reissueAccountLink(context, user, user.organizationId, getMember(user, params.userId)),
    }),
  ]
}

function toUser(user: UserRecord): User {
  return {
    id: user.id,
    name: user.name,
    email: user.email,
    role: user.role,
    locations: user.locations,
    status: user.passwordHash === null ? 'invited' : 'active',
    lastSignedInAt: toIsoTime(user.lastSignedInAt),
    createdAt: toIsoTime(user.createdAt),
  }
}
