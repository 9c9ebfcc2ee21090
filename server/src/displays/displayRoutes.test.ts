import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { createEmptyPlaylist, startPairedServer, type PairedSetup } from '../../test/fleet.js'
import {
  readAuditSummaries,
  readBody,
  readDisplay,
  readInvalidFields,
  readRefusal,
  readSync,
} from '../../test/responses.js'
import { waitForEvent } from '../../test/sockets.js'
import type { TestAgent } from '../../test/testServer.js'
import type { DisplayActionResult } from './displayActionSchemas.js'
import type { Display } from './displaySchemas.js'

function patchDisplay({ organization, display }: PairedSetup, update: object) {
  return organization.administrator.request.patch(`/admin/displays/${display.id}`).send(update)
}

function postBulkAction(request: TestAgent, displayIds: string[], action: object) {
  return request.post('/admin/displays/bulk').send({ displayIds, action })
}

describe('a display’s settings', () => {
  it('reach the display', async () => {
    const setup = await startPairedServer()
    const notified = waitForEvent(
      await setup.server.connectDisplay(setup.display),
      'display:config',
    )
    const update = {
      name: 'Library',
      location: 'Main Building',
      wifiName: 'Guest',
      timeZone: 'America/Chicago',
      showFooter: false,
      allowTakeover: true,
      mirroringMode: 'approval',
    }
    await patchDisplay(setup, update).expect(200)
    await notified
    expect((await readSync(setup.display)).display).toMatchObject({
      ...update,
      connectionName: 'Library',
    })
  })

  it('are logged only where they changed', async () => {
    const setup = await startPairedServer()
    await patchDisplay(setup, { name: 'Room 204', showFooter: false, adminPin: null }).expect(200)
    await patchDisplay(setup, { showFooter: false }).expect(200)
    expect(await readAuditSummaries(setup.organization)).toEqual([
      'Changed the footer of “Room 204”',
      'Paired “Room 204”',
    ])
  })

  it.each([
    { name: '' },
    { name: 'x'.repeat(61) },
    { name: 'Two\nlines' },
    { location: 'x'.repeat(121) },
    { timeZone: 'Mars/Olympus' },
    { connectionName: '!!!' },
    { playlistId: randomUUID() },
    { adminPin: '12345a' },
  ])('refuse %j and change nothing', async (update) => {
    const setup = await startPairedServer()
    const before = await readDisplay(setup.organization, setup.display.id)
    const fields = await readInvalidFields(patchDisplay(setup, { showFooter: false, ...update }))
    expect(fields).toEqual(Object.keys(update))
    expect(await readDisplay(setup.organization, setup.display.id)).toEqual(before)
  })
})

describe('a connection name', () => {
  it.each(['Room 204', 'róom-204', '🎬'])('gets a suffix for the name %s', async (name) => {
    const { server } = await startPairedServer()
    const { connectionName } = await server.pairDisplay(server.createOrganization(), { name })
    expect(connectionName).toMatch(new RegExp(`^${name} [A-Z]{2}$`))
  })

  it('can be chosen, unless another display has it', async () => {
    const setup = await startPairedServer()
    await setup.server.pairDisplay(setup.server.createOrganization(), { name: 'Library' })
    const taken = patchDisplay(setup, { connectionName: 'LIBRARY' })
    expect(await readInvalidFields(taken)).toEqual(['connectionName'])
    const display = await readBody<Display>(patchDisplay(setup, { connectionName: 'Lincoln 204' }))
    expect(display).toMatchObject({ name: 'Room 204', connectionName: 'Lincoln 204' })
  })

  it('stays as chosen when the display is renamed', async () => {
    const setup = await startPairedServer()
    await patchDisplay(setup, { connectionName: 'Lincoln 204' }).expect(200)
    const display = await readBody<Display>(patchDisplay(setup, { name: 'Chemistry' }))
    expect(display.connectionName).toBe('Lincoln 204')
  })
})

describe('a command', () => {
  function postCommand({ organization, display }: PairedSetup, command: string) {
    const path = `/admin/displays/${display.id}/commands`
    return organization.administrator.request.post(path).send({ command })
  }

  it.each([
    ['resync', 'display:config'],
    ['restart', 'display:restart'],
    ['request_logs', 'display:send-logs'],
    ['end_session', 'display:end-session'],
  ])('%s emits %s', async (command, event) => {
    const setup = await startPairedServer()
    const received = waitForEvent(await setup.server.connectDisplay(setup.display), event)
    await postCommand(setup, command).expect(204)
    expect(await received).toEqual({})
  })

  it('is refused while the display is not connected', async () => {
    const request = postCommand(await startPairedServer(), 'restart')
    expect(await readRefusal(request)).toBe('409 display_not_connected')
  })
})

describe('removing a display', () => {
  it.each([
    ['post', '/unpair', 200],
    ['delete', '', 404],
  ] as const)('by %s %s ends its credential and socket', async (method, suffix, recordStatus) => {
    const { server, organization, display } = await startPairedServer()
    const { request } = organization.administrator
    const socket = await server.connectDisplay(display)
    const events = [waitForEvent(socket, 'display:removed'), waitForEvent(socket, 'disconnect')]

    await request[method](`/admin/displays/${display.id}${suffix}`).expect(204)

    await Promise.all(events)
    expect(await readRefusal(display.request.get('/display/sync'))).toBe(
      '401 device_credential_invalid',
    )
    await expect(server.connectDisplay(display)).rejects.toThrow('device_credential_invalid')
    await request.get(`/admin/displays/${display.id}`).expect(recordStatus)
  })
})

describe('a bulk action', () => {
  it('reports the outcome for each display', async () => {
    const { server, organization, display } = await startPairedServer()
    await server.connectDisplay(display)
    const disconnected = await server.pairDisplay(organization, { name: 'Gym' })
    const foreign = await server.pairDisplay(server.createOrganization(), { name: 'Board room' })
    const displayIds = [display.id, disconnected.id, foreign.id, display.id]
    const { results } = await readBody<{ results: DisplayActionResult[] }>(
      postBulkAction(organization.administrator.request, displayIds, { type: 'restart' }),
    )
    expect(results.map(({ name, outcome }) => [name, outcome])).toEqual([
      ['Room 204', 'done'],
      ['Gym', 'not_connected'],
      [null, 'not_found'],
    ])
  })

  it.each([
    ['set_footer', { showFooter: false }],
    ['set_takeover', { allowTakeover: true }],
    ['set_mirroring_mode', { mirroringMode: 'disabled' }],
  ])('%s changes a display that is not connected', async (type, settings) => {
    const { organization, display } = await startPairedServer()
    await postBulkAction(organization.administrator.request, [display.id], {
      type,
      ...settings,
    }).expect(200)
    expect((await readSync(display)).display).toMatchObject(settings)
  })

  it('lets an editor assign a playlist, and nothing else', async () => {
    const { server, organization, display } = await startPairedServer()
    const { request } = server.createUser({ organizationId: organization.id, role: 'editor' })
    const playlistId = await createEmptyPlaylist(organization)
    await postBulkAction(request, [display.id], { type: 'set_playlist', playlistId }).expect(200)
    await postBulkAction(request, [display.id], { type: 'unpair' }).expect(403)
    expect((await readSync(display)).playlist?.id).toBe(playlistId)
  })
})
