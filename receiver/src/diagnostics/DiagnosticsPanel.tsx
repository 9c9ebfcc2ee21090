import { millisecondsInSecond } from 'date-fns/constants'
import { useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useNowMs } from '../clock/useNowMs'
import { useReceiver } from '../root/receiverContext'
import { isUpdateRequired, listDiagnosticsRows } from './diagnosticsRows'
import { DiagnosticsView, type ActionNotice } from './DiagnosticsView'

interface DiagnosticsPanelProps {
  onActivity(): void
  onExit(): void
}

export function DiagnosticsPanel({ onActivity, onExit }: DiagnosticsPanelProps): ReactElement {
  const receiver = useReceiver()
  const { core } = receiver
  const sync = useStore(core.syncStore)
  const device = useStore(core.deviceStore)
  const status = useStore(receiver.features.statusStore)
  const { subscription } = useStore(receiver.subscriptionStore)
  const { entries } = useStore(core.log.store)
  const isForeground = useStore(core.displayStateStore, (state) => state.isForeground)
  const nowMs = useNowMs(core.clock, millisecondsInSecond)
  const [notice, setNotice] = useState<ActionNotice | null>(null)
  const [isConfirmingUnpair, setIsConfirmingUnpair] = useState(false)

  // On the return from TV settings, a warning that was fixed there disappears at once.
  useEffect(() => {
    if (isForeground) void receiver.refreshDeviceState()
  }, [receiver, isForeground])

  async function runAction(
    action: () => Promise<boolean>,
    pendingText: string,
    successText: string,
  ): Promise<void> {
    onActivity()
    if (notice?.outcome === 'pending') return
    setNotice({ outcome: 'pending', text: pendingText })
    setNotice(
      (await action())
        ? { outcome: 'success', text: successText }
        : { outcome: 'failure', text: "Can't reach the service" },
    )
  }

  const { appVersion } = core.services.deviceInfo
  const minimumAppVersion = sync.response?.settings.minimumAppVersion ?? null
  const sources = { appVersion, nowMs, device, subscription, status, sync }
  return (
    <DiagnosticsView
      rows={listDiagnosticsRows(sources)}
      logEntries={entries}
      warnings={Object.values(device.warnings)}
      requiredVersion={isUpdateRequired(appVersion, minimumAppVersion) ? minimumAppVersion : null}
      notice={notice}
      isConfirmingUnpair={isConfirmingUnpair}
      onResync={() => void runAction(receiver.resync, 'Syncing…', 'Up to date')}
      onSendLogs={() => void runAction(receiver.sendLogs, 'Sending logs…', 'Logs sent')}
      onOpenSettings={core.services.kiosk.openSystemSettings}
      onConfirmingUnpairChange={setIsConfirmingUnpair}
      onUnpair={() => void receiver.unpair()}
      onExit={onExit}
    />
  )
}
