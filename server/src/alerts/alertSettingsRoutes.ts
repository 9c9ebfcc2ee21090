import type { ServerContext } from '../platform/context.js'
import { defineRoute, type Route } from '../platform/route.js'
import { ALERT_ROLES, alertSettingsSchema } from './alertSchemas.js'
import { getSilentKeywords, saveSilentKeywords } from './silentKeywords.js'

export function createAlertSettingsRoutes({ database, auditLog }: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/admin/alert-settings',
      operationId: 'getAlertSettings',
      summary: 'Get the keywords that make an alert silent',
      access: ALERT_ROLES,
      response: alertSettingsSchema,
      handle: ({ user }) => ({ silentKeywords: getSilentKeywords(database, user.organizationId) }),
    }),
    defineRoute({
      method: 'put',
      path: '/admin/alert-settings',
      operationId: 'updateAlertSettings',
      summary: 'Replace the keywords that make an alert silent',
      access: ['administrator'],
      body: alertSettingsSchema,
      response: alertSettingsSchema,
      handle({ user, body }) {
        const silentKeywords = [...new Set(body.silentKeywords)]
        database.transaction(() => {
          saveSilentKeywords(database, user.organizationId, silentKeywords)
          auditLog.record({
            organizationId: user.organizationId,
            actor: user,
            action: 'alert_settings.updated',
            summary: `Set the silent keywords to: ${silentKeywords.join(', ') || 'none'}`,
          })
        })()
        return { silentKeywords }
      },
    }),
  ]
}
