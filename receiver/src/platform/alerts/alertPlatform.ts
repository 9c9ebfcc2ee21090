export interface TonePlayer {
  /** Plays the alert tone once, from its start. */
  play(): void
  stop(): void
}

export interface AlertPlatform {
  tonePlayer: TonePlayer
}
