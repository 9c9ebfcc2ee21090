import { act, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import {
  CONNECT_URL,
  createRefusal,
  enterCode,
  pressButton,
  renderApp,
  SERVER_URL,
} from '../../test/renderApp'

describe('a link', () => {
  test.each(['/connect?server=http%3A%2F%2Fexample.edu&display=Gym', '/connect', '/unknown'])(
    'to %s is refused',
    async (url) => {
      await renderApp({ url })

      expect(screen.getByText('That link doesn’t work')).toBeOnTheScreen()
    },
  )

  test('with only a server asks for the name', async () => {
    await renderApp({ url: `/connect?server=${encodeURIComponent(SERVER_URL)}&display=` })

    expect(await screen.findByLabelText('Server')).toHaveDisplayValue('present.example.edu')
  })

  test('sets the server only once it has led to a presentation', async () => {
    const { settingsStore, startPresenting } = await renderApp({ url: CONNECT_URL })
    expect(settingsStore.getState().serverUrl).toBeNull()

    await startPresenting()

    expect(settingsStore.getState().serverUrl).toBe(SERVER_URL)
  })
})

test('an incomplete code starts no capture', async () => {
  const { device } = await renderApp({ url: CONNECT_URL })

  await enterCode('48')

  expect(screen.getByText(/Enter the 4 digits/)).toBeOnTheScreen()
  expect(device.captures).toEqual([])
})

test('going back from a wrong code ends the capture', async () => {
  const { device, network } = await renderApp({ url: CONNECT_URL })
  network.respond = () => createRefusal(401, 'wrong_code')
  await enterCode('0000')
  await screen.findByText('That code isn’t right')

  await pressButton('Back')

  expect(device.capture.isReleased).toBe(true)
})

test('an unknown display leads back to the list', async () => {
  const { network } = await renderApp({ url: CONNECT_URL })
  network.respond = () => createRefusal(404, 'display_not_found')
  await enterCode('4827')

  await pressButton('Choose another display')

  expect(screen.getByText('Choose a display')).toBeOnTheScreen()
})

describe('while presenting', () => {
  test('the screen stays awake, and the next code is read digit by digit', async () => {
    const { services, startPresenting } = await renderApp({ url: CONNECT_URL })
    await startPresenting()
    expect(screen.getByLabelText('Next person’s code: 4 8 2 7')).toBeOnTheScreen()

    await pressButton('Stop sharing')

    expect(services.system.setKeepAwake.mock.calls).toEqual([[true], [false]])
  })

  test('Pause stops the picture', async () => {
    const { device, startPresenting } = await renderApp({ url: CONNECT_URL })
    await startPresenting()

    await pressButton('Pause')

    expect(device.peer.senders.video.track).toBeNull()
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen()
  })

  test('a takeover request vibrates and can be accepted', async () => {
    const { device, services, startPresenting } = await renderApp({ url: CONNECT_URL })
    await startPresenting()
    const takeoverPrompt = { promptId: 'prompt', senderName: 'Mac', remainingMs: 15_000 }

    act(() => device.peer.receiveStatus({ takeoverPrompt }))
    await pressButton('Hand over')

    expect(services.system.vibrate).toHaveBeenCalledTimes(1)
    expect(device.peer.sentMessages).toMatchObject([{ isAccepted: true }])
  })

  test("the system's back button does nothing", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    const { sender, startPresenting } = await renderApp({ url: CONNECT_URL })
    await startPresenting()

    // React Native calls the newest listener first.
    const isHandled = addListener.mock.lastCall[1]()

    expect(isHandled).toBe(true)
    expect(sender.store.getState().phase).toBe('presenting')
  })

  test('a blocked notification is pointed out', async () => {
    const { services, startPresenting } = await renderApp({ url: CONNECT_URL })
    services.system.isSharingNotificationBlocked.mockResolvedValue(true)
    await startPresenting()

    await pressButton(/Notifications are off/)

    expect(services.system.openSettings).toHaveBeenCalled()
  })

  test('a recreated activity returns to the presentation', async () => {
    const { mountApp, startPresenting } = await renderApp({ url: CONNECT_URL })
    await startPresenting()

    screen.unmount()
    await mountApp('/')

    expect(await screen.findByText('You’re presenting')).toBeOnTheScreen()
  })
})
