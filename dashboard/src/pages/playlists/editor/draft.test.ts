import { describe, expect, it } from 'vitest'
import type { Item, Playlist } from '../playlistApi'
import { createDraft, hasUnsavedChanges, reduceDraft, type Draft, type DraftAction } from './draft'

function createItem(id: string, url = 'https://example.edu/'): Item {
  return { id, kind: 'website', durationSec: 10, url }
}

function createPlaylist(items: Item[], revision = 1): Playlist {
  return {
    id: 'playlist',
    name: 'Lobby',
    revision,
    items: items.map((item, order) => ({ ...item, order })),
    media: [],
    itemCount: items.length,
    totalDurationSec: 0,
    displayCount: 0,
    updatedByName: 'Editor',
    updatedAt: '2027-01-11T09:00:00.000Z',
  }
}

const INITIAL_DRAFT = createDraft(createPlaylist(['a', 'b', 'c'].map((id) => createItem(id))))

function applyActions(...actions: DraftAction[]): Draft {
  return actions.reduce(reduceDraft, INITIAL_DRAFT)
}

function listIds(draft: Draft): string {
  return draft.content.items.map(({ id }) => id).join('')
}

describe('a playlist draft', () => {
  it.each([
    [0, 'bac'],
    [-1, 'bac'],
    [Infinity, 'acb'],
  ])('moves an item to index %d, within the list', (index, expected) => {
    expect(listIds(applyActions({ type: 'move', itemId: 'b', index }))).toBe(expected)
  })

  it('has no unsaved changes once an edit is reverted', () => {
    const moved = applyActions({ type: 'move', itemId: 'a', index: 2 })
    expect(hasUnsavedChanges(moved)).toBe(true)
    expect(hasUnsavedChanges(reduceDraft(moved, { type: 'move', itemId: 'a', index: 0 }))).toBe(
      false,
    )
  })

  it.each([
    ['b', 'c'],
    ['c', 'b'],
  ])('after removing %s, selects %s', (itemId, expected) => {
    expect(applyActions({ type: 'remove', itemId }).selectedItemId).toBe(expected)
  })

  it('ignores the undo of a removal that was already discarded', () => {
    expect(listIds(applyActions({ type: 'insert', items: [createItem('b')], index: 0 }))).toBe(
      'abc',
    )
  })

  it('adds no more items than a playlist holds', () => {
    const items = Array.from({ length: 500 }, (_, index) => createItem(String(index)))
    expect(applyActions({ type: 'insert', items }).content.items).toHaveLength(500)
  })

  it('takes the server’s form of what it saved', () => {
    const edited = applyActions({ type: 'update', item: createItem('a', 'example.org') })
    const playlist = createPlaylist([createItem('a', 'https://example.org/')], 2)
    const saved = reduceDraft(edited, {
      type: 'markSaved',
      playlist,
      submittedContent: edited.content,
    })
    expect(saved.content.items).toEqual([createItem('a', 'https://example.org/')])
    expect(hasUnsavedChanges(saved)).toBe(false)
  })

  it('keeps an edit made during a save, based on the new revision', () => {
    const saved = applyActions(
      { type: 'rename', name: 'Typed meanwhile' },
      {
        type: 'markSaved',
        playlist: createPlaylist([], 2),
        submittedContent: INITIAL_DRAFT.content,
      },
    )
    expect(saved).toMatchObject({ revision: 2, content: { name: 'Typed meanwhile' } })
    expect(hasUnsavedChanges(saved)).toBe(true)
  })

  describe('that the server refused', () => {
    const refusal: DraftAction = {
      type: 'markInvalid',
      issues: [{ path: 'items.2.url', message: 'Enter a web address.' }],
      submittedContent: INITIAL_DRAFT.content,
    }

    it('selects the invalid item, even if it was moved during the request', () => {
      const draft = applyActions(
        { type: 'move', itemId: 'c', index: 0 },
        { type: 'select', itemId: 'b' },
        refusal,
      )
      expect(draft.selectedItemId).toBe('c')
      expect(draft.errorsByItemId).toEqual({ c: { url: 'Enter a web address.' } })
    })

    it('reports no error for an item that was removed during the request', () => {
      expect(applyActions({ type: 'remove', itemId: 'c' }, refusal).errorsByItemId).toEqual({})
    })

    it('clears the errors of an item when it is edited', () => {
      const draft = applyActions(refusal, { type: 'update', item: createItem('c') })
      expect(draft.errorsByItemId).toEqual({})
    })
  })
})
