import { screen } from '@testing-library/react-native'
import { CONNECT_URL, pressButton, renderApp } from '../../test/renderApp'

test('the first run explains the permissions before it asks for any', async () => {
  const { services } = await renderApp({ isFirstRun: true })
  expect(screen.getByText('Local network')).toBeOnTheScreen()
  expect(services.discovery.checkAccess).not.toHaveBeenCalled()

  await pressButton('Continue')

  expect(await screen.findByText('Choose a display')).toBeOnTheScreen()
  expect(services.discovery.checkAccess).toHaveBeenCalledWith({ canPrompt: true })
})

test('a link that opens the app for the first time is kept', async () => {
  await renderApp({ isFirstRun: true, url: CONNECT_URL })

  await pressButton('Continue')

  expect(await screen.findByText('Gym')).toBeOnTheScreen()
})
