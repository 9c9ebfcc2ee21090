import { toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import type { OrganizationUser } from '../platform/principals.js'
import { defineRoute, type Route } from '../platform/route.js'
import { createPageSchema } from '../platform/schemas.js'
import { getVisibleAlert, listVisibleAlerts } from './alertRepository.js'
import {
  ALERT_ROLES,
  alertListQuerySchema,
  alertParamsSchema,
  alertPreviewSchema,
  alertSchema,
  manualAlertSchema,
  type Alert,
} from './alertSchemas.js'
import { isTargetAllowed } from './alertTargets.js'
import { getDeliveryTotals } from './deliveryRepository.js'
import { endAlertAsUser, resolveManualAlert, sendManualAlert } from './manualAlerts.js'
import { getAlertStatus, isOpen, toDisplayAlert, type StoredAlert } from './storedAlert.js'

export function createAlertRoutes(context: ServerContext): Route[] {
  const { database, clock, displayGateway } = context

  function toAlert(alert: StoredAlert, user: OrganizationUser): Alert {
    const now = clock.now()
    return {
      ...toDisplayAlert(alert),
      ...getDeliveryTotals(database, alert.id),
      status: getAlertStatus(alert, now),
      sourceKind: alert.sourceKind,
      sourceName: alert.sourceName,
      target: alert.target,
      startsAt: toIsoTime(alert.startsAt),
      expiresAt: toIsoTime(alert.expiresAt),
      endedAt: toIsoTime(alert.endedAt),
      endReason: alert.endReason,
      canEnd: isOpen(alert, now) && isTargetAllowed(database, user, alert.target),
    }
  }

  return [
    defineRoute({
      method: 'get',
      path: '/admin/alerts',
      operationId: 'listAlerts',
      summary: 'List alerts, newest first',
      access: ALERT_ROLES,
      query: alertListQuerySchema,
      response: createPageSchema(alertSchema),
      handle({ user, query }) {
        const { items, totalCount } = listVisibleAlerts(database, user, query, clock.now())
        return { items: items.map((alert) => toAlert(alert, user)), totalCount }
      },
    }),
    defineRoute({
      method: 'post',
      path: '/admin/alerts',
      operationId: 'sendAlert',
      summary: 'Send an alert or a drill',
      access: ALERT_ROLES,
      body: manualAlertSchema,
      status: 201,
      response: alertSchema,
      errors: { 403: 'The target is outside the alert sender’s locations.' },
      handle: ({ user, body }) => toAlert(sendManualAlert(context, user, body), user),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/alerts/preview',
      operationId: 'previewAlert',
      summary: 'Report what sending an alert would do, without sending it',
      access: ALERT_ROLES,
      body: manualAlertSchema,
      response: alertPreviewSchema,
      handle({ user, body }) {
        const { recipients, areas, isSilent } = resolveManualAlert(database, user, body)
        const connectedCount = recipients.filter(({ id }) => displayGateway.isConnected(id)).length
        return { recipientCount: recipients.length, connectedCount, areas, isSilent }
      },
    }),
    defineRoute({
      method: 'get',
      path: '/admin/alerts/:alertId',
      operationId: 'getAlert',
      summary: 'Get one alert',
      access: ALERT_ROLES,
      params: alertParamsSchema,
      response: alertSchema,
      errors: { 404: 'There is no such alert.' },
      handle: ({ user, params }) => toAlert(getVisibleAlert(database, user, params.alertId), user),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/alerts/:alertId/end',
      operationId: 'endAlert',
      summary: 'End an alert, whether it was sent by hand or by a provider',
      access: ALERT_ROLES,
      params: alertParamsSchema,
      response: alertSchema,
      errors: { 404: 'There is no such alert.', 409: 'An update has replaced the alert.' },
      handle({ user, params }) {
        const alert = getVisibleAlert(database, user, params.alertId)
        return toAlert(endAlertAsUser(context, user, alert), user)
      },
    }),
  ]
}
