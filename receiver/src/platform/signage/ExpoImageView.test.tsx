import { render, screen } from '@testing-library/react-native'
import { ExpoImageView } from './ExpoImageView'

jest.mock('expo-image', () => ({ Image: 'Image' }))

const handlers = { onLoad: jest.fn(), onReady: jest.fn(), onError: jest.fn() }

beforeEach(() => {
  jest.clearAllMocks()
  render(<ExpoImageView uri="file:///poster" fit="contain" {...handlers} />)
})

test('an image gives its size when it has loaded, and is ready only when it is displayed', () => {
  screen.root.props.onLoad({ source: { width: 300, height: 80 } })
  expect(handlers.onLoad).toHaveBeenCalledWith({ width: 300, height: 80 })
  expect(handlers.onReady).not.toHaveBeenCalled()

  screen.root.props.onDisplay()
  expect(handlers.onReady).toHaveBeenCalledTimes(1)
})

test('a decoding error is passed on with a reason', () => {
  screen.root.props.onError({ error: 'Failed to load resource' })

  expect(handlers.onError).toHaveBeenCalledWith('The image could not be opened')
})
