import { describe, expect, it } from 'vitest'
import {
  addPlaylist,
  createAnnouncement,
  createItem,
  startSignageServer,
  uploadFile,
} from '../../test/signage.js'
import { waitForEvent } from '../../test/sockets.js'

async function startWithDisplay() {
  const setup = await startSignageServer()
  const { server, organization, editor } = setup
  const display = await server.pairDisplay(organization, { name: 'Library' })
  const playlist = await addPlaylist(editor, 'Lobby')
  const path = `/admin/playlists/${playlist.id}`
  return {
    ...setup,
    display,
    playlist,
    path,
    assign: (change: object = { assignDisplayIds: [display.id] }) =>
      editor.request.post(`${path}/assignments`).send(change),
    sync: async () => (await display.request.get('/display/sync').expect(200)).body,
  }
}

describe('assigning a playlist', () => {
  it('lets an editor put it on a display, which is told at once', async () => {
    const { server, editor, display, playlist, assign, sync } = await startWithDisplay()
    const notification = waitForEvent(await server.connectDisplay(display), 'display:config')
    await assign().expect(204)

    await notification
    expect((await sync()).playlist.id).toBe(playlist.id)
    expect((await editor.request.get('/admin/playlist-assignments')).body.displays).toEqual([
      { id: display.id, name: 'Library', location: '', playlistId: playlist.id },
    ])
  })

  it('unassigns it', async () => {
    const { display, assign, sync } = await startWithDisplay()
    await assign()
    await assign({ unassignDisplayIds: [display.id] }).expect(204)
    expect((await sync()).playlist).toBeNull()
  })

  it('does not unassign another playlist that someone chose meanwhile', async () => {
    const { editor, display, assign, sync } = await startWithDisplay()
    const other = await addPlaylist(editor, 'Other')
    const otherPath = `/admin/playlists/${other.id}/assignments`
    await editor.request.post(otherPath).send({ assignDisplayIds: [display.id] })

    await assign({ unassignDisplayIds: [display.id] }).expect(204)
    expect((await sync()).playlist.id).toBe(other.id)
  })

  it('changes nothing when one display belongs to another organization', async () => {
    const { server, display, assign, sync } = await startWithDisplay()
    const foreignDisplay = await server.pairDisplay(server.createOrganization())
    await assign({ assignDisplayIds: [display.id, foreignDisplay.id] }).expect(404)
    expect((await sync()).playlist).toBeNull()
  })

  it('refuses to both assign and unassign a display', async () => {
    const { display, assign } = await startWithDisplay()
    await assign({ assignDisplayIds: [display.id], unassignDisplayIds: [display.id] }).expect(400)
  })
})

describe('an assigned playlist', () => {
  it('reaches its display after each save', async () => {
    const { server, editor, display, path, assign, sync } = await startWithDisplay()
    await assign()
    expect((await sync()).playlist.items).toEqual([])
    const notification = waitForEvent(await server.connectDisplay(display), 'display:config')

    const item = createAnnouncement(null)
    await editor.request
      .put(path)
      .send({ name: 'Lobby', items: [item], revision: 1 })
      .expect(200)
    await notification
    expect((await sync()).playlist.items).toEqual([{ ...item, order: 0 }])
  })

  it('syncs each of its files and the logo once', async () => {
    const { organization, editor, path, assign, sync } = await startWithDisplay()
    const [photo, logo] = [await uploadFile(editor), await uploadFile(editor)]
    const setLogo = (logoMediaId: string) =>
      organization.administrator.request.patch('/admin/organization').send({ logoMediaId })
    const items = [createAnnouncement(photo.id), createItem({ kind: 'image', mediaId: photo.id })]
    await editor.request.put(path).send({ name: 'Lobby', items, revision: 1 })
    await assign()

    await setLogo(logo.id)
    expect((await sync()).media).toMatchObject([{ id: logo.id }, { id: photo.id }])
    await setLogo(photo.id)
    const { id, mime, sizeBytes, checksum } = photo
    expect((await sync()).media).toEqual([{ id, mime, sizeBytes, checksum }])
  })

  it('names its displays instead of being deleted', async () => {
    const { editor, path, assign } = await startWithDisplay()
    await assign()
    const { body } = await editor.request.delete(path).expect(409)
    expect(body.error.message).toBe('“Lobby” is playing on “Library”.')
  })

  it('with force, is deleted and leaves its displays without a playlist', async () => {
    const { editor, path, assign, sync } = await startWithDisplay()
    await assign()
    await sync()
    await editor.request.delete(`${path}?force=true`).expect(204)
    expect((await sync()).playlist).toBeNull()
    await editor.request.get(path).expect(404)
  })
})
