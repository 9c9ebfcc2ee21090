import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { pino } from 'pino'
import { describe, expect, it } from 'vitest'
import { createSessionReport, requestPairingCode, startPairedServer } from '../test/fleet.js'
import { readRefusal } from '../test/responses.js'
import { createTemporaryDirectory } from '../test/temporaryDirectory.js'
import { startTestServer, TEST_PUBLIC_URL } from '../test/testServer.js'

describe('bad input', () => {
  it.each([
    ['application/json', '{"deviceId":', '400 invalid_json'],
    ['application/json', 'null', '400 invalid_json'],
    ['application/json', '[]', '400 invalid_request'],
    ['application/json', '', '400 invalid_request'],
    ['application/json', `"${'x'.repeat(300_000)}"`, '413 body_too_large'],
    ['text/plain', '{}', '415 unsupported_media_type'],
  ])('case %# gets a clear refusal', async (contentType, body, expectedRefusal) => {
    const { request } = await startTestServer()
    expect(await readRefusal(request.post('/pairing/code').type(contentType).send(body))).toBe(
      expectedRefusal,
    )
  })

  it.each([
    ['/admin/unknown', '404 route_not_found'],
    ['/dev/alert-provider', '404 route_not_found'],
    ['/pairing/code/%E0%A4%A', '400 invalid_request'],
  ])('to %s gets %s', async (requestPath, expectedRefusal) => {
    expect(await readRefusal((await startTestServer()).request.get(requestPath))).toBe(
      expectedRefusal,
    )
  })

  it('is logged under the reply’s request ID, without the path’s code or the token', async () => {
    const lines: string[] = []
    const server = await startTestServer({
      logger: pino({}, { write: (line) => lines.push(line) }),
    })
    const { code } = await requestPairingCode(server)
    const response = await server.request
      .get(`/pairing/code/${code}`)
      .auth('secret', { type: 'bearer' })
    expect(response.body).toMatchObject({ error: { requestId: response.get('X-Request-Id') } })
    expect(lines.join()).toContain(response.get('X-Request-Id'))
    expect(lines.join()).not.toMatch(new RegExp(`${code}|secret`))
  })
})

describe('other origins', () => {
  it.each([
    [{ 'Sec-Fetch-Site': 'cross-site' }, 403],
    [{ 'Sec-Fetch-Site': 'same-site' }, 403],
    [{ Origin: 'https://other.example.com' }, 403],
    [{ Origin: 'null' }, 403],
    [{ 'Sec-Fetch-Site': 'same-origin' }, 200],
    [{ Origin: TEST_PUBLIC_URL }, 200],
  ])('a change with %j gets %i', async (headers, expectedStatus) => {
    const { request } = (await startTestServer()).createOrganization().administrator
    const response = await request
      .patch('/admin/organization')
      .set(headers)
      .send({ name: 'Renamed' })
    expect(response.status).toBe(expectedStatus)
  })

  it.each([
    ['/display/sync', '*'],
    ['/admin/displays', undefined],
  ])('a preflight for %s allows the origin %s', async (requestPath, expectedOrigin) => {
    const response = await (
      await startTestServer()
    ).request
      .options(requestPath)
      .set({ Origin: 'https://other.example.com', 'Access-Control-Request-Method': 'GET' })
    expect(response.get('Access-Control-Allow-Origin')).toBe(expectedOrigin)
  })
})

describe('the web apps', () => {
  function createBuild(appName: string): string {
    const directory = createTemporaryDirectory()
    mkdirSync(path.join(directory, 'assets'))
    writeFileSync(path.join(directory, 'index.html'), appName)
    writeFileSync(path.join(directory, 'assets', 'index-1a2b.js'), '')
    return directory
  }

  async function requestPage(requestPath: string) {
    const environment = {
      DASHBOARD_DIRECTORY: createBuild('dashboard'),
      SENDER_DIRECTORY: createBuild('sender'),
    }
    return (await startTestServer({ environment })).request.get(requestPath).redirects(1)
  }

  it.each([
    ['/?display=Library', 'sender'],
    ['/dashboard', 'dashboard'],
    ['/dashboard/displays/123', 'dashboard'],
  ])(
    'serve %s from the %s build, revalidated and never in a frame',
    async (requestPath, appName) => {
      const response = await requestPage(requestPath)
      expect([response.text, response.get('Cache-Control')]).toEqual([appName, 'no-cache'])
      expect(response.get('Content-Security-Policy')).toContain("frame-ancestors 'none'")
      expect(response.get('Strict-Transport-Security')).toContain('max-age=')
    },
  )

  it('cache a hashed asset, and answer a missing one with a 404', async () => {
    const asset = await requestPage('/dashboard/assets/index-1a2b.js')
    expect(asset.get('Cache-Control')).toContain('immutable')
    expect((await requestPage('/dashboard/assets/index-old.js')).status).toBe(404)
  })

  it('let the sender page capture the screen and reach a display on the LAN', async () => {
    const response = await requestPage('/')
    expect(response.get('Permissions-Policy')).toContain('display-capture=(self)')
    expect(response.get('Content-Security-Policy')).toContain("connect-src 'self' http:")
    expect(response.get('Content-Security-Policy')).not.toContain('upgrade-insecure-requests')
  })

  it('let the dashboard use the camera and blob previews', async () => {
    const response = await requestPage('/dashboard/')
    expect(response.get('Permissions-Policy')).toContain('camera=(self)')
    expect(response.get('Content-Security-Policy')).toMatch(/media-src [^;]*blob:/)
  })
})

describe('a full disk', () => {
  it('refuses a write with a 503, keeps answering reads, and accepts the retry later', async () => {
    const { server, display } = await startPairedServer({ isOnDisk: true })
    const { database } = server.context
    const reports = Array.from({ length: 200 }, () => createSessionReport(server.clock.now()))
    const upload = () => display.request.post('/display/status').send({ reports })
    const countSessions = () =>
      database.prepare('SELECT count(*) FROM mirror_sessions').pluck().get()

    database.pragma('max_page_count = 1')
    expect(await readRefusal(upload())).toBe('503 storage_full')
    await display.request.get('/display/sync').expect(200)
    expect(countSessions()).toBe(0)

    database.pragma('max_page_count = 100000')
    await upload().expect(200)
    expect([countSessions(), database.pragma('integrity_check', { simple: true })]).toEqual([
      200,
      'ok',
    ])
  })
})
