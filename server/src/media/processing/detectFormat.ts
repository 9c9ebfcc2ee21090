import { extname } from 'node:path'
import { fileTypeFromFile } from 'file-type'
import { MediaRefusal } from './mediaRefusal.js'

export const EXPORT_VIDEO_ADVICE = 'Export it as an MP4 with H.264 video, then upload that.'

export const AUDIO_ONLY_MESSAGE =
  'This file has sound but no picture. Upload an image or a video instead.'

export interface MediaFormat {
  kind: 'image' | 'video'
  mime: string
}

/** Keyed by the extension that file-type derives from the content. */
const SUPPORTED_FORMATS: Record<string, MediaFormat> = {
  jpg: { kind: 'image', mime: 'image/jpeg' },
  png: { kind: 'image', mime: 'image/png' },
  apng: { kind: 'image', mime: 'image/png' },
  gif: { kind: 'image', mime: 'image/gif' },
  webp: { kind: 'image', mime: 'image/webp' },
  heic: { kind: 'image', mime: 'image/heic' },
  avif: { kind: 'image', mime: 'image/avif' },
  tif: { kind: 'image', mime: 'image/tiff' },
  mp4: { kind: 'video', mime: 'video/mp4' },
  m4v: { kind: 'video', mime: 'video/mp4' },
  '3gp': { kind: 'video', mime: 'video/mp4' },
  mov: { kind: 'video', mime: 'video/quicktime' },
  webm: { kind: 'video', mime: 'video/webm' },
  // Browsers record H.264 into files that are named .webm but declare Matroska, its superset.
  mkv: { kind: 'video', mime: 'video/webm' },
}

const SLIDE_EXTENSIONS = ['ppt', 'pptx', 'ppsx', 'key', 'odp']
const DOCUMENT_EXTENSIONS = ['pdf', 'doc', 'docx', 'pages', 'odt', 'xls', 'xlsx']
const DRAWING_EXTENSIONS = ['svg', 'eps', 'ai']

function describeUnsupportedFormat(
  detected: { ext: string; mime: string } | undefined,
  fileName: string,
): string {
  // Text formats have no signature, and several office formats share the one of their container.
  const extensions = [detected?.ext, extname(fileName).slice(1).toLowerCase()]
  const hasExtension = (candidates: string[]) =>
    candidates.some((candidate) => extensions.includes(candidate))
  const formatName = detected?.ext.toUpperCase()

  if (detected?.mime.startsWith('video/') || detected?.ext === 'asf') {
    return `Displays can’t play ${formatName} videos. ${EXPORT_VIDEO_ADVICE}`
  }
  if (detected?.mime.startsWith('image/')) {
    return `Displays can’t show ${formatName} images. Save it as a JPEG or PNG, then upload that.`
  }
  if (detected?.mime.startsWith('audio/')) {
    return AUDIO_ONLY_MESSAGE
  }
  if (hasExtension(SLIDE_EXTENSIONS)) {
    return 'Displays can’t open presentations. Export the slides as PNG images or as an MP4 video, then upload those.'
  }
  if (hasExtension(DOCUMENT_EXTENSIONS)) {
    return 'Displays can’t open documents. Export each page as a PNG or JPEG image, then upload those.'
  }
  if (hasExtension(DRAWING_EXTENSIONS)) {
    return 'Displays can’t show vector drawings. Export it as a PNG, then upload that.'
  }
  if (detected?.ext === 'zip') {
    return 'This is a ZIP archive. Unzip it, then upload the images and videos inside.'
  }
  return 'This file isn’t an image or a video. Upload a JPEG, PNG, HEIC, WebP, GIF, MP4, MOV or WebM file.'
}

/** The content decides the format. `fileName` only improves the wording of a refusal. */
export async function detectFormat(inputPath: string, fileName: string): Promise<MediaFormat> {
  const detected = await fileTypeFromFile(inputPath)
  const format = detected && SUPPORTED_FORMATS[detected.ext]
  if (format) return format
  throw new MediaRefusal('unsupported_media', describeUnsupportedFormat(detected, fileName))
}
