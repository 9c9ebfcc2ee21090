import { useSortable } from '@dnd-kit/sortable'
import { CSS } from '@dnd-kit/utilities'
import clsx from 'clsx'
import { CircleAlert, GripVertical } from 'lucide-react'
import { memo, type KeyboardEvent, type ReactElement } from 'react'
import { formatDuration } from '../../../formatting'
import { getItemDurationSec, getItemTitle, getKindName } from '../items'
import type { Item, MediaById } from '../playlistApi'
import { ItemThumbnail } from '../preview/ItemPreview'
import styles from './ItemList.module.css'

export const ROW_HEIGHT_PX = 72
export const REORDER_HINT_ID = 'reorder-hint'

const INDEX_OFFSETS_BY_KEY: Record<string, number> = {
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -10,
  PageDown: 10,
  Home: -Infinity,
  End: Infinity,
}

interface ItemSummaryProps {
  item: Item
  mediaById: MediaById
  hasError?: boolean
}

export function ItemSummary({ item, mediaById, hasError }: ItemSummaryProps): ReactElement {
  const durationSec = getItemDurationSec(item, mediaById)
  return (
    <>
      <div className={styles.picture}>
        <ItemThumbnail item={item} mediaById={mediaById} />
      </div>
      <div className={styles.text}>
        <strong dir="auto">{getItemTitle(item, mediaById)}</strong>
        {hasError ? (
          <span className={styles.error}>
            <CircleAlert size={14} /> Needs a fix
          </span>
        ) : (
          <span>
            {getKindName(item)}
            {durationSec !== null && ` · ${formatDuration(durationSec)}`}
          </span>
        )}
      </div>
    </>
  )
}

interface ItemRowProps extends ItemSummaryProps {
  index: number
  itemCount: number
  isSelected: boolean
  onOpen: (itemId: string) => void
  onMove: (itemId: string, index: number) => void
  /** `index` may be out of range. */
  onNavigate: (index: number) => void
}

export const ItemRow = memo(function ItemRow({
  index,
  itemCount,
  isSelected,
  onOpen,
  onMove,
  onNavigate,
  ...summaryProps
}: ItemRowProps) {
  const { item, mediaById } = summaryProps
  const { setNodeRef, listeners, transform, transition, isDragging } = useSortable({ id: item.id })

  // Only the selected row is a tab stop, so that Tab reaches its fields past hundreds of rows.
  const tabIndex = isSelected ? 0 : -1

  function handleKey(event: KeyboardEvent, goToIndex: (index: number) => void): void {
    const offset = INDEX_OFFSETS_BY_KEY[event.key]
    if (offset === undefined) return
    event.preventDefault()
    goToIndex(index + offset)
  }

  return (
    <li
      ref={setNodeRef}
      aria-posinset={index + 1}
      aria-setsize={itemCount}
      className={clsx(styles.row, isSelected && styles.selected, isDragging && styles.dragSource)}
      style={{
        top: index * ROW_HEIGHT_PX,
        height: ROW_HEIGHT_PX,
        transform: CSS.Translate.toString(transform),
        transition,
      }}
      {...listeners}
    >
      <button
        type="button"
        className={styles.handle}
        aria-label={`Reorder ${getItemTitle(item, mediaById)}`}
        aria-describedby={REORDER_HINT_ID}
        title="Drag, or press the up and down arrow keys"
        tabIndex={tabIndex}
        onKeyDown={(event) => handleKey(event, (nextIndex) => onMove(item.id, nextIndex))}
      >
        <span aria-hidden>{index + 1}</span>
        <GripVertical size={16} />
      </button>
      <button
        type="button"
        className={styles.summary}
        aria-current={isSelected}
        tabIndex={tabIndex}
        onKeyDown={(event) => handleKey(event, onNavigate)}
        onClick={() => onOpen(item.id)}
      >
        <ItemSummary {...summaryProps} />
      </button>
    </li>
  )
})
