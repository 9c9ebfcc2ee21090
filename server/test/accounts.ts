import type { Response, Test } from 'supertest'
import type { AccountLink } from '../src/accounts/accountSchemas.js'
import { readBody } from './responses.js'
import type { TestOrganization, TestServer } from './testServer.js'

export const TEST_PASSWORD = 'correct horse battery'

export function getLinkToken(link: Pick<AccountLink, 'url'>): string {
  return new URL(link.url).hash.slice(1)
}

export function getCookie(response: Response): string {
  return response.get('Set-Cookie')?.[0]?.split(';')[0] ?? ''
}

export function redeemLink(
  server: TestServer,
  link: Pick<AccountLink, 'url'>,
  password = TEST_PASSWORD,
): Test {
  const token = getLinkToken(link)
  return server.request.post('/admin/account-links/redeem').send({ token, password })
}

export function signIn(server: TestServer, email: string, password = TEST_PASSWORD): Test {
  return server.request.post('/admin/session').send({ email, password })
}

export function inviteUser(
  { administrator }: TestOrganization,
  email: string,
  role = 'editor',
): Promise<AccountLink> {
  return readBody(administrator.request.post('/admin/users').send({ email, role }))
}

/** Invites a user and accepts the invitation with `TEST_PASSWORD`. */
export async function createActiveUser(
  server: TestServer,
  organization: TestOrganization,
  email: string,
  role?: string,
): Promise<{ id: string; cookie: string }> {
  const link = await inviteUser(organization, email, role)
  return { id: link.userId, cookie: getCookie(await redeemLink(server, link).expect(200)) }
}
