import fc from 'fast-check'
import {
  getRefusal,
  getSessionId,
  startMirroring,
  type MirroringHarness,
} from '../../test/mirroring/mirroringHarness'
import { CHALLENGE_TIMEOUT_MS, MAX_WRONG_CODE_COUNT } from './createCodeGate'
import { generateCode } from './randomValues'

async function sendWrongCodes(harness: MirroringHarness, count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    const response = await harness.sendOffer({ code: harness.getWrongCode() })
    expect(getRefusal(response).code).toBe('wrong_code')
  }
}

/** Sends the correct code from off-site, and returns the options of the follow-up offer. */
async function requestChallenge({ sendOffer }: MirroringHarness) {
  const { details } = getRefusal(await sendOffer({ isOffSite: true }))
  return { isOffSite: true, query: { challengeToken: details?.challengeToken } }
}

it('admits the correct code after four wrong ones', async () => {
  const harness = startMirroring()
  await sendWrongCodes(harness, MAX_WRONG_CODE_COUNT - 1)
  expect((await harness.sendOffer()).status).toBe(201)
})

it('asks for a second code after five wrong ones, and for one again after that session', async () => {
  const harness = startMirroring()
  await sendWrongCodes(harness, MAX_WRONG_CODE_COUNT)
  const { code, details } = getRefusal(await harness.sendOffer())
  expect(code).toBe('second_code_required')
  const response = await harness.sendOffer({ query: { challengeToken: details?.challengeToken } })
  harness.receiver.emitSession(getSessionId(response))
  harness.feature.endSession()
  expect((await harness.sendOffer()).status).toBe(201)
})

it('never changes or locks the code because of wrong ones', async () => {
  const harness = startMirroring()
  const code = harness.getCode()
  await sendWrongCodes(harness, 100)
  expect(getRefusal(await harness.sendOffer({ code })).code).toBe('second_code_required')
})

it('admits an off-site sender that reads the new code', async () => {
  const harness = startMirroring()
  const followUp = await requestChallenge(harness)
  expect(harness.getState().isSecondCodeRequested).toBe(true)
  expect((await harness.sendOffer(followUp)).status).toBe(201)
  expect(harness.getState().isSecondCodeRequested).toBe(false)
})

it('refuses an off-site sender that knows only the old code', async () => {
  const harness = startMirroring()
  const code = harness.getCode()
  const followUp = await requestChallenge(harness)
  expect(getRefusal(await harness.sendOffer({ ...followUp, code })).code).toBe('wrong_code')
})

it('allows one try for each challenge token', async () => {
  const harness = startMirroring()
  const followUp = await requestChallenge(harness)
  await harness.sendOffer({ ...followUp, code: harness.getWrongCode() })
  expect(getRefusal(await harness.sendOffer(followUp)).code).toBe('second_code_required')
})

it('voids a token when its code is found by guessing without it', async () => {
  const harness = startMirroring()
  const followUp = await requestChallenge(harness)
  await harness.sendOffer({ isOffSite: true, body: 'not SDP' })
  expect(getRefusal(await harness.sendOffer(followUp)).code).toBe('second_code_required')
})

it('expires a challenge token', async () => {
  const harness = startMirroring()
  const followUp = await requestChallenge(harness)
  await harness.context.clock.advance(CHALLENGE_TIMEOUT_MS)
  expect(getRefusal(await harness.sendOffer(followUp)).code).toBe('second_code_required')
})

it('generates four digits that differ from the previous code', () => {
  const bytes = fc.uint8Array({ minLength: 6, maxLength: 6 })
  fc.assert(
    fc.property(bytes, fc.stringMatching(/^\d{4}$/), (randomBytes, previousCode) => {
      const code = generateCode(() => Uint8Array.from(randomBytes), previousCode)
      expect(code).toMatch(/^\d{4}$/)
      expect(code).not.toBe(previousCode)
    }),
    { seed: 9725 },
  )
})
