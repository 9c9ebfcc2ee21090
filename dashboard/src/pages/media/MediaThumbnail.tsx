import clsx from 'clsx'
import { Clapperboard } from 'lucide-react'
import type { ReactElement } from 'react'
import type { MediaAsset } from './mediaApi'
import styles from './MediaThumbnail.module.css'
import { useThumbnailUrl } from './videoThumbnail'

interface MediaThumbnailProps {
  asset: MediaAsset
  /** `screen` letterboxes in black as a display does. `library` reveals transparency. */
  backdrop: 'screen' | 'library'
}

/** A decorative 16:9 picture of a file, which fills the width of its parent. */
export function MediaThumbnail({ asset, backdrop }: MediaThumbnailProps): ReactElement {
  const url = useThumbnailUrl(asset)
  return (
    <span className={clsx(styles.thumbnail, url ? styles[backdrop] : styles.placeholder)}>
      {url ? <img src={url} alt="" loading="lazy" draggable={false} /> : <Clapperboard />}
    </span>
  )
}
