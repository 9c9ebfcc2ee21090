import clsx from 'clsx'
import { Check, ImageUp, SearchX, Upload } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import type { Schemas } from '../../api'
import {
  Button,
  Dialog,
  DialogActions,
  EmptyState,
  Pagination,
  QueryBoundary,
  Row,
  SearchInput,
  Stack,
} from '../../components'
import { formatCount } from '../../formatting'
import styles from './Media.module.css'
import { MEDIA_PAGE_SIZE, useMediaPage, type MediaAsset } from './mediaApi'
import { MediaTile } from './MediaTile'
import tileStyles from './Tile.module.css'
import { DropArea } from './upload/DropArea'
import { UploadList } from './upload/UploadList'

interface MediaLibraryDialogProps {
  title: string
  kind?: MediaAsset['kind']
  /** With 1, a new selection replaces the previous one. */
  maxCount: number
  /** Receives the files in the order in which they were selected. */
  onChoose: (assets: MediaAsset[]) => void
  onClose: () => void
}

/** Chooses files from the library. A file that is uploaded here becomes selected. */
export function MediaLibraryDialog({
  title,
  kind,
  maxCount,
  onChoose,
  onClose,
}: MediaLibraryDialogProps): ReactElement {
  const [{ search, page }, setView] = useState({ search: '', page: 1 })
  const [selection, setSelection] = useState<MediaAsset[]>([])
  const query = useMediaPage({ search, kind, page })
  const isSingle = maxCount === 1

  function selectAsset(asset: MediaAsset): void {
    if (kind && asset.kind !== kind) return
    setSelection((assets) => (isSingle ? [asset] : [...assets, asset].slice(0, maxCount)))
  }

  function renderEntries({ items, totalCount }: Schemas['MediaPage']): ReactElement {
    if (totalCount === 0) {
      return search ? (
        <EmptyState icon={SearchX} title="No files match" description="Try another name." />
      ) : (
        <EmptyState
          icon={ImageUp}
          title={`No ${kind ?? 'file'}s yet`}
          description="Drop files here, or choose Upload."
        />
      )
    }
    return (
      <>
        <ul aria-label="Files" className={clsx(tileStyles.grid, styles.choices)}>
          {items.map((entry) => {
            const index = selection.findIndex(({ id }) => id === entry.id)
            return (
              <MediaTile
                key={entry.id}
                entry={entry}
                isSelected={index >= 0}
                selectionMark={isSingle ? <Check size={14} /> : index + 1}
                onClick={() =>
                  index >= 0
                    ? setSelection(selection.filter(({ id }) => id !== entry.id))
                    : selectAsset(entry)
                }
              />
            )
          })}
        </ul>
        <Pagination
          page={page}
          pageSize={MEDIA_PAGE_SIZE}
          totalCount={totalCount}
          onPageChange={(nextPage) => setView({ search, page: nextPage })}
        />
      </>
    )
  }

  function confirmSelection(): void {
    onChoose(selection)
    onClose()
  }

  const addLabel = selection.length > 0 ? `Add ${formatCount(selection.length, 'file')}` : 'Add'
  return (
    <Dialog title={title} size="large" onClose={onClose}>
      <DropArea onUploaded={selectAsset}>
        {(openFileChooser) => (
          <Stack>
            <Row className={styles.libraryToolbar}>
              <SearchInput
                label="Search by file name"
                value={search}
                onChange={(text) => setView({ search: text, page: 1 })}
              />
              <Button icon={Upload} onClick={openFileChooser}>
                Upload
              </Button>
            </Row>
            <Stack className={styles.libraryBody}>
              <UploadList />
              <QueryBoundary query={query}>{renderEntries}</QueryBoundary>
            </Stack>
          </Stack>
        )}
      </DropArea>
      <DialogActions>
        <Button onClick={onClose}>Cancel</Button>
        <Button variant="primary" disabled={selection.length === 0} onClick={confirmSelection}>
          {isSingle ? 'Choose' : addLabel}
        </Button>
      </DialogActions>
    </Dialog>
  )
}
