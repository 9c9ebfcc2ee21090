import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import type { ReactNode } from 'react'
import { createTestAlert } from '../../test/alerts/testAlert'
import { startPairedReceiver, type ReceiverHarness } from '../../test/receiverHarness'
import { TEST_PIN } from '../../test/simulatedServer'
import * as alertScreenModule from '../alerts/AlertScreen'
import { RemoteControlContext } from '../components/focus'
import { IDLE_TIMEOUT_MS } from '../diagnostics/PinProtectedDiagnostics'
import { DETAILS_DURATION_MS } from '../display/ConnectionDetails'
import * as footerModule from '../display/Footer'
import * as mirroringLayerModule from '../mirroring/MirroringLayer'
import type { RemoteKey } from '../platform/remoteControl'
import * as signageLayerModule from '../signage/SignageLayer'
import { ReceiverContext } from './receiverContext'
import { RENDER_RETRY_DELAY_MS } from './RecoveryBoundary'

jest.mock('../components/fonts', () => ({ useAreFontsSettled: () => true }))
jest.mock('@expo/vector-icons/Feather', () => 'Feather')

// The first test also transforms and loads every route.
jest.setTimeout(60_000)

afterEach(() => jest.restoreAllMocks())

async function renderReceiver(prepare?: (harness: ReceiverHarness) => Promise<void>) {
  const harness = await startPairedReceiver()
  await prepare?.(harness)
  const { clock, receiver, services } = harness
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ReceiverContext value={receiver}>
      <RemoteControlContext value={services.remoteControl}>{children}</RemoteControlContext>
    </ReceiverContext>
  )
  renderRouter('./app', { wrapper })

  async function pressKeys(...keys: string[]): Promise<void> {
    for (const key of keys) await act(async () => services.remoteControl.pressKey(key as RemoteKey))
  }
  return {
    ...harness,
    pressKeys,
    advanceClock: (durationMs: number) => act(() => clock.advance(durationMs)),
    sendAlert: () =>
      act(async () =>
        services.notifier.fire({
          type: 'alert:new',
          alert: createTestAlert(),
          replacedAlertIds: [],
        }),
      ),
    async openDiagnostics() {
      await pressKeys('longBack', ...TEST_PIN)
      await screen.findByText('Diagnostics')
    },
  }
}

function breakComponent<Module extends object>(module: Module, name: keyof Module & string) {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  return jest
    .spyOn(module as Record<string, () => ReactNode>, name as string)
    .mockImplementation(() => {
      throw new Error(`${name} is broken`)
    })
}

describe('a render error', () => {
  test.each([
    ['SignageLayer', signageLayerModule],
    ['MirroringLayer', mirroringLayerModule],
  ])('in %s leaves the default template and alerts, and is reported', async (name, module) => {
    breakComponent(module as Record<string, unknown>, name)
    const { receiver, sendAlert } = await renderReceiver()
    expect(screen.getByText('Ready to present')).toBeOnTheScreen()

    await sendAlert()

    expect(screen.getByTestId('alert-overlay')).toBeOnTheScreen()
    expect(receiver.core.reportQueue.listReports()).toContainEqual(
      expect.objectContaining({ type: 'crash', message: expect.stringContaining(name) }),
    )
  })

  test('that takes a whole screen down leaves alerts, and the screen returns later', async () => {
    const brokenFooter = breakComponent(footerModule, 'Footer')
    const { advanceClock, sendAlert } = await renderReceiver()
    await sendAlert()
    expect(screen.getByTestId('alert-overlay')).toBeOnTheScreen()

    brokenFooter.mockRestore()
    await advanceClock(RENDER_RETRY_DELAY_MS)

    expect(screen.getByTestId('footer', { includeHiddenElements: true })).toBeOnTheScreen()
  })

  test("in the alert overlay still shows the alert's words", async () => {
    breakComponent(alertScreenModule, 'AlertScreen')
    const { sendAlert } = await renderReceiver()

    await sendAlert()

    expect(screen.getByText('Severe thunderstorm warning')).toBeOnTheScreen()
  })
})

test('the connection details close after 15 s', async () => {
  const { advanceClock, pressKeys } = await renderReceiver()
  await pressKeys('select')
  await advanceClock(DETAILS_DURATION_MS - 1)
  expect(screen.getByText('Present on this display')).toBeOnTheScreen()

  await advanceClock(1)

  expect(screen.queryByText('Present on this display')).toBeNull()
})

test('with the footer hidden, an outage is shown until the server is back', async () => {
  const { receiver, server, setFault } = await renderReceiver()
  server.content = { display: { showFooter: false } }
  await act(receiver.resync)

  await act(() => setFault('outage'))
  await act(receiver.resync)
  expect(screen.getByText('Offline · Alerts unavailable')).toBeOnTheScreen()

  await act(() => setFault(null))
  expect(screen.queryByText('Offline · Alerts unavailable')).toBeNull()
})

describe('with neither cache nor server', () => {
  async function restartWithoutCache(harness: ReceiverHarness): Promise<void> {
    await harness.setFault('outage')
    harness.device.keyValueStore.entries.delete('displayCache')
    await harness.restart()
  }

  test('the admin PIN opens Diagnostics from Startup', async () => {
    const { openDiagnostics } = await renderReceiver(restartWithoutCache)
    expect(screen.getByTestId('startup')).toBeOnTheScreen()

    await openDiagnostics()

    expect(screen.getByRole('button', { name: 'Unpair' })).toBeOnTheScreen()
  })

  test('a wrong PIN opens nothing', async () => {
    const { pressKeys } = await renderReceiver(restartWithoutCache)

    await pressKeys('longBack', ...'000000')

    expect(await screen.findByText('That PIN is wrong. Try again.')).toBeOnTheScreen()
  })
})

describe('Diagnostics', () => {
  test('stays locked after a wrong PIN', async () => {
    const { pressKeys } = await renderReceiver()

    await pressKeys('longSelect', ...'000000')

    expect(await screen.findByText('That PIN is wrong. Try again.')).toBeOnTheScreen()
    expect(screen.queryByText('Diagnostics')).toBeNull()
  })

  test('closes 5 minutes after the last key, and is locked again', async () => {
    const { advanceClock, openDiagnostics, pressKeys } = await renderReceiver()
    await openDiagnostics()
    await advanceClock(IDLE_TIMEOUT_MS - 1)
    await pressKeys('right')
    await advanceClock(IDLE_TIMEOUT_MS - 1)
    expect(screen.getByText('Diagnostics')).toBeOnTheScreen()

    await advanceClock(1)
    expect(screen.queryByText('Diagnostics')).toBeNull()
    await pressKeys('longBack')

    expect(screen.getByText('Enter the admin PIN')).toBeOnTheScreen()
  })

  test('shows "Update required" below the minimum version', async () => {
    const { openDiagnostics, receiver, server } = await renderReceiver()
    server.content = { settings: { minimumAppVersion: '1.2.0' } }
    await act(receiver.resync)

    await openDiagnostics()

    expect(screen.getByText('Update required: version 1.2.0 or later')).toBeOnTheScreen()
  })

  test('pages through the warnings with Down', async () => {
    const { openDiagnostics, pressKeys, receiver } = await renderReceiver()
    receiver.core.setWarning('first', 'The first fault')
    receiver.core.setWarning('second', 'The second fault')
    await openDiagnostics()

    await pressKeys('down')

    expect(screen.getByText('The second fault')).toBeOnTheScreen()
  })

  test('says so when an action cannot reach the server', async () => {
    const { openDiagnostics, server } = await renderReceiver()
    await openDiagnostics()
    server.fault = 'outage'

    fireEvent.press(screen.getByRole('button', { name: 'Send logs' }))

    expect(await screen.findByText("Can't reach the service")).toBeOnTheScreen()
  })
})
