import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, expect, it } from 'vitest'
import {
  drawPicture,
  readFixture,
  sendUpload,
  startSignageServer,
  uploadFile,
} from '../../test/signage.js'

describe('uploading a video', () => {
  it.each([
    ['h264-aac.mp4', { mime: 'video/mp4', width: 160, height: 90, durationMs: 1000 }],
    ['h264-index-last.mp4', { mime: 'video/mp4', durationMs: 1000 }],
    ['h264-fragmented.mp4', { mime: 'video/mp4', durationMs: 1000 }],
    ['h264-portrait.mov', { mime: 'video/quicktime', width: 90, height: 160 }],
    ['hevc-10-bit.mov', { mime: 'video/quicktime' }],
    ['vp9-opus.webm', { mime: 'video/webm', width: 160 }],
    ['vp8-streamed.webm', { mime: 'video/webm', durationMs: null }],
  ])('stores %s unchanged', async (fileName, expected) => {
    const { editor } = await startSignageServer()
    const bytes = readFixture(fileName)
    expect(await uploadFile(editor, fileName, bytes)).toMatchObject({
      ...expected,
      kind: 'video',
      sizeBytes: bytes.length,
      checksum: createHash('md5').update(bytes).digest('hex'),
    })
  })

  it.each([
    ['location-loci.mp4', 'loci'],
    ['location-xyz.mov', '+48.8577'],
    ['location-keys.mov', '+48.8577'],
  ])('erases the location of %s and keeps it playable', async (fileName, locationText) => {
    const { editor, mediaDirectory } = await startSignageServer()
    const bytes = readFixture(fileName)
    const { id, checksum } = await uploadFile(editor, fileName, bytes)
    const storedBytes = readFileSync(path.join(mediaDirectory, id))

    expect(bytes.includes(locationText)).toBe(true)
    expect(storedBytes.includes(locationText)).toBe(false)
    expect(storedBytes).toHaveLength(bytes.length)
    expect(await uploadFile(editor, fileName, storedBytes)).toMatchObject({ checksum, width: 160 })
  })
})

describe('uploading an image', () => {
  it('gives the size and checksum of the converted file', async () => {
    const { editor } = await startSignageServer()
    const entry = await uploadFile(editor, 'IMG_0001.HEIC', readFixture('photo.heic'))
    const { body } = await editor.request.get(`/admin/media/${entry.id}/file`).expect(200)
    expect(entry).toMatchObject({
      kind: 'image',
      mime: 'image/jpeg',
      hasThumbnail: true,
      sizeBytes: body.length,
      checksum: createHash('md5').update(body).digest('hex'),
    })
  })

  it('takes the format from the content, whatever the extension', async () => {
    const { editor } = await startSignageServer()
    for (const format of ['jpeg', 'png', 'webp', 'gif', 'tiff', 'avif'] as const) {
      const bytes = await drawPicture().toFormat(format).toBuffer()
      expect(await uploadFile(editor, 'clip.MP4', bytes)).toMatchObject({
        kind: 'image',
        width: 160,
      })
    }
    expect((await uploadFile(editor, 'photo.jpg', readFixture('vp9-opus.webm'))).kind).toBe('video')
  })

  it('keeps a name in any script as text, and never uses it as a path', async () => {
    const { editor, listStoredFiles } = await startSignageServer()
    const names = [
      '運動会 🎉.PNG',
      'ملصق.png',
      '../up.png',
      '<b>"100%" & more?.png',
      'no extension',
    ]
    for (const name of names) expect((await uploadFile(editor, name)).fileName).toBe(name)
    expect(listStoredFiles().every((name) => /^[\da-f-]{36}(\.thumbnail)?$/.test(name))).toBe(true)
  })

  it('composes a name that macOS decomposed', async () => {
    const { editor } = await startSignageServer()
    expect((await uploadFile(editor, 'Cafe\u0301.png')).fileName).toBe('Caf\u00e9.png')
  })
})

describe('a file that displays cannot play', () => {
  const readHalf = (fileName: string) => readFixture(fileName).subarray(0, 3000)

  it.each([
    ['prores.mov', readFixture('prores.mov'), /ProRes video\. Export it as an MP4/],
    ['h264-444.mp4', readFixture('h264-444.mp4'), /H\.264 video with 4:4:4 color\. Export/],
    ['h264-10-bit.mp4', readFixture('h264-10-bit.mp4'), /10-bit H\.264 video\. Export/],
    ['h264-8k.mp4', readFixture('h264-8k.mp4'), /7680 × 4320.*Export it at 3840 × 2160/],
    ['mpeg4.avi', readFixture('mpeg4.avi'), /AVI videos\. Export/],
    ['audio-only.mp4', readFixture('audio-only.mp4'), /sound but no picture/],
    ['truncated.mp4', readHalf('h264-aac.mp4'), /damaged or incomplete/],
    ['no-index.mp4', readHalf('h264-index-last.mp4'), /damaged or incomplete/],
    ['truncated.webm', readHalf('vp9-opus.webm'), /damaged or incomplete/],
    ['flyer.png', Buffer.from('%PDF-1.7\n'), /documents\. Export each page/],
    ['assembly.PPTX', Buffer.from('PK\x03\x04'), /presentations\. Export the slides/],
    ['photos.zip', Buffer.from('PK\x03\x04'), /Unzip it/],
    ['logo.svg', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), /Export it as a PNG/],
    ['drawing.psd', Buffer.from('8BPS\0\x01'), /PSD images\. Save it as a JPEG or PNG/],
    ['notes.jpg', Buffer.from('<html>Not found</html>'), /isn’t an image or a video/],
    ['one-byte.jpg', Buffer.from([0xff]), /isn’t an image or a video/],
    ['empty.png', Buffer.alloc(0), /is empty/],
  ])('%s is refused with the cause, and nothing is kept', async (fileName, bytes, message) => {
    const { editor, listStoredFiles } = await startSignageServer()
    const response = await sendUpload(editor, fileName, bytes).expect(422)
    expect(response.body.error.message).toMatch(message)
    expect(listStoredFiles()).toEqual([])
    expect((await editor.request.get('/admin/media')).body.totalCount).toBe(0)
  })

  it.each(['', 'line\nbreak.png', `${'a'.repeat(256)}.png`])(
    'refuses the name %j',
    async (name) => {
      const { editor } = await startSignageServer()
      const response = await sendUpload(editor, name, readFixture('photo.heic')).expect(400)
      expect(response.body.error.details.fields).toHaveProperty('fileName')
    },
  )
})
