import { createStore, type StoreApi } from 'zustand/vanilla'
import { createFakeNotifier, type FakeNotifier } from '../dev/fakeNotifier'
import type {
  DisplayStatus,
  FeatureContext,
  ReportContent,
  SyncObserver,
  SyncResponse,
  SyncState,
} from '../src/root/featureContext'
import { createFakeClock, type FakeClock } from './fakeClock'
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from './memoryKeyValueStore'
import { createSyncResponse, type SyncResponseOverrides } from './syncResponse'

export interface TestFeatureContext extends FeatureContext {
  clock: FakeClock
  keyValueStore: MemoryKeyValueStore
  notifier: FakeNotifier
  syncStore: StoreApi<SyncState>
  displayStateStore: StoreApi<DisplayStatus>
  bringToFront: jest.Mock<void, []>
  reports: ReportContent[]
  warnings: Map<string, string>
  logMessages: string[]
  /** Starts a sync. The function it returns delivers the reply, or a failure when given null. */
  beginSync(): (response: SyncResponse | null) => void
  /** Runs a whole sync that the server answers at once. */
  completeSync(overrides?: SyncResponseOverrides): void
}

export interface TestFeatureContextOptions {
  /** The cached reply that the feature starts from. */
  response?: SyncResponse | null
  /** Pass an earlier context's store and clock to simulate a restart. */
  keyValueStore?: MemoryKeyValueStore
  clock?: FakeClock
}

export function createTestFeatureContext({
  response = createSyncResponse(),
  keyValueStore = createMemoryKeyValueStore(),
  clock = createFakeClock(),
}: TestFeatureContextOptions = {}): TestFeatureContext {
  const syncObservers = new Set<SyncObserver>()
  const appendLogMessage = (message: string): void => void context.logMessages.push(message)

  const context: TestFeatureContext = {
    clock,
    keyValueStore,
    notifier: createFakeNotifier(),
    syncStore: createStore<SyncState>(() => ({
      response,
      lastSyncAtMs: null,
      isSocketConnected: true,
      isServerReachable: true,
    })),
    displayStateStore: createStore<DisplayStatus>(() => ({
      state: 'idle',
      isBlocked: false,
      isForeground: true,
    })),
    reports: [],
    warnings: new Map(),
    logMessages: [],
    log: { info: appendLogMessage, warn: appendLogMessage, error: appendLogMessage },
    bringToFront: jest.fn<void, []>(),
    getServerSession: () => ({
      serverUrl: 'https://present.example.edu',
      credential: 'test-credential',
    }),
    enqueueReport: (report) => void context.reports.push(report),
    setWarning(code, message) {
      if (message === null) context.warnings.delete(code)
      else context.warnings.set(code, message)
    },
    observeSync(observer) {
      syncObservers.add(observer)
      return () => syncObservers.delete(observer)
    },
    beginSync() {
      const completions = [...syncObservers].map((observer) => observer())
      return (reply) => {
        if (reply) context.syncStore.setState({ response: reply, lastSyncAtMs: clock.getNowMs() })
        for (const complete of completions) complete(reply)
      }
    },
    completeSync: (overrides) => context.beginSync()(createSyncResponse(overrides)),
  }
  return context
}
