import { useState, type ReactElement } from 'react'
import styles from './Media.module.css'
import { getFileUrl, type MediaAsset } from './mediaApi'
import { MediaThumbnail } from './MediaThumbnail'
import { useThumbnailUrl } from './videoThumbnail'

export interface VideoPlayback {
  onEnded: () => void
  onError: () => void
}

interface MediaViewerProps {
  asset: MediaAsset
  /** Starts a video at once, and reports how it stopped. */
  playback?: VideoPlayback
}

/** The full file in a 16:9 box. Give it `key={asset.id}` where the file can change. */
export function MediaViewer({ asset, playback }: MediaViewerProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false)
  const posterUrl = useThumbnailUrl(asset)
  const url = getFileUrl(asset.id)

  if (asset.kind === 'image') {
    return <img className={styles.viewer} src={url} alt={asset.fileName} />
  }
  if (hasFailed) {
    return (
      <div className={styles.unplayable}>
        <MediaThumbnail asset={asset} backdrop="screen" />
        <p>This browser can’t play the video here. That doesn’t affect your displays.</p>
      </div>
    )
  }
  function handleError(): void {
    setHasFailed(true)
    playback?.onError()
  }
  return (
    <video
      className={styles.viewer}
      src={url}
      poster={posterUrl ?? undefined}
      aria-label={asset.fileName}
      preload="metadata"
      autoPlay={playback !== undefined}
      controls
      muted
      playsInline
      onEnded={playback?.onEnded}
      onError={handleError}
    />
  )
}
