import { ApiError } from '@hallbeam/api-client'
import { describe, expect, it, vi } from 'vitest'
import type { MediaEntry } from '../mediaApi'
import type { UploadOptions } from './uploadFile'
import { createUploadQueue } from './uploadQueue'

interface PendingRequest extends UploadOptions {
  resolve: (entry: MediaEntry) => void
  reject: (error: unknown) => void
}

const ENTRY = { id: 'stored' } as MediaEntry

function createQueue(fileCount: number) {
  const requests: PendingRequest[] = []
  const queue = createUploadQueue(
    (_file, options) =>
      new Promise((resolve, reject) => {
        options.signal.addEventListener('abort', () => reject(options.signal.reason))
        requests.push({ ...options, resolve, reject })
      }),
  )
  const onUploaded = vi.fn()
  const files = Array.from({ length: fileCount }, (_, index) => new File(['data'], `${index}.png`))
  queue.addFiles(files, onUploaded)
  const listStates = () => queue.getUploads().map(({ state }) => state)
  const listStatuses = () => listStates().map(({ status }) => status)
  return { queue, requests, onUploaded, listStates, listStatuses }
}

describe('the upload queue', () => {
  it('sends two files at a time, and the next when one is stored', async () => {
    const { requests, onUploaded, listStatuses } = createQueue(4)
    expect(listStatuses()).toEqual(['sending', 'sending', 'queued', 'queued'])

    requests[0]?.resolve(ENTRY)
    await expect.poll(listStatuses).toEqual(['sending', 'sending', 'queued'])
    expect(onUploaded).toHaveBeenCalledExactlyOnceWith(ENTRY)
  })

  it('reports progress', () => {
    const { requests, listStates } = createQueue(1)
    requests[0]?.onProgress(3)
    expect(listStates()).toEqual([{ status: 'sending', sentBytes: 3 }])
  })

  it('aborts a removed upload and starts the next', async () => {
    const { queue, requests, listStatuses } = createQueue(3)
    queue.removeUpload(0)
    expect(requests[0]?.signal.aborted).toBe(true)
    await expect.poll(listStatuses).toEqual(['sending', 'sending'])
  })

  it('sends a file again after a lost connection', async () => {
    const { queue, requests, listStates } = createQueue(1)
    requests[0]?.reject(new TypeError('Network failure'))
    await expect.poll(listStates).toMatchObject([{ status: 'failed', canRetry: true }])

    queue.retryUpload(0)
    expect(requests).toHaveLength(2)
  })

  it('shows the server’s reason, with no retry, for a file that cannot play', async () => {
    const { requests, listStates } = createQueue(1)
    const message = 'Displays can’t play ProRes video.'
    requests[0]?.reject(new ApiError(422, { error: { code: 'unsupported_media', message } }))
    await expect.poll(listStates).toEqual([{ status: 'failed', message, canRetry: false }])
  })

  it('explains a proxy’s size limit', async () => {
    const { requests, listStates } = createQueue(1)
    requests[0]?.reject(new ApiError(413, null))
    await expect.poll(listStates).toMatchObject([{ message: expect.stringContaining('proxy') }])
  })

  it('refuses a file over 2 GB without sending it', () => {
    const { queue, requests, listStatuses } = createQueue(0)
    queue.addFiles([
      Object.defineProperty(new File([], 'long.mp4'), 'size', { value: 2 ** 31 + 1 }),
    ])
    expect([listStatuses(), requests]).toEqual([['failed'], []])
  })
})
