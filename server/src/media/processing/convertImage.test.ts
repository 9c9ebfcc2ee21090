import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import sharp from 'sharp'
import { describe, expect, it, onTestFinished } from 'vitest'
import { BLUE, drawPicture, readFixture, RED } from '../../../test/signage.js'
import { convertImage, createThumbnail, type ConvertedImage } from './convertImage.js'

async function writeInput(bytes: Buffer): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hallbeam-image-'))
  onTestFinished(() => rm(directory, { recursive: true }))
  await writeFile(path.join(directory, 'input'), bytes)
  return path.join(directory, 'input')
}

async function convertBytes(bytes: Buffer, mime: string): Promise<ConvertedImage> {
  return convertImage(await writeInput(bytes), mime)
}

async function expectColor(image: ConvertedImage, left: number, top: number, expected: number[]) {
  const pixel = await sharp(image.bytes)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer()
  const differences = expected.map((value, index) => Math.abs(value - (pixel[index] ?? 0)))
  expect(Math.max(...differences), `the pixel is ${[...pixel].join()}`).toBeLessThan(40)
}

async function drawAnimation(width: number, height: number) {
  const frames = [drawPicture(width, height), drawPicture(width, height).negate()]
  const encodedFrames = await Promise.all(frames.map((frame) => frame.png().toBuffer()))
  return sharp(encodedFrames, { join: { animated: true } })
}

describe('convertImage', () => {
  it('turns a phone photo upright by its EXIF orientation', async () => {
    const photo = await drawPicture().withMetadata({ orientation: 6 }).jpeg().toBuffer()
    const image = await convertBytes(photo, 'image/jpeg')
    expect(image).toMatchObject({ mime: 'image/jpeg', width: 96, height: 160 })
    await expectColor(image, 48, 10, RED)
    await expectColor(image, 48, 150, BLUE)
  })

  it.each(['jpeg', 'png', 'webp'] as const)('removes the location from a %s', async (format) => {
    const photo = await drawPicture()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude</x:xmpmeta>')
      .toFormat(format)
      .toBuffer()
    expect((await sharp(photo).metadata()).exif).toBeDefined()

    const { exif, xmp } = await sharp(
      (await convertBytes(photo, `image/${format}`)).bytes,
    ).metadata()
    expect([exif, xmp]).toEqual([undefined, undefined])
  })

  it('converts HEIC to JPEG', async () => {
    const image = await convertBytes(readFixture('photo.heic'), 'image/heic')
    expect(image).toMatchObject({ mime: 'image/jpeg', width: 160, height: 96 })
    await expectColor(image, 150, 48, BLUE)
  })

  it('scales a 48-megapixel photo to fit 4K', async () => {
    const image = await convertBytes(await drawPicture(8000, 6000).jpeg().toBuffer(), 'image/jpeg')
    expect(image).toMatchObject({ width: 2880, height: 2160 })
  })

  it('converts a CMYK JPEG to sRGB with its colors', async () => {
    const cmyk = await drawPicture().toColourspace('cmyk').jpeg().toBuffer()
    expect((await sharp(cmyk).metadata()).space).toBe('cmyk')

    const image = await convertBytes(cmyk, 'image/jpeg')
    expect((await sharp(image.bytes).metadata()).space).toBe('srgb')
    await expectColor(image, 10, 48, RED)
  })

  it.each(['png', 'webp'] as const)('keeps the transparency of a %s', async (format) => {
    const logo = await drawPicture().ensureAlpha(0.5).toFormat(format).toBuffer()
    const image = await convertBytes(logo, `image/${format}`)
    expect((await sharp(image.bytes).stats()).isOpaque).toBe(false)
  })

  it.each(['gif', 'webp'] as const)('keeps the frames and timing of a %s', async (format) => {
    const animation = await (
      await drawAnimation(160, 96)
    )
      .toFormat(format, { delay: [200, 500], loop: 0 })
      .toBuffer()
    const image = await convertBytes(animation, `image/${format}`)
    expect(image).toMatchObject({ mime: `image/${format}`, width: 160, height: 96 })
    expect(await sharp(image.bytes).metadata()).toMatchObject({ pages: 2, delay: [200, 500] })
  })

  it('scales every frame of an animation that is wider than 4K', async () => {
    const animation = await (await drawAnimation(7680, 40)).gif({ effort: 1 }).toBuffer()
    const image = await convertBytes(animation, 'image/gif')
    expect(image).toMatchObject({ width: 3840, height: 20 })
    expect((await sharp(image.bytes).metadata()).pages).toBe(2)
  })

  it.each([
    ['JPEG', 'image/jpeg', () => drawPicture(1600, 900).jpeg().toBuffer()],
    ['PNG', 'image/png', () => drawPicture(1600, 900).png().toBuffer()],
    ['HEIC', 'image/heic', () => readFixture('photo.heic')],
  ])('refuses a truncated %s', async (_name, mime, createBytes) => {
    const bytes = await createBytes()
    await expect(convertBytes(bytes.subarray(0, bytes.length / 2), mime)).rejects.toMatchObject({
      code: 'damaged_media',
    })
  })

  it('refuses too many pixels from the header alone', async () => {
    const jpeg = await drawPicture().jpeg().toBuffer()
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]))
    jpeg.writeUInt16BE(30_000, frameHeaderOffset + 5)
    jpeg.writeUInt16BE(30_000, frameHeaderOffset + 7)
    await expect(convertBytes(jpeg, 'image/jpeg')).rejects.toThrow('900 megapixels')
  })

  it('refuses an image file over the size limit', async () => {
    const inputPath = await writeInput(await drawPicture().png().toBuffer())
    await truncate(inputPath, 201 * 1024 ** 2)
    await expect(convertImage(inputPath, 'image/png')).rejects.toThrow('up to 200 MB')
  })
})

describe('createThumbnail', () => {
  it('makes a small still WebP of an animation', async () => {
    const animation = await (await drawAnimation(1280, 720)).gif({ effort: 1 }).toBuffer()
    const thumbnail = await createThumbnail(await convertBytes(animation, 'image/gif'))
    const { format, width, height, pages } = await sharp(thumbnail).metadata()
    expect([format, width, height, pages]).toEqual(['webp', 640, 360, undefined])
  })
})
