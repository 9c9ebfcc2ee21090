import { execFileSync } from 'node:child_process'
import { createHash, randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'
import type { Schemas } from '@hallbeam/api-client'
import { test as base, expect } from '@playwright/test'
import getPort from 'get-port'
import { io } from 'socket.io-client'
import { SERVER_DIRECTORY } from '../support/paths'
import { type ServerProcess, startServerProcess } from '../support/serverProcess'
import { startTlsProxy, type TlsProxy } from './proxyServer'

const MEBIBYTE = 1024 ** 2
const UPLOAD_PADDING_MEBIBYTES = 500

interface Deployment {
  server: ServerProcess
  proxy: TlsProxy
}

const test = base.extend<{ deployment: Deployment }>({
  deployment: async ({}, use) => {
    const proxyPort = await getPort()
    const server = await startServerProcess({
      entry: 'built',
      environment: { PUBLIC_URL: `https://localhost:${proxyPort}`, TRUST_PROXY: '127.0.0.1' },
    })
    const proxy = await startTlsProxy(proxyPort, server.port)
    await use({ server, proxy })
    await proxy.stop()
    await server.dispose()
  },
})

async function postJson<Reply>(proxy: TlsProxy, path: string, body: object, cookie = '') {
  const headers = { 'Content-Type': 'application/json', Origin: proxy.url, Cookie: cookie }
  const options = { method: 'POST', headers }
  const response = await proxy.send(path, options, [Buffer.from(JSON.stringify(body))])
  expect(response.statusCode, path).toBeLessThan(300)
  const newCookie = response.headers['set-cookie']?.[0]?.split(';')[0] ?? ''
  return { reply: (await json(response)) as Reply, cookie: newCookie }
}

/** Goes from an empty database to a signed-in administrator, and returns the session's cookie. */
async function createAdministrator({ server, proxy }: Deployment): Promise<string> {
  const redeemLink = async (text: string) => {
    const body = { token: text.trim().split('#').at(-1), password: randomUUID() }
    return (await postJson(proxy, '/admin/account-links/redeem', body)).cookie
  }
  const commandArguments = ['dist/commands/createOperator.js', 'operations@example.org']
  const options = { cwd: SERVER_DIRECTORY, env: server.environment, encoding: 'utf8' } as const
  const cookie = await redeemLink(execFileSync(process.execPath, commandArguments, options))
  const organization = { name: 'Northside Schools', subscriptionStatus: 'active' }
  const created = await postJson<{ id: string }>(
    proxy,
    '/admin/organizations',
    organization,
    cookie,
  )
  const path = `/admin/organizations/${created.reply.id}/administrators`
  const invited = await postJson<{ url: string }>(proxy, path, { email: 'it@example.org' }, cookie)
  return redeemLink(invited.reply.url)
}

async function pairDevice(proxy: TlsProxy, cookie: string): Promise<string> {
  const device = { deviceId: randomUUID(), model: 'Test TV', appVersion: '1.0.0' }
  const { reply } = await postJson<Schemas['PairingCode']>(proxy, '/pairing/code', device)
  await postJson(proxy, '/admin/displays', { code: reply.code, name: 'Room 204' }, cookie)
  const headers = { Authorization: `Bearer ${reply.pollToken}` }
  const pairing = await json(await proxy.send(`/pairing/code/${reply.code}`, { headers }))
  return (pairing as { deviceCredential: string }).deviceCredential
}

/** A valid MP4, enlarged with a `free` box, which players skip. */
function createLargeVideo(): Buffer[] {
  const boxHeader = Buffer.from('\0\0\0\0free')
  boxHeader.writeUInt32BE(boxHeader.length + UPLOAD_PADDING_MEBIBYTES * MEBIBYTE)
  const video = readFileSync(join(SERVER_DIRECTORY, 'src/media/fixtures/h264-aac.mp4'))
  return [
    video,
    boxHeader,
    ...Array<Buffer>(UPLOAD_PADDING_MEBIBYTES).fill(Buffer.alloc(MEBIBYTE, 1)),
  ]
}

async function computeChecksum(chunks: AsyncIterable<Buffer> | Buffer[]): Promise<string> {
  const hash = createHash('md5')
  for await (const chunk of chunks) hash.update(chunk)
  return hash.digest('hex')
}

test.beforeAll(() => {
  execFileSync('npm', ['run', '--silent', 'build'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' })
})

for (const transport of ['websocket', 'polling']) {
  test(`an alert reaches a display through nginx by ${transport}`, async ({ deployment }) => {
    const { proxy } = deployment
    const cookie = await createAdministrator(deployment)
    const auth = { token: await pairDevice(proxy, cookie) }
    const socket = io(proxy.url, { auth, ca: proxy.certificate, transports: [transport] })
    try {
      await expect.poll(() => socket.connected).toBe(true)
      const received = new Promise((resolve) => socket.once('alert:new', resolve))
      const alert = { severity: 'severe', headline: 'Shelter in place', target: { kind: 'all' } }
      await postJson(proxy, '/admin/alerts', alert, cookie)
      expect(await received).toMatchObject({ alert: { headline: 'Shelter in place' } })
    } finally {
      socket.close()
    }
  })
}

test('the server sees the client’s address, and not one that it claims', async ({ deployment }) => {
  const { server, proxy } = deployment
  const headers = { 'X-Forwarded-For': '203.0.113.7' }
  const response = await proxy.send('/admin/session', { localAddress: '127.0.0.2', headers })
  expect(response.resume().statusCode).toBe(401)
  await expect.poll(() => server.getOutput()).toContain('"address":"127.0.0.2"')
})

test('a 500 MB video passes through nginx unchanged, both ways', async ({ deployment }) => {
  const { proxy } = deployment
  const Cookie = await createAdministrator(deployment)
  const chunks = createLargeVideo()
  const headers = {
    Cookie,
    'Content-Type': 'application/octet-stream',
    'Content-Length': chunks.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0),
  }
  const upload = await proxy.send(
    '/admin/media?fileName=tour.mp4',
    { method: 'POST', headers },
    chunks,
  )
  expect(upload.statusCode).toBe(201)
  const { id } = (await json(upload)) as { id: string }
  const download = await proxy.send(`/admin/media/${id}/file`, { headers: { Cookie } })
  expect(await computeChecksum(download)).toBe(await computeChecksum(chunks))
})
