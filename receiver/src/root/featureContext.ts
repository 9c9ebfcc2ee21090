import type { Schemas } from '@hallbeam/api-client'
import type { StoreApi } from 'zustand/vanilla'
import type { Clock } from '../clock/clock'
import type { DisplayState } from '../display/displayState'
import type { Unsubscribe } from '../platform/eventEmitter'
import type { KeyValueStore } from '../platform/keyValueStore'
import type { Notifier, ServerSession } from '../platform/notifier'

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>

export type SyncResponse = Schemas['SyncResponse']

export interface SyncState {
  /** The last reply, from the cache or the server; null until the first sync after pairing. */
  response: SyncResponse | null
  lastSyncAtMs: number | null
  isSocketConnected: boolean
  /** False once the socket is down and the last sync has failed. */
  isServerReachable: boolean
}

export interface DisplayStatus {
  state: DisplayState
  /** Also true beneath an alert, when `state` is `alerting`. */
  isBlocked: boolean
  /** False while another app or the launcher covers this one. */
  isForeground: boolean
}

/** Called when a sync request leaves. The function it returns gets the reply, or null on failure. */
export type SyncObserver = () => (response: SyncResponse | null) => void

type WithoutEnvelope<Report> = Report extends unknown ? Omit<Report, 'id' | 'occurredAt'> : never

export type ReportContent = WithoutEnvelope<Schemas['DisplayReport']>

/** Entries reach Diagnostics and the server, so they hold no secret and no screen content. */
export interface Log {
  info(message: string): void
  warn(message: string): void
  error(message: string, cause?: unknown): void
}

/** Everything that signage, mirroring and alerts need from the rest of the receiver. */
export interface FeatureContext {
  clock: Clock
  log: Log
  keyValueStore: KeyValueStore
  notifier: Pick<Notifier, 'onMessage'>
  syncStore: ReadonlyStore<SyncState>
  displayStateStore: ReadonlyStore<DisplayStatus>
  /** Syncs never overlap, so at most one observed request is in flight. */
  observeSync(observer: SyncObserver): Unsubscribe
  /** Queues a report for exactly-once delivery; `id` and `occurredAt` are added. */
  enqueueReport(report: ReportContent): void
  /** Shows `message` in Diagnostics and the dashboard until it is set to null. */
  setWarning(code: string, message: string | null): void
  /** Null while the display is unpaired. */
  getServerSession(): ServerSession | null
  /** A new alert or session already does this. */
  bringToFront(): void
}

export interface DisplayFeature {
  /** Called once paired, before the first sync, with any cached reply already in `syncStore`. */
  start(): void | Promise<void>
  /** Releases every timer and subscription. `start` may follow again. */
  stop(): void | Promise<void>
  /** Deletes what the feature stored. Called after `stop`, or without `start`, on unpairing. */
  clear(): void | Promise<void>
}
