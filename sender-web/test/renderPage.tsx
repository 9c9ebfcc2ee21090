import { createPreferencesStore, createSender } from '@hallbeam/mirror-protocol/sender'
import { act, render, screen, waitFor } from '@testing-library/react'
import userEvent from '@testing-library/user-event'
import { expect, onTestFinished, vi } from 'vitest'
import { FakeDevice } from '../../packages/mirror-protocol/src/sender/test/fakeDevice'
import { FakeNetwork } from '../../packages/mirror-protocol/src/sender/test/fakeNetwork'
import { createMemoryStorage } from '../../packages/mirror-protocol/src/sender/test/memoryStorage'
import { App } from '../src/App'
import type { Environment } from '../src/browser/environment'

export * from '../../packages/mirror-protocol/src/sender/test/fakeNetwork'

const ENVIRONMENT: Environment = {
  serverUrl: 'https://present.example.edu',
  linkedDisplayName: '',
  platform: 'macos',
  defaultSenderName: 'Mac',
  isSecure: true,
  canCapture: true,
}

/** Renders the page around the real sending client, on a fake device and network. */
export function renderPage(environment: Partial<Environment> = {}, network = new FakeNetwork()) {
  const device = new FakeDevice()
  const preferencesStore = createPreferencesStore(createMemoryStorage())
  const sender = createSender(device, preferencesStore)
  const user = userEvent.setup()
  vi.stubGlobal('fetch', network.fetch)
  onTestFinished(() => {
    sender.stop()
    vi.unstubAllGlobals()
  })
  render(
    <App
      environment={{ ...ENVIRONMENT, ...environment }}
      sender={sender}
      preferencesStore={preferencesStore}
    />,
  )

  const clickButton = async (name: string) =>
    user.click(await screen.findByRole('button', { name }))

  async function submitForm() {
    await user.type(screen.getByLabelText('Display'), 'Room 204')
    await user.type(screen.getByLabelText('Code'), '4827{Enter}')
  }

  async function startPresenting() {
    await submitForm()
    await waitFor(() => expect(device.peer.calls).toContain('setRemoteDescription'))
    act(() => device.peer.receiveStatus())
  }

  return { device, network, user, clickButton, submitForm, startPresenting }
}
