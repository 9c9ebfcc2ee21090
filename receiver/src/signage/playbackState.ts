import type { PlaylistItem } from './playlistItems'

export const FADE_DURATION_MS = 500
export const LOAD_TIMEOUT_MS = 15_000
/** Early enough for a website to time out before it is due, late enough for it to be current. */
export const PRELOAD_LEAD_MS = LOAD_TIMEOUT_MS + 1000
export const STALL_TIMEOUT_MS = 10_000
/** How long the default template shows before a playlist with nothing playable is tried again. */
export const RETRY_DELAY_MS = 30_000
/** After a playlist changes, its files get this long to arrive before their items are skipped. */
export const DOWNLOAD_GRACE_MS = 3000

/** One showing of an item. Each gets a new `key`, and so a new native view. */
export interface Slot {
  key: number
  /** Null for the default template. */
  item: PlaylistItem | null
}

/** The three layers, from back to front. Each is opaque, so a fade never shows the background. */
export interface PlaybackState {
  /** Loads out of sight beneath `current`. */
  next: Slot | null
  current: Slot
  /** Fades out above `current`. */
  outgoing: Slot | null
  isPaused: boolean
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  next: null,
  current: { key: 0, item: null },
  outgoing: null,
  isPaused: true,
}

/** What the views tell the player. Events of a slot that has gone are ignored. */
export interface SlotEvents {
  handleReady(slotKey: number): void
  handleError(slotKey: number, reason: string): void
  handleProgress(slotKey: number, positionMs: number, durationMs: number): void
  handleEnd(slotKey: number): void
}
