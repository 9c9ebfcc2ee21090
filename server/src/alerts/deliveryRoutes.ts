import { toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { sendCsv, type CsvRow } from '../platform/csv.js'
import { defineRoute, type Route } from '../platform/route.js'
import { getPageBounds } from '../platform/schemas.js'
import { getAlertScope, getVisibleAlert } from './alertRepository.js'
import {
  ALERT_ROLES,
  alertParamsSchema,
  deliveryPageSchema,
  deliveryQuerySchema,
} from './alertSchemas.js'
import { getDeliveryStatistics, listDeliveries, type DeliveryRow } from './deliveryRepository.js'
import type { StoredAlert } from './storedAlert.js'

const CSV_HEADER = [
  'Alert',
  'Drill',
  'Started at',
  'Display',
  'Location',
  'Result',
  'Shown at',
  'Delay (ms)',
  'Display ID',
]

export function createDeliveryRoutes({ database, displayGateway }: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/admin/alerts/:alertId/deliveries',
      operationId: 'listAlertDeliveries',
      summary: 'List an alert’s displays: the missing ones first, then the slowest',
      access: ALERT_ROLES,
      params: alertParamsSchema,
      query: deliveryQuerySchema,
      response: deliveryPageSchema,
      errors: { 404: 'There is no such alert.' },
      handle({ user, params, query }) {
        const alert = getVisibleAlert(database, user, params.alertId)
        const scope = { alertId: alert.id, ...getAlertScope(user) }
        const { recipientCount, shownCount, medianShownAt, lastShownAt } = getDeliveryStatistics(
          database,
          scope,
        )
        const counts = {
          any: recipientCount,
          shown: shownCount,
          missing: recipientCount - shownCount,
        }
        return {
          items: listDeliveries(database, scope, query.state, getPageBounds(query)).map((row) => ({
            ...row,
            shownAt: toIsoTime(row.shownAt),
            latencyMs: getLatencyMs(alert, row.shownAt),
            isConnected: displayGateway.isConnected(row.displayId),
          })),
          totalCount: counts[query.state ?? 'any'],
          medianLatencyMs: getLatencyMs(alert, medianShownAt),
          maxLatencyMs: getLatencyMs(alert, lastShownAt),
        }
      },
    }),
    defineRoute({
      method: 'get',
      path: '/admin/alerts/:alertId/deliveries.csv',
      operationId: 'exportAlertDeliveries',
      summary: 'Export an alert’s proof of delivery',
      access: ALERT_ROLES,
      params: alertParamsSchema,
      rawResponse: { contentTypes: ['text/csv'] },
      errors: { 404: 'There is no such alert.' },
      handle({ user, params, response }) {
        const alert = getVisibleAlert(database, user, params.alertId)
        return sendCsv(response, {
          fileName: `alert-delivery-${toIsoTime(alert.startsAt).slice(0, 10)}.csv`,
          header: CSV_HEADER,
          items: listDeliveries(database, { alertId: alert.id, ...getAlertScope(user) }),
          createRows: (deliveries) => deliveries.map((delivery) => toCsvRow(alert, delivery)),
        })
      },
    }),
  ]
}

function toCsvRow(alert: StoredAlert, row: DeliveryRow): CsvRow {
  return [
    alert.headline,
    alert.isExercise ? 'Yes' : 'No',
    toIsoTime(alert.startsAt),
    row.displayName,
    row.location,
    row.shownAt === null ? 'Not confirmed' : 'Shown',
    toIsoTime(row.shownAt),
    getLatencyMs(alert, row.shownAt),
    row.displayId,
  ]
}

function getLatencyMs(alert: StoredAlert, shownAt: number | null): number | null {
  return shownAt === null ? null : Math.round(shownAt - alert.startsAt)
}
