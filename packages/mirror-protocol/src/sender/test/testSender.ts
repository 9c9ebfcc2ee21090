import { onTestFinished, vi } from 'vitest'
import { createPreferencesStore } from '../preferences'
import { createSender } from '../sender'
import type { DisplayTarget } from '../state'
import { FakeDevice } from './fakeDevice'
import { FakeNetwork } from './fakeNetwork'
import { createMemoryStorage } from './memoryStorage'

export const SERVER_URL = 'https://present.example.edu'
export const LAN_URL = 'http://192.0.2.10:47204'
export const TARGET: DisplayTarget = {
  connectionName: 'Room 204',
  serverUrl: SERVER_URL,
  lanUrl: null,
}

/** A sender on a fake device, network and clock. */
export function createTestSender() {
  const device = new FakeDevice()
  const network = new FakeNetwork()
  const preferencesStore = createPreferencesStore(createMemoryStorage())
  const sender = createSender(device, preferencesStore)
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'],
  })
  vi.stubGlobal('fetch', network.fetch)
  onTestFinished(() => {
    vi.useRealTimers()
    vi.unstubAllGlobals()
  })

  async function startPresenting() {
    await sender.start(TARGET, '4827')
    device.peer.changeState('connected')
    device.peer.receiveStatus()
    await vi.advanceTimersByTimeAsync(0)
  }

  return {
    sender,
    device,
    network,
    preferencesStore,
    startPresenting,
    getState: sender.store.getState,
  }
}
