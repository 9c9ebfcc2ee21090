import { readFile, stat } from 'node:fs/promises'
import decodeHeic from 'heic-decode'
import sharp, { type Sharp } from 'sharp'
import { createDamagedFileRefusal, MediaRefusal } from './mediaRefusal.js'

const DISPLAY_SIZE = { width: 3840, height: 2160 }
const THUMBNAIL_SIZE = { width: 640, height: 640 }
const MAX_FILE_SIZE_MB = 200
const MAX_MEGAPIXELS = 250
// heic-decode holds the whole bitmap twice, whereas libvips streams.
const MAX_HEIC_MEGAPIXELS = 70
const MAX_ANIMATION_MEGAPIXELS = 400
const ENCODING_TIMEOUT_SEC = 120

export interface ConvertedImage {
  bytes: Buffer
  mime: string
  width: number
  height: number
}

function assertPixelCount(size: { width: number; height: number }, maxMegapixels: number): void {
  const megapixels = Math.ceil((size.width * size.height) / 1e6)
  if (megapixels <= maxMegapixels) return
  throw new MediaRefusal(
    'media_too_large',
    `This image has ${megapixels} megapixels, and the limit is ${maxMegapixels}. Export it at 3840 × 2160, then upload that.`,
  )
}

function createAnimationRefusal(): MediaRefusal {
  return new MediaRefusal(
    'media_too_large',
    'This animation is too long for its size. Export it as an MP4 video, then upload that.',
  )
}

/** libheif applies the container's rotation, so the bitmap is upright. */
async function openHeic(inputPath: string): Promise<Sharp> {
  const images = await decodeHeic.all({ buffer: await readFile(inputPath) })
  try {
    const [image] = images
    if (!image) throw createDamagedFileRefusal('image')
    assertPixelCount(image, MAX_HEIC_MEGAPIXELS)
    const { data, width, height } = await image.decode()
    return sharp(data, { raw: { width, height, channels: 4 } }).jpeg({ quality: 90 })
  } finally {
    images.dispose()
  }
}

async function openImage(inputPath: string, mime: string): Promise<Sharp> {
  // Phone cameras write JPEGs that raise harmless warnings, so only errors refuse a file.
  const options = { failOn: 'error', limitInputPixels: false } as const
  const { width, height, pages = 1, hasAlpha } = await sharp(inputPath, options).metadata()
  assertPixelCount({ width, height }, MAX_MEGAPIXELS)

  if (pages > 1 && (mime === 'image/gif' || mime === 'image/webp')) {
    if ((width * height * pages) / 1e6 > MAX_ANIMATION_MEGAPIXELS) throw createAnimationRefusal()
    const animation = sharp(inputPath, { ...options, animated: true })
    return mime === 'image/gif' ? animation.gif({ effort: 1 }) : animation.webp({ effort: 1 })
  }
  const image = sharp(inputPath, { ...options, autoOrient: true })
  // Slides and logos have sharp edges or transparency, which JPEG would lose.
  const needsLosslessFormat = hasAlpha || mime === 'image/png' || mime === 'image/gif'
  return needsLosslessFormat ? image.png() : image.jpeg({ quality: 90 })
}

/**
 * Returns the image upright, in sRGB and within 4K. sharp writes no metadata unless told to, so
 * the result has no EXIF, XMP or IPTC location.
 */
export async function convertImage(inputPath: string, mime: string): Promise<ConvertedImage> {
  if ((await stat(inputPath)).size > MAX_FILE_SIZE_MB * 1024 ** 2) {
    throw new MediaRefusal(
      'media_too_large',
      `Images can be up to ${MAX_FILE_SIZE_MB} MB. Save this one as a JPEG, then upload that.`,
    )
  }
  try {
    const image = await (mime === 'image/heic' ? openHeic(inputPath) : openImage(inputPath, mime))
    const { data, info } = await image
      .resize({ ...DISPLAY_SIZE, fit: 'inside', withoutEnlargement: true })
      .timeout({ seconds: ENCODING_TIMEOUT_SEC })
      .toBuffer({ resolveWithObject: true })
    const height = info.pageHeight ?? info.height
    return { bytes: data, mime: `image/${info.format}`, width: info.width, height }
  } catch (error) {
    if (error instanceof MediaRefusal) throw error
    if (error instanceof Error && error.message.includes('timeout')) {
      throw new MediaRefusal(
        'media_too_large',
        'This image took too long to prepare. Export it at a smaller size, then upload that.',
      )
    }
    throw createDamagedFileRefusal('image')
  }
}

export function createThumbnail(image: ConvertedImage): Promise<Buffer> {
  return sharp(image.bytes)
    .resize({ ...THUMBNAIL_SIZE, fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 80 })
    .toBuffer()
}
