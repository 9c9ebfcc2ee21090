import { render, screen } from '@testing-library/react-native'
import { EventEmitter } from 'expo'
import type { ReactElement } from 'react'
import { ExpoVideoView } from './ExpoVideoView'

type PlayerEvents = Record<string, (payload?: object) => void>

const mockPlayer = Object.assign(new EventEmitter<PlayerEvents>(), {
  duration: 12,
  play: jest.fn(),
  pause: jest.fn(),
})

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer(_source: string, setUpPlayer: (player: object) => void) {
    setUpPlayer(mockPlayer)
    return mockPlayer
  },
}))

const handlers = { onReady: jest.fn(), onError: jest.fn(), onProgress: jest.fn(), onEnd: jest.fn() }

function createView(isPlaying: boolean): ReactElement {
  return <ExpoVideoView uri="file:///clip" isPlaying={isPlaying} {...handlers} />
}

beforeEach(() => {
  jest.clearAllMocks()
  render(createView(false))
})

test('a video is ready at its first frame, on a surface that can fade', () => {
  screen.root.props.onFirstFrameRender()

  expect(handlers.onReady).toHaveBeenCalledTimes(1)
  expect(screen.root.props).toMatchObject({ surfaceType: 'textureView', nativeControls: false })
})

test('a video plays only when it is told to', () => {
  expect(mockPlayer.play).not.toHaveBeenCalled()

  screen.rerender(createView(true))

  expect(mockPlayer.play).toHaveBeenCalledTimes(1)
})

test('progress is enabled, and reported in milliseconds', () => {
  mockPlayer.emit('timeUpdate', { currentTime: 1.5 })

  expect(mockPlayer).toHaveProperty('timeUpdateEventInterval', 1)
  expect(handlers.onProgress).toHaveBeenCalledWith(1500, 12_000)
})

test('the end and an error are passed on, and other statuses are not', () => {
  mockPlayer.emit('statusChange', { status: 'loading' })
  mockPlayer.emit('playToEnd')
  mockPlayer.emit('statusChange', { status: 'error' })

  expect(handlers.onEnd).toHaveBeenCalledTimes(1)
  expect(handlers.onError).toHaveBeenCalledTimes(1)
})
