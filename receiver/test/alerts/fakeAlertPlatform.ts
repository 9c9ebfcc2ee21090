import type { AlertPlatform, TonePlayer } from '../../src/platform/alerts/alertPlatform'

export interface FakeAlertPlatform extends AlertPlatform {
  tonePlayer: TonePlayer & { playCount: number; isPlaying: boolean }
}

export function createFakeAlertPlatform(): FakeAlertPlatform {
  const tonePlayer = {
    playCount: 0,
    isPlaying: false,
    play() {
      tonePlayer.playCount += 1
      tonePlayer.isPlaying = true
    },
    stop() {
      tonePlayer.isPlaying = false
    },
  }
  return { tonePlayer }
}
