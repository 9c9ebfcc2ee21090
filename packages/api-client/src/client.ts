import createClient, { type Client, type ClientOptions } from 'openapi-fetch'
import { ApiError } from './apiError'
import type { components, paths } from './schema'

export type Schemas = components['schemas']
export type ApiClient = Client<paths>

interface ApiResult<Data> {
  data?: Data
  error?: unknown
  response: Response
}

export function createApiClient(options: ClientOptions): ApiClient {
  return createClient<paths>(options)
}

/** Returns the body of a successful reply, and throws `ApiError` for any other status. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request
  if (!response.ok) throw new ApiError(response.status, error)
  return data as Data
}
