import { Directory, DownloadTask, File, Paths } from 'expo-file-system'
import { getInfoAsync } from 'expo-file-system/legacy'
import type { DownloadRequest, MediaStorage } from './signagePlatform'

const DIRECTORY_NAME = 'media'

/** On Android, a task that is cancelled between two reads never settles its own promise. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The download was aborted')))
  })
}

async function downloadFile(
  file: File,
  { url, headers, offsetBytes, signal }: DownloadRequest,
): Promise<void> {
  if (signal.aborted) throw new Error('The download was aborted before it started')
  // On Android, resume data is the offset in decimal. A reply other than 206 restarts the file.
  const savedState = { url, fileUri: file.uri, isDirectory: false, resumeData: String(offsetBytes) }
  const isResuming = offsetBytes > 0
  const task = isResuming
    ? DownloadTask.fromSavable(savedState, { headers, signal })
    : new DownloadTask(url, file, { headers, signal })
  try {
    await Promise.race([
      isResuming ? task.resumeAsync() : task.downloadAsync(),
      rejectOnAbort(signal),
    ])
  } finally {
    task.release()
  }
}

/** Uses the document directory, because Android empties the cache directory when space is low. */
export function createExpoMediaStorage(): MediaStorage {
  const directory = new Directory(Paths.document, DIRECTORY_NAME)

  return {
    async listFiles() {
      directory.create({ idempotent: true })
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, sizeBytes: file.size, uri: file.uri }))
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    downloadFile: (request) => downloadFile(new File(directory, request.fileName), request),
    // `File.md5` would block JavaScript, and with it alerts, for as long as a 2 GB video takes.
    async computeMd5(fileName) {
      const info = await getInfoAsync(new File(directory, fileName).uri, { md5: true })
      if (!info.exists || !info.md5) throw new Error(`No MD5 for the file ${fileName}`)
      return info.md5
    },
    // `File.rename` copies before Android 8, whereas `move` always renames.
    async moveFile(sourceName, targetName) {
      const target = new File(directory, targetName)
      await new File(directory, sourceName).move(target, { overwrite: true })
      return target.uri
    },
    async deleteFile(fileName) {
      const file = new File(directory, fileName)
      if (file.exists) file.delete()
    },
  }
}
