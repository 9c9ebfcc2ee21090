import { readFile } from 'node:fs/promises'
import { createMediaLibrary } from '../src/media/mediaLibrary.js'
import type { ServerContext } from '../src/platform/context.js'
import type { OrganizationUser } from '../src/platform/principals.js'
import { createPlaylist, removeMediaFromPlaylists } from '../src/playlists/playlistService.js'
import { createSamplePlaylists, SAMPLE_VIDEO_NAME } from './samplePlaylists.js'
import { SAMPLE_ARTWORK } from './signageArtwork.js'

const SAMPLE_VIDEO_URL = new URL('./sample-video.webm', import.meta.url)

async function renderSampleFiles(): Promise<[fileName: string, bytes: Buffer][]> {
  // Loaded on demand, because most starts of the dev server seed nothing.
  const { default: sharp } = await import('sharp')
  const images = Object.entries(SAMPLE_ARTWORK).map(
    async ([fileName, drawSvg]): Promise<[string, Buffer]> => [
      fileName,
      await sharp(Buffer.from(drawSvg())).jpeg({ quality: 95 }).toBuffer(),
    ],
  )
  return [[SAMPLE_VIDEO_NAME, await readFile(SAMPLE_VIDEO_URL)], ...(await Promise.all(images))]
}

/** Uploads the sample files and creates the sample playlists. Returns their IDs by name. */
export async function seedSignage(
  context: ServerContext,
  editor: OrganizationUser,
): Promise<Record<string, string>> {
  const library = createMediaLibrary(context, (user, mediaId) =>
    removeMediaFromPlaylists(context, user, mediaId),
  )
  const mediaIdsByName = new Map<string, string>()
  await library.start()
  try {
    for (const [fileName, bytes] of await renderSampleFiles()) {
      const upload = { fileName, sizeBytes: bytes.length, chunks: [bytes] }
      mediaIdsByName.set(fileName, (await library.addFile(editor, upload)).id)
    }
  } finally {
    await library.stop()
  }

  const getMediaId = (fileName: string) => mediaIdsByName.get(fileName) ?? ''
  const playlists = Object.entries(createSamplePlaylists(getMediaId, context.clock.now()))
  return Object.fromEntries(
    playlists.map(([name, items]) => [name, createPlaylist(context, editor, { name, items }).id]),
  )
}
