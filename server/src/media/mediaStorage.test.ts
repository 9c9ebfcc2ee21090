import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createWriteStream, type WriteStream } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { request as sendRequest, type ClientRequest, type IncomingMessage } from 'node:http'
import path from 'node:path'
import { Writable } from 'node:stream'
import { json } from 'node:stream/consumers'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { readFixture, sendUpload, startSignageServer, uploadFile } from '../../test/signage.js'
import type { TestUser } from '../../test/testServer.js'
import { deleteUser } from '../accounts/userRepository.js'
import { getAvailableBytes } from './diskSpace.js'

vi.mock('./diskSpace.js', { spy: true })
vi.mock('node:fs', async (importOriginal) => {
  const original = await importOriginal<typeof import('node:fs')>()
  return { ...original, createWriteStream: vi.fn(original.createWriteStream) }
})

const MEBIBYTE = 1024 ** 2

/** Sends the headers and the first bytes of an upload, and leaves it open. */
function beginUpload(serverUrl: string, user: TestUser, sizeBytes?: number): ClientRequest {
  const request = sendRequest(`${serverUrl}/admin/media?fileName=clip.mp4`, {
    method: 'POST',
    headers: { Cookie: user.cookie, ...(sizeBytes && { 'Content-Length': sizeBytes }) },
  })
  // Destroying an unanswered request emits ECONNRESET.
  request.on('error', () => undefined).write(readFixture('h264-aac.mp4'))
  onTestFinished(() => void request.destroy())
  return request
}

async function readRefusal(request: ClientRequest) {
  const [response] = (await once(request, 'response')) as [IncomingMessage]
  const { error } = (await json(response)) as { error: { code: string } }
  request.destroy()
  return [response.statusCode, error.code]
}

describe('upload limits', () => {
  it('refuses a file over 2 GB before its body arrives', async () => {
    const { server, editor } = await startSignageServer()
    const request = beginUpload(server.url, editor, 2048 * MEBIBYTE + 1)
    expect(await readRefusal(request)).toEqual([413, 'media_too_large'])
  })

  it('refuses a body of unknown length', async () => {
    const { server, editor } = await startSignageServer()
    expect(await readRefusal(beginUpload(server.url, editor))).toEqual([411, 'length_required'])
  })

  it('counts stored files and running uploads against the quota', async () => {
    const { server, editor, listStoredFiles } = await startSignageServer({
      environment: { MEDIA_QUOTA_MB: '1' },
    })
    const { sizeBytes } = await uploadFile(editor)
    beginUpload(server.url, editor, MEBIBYTE - sizeBytes)
    await expect.poll(() => listStoredFiles().some((name) => name.endsWith('.file'))).toBe(true)

    const response = await sendUpload(editor, 'a.heic', readFixture('photo.heic')).expect(413)
    expect(response.body.error.code).toBe('media_quota_exceeded')
  })

  it('gives each organization a quota of its own', async () => {
    const { server, editor } = await startSignageServer({ environment: { MEDIA_QUOTA_MB: '1' } })
    await uploadFile(editor)
    const request = beginUpload(server.url, editor, MEBIBYTE)
    expect(await readRefusal(request)).toEqual([413, 'media_quota_exceeded'])
    const { body } = await server.createOrganization().administrator.request.get('/admin/media')
    expect(body.storage).toEqual({ usedBytes: 0, quotaBytes: MEBIBYTE })
  })
})

describe('a full disk', () => {
  it('refuses an upload that would use the room kept for the database', async () => {
    const { server, editor } = await startSignageServer()
    vi.mocked(getAvailableBytes).mockResolvedValueOnce(300 * MEBIBYTE)
    const request = beginUpload(server.url, editor, 100 * MEBIBYTE)
    expect(await readRefusal(request)).toEqual([507, 'storage_full'])
  })

  it('delivers the refusal when the disk fills during the upload', async () => {
    const { editor, listStoredFiles } = await startSignageServer()
    const error = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' })
    const failingStream = new Writable({ write: (_chunk, _encoding, done) => done(error) })
    vi.mocked(createWriteStream).mockReturnValueOnce(failingStream as WriteStream)

    const response = await sendUpload(editor, 'clip.mp4', Buffer.alloc(8 * MEBIBYTE)).expect(507)
    expect(response.body.error.message).toContain('disk has no room')
    expect(listStoredFiles()).toEqual([])
  })
})

describe('orphaned files', () => {
  it('an aborted upload leaves no file and releases its share of the quota', async () => {
    const { server, editor, listStoredFiles } = await startSignageServer({
      environment: { MEDIA_QUOTA_MB: '1' },
    })
    const request = beginUpload(server.url, editor, MEBIBYTE)
    await expect.poll(() => listStoredFiles().some((name) => name.endsWith('.file'))).toBe(true)
    request.destroy()

    await expect.poll(listStoredFiles).toEqual([])
    const sendPhoto = () => sendUpload(editor, 'a.heic', readFixture('photo.heic'))
    await expect.poll(async () => (await sendPhoto()).status, { timeout: 20_000 }).toBe(201)
  })

  it('an upload is discarded when its user is removed meanwhile', async () => {
    const { server, editor, listStoredFiles } = await startSignageServer()
    const freeBox = Buffer.from('\0\0\0\x08free')
    const sizeBytes = readFixture('h264-aac.mp4').length + freeBox.length
    const request = beginUpload(server.url, editor, sizeBytes)
    await expect.poll(listStoredFiles).not.toEqual([])

    deleteUser(server.context.database, editor.id)
    expect(await readRefusal(request.end(freeBox))).toEqual([403, 'forbidden'])
    expect(listStoredFiles()).toEqual([])
  })

  it('a start removes what a crash left between storing a file and committing its row', async () => {
    const { server, editor, mediaDirectory, listStoredFiles } = await startSignageServer({
      isOnDisk: true,
    })
    const { id: committedId } = await uploadFile(editor)
    const uncommittedId = randomUUID()
    for (const fileName of [
      uncommittedId,
      `uploads/${uncommittedId}.change`,
      `uploads/${uncommittedId}.change.thumbnail`,
      `uploads/${committedId}.change`,
    ]) {
      await writeFile(path.join(mediaDirectory, fileName), '')
    }

    await server.restart()
    expect(listStoredFiles()).toEqual([committedId, `${committedId}.thumbnail`])
  })

  it('a start with an empty database deletes no stored file', async () => {
    const { server, editor, listStoredFiles } = await startSignageServer()
    const { id } = await uploadFile(editor)
    await server.restart()
    expect(listStoredFiles()).toContain(id)
  })
})
