import type { CancelTimer, Timers } from '../platform/deviceClock'
import type { MirroringStore } from './mirroringStore'
import { generateCode, generateToken, type GetRandomBytes } from './randomValues'
import type { Refusal } from './refusals'

export const MAX_WRONG_CODE_COUNT = 5
export const CHALLENGE_TIMEOUT_MS = 120_000

export interface CodeAttempt {
  code: string | undefined
  challengeToken: string | undefined
  isOffSite: boolean
}

export interface CodeGate {
  /** Returns null if the sender has proved that it can see the display. */
  verifyAttempt(attempt: CodeAttempt): Refusal | null
  /** Rotates the code and discards the wrong-code count and any challenge. */
  reset(): void
}

/**
 * Owns the store's code. A suspect sender must also read a second code, with a single try, so a
 * guess succeeds once in 10^8 and the code itself never has to be locked.
 */
export function createCodeGate(
  store: MirroringStore,
  timers: Timers,
  getRandomBytes: GetRandomBytes,
): CodeGate {
  let wrongCodeCount = 0
  let challenge: { token: string; cancelExpiry: CancelTimer } | null = null

  function rotateCode(): void {
    store.setState(({ code }) => ({ code: generateCode(getRandomBytes, code) }))
  }

  function endChallenge(): void {
    challenge?.cancelExpiry()
    challenge = null
    store.setState({ isSecondCodeRequested: false })
  }

  function startChallenge(): Refusal {
    challenge?.cancelExpiry()
    const token = generateToken(getRandomBytes)
    challenge = { token, cancelExpiry: timers.setTimeout(endChallenge, CHALLENGE_TIMEOUT_MS) }
    rotateCode()
    store.setState({ isSecondCodeRequested: true })
    return { code: 'second_code_required', details: { challengeToken: token } }
  }

  function verifyAttempt({ code, challengeToken, isOffSite }: CodeAttempt): Refusal | null {
    if (code === undefined) return { code: 'wrong_code' }
    const isSecondCode = challenge !== null && challengeToken === challenge.token
    if (isSecondCode) endChallenge()
    if (code !== store.getState().code) {
      wrongCodeCount += 1
      return { code: 'wrong_code' }
    }
    const isSuspect = isOffSite || wrongCodeCount >= MAX_WRONG_CODE_COUNT
    return isSuspect && !isSecondCode ? startChallenge() : null
  }

  function reset(): void {
    wrongCodeCount = 0
    endChallenge()
    rotateCode()
  }

  reset()
  return { verifyAttempt, reset }
}
