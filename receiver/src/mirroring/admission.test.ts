import { FIRST_FRAME_TIMEOUT_MS, PROMPT_TIMEOUT_MS } from '@hallbeam/mirror-protocol'
import fc from 'fast-check'
import {
  createAdmissionState,
  findRefusal,
  PROMPT_COOLDOWN_MS,
  reduceAdmission,
  type AdmissionEffect,
  type AdmissionEvent,
  type AdmissionState,
} from './admission'

const SENDER = { name: 'Lectern PC', platform: 'windows' } as const
const OPTIONS = { seed: 9725, numRuns: 500, unbiased: true }

interface Step {
  before: AdmissionState
  event: AdmissionEvent
  after: AdmissionState
  effects: AdmissionEffect[]
  nowMs: number
}

const isRarelyTrue = fc.noBias(fc.nat(7)).map((value) => value === 0)
const policyArbitrary = fc.record({
  mode: fc.constantFrom('code', 'code', 'code', 'approval', 'approval', 'disabled'),
  allowTakeover: isRarelyTrue.map((value) => !value),
  isAlertActive: isRarelyTrue,
  isBlocked: isRarelyTrue,
})
const actionArbitrary = fc.record({
  type: fc.constantFrom(
    ...([
      'offer',
      'offer',
      'first_frame',
      'first_frame',
      'prompt_answer',
      'prompt_answer',
    ] as const),
    ...(['end', 'deadline', 'policy'] as const),
  ),
  target: fc.constantFrom('applicant', 'applicant', 'applicant', 'presenter', 'stale'),
  isAccepted: isRarelyTrue.map((value) => !value),
  reason: fc.constantFrom('sender_stop', 'timeout', 'error', 'display_stop'),
  policy: policyArbitrary,
  elapsedMs: fc.constantFrom(0, 10, 10, 100, 1000, 15_000),
})

/** Any order of offers, frames, stops, timeouts, prompt answers, alerts and setting changes. */
const historyArbitrary = fc
  .tuple(policyArbitrary, fc.array(actionArbitrary, { maxLength: 80, size: 'max' }))
  .map(([policy, actions]) => {
    let state = createAdmissionState(policy)
    let nowMs = 0
    return actions.map(({ target, elapsedMs, ...action }, index): Step => {
      const targetId = target === 'stale' ? undefined : state[target]?.sessionId
      const sessionId = action.type === 'offer' ? `${index}` : (targetId ?? `${index >> 1}`)
      const event: AdmissionEvent = { ...action, sessionId, sender: SENDER }
      const before = state
      nowMs += elapsedMs
      const transition = reduceAdmission(state, event, nowMs)
      state = transition.state
      return { before, event, after: state, effects: transition.effects, nowMs }
    })
  })

function assertForAnyHistory(check: (history: Step[]) => void): void {
  fc.assert(fc.property(historyArbitrary, check), OPTIONS)
}

function listSessionIds(history: Step[], type: 'refuse' | 'connect' | 'disconnect'): string[] {
  return history
    .flatMap((step) => step.effects)
    .flatMap((effect) => (effect.type === type ? effect.sessionId : []))
}

it('generates histories that include takeovers', () => {
  const effects = fc
    .sample(historyArbitrary, OPTIONS)
    .flat()
    .flatMap((step) => step.effects)
  const takeovers = effects.filter((effect) => 'reason' in effect && effect.reason === 'takeover')
  expect(takeovers.length).toBeGreaterThan(50)
})

it('never runs two sessions, and ends each one once', () => {
  assertForAnyHistory((history) => {
    let runningId: string | undefined
    for (const { effects, after } of history) {
      for (const effect of effects) {
        if (effect.type === 'session_started') {
          expect(runningId).toBeUndefined()
          runningId = effect.session.sessionId
        } else if (effect.type === 'session_ended') {
          expect(runningId).toBe(effect.session.sessionId)
          runningId = undefined
        }
      }
      expect(after.presenter?.sessionId).toBe(runningId)
    }
  })
})

it('answers every offer once, unless its prompt is still open', () => {
  assertForAnyHistory((history) => {
    const offeredIds = history.flatMap(({ event }) =>
      event.type === 'offer' ? event.sessionId : [],
    )
    const applicant = history.at(-1)?.after.applicant
    const answeredIds = [
      ...listSessionIds(history, 'refuse'),
      ...listSessionIds(history, 'connect'),
      ...(applicant?.phase === 'prompt' ? [applicant.sessionId] : []),
    ]
    expect(answeredIds.sort()).toEqual(offeredIds.sort())
  })
})

it('closes every connection once, except those of the presenter and the applicant', () => {
  assertForAnyHistory((history) => {
    const { presenter, applicant } = history.at(-1)?.after ?? {}
    const openIds = [presenter, applicant?.phase === 'connecting' ? applicant : null].flatMap(
      (session) => session?.sessionId ?? [],
    )
    expect([...listSessionIds(history, 'disconnect'), ...openIds].sort()).toEqual(
      listSessionIds(history, 'connect').sort(),
    )
  })
})

it('connects a sender only as the policy and the prompt allow', () => {
  assertForAnyHistory((history) => {
    for (const { event, after, effects } of history) {
      if (!effects.some((effect) => effect.type === 'connect')) continue
      const { policy, presenter } = after
      expect(policy.isAlertActive || policy.isBlocked || policy.mode === 'disabled').toBe(false)
      if (presenter) expect(policy.allowTakeover).toBe(true)
      if (presenter || policy.mode === 'approval') {
        expect(event).toMatchObject({ type: 'prompt_answer', isAccepted: true })
      }
    }
  })
})

it('removes a presenter only for its own end, a frame of its successor, or a lockout', () => {
  assertForAnyHistory((history) => {
    for (const { before, event, after } of history) {
      if (!before.presenter || before.presenter === after.presenter) continue
      const isOwnEnd = event.type === 'end' && event.sessionId === before.presenter.sessionId
      const isTakeover = event.type === 'first_frame' && before.applicant?.phase === 'connecting'
      const isLockout = after.policy.isBlocked || after.policy.mode === 'disabled'
      expect(isOwnEnd || isTakeover || isLockout).toBe(true)
    }
  })
})

it('frees the display from any applicant once the timeouts have passed', () => {
  const policy = {
    mode: 'code',
    allowTakeover: true,
    isAlertActive: false,
    isBlocked: false,
  } as const
  assertForAnyHistory((history) => {
    const lastStep = history.at(-1)
    if (!lastStep) return
    const nowMs = lastStep.nowMs + Math.max(PROMPT_TIMEOUT_MS, FIRST_FRAME_TIMEOUT_MS)
    const { state } = reduceAdmission(lastStep.after, { type: 'deadline' }, nowMs)
    expect(findRefusal({ ...state, policy }, nowMs + PROMPT_COOLDOWN_MS)).toBeNull()
  })
})
