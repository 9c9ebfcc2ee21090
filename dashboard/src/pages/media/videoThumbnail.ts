import { useQuery } from '@tanstack/react-query'
import { getFileUrl, getThumbnailUrl, type MediaAsset } from './mediaApi'

const MAX_THUMBNAIL_SIDE_PX = 640
const CAPTURE_TIMEOUT_MS = 20_000
/** Fractions of the duration. The first frame is skipped, because many videos fade in. */
const CANDIDATE_POSITIONS = [0.1, 0.35, 0.6]
/** Assumed for a recording that states no duration. */
const FALLBACK_DURATION_MS = 3000

// One capture runs at a time, because browsers limit their video decoders.
let lastCapture: Promise<unknown> = Promise.resolve()

function waitForEvent(video: HTMLVideoElement, name: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error(`The video did not fire "${name}"`))
    if (signal.aborted) fail()
    video.addEventListener(name, () => resolve(), { once: true })
    video.addEventListener('error', fail, { once: true })
    signal.addEventListener('abort', fail, { once: true })
  })
}

function encodeFrame(video: HTMLVideoElement): Promise<Blob | null> {
  const scale = Math.min(1, MAX_THUMBNAIL_SIDE_PX / Math.max(video.videoWidth, video.videoHeight))
  const canvas = document.createElement('canvas')
  canvas.width = Math.round(video.videoWidth * scale)
  canvas.height = Math.round(video.videoHeight * scale)
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height)
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg'))
}

/** Returns the candidate with the most detail, which is the one that compresses worst. */
async function captureFrame(asset: MediaAsset): Promise<Blob | null> {
  const signal = AbortSignal.timeout(CAPTURE_TIMEOUT_MS)
  const video = document.createElement('video')
  video.muted = true
  video.preload = 'metadata'
  video.src = getFileUrl(asset.id)
  try {
    await waitForEvent(video, 'loadedmetadata', signal)
    let bestFrame: Blob | null = null
    for (const position of CANDIDATE_POSITIONS) {
      video.currentTime = (position * (asset.durationMs ?? FALLBACK_DURATION_MS)) / 1000
      await waitForEvent(video, 'seeked', signal)
      const frame = await encodeFrame(video)
      if (frame && frame.size > (bestFrame?.size ?? 0)) bestFrame = frame
    }
    return bestFrame
  } finally {
    video.removeAttribute('src')
    video.load()
  }
}

async function storeThumbnail(asset: MediaAsset): Promise<boolean> {
  const frame = await captureFrame(asset)
  if (!frame) return false
  return (await fetch(getThumbnailUrl(asset.id), { method: 'PUT', body: frame })).ok
}

/**
 * The server decodes no video, so the first browser that shows one stores a frame for everyone.
 * Returns null until then, and for a codec that this browser lacks.
 */
export function useThumbnailUrl(asset: MediaAsset): string | null {
  const { data: isStored } = useQuery({
    queryKey: ['video-thumbnail', asset.id],
    queryFn() {
      const capture = lastCapture.then(() => storeThumbnail(asset)).catch(() => false)
      lastCapture = capture
      return capture
    },
    enabled: !asset.hasThumbnail,
    staleTime: 'static',
  })
  return asset.hasThumbnail || isStored ? getThumbnailUrl(asset.id) : null
}
