import { z } from 'zod'
import type { ServerContext } from '../platform/context.js'
import { sendCsv, type CsvRow } from '../platform/csv.js'
import { ORGANIZATION_ROLES } from '../platform/principals.js'
import { defineRoute, type Route } from '../platform/route.js'
import { getPageBounds, pageQuerySchema } from '../platform/schemas.js'
import { listDisplaysById, toDisplayListItem, type DisplayRecord } from './displayRecords.js'
import {
  displayFilterSchema,
  displayPageSchema,
  fleetSummarySchema,
  locationUsageSchema,
} from './displaySchemas.js'
import { countDisplays, findDisplayIds, getFleetSummary, listLocations } from './fleetQueries.js'
import { getFleetScope } from './fleetScope.js'

const CSV_COLUMNS: Record<string, (display: DisplayRecord) => CsvRow[number]> = {
  Name: (display) => display.name,
  'Connection name': (display) => display.connectionName,
  Location: (display) => display.location,
  Status: (display) => display.status,
  Playlist: (display) => display.playlistName,
  'Mirroring mode': (display) => display.mirroringMode,
  Takeover: (display) => (display.allowTakeover ? 'allowed' : 'not allowed'),
  Footer: (display) => (display.showFooter ? 'shown' : 'hidden'),
  Model: (display) => display.model,
  'App version': (display) => display.appVersion,
  'Needs update': (display) => (display.needsUpdate ? 'yes' : 'no'),
  Warnings: (display) => display.warnings.map(({ message }) => message).join(' '),
  'Last seen': (display) => display.lastSeenAt,
  'Device ID': (display) => display.deviceId,
  'Display ID': (display) => display.id,
}

export function createFleetRoutes(context: ServerContext): Route[] {
  const { database } = context
  return [
    defineRoute({
      method: 'get',
      path: '/admin/displays',
      operationId: 'listDisplays',
      summary: 'Search, filter and sort the displays',
      access: ORGANIZATION_ROLES,
      query: displayFilterSchema.extend(pageQuerySchema.shape),
      response: displayPageSchema,
      handle({ user, query }) {
        const scope = getFleetScope(context, user)
        const ids = findDisplayIds(database, scope, query, getPageBounds(query))
        return {
          items: listDisplaysById(database, scope, ids).map(toDisplayListItem),
          totalCount: countDisplays(database, scope, query),
        }
      },
    }),
    defineRoute({
      method: 'get',
      path: '/admin/displays/summary',
      operationId: 'getFleetSummary',
      summary: 'Count the displays by status',
      access: ORGANIZATION_ROLES,
      response: fleetSummarySchema,
      handle: ({ user }) => getFleetSummary(database, getFleetScope(context, user)),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/displays/export',
      operationId: 'exportDisplays',
      summary: 'Download the matching displays as CSV',
      access: ['administrator'],
      query: displayFilterSchema,
      rawResponse: { contentTypes: ['text/csv'] },
      handle({ user, query, response }) {
        const scope = getFleetScope(context, user)
        return sendCsv(response, {
          fileName: 'displays.csv',
          header: Object.keys(CSV_COLUMNS),
          items: findDisplayIds(database, scope, query),
          createRows: (ids) => listDisplaysById(database, scope, ids).map(toCsvRow),
        })
      },
    }),
    defineRoute({
      method: 'get',
      path: '/admin/locations',
      operationId: 'listLocations',
      summary: 'List the locations in use',
      access: ORGANIZATION_ROLES,
      response: z.object({ items: z.array(locationUsageSchema) }).meta({ id: 'LocationList' }),
      handle: ({ user }) => ({ items: listLocations(database, getFleetScope(context, user)) }),
    }),
  ]
}

function toCsvRow(display: DisplayRecord): CsvRow {
  return Object.values(CSV_COLUMNS).map((getValue) => getValue(display))
}
