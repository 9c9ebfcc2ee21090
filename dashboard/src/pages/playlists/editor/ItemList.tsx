import {
  closestCenter,
  DndContext,
  DragOverlay,
  MouseSensor,
  TouchSensor,
  useSensor,
  useSensors,
  type Announcements,
  type DragEndEvent,
  type Modifier,
} from '@dnd-kit/core'
import { SortableContext, verticalListSortingStrategy } from '@dnd-kit/sortable'
import { defaultRangeExtractor, useVirtualizer, type Range } from '@tanstack/react-virtual'
import { GripVertical } from 'lucide-react'
import { useCallback, useEffect, useRef, useState, type Dispatch, type ReactElement } from 'react'
import { flushSync } from 'react-dom'
import type { Draft, DraftAction } from './draft'
import styles from './ItemList.module.css'
import { ItemRow, ItemSummary, REORDER_HINT_ID, ROW_HEIGHT_PX } from './ItemRow'

const MOUSE_OPTIONS = { activationConstraint: { distance: 5 } }
// A finger that moves at once scrolls the list; one that rests picks the item up.
const TOUCH_OPTIONS = { activationConstraint: { delay: 200, tolerance: 8 } }
const MODIFIERS: Modifier[] = [({ transform }) => ({ ...transform, x: 0 })]
// dnd-kit would read out item IDs. The list's own live region announces every move instead.
const NO_ANNOUNCEMENTS: Announcements = {
  onDragStart: () => undefined,
  onDragOver: () => undefined,
  onDragEnd: () => undefined,
  onDragCancel: () => undefined,
}

interface ItemListProps {
  draft: Draft
  dispatch: Dispatch<DraftAction>
  onOpen: (itemId: string) => void
}

/** Renders only the rows in view, so that the longest playlist costs as much as a short one. */
export function ItemList({ draft, dispatch, onOpen }: ItemListProps): ReactElement {
  const { content, mediaById, selectedItemId, errorsByItemId } = draft
  const { items } = content
  const selectedIndex = items.findIndex(({ id }) => id === selectedItemId)
  const selectedItem = items[selectedIndex]
  const [isDragging, setIsDragging] = useState(false)
  const scrollRef = useRef<HTMLDivElement>(null)
  const sensors = useSensors(
    useSensor(MouseSensor, MOUSE_OPTIONS),
    useSensor(TouchSensor, TOUCH_OPTIONS),
  )

  // The selected row stays mounted out of view, because it holds the focus or is being dragged.
  const rangeExtractor = useCallback(
    (range: Range) => {
      const indexes = new Set([...defaultRangeExtractor(range), Math.max(0, selectedIndex)])
      return [...indexes].sort((first, second) => first - second)
    },
    [selectedIndex],
  )
  const virtualizer = useVirtualizer({
    count: items.length,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ROW_HEIGHT_PX,
    overscan: 4,
    rangeExtractor,
  })

  useEffect(() => {
    if (selectedIndex >= 0) virtualizer.scrollToIndex(selectedIndex)
  }, [virtualizer, selectedIndex])

  const moveItem = useCallback(
    (itemId: string, index: number) => dispatch({ type: 'move', itemId, index }),
    [dispatch],
  )

  const navigateToIndex = useCallback(
    (index: number) => {
      flushSync(() => dispatch({ type: 'selectIndex', index }))
      scrollRef.current?.querySelector<HTMLElement>('[aria-current=true]')?.focus()
    },
    [dispatch],
  )

  function finishDrag({ active, over }: DragEndEvent): void {
    setIsDragging(false)
    const index = items.findIndex(({ id }) => id === over?.id)
    if (index >= 0) moveItem(String(active.id), index)
  }

  return (
    <DndContext
      sensors={sensors}
      modifiers={MODIFIERS}
      collisionDetection={closestCenter}
      accessibility={{ announcements: NO_ANNOUNCEMENTS }}
      onDragStart={({ active }) => {
        dispatch({ type: 'select', itemId: String(active.id) })
        setIsDragging(true)
      }}
      onDragEnd={finishDrag}
      onDragCancel={() => setIsDragging(false)}
    >
      <div ref={scrollRef} className={styles.scroller}>
        <SortableContext items={items} strategy={verticalListSortingStrategy}>
          <ol aria-label="Items" style={{ height: items.length * ROW_HEIGHT_PX }}>
            {virtualizer.getVirtualItems().map(({ index }) => {
              const item = items[index]
              if (!item) return null
              return (
                <ItemRow
                  key={item.id}
                  item={item}
                  mediaById={mediaById}
                  index={index}
                  itemCount={items.length}
                  isSelected={index === selectedIndex}
                  hasError={item.id in errorsByItemId}
                  onOpen={onOpen}
                  onMove={moveItem}
                  onNavigate={navigateToIndex}
                />
              )
            })}
          </ol>
        </SortableContext>
      </div>
      <DragOverlay>
        {isDragging && selectedItem && (
          <div className={styles.dragged}>
            <span className={styles.handle}>
              <GripVertical size={16} />
            </span>
            <div className={styles.summary}>
              <ItemSummary item={selectedItem} mediaById={mediaById} />
            </div>
          </div>
        )}
      </DragOverlay>
      <p id={REORDER_HINT_ID} hidden>
        Press the up or down arrow key to move this item. Home and End move it first and last.
      </p>
      <p aria-live="polite" className="visually-hidden">
        {`Item ${selectedIndex + 1} of ${items.length}`}
      </p>
    </DndContext>
  )
}
