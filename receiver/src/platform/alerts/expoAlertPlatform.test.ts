import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { createExpoAlertPlatform } from './expoAlertPlatform'

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}))

function listPlayers(): ReturnType<typeof createAudioPlayer>[] {
  return jest.mocked(createAudioPlayer).mock.results.map((result) => result.value)
}

beforeEach(() => jest.clearAllMocks())

test('the tone plays in the background and without the audio focus', () => {
  createExpoAlertPlatform().tonePlayer.play()

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers', shouldPlayInBackground: true }),
  )
  expect(listPlayers()[0]?.play).toHaveBeenCalledTimes(1)
})

test('a second tone releases the player of the first', () => {
  const { tonePlayer } = createExpoAlertPlatform()

  tonePlayer.play()
  tonePlayer.play()

  expect(listPlayers()[0]?.release).toHaveBeenCalledTimes(1)
  expect(listPlayers()[1]?.release).not.toHaveBeenCalled()
})

test('stopping twice never calls a released player', () => {
  const { tonePlayer } = createExpoAlertPlatform()
  tonePlayer.play()

  tonePlayer.stop()
  tonePlayer.stop()

  expect(listPlayers()[0]?.pause).toHaveBeenCalledTimes(1)
})
