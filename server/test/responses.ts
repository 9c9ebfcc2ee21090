import type { Response } from 'supertest'
import type { AuditEntry } from '../src/activity/activitySchemas.js'
import type { SyncResponse } from '../src/devices/deviceSchemas.js'
import type { Display } from '../src/displays/displaySchemas.js'
import type { ErrorResponse } from '../src/platform/errors.js'
import type { Page } from '../src/platform/schemas.js'
import type { TestDisplay, TestOrganization } from './testServer.js'

/** Awaits a reply that must be successful, and returns its JSON. */
export async function readBody<Body>(request: PromiseLike<Response>): Promise<Body> {
  const response = await request
  if (!response.ok) throw new Error(`Expected success, got ${response.status}: ${response.text}`)
  return response.body as Body
}

/** Returns the status and the error code, such as `404 not_found`. */
export async function readRefusal(request: PromiseLike<Response>): Promise<string> {
  const response = await request
  return `${response.status} ${(response.body as Partial<ErrorResponse>).error?.code}`
}

export async function readInvalidFields(request: PromiseLike<Response>): Promise<string[]> {
  const { error } = (await request).body as Partial<ErrorResponse>
  return Object.keys(error?.details?.fields ?? {})
}

export function readDisplay({ administrator }: TestOrganization, id: string): Promise<Display> {
  return readBody(administrator.request.get(`/admin/displays/${id}`))
}

export function readSync(display: TestDisplay): Promise<SyncResponse> {
  return readBody(display.request.get('/display/sync'))
}

export async function readAuditSummaries({ administrator }: TestOrganization): Promise<string[]> {
  const page = await readBody<Page<AuditEntry>>(administrator.request.get('/admin/audit-log'))
  return page.items.map(({ summary }) => summary)
}
