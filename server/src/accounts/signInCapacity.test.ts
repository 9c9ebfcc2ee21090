import { scrypt } from 'node:crypto'
import { expect, it, vi } from 'vitest'
import { createActiveUser, signIn } from '../../test/accounts.js'
import { startTestServer } from '../../test/testServer.js'
import { hashPassword, MAX_PENDING_HASH_COUNT } from './passwords.js'

const EMAIL = 'office@example.edu'

vi.mock('node:crypto', async (importOriginal) => {
  const original = await importOriginal<typeof import('node:crypto')>()
  return { ...original, scrypt: vi.fn(original.scrypt) }
})

/** Returns the function that completes the pending hashes. */
function fillHashQueue(): () => Promise<unknown> {
  const callbacks: (() => void)[] = []
  const hashes = Array.from({ length: MAX_PENDING_HASH_COUNT }, () => {
    vi.mocked(scrypt).mockImplementationOnce((_password, _salt, _size, _options, callback) => {
      callbacks.push(() => callback(null, Buffer.alloc(0)))
    })
    return hashPassword('pending')
  })
  return () => {
    callbacks.forEach((callback) => callback())
    return Promise.all(hashes)
  }
}

it('does not count a sign-in that a busy server refused as a wrong password', async () => {
  const server = await startTestServer()
  await createActiveUser(server, server.createOrganization(), EMAIL)

  const drainHashQueue = fillHashQueue()
  for (let attempt = 0; attempt < 10; attempt += 1) await signIn(server, EMAIL).expect(429)
  await drainHashQueue()

  expect((await signIn(server, EMAIL)).status).toBe(200)
})
