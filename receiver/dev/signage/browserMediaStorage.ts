import { md5 } from '@noble/hashes/legacy.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import type { MediaStorage } from '../../src/platform/signage/signagePlatform'

const CACHE_NAME = 'hallbeam-media'

/** Stands in for expo-file-system with the Cache API. It downloads whole files and never resumes. */
export function createBrowserMediaStorage(): MediaStorage {
  const objectUrls = new Map<string, string>()

  async function readBlob(fileName: string): Promise<Blob> {
    const response = await (await caches.open(CACHE_NAME)).match(`/${fileName}`)
    if (!response) throw new Error(`The file ${fileName} does not exist`)
    return response.blob()
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    await (await caches.open(CACHE_NAME)).put(`/${fileName}`, new Response(blob))
  }

  function getObjectUrl(fileName: string, blob: Blob): string {
    const url = objectUrls.get(fileName) ?? URL.createObjectURL(blob)
    objectUrls.set(fileName, url)
    return url
  }

  async function deleteFile(fileName: string): Promise<void> {
    URL.revokeObjectURL(objectUrls.get(fileName) ?? '')
    objectUrls.delete(fileName)
    await (await caches.open(CACHE_NAME)).delete(`/${fileName}`)
  }

  return {
    deleteFile,
    async listFiles() {
      const requests = await (await caches.open(CACHE_NAME)).keys()
      return Promise.all(
        requests.map(async (request) => {
          const name = new URL(request.url).pathname.slice(1)
          const blob = await readBlob(name)
          return { name, sizeBytes: blob.size, uri: getObjectUrl(name, blob) }
        }),
      )
    },
    async getFreeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate()
      return quota - usage
    },
    async downloadFile({ url, headers, fileName, signal }) {
      const response = await fetch(url, { headers, signal, cache: 'no-store' })
      if (!response.ok) throw new Error(`HTTP ${response.status}`)
      await writeBlob(fileName, await response.blob())
    },
    // Chunk by chunk, so that a large video does not block the page.
    async computeMd5(fileName) {
      const hash = md5.create()
      const sink = new WritableStream<Uint8Array>({ write: (chunk) => void hash.update(chunk) })
      await (await readBlob(fileName)).stream().pipeTo(sink)
      return bytesToHex(hash.digest())
    },
    async moveFile(sourceName, targetName) {
      await writeBlob(targetName, await readBlob(sourceName))
      await deleteFile(sourceName)
      return getObjectUrl(targetName, await readBlob(targetName))
    },
  }
}
