import type { Request, Response } from 'express'
import type { z } from 'zod'
import { createForbiddenError } from './errors.js'
import type {
  AuthenticatedDisplay,
  AuthenticatedUser,
  Authenticator,
  OrganizationRole,
  OrganizationUser,
} from './principals.js'
import { createJsonReader, parseInput, readRawBody, type RawBodyOptions } from './requestInput.js'
import { sendJson } from './sendJson.js'

/**
 * - `public`: no credential.
 * - `token`: the handler checks a token of its own (poll token, webhook token, mirroring code).
 * - `display`: a device credential.
 * - `user`: any signed-in user. `operator`, or a list of roles, narrows that.
 */
export type Access =
  'public' | 'token' | 'display' | 'user' | 'operator' | readonly OrganizationRole[]

export interface RouteDefinition {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** In Express syntax: `/admin/displays/:displayId`. */
  path: string
  operationId: string
  summary: string
  access: Access
  params?: z.ZodObject
  query?: z.ZodObject
  /** A JSON body. */
  body?: z.ZodType
  /** The size limit of a JSON body. The default is 256 KiB. */
  bodyLimitBytes?: number
  /** A body of another type, which the handler buffers with `readBody` or streams from `request`. */
  rawBody?: RawBodyOptions
  /** The default is 200, or 204 when there is neither `response` nor `rawResponse`. */
  status?: number
  /** The JSON that the handler returns. */
  response?: z.ZodType
  /** The handler writes the reply to `response` itself. */
  rawResponse?: { contentTypes: string[] }
  /** Documents refusals by status. */
  errors?: Record<number, string>
}

export interface Route extends RouteDefinition {
  run(request: Request, response: Response, authenticator: Authenticator): Promise<void>
}

type Principal<A extends Access> = A extends 'display'
  ? { display: AuthenticatedDisplay }
  : A extends 'user' | 'operator'
    ? { user: AuthenticatedUser }
    : A extends readonly OrganizationRole[]
      ? { user: OrganizationUser }
      : unknown

type HandlerInput<A extends Access, Params, Query, Body> = Principal<A> & {
  params: z.output<Params>
  query: z.output<Query>
  body: z.output<Body>
  /** Buffers a `rawBody`, refusing another content type (415) or a larger size (413). */
  readBody: () => Promise<Buffer>
  request: Request
  response: Response
}

/** Authenticates, then validates, then calls `handle`. The same definition feeds openapi.json. */
export function defineRoute<
  const A extends Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodUndefined,
  Reply extends z.ZodType = z.ZodVoid,
>({
  handle,
  ...definition
}: Omit<RouteDefinition, 'access' | 'params' | 'query' | 'body' | 'response'> & {
  access: A
  params?: Params
  query?: Query
  body?: Body
  response?: Reply
  handle: (
    input: HandlerInput<A, Params, Query, Body>,
  ) => NoInfer<z.output<Reply> | Promise<z.output<Reply>>>
}): Route {
  const { access, params, query, body, bodyLimitBytes, rawBody } = definition
  const readJsonBody = createJsonReader(bodyLimitBytes)
  return {
    ...definition,
    async run(request, response, authenticator) {
      let principal = await authorizeRequest(access, request, authenticator)
      const input = {
        params: params && parseInput(params, request.params),
        query: query && parseInput(query, request.query),
        body: body && parseInput(body, await readJsonBody(request, response)),
        readBody: () => readRawBody(request, response, rawBody),
        request,
        response,
      }
      // A user can be removed or demoted while a slow body arrives.
      if (body && 'user' in principal)
        principal = await authorizeRequest(access, request, authenticator)
      response.status(getSuccessStatus(definition))
      const reply = await handle({ ...principal, ...input } as HandlerInput<A, Params, Query, Body>)
      if (definition.response) sendJson(response, reply)
      else if (!definition.rawResponse) response.end()
    },
  }
}

export function getSuccessStatus(route: RouteDefinition): number {
  return route.status ?? (route.response || route.rawResponse ? 200 : 204)
}

async function authorizeRequest(
  access: Access,
  request: Request,
  authenticator: Authenticator,
): Promise<{ display?: AuthenticatedDisplay; user?: AuthenticatedUser }> {
  if (access === 'public' || access === 'token') return {}
  if (access === 'display') return { display: await authenticator.authenticateDisplay(request) }
  const user = authenticator.authenticateUser(request)
  if (access === 'user') return { user }
  const allowedRoles: readonly string[] = access === 'operator' ? [access] : access
  if (!allowedRoles.includes(user.role)) throw createForbiddenError()
  return { user }
}
