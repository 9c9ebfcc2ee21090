import { act, fireEvent, screen } from '@testing-library/react-native'
import { enterCode, pressButton, renderApp, SERVER_URL } from '../../test/renderApp'

const LAN_URL = 'http://192.0.2.10:47204'

async function renderWithNearby(advertisements: { connectionName: string; server: string }[]) {
  const app = await renderApp()
  await act(async () => {
    for (const listener of app.discoveryListeners) {
      listener.onChange(advertisements.map((entry) => ({ ...entry, lanUrl: LAN_URL })))
    }
  })
  return app
}

describe('nearby displays', () => {
  test('are listed in natural order', async () => {
    await renderWithNearby(
      ['Room 10', 'Room 9'].map((connectionName) => ({ connectionName, server: SERVER_URL })),
    )

    const names = screen.getAllByText(/^Room/).map((text) => text.props.children)
    expect(names).toEqual(['Room 9', 'Room 10'])
  })

  test('that advertise an insecure server are reached over the LAN only', async () => {
    const { network } = await renderWithNearby([
      { connectionName: 'Gym', server: 'http://present.example.edu' },
    ])

    await pressButton(/^Gym/)
    await enterCode('4827')

    expect(new Set(network.requests.map(({ url }) => url.origin))).toEqual(new Set([LAN_URL]))
  })

  test('give way to advice when none appears', async () => {
    await renderWithNearby([])

    await act(async () => jest.advanceTimersByTime(10_000))

    expect(screen.getByText('No displays found')).toBeOnTheScreen()
  })

  test('lead to Settings when access is denied, and are scanned for on return', async () => {
    const { services, leaveAndReturn } = await renderApp({ hasAccess: false })
    await pressButton(/Local network access is off/)
    expect(services.system.openSettings).toHaveBeenCalled()

    services.discovery.checkAccess.mockResolvedValue(true)
    await leaveAndReturn()

    expect(services.discovery.checkAccess).toHaveBeenLastCalledWith({ canPrompt: false })
    expect(screen.getByText('Looking for displays…')).toBeOnTheScreen()
  })
})

describe('scanning', () => {
  test("a display's QR code leads to its code screen, which names the server", async () => {
    await renderApp({ url: '/scan' })

    fireEvent(await screen.findByTestId('camera'), 'scan', `${SERVER_URL}/?display=Room%20204`)

    expect(await screen.findByText('Room 204')).toBeOnTheScreen()
    expect(screen.getByText('present.example.edu')).toBeOnTheScreen()
  })

  test('another QR code is pointed out, and the camera stays on', async () => {
    await renderApp({ url: '/scan' })

    fireEvent(await screen.findByTestId('camera'), 'scan', 'WIFI:S:Guest;;')

    expect(screen.getByText('That’s another QR code')).toBeOnTheScreen()
    expect(screen.getByTestId('camera')).toBeOnTheScreen()
  })

  test('starts once a denied camera has been allowed in Settings', async () => {
    const { services, leaveAndReturn } = await renderApp({ url: '/scan', hasAccess: false })
    await pressButton('Open Settings')

    services.qrScanner.checkAccess.mockResolvedValue(true)
    await leaveAndReturn()

    expect(screen.getByTestId('camera')).toBeOnTheScreen()
  })
})

test('a typed name needs a secure server', async () => {
  await renderApp({ url: '/name' })
  fireEvent.changeText(screen.getByLabelText('Display'), 'Gym')
  fireEvent.changeText(screen.getByLabelText('Server'), 'http://present.example.edu')
  await pressButton('Continue')
  expect(screen.getByText(/isn’t secure/)).toBeOnTheScreen()

  fireEvent.changeText(screen.getByLabelText('Server'), 'present.example.edu')
  await pressButton('Continue')

  expect(screen.getByText('Enter the code')).toBeOnTheScreen()
})
