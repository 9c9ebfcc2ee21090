import { createHash } from 'node:crypto'
import type { DownloadRequest, MediaStorage } from '../../src/platform/signage/signagePlatform'
import type { Media } from '../../src/signage/mediaDownload'

type DownloadFault = 'offline' | 'interrupted' | 'corrupt' | 'hanging'

export interface FakeMediaStorage extends MediaStorage {
  files: Map<string, string>
  freeBytes: number
  downloads: DownloadRequest[]
  /** Applies to every download of that media ID until it is deleted. */
  faults: Map<string, DownloadFault>
}

function getMediaContent(mediaId: string): string {
  return `content of ${mediaId}`
}

function computeMd5(content: string): string {
  return createHash('md5').update(content).digest('hex')
}

/** Describes the file that the fake storage downloads for `id`. */
export function createTestMedia(id: string): Media {
  const content = getMediaContent(id)
  return { id, mime: 'image/png', sizeBytes: content.length, checksum: computeMd5(content) }
}

export function createFakeMediaStorage(): FakeMediaStorage {
  const files = new Map<string, string>()

  const storage: FakeMediaStorage = {
    files,
    freeBytes: 2 ** 33,
    downloads: [],
    faults: new Map(),
    listFiles: async () =>
      [...files].map(([name, content]) => ({
        name,
        sizeBytes: content.length,
        uri: `file:///${name}`,
      })),
    getFreeBytes: async () => storage.freeBytes,
    async downloadFile(request) {
      storage.downloads.push(request)
      const mediaId = request.url.split('/').pop() ?? ''
      const fault = storage.faults.get(mediaId)
      if (fault === 'offline') throw new Error('Network request failed')
      if (fault === 'hanging')
        await new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject))

      const keptContent = files.get(request.fileName)?.slice(0, request.offsetBytes) ?? ''
      const content = keptContent + getMediaContent(mediaId).slice(request.offsetBytes)
      files.set(request.fileName, fault === 'corrupt' ? content.toUpperCase() : content)
      if (fault === 'interrupted') {
        files.set(request.fileName, content.slice(0, 5))
        throw new Error('Connection reset')
      }
    },
    computeMd5: async (fileName) => computeMd5(files.get(fileName) ?? ''),
    async moveFile(sourceName, targetName) {
      files.set(targetName, files.get(sourceName) ?? '')
      files.delete(sourceName)
      return `file:///${targetName}`
    },
    deleteFile: async (fileName) => void files.delete(fileName),
  }
  return storage
}
