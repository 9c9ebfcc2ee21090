import {
  createFakeMediaStorage,
  createTestMedia,
  type FakeMediaStorage,
} from '../../test/signage/fakeMediaStorage'
import { createTestFeatureContext, type TestFeatureContext } from '../../test/testFeatureContext'
import { createMediaCache, STORAGE_WARNING_CODE, type MediaCache } from './createMediaCache'
import { getFileName, RESERVED_BYTES } from './mediaDownload'

const FIRST_RETRY_DELAY_MS = 4000
const poster = createTestMedia('poster')
const clip = createTestMedia('clip')

let context: TestFeatureContext
let storage: FakeMediaStorage
let cache: MediaCache

beforeEach(() => {
  context = createTestFeatureContext()
  storage = createFakeMediaStorage()
  cache = createMediaCache(context, storage)
})

async function requireMedia(...media: (typeof poster)[]): Promise<void> {
  cache.setRequiredMedia(media)
  await context.clock.advance(0)
}

function listStoredIds(): string[] {
  return Object.keys(cache.store.getState().uris)
}

test('files are downloaded in order, with the credential', async () => {
  await requireMedia(poster, clip)

  expect(listStoredIds()).toEqual(['poster', 'clip'])
  expect(storage.downloads[0]).toMatchObject({
    url: 'https://present.example.edu/display/media/poster',
    headers: { Authorization: 'Bearer test-credential' },
  })
})

test('after a restart, stored files need no download', async () => {
  await requireMedia(poster)
  await cache.stop()
  cache = createMediaCache(context, storage)

  await requireMedia(poster)

  expect(listStoredIds()).toEqual(['poster'])
  expect(storage.downloads).toHaveLength(1)
})

test('a corrupt download is discarded and fetched again', async () => {
  storage.faults.set('poster', 'corrupt')
  await requireMedia(poster)
  expect([...storage.files.keys(), ...listStoredIds()]).toEqual([])

  storage.faults.clear()
  await context.clock.advance(FIRST_RETRY_DELAY_MS)

  expect(listStoredIds()).toEqual(['poster'])
})

test('an interrupted download resumes where it stopped', async () => {
  storage.faults.set('clip', 'interrupted')
  await requireMedia(clip)

  storage.faults.clear()
  await context.clock.advance(FIRST_RETRY_DELAY_MS)

  expect(storage.downloads.map((download) => download.offsetBytes)).toEqual([0, 5])
  expect(listStoredIds()).toEqual(['clip'])
})

test('a failing file holds up no other, and is retried with backoff', async () => {
  storage.faults.set('clip', 'offline')

  await requireMedia(clip, poster)
  await context.clock.advance(3_600_000)

  expect(listStoredIds()).toEqual(['poster'])
  expect(storage.downloads.length).toBeLessThan(25)
})

test('a download that is no longer needed is aborted', async () => {
  storage.faults.set('clip', 'hanging')
  await requireMedia(clip)

  await requireMedia(poster)

  expect(listStoredIds()).toEqual(['poster'])
})

test('unused files are evicted', async () => {
  await requireMedia(poster)

  await requireMedia(clip)

  expect([...storage.files.keys()]).toEqual([getFileName(clip)])
})

test('a full disk is reported and not written to, until there is room', async () => {
  storage.freeBytes = RESERVED_BYTES + clip.sizeBytes - 1
  await requireMedia(clip)
  expect(storage.downloads).toEqual([])
  expect(context.warnings.get(STORAGE_WARNING_CODE)).toContain('Storage is full: 1 file')

  storage.freeBytes += 1
  await context.clock.advance(FIRST_RETRY_DELAY_MS)

  expect(listStoredIds()).toEqual(['clip'])
  expect(context.warnings.size).toBe(0)
})

test('a file that a power cut truncated is downloaded again', async () => {
  storage.files.set(getFileName(poster), '')

  await requireMedia(poster)

  expect(storage.files.get(getFileName(poster))).toHaveLength(poster.sizeBytes)
})

test('a damaged file is downloaded again once it has failed to play', async () => {
  storage.files.set(getFileName(poster), 'x'.repeat(poster.sizeBytes))
  await requireMedia(poster)

  cache.verifyMedia('poster')
  await context.clock.advance(0)

  expect(await storage.computeMd5(getFileName(poster))).toBe(poster.checksum)
})

test('unpairing during a download leaves no file and no timer', async () => {
  storage.faults.set('clip', 'hanging')
  await requireMedia(poster, clip)

  await cache.stop()
  await cache.clear()

  expect(storage.files.size).toBe(0)
  expect(context.clock.getTimerCount()).toBe(0)
})
