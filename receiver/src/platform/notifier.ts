import type { Schemas } from '@hallbeam/api-client'
import type { Unsubscribe } from './eventEmitter'

export interface ServerSession {
  /** The server's origin, without a trailing slash. */
  serverUrl: string
  /** The device credential, sent as a bearer token. */
  credential: string
}

export type NotifierMessage =
  | { type: 'alert:new'; alert: Schemas['DisplayAlert']; replacedAlertIds: string[] }
  | { type: 'alert:cancel'; alertIds: string[] }
  | { type: 'display:config' }
  | { type: 'display:restart' }
  | { type: 'display:send-logs' }
  | { type: 'display:end-session' }
  | { type: 'display:removed' }
  | {
      type: 'whip:request'
      request: Schemas['WhipRequest']
      respond(response: Schemas['WhipResponse']): void
    }

export type DisplayStateMessage = Schemas['DisplayStateEvent']

/** The realtime channel between the server and this display. */
export interface Notifier {
  /** Connects, and keeps reconnecting until `unregister` is called. */
  register(session: ServerSession): void
  unregister(): void
  onMessage(handler: (message: NotifierMessage) => void): Unsubscribe
  onConnectionChange(handler: (isConnected: boolean) => void): Unsubscribe
  /** Dropped while disconnected. */
  sendState(state: DisplayStateMessage): void
}
