import { ApiError, UNEXPECTED_RESPONSE_CODE } from '@hallbeam/api-client'
import { getErrorMessage } from '../../../api'
import type { MediaEntry } from '../mediaApi'
import type { UploadOptions } from './uploadFile'

// Leaves most of the browser's six connections to the rest of the dashboard.
const MAX_PARALLEL_UPLOAD_COUNT = 2
// A browser reads a refusal only after it has sent the whole body, so the size is checked first.
const MAX_UPLOAD_GB = 2
/** Refusals of the file itself, which a second attempt cannot change. */
const PERMANENT_ERROR_CODES = ['unsupported_media', 'damaged_media', 'media_too_large']

export type UploadState =
  | { status: 'queued' }
  | { status: 'sending'; sentBytes: number }
  | { status: 'failed'; message: string; canRetry: boolean }

export interface Upload {
  id: number
  file: File
  state: UploadState
  onUploaded?: (entry: MediaEntry) => void
}

export interface UploadQueue {
  /** The uploads that are waiting, running or failed. */
  getUploads(): readonly Upload[]
  subscribe(listener: () => void): () => void
  hasSubscribers(): boolean
  addFiles(files: readonly File[], onUploaded?: Upload['onUploaded']): void
  retryUpload(id: number): void
  /** Aborts the upload if it is running. */
  removeUpload(id: number): void
}

function getInitialState(file: File): UploadState {
  if (file.size <= MAX_UPLOAD_GB * 1024 ** 3) return { status: 'queued' }
  const message = `Files can be up to ${MAX_UPLOAD_GB} GB. Shorten this one or export it at a lower quality, then upload that.`
  return { status: 'failed', message, canRetry: false }
}

function getFailedState(error: unknown): UploadState {
  const { code, status } = error instanceof ApiError ? error : {}
  const message =
    code === UNEXPECTED_RESPONSE_CODE && status === 413
      ? 'A proxy in front of the server refused a file this large. Ask the server’s operator to raise its upload limit.'
      : getErrorMessage(error)
  return { status: 'failed', message, canRetry: !PERMANENT_ERROR_CODES.includes(code ?? '') }
}

export function createUploadQueue(
  sendFile: (file: File, options: UploadOptions) => Promise<MediaEntry>,
): UploadQueue {
  const listeners = new Set<() => void>()
  const abortControllers = new Map<number, AbortController>()
  let uploads: readonly Upload[] = []
  let nextId = 0

  function setUploads(nextUploads: readonly Upload[]): void {
    uploads = nextUploads
    for (const listener of listeners) listener()
    const queuedUpload = uploads.find(({ state }) => state.status === 'queued')
    if (queuedUpload && abortControllers.size < MAX_PARALLEL_UPLOAD_COUNT) {
      void runUpload(queuedUpload)
    }
  }

  function setState(id: number, state: UploadState): void {
    setUploads(uploads.map((upload) => (upload.id === id ? { ...upload, state } : upload)))
  }

  function removeUpload(id: number): void {
    abortControllers.get(id)?.abort()
    setUploads(uploads.filter((upload) => upload.id !== id))
  }

  async function runUpload({ id, file, onUploaded }: Upload): Promise<void> {
    const abortController = new AbortController()
    abortControllers.set(id, abortController)
    const onProgress = (sentBytes: number) => setState(id, { status: 'sending', sentBytes })
    const reply = sendFile(file, { signal: abortController.signal, onProgress })
    onProgress(0)
    try {
      const entry = await reply.finally(() => abortControllers.delete(id))
      removeUpload(id)
      onUploaded?.(entry)
    } catch (error) {
      setState(id, getFailedState(error))
    }
  }

  return {
    getUploads: () => uploads,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    hasSubscribers: () => listeners.size > 0,
    addFiles(files, onUploaded) {
      const addedUploads = files.map((file) => ({
        id: nextId++,
        file,
        state: getInitialState(file),
        onUploaded,
      }))
      setUploads([...uploads, ...addedUploads])
    },
    retryUpload: (id) => setState(id, { status: 'queued' }),
    removeUpload,
  }
}
