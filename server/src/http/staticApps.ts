import path from 'node:path'
import express, { Router, type RequestHandler } from 'express'
import type { Settings } from '../platform/settings.js'
import { createDashboardHeaders, createSenderHeaders } from './securityHeaders.js'

/** Serves the built dashboard at /dashboard, and the built sender page at the root. */
export function createStaticApps({ dashboardDirectory, senderDirectory }: Settings): Router {
  const sendDashboardPage: RequestHandler = (request, response, next) => {
    // A missing asset must be a 404, and not a page that the browser would run as a script.
    if (path.extname(request.path)) return next()
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: dashboardDirectory })
  }
  return Router()
    .use('/dashboard', createDashboardHeaders(), serveBuild(dashboardDirectory))
    .get('/dashboard{/*pagePath}', sendDashboardPage)
    .use(createSenderHeaders(), serveBuild(senderDirectory))
}

/** Vite puts a content hash in the name of every file under assets/. */
function serveBuild(buildDirectory: string): RequestHandler {
  const assetDirectory = path.join(buildDirectory, 'assets', path.sep)
  return express.static(buildDirectory, {
    setHeaders(response, filePath) {
      const isHashed = filePath.startsWith(assetDirectory)
      response.setHeader('Cache-Control', isHashed ? 'max-age=31536000, immutable' : 'no-cache')
    },
  })
}
