import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useMemo, useReducer, type Dispatch } from 'react'
import { toast } from 'sonner'
import { getFieldIssues, type FieldIssue } from '../../../api/errors'
import { updatePlaylist, type Playlist, type PlaylistContent } from '../playlistApi'
import { createDraft, hasUnsavedChanges, reduceDraft, type Draft, type DraftAction } from './draft'

export interface PlaylistDraft {
  draft: Draft
  dispatch: Dispatch<DraftAction>
  isDirty: boolean
  saveMutation: UseMutationResult<Playlist, Error, { content: PlaylistContent; revision: number }>
}

export function getItemIssues(error: unknown): FieldIssue[] {
  return getFieldIssues(error).filter(({ path }) => path.startsWith('items.'))
}

/** Holds the unsaved edits of `playlist`, and follows the server while there are none. */
export function usePlaylistDraft(playlist: Playlist): PlaylistDraft {
  const [draft, dispatch] = useReducer(reduceDraft, playlist, createDraft)
  const isDirty = useMemo(() => hasUnsavedChanges(draft), [draft])

  const saveMutation: PlaylistDraft['saveMutation'] = useMutation({
    mutationFn: ({ content, revision }) => updatePlaylist(playlist.id, { ...content, revision }),
    onSuccess(savedPlaylist, { content }) {
      dispatch({ type: 'markSaved', playlist: savedPlaylist, submittedContent: content })
      toast.success('Playlist saved')
    },
    onError(error, { content }) {
      dispatch({ type: 'markInvalid', issues: getItemIssues(error), submittedContent: content })
    },
  })

  if (playlist.revision > draft.revision && !isDirty) dispatch({ type: 'reset', playlist })
  return { draft, dispatch, isDirty, saveMutation }
}
