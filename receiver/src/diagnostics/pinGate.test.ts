import { startPairedReceiver, type ReceiverHarness } from '../../test/receiverHarness'
import { TEST_PIN } from '../../test/simulatedServer'
import { FREE_ATTEMPT_COUNT, INITIAL_LOCKOUT_MS } from './pinGate'

async function enterWrongPins({ receiver }: ReceiverHarness, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) await receiver.pinGate.checkPin('000000')
}

test('the PIN is checked offline, also after a restart', async () => {
  const harness = await startPairedReceiver()
  await harness.setFault('outage')
  await harness.restart()

  expect(await harness.receiver.pinGate.checkPin('000000')).toBe(false)
  expect(await harness.receiver.pinGate.checkPin(TEST_PIN)).toBe(true)
})

test('four wrong tries cause no delay', async () => {
  const harness = await startPairedReceiver()

  await enterWrongPins(harness, FREE_ATTEMPT_COUNT - 1)

  expect(await harness.receiver.pinGate.checkPin(TEST_PIN)).toBe(true)
})

test('after five wrong tries, even the right PIN waits for the delay', async () => {
  const harness = await startPairedReceiver()
  await enterWrongPins(harness, FREE_ATTEMPT_COUNT)
  expect(await harness.receiver.pinGate.checkPin(TEST_PIN)).toBe(false)

  await harness.clock.advance(INITIAL_LOCKOUT_MS)

  expect(await harness.receiver.pinGate.checkPin(TEST_PIN)).toBe(true)
})

test('each further wrong try doubles the delay, which a restart does not end', async () => {
  const harness = await startPairedReceiver()
  await enterWrongPins(harness, FREE_ATTEMPT_COUNT)
  await harness.clock.advance(INITIAL_LOCKOUT_MS)
  await enterWrongPins(harness, 1)

  await harness.restart()

  expect(harness.receiver.pinGate.getRemainingLockoutMs()).toBe(2 * INITIAL_LOCKOUT_MS)
})
