import { arrayMove } from '@dnd-kit/sortable'
import type { FieldIssue } from '../../../api/errors'
import type { MediaAsset } from '../../media/mediaApi'
import { LIMITS } from '../limits'
import {
  indexMedia,
  type Item,
  type MediaById,
  type Playlist,
  type PlaylistContent,
} from '../playlistApi'

/** Messages by the dotted path of a field within one item, such as `templateFields.url`. */
export type ItemErrors = Readonly<Record<string, string>>

export interface Draft {
  /** The server's revision that the draft is based on, and its content. */
  revision: number
  savedContent: PlaylistContent
  content: PlaylistContent
  mediaById: MediaById
  selectedItemId: string | undefined
  errorsByItemId: Readonly<Record<string, ItemErrors>>
}

export type DraftAction =
  | { type: 'rename'; name: string }
  | { type: 'select'; itemId: string }
  | { type: 'selectIndex'; index: number }
  | { type: 'insert'; items: Item[]; index?: number; media?: MediaAsset[] }
  | { type: 'update'; item: Item; media?: MediaAsset[] }
  | { type: 'move'; itemId: string; index: number }
  | { type: 'remove'; itemId: string }
  | { type: 'reset'; playlist: Playlist }
  | { type: 'markSaved'; playlist: Playlist; submittedContent: PlaylistContent }
  | {
      type: 'markInvalid'
      issues: FieldIssue[]
      submittedContent: PlaylistContent
    }

export function createDraft({ name, items, media, revision }: Playlist): Draft {
  const content = { name, items: items.map(({ order, ...item }) => item) }
  return {
    revision,
    savedContent: content,
    content,
    mediaById: indexMedia(media),
    selectedItemId: items[0]?.id,
    errorsByItemId: {},
  }
}

export function hasUnsavedChanges({ content, savedContent }: Draft): boolean {
  return content !== savedContent && JSON.stringify(content) !== JSON.stringify(savedContent)
}

function clampIndex(index: number, items: readonly Item[]): number {
  return Math.max(0, Math.min(index, items.length - 1))
}

function setItems(draft: Draft, items: Item[], media: MediaAsset[] = []): Draft {
  const mediaById =
    media.length > 0 ? indexMedia([...draft.mediaById.values(), ...media]) : draft.mediaById
  return { ...draft, content: { ...draft.content, items }, mediaById }
}

function clearErrors(draft: Draft, itemId: string): Draft {
  const { [itemId]: clearedErrors, ...errorsByItemId } = draft.errorsByItemId
  return { ...draft, errorsByItemId }
}

function resetDraft(draft: Draft, playlist: Playlist): Draft {
  const { selectedItemId } = draft
  const isSelectionKept = playlist.items.some(({ id }) => id === selectedItemId)
  const nextDraft = createDraft(playlist)
  // The files of removed items stay known, because the removal can still be undone.
  const mediaById = indexMedia([...draft.mediaById.values(), ...playlist.media])
  return { ...nextDraft, mediaById, ...(isSelectionKept && { selectedItemId }) }
}

function markInvalid(draft: Draft, action: DraftAction & { type: 'markInvalid' }): Draft {
  const errorsByItemId: Record<string, ItemErrors> = {}
  for (const { path, message } of action.issues) {
    const [, index, fieldPath] = /^items\.(\d+)\.(.+)$/.exec(path) ?? []
    const itemId = action.submittedContent.items[Number(index)]?.id
    if (!itemId || !fieldPath || !draft.content.items.some(({ id }) => id === itemId)) continue
    errorsByItemId[itemId] = { ...errorsByItemId[itemId], [fieldPath]: message }
  }
  const firstInvalidItem = draft.content.items.find(({ id }) => id in errorsByItemId)
  return { ...draft, errorsByItemId, selectedItemId: firstInvalidItem?.id ?? draft.selectedItemId }
}

export function reduceDraft(draft: Draft, action: DraftAction): Draft {
  const { items } = draft.content
  switch (action.type) {
    case 'rename':
      return { ...draft, content: { ...draft.content, name: action.name } }
    case 'select':
      return { ...draft, selectedItemId: action.itemId }
    case 'selectIndex':
      return { ...draft, selectedItemId: items[clampIndex(action.index, items)]?.id }
    case 'insert': {
      const newItems = action.items
        .filter((item) => !items.some(({ id }) => id === item.id))
        .slice(0, LIMITS.PlaylistInput.items - items.length)
      const nextItems = items.toSpliced(action.index ?? items.length, 0, ...newItems)
      const selectedItemId = newItems[0]?.id ?? draft.selectedItemId
      return { ...setItems(draft, nextItems, action.media), selectedItemId }
    }
    case 'update': {
      const nextItems = items.map((item) => (item.id === action.item.id ? action.item : item))
      return clearErrors(setItems(draft, nextItems, action.media), action.item.id)
    }
    case 'move': {
      const fromIndex = items.findIndex(({ id }) => id === action.itemId)
      if (fromIndex < 0) return draft
      const nextItems = arrayMove(items, fromIndex, clampIndex(action.index, items))
      return { ...setItems(draft, nextItems), selectedItemId: action.itemId }
    }
    case 'remove': {
      const index = items.findIndex(({ id }) => id === action.itemId)
      if (index < 0) return draft
      const nextItems = items.toSpliced(index, 1)
      const selectedItemId = (nextItems[index] ?? nextItems.at(-1))?.id
      return { ...clearErrors(setItems(draft, nextItems), action.itemId), selectedItemId }
    }
    case 'reset':
      return resetDraft(draft, action.playlist)
    case 'markSaved': {
      const savedDraft = resetDraft(draft, action.playlist)
      if (draft.content === action.submittedContent) return savedDraft
      // Edits made during the request stay, as unsaved changes to the new revision.
      return { ...savedDraft, content: draft.content, selectedItemId: draft.selectedItemId }
    }
    case 'markInvalid':
      return markInvalid(draft, action)
  }
}
