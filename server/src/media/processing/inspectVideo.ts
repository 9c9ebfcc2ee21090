import { open } from 'node:fs/promises'
import mediaInfoFactory, { type Track, type VideoTrack } from 'mediainfo.js'
import { AUDIO_ONLY_MESSAGE, EXPORT_VIDEO_ADVICE } from './detectFormat.js'
import { createDamagedFileRefusal, MediaRefusal } from './mediaRefusal.js'

const MAX_LONG_SIDE_PX = 4096
const MAX_SHORT_SIDE_PX = 2304
const INSPECTION_TIMEOUT_MS = 60_000

/** The codecs that every Android TV device decodes, keyed by MediaInfo's format name. */
const PLAYABLE_CODECS: Record<string, { name: string; maxBitDepth: number }> = {
  AVC: { name: 'H.264', maxBitDepth: 8 },
  HEVC: { name: 'HEVC', maxBitDepth: 10 },
  VP8: { name: 'VP8', maxBitDepth: 8 },
  VP9: { name: 'VP9', maxBitDepth: 10 },
  'MPEG-4 Visual': { name: 'MPEG-4', maxBitDepth: 8 },
}

export interface VideoProperties {
  width: number
  height: number
  /** Null when the container does not state it, as in a browser's screen recording. */
  durationMs: number | null
}

async function readTracks(inputPath: string): Promise<readonly Track[]> {
  const mediaInfo = await mediaInfoFactory()
  const file = await open(inputPath)
  // A malformed container can make MediaInfo seek between two offsets indefinitely.
  const timeoutSignal = AbortSignal.timeout(INSPECTION_TIMEOUT_MS)
  try {
    const { size } = await file.stat()
    const result = await mediaInfo.analyzeData(size, async (length, position) => {
      if (timeoutSignal.aborted) throw createDamagedFileRefusal('video')
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, position)
      return buffer.subarray(0, bytesRead)
    })
    return result.media?.track ?? []
  } finally {
    mediaInfo.close()
    await file.close()
  }
}

/** Returns what a TV's decoder rejects about `track`, as the end of a sentence, or null. */
function describeUnplayableEncoding(track: VideoTrack): string | null {
  const codec = PLAYABLE_CODECS[track.Format ?? '']
  if (track.Encryption) return 'copy-protected video'
  if (!codec) return track.Format ? `${track.Format} video` : 'this video’s format'
  if ((track.BitDepth ?? 8) > codec.maxBitDepth) return `${track.BitDepth}-bit ${codec.name} video`
  if (track.ChromaSubsampling && !track.ChromaSubsampling.startsWith('4:2:0')) {
    return `${codec.name} video with ${track.ChromaSubsampling} color`
  }
  return null
}

/** Throws a MediaRefusal unless a TV can play the video at `inputPath`. */
export async function inspectVideo(inputPath: string): Promise<VideoProperties> {
  const tracks = await readTracks(inputPath)
  const general = tracks.find((track) => track['@type'] === 'General')
  const video = tracks.find((track) => track['@type'] === 'Video')

  if (!video && tracks.some((track) => track['@type'] === 'Audio')) {
    throw new MediaRefusal('unsupported_media', AUDIO_ONLY_MESSAGE)
  }
  if (!video?.Width || !video.Height || general?.extra?.IsTruncated === 'Yes') {
    throw createDamagedFileRefusal('video')
  }
  const unplayableEncoding = describeUnplayableEncoding(video)
  if (unplayableEncoding) {
    throw new MediaRefusal(
      'unsupported_media',
      `Displays can’t play ${unplayableEncoding}. ${EXPORT_VIDEO_ADVICE}`,
    )
  }
  const { Width: width, Height: height } = video
  if (Math.max(width, height) > MAX_LONG_SIDE_PX || Math.min(width, height) > MAX_SHORT_SIDE_PX) {
    throw new MediaRefusal(
      'unsupported_media',
      `This video is ${width} × ${height}, and displays play up to 4K. Export it at 3840 × 2160 or smaller, then upload that.`,
    )
  }

  const isRotatedSideways = Math.abs(Number(video.Rotation ?? 0)) % 180 === 90
  const durationSec = general?.Duration ?? video.Duration
  return {
    width: isRotatedSideways ? height : width,
    height: isRotatedSideways ? width : height,
    durationMs: durationSec ? Math.round(durationSec * 1000) : null,
  }
}
