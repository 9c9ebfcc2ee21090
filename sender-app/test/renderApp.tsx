import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import type { ReactNode } from 'react'
import { AppState, View, type AppStateStatus } from 'react-native'
import { FakeDevice } from '../../packages/mirror-protocol/src/sender/test/fakeDevice'
import { FakeNetwork } from '../../packages/mirror-protocol/src/sender/test/fakeNetwork'
import { createMemoryStorage } from '../../packages/mirror-protocol/src/sender/test/memoryStorage'
import type { DiscoveryListener, Services } from '../src/platform/services'
import { AppContext, createAppModel } from '../src/root/appContext'

export * from '../../packages/mirror-protocol/src/sender/test/fakeNetwork'

export const SERVER_URL = 'https://present.example.edu'
export const CONNECT_URL = `/connect?server=${encodeURIComponent(SERVER_URL)}&display=Gym`

interface AppOptions {
  url?: string
  isFirstRun?: boolean
  hasAccess?: boolean
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}

export async function enterCode(code: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Code'), code)
  await pressButton('Share screen')
}

/** Renders the real routes and sending client on a fake phone and network. */
export async function renderApp({ url = '/', isFirstRun, hasAccess = true }: AppOptions = {}) {
  const device = new FakeDevice()
  const network = new FakeNetwork()
  const discoveryListeners = new Set<DiscoveryListener>()
  const appStateListeners = new Set<(status: AppStateStatus) => void>()
  const services = {
    senderDevice: device,
    discovery: {
      checkAccess: jest.fn(async () => hasAccess),
      startScan(listener) {
        discoveryListeners.add(listener)
        return () => discoveryListeners.delete(listener)
      },
    },
    qrScanner: {
      checkAccess: jest.fn(async () => hasAccess),
      View: (props) => <View testID="camera" {...props} />,
    },
    system: {
      openSettings: jest.fn(),
      setKeepAwake: jest.fn(),
      vibrate: jest.fn(),
      isSharingNotificationBlocked: jest.fn(async () => false),
    },
    storage: createMemoryStorage(),
    appVersion: '1.0.0',
    defaultServerUrl: '',
    allowsHttpServer: false,
  } satisfies Services
  const model = createAppModel(services)
  model.settingsStore.setState({ hasSeenWelcome: !isFirstRun })
  globalThis.fetch = network.fetch
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })

  async function mountApp(initialUrl: string) {
    const wrapper = ({ children }: { children: ReactNode }) => (
      <AppContext value={model}>{children}</AppContext>
    )
    renderRouter('./app', { initialUrl, wrapper })
    await screen.findAllByRole('heading')
  }

  async function leaveAndReturn() {
    for (const status of ['background', 'active'] as const) {
      AppState.currentState = status
      await act(async () => appStateListeners.forEach((listener) => listener(status)))
    }
  }

  async function startPresenting() {
    await enterCode('4827')
    await waitFor(() => expect(device.peer.calls).toContain('setRemoteDescription'))
    await act(async () => device.peer.receiveStatus())
  }

  await mountApp(url)
  return {
    ...model,
    services,
    device,
    network,
    discoveryListeners,
    mountApp,
    leaveAndReturn,
    startPresenting,
  }
}
