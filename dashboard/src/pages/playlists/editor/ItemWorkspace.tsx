import {
  useCallback,
  useRef,
  useState,
  useSyncExternalStore,
  type Dispatch,
  type ReactElement,
} from 'react'
import { Button, Card, Dialog, DialogActions, SecondaryText } from '../../../components'
import type { MediaAsset } from '../../media/mediaApi'
import { MediaLibraryDialog } from '../../media/MediaLibraryDialog'
import { createMediaItem, createTemplateItem, createWebsiteItem } from '../items'
import { LIMITS } from '../limits'
import type { Item } from '../playlistApi'
import { TemplateGalleryDialog } from '../templates/TemplateGalleryDialog'
import { AddItemButtons, type ItemSource } from './AddItemButtons'
import type { Draft, DraftAction } from './draft'
import styles from './Editor.module.css'
import { ItemInspector } from './ItemInspector'
import { ItemList } from './ItemList'

// Editor.module.css has the same breakpoint.
const NARROW_SCREEN_QUERY = '(max-width: 800px)'

function subscribeToScreenWidth(listener: () => void): () => void {
  const mediaQuery = matchMedia(NARROW_SCREEN_QUERY)
  mediaQuery.addEventListener('change', listener)
  return () => mediaQuery.removeEventListener('change', listener)
}

interface ItemWorkspaceProps {
  draft: Draft
  dispatch: Dispatch<DraftAction>
}

/** The list beside the selected item. On a narrow screen, the item opens in a dialog instead. */
export function ItemWorkspace({ draft, dispatch }: ItemWorkspaceProps): ReactElement {
  const isNarrow = useSyncExternalStore(
    subscribeToScreenWidth,
    () => matchMedia(NARROW_SCREEN_QUERY).matches,
  )
  const [openedSource, setOpenedSource] = useState<ItemSource>()
  const [isItemOpen, setIsItemOpen] = useState(false)
  const workspaceRef = useRef<HTMLDivElement>(null)
  const { items } = draft.content
  const selectedItem = items.find(({ id }) => id === draft.selectedItemId)
  const remainingCount = LIMITS.PlaylistInput.items - items.length
  const closeSource = () => setOpenedSource(undefined)
  const closeItem = () => setIsItemOpen(false)

  const openItem = useCallback(
    (itemId: string) => {
      dispatch({ type: 'select', itemId })
      setIsItemOpen(isNarrow)
      // Otherwise the first fields of the item would open behind the sticky preview.
      const workspace = workspaceRef.current
      if (!isNarrow && workspace && workspace.getBoundingClientRect().top < 0)
        workspace.scrollIntoView()
    },
    [dispatch, isNarrow],
  )

  function addAndOpenItem(item: Item): void {
    dispatch({ type: 'insert', items: [item] })
    openItem(item.id)
  }

  function addMedia(media: MediaAsset[]): void {
    dispatch({ type: 'insert', items: media.map(createMediaItem), media })
  }

  function startAdding(source: ItemSource): void {
    if (source === 'website') addAndOpenItem(createWebsiteItem())
    else setOpenedSource(source)
  }

  const inspector = selectedItem && (
    <ItemInspector item={selectedItem} draft={draft} dispatch={dispatch} onRemoved={closeItem} />
  )

  return (
    <>
      {items.length === 0 ? (
        <Card className={styles.empty}>
          <h2>Add the first item</h2>
          <SecondaryText>Items play one after another, then start again.</SecondaryText>
          <AddItemButtons isLarge onAdd={startAdding} />
        </Card>
      ) : (
        <div ref={workspaceRef} className={styles.workspace}>
          <Card isFlush className={styles.listCard}>
            <div className={styles.listHeader}>
              {remainingCount > 0 ? (
                <>
                  <h2>Add to the playlist</h2>
                  <AddItemButtons onAdd={startAdding} />
                </>
              ) : (
                <SecondaryText>
                  A playlist holds up to {LIMITS.PlaylistInput.items} items. Remove one to add
                  another.
                </SecondaryText>
              )}
            </div>
            <ItemList draft={draft} dispatch={dispatch} onOpen={openItem} />
          </Card>
          {!isNarrow && <Card isFlush>{inspector}</Card>}
        </div>
      )}
      {isNarrow && isItemOpen && inspector && (
        <Dialog title="Edit item" size="large" onClose={closeItem}>
          <div className={styles.dialogInspector}>{inspector}</div>
          <DialogActions>
            <Button variant="primary" onClick={closeItem}>
              Done
            </Button>
          </DialogActions>
        </Dialog>
      )}
      {openedSource === 'template' && (
        <TemplateGalleryDialog
          onChoose={(templateId) => addAndOpenItem(createTemplateItem(templateId, Date.now()))}
          onClose={closeSource}
        />
      )}
      {openedSource === 'media' && (
        <MediaLibraryDialog
          title="Add images and videos"
          maxCount={remainingCount}
          onChoose={addMedia}
          onClose={closeSource}
        />
      )}
    </>
  )
}
