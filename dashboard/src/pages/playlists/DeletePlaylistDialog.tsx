import { Monitor } from 'lucide-react'
import type { ReactElement } from 'react'
import { useNavigate } from 'react-router'
import { toast } from 'sonner'
import { ConfirmDialog, SecondaryText } from '../../components'
import { formatCount, formatNumber } from '../../formatting'
import mediaStyles from '../media/Media.module.css'
import { deletePlaylist, useDisplayAssignments, type Playlist } from './playlistApi'

const MAX_LISTED_DISPLAY_COUNT = 4

interface DeletePlaylistDialogProps {
  playlist: Playlist
  onClose: () => void
}

export function DeletePlaylistDialog({
  playlist: { id, name, displayCount: loadedDisplayCount },
  onClose,
}: DeletePlaylistDialogProps): ReactElement {
  const navigate = useNavigate()
  const displays = useDisplayAssignments().data?.filter(({ playlistId }) => playlistId === id)
  const displayCount = displays?.length ?? loadedDisplayCount
  const omittedCount = displayCount - MAX_LISTED_DISPLAY_COUNT

  async function confirmDeletion(): Promise<void> {
    await deletePlaylist(id, { force: displayCount > 0 })
    toast.success(`Deleted “${name}”`)
    await navigate('/playlists', { replace: true, state: { isSaved: true } })
  }

  return (
    <ConfirmDialog
      title={`Delete “${name}”?`}
      description={
        displayCount > 0
          ? `It’s playing on ${formatCount(displayCount, 'display')}, which will show the room name and the time instead. Its files stay in Media.`
          : 'No display plays it. Its files stay in Media. This can’t be undone.'
      }
      confirmLabel="Delete playlist"
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {displays && displayCount > 0 && (
        <ul className={mediaStyles.usage}>
          {displays.slice(0, MAX_LISTED_DISPLAY_COUNT).map((display) => (
            <li key={display.id}>
              <Monitor size={16} />
              <span>
                {display.name}
                {display.location && <SecondaryText> · {display.location}</SecondaryText>}
              </span>
            </li>
          ))}
          {omittedCount > 0 && <li>and {formatNumber(omittedCount)} more</li>}
        </ul>
      )}
    </ConfirmDialog>
  )
}
