import { z } from 'zod'
import { toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { getStatement } from '../platform/database.js'
import { defineRoute, type Route } from '../platform/route.js'
import { timeSchema } from '../platform/schemas.js'

export function createHealthRoutes({ database, clock }: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the server answers and can read its database',
      access: 'public',
      response: z
        .object({ status: z.literal('ok'), serverTime: timeSchema })
        .meta({ id: 'Health' }),
      handle() {
        getStatement(database, 'SELECT 1 FROM organizations LIMIT 1').get()
        return { status: 'ok' as const, serverTime: toIsoTime(clock.now()) }
      },
    }),
  ]
}
