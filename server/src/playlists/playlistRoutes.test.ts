import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import {
  addPlaylist,
  createAnnouncement,
  createItem,
  readFixture,
  startSignageServer,
  uploadFile,
} from '../../test/signage.js'

const createWebsite = (url = 'example.edu') => createItem({ kind: 'website', url })

function createMenu(text: (length: number) => string, sectionCount = 3) {
  const items = Array(5).fill({ name: text(40), note: text(30) })
  const sections = Array(sectionCount).fill({ name: text(24), items })
  const templateFields = { theme: 'dark', title: text(80), sections }
  return createItem({ kind: 'template', templateId: 'menu', templateFields })
}

describe('saving a playlist', () => {
  it('keeps the order and the IDs of its items, and completes addresses', async () => {
    const { editor } = await startSignageServer()
    const [website, announcement] = [createWebsite('example.edu/news'), createAnnouncement(null)]
    const { id, revision } = await addPlaylist(editor, 'Lobby', [website, announcement])

    const update = { name: ' Hall ', items: [announcement, website], revision }
    await editor.request.put(`/admin/playlists/${id}`).send(update).expect(200)
    expect((await editor.request.get(`/admin/playlists/${id}`)).body).toMatchObject({
      name: 'Hall',
      revision: revision + 1,
      items: [
        { ...announcement, order: 0 },
        { ...website, order: 1, url: 'https://example.edu/news' },
      ],
    })
  })

  it('refuses an edit of an outdated revision, and names who saved', async () => {
    const { organization, editor } = await startSignageServer()
    const { id, revision } = await addPlaylist(editor, 'Lobby')
    const path = `/admin/playlists/${id}`
    await organization.administrator.request.put(path).send({ name: 'First', items: [], revision })

    const second = { name: 'Second', items: [], revision }
    const { body } = await editor.request.put(path).send(second).expect(409)
    expect(body.error).toMatchObject({
      code: 'edit_conflict',
      message: 'Test administrator saved this playlist while you were editing it.',
    })
    expect((await editor.request.get(path)).body.name).toBe('First')
  })

  it('accepts 500 of the longest items in a three-byte script', async () => {
    const { editor } = await startSignageServer()
    const items = Array.from({ length: 500 }, () => createMenu((length) => '学'.repeat(length)))
    expect((await addPlaylist(editor, 'Menus', items)).items).toHaveLength(500)
  })

  const repeatedItem = createWebsite()
  it.each([
    ['items.0.durationSec', [{ ...createWebsite(), durationSec: 4 }]],
    ['items.0.durationSec', [{ ...createWebsite(), durationSec: 3601 }]],
    ['items.0.durationSec', [{ ...createWebsite(), durationSec: 7.5 }]],
    ['items.1.url', [createWebsite(), createWebsite('not an address')]],
    ['items.0.kind', [createItem({ kind: 'audio' })]],
    ['items.0.templateId', [createItem({ kind: 'template', templateId: 'poll' })]],
    ['items.0.templateFields.title', [createMenu((length) => 'a'.repeat(length + 1))]],
    ['items.0.templateFields.sections', [createMenu(() => '', 4)]],
    ['items.0.mediaId', [createItem({ kind: 'image', mediaId: randomUUID() })]],
    ['items.0.templateFields.photoMediaId', [createAnnouncement(randomUUID())]],
    ['items', [repeatedItem, repeatedItem]],
    ['items', Array.from({ length: 501 }, () => createWebsite())],
  ])('refuses an invalid %s and changes nothing (case %#)', async (fieldPath, items) => {
    const { editor } = await startSignageServer()
    const playlist = await addPlaylist(editor, 'Lobby', [createWebsite()])
    const path = `/admin/playlists/${playlist.id}`

    const update = { name: 'Changed', items, revision: playlist.revision }
    const { body } = await editor.request.put(path).send(update).expect(400)
    expect(Object.keys(body.error.details.fields)).toContain(fieldPath)
    expect((await editor.request.get(path)).body).toEqual(playlist)
  })

  it('refuses a file of another kind or of another organization', async () => {
    const { server, editor } = await startSignageServer()
    const { id: mediaId } = await uploadFile(editor)
    const createBody = (kind: string) => ({ name: 'Lobby', items: [createItem({ kind, mediaId })] })
    const outsider = server.createOrganization().administrator
    await editor.request.post('/admin/playlists').send(createBody('video')).expect(400)
    await outsider.request.post('/admin/playlists').send(createBody('image')).expect(400)
  })

  it('is recorded in the audit log', async () => {
    const { organization, editor } = await startSignageServer()
    await addPlaylist(editor, 'Lobby')
    const { body } = await organization.administrator.request.get('/admin/audit-log').expect(200)
    expect(body.items[0]).toMatchObject({ summary: 'Created the playlist “Lobby”' })
  })
})

describe('the playlist list', () => {
  it('sorts numbers in names by value', async () => {
    const { editor } = await startSignageServer()
    for (const name of ['Week 10', 'assembly', 'Week 9']) await addPlaylist(editor, name)
    const { body } = await editor.request.get('/admin/playlists')
    expect(body.playlists).toMatchObject([
      { name: 'assembly' },
      { name: 'Week 9' },
      { name: 'Week 10' },
    ])
  })

  it('has the first item, and a length that counts a video to its end', async () => {
    const { editor } = await startSignageServer()
    const { id: mediaId } = await uploadFile(editor, 'clip.mp4', readFixture('h264-aac.mp4'))
    await addPlaylist(editor, 'Lobby', [createItem({ kind: 'video', mediaId }), createWebsite()])
    expect((await editor.request.get('/admin/playlists')).body).toMatchObject({
      playlists: [{ itemCount: 2, totalDurationSec: 11, firstItem: { mediaId } }],
      media: [{ id: mediaId }],
    })
  })
})
