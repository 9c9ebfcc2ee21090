import { type ApiClient, createApiClient, unwrapResponse } from '@hallbeam/api-client'

export const DEMO_PASSWORD = 'hallbeam-demo'
export const DEMO_EMAILS = {
  administrator: 'admin@example.edu',
  editor: 'editor@example.edu',
  alertSender: 'alerts@example.edu',
  operator: 'operator@example.edu',
}

export interface AdminSession {
  client: ApiClient
  /** The headers that authorize a plain `fetch` to /admin. */
  headers: Record<string, string>
}

/** Signs in over HTTP, for a test that needs dashboard state but not the dashboard's pages. */
export async function createAdminSession(
  serverUrl: string,
  email = DEMO_EMAILS.administrator,
  password = DEMO_PASSWORD,
): Promise<AdminSession> {
  const anonymousClient = createApiClient({ baseUrl: serverUrl, headers: { Origin: serverUrl } })
  const request = anonymousClient.POST('/admin/session', { body: { email, password } })
  await unwrapResponse(request)
  const cookies = (await request).response.headers.getSetCookie()
  const headers = {
    Origin: serverUrl,
    Cookie: cookies.map((cookie) => cookie.split(';')[0]).join('; '),
  }
  return { client: createApiClient({ baseUrl: serverUrl, headers }), headers }
}
