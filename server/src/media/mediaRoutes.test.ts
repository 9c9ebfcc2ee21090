import { describe, expect, it } from 'vitest'
import {
  addPlaylist,
  createAnnouncement,
  createItem,
  readFixture,
  startSignageServer,
  uploadFile,
} from '../../test/signage.js'
import { waitForEvent } from '../../test/sockets.js'
import type { TestUser } from '../../test/testServer.js'
import type { MediaLibraryEntry } from './mediaSchemas.js'

async function listFileNames(user: TestUser, query: object): Promise<string[]> {
  const { body } = await user.request.get('/admin/media').query(query).expect(200)
  return body.items.map((entry: MediaLibraryEntry) => entry.fileName)
}

describe('the media list', () => {
  it('searches without regard to case or accents, and takes % literally', async () => {
    const { editor } = await startSignageServer()
    for (const name of ['Café.png', 'ШКОЛА.png', '100%.png']) await uploadFile(editor, name)
    expect(await listFileNames(editor, { search: 'CAFE' })).toEqual(['Café.png'])
    expect(await listFileNames(editor, { search: 'школа' })).toEqual(['ШКОЛА.png'])
    expect(await listFileNames(editor, { search: '%' })).toEqual(['100%.png'])
  })

  it('filters, sorts and pages', async () => {
    const { editor } = await startSignageServer()
    const { id } = await uploadFile(editor, 'a.png')
    await uploadFile(editor, 'c.mp4', readFixture('h264-aac.mp4'))
    await uploadFile(editor, 'B.png')
    await addPlaylist(editor, 'Lobby', [createItem({ kind: 'image', mediaId: id })])

    expect(await listFileNames(editor, {})).toEqual(['B.png', 'c.mp4', 'a.png'])
    expect(await listFileNames(editor, { sort: 'name' })).toEqual(['a.png', 'B.png', 'c.mp4'])
    expect(await listFileNames(editor, { sort: 'largest', pageSize: 1 })).toEqual(['c.mp4'])
    expect(await listFileNames(editor, { page: 2, pageSize: 2 })).toEqual(['a.png'])
    expect(await listFileNames(editor, { kind: 'video' })).toEqual(['c.mp4'])
    expect(await listFileNames(editor, { usage: 'used' })).toEqual(['a.png'])
    expect(await listFileNames(editor, { usage: 'unused' })).toEqual(['B.png', 'c.mp4'])
  })

  it('finds a renamed file by its new name', async () => {
    const { editor } = await startSignageServer()
    const { id } = await uploadFile(editor, 'IMG_0001.png')
    await editor.request.patch(`/admin/media/${id}`).send({ fileName: 'Lobby' }).expect(200)
    expect(await listFileNames(editor, { search: 'lob' })).toEqual(['Lobby'])
  })
})

describe('deleting a file', () => {
  it('removes it and its thumbnail from the disk', async () => {
    const { editor, listStoredFiles } = await startSignageServer()
    const { id } = await uploadFile(editor)
    await editor.request.delete(`/admin/media/${id}`).expect(204)
    expect(listStoredFiles()).toEqual([])
    await editor.request.get(`/admin/media/${id}`).expect(404)
  })

  it('leaves the file of another organization alone', async () => {
    const { server, editor, listStoredFiles } = await startSignageServer()
    const { id } = await uploadFile(editor)
    await server.createOrganization().administrator.request.delete(`/admin/media/${id}`).expect(404)
    expect(listStoredFiles()).toEqual([id, `${id}.thumbnail`])
  })

  it('names the playlists that use it, as an item or as a photo', async () => {
    const { editor } = await startSignageServer()
    const { id } = await uploadFile(editor)
    await addPlaylist(editor, 'Lobby', [createItem({ kind: 'image', mediaId: id })])
    await addPlaylist(editor, 'Gym', [createAnnouncement(id), createAnnouncement(id)])

    const { body } = await editor.request.delete(`/admin/media/${id}`).expect(409)
    expect(body.error.message).toBe('“poster.png” is used in “Gym” and “Lobby”.')
    await editor.request.get(`/admin/media/${id}/file`).expect(200)
  })

  it('with force, takes it out of its playlists and tells their displays', async () => {
    const { server, organization, editor } = await startSignageServer()
    const { id } = await uploadFile(editor)
    const items = [createItem({ kind: 'image', mediaId: id }), createAnnouncement(id)]
    const playlist = await addPlaylist(editor, 'Lobby', items)
    const display = await server.pairDisplay(organization)
    await editor.request
      .post(`/admin/playlists/${playlist.id}/assignments`)
      .send({ assignDisplayIds: [display.id] })
    const notification = waitForEvent(await server.connectDisplay(display), 'display:config')

    await editor.request.delete(`/admin/media/${id}?force=true`).expect(204)
    await notification
    const { body } = await display.request.get('/display/sync')
    expect(body.playlist.items).toMatchObject([
      { order: 0, templateFields: { photoMediaId: null } },
    ])
    expect(body.media).toEqual([])
  })

  it('refuses to delete the logo, even with force', async () => {
    const { organization, editor } = await startSignageServer()
    const { id } = await uploadFile(editor)
    await organization.administrator.request
      .patch('/admin/organization')
      .send({ logoMediaId: id })
      .expect(200)
    const { body } = await editor.request.delete(`/admin/media/${id}?force=true`).expect(409)
    expect(body.error.message).toContain('logo')
  })
})
