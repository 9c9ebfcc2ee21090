import { createTestAlert } from '../../test/alerts/testAlert'
import { startPairedReceiver } from '../../test/receiverHarness'
import { NETWORK_FAULTS, type NetworkFault } from '../../test/simulatedServer'

const MINUTE_MS = 60_000

test('unpairing deletes everything of the organization and revokes the credential', async () => {
  const { clock, device, receiver, server, services, getPhase } = await startPairedReceiver()
  services.notifier.fire({ type: 'alert:new', alert: createTestAlert(), replacedAlertIds: [] })
  services.kiosk.clearWebsiteData.mockClear()

  await receiver.unpair()
  await clock.advance(0)

  expect(getPhase()).toBe('unpaired')
  expect([...device.keyValueStore.entries.keys()].sort()).toEqual(['clock', 'deviceId'])
  expect(device.secureStore.entries.size).toBe(0)
  expect(services.kiosk.clearWebsiteData).toHaveBeenCalledTimes(1)
  expect(services.notifier.session).toBeNull()
  expect(receiver.core.displayStateStore.getState().state).toBe('idle')
  expect(server.credential).toBeNull()
})

test('unpairing offline keeps only a token that can revoke, until the server acknowledges it', async () => {
  const harness = await startPairedReceiver()
  await harness.setFault('portalJson')
  await harness.receiver.unpair()
  await harness.restart()
  await harness.clock.advance(10 * MINUTE_MS)
  const storedSecrets = [...harness.device.secureStore.entries.values()].join()
  expect(storedSecrets).toContain('revocation-token-1')
  expect(storedSecrets).not.toContain('credential-1')

  await harness.setFault(null)
  await harness.clock.advance(MINUTE_MS)

  expect(harness.server.credential).toBeNull()
  expect(harness.device.secureStore.entries.size).toBe(0)
})

test('a revocation whose reply was lost is dropped at the next refusal', async () => {
  const harness = await startPairedReceiver()
  await harness.setFault('lostReply')
  await harness.receiver.unpair()

  await harness.setFault(null)
  await harness.clock.advance(MINUTE_MS)

  expect(harness.device.secureStore.entries.size).toBe(0)
})

test('a display removed in the dashboard returns to Pairing and says why', async () => {
  const { clock, receiver, server, services, getPhase } = await startPairedReceiver()
  server.credential = null

  services.notifier.fire({ type: 'display:removed' })
  await clock.advance(0)

  expect(getPhase()).toBe('unpaired')
  expect(receiver.pairingController.store.getState().wasRemoved).toBe(true)
})

test.each(Object.keys(NETWORK_FAULTS) as NetworkFault[])('%s never unpairs', async (fault) => {
  const harness = await startPairedReceiver()

  await harness.setFault(fault)
  await harness.clock.advance(20 * MINUTE_MS)

  expect(harness.getPhase()).toBe('paired')
  expect(harness.receiver.core.syncStore.getState().response?.display.name).toBe('Room 204')
})

test('a sync reply that arrives after unpairing writes nothing', async () => {
  const { clock, device, receiver } = await startPairedReceiver()

  void receiver.resync()
  await Promise.resolve()
  await receiver.unpair()
  await clock.advance(MINUTE_MS)

  expect(receiver.core.syncStore.getState().response).toBeNull()
  expect(device.keyValueStore.entries.has('displayCache')).toBe(false)
})

test('an unpairing that a power cut interrupted is completed at the next start', async () => {
  const harness = await startPairedReceiver()
  harness.device.secureStore.entries.delete('pairing')

  await harness.restart()

  expect(harness.getPhase()).toBe('unpaired')
  expect(harness.device.keyValueStore.entries.has('displayCache')).toBe(false)
})

test('an unpaired display can be paired again, with the same device ID', async () => {
  const { clock, receiver, server, getPhase } = await startPairedReceiver()
  await receiver.unpair()
  await clock.advance(0)

  server.claimCode()
  await clock.advance(MINUTE_MS)

  const codeRequests = server.requests.filter(({ route }) => route === 'POST /pairing/code')
  expect(codeRequests[1]?.body).toBe(codeRequests[0]?.body)
  expect(getPhase()).toBe('paired')
  expect(receiver.features.statusStore.getState().mirroringCode).toMatch(/^\d{4}$/)
})
