import { createRecurringTask, type RecurringTask } from '../clock/recurringTask'
import type { Core } from '../root/core'
import { evaluateDeviceWarnings } from './deviceWarnings'

const CHECK_INTERVAL_MS = 60_000
/** Android starts the service asynchronously, so it is not yet running at the first check. */
const SERVICE_START_TIMEOUT_MS = 10_000

/** Refreshes the network details, the device's warnings and the clock's checkpoint. */
export function createDeviceMonitorTask(core: Core): RecurringTask {
  const { clock, services } = core

  async function refreshHealth(): Promise<void> {
    const health = await services.kiosk.getHealth()
    core.deviceStore.setState({ health })
    const isServiceStarting = clock.getMonotonicMs() - core.startMs < SERVICE_START_TIMEOUT_MS
    const warnings = evaluateDeviceWarnings(
      isServiceStarting ? { ...health, isBackgroundServiceRunning: true } : health,
      services.deviceClock.getDeviceTimeMs() - clock.getNowMs(),
    )
    for (const { code, message } of warnings) core.setWarning(code, message)
  }

  return createRecurringTask(clock, async () => {
    await Promise.all([
      core.refreshNetworkDetails(),
      core.runGuarded('Reading the device health', refreshHealth),
      core.runGuarded('Storing the clock checkpoint', clock.saveCheckpoint),
    ])
    return CHECK_INTERVAL_MS
  })
}
