import { Play } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'
import { Pill } from '../../components'
import { formatDuration } from '../../formatting'
import type { MediaEntry } from './mediaApi'
import { formatFileSize, formatUsage, getFormatName } from './mediaFormatting'
import { MediaThumbnail } from './MediaThumbnail'
import styles from './Tile.module.css'

interface MediaTileProps {
  entry: MediaEntry
  /** Makes the tile a toggle, which shows `selectionMark` while it is selected. */
  isSelected?: boolean
  selectionMark?: ReactNode
  onClick: () => void
}

export function MediaTile({
  entry,
  isSelected,
  selectionMark,
  onClick,
}: MediaTileProps): ReactElement {
  const usage = isSelected === undefined && formatUsage(entry.usage)
  return (
    <li>
      <button type="button" className={styles.tile} aria-pressed={isSelected} onClick={onClick}>
        <span className={styles.picture}>
          <MediaThumbnail asset={entry} backdrop="library" />
          {entry.kind === 'video' && (
            <span className={styles.badge}>
              <Play size={10} fill="currentColor" />
              {entry.durationMs === null ? 'Video' : formatDuration(entry.durationMs / 1000)}
            </span>
          )}
          {isSelected && <span className={styles.selection}>{selectionMark}</span>}
        </span>
        <span className={styles.title} title={entry.fileName} dir="auto">
          {entry.fileName}
        </span>
        <span className={styles.details}>
          {getFormatName(entry)} · {formatFileSize(entry.sizeBytes)}
          {usage && <Pill tone="success">{usage}</Pill>}
        </span>
      </button>
    </li>
  )
}
