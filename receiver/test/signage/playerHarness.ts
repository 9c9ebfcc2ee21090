import { createPlaylistPlayer, type PlaylistPlayer } from '../../src/signage/createPlaylistPlayer'
import type { PlaylistItem } from '../../src/signage/playlistItems'
import { createFakeClock, type FakeClock } from '../fakeClock'
import { createTestPlaylist } from './testPlaylist'

export const DEFAULT_TEMPLATE_ID = 'default'

interface PlayerHarnessOptions {
  /** By item ID. An item that is not listed loads at once. */
  loadResults?: Record<string, 'error' | 'hanging'>
  missingMediaIds?: Set<string>
}

export interface PlayerHarness {
  clock: FakeClock
  player: PlaylistPlayer
  /** Each item that came on screen, with the time in milliseconds. */
  showings: [itemId: string, shownAtMs: number][]
  loadedIds: string[]
  skips: [itemId: string, reason: string][]
  getCurrentKey(): number
}

/** Runs a player with views that load as `options` say. */
export function startPlayerHarness(
  items: PlaylistItem[],
  options: PlayerHarnessOptions = {},
): PlayerHarness {
  const clock = createFakeClock()
  const player = createPlaylistPlayer({
    clock,
    isMediaStored: (mediaId) => !options.missingMediaIds?.has(mediaId),
    onSkip: (item, reason) => harness.skips.push([item.id, reason]),
  })
  const getCurrentKey = (): number => player.store.getState().current.key
  const harness: PlayerHarness = {
    clock,
    player,
    showings: [],
    loadedIds: [],
    skips: [],
    getCurrentKey,
  }

  player.store.subscribe(({ current, next }, previousState) => {
    if (current !== previousState.current) {
      harness.showings.push([current.item?.id ?? DEFAULT_TEMPLATE_ID, clock.getMonotonicMs()])
    }
    if (!next?.item || next === previousState.next) return
    harness.loadedIds.push(next.item.id)
    const loadResult = options.loadResults?.[next.item.id]
    void Promise.resolve().then(() => {
      if (loadResult === 'error') player.handleError(next.key, 'Load error')
      else if (!loadResult) player.handleReady(next.key)
    })
  })
  player.setPlaylist(createTestPlaylist(items))
  player.setPaused(false)
  return harness
}
