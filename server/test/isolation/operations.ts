import { readFileSync } from 'node:fs'
import type { Access, RouteDefinition } from '../../src/platform/route.js'

interface OpenApiOperation {
  operationId: string
  'x-access': Access
  parameters?: { name: string; in: 'path' | 'query' }[]
  requestBody?: { content: Record<string, unknown> }
}

export interface Operation {
  operationId: string
  method: RouteDefinition['method']
  path: string
  access: Access
  queryNames: string[]
  contentType: string | undefined
}

/** Every operation of openapi.json. Deletions come last, so that the others find their resources. */
export function listOperations(): Operation[] {
  const document = readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8')
  const { paths } = JSON.parse(document) as {
    paths: Record<string, Record<string, OpenApiOperation>>
  }
  const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      operationId: operation.operationId,
      method: method as Operation['method'],
      path,
      access: operation['x-access'],
      queryNames: (operation.parameters ?? [])
        .filter((parameter) => parameter.in === 'query')
        .map(({ name }) => name),
      contentType: Object.keys(operation.requestBody?.content ?? {})[0],
    })),
  )
  return [
    ...operations.filter(({ method }) => method !== 'delete'),
    ...operations.filter(({ method }) => method === 'delete'),
  ]
}
