import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react'
import type { WebRtcPlatform } from '../../modules/mirror-receiver'
import type { StreamViewProps } from '../../src/platform/mirroring/mirroringPlatform'

const VIDEO_STYLE: CSSProperties = { width: '100%', height: '100%', objectFit: 'contain' }

const streams = new Map<string, MediaStream>()

export const browserWebRtc: WebRtcPlatform<MediaStreamTrack> = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream(tracks) {
    const stream = new MediaStream(tracks)
    streams.set(stream.id, stream)
    return { url: stream.id, release: () => void streams.delete(stream.id) }
  },
  // A browser has no Wi-Fi lock.
  setWifiLockHeld: () => undefined,
}

export function BrowserStreamView({ streamUrl, isMuted, onFrame }: StreamViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null)

  useEffect(() => {
    const video = videoRef.current
    if (!video) return
    video.srcObject = streams.get(streamUrl) ?? null
    // Chromium keeps the player of a detached element until it is garbage collected.
    return () => {
      video.srcObject = null
    }
  }, [streamUrl])

  useEffect(() => {
    const video = videoRef.current
    if (!video) return
    video.muted = isMuted
    // Unlike a TV, a browser refuses sound before the first click, but still shows the picture.
    video.play().catch((error: DOMException) => {
      if (error.name !== 'NotAllowedError') return
      video.muted = true
      return video.play()
    })
  }, [streamUrl, isMuted])

  // Chromium draws a black frame of its own for a track that has ended.
  function handleResize(): void {
    const isLive = streams.get(streamUrl)?.getVideoTracks()[0]?.readyState === 'live'
    if (isLive && videoRef.current?.videoWidth) onFrame()
  }

  return <video ref={videoRef} playsInline style={VIDEO_STYLE} onResize={handleResize} />
}
