import { createEventEmitter } from '../src/platform/eventEmitter'
import type {
  DisplayStateMessage,
  Notifier,
  NotifierMessage,
  ServerSession,
} from '../src/platform/notifier'

export interface FakeNotifier extends Notifier {
  /** Delivers a test alert, a restart or any other message as if the server had sent it. */
  fire(message: NotifierMessage): void
  setConnected(isConnected: boolean): void
  session: ServerSession | null
  lastSentState: DisplayStateMessage | null
}

export function createFakeNotifier(): FakeNotifier {
  const messages = createEventEmitter<NotifierMessage>()
  const connectionChanges = createEventEmitter<boolean>()
  const notifier: FakeNotifier = {
    session: null,
    lastSentState: null,
    register(session) {
      notifier.session = session
    },
    unregister() {
      notifier.session = null
    },
    sendState(state) {
      notifier.lastSentState = state
    },
    onMessage: messages.subscribe,
    onConnectionChange: connectionChanges.subscribe,
    fire: messages.emit,
    setConnected: connectionChanges.emit,
  }
  return notifier
}
