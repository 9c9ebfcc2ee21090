import type { Playlist, PlaylistItem } from './playlistItems'

/** Walks a playlist in order, and knows when a search for a playable item has tried them all. */
export interface PlaylistCursor {
  /** The item to try next, or null once every item has been tried since the last `rewind`. */
  getCandidate(): PlaylistItem | null
  skipCandidate(): void
  /** Records that the candidate is now playing, and starts a new search after it. */
  acceptCandidate(): void
  /** Starts the search again after the item that played last. */
  rewind(): void
  /** Continues after the item that played last, or where it was if it has been deleted. */
  setPlaylist(playlist: Playlist | null): void
}

export function createPlaylistCursor(): PlaylistCursor {
  let playlistId: string | undefined
  let items: PlaylistItem[] = []
  let playedIndex = -1
  let skippedCount = 0

  const getCandidateIndex = (): number => (playedIndex + 1 + skippedCount) % items.length

  return {
    getCandidate: () => (skippedCount < items.length ? (items[getCandidateIndex()] ?? null) : null),
    skipCandidate() {
      skippedCount += 1
    },
    acceptCandidate() {
      playedIndex = getCandidateIndex()
      skippedCount = 0
    },
    rewind() {
      skippedCount = 0
    },
    setPlaylist(playlist) {
      const earlierItems = playlist?.id === playlistId ? items.slice(0, playedIndex + 1) : []
      items = [...(playlist?.items ?? [])].sort((left, right) => left.order - right.order)
      const indexById = new Map(items.map((item, index) => [item.id, index]))
      const anchorItem = earlierItems.reverse().find((item) => indexById.has(item.id))
      playlistId = playlist?.id
      playedIndex = anchorItem ? (indexById.get(anchorItem.id) ?? -1) : -1
      skippedCount = 0
    },
  }
}
