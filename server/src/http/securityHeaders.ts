import type { RequestHandler } from 'express'
import helmet, {
  contentSecurityPolicy,
  crossOriginResourcePolicy,
  strictTransportSecurity,
  xContentTypeOptions,
} from 'helmet'

type Directives = Record<string, string[]>

const BASE_DIRECTIVES: Directives = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
}

/** No upgrade-insecure-requests, which would cut the sender page off from displays on the LAN. */
const PAGE_DIRECTIVES: Directives = {
  ...BASE_DIRECTIVES,
  defaultSrc: ["'self'"],
  formAction: ["'self'"],
  objectSrc: ["'none'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'", 'data:'],
  imgSrc: ["'self'", 'data:', 'blob:'],
  mediaSrc: ["'self'", 'data:', 'blob:'],
  workerSrc: ["'self'", 'blob:'],
}

/** For every reply. The remaining headers matter only to a page, and cost time on each heartbeat. */
export function createBaseHeaders(publicUrl: string): RequestHandler[] {
  return [
    contentSecurityPolicy({ useDefaults: false, directives: BASE_DIRECTIVES }),
    xContentTypeOptions(),
    crossOriginResourcePolicy(),
    ...(publicUrl.startsWith('https:')
      ? [strictTransportSecurity({ includeSubDomains: false })]
      : []),
  ]
}

/** The dashboard scans pairing codes with the camera, and previews website items in frames. */
export function createDashboardHeaders(): RequestHandler[] {
  return createPageHeaders({ frameSrc: ['https:', 'http:'] }, 'camera=(self), display-capture=()')
}

/** The sender page captures the screen, and signals over plain HTTP to a display on the LAN. */
export function createSenderHeaders(): RequestHandler[] {
  return createPageHeaders({ connectSrc: ["'self'", 'http:'] }, 'camera=(), display-capture=(self)')
}

function createPageHeaders(directives: Directives, permissions: string): RequestHandler[] {
  return [
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { ...PAGE_DIRECTIVES, ...directives },
      },
      strictTransportSecurity: false,
      xFrameOptions: { action: 'deny' },
    }),
    (_request, response, next) => {
      response.setHeader('Permissions-Policy', `${permissions}, geolocation=()`)
      next()
    },
  ]
}
