import type { IncomingMessage } from 'node:http'
import { createProxyMiddleware, type RequestHandler } from 'http-proxy-middleware'

/** An unknown path under these stays a JSON 404, instead of getting Vite's index page. */
const API_PATH_PATTERN = /^\/(admin|alerts|dev|display|pairing|presenter|socket\.io|whip)(\/|$)/

/** Serves both web apps from their Vite servers, on the API's origin. */
export function createViteProxy(dashboardUrl: string, senderUrl: string): RequestHandler {
  return createProxyMiddleware({
    router: (request: IncomingMessage) =>
      request.url?.startsWith('/dashboard') ? dashboardUrl : senderUrl,
    pathFilter: (requestPath) => !API_PATH_PATTERN.test(requestPath),
    pathRewrite: { '^/dashboard$': '/dashboard/' },
    changeOrigin: true,
    ws: true,
    // Vite's development pages use inline scripts and a WebSocket, which no built page does.
    on: {
      proxyRes: (_reply, _request, response) => response.removeHeader('Content-Security-Policy'),
    },
  })
}
