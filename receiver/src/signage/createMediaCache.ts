import { getRetryDelayMs } from '@hallbeam/api-client'
import { createStore } from 'zustand/vanilla'
import type { CancelTimer } from '../platform/deviceClock'
import type { MediaStorage, StoredFile } from '../platform/signage/signagePlatform'
import type { FeatureContext, ReadonlyStore } from '../root/featureContext'
import {
  downloadMedia,
  getFileName,
  getPartialFileName,
  InsufficientSpaceError,
  type Media,
} from './mediaDownload'

const RETRY_POLICY = { initialDelayMs: 4000, maximumDelayMs: 10 * 60_000 }
export const STORAGE_WARNING_CODE = 'storage_full'

export interface MediaCacheState {
  /** The URI of each verified file, by media ID. */
  uris: Record<string, string>
}

export interface MediaCache {
  store: ReadonlyStore<MediaCacheState>
  /** Downloads what is missing of `media`, in order, and deletes every other file. */
  setRequiredMedia(media: Media[]): void
  /** Ends the backoff of failed downloads. */
  retryDownloads(): void
  /** Checks a file that failed to play, once, and downloads it again if it has been damaged. */
  verifyMedia(mediaId: string): void
  stop(): Promise<void>
  clear(): Promise<void>
}

interface DownloadFailure {
  attemptCount: number
  retryAtMs: number
  isOutOfSpace: boolean
}

export function createMediaCache(context: FeatureContext, storage: MediaStorage): MediaCache {
  const { clock, log } = context
  const store = createStore<MediaCacheState>(() => ({ uris: {} }))
  const failures = new Map<string, DownloadFailure>()
  const verificationStates = new Map<string, 'requested' | 'done'>()
  /** Null while stopped. */
  let requiredMedia: Media[] | null = null
  let activeDownload: AbortController | null = null
  let worker: Promise<void> | null = null
  let isPassRequested = false
  let cancelRetry: CancelTimer | undefined

  /** Keeps the intact and the partial files of `media`, and returns them by name. */
  async function evictFiles(media: Media[]): Promise<Map<string, StoredFile>> {
    const mediaByFileName = new Map(media.map((entry) => [getFileName(entry), entry]))
    const partialFileNames = new Set(media.map(getPartialFileName))
    const keptFiles = new Map<string, StoredFile>()
    for (const file of await storage.listFiles()) {
      const entry = mediaByFileName.get(file.name)
      const isKept = entry ? await isIntact(entry, file) : partialFileNames.has(file.name)
      if (isKept) keptFiles.set(file.name, file)
      else await storage.deleteFile(file.name)
    }
    return keptFiles
  }

  async function isIntact(media: Media, file: StoredFile): Promise<boolean> {
    if (file.sizeBytes !== media.sizeBytes) return false
    if (verificationStates.get(media.id) !== 'requested') return true
    verificationStates.set(media.id, 'done')
    return (await storage.computeMd5(file.name).catch(() => null)) === media.checksum
  }

  async function attemptDownload(media: Media, receivedBytes: number): Promise<void> {
    const session = context.getServerSession()
    if (!session) return
    const controller = new AbortController()
    activeDownload = controller
    try {
      const uri = await downloadMedia({
        storage,
        session,
        media,
        receivedBytes,
        signal: controller.signal,
      })
      failures.delete(media.id)
      store.setState(({ uris }) => ({ uris: { ...uris, [media.id]: uri } }))
    } catch (error) {
      if (controller.signal.aborted) return
      const attemptCount = failures.get(media.id)?.attemptCount ?? 0
      failures.set(media.id, {
        attemptCount: attemptCount + 1,
        retryAtMs: clock.getMonotonicMs() + getRetryDelayMs(RETRY_POLICY, attemptCount),
        isOutOfSpace: error instanceof InsufficientSpaceError,
      })
      if (attemptCount === 0) log.warn(`Downloading media ${media.id} failed: ${String(error)}`)
    } finally {
      activeDownload = null
    }
  }

  async function runPass(media: Media[]): Promise<void> {
    const files = await evictFiles(media)
    const uris: MediaCacheState['uris'] = {}
    for (const entry of media) {
      const file = files.get(getFileName(entry))
      if (file) uris[entry.id] = file.uri
    }
    store.setState({ uris })

    for (const entry of media) {
      if (isPassRequested || !requiredMedia) return
      const retryAtMs = failures.get(entry.id)?.retryAtMs ?? 0
      if (uris[entry.id] || retryAtMs > clock.getMonotonicMs()) continue
      await attemptDownload(entry, files.get(getPartialFileName(entry))?.sizeBytes ?? 0)
    }
  }

  function reportFailures(): void {
    const outOfSpaceCount = [...failures.values()].filter((failure) => failure.isOutOfSpace).length
    const fileCountText = outOfSpaceCount === 1 ? '1 file' : `${outOfSpaceCount} files`
    context.setWarning(
      STORAGE_WARNING_CODE,
      outOfSpaceCount > 0
        ? `Storage is full: ${fileCountText} could not be downloaded. Use fewer or smaller videos.`
        : null,
    )
  }

  function scheduleRetry(retryTimesMs: number[]): void {
    cancelRetry?.()
    if (retryTimesMs.length === 0 || !requiredMedia) return
    const delayMs = Math.min(...retryTimesMs) - clock.getMonotonicMs()
    // The minimum bounds how often the directory is listed while hundreds of files are failing.
    cancelRetry = clock.setTimeout(requestPass, Math.max(RETRY_POLICY.initialDelayMs / 2, delayMs))
  }

  async function runWorker(): Promise<void> {
    while (isPassRequested && requiredMedia) {
      isPassRequested = false
      try {
        await runPass(requiredMedia)
        reportFailures()
        scheduleRetry([...failures.values()].map((failure) => failure.retryAtMs))
      } catch (error) {
        log.error('Updating the media cache failed', error)
        scheduleRetry([clock.getMonotonicMs() + RETRY_POLICY.maximumDelayMs])
      }
    }
    worker = null
  }

  /** Passes never overlap: a request during one starts another after it. */
  function requestPass(): void {
    if (!requiredMedia) return
    isPassRequested = true
    worker ??= runWorker()
  }

  function retryDownloads(): void {
    for (const failure of failures.values()) failure.retryAtMs = 0
    requestPass()
  }

  return {
    store,
    retryDownloads,
    setRequiredMedia(media) {
      if (requiredMedia?.map(getFileName).join() === media.map(getFileName).join()) return
      requiredMedia = media
      const requiredIds = new Set(media.map((entry) => entry.id))
      for (const records of [failures, verificationStates]) {
        for (const mediaId of records.keys()) if (!requiredIds.has(mediaId)) records.delete(mediaId)
      }
      // A download that is still needed resumes in the next pass, after any file now ahead of it.
      activeDownload?.abort()
      retryDownloads()
    },
    verifyMedia(mediaId) {
      if (verificationStates.has(mediaId) || !store.getState().uris[mediaId]) return
      verificationStates.set(mediaId, 'requested')
      requestPass()
    },
    async stop() {
      requiredMedia = null
      activeDownload?.abort()
      cancelRetry?.()
      await worker
      failures.clear()
      reportFailures()
    },
    async clear() {
      await evictFiles([])
      store.setState({ uris: {} })
    },
  }
}
