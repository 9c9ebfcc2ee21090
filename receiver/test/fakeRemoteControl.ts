import { createEventEmitter } from '../src/platform/eventEmitter'
import type { RemoteControl, RemoteKey } from '../src/platform/remoteControl'

export interface FakeRemoteControl extends RemoteControl {
  pressKey(key: RemoteKey): void
}

export function createFakeRemoteControl(): FakeRemoteControl {
  const keys = createEventEmitter<RemoteKey>()
  return { onKey: keys.subscribe, pressKey: keys.emit }
}
