import { AppState, type AppStateStatus } from 'react-native'
import { appForegroundState } from './foregroundState'

test.each<[AppStateStatus, boolean]>([
  ['active', true],
  ['background', false],
])('the app state %s is in the foreground: %s', (state, expected) => {
  AppState.currentState = state

  expect(appForegroundState.isForeground()).toBe(expected)
})

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() }
  jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription)

  appForegroundState.onChange(jest.fn())()

  expect(subscription.remove).toHaveBeenCalledTimes(1)
})
