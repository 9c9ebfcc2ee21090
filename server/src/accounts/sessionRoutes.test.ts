import { describe, expect, it } from 'vitest'
import {
  createActiveUser,
  getCookie,
  inviteUser,
  signIn,
  TEST_PASSWORD,
} from '../../test/accounts.js'
import { readInvalidFields, readRefusal } from '../../test/responses.js'
import { startTestServer, type TestServer } from '../../test/testServer.js'
import { DAY_MS } from '../platform/clock.js'

const EMAIL = 'office@example.edu'

async function startWithUser() {
  const server = await startTestServer()
  const organization = server.createOrganization()
  return { server, organization, ...(await createActiveUser(server, organization, EMAIL)) }
}

function getSession(server: TestServer, cookie: string) {
  return server.request.get('/admin/session').set('Cookie', cookie)
}

describe('signing in', () => {
  it('ignores the email’s case, and sets an HttpOnly, SameSite, Secure cookie', async () => {
    const { server } = await startWithUser()
    const response = await signIn(server, ' Office@Example.edu').expect(200)
    expect(response.get('Set-Cookie')?.[0]).toMatch(/HttpOnly; Secure; SameSite=Strict/)
    expect((await getSession(server, getCookie(response))).body).toMatchObject({
      user: { email: EMAIL, role: 'editor' },
      organization: { name: 'Lincoln Schools', subscription: { status: 'active' } },
    })
  })

  it('refuses a wrong password, an unknown email and an invited user alike', async () => {
    const { server, organization } = await startWithUser()
    await inviteUser(organization, 'invited@example.edu')
    const attempts = [
      signIn(server, EMAIL, 'wrong'),
      signIn(server, 'unknown@example.edu'),
      signIn(server, 'invited@example.edu', ''),
    ]
    expect(new Set(await Promise.all(attempts.map(readRefusal)))).toEqual(
      new Set(['401 sign_in_failed']),
    )
  })

  it('throttles a network after 10 wrong passwords without locking the owner out', async () => {
    const { server } = await startWithUser()
    const signInFrom = (address: string, password: string) =>
      signIn(server, EMAIL, password).set('X-Forwarded-For', address)
    await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        signInFrom(`2001:db8:1:2::${index}`, 'wrong').expect(401),
      ),
    )
    const throttled = await signInFrom('2001:db8:1:2::ff', TEST_PASSWORD).expect(429)
    expect(Number(throttled.get('Retry-After'))).toBeGreaterThan(0)
    await signInFrom('198.51.100.1', TEST_PASSWORD).expect(200)
  })

  it('stores neither the password nor the session token in the clear', async () => {
    const { server, cookie } = await startWithUser()
    const contents = server.context.database.serialize()
    expect(contents.includes(TEST_PASSWORD)).toBe(false)
    expect(contents.includes(cookie.split('=')[1] ?? '')).toBe(false)
  })
})

describe('a session', () => {
  it('ends at sign-out', async () => {
    const { server, cookie } = await startWithUser()
    await server.request.delete('/admin/session').set('Cookie', cookie).expect(204)
    expect(await readRefusal(getSession(server, cookie))).toBe('401 sign_in_required')
  })

  it('ends after 30 days', async () => {
    const { server, cookie } = await startWithUser()
    server.clock.advance(30 * DAY_MS)
    expect(await readRefusal(getSession(server, cookie))).toBe('401 sign_in_required')
  })
})

describe('changing the password', () => {
  function changePassword(server: TestServer, cookie: string, currentPassword: string) {
    const body = { currentPassword, newPassword: 'a different passphrase' }
    return server.request.post('/admin/password').set('Cookie', cookie).send(body)
  }

  it('needs the current password', async () => {
    const { server, cookie } = await startWithUser()
    expect(await readInvalidFields(changePassword(server, cookie, 'wrong'))).toEqual([
      'currentPassword',
    ])
  })

  it('ends every earlier session and starts a new one', async () => {
    const { server, cookie } = await startWithUser()
    const response = await changePassword(server, cookie, TEST_PASSWORD).expect(204)
    await getSession(server, cookie).expect(401)
    await getSession(server, getCookie(response)).expect(200)
    expect((await signIn(server, EMAIL, 'a different passphrase')).status).toBe(200)
  })
})
