import type { ServerContext } from '../platform/context.js'
import { defineRoute, type Route } from '../platform/route.js'
import { getActivity } from './activityQueries.js'
import {
  activityQuerySchema,
  activitySchema,
  auditPageSchema,
  auditQuerySchema,
} from './activitySchemas.js'
import { listAuditEntries } from './auditRepository.js'

export function createActivityRoutes({ database, clock }: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/admin/activity',
      operationId: 'getActivity',
      summary: 'Count presentations by day, room and platform',
      access: ['administrator'],
      query: activityQuerySchema,
      response: activitySchema,
      handle: ({ user, query }) => getActivity(database, clock.now(), user.organizationId, query),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/audit-log',
      operationId: 'listAuditEntries',
      summary: 'List who changed what, newest first',
      access: ['administrator'],
      query: auditQuerySchema,
      response: auditPageSchema,
      handle: ({ user, query }) => listAuditEntries(database, user.organizationId, query),
    }),
  ]
}
