import { rm } from 'node:fs/promises'
import path from 'node:path'
import { describe, expect, it } from 'vitest'
import { drawPicture, readFixture, startSignageServer, uploadFile } from '../../test/signage.js'

const VIDEO = readFixture('h264-aac.mp4')

async function startWithVideo() {
  const setup = await startSignageServer()
  const { id } = await uploadFile(setup.editor, 'clip.mp4', VIDEO)
  const display = await setup.server.pairDisplay(setup.organization)
  const putThumbnail = (bytes: Buffer) =>
    setup.editor.request.put(`/admin/media/${id}/thumbnail`).type('image/jpeg').send(bytes)
  return { ...setup, id, display, putThumbnail }
}

describe('downloading', () => {
  it('gives a display the file, with its type and no shared caching', async () => {
    const { id, display } = await startWithVideo()
    const response = await display.request.get(`/display/media/${id}`).expect(200)
    expect(response.body).toEqual(VIDEO)
    expect(response.headers).toMatchObject({
      'content-type': 'video/mp4',
      'accept-ranges': 'bytes',
      'cache-control': 'private, max-age=31536000, immutable',
    })
  })

  it('resumes from a byte offset', async () => {
    const { id, display } = await startWithVideo()
    const response = await display.request
      .get(`/display/media/${id}`)
      .set('Range', 'bytes=100-')
      .expect(206)
      .expect('Content-Range', `bytes 100-${VIDEO.length - 1}/${VIDEO.length}`)
    expect(response.body).toEqual(VIDEO.subarray(100))
  })

  it('refuses a range beyond the end with an uncached error', async () => {
    const { id, editor } = await startWithVideo()
    const response = await editor.request
      .get(`/admin/media/${id}/file`)
      .set('Range', `bytes=${VIDEO.length}-`)
      .expect(416)
      .expect('Content-Range', `bytes */${VIDEO.length}`)
      .expect('Cache-Control', 'no-store')
    expect(response.body.error.code).toBe('invalid_request')
  })

  it('needs a credential of the same organization', async () => {
    const { server, id } = await startWithVideo()
    const otherOrganization = server.createOrganization('Other')
    const otherDisplay = await server.pairDisplay(otherOrganization)
    await server.request.get(`/display/media/${id}`).expect(401)
    await server.request.get(`/admin/media/${id}/file`).expect(401)
    await otherDisplay.request.get(`/display/media/${id}`).expect(404)
    await otherOrganization.administrator.request.get(`/admin/media/${id}/file`).expect(404)
  })

  it('answers 404 without a path when the file is missing from the disk', async () => {
    const { id, display, mediaDirectory } = await startWithVideo()
    await rm(path.join(mediaDirectory, id))
    const response = await display.request.get(`/display/media/${id}`).expect(404)
    expect(response.text).not.toContain(mediaDirectory)
  })
})

describe('the thumbnail of a video', () => {
  it('is the first frame that a browser stores', async () => {
    const { id, editor, putThumbnail } = await startWithVideo()
    const getThumbnail = () => editor.request.get(`/admin/media/${id}/thumbnail`)
    await getThumbnail().expect(404)

    await putThumbnail(await drawPicture().jpeg().toBuffer()).expect(204)
    const first = await getThumbnail().expect(200).expect('Content-Type', 'image/webp')
    await putThumbnail(await drawPicture().negate().jpeg().toBuffer()).expect(204)
    expect((await getThumbnail()).body).toEqual(first.body)
  })

  it.each([
    ['text', Buffer.from('not an image')],
    ['a video', VIDEO],
    ['empty', Buffer.alloc(0)],
  ])('is refused when it is %s, and the video stays', async (_name, bytes) => {
    const { id, putThumbnail, listStoredFiles } = await startWithVideo()
    await putThumbnail(bytes).expect(422)
    expect(listStoredFiles()).toEqual([id])
  })
})
