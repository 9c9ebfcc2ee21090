import { expect, test } from 'vitest'
import { createApiClient, unwrapResponse } from './client'

function requestSync(response) {
  const client = createApiClient({ baseUrl: 'http://localhost', fetch: async () => response })
  return unwrapResponse(client.GET('/display/sync'))
}

test('a successful reply resolves to its body', async () => {
  expect(await requestSync(Response.json({ playlist: null }))).toEqual({ playlist: null })
})

test("a refusal rejects with the server's code and message", async () => {
  const error = { code: 'rate_limited', message: 'Too many requests.', requestId: 'request-1' }

  await expect(requestSync(Response.json({ error }, { status: 429 }))).rejects.toMatchObject({
    status: 429,
    ...error,
  })
})

test("a captive portal's 401 carries no server code", async () => {
  await expect(requestSync(new Response('<html>', { status: 401 }))).rejects.toMatchObject({
    status: 401,
    code: 'unexpected_response',
  })
})
