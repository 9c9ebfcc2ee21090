import { Copy, Monitor, Pencil, Play, Trash2 } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { useNavigate } from 'react-router'
import { toast } from 'sonner'
import { getErrorMessage, hasErrorStatus } from '../../../api'
import { Button, IconButton, Notice, Page, UnsavedChangesGuard } from '../../../components'
import { formatCount } from '../../../formatting'
import { AssignDisplaysDialog } from '../AssignDisplaysDialog'
import { AssignmentPill } from '../AssignmentPill'
import { DeletePlaylistDialog } from '../DeletePlaylistDialog'
import { formatPlaylistSize, getTotalDurationSec } from '../items'
import { LIMITS } from '../limits'
import { createPlaylist, fetchPlaylist, type Playlist } from '../playlistApi'
import { PlaylistNameDialog } from '../PlaylistNameDialog'
import { PlaybackDialog } from '../preview/PlaybackDialog'
import { ConflictDialog, type ConflictResolution } from './ConflictDialog'
import { ItemWorkspace } from './ItemWorkspace'
import { SaveBar } from './SaveBar'
import { getItemIssues, usePlaylistDraft } from './usePlaylistDraft'

export const PLAYLISTS_LINK = { to: '/playlists', label: 'Playlists' }
const COPY_SUFFIX = ' (copy)'

interface PlaylistEditorProps {
  playlist: Playlist
  /** True once the server no longer has the playlist. */
  isDeleted: boolean
}

type DialogName = 'rename' | 'duplicate' | 'delete' | 'assign' | 'preview'

export function PlaylistEditor({ playlist, isDeleted }: PlaylistEditorProps): ReactElement {
  const { draft, dispatch, isDirty, saveMutation } = usePlaylistDraft(playlist)
  const [openDialog, setOpenDialog] = useState<DialogName>()
  const navigate = useNavigate()
  const { content, revision, mediaById } = draft
  const { name, items } = content
  const { displayCount } = playlist
  const saveError = saveMutation.error
  const copyName = name.slice(0, LIMITS.PlaylistInput.name - COPY_SUFFIX.length) + COPY_SUFFIX
  const closeDialog = () => setOpenDialog(undefined)

  async function saveAsCopy(newName: string): Promise<void> {
    const { id } = await createPlaylist({ name: newName, items }).catch((error: unknown) => {
      const issues = getItemIssues(error)
      dispatch({ type: 'markInvalid', issues, submittedContent: content })
      throw issues.length > 0 ? new Error('Fix the items marked in the list first.') : error
    })
    toast.success(`Saved as “${newName}”`)
    await navigate(`/playlists/${id}`, { state: { isSaved: true } })
  }

  function discardChanges(serverPlaylist: Playlist): void {
    dispatch({ type: 'reset', playlist: serverPlaylist })
    saveMutation.reset()
  }

  async function resolveConflict(resolution: ConflictResolution): Promise<void> {
    if (resolution === 'copy') return saveAsCopy(copyName)
    const latest = await fetchPlaylist(playlist.id)
    if (resolution === 'discard') discardChanges(latest)
    else saveMutation.mutate({ content, revision: latest.revision })
  }

  function getSaveErrorMessage(): string | undefined {
    const invalidCount = Object.keys(draft.errorsByItemId).length
    if (invalidCount > 0) return `Fix ${formatCount(invalidCount, 'item')}, then save again.`
    if (!saveError || getItemIssues(saveError).length > 0) return
    return hasErrorStatus(saveError, 404)
      ? 'This playlist was deleted.'
      : getErrorMessage(saveError)
  }

  return (
    <Page
      title={name}
      backLink={PLAYLISTS_LINK}
      description={formatPlaylistSize(items.length, getTotalDurationSec(items, mediaById))}
      badge={<AssignmentPill displayCount={displayCount} />}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label="Rename playlist"
            variant="secondary"
            onClick={() => setOpenDialog('rename')}
          />
          <IconButton
            icon={Copy}
            label="Duplicate playlist"
            variant="secondary"
            onClick={() => setOpenDialog('duplicate')}
          />
          <IconButton
            icon={Trash2}
            label="Delete playlist"
            variant="dangerOutline"
            onClick={() => setOpenDialog('delete')}
          />
          <Button
            icon={Play}
            disabled={items.length === 0}
            onClick={() => setOpenDialog('preview')}
          >
            Preview
          </Button>
          <Button variant="primary" icon={Monitor} onClick={() => setOpenDialog('assign')}>
            Choose displays
          </Button>
        </>
      }
    >
      <UnsavedChangesGuard isDirty={isDirty} />
      {(isDeleted || hasErrorStatus(saveError, 404)) && (
        <Notice
          tone="warning"
          title="Someone deleted this playlist"
          action={
            <Button onClick={() => setOpenDialog('duplicate')}>Save as a new playlist</Button>
          }
        >
          What you see here is lost when you leave the page.
        </Notice>
      )}
      <ItemWorkspace draft={draft} dispatch={dispatch} />
      {isDirty && (
        <SaveBar
          displayCount={displayCount}
          isSaving={saveMutation.isPending}
          errorMessage={getSaveErrorMessage()}
          onSave={() => saveMutation.mutate({ content, revision })}
          onDiscard={() => discardChanges(playlist)}
        />
      )}

      {hasErrorStatus(saveError, 409) && (
        <ConflictDialog
          message={getErrorMessage(saveError)}
          onResolve={resolveConflict}
          onClose={saveMutation.reset}
        />
      )}
      {openDialog === 'rename' && (
        <PlaylistNameDialog
          title="Rename playlist"
          submitLabel="Done"
          initialName={name}
          onSubmit={(newName) => dispatch({ type: 'rename', name: newName })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'duplicate' && (
        <PlaylistNameDialog
          title="Save as a new playlist"
          submitLabel="Save"
          initialName={copyName}
          onSubmit={saveAsCopy}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <DeletePlaylistDialog playlist={playlist} onClose={closeDialog} />
      )}
      {openDialog === 'assign' && (
        <AssignDisplaysDialog playlist={playlist} onClose={closeDialog} />
      )}
      {openDialog === 'preview' && (
        <PlaybackDialog content={content} mediaById={mediaById} onClose={closeDialog} />
      )}
    </Page>
  )
}
