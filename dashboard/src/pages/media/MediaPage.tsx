import clsx from 'clsx'
import { ImageUp, SearchX, Upload } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import type { Schemas } from '../../api'
import {
  Button,
  Card,
  EmptyState,
  Options,
  Page,
  Pagination,
  QueryBoundary,
  SearchInput,
  Select,
  Toolbar,
} from '../../components'
import { useListParams } from '../../hooks/useListParams'
import styles from './Media.module.css'
import { MEDIA_PAGE_SIZE, useMediaPage, type MediaEntry } from './mediaApi'
import { MediaDetailsDialog } from './MediaDetailsDialog'
import { formatFileSize } from './mediaFormatting'
import { MediaTile } from './MediaTile'
import tileStyles from './Tile.module.css'
import { DropArea } from './upload/DropArea'
import uploadStyles from './upload/Upload.module.css'
import { UploadList } from './upload/UploadList'

const FILTERS = {
  kind: { label: 'Type', options: { '': 'All types', image: 'Images', video: 'Videos' } },
  usage: { label: 'Use', options: { '': 'Used or not', used: 'In use', unused: 'Not used' } },
  sort: { label: 'Order', options: { '': 'Newest first', name: 'By name', largest: 'By size' } },
}

type FilterName = keyof typeof FILTERS
type FilterValue<Name extends FilterName> = Exclude<keyof (typeof FILTERS)[Name]['options'], ''>

/** Ignores a value that the filter does not offer, as in an edited URL. */
function readFilter<Name extends FilterName>(
  searchParams: URLSearchParams,
  name: Name,
): FilterValue<Name> | undefined {
  const value = searchParams.get(name)
  return value && Object.hasOwn(FILTERS[name].options, value)
    ? (value as FilterValue<Name>)
    : undefined
}

function StorageMeter({ usedBytes, quotaBytes }: Schemas['MediaPage']['storage']): ReactElement {
  return (
    <label className={styles.storage}>
      {formatFileSize(usedBytes)} of {formatFileSize(quotaBytes)} used
      <progress className={uploadStyles.bar} max={quotaBytes} value={usedBytes} />
    </label>
  )
}

export function MediaPage(): ReactElement {
  const { searchParams, page, setPage, updateParams } = useListParams()
  const [openedEntry, setOpenedEntry] = useState<MediaEntry>()
  const filters = {
    search: searchParams.get('search') ?? '',
    kind: readFilter(searchParams, 'kind'),
    usage: readFilter(searchParams, 'usage'),
    sort: readFilter(searchParams, 'sort'),
  }
  const query = useMediaPage({ ...filters, page })
  const isLibraryEmpty = query.data?.storage.usedBytes === 0

  const toolbar = (
    <Toolbar>
      <SearchInput
        label="Search by file name"
        value={filters.search}
        onChange={(search) => updateParams({ search })}
      />
      {Object.entries(FILTERS).map(([name, { label, options }]) => (
        <Select
          key={name}
          aria-label={label}
          value={filters[name as FilterName] ?? ''}
          onChange={(event) => updateParams({ [name]: event.target.value })}
        >
          <Options labels={options} />
        </Select>
      ))}
      {query.data && <StorageMeter {...query.data.storage} />}
    </Toolbar>
  )

  function renderEntries({ items, totalCount }: Schemas['MediaPage']): ReactElement {
    if (totalCount === 0) {
      const clearFilters = () => updateParams({ search: '', kind: '', usage: '' })
      return (
        <EmptyState
          icon={SearchX}
          title="No files match"
          description="Try another name, or clear the filters."
          action={<Button onClick={clearFilters}>Clear filters</Button>}
        />
      )
    }
    return (
      <>
        <ul aria-label="Files" className={clsx(tileStyles.grid, tileStyles.inset)}>
          {items.map((entry) => (
            <MediaTile key={entry.id} entry={entry} onClick={() => setOpenedEntry(entry)} />
          ))}
        </ul>
        <Pagination
          page={page}
          pageSize={MEDIA_PAGE_SIZE}
          totalCount={totalCount}
          onPageChange={setPage}
        />
      </>
    )
  }

  return (
    <DropArea className={styles.page}>
      {(openFileChooser) => (
        <Page
          title="Media"
          description={
            <>
              Images and videos for your playlists.{' '}
              <span className={styles.dropHint}>Drop files here to upload them.</span>
            </>
          }
          actions={
            <Button variant="primary" icon={Upload} onClick={openFileChooser}>
              Upload
            </Button>
          }
        >
          <UploadList />
          <Card isFlush>
            {isLibraryEmpty ? (
              <EmptyState
                icon={ImageUp}
                title="Drop images and videos here"
                description="JPEG, PNG, HEIC, WebP, GIF, MP4, MOV and WebM files work, up to 2 GB each. Photos are turned upright and sized for the screen."
                action={<Button onClick={openFileChooser}>Choose files</Button>}
              />
            ) : (
              <>
                {toolbar}
                <QueryBoundary query={query}>{renderEntries}</QueryBoundary>
              </>
            )}
          </Card>
          {openedEntry && (
            <MediaDetailsDialog
              entry={query.data?.items.find(({ id }) => id === openedEntry.id) ?? openedEntry}
              onClose={() => setOpenedEntry(undefined)}
            />
          )}
        </Page>
      )}
    </DropArea>
  )
}
