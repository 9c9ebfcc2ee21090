import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi'
import type { z } from 'zod'
import type { ServerModule } from './context.js'
import { errorResponseSchema } from './errors.js'
import { getSuccessStatus, type Access, type RouteDefinition } from './route.js'

export const SESSION_COOKIE_NAME = 'hallbeam_session'

export function createOpenApiDocument(modules: ServerModule[]): object {
  const registry = new OpenAPIRegistry()
  const bearerScheme = { type: 'http', scheme: 'bearer' } as const
  registry.registerComponent('securitySchemes', 'deviceCredential', bearerScheme)
  registry.registerComponent('securitySchemes', 'routeToken', bearerScheme)
  registry.registerComponent('securitySchemes', 'sessionCookie', {
    type: 'apiKey',
    in: 'cookie',
    name: SESSION_COOKIE_NAME,
  })
  for (const route of modules.flatMap(({ routes }) => routes)) {
    registry.registerPath(describeRoute(route))
  }
  const schemas = modules.flatMap((module) => module.schemas ?? [])
  return new OpenApiGeneratorV31([...registry.definitions, ...schemas]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Hallbeam', version: '1.0.0' },
  })
}

function describeRoute(route: RouteDefinition): RouteConfig {
  const requestContent = describeContent(route.body, route.rawBody?.contentTypes)
  const errors = { ...route.errors, default: 'A refusal or a failure' }
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    security: describeSecurity(route.access),
    'x-access': route.access,
    request: {
      params: route.params,
      query: route.query,
      body: requestContent && { required: true, content: requestContent },
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: describeContent(route.response, route.rawResponse?.contentTypes),
      },
      ...Object.fromEntries(
        Object.entries(errors).map(([status, description]): [string, ResponseConfig] => [
          status,
          { description, content: describeContent(errorResponseSchema) },
        ]),
      ),
    },
  }
}

function describeContent(
  jsonSchema: z.ZodType | undefined,
  rawContentTypes: string[] = [],
): ZodContentObject | undefined {
  if (jsonSchema) return { 'application/json': { schema: jsonSchema } }
  if (rawContentTypes.length === 0) return undefined
  return Object.fromEntries(rawContentTypes.map((type) => [type, { schema: { type: 'string' } }]))
}

function describeSecurity(access: Access): RouteConfig['security'] {
  if (access === 'public') return []
  if (access === 'token') return [{ routeToken: [] }]
  return access === 'display' ? [{ deviceCredential: [] }] : [{ sessionCookie: [] }]
}
