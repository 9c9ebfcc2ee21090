import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio'
import alertTone from '../../../assets/alert-tone.wav'
import type { AlertPlatform } from './alertPlatform'

/**
 * The tone is an original chime: C5, E5, G5 and E6, twice. It shares no pitch or cadence with the
 * EAS and WEA attention signals, which 47 CFR 11.45 forbids imitating.
 */
export function createExpoAlertPlatform(): AlertPlatform {
  let player: AudioPlayer | null = null

  // With `mixWithOthers` no other app can pause the tone by taking the audio focus.
  void setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  })

  function stop(): void {
    player?.pause()
    player?.remove()
    player?.release()
    player = null
  }

  return {
    tonePlayer: {
      // A new player each time, because one that has failed or lost its output never plays again.
      play() {
        stop()
        player = createAudioPlayer(alertTone)
        player.play()
      },
      stop,
    },
  }
}
