import type { Request, RequestHandler } from 'express'
import { ApiError } from '../platform/errors.js'

const SAFE_METHODS = ['GET', 'HEAD', 'OPTIONS']

/** Refuses a state-changing request from another origin, even one that SameSite lets through. */
export function createCrossSiteGuard(publicUrl: string): RequestHandler {
  return (request, _response, next) => {
    if (SAFE_METHODS.includes(request.method) || isSameOrigin(request, publicUrl)) return next()
    throw new ApiError(403, 'cross_site_request', 'Requests from other sites are not accepted.')
  }
}

/** A request with neither header does not come from a browser, and so carries no ambient cookie. */
function isSameOrigin(request: Request, publicUrl: string): boolean {
  const fetchSite = request.get('Sec-Fetch-Site')
  if (fetchSite !== undefined) return fetchSite === 'same-origin'
  const origin = request.get('Origin')
  if (origin === undefined || origin === publicUrl) return true
  return URL.canParse(origin) && new URL(origin).host === request.get('Host')
}
