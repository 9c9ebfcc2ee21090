import type { PairingRecord } from '../pairing/pairingRecord'
import type { Core } from '../root/core'
import type { JsonSlot } from '../storage/jsonSlot'

const DEVICE_ID_KEY = 'deviceId'
const PAIRING_READ_ATTEMPT_COUNT = 5
const PAIRING_READ_RETRY_DELAY_MS = 2000

/** A random ID, not a hardware one. It survives unpairing, and not a reinstall. */
export async function restoreDeviceId({ services, deviceStore }: Core): Promise<void> {
  deviceStore.setState({ deviceId: services.createUuid() })
  const storedId = await services.keyValueStore.getItem(DEVICE_ID_KEY)
  if (storedId) deviceStore.setState({ deviceId: storedId })
  else await services.keyValueStore.setItem(DEVICE_ID_KEY, deviceStore.getState().deviceId)
}

/** The Keystore can fail just after a boot, and that must not pass for "never paired". */
export async function readPairingRecord(
  { clock, log }: Core,
  slot: JsonSlot<PairingRecord>,
): Promise<PairingRecord | null> {
  for (let attemptIndex = 0; attemptIndex < PAIRING_READ_ATTEMPT_COUNT; attemptIndex += 1) {
    try {
      return await slot.read()
    } catch (error) {
      log.error('Reading the credential failed', error)
      await new Promise<void>((resolve) => clock.setTimeout(resolve, PAIRING_READ_RETRY_DELAY_MS))
    }
  }
  return null
}

export async function reportEarlierCrashes(core: Core): Promise<void> {
  for (const { message, stack } of await core.services.kiosk.takeCrashRecords()) {
    core.log.error('The previous run crashed', message)
    core.enqueueReport({ type: 'crash', message, stack })
  }
}
