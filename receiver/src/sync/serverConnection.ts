import type { NotifierMessage, ServerSession } from '../platform/notifier'
import type { Core } from '../root/core'
import type { ReadonlyStore } from '../root/featureContext'
import type { FeatureStatus } from '../root/featureStatus'
import type { SubscriptionMonitor } from '../subscription/subscriptionMonitor'
import { createReportUploadTask, receiptGuard } from '../telemetry/reportUploadTask'
import { createDeviceApi } from './deviceApi'
import { createHeartbeatTask, HEARTBEAT_INTERVAL_MS } from './heartbeatTask'
import { startStateReporting } from './stateReporting'
import { createSyncTask, SYNC_POLL_INTERVAL_MS } from './syncTask'

/** Both actions resolve to whether the server was reached. */
export interface ServerConnection {
  resync(): Promise<boolean>
  sendLogs(): Promise<boolean>
  close(): void
}

export interface ServerConnectionOptions {
  session: ServerSession
  statusStore: ReadonlyStore<FeatureStatus>
  subscriptionMonitor: SubscriptionMonitor
  onCredentialRejected(): void
}

/** Everything that a paired display exchanges with its server, until `close`. */
export function openServerConnection(
  core: Core,
  { session, statusStore, subscriptionMonitor, onCredentialRejected }: ServerConnectionOptions,
): ServerConnection {
  const { log, syncStore, services } = core
  const { notifier, fetch } = services
  const { serverUrl, credential: token } = session
  const api = createDeviceApi({ fetch, timers: core.clock, serverUrl, token, onCredentialRejected })
  const sync = createSyncTask(core, api)
  const heartbeat = createHeartbeatTask(core, api, () => statusStore.getState().lanUrl)
  const reportUpload = createReportUploadTask(core, api)
  const subscriptionCheck = subscriptionMonitor.createCheckTask(
    services.createSubscriptionStatus(api),
  )

  async function resync(): Promise<boolean> {
    await Promise.all([sync.runNow(), subscriptionCheck.runNow()])
    return !sync.hasFailed()
  }

  async function sendLogs(): Promise<boolean> {
    const entries = log.store.getState().entries.map(({ loggedAtMs, level, message }) => ({
      occurredAt: new Date(loggedAtMs).toISOString(),
      level,
      message,
    }))
    try {
      await api.request(
        (client) => client.POST('/display/logs', { body: { entries } }),
        receiptGuard,
      )
      log.info(`Sent ${entries.length} log entries`)
      return true
    } catch (error) {
      log.error('Sending the logs failed', error)
      return false
    }
  }

  function catchUpAfterOutage(): void {
    // A fleet reconnects together, and would otherwise keep beating in the same few seconds.
    void heartbeat.runNow().then(() => heartbeat.runWithin(Math.random() * HEARTBEAT_INTERVAL_MS))
    reportUpload.scheduleUpload()
    if (subscriptionCheck.hasFailed()) void subscriptionCheck.runNow()
  }

  function handleConnectionChange(isConnected: boolean): void {
    if (isConnected) {
      log.info('Realtime connected')
      syncStore.setState({ isSocketConnected: true, isServerReachable: true })
      void sync.runNow()
    } else {
      log.warn('Realtime disconnected')
      syncStore.setState({ isSocketConnected: false })
      sync.runWithin(SYNC_POLL_INTERVAL_MS)
    }
  }

  function handleMessage({ type }: NotifierMessage): void {
    if (type === 'display:config') void resync()
    // Only the sync's 401 unpairs, so there is one path that deletes the credential.
    if (type === 'display:removed') void sync.runNow()
    if (type === 'display:send-logs') void sendLogs()
    if (type === 'display:restart') services.kiosk.restartApp()
  }

  const subscriptions = [
    notifier.onMessage(handleMessage),
    notifier.onConnectionChange(handleConnectionChange),
    core.reportQueue.onAdd(reportUpload.scheduleUpload),
    startStateReporting(core, statusStore),
    syncStore.subscribe((state, previous) => {
      const hasConnected = state.isSocketConnected && !previous.isSocketConnected
      if (hasConnected || (state.isServerReachable && !previous.isServerReachable)) {
        catchUpAfterOutage()
      }
    }),
  ]
  notifier.register(session)
  void resync()
  void heartbeat.runNow()
  reportUpload.scheduleUpload()

  return {
    resync,
    sendLogs,
    close() {
      for (const unsubscribe of subscriptions) unsubscribe()
      for (const task of [sync, heartbeat, reportUpload, subscriptionCheck]) task.stop()
      notifier.unregister()
      api.close()
    },
  }
}
