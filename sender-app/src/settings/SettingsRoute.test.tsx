import { act, fireEvent, screen } from '@testing-library/react-native'
import { pressButton, renderApp, SERVER_URL } from '../../test/renderApp'

test('the device name is saved as it is typed', async () => {
  const { preferencesStore } = await renderApp({ url: '/settings' })

  fireEvent.changeText(screen.getByLabelText('Device name'), 'Lab tablet')

  expect(preferencesStore.getState().senderName).toBe('Lab tablet')
})

test('an insecure server is refused, and the last valid one is kept', async () => {
  const { settingsStore } = await renderApp({ url: '/settings' })
  fireEvent.changeText(screen.getByLabelText('Server'), 'present.example.edu')

  fireEvent.changeText(screen.getByLabelText('Server'), 'http://present.example.edu')

  expect(screen.getByText(/isn’t secure/)).toBeOnTheScreen()
  expect(settingsStore.getState().serverUrl).toBe(SERVER_URL)
})

test('forgotten displays are gone from the list', async () => {
  const { preferencesStore } = await renderApp()
  const recentDisplays = [{ connectionName: 'Gym', serverUrl: SERVER_URL, lanUrl: null }]
  await act(async () => preferencesStore.setState({ recentDisplays }))
  expect(screen.getByText('Gym')).toBeOnTheScreen()

  await pressButton('Settings')
  await pressButton('Forget recent displays')
  await pressButton('Back')

  expect(screen.getByText('Nearby')).toBeOnTheScreen()
  expect(screen.queryByText('Gym')).toBeNull()
})
