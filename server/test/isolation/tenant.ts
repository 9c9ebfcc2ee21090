import { randomUUID } from 'node:crypto'
import { toIsoTime } from '../../src/platform/clock.js'
import {
  createEmptyPlaylist,
  createSessionReport,
  uploadReports,
  uploadSampleImage,
} from '../fleet.js'
import { readBody } from '../responses.js'
import type { TestDisplay, TestOrganization, TestServer } from '../testServer.js'

/** One resource of each kind, under the name that its path parameter has. */
export interface ResourceIds {
  organizationId: string
  userId: string
  displayId: string
  playlistId: string
  mediaId: string
  alertId: string
  providerId: string
  savedMessageId: string
}

export interface Tenant {
  organization: TestOrganization
  display: TestDisplay
  ids: ResourceIds
}

/** Both tenants use this location, so that a location gives no access to the other's displays. */
export const SHARED_LOCATION = 'Main Building'

/** Creates an organization with one resource of each kind. Every name in it contains `marker`. */
export async function createTenant(server: TestServer, marker: string): Promise<Tenant> {
  const organization = server.createOrganization(marker)
  const { request } = organization.administrator
  const post = <Reply = { id: string }>(path: string, body: object) =>
    readBody<Reply>(request.post(path).send(body))

  const display = await server.pairDisplay(organization, {
    name: marker,
    location: SHARED_LOCATION,
  })
  const occurredAt = toIsoTime(server.clock.now())
  await uploadReports(display, [
    { ...createSessionReport(server.clock.now() - 1), senderName: marker },
    { type: 'app_event', id: randomUUID(), occurredAt, name: marker },
  ])
  const message = { severity: 'severe', headline: marker }
  const target = { kind: 'locations', locations: [SHARED_LOCATION] }
  const invitation = { email: `${marker}@example.edu`, role: 'editor' }
  const link = await post<{ provider: { id: string } }>('/admin/alert-providers', { name: marker })
  const ids = {
    organizationId: organization.id,
    displayId: display.id,
    userId: (await post<{ userId: string }>('/admin/users', invitation)).userId,
    playlistId: await createEmptyPlaylist(organization, marker),
    mediaId: await uploadSampleImage(organization, `${marker}.jpg`),
    alertId: (await post('/admin/alerts', { ...message, target })).id,
    providerId: link.provider.id,
    savedMessageId: (await post('/admin/saved-alert-messages', message)).id,
  }
  await request.patch('/admin/organization').send({ logoMediaId: ids.mediaId }).expect(200)
  return { organization, display, ids }
}
