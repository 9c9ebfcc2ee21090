import { ListVideo, Plus, SearchX } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { Link, useNavigate } from 'react-router'
import {
  Button,
  Card,
  EmptyState,
  Page,
  Pagination,
  QueryBoundary,
  RelativeTime,
  SearchInput,
  SecondaryText,
} from '../../components'
import { useListParams } from '../../hooks/useListParams'
import { AssignmentPill } from './AssignmentPill'
import { formatPlaylistSize } from './items'
import { matchesSearch } from './matchesSearch'
import {
  createPlaylist,
  indexMedia,
  usePlaylistList,
  type MediaById,
  type PlaylistList,
  type PlaylistSummary,
} from './playlistApi'
import { PlaylistNameDialog } from './PlaylistNameDialog'
import styles from './Playlists.module.css'
import { BlankPreview, ItemThumbnail } from './preview/ItemPreview'

const PAGE_SIZE = 24

function PlaylistCard({
  playlist,
  mediaById,
}: {
  playlist: PlaylistSummary
  mediaById: MediaById
}): ReactElement {
  const { id, name, firstItem, itemCount, totalDurationSec, displayCount, updatedAt } = playlist
  return (
    <li className={styles.card}>
      {firstItem ? (
        <ItemThumbnail item={firstItem} mediaById={mediaById} />
      ) : (
        <BlankPreview icon={ListVideo} />
      )}
      <div className={styles.cardBody}>
        <h2>
          <Link to={`/playlists/${id}`}>{name}</Link>
        </h2>
        <SecondaryText>{formatPlaylistSize(itemCount, totalDurationSec)}</SecondaryText>
        <div className={styles.cardFooter}>
          <AssignmentPill displayCount={displayCount} />
          <RelativeTime timestamp={updatedAt} />
        </div>
      </div>
    </li>
  )
}

function PlaylistGrid({ playlists, media }: PlaylistList): ReactElement {
  const { searchParams, page, setPage, updateParams } = useListParams()
  const search = searchParams.get('search') ?? ''
  const matches = playlists.filter(({ name }) => matchesSearch(name, search))
  const mediaById = indexMedia(media)
  return (
    <>
      <div className={styles.toolbar}>
        <SearchInput
          label="Search playlists"
          value={search}
          onChange={(text) => updateParams({ search: text })}
        />
      </div>
      {matches.length === 0 ? (
        <Card>
          <EmptyState icon={SearchX} title="No playlists match" description="Try another name." />
        </Card>
      ) : (
        <ul aria-label="Playlists" className={styles.grid}>
          {matches.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((playlist) => (
            <PlaylistCard key={playlist.id} playlist={playlist} mediaById={mediaById} />
          ))}
        </ul>
      )}
      <Pagination
        page={page}
        pageSize={PAGE_SIZE}
        totalCount={matches.length}
        onPageChange={setPage}
      />
    </>
  )
}

export function PlaylistsPage(): ReactElement {
  const query = usePlaylistList()
  const navigate = useNavigate()
  const [isCreating, setIsCreating] = useState(false)
  const startCreating = () => setIsCreating(true)

  async function createEmptyPlaylist(name: string): Promise<void> {
    const { id } = await createPlaylist({ name, items: [] })
    await navigate(`/playlists/${id}`)
  }

  return (
    <Page
      title="Playlists"
      description="What your displays show while nobody is presenting."
      actions={
        <Button variant="primary" icon={Plus} onClick={startCreating}>
          New playlist
        </Button>
      }
    >
      {query.data?.playlists.length ? (
        <PlaylistGrid {...query.data} />
      ) : (
        <Card isFlush>
          <QueryBoundary query={query}>
            {() => (
              <EmptyState
                icon={ListVideo}
                title="No playlists yet"
                description="A playlist loops through templates, images, videos and websites. Without one, a display shows its name and the time."
                action={<Button onClick={startCreating}>Make your first playlist</Button>}
              />
            )}
          </QueryBoundary>
        </Card>
      )}
      {isCreating && (
        <PlaylistNameDialog
          title="New playlist"
          submitLabel="Create"
          onSubmit={createEmptyPlaylist}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Page>
  )
}
