import type { MirrorReceiver, Sender } from '../../modules/mirror-receiver'
import type { CancelTimer } from '../platform/deviceClock'
import { createEventEmitter, type Unsubscribe } from '../platform/eventEmitter'
import type { FeatureContext } from '../root/featureContext'
import {
  createAdmissionState,
  findRefusal,
  reduceAdmission,
  type AdmissionEffect,
  type AdmissionEvent,
  type AdmissionPolicy,
  type AdmissionState,
  type Session,
} from './admission'
import type { MirroringStore, Prompt } from './mirroringStore'
import type { Refusal } from './refusals'

export const BANNER_DURATION_MS = 3000
const SECOND_MS = 1000

export interface SessionController {
  findRefusal(): Refusal | null
  /** Resolves with null once the sender may connect, which can be after a prompt. */
  requestAdmission(sessionId: string, sender: Sender): Promise<Refusal | null>
  dispatch(event: AdmissionEvent): void
  onEffect(listener: (effect: AdmissionEffect) => void): Unsubscribe
  getState(): AdmissionState
  /** Ends the prompt and every session, which also releases the timers. */
  stop(): void
}

/** Runs the admission state machine: its timers, its effects, and its projection into the store. */
export function createSessionController(
  context: FeatureContext,
  receiver: MirrorReceiver,
  store: MirroringStore,
  initialPolicy: AdmissionPolicy,
): SessionController {
  const { clock, log } = context
  const effects = createEventEmitter<AdmissionEffect>()
  const decisions = new Map<string, (refusal: Refusal | null) => void>()
  const queue: AdmissionEvent[] = []
  let state = createAdmissionState(initialPolicy)
  let cancelDeadline: CancelTimer | undefined
  let cancelBanner: CancelTimer | undefined
  let startedAtMs = 0

  // Updating the store changes the display's state, which dispatches a policy event in turn.
  function dispatch(event: AdmissionEvent): void {
    if (queue.push(event) > 1) return
    try {
      for (const queuedEvent of queue) applyEvent(queuedEvent)
    } finally {
      queue.length = 0
    }
  }

  function applyEvent(event: AdmissionEvent): void {
    const transition = reduceAdmission(state, event, clock.getMonotonicMs())
    state = transition.state
    for (const effect of transition.effects) {
      runEffect(effect)
      effects.emit(effect)
    }
    scheduleDeadline()
    const { presenter, policy } = state
    receiver.setAudibleSession(policy.isAlertActive ? null : (presenter?.sessionId ?? null))
    store.setState({ presenter, prompt: getPrompt(), isMuted: policy.isAlertActive })
  }

  function runEffect(effect: AdmissionEffect): void {
    switch (effect.type) {
      case 'refuse':
      case 'connect':
        decisions.get(effect.sessionId)?.(effect.type === 'refuse' ? effect.refusal : null)
        decisions.delete(effect.sessionId)
        return
      case 'disconnect':
        receiver.sendMessage(effect.sessionId, { type: 'session_ended', reason: effect.reason })
        receiver.closeSession(effect.sessionId)
        log.info(`Mirroring connection closed: ${effect.reason}`)
        return
      case 'session_started':
        return startSession(effect.session)
      case 'session_ended':
        cancelBanner?.()
        // Monotonic time keeps the duration right if the date is corrected during the session.
        return context.enqueueReport({
          type: 'mirror_session',
          senderName: effect.session.sender.name,
          senderPlatform: effect.session.sender.platform,
          startedAt: toIsoTime(startedAtMs),
          endedAt: toIsoTime(clock.getMonotonicMs()),
          endReason: effect.reason,
        })
    }
  }

  function startSession({ sender }: Session): void {
    startedAtMs = clock.getMonotonicMs()
    log.info(`Mirroring session started: ${sender.platform}`)
    store.setState({ isBannerVisible: true })
    const hideBanner = (): void => store.setState({ isBannerVisible: false })
    cancelBanner = clock.setTimeout(hideBanner, BANNER_DURATION_MS)
  }

  function toIsoTime(monotonicMs: number): string {
    return new Date(clock.getNowMs() - clock.getMonotonicMs() + monotonicMs).toISOString()
  }

  /** Fires on each whole second before the deadline too, which advances the prompt's countdown. */
  function scheduleDeadline(): void {
    cancelDeadline?.()
    if (!state.applicant) return
    const remainingMs = Math.max(1, state.applicant.deadlineMs - clock.getMonotonicMs())
    const delayMs = remainingMs % SECOND_MS || SECOND_MS
    cancelDeadline = clock.setTimeout(() => dispatch({ type: 'deadline' }), delayMs)
  }

  function getPrompt(): Prompt | null {
    if (state.applicant?.phase !== 'prompt') return null
    const { sessionId, sender, deadlineMs } = state.applicant
    const remainingSeconds = Math.ceil((deadlineMs - clock.getMonotonicMs()) / SECOND_MS)
    return { promptId: String(deadlineMs), sessionId, sender, remainingSeconds }
  }

  return {
    dispatch,
    onEffect: effects.subscribe,
    getState: () => state,
    findRefusal: () => findRefusal(state, clock.getMonotonicMs()),
    requestAdmission: (sessionId, sender) =>
      new Promise((resolve) => {
        decisions.set(sessionId, resolve)
        dispatch({ type: 'offer', sessionId, sender })
        if (state.applicant?.phase === 'prompt') context.bringToFront()
      }),
    stop: () => dispatch({ type: 'policy', policy: { ...state.policy, mode: 'disabled' } }),
  }
}
