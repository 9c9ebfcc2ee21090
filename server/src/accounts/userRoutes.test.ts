import { describe, expect, it } from 'vitest'
import { createActiveUser, getLinkToken, inviteUser, redeemLink } from '../../test/accounts.js'
import {
  readAuditSummaries,
  readBody,
  readInvalidFields,
  readRefusal,
} from '../../test/responses.js'
import { startTestServer, TEST_PUBLIC_URL } from '../../test/testServer.js'
import { DAY_MS } from '../platform/clock.js'
import type { AccountLink } from './accountSchemas.js'

const EMAIL = 'office@example.edu'
const INVALID_LINK = '410 account_link_invalid'

async function startWithOrganization() {
  const server = await startTestServer()
  const organization = server.createOrganization()
  return { server, organization, request: organization.administrator.request }
}

describe('an invitation', () => {
  it('is a link that tells whom it is for', async () => {
    const { server, organization } = await startWithOrganization()
    const link = await inviteUser(organization, EMAIL)
    expect(link.url).toContain(`${TEST_PUBLIC_URL}/dashboard/invitation#`)
    const token = getLinkToken(link)
    expect(
      await readBody(server.request.post('/admin/account-links/inspect').send({ token })),
    ).toEqual({
      purpose: 'invitation',
      email: EMAIL,
      name: '',
      role: 'editor',
      organizationName: 'Lincoln Schools',
    })
  })

  it('works for only one of two simultaneous uses', async () => {
    const { server, organization } = await startWithOrganization()
    const link = await inviteUser(organization, EMAIL)
    const responses = await Promise.all([redeemLink(server, link), redeemLink(server, link)])
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410])
  })

  it('expires after 7 days', async () => {
    const { server, organization } = await startWithOrganization()
    const link = await inviteUser(organization, EMAIL)
    server.clock.advance(7 * DAY_MS)
    expect(await readRefusal(redeemLink(server, link))).toBe(INVALID_LINK)
  })

  it('stays usable after a password that is too short', async () => {
    const { server, organization } = await startWithOrganization()
    const link = await inviteUser(organization, EMAIL)
    expect(await readInvalidFields(redeemLink(server, link, 'short'))).toEqual(['password'])
    await redeemLink(server, link).expect(200)
  })

  it('is replaced by a newer link', async () => {
    const { server, organization, request } = await startWithOrganization()
    const link = await inviteUser(organization, EMAIL)
    await request.post(`/admin/users/${link.userId}/link`).expect(201)
    expect(await readRefusal(redeemLink(server, link))).toBe(INVALID_LINK)
  })

  it.each([
    ['an email that has an account', { email: EMAIL }, 'email'],
    ['the operator role', { role: 'operator' }, 'role'],
    ['an alert sender without locations', { role: 'alert_sender' }, 'locations'],
  ])('is refused for %s', async (_description, overrides, expectedField) => {
    const { server, request } = await startWithOrganization()
    await inviteUser(server.createOrganization(), EMAIL)
    const invitation = { email: 'new@example.edu', role: 'editor', ...overrides }
    expect(await readInvalidFields(request.post('/admin/users').send(invitation))).toEqual([
      expectedField,
    ])
  })
})

describe('a password reset', () => {
  it('ends the user’s sessions when it is used', async () => {
    const { server, organization, request } = await startWithOrganization()
    const { id, cookie } = await createActiveUser(server, organization, EMAIL)
    const link = await readBody<AccountLink>(request.post(`/admin/users/${id}/link`))
    expect(link.purpose).toBe('reset')
    await redeemLink(server, link, 'a different passphrase').expect(200)
    await server.request.get('/admin/session').set('Cookie', cookie).expect(401)
  })
})

describe('changing and removing users', () => {
  it('applies a new role to the next request, and logs it', async () => {
    const { server, organization, request } = await startWithOrganization()
    const user = server.createUser({ organizationId: organization.id, role: 'administrator' })
    await request.patch(`/admin/users/${user.id}`).send({ role: 'editor' }).expect(200)
    await user.request.get('/admin/users').expect(403)
    expect(await readAuditSummaries(organization)).toEqual([`Made ${user.email} an editor`])
  })

  it('ends a removed administrator’s access, and the links that they created', async () => {
    const { server, organization, request } = await startWithOrganization()
    const administrator = server.createUser({
      organizationId: organization.id,
      role: 'administrator',
    })
    const link = await inviteUser({ ...organization, administrator }, EMAIL, 'administrator')
    await request.delete(`/admin/users/${administrator.id}`).expect(204)
    await administrator.request.get('/admin/session').expect(401)
    expect(await readRefusal(redeemLink(server, link))).toBe(INVALID_LINK)
  })

  it('keeps the last administrator, although another is invited', async () => {
    const { organization, request } = await startWithOrganization()
    await inviteUser(organization, EMAIL, 'administrator')
    const path = `/admin/users/${organization.administrator.id}`
    expect(await readRefusal(request.delete(path))).toBe('409 last_administrator')
    expect(await readRefusal(request.patch(path).send({ role: 'editor' }))).toBe(
      '409 last_administrator',
    )
  })
})
