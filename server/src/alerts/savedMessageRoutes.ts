import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import type { ServerContext } from '../platform/context.js'
import { ApiError, createNotFoundError } from '../platform/errors.js'
import type { OrganizationUser } from '../platform/principals.js'
import { defineRoute, type Route } from '../platform/route.js'
import { idSchema } from '../platform/schemas.js'
import {
  ALERT_ROLES,
  alertMessageSchema,
  savedAlertMessageSchema,
  type SavedAlertMessage,
} from './alertSchemas.js'
import {
  deleteSavedMessage,
  listSavedMessages,
  upsertSavedMessage,
  type StoredMessage,
} from './savedMessageRepository.js'
import { getSilentKeywords, hasSilentKeyword } from './silentKeywords.js'

const MAX_SAVED_MESSAGE_COUNT = 50
const AUDIT_VERBS = { created: 'Created', updated: 'Changed', deleted: 'Deleted' }

const paramsSchema = z.object({ savedMessageId: idSchema })

export function createSavedMessageRoutes({ database, clock, auditLog }: ServerContext): Route[] {
  function getSavedMessage(user: OrganizationUser, savedMessageId: string): StoredMessage {
    const messages = listSavedMessages(database, user.organizationId)
    const message = messages.find(({ id }) => id === savedMessageId)
    if (!message) throw createNotFoundError('saved message')
    return message
  }

  function toSavedMessage(user: OrganizationUser, message: StoredMessage): SavedAlertMessage {
    const keywords = getSilentKeywords(database, user.organizationId)
    return { ...message, hasSilentKeyword: hasSilentKeyword(message, keywords) }
  }

  function applyChange(
    user: OrganizationUser,
    change: keyof typeof AUDIT_VERBS,
    message: StoredMessage,
  ): SavedAlertMessage {
    database.transaction(() => {
      if (change === 'deleted') deleteSavedMessage(database, message.id)
      else upsertSavedMessage(database, user.organizationId, message, clock.now())
      auditLog.record({
        organizationId: user.organizationId,
        actor: user,
        action: `saved_alert_message.${change}`,
        targetId: message.id,
        summary: `${AUDIT_VERBS[change]} the saved message “${message.headline}”`,
      })
    })()
    return toSavedMessage(user, message)
  }

  return [
    defineRoute({
      method: 'get',
      path: '/admin/saved-alert-messages',
      operationId: 'listSavedAlertMessages',
      summary: 'List the saved alert messages',
      access: ALERT_ROLES,
      response: z.object({ items: z.array(savedAlertMessageSchema) }),
      handle: ({ user }) => ({
        items: listSavedMessages(database, user.organizationId).map((message) =>
          toSavedMessage(user, message),
        ),
      }),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/saved-alert-messages',
      operationId: 'createSavedAlertMessage',
      summary: 'Save an alert message',
      access: ['administrator'],
      body: alertMessageSchema,
      status: 201,
      response: savedAlertMessageSchema,
      errors: { 409: 'The organization has the maximum number of saved messages.' },
      handle({ user, body }) {
        if (listSavedMessages(database, user.organizationId).length >= MAX_SAVED_MESSAGE_COUNT) {
          const message = `You can keep ${MAX_SAVED_MESSAGE_COUNT} saved messages. Delete one first.`
          throw new ApiError(409, 'limit_reached', message)
        }
        return applyChange(user, 'created', { ...body, id: randomUUID() })
      },
    }),
    defineRoute({
      method: 'put',
      path: '/admin/saved-alert-messages/:savedMessageId',
      operationId: 'updateSavedAlertMessage',
      summary: 'Change a saved alert message',
      access: ['administrator'],
      params: paramsSchema,
      body: alertMessageSchema,
      response: savedAlertMessageSchema,
      errors: { 404: 'There is no such saved message.' },
      handle: ({ user, params, body }) =>
        applyChange(user, 'updated', { ...getSavedMessage(user, params.savedMessageId), ...body }),
    }),
    defineRoute({
      method: 'delete',
      path: '/admin/saved-alert-messages/:savedMessageId',
      operationId: 'deleteSavedAlertMessage',
      summary: 'Delete a saved alert message',
      access: ['administrator'],
      params: paramsSchema,
      errors: { 404: 'There is no such saved message.' },
      handle({ user, params }) {
        applyChange(user, 'deleted', getSavedMessage(user, params.savedMessageId))
      },
    }),
  ]
}
