import type { ServerContext, ServerModule } from '../platform/context.js'
import { createPresenterRoutes } from './presenterRoutes.js'
import { whipRefusalSchema, whipRequestSchema, whipResponseSchema } from './schemas.js'
import { createWhipMiddleware, createWhipRoutes } from './whipRoutes.js'

export function createWhipModule(context: ServerContext): ServerModule {
  return {
    routes: [...createWhipRoutes(context), ...createPresenterRoutes(context)],
    middleware: createWhipMiddleware(),
    schemas: [whipRequestSchema, whipResponseSchema, whipRefusalSchema],
  }
}
