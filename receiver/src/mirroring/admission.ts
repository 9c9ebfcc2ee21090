import {
  FIRST_FRAME_TIMEOUT_MS,
  PROMPT_TIMEOUT_MS,
  type EndReason,
} from '@hallbeam/mirror-protocol'
import type { Sender } from '../../modules/mirror-receiver'
import type { Refusal } from './refusals'

export const PROMPT_COOLDOWN_MS = 30_000

export interface AdmissionPolicy {
  mode: 'code' | 'approval' | 'disabled'
  allowTakeover: boolean
  isAlertActive: boolean
  isBlocked: boolean
}

export interface Session {
  sessionId: string
  sender: Sender
}

/** A sender whose code was accepted and whose picture is not on screen yet. */
export interface Applicant extends Session {
  phase: 'prompt' | 'connecting'
  deadlineMs: number
}

export interface AdmissionState {
  policy: AdmissionPolicy
  presenter: Session | null
  applicant: Applicant | null
  cooldownEndsAtMs: number
}

export type AdmissionEvent =
  | { type: 'offer'; sessionId: string; sender: Sender }
  | { type: 'prompt_answer'; sessionId: string; isAccepted: boolean }
  | { type: 'first_frame'; sessionId: string }
  | { type: 'end'; sessionId: string; reason: EndReason }
  | { type: 'deadline' }
  | { type: 'policy'; policy: AdmissionPolicy }

export type AdmissionEffect =
  | { type: 'refuse'; sessionId: string; refusal: Refusal }
  | { type: 'connect'; sessionId: string }
  | { type: 'disconnect'; sessionId: string; reason: EndReason }
  | { type: 'session_started'; session: Session }
  | { type: 'session_ended'; session: Session; reason: EndReason }

export interface Transition {
  state: AdmissionState
  effects: AdmissionEffect[]
}

export function createAdmissionState(policy: AdmissionPolicy): AdmissionState {
  return { policy, presenter: null, applicant: null, cooldownEndsAtMs: -Infinity }
}

/** The one place that decides who is on screen. `nowMs` is monotonic time. */
export function reduceAdmission(
  state: AdmissionState,
  event: AdmissionEvent,
  nowMs: number,
): Transition {
  const transition: Transition = { state: { ...state }, effects: [] }
  applyEvent(transition, event, nowMs)
  enforcePolicy(transition, nowMs)
  return transition
}

/** Says why a new sender would be refused, whatever its code. */
export function findRefusal(state: AdmissionState, nowMs: number): Refusal | null {
  const policyRefusal = findPolicyRefusal(state)
  if (policyRefusal) return policyRefusal
  if (state.applicant) return { code: 'display_busy' }
  if (!isPromptRequired(state) || nowMs >= state.cooldownEndsAtMs) return null
  const retryAfterSeconds = Math.ceil((state.cooldownEndsAtMs - nowMs) / 1000)
  return { code: 'prompt_cooldown', details: { retryAfterSeconds } }
}

function findPolicyRefusal({ policy, presenter }: AdmissionState): Refusal | null {
  if (policy.isAlertActive) return { code: 'alert_active' }
  if (policy.isBlocked) return { code: 'subscription_inactive' }
  if (policy.mode === 'disabled') return { code: 'mirroring_disabled' }
  return presenter && !policy.allowTakeover ? { code: 'display_busy' } : null
}

function isPromptRequired({ policy, presenter }: AdmissionState): boolean {
  return presenter !== null || policy.mode === 'approval'
}

function applyEvent(transition: Transition, event: AdmissionEvent, nowMs: number): void {
  const { state, effects } = transition
  if (event.type === 'policy') {
    state.policy = event.policy
    return
  }
  if (event.type === 'offer') {
    const { sessionId, sender } = event
    const refusal = findRefusal(state, nowMs)
    if (refusal) effects.push({ type: 'refuse', sessionId, refusal })
    // enforcePolicy admits the applicant at once if no prompt is required.
    else
      state.applicant = {
        sessionId,
        sender,
        phase: 'prompt',
        deadlineMs: nowMs + PROMPT_TIMEOUT_MS,
      }
    return
  }
  if (event.type === 'end' && event.sessionId === state.presenter?.sessionId) {
    return endPresenter(transition, event.reason)
  }

  const { applicant } = state
  if (!applicant) return
  const isForApplicant =
    event.type === 'deadline'
      ? nowMs >= applicant.deadlineMs
      : event.sessionId === applicant.sessionId
  if (!isForApplicant) return

  if (applicant.phase === 'connecting') {
    if (event.type === 'first_frame') promoteApplicant(transition, applicant)
    if (event.type === 'deadline') disconnectApplicant(transition, applicant, 'timeout')
    if (event.type === 'end') disconnectApplicant(transition, applicant, event.reason)
  } else if (event.type === 'prompt_answer' && event.isAccepted) {
    connectApplicant(transition, applicant, nowMs)
  } else if (event.type !== 'first_frame') {
    // A withdrawn prompt also starts the cooldown, or a sender could flash prompts at will.
    state.cooldownEndsAtMs = nowMs + PROMPT_COOLDOWN_MS
    const code = event.type === 'deadline' ? 'prompt_timeout' : 'prompt_declined'
    refuseApplicant(transition, applicant, { code })
  }
}

function enforcePolicy(transition: Transition, nowMs: number): void {
  const { state } = transition
  const { applicant, policy } = state
  if (policy.isBlocked || policy.mode === 'disabled') {
    endPresenter(transition, 'display_stop')
    if (applicant?.phase === 'connecting')
      disconnectApplicant(transition, applicant, 'display_stop')
  }
  if (applicant?.phase !== 'prompt') return
  const refusal = findPolicyRefusal(state)
  if (refusal) refuseApplicant(transition, applicant, refusal)
  else if (!isPromptRequired(state)) connectApplicant(transition, applicant, nowMs)
}

function refuseApplicant(
  { state, effects }: Transition,
  applicant: Session,
  refusal: Refusal,
): void {
  state.applicant = null
  effects.push({ type: 'refuse', sessionId: applicant.sessionId, refusal })
}

function connectApplicant({ state, effects }: Transition, applicant: Session, nowMs: number): void {
  state.applicant = {
    ...applicant,
    phase: 'connecting',
    deadlineMs: nowMs + FIRST_FRAME_TIMEOUT_MS,
  }
  effects.push({ type: 'connect', sessionId: applicant.sessionId })
}

function disconnectApplicant(
  { state, effects }: Transition,
  applicant: Session,
  reason: EndReason,
): void {
  state.applicant = null
  effects.push({ type: 'disconnect', sessionId: applicant.sessionId, reason })
}

function promoteApplicant(transition: Transition, { sessionId, sender }: Session): void {
  endPresenter(transition, 'takeover')
  const session = { sessionId, sender }
  transition.state.presenter = session
  transition.state.applicant = null
  transition.effects.push({ type: 'session_started', session })
}

function endPresenter({ state, effects }: Transition, reason: EndReason): void {
  const session = state.presenter
  if (!session) return
  state.presenter = null
  effects.push(
    { type: 'disconnect', sessionId: session.sessionId, reason },
    { type: 'session_ended', session, reason },
  )
}
