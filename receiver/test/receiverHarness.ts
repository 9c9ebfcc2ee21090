import { POLL_INTERVAL_MS } from '../src/pairing/pairingTask'
import { createFeatures, type FeaturePlatforms, type Features } from '../src/root/features'
import { createReceiver, type Phase, type Receiver } from '../src/root/receiver'
import { createFakeAlertPlatform } from './alerts/fakeAlertPlatform'
import { createFakeClock, type FakeClock } from './fakeClock'
import {
  createFakeDevice,
  createFakeServices,
  type FakeDevice,
  type FakeServices,
} from './fakeDevice'
import { createFakeMirroringPlatform } from './mirroring/fakeMirroringPlatform'
import { createFakeSignagePlatform } from './signage/fakeSignagePlatform'
import { createSimulatedServer, type NetworkFault, type SimulatedServer } from './simulatedServer'

/** The whole receiver, features included, on a fake device. */
export interface ReceiverHarness {
  clock: FakeClock
  device: FakeDevice
  server: SimulatedServer
  services: FakeServices
  platforms: FeaturePlatforms
  receiver: Receiver<Features>
  getPhase(): Phase
  /** Cuts the power and starts the app again. */
  restart(): Promise<void>
  /** Applies `fault` to requests, and drops or restores the socket with it. */
  setFault(fault: NetworkFault | null): Promise<void>
}

export async function startReceiver(
  deviceOverrides: Partial<FakeDevice> = {},
  fault: NetworkFault | null = null,
): Promise<ReceiverHarness> {
  const clock = createFakeClock()
  const device = createFakeDevice(deviceOverrides)
  const server = createSimulatedServer(clock)
  server.fault = fault

  function launchApp(): Pick<ReceiverHarness, 'services' | 'platforms' | 'receiver'> {
    const services = createFakeServices(device, clock, server.fetch)
    const platforms = {
      alerts: createFakeAlertPlatform(),
      mirroring: createFakeMirroringPlatform(),
      signage: createFakeSignagePlatform(),
    }
    const receiver = createReceiver(services, (context) => createFeatures(context, platforms))
    void receiver.start()
    return { services, platforms, receiver }
  }

  const harness: ReceiverHarness = {
    clock,
    device,
    server,
    ...launchApp(),
    getPhase: () => harness.receiver.phaseStore.getState().phase,
    async restart() {
      await clock.advance(0)
      clock.clearTimers()
      Object.assign(harness, launchApp())
      await clock.advance(0)
      await harness.setFault(server.fault)
    },
    async setFault(newFault) {
      server.fault = newFault
      const { notifier } = harness.services
      const isConnected = newFault === null && notifier.session !== null
      if (isConnected !== harness.receiver.core.syncStore.getState().isSocketConnected) {
        notifier.setConnected(isConnected)
      }
      await clock.advance(0)
    },
  }
  await clock.advance(0)
  return harness
}

/** Paired, synced and with its socket connected. */
export async function startPairedReceiver(
  deviceOverrides: Partial<FakeDevice> = {},
): Promise<ReceiverHarness> {
  const harness = await startReceiver(deviceOverrides)
  harness.server.claimCode()
  await harness.clock.advance(POLL_INTERVAL_MS)
  await harness.setFault(null)
  return harness
}
