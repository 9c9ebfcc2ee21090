import { z } from 'zod'
import type { ServerContext } from '../platform/context.js'
import { ApiError, createNotFoundError } from '../platform/errors.js'
import type { OrganizationUser } from '../platform/principals.js'
import { defineRoute, type Route } from '../platform/route.js'
import { runDisplayAction } from './displayActions.js'
import {
  bulkActionInputSchema,
  displayActionResultSchema,
  displayCommandSchema,
  type DisplayAction,
} from './displayActionSchemas.js'
import { getDisplay } from './displayRecords.js'
import { displayParamsSchema, displaySchema, displayUpdateSchema } from './displaySchemas.js'
import { updateDisplay } from './updateDisplay.js'

export function createDisplayRoutes(context: ServerContext): Route[] {
  function runSingleAction(user: OrganizationUser, displayId: string, action: DisplayAction): void {
    const [result] = runDisplayAction(context, user, [displayId], action)
    if (result?.outcome === 'not_found') throw createNotFoundError('display')
    if (result?.outcome === 'not_connected') {
      const message = 'This display isn’t connected. Check its power and network, then try again.'
      throw new ApiError(409, 'display_not_connected', message)
    }
  }

  return [
    defineRoute({
      method: 'post',
      path: '/admin/displays/bulk',
      operationId: 'runBulkAction',
      summary: 'Apply one action to many displays. An editor may only set the playlist',
      access: ['administrator', 'editor'],
      body: bulkActionInputSchema,
      response: z
        .object({ results: z.array(displayActionResultSchema) })
        .meta({ id: 'BulkActionResults' }),
      handle: ({ user, body }) => ({
        results: runDisplayAction(context, user, body.displayIds, body.action),
      }),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/displays/:displayId',
      operationId: 'getDisplay',
      summary: 'Read one display',
      access: ['administrator'],
      params: displayParamsSchema,
      response: displaySchema,
      handle: ({ user, params }) => getDisplay(context, user, params.displayId),
    }),
    defineRoute({
      method: 'patch',
      path: '/admin/displays/:displayId',
      operationId: 'updateDisplay',
      summary: 'Change a display’s settings',
      access: ['administrator'],
      params: displayParamsSchema,
      body: displayUpdateSchema,
      response: displaySchema,
      handle({ user, params, body }) {
        updateDisplay(context, user, params.displayId, body)
        return getDisplay(context, user, params.displayId)
      },
    }),
    defineRoute({
      method: 'delete',
      path: '/admin/displays/:displayId',
      operationId: 'deleteDisplay',
      summary: 'Unpair a display and delete its settings and logs',
      access: ['administrator'],
      params: displayParamsSchema,
      handle: ({ user, params }) => runSingleAction(user, params.displayId, { type: 'delete' }),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/displays/:displayId/unpair',
      operationId: 'unpairDisplay',
      summary: 'Unpair a display and keep its record for Replace device',
      access: ['administrator'],
      params: displayParamsSchema,
      handle: ({ user, params }) => runSingleAction(user, params.displayId, { type: 'unpair' }),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/displays/:displayId/commands',
      operationId: 'sendDisplayCommand',
      summary: 'Send a command to a connected display',
      access: ['administrator'],
      params: displayParamsSchema,
      body: z.strictObject({ command: displayCommandSchema }).meta({ id: 'DisplayCommandInput' }),
      errors: { 409: 'display_not_connected' },
      handle: ({ user, params, body }) =>
        runSingleAction(user, params.displayId, { type: body.command }),
    }),
  ]
}
