import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { stat, writeFile } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import sharp from 'sharp'
import { isDiskFullError } from '../diskSpace.js'
import { convertImage, createThumbnail } from './convertImage.js'
import { detectFormat } from './detectFormat.js'
import { eraseVideoLocation } from './eraseVideoLocation.js'
import { inspectVideo } from './inspectVideo.js'
import { MediaRefusal, type MediaRefusalCode } from './mediaRefusal.js'

const CHECKSUM_CHUNK_BYTES = 1024 * 1024

// Every file is read once, and one libvips thread for each task leaves the other cores to alerts.
sharp.cache(false)
sharp.concurrency(1)
// libheif prints plain text about a damaged file, which would break the server's JSON log.
console.log = () => undefined

export interface ProcessingTask {
  fileName: string
  /** Holds the upload. The task replaces it with what displays will download. */
  filePath: string
  /** Written for an image only. */
  thumbnailPath: string
}

export interface MediaProperties {
  kind: 'image' | 'video'
  mime: string
  sizeBytes: number
  checksum: string
  width: number
  height: number
  durationMs: number | null
}

/** Failures are values, because an Error loses its class and `code` between threads. */
export type ProcessingResult =
  | { outcome: 'processed'; properties: MediaProperties }
  | { outcome: 'refused'; code: MediaRefusalCode; message: string }
  | { outcome: 'disk_full' }

async function measureFile(filePath: string): Promise<{ sizeBytes: number; checksum: string }> {
  const hash = createHash('md5')
  await pipeline(createReadStream(filePath, { highWaterMark: CHECKSUM_CHUNK_BYTES }), hash)
  return { sizeBytes: (await stat(filePath)).size, checksum: hash.digest('hex') }
}

async function prepareFile(task: ProcessingTask): Promise<MediaProperties> {
  const { kind, mime } = await detectFormat(task.filePath, task.fileName)
  if (kind === 'video') {
    const video = await inspectVideo(task.filePath)
    if (mime !== 'video/webm') await eraseVideoLocation(task.filePath)
    return { kind, mime, ...video, ...(await measureFile(task.filePath)) }
  }
  const image = await convertImage(task.filePath, mime)
  await writeFile(task.filePath, image.bytes)
  await writeFile(task.thumbnailPath, await createThumbnail(image))
  return {
    kind,
    mime: image.mime,
    width: image.width,
    height: image.height,
    durationMs: null,
    ...(await measureFile(task.filePath)),
  }
}

export async function processUpload(task: ProcessingTask): Promise<ProcessingResult> {
  try {
    return { outcome: 'processed', properties: await prepareFile(task) }
  } catch (error) {
    if (error instanceof MediaRefusal) {
      return { outcome: 'refused', code: error.code, message: error.message }
    }
    if (isDiskFullError(error)) return { outcome: 'disk_full' }
    throw error
  }
}
