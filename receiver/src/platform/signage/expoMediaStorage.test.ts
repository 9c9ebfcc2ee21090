import { DownloadTask, File, Paths } from 'expo-file-system'
import { getInfoAsync } from 'expo-file-system/legacy'
import { createExpoMediaStorage } from './expoMediaStorage'
import type { DownloadRequest } from './signagePlatform'

// The library's JavaScript runs against the in-memory native module that it ships for Jest.
const nativeTask = Object.getPrototypeOf(new DownloadTask('', Paths.document)['_nativeTask'])
const storage = createExpoMediaStorage()

function createRequest(overrides: Partial<DownloadRequest> = {}): DownloadRequest {
  return {
    url: 'https://present.example.edu/display/media/clip',
    headers: { Authorization: 'Bearer credential' },
    fileName: 'clip.partial',
    offsetBytes: 0,
    signal: new AbortController().signal,
    ...overrides,
  }
}

function writeFile(name: string, content: string): File {
  const file = new File(Paths.document, 'media', name)
  file.write(content)
  return file
}

beforeEach(async () => {
  jest.restoreAllMocks()
  for (const file of await storage.listFiles()) await storage.deleteFile(file.name)
})

test('a moved file is listed under its new name, with its size', async () => {
  writeFile('clip.partial', 'video')

  const uri = await storage.moveFile('clip.partial', 'clip')

  expect(await storage.listFiles()).toEqual([{ name: 'clip', sizeBytes: 5, uri }])
})

test('deleting a missing file is not an error', async () => {
  await expect(storage.deleteFile('missing')).resolves.toBeUndefined()
})

test('the checksum comes from the asynchronous API', async () => {
  const { uri } = writeFile('clip', 'video')
  jest.mocked(getInfoAsync).mockResolvedValue({
    exists: true,
    md5: 'abc',
    uri,
    size: 5,
    isDirectory: false,
    modificationTime: 0,
  })

  expect(await storage.computeMd5('clip')).toBe('abc')
  expect(getInfoAsync).toHaveBeenCalledWith(uri, { md5: true })
})

test.each([
  ['start', 0, []],
  ['resume', 1024, ['1024']],
])(
  'a download calls the native %s at offset %i, with the credential',
  async (methodName, offsetBytes, expectedOffsets) => {
    const nativeMethod = jest.spyOn(nativeTask, methodName)
    const request = createRequest({ offsetBytes })

    await storage.downloadFile(request)

    expect(nativeMethod).toHaveBeenCalledWith(
      request.url,
      expect.objectContaining({ uri: expect.stringMatching(/media\/clip.partial$/) }),
      ...expectedOffsets,
      { headers: request.headers },
    )
  },
)

test('an aborted download rejects although the native task never settles', async () => {
  jest.spyOn(nativeTask, 'start').mockReturnValue(new Promise(() => undefined))
  const cancelTask = jest.spyOn(nativeTask, 'cancel')
  const controller = new AbortController()
  const download = storage.downloadFile(createRequest({ signal: controller.signal }))

  controller.abort()

  await expect(download).rejects.toThrow('aborted')
  expect(cancelTask).toHaveBeenCalled()
})
