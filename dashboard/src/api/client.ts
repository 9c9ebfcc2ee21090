import { createApiClient } from '@hallbeam/api-client'

/** The dashboard is served by the API's own origin, so the session cookie needs no CORS. */
export const api = createApiClient({ baseUrl: window.location.origin })
