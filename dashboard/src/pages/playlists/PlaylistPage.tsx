import type { ReactElement } from 'react'
import { useParams } from 'react-router'
import { hasErrorStatus } from '../../api'
import { Card, Page, QueryBoundary } from '../../components'
import { PLAYLISTS_LINK, PlaylistEditor } from './editor/PlaylistEditor'
import { usePlaylist } from './playlistApi'

export function PlaylistPage(): ReactElement {
  const { playlistId = '' } = useParams()
  const query = usePlaylist(playlistId)

  // The editor outlives a deletion by someone else, so that its content can still be saved.
  if (query.data) {
    const isDeleted = hasErrorStatus(query.error, 404)
    return <PlaylistEditor key={playlistId} playlist={query.data} isDeleted={isDeleted} />
  }
  return (
    <Page title="Playlist" backLink={PLAYLISTS_LINK}>
      <Card isFlush>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Card>
    </Page>
  )
}
