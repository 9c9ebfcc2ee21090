import cors from 'cors'
import express, { type Express, type RequestHandler } from 'express'
import { createAuthenticator } from './http/authenticator.js'
import { createCrossSiteGuard } from './http/crossSiteGuard.js'
import { createBaseHeaders } from './http/securityHeaders.js'
import type { ServerContext, ServerModule } from './platform/context.js'
import { assignRequestId, createErrorHandler, refuseUnknownRoute } from './platform/errorHandler.js'

/** These paths take no cookie, so any origin may call them. /whip has its own CORS rules. */
const ANY_ORIGIN_PATHS = ['/display', '/pairing', '/subscription', '/presenter', '/health']
const PREFLIGHT_MAX_AGE_SECONDS = 7200

/** `webApps` serves the pages, and gets the requests that match no route. */
export function createApp(
  context: ServerContext,
  modules: ServerModule[],
  webApps: RequestHandler,
): Express {
  const { settings, logger } = context
  const authenticator = createAuthenticator(context)
  const app = express()
  app.set('trust proxy', settings.trustedProxies)
  app.disable('x-powered-by')

  app.use(assignRequestId, createBaseHeaders(settings.publicUrl))
  app.use(ANY_ORIGIN_PATHS, cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS, exposedHeaders: '*' }))
  app.use('/admin', createCrossSiteGuard(settings.publicUrl))
  for (const { middleware } of modules) {
    if (middleware) app.use(middleware)
  }
  for (const route of modules.flatMap(({ routes }) => routes)) {
    app[route.method](route.path, (request, response) =>
      route.run(request, response, authenticator),
    )
  }
  app.use(webApps, refuseUnknownRoute, createErrorHandler(logger))
  return app
}
