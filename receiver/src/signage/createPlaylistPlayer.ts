import { createStore } from 'zustand/vanilla'
import type { Timers } from '../platform/deviceClock'
import type { ReadonlyStore } from '../root/featureContext'
import { createPausableTimers } from './pausableTimers'
import {
  DOWNLOAD_GRACE_MS,
  FADE_DURATION_MS,
  INITIAL_PLAYBACK_STATE,
  LOAD_TIMEOUT_MS,
  PRELOAD_LEAD_MS,
  RETRY_DELAY_MS,
  STALL_TIMEOUT_MS,
  type PlaybackState,
  type Slot,
  type SlotEvents,
} from './playbackState'
import { createPlaylistCursor } from './playlistCursor'
import { getItemMediaId, isItemSupported, type Playlist, type PlaylistItem } from './playlistItems'

/** A running `duration` or `preload` timer means that the boundary, or its lead, is still ahead. */
type TimerName = 'duration' | 'preload' | 'stall' | 'load' | 'fade' | 'downloadGrace'

export interface PlaylistPlayer extends SlotEvents {
  store: ReadonlyStore<PlaybackState>
  /** Takes effect at the next item boundary. */
  setPlaylist(playlist: Playlist | null): void
  setPaused(isPaused: boolean): void
  handleMediaChange(): void
  /** Pauses, forgets the playlist and returns to the default template. */
  reset(): void
}

interface PlaylistPlayerOptions {
  clock: Timers
  isMediaStored(mediaId: string): boolean
  onSkip(item: PlaylistItem, reason: string): void
}

export function createPlaylistPlayer({
  clock,
  isMediaStored,
  onSkip,
}: PlaylistPlayerOptions): PlaylistPlayer {
  const store = createStore<PlaybackState>(() => INITIAL_PLAYBACK_STATE)
  const timers = createPausableTimers<TimerName>(clock)
  const cursor = createPlaylistCursor()
  /** An item that loads and then fails would otherwise flash on and off without a pause. */
  const retryTimesMs = new Map<string, number>()
  let lastSlotKey = INITIAL_PLAYBACK_STATE.current.key
  let videoPositionMs = 0
  let isVideoEndDistant = true

  function createSlot(item: PlaylistItem | null): Slot {
    lastSlotKey += 1
    return { key: lastSlotKey, item }
  }

  function startDurationTimers(durationMs: number): void {
    timers.start('duration', durationMs, updatePlayback)
    timers.start('preload', durationMs - PRELOAD_LEAD_MS, updatePlayback)
  }

  function startStallTimer(slotKey: number): void {
    timers.start('stall', STALL_TIMEOUT_MS, () => handleError(slotKey, 'The video stalled'))
  }

  function endCurrentItem(): void {
    timers.cancel('duration', 'preload', 'stall')
  }

  function skipCandidate(item: PlaylistItem, reason: string): void {
    cursor.skipCandidate()
    onSkip(item, reason)
  }

  function discardNextSlot(): void {
    timers.cancel('load')
    cursor.rewind()
    store.setState({ next: null })
  }

  function prepareNextSlot(): void {
    for (let item = cursor.getCandidate(); item; item = cursor.getCandidate()) {
      const mediaId = getItemMediaId(item)
      if ((retryTimesMs.get(item.id) ?? 0) > clock.getMonotonicMs()) {
        cursor.skipCandidate()
      } else if (!isItemSupported(item)) {
        skipCandidate(item, 'This item needs a newer version of the app')
      } else if (mediaId && !isMediaStored(mediaId)) {
        if (timers.has('downloadGrace')) return
        skipCandidate(item, 'The file has not been downloaded yet')
      } else {
        const next = createSlot(item)
        const reason = `The ${item.kind} did not load within ${LOAD_TIMEOUT_MS / 1000} seconds`
        timers.start('load', LOAD_TIMEOUT_MS, () => handleError(next.key, reason))
        store.setState({ next })
        return
      }
    }
    if (store.getState().current.item) store.setState({ next: createSlot(null) })
    else scheduleRetry()
  }

  function scheduleRetry(): void {
    cursor.rewind()
    if (!cursor.getCandidate()) return
    timers.start('preload', RETRY_DELAY_MS, updatePlayback)
  }

  function showNextSlot(next: Slot, outgoing: Slot | null): void {
    const { item } = next
    if (item) cursor.acceptCandidate()
    if (!item) {
      scheduleRetry()
    } else if (item.kind === 'video') {
      videoPositionMs = 0
      isVideoEndDistant = true
      startStallTimer(next.key)
    } else {
      startDurationTimers(item.durationSec * 1000)
    }
    timers.start('fade', FADE_DURATION_MS, () => {
      store.setState({ outgoing: null })
      updatePlayback()
    })
    store.setState({ next: null, current: next, outgoing })
  }

  /** Takes whichever step is due. The current slot stays up until its successor is ready. */
  function updatePlayback(): void {
    const { current, isPaused } = store.getState()
    // Loading waits for the fade, which keeps the fade smooth and at most two videos open.
    if (isPaused || timers.has('fade') || timers.has('preload')) return
    const isVideoRunning = timers.has('stall')
    if (!store.getState().next && !(isVideoRunning && isVideoEndDistant)) prepareNextSlot()

    const { next } = store.getState()
    if (next && !timers.has('load') && !timers.has('duration') && !isVideoRunning)
      showNextSlot(next, current)
  }

  function handleError(slotKey: number, reason: string): void {
    const { current, next } = store.getState()
    if (next?.item && slotKey === next.key) {
      timers.cancel('load')
      store.setState({ next: null })
      skipCandidate(next.item, reason)
    } else if (current.item && slotKey === current.key) {
      retryTimesMs.set(current.item.id, clock.getMonotonicMs() + RETRY_DELAY_MS)
      // A failed view may be blank, so it is cut and not faded.
      endCurrentItem()
      if (next && !timers.has('load')) showNextSlot(next, null)
      else store.setState({ current: createSlot(null) })
      onSkip(current.item, reason)
    }
    updatePlayback()
  }

  /** Searches again from the current item. The default template has no boundary to wait for. */
  function restartSearch(): void {
    discardNextSlot()
    if (!store.getState().current.item) endCurrentItem()
    updatePlayback()
  }

  return {
    store,
    handleError,
    handleReady(slotKey) {
      if (slotKey !== store.getState().next?.key) return
      timers.cancel('load')
      updatePlayback()
    },
    handleProgress(slotKey, positionMs, durationMs) {
      if (slotKey !== store.getState().current.key || !timers.has('stall')) return
      if (positionMs <= videoPositionMs) return
      videoPositionMs = positionMs
      isVideoEndDistant = durationMs - positionMs > PRELOAD_LEAD_MS
      startStallTimer(slotKey)
      updatePlayback()
    },
    handleEnd(slotKey) {
      if (slotKey !== store.getState().current.key) return
      endCurrentItem()
      updatePlayback()
    },
    setPlaylist(playlist) {
      cursor.setPlaylist(playlist)
      retryTimesMs.clear()
      timers.start('downloadGrace', DOWNLOAD_GRACE_MS, updatePlayback)
      restartSearch()
    },
    setPaused(isPaused) {
      if (isPaused === store.getState().isPaused) return
      timers.setPaused(isPaused)
      store.setState({ isPaused })
      // A preloaded video or website would hold a decoder and memory that mirroring needs.
      if (isPaused) discardNextSlot()
      updatePlayback()
    },
    handleMediaChange() {
      if (!store.getState().next?.item) restartSearch()
    },
    reset() {
      timers.setPaused(true)
      timers.cancel('duration', 'preload', 'stall', 'load', 'fade', 'downloadGrace')
      cursor.setPlaylist(null)
      store.setState({ ...INITIAL_PLAYBACK_STATE, current: createSlot(null) })
    },
  }
}
