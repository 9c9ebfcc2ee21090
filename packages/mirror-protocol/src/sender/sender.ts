import { ApiError } from '@hallbeam/api-client'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { DisplayStatusMessage } from '../channelMessages'
import { requestAdmission } from './admission'
import { createCaptureSlot } from './captureSlot'
import type { SenderDevice } from './device'
import type { ContentMode } from './encoderSettings'
import type { OutboundPeer } from './outboundPeer'
import { getOutcome, getRefusalDetails } from './outcome'
import { rememberDisplay, type PreferencesStore } from './preferences'
import { createPresentation, getSoundStatus, readDisplayStatus } from './presentation'
import { startSession, type Session } from './session'
import type { DisplayTarget, Presentation, SenderState } from './state'

export interface Sender {
  store: StoreApi<SenderState>
  /** Call it directly from a click: browsers open the capture picker only then. */
  start(target: DisplayTarget, code: string): Promise<void>
  /** Ends a presentation, or abandons whatever else is in progress and returns to `idle`. */
  stop(): void
  setPaused(isPaused: boolean): Promise<void>
  /** Opens the picker again. Dismissing it keeps the current source. */
  changeSource(): Promise<void>
  setContentMode(contentMode: ContentMode): Promise<void>
  answerTakeover(isAccepted: boolean): void
  dismissSoundWarning(): void
}

interface Attempt {
  controller: AbortController
  peer?: OutboundPeer
  session?: Session
}

export function createSender(device: SenderDevice, preferencesStore: PreferencesStore): Sender {
  const store = createStore<SenderState>(() => ({ phase: 'idle' }))
  const setState = (state: SenderState): void => store.setState(state, true)
  const captureSlot = createCaptureSlot(device, () => {
    if (store.getState().phase !== 'codeRefused') stop()
  })
  let attempt: Attempt | null = null
  let challengeToken: string | undefined

  function getPresentation(): Presentation | null {
    const state = store.getState()
    return state.phase === 'presenting' ? state.presentation : null
  }

  function updatePresentation(changes: Partial<Presentation>): void {
    const state = store.getState()
    if (state.phase !== 'presenting') return
    setState({ ...state, presentation: { ...state.presentation, ...changes } })
  }

  function getCurrentSoundStatus(): Presentation['soundStatus'] {
    return getSoundStatus(captureSlot.getCapture(), preferencesStore.getState().isSoundShared)
  }

  function endAttempt(nextState: SenderState): void {
    attempt?.controller.abort()
    attempt?.session?.stop()
    attempt = null
    challengeToken = undefined
    if (nextState.phase !== 'codeRefused') captureSlot.releaseCapture()
    setState(nextState)
  }

  function stop(): void {
    const state = store.getState()
    if (state.phase !== 'presenting') return endAttempt({ phase: 'idle' })
    endAttempt({ phase: 'ended', target: state.target, outcome: 'sender_stop' })
  }

  function handleStatus(target: DisplayTarget, status: DisplayStatusMessage): void {
    if (getPresentation()) return updatePresentation(readDisplayStatus(status))
    if (!status.isOnScreen) return
    const presentation = createPresentation(status, getCurrentSoundStatus())
    setState({ phase: 'presenting', target, presentation })
    rememberDisplay(preferencesStore, { ...target, lanUrl: status.lanUrl })
  }

  function handleFailure(target: DisplayTarget, error: unknown): void {
    const details = getRefusalDetails(error)
    const refusal = error instanceof ApiError ? error.code : null
    if (refusal === 'wrong_code' || refusal === 'second_code_required') {
      endAttempt({ phase: 'codeRefused', target, refusal })
      challengeToken = details.challengeToken
    } else {
      const { retryAfterSeconds } = details
      endAttempt({ phase: 'ended', target, outcome: getOutcome(error), retryAfterSeconds })
    }
  }

  async function start(target: DisplayTarget, code: string): Promise<void> {
    if (attempt) return
    const currentAttempt: Attempt = { controller: new AbortController() }
    const { signal } = currentAttempt.controller
    attempt = currentAttempt
    try {
      const { peer, resource } = await requestAdmission({
        device,
        captureSlot,
        preferences: preferencesStore.getState(),
        target,
        code,
        challengeToken,
        signal,
        onProgress(phase) {
          if (!signal.aborted) setState({ phase, target })
        },
      })
      currentAttempt.peer = peer
      currentAttempt.session = startSession(peer, resource, {
        onStatus: (status) => handleStatus(target, status),
        onHealth: updatePresentation,
        onEnd: (outcome) => endAttempt({ phase: 'ended', target, outcome }),
      })
    } catch (error) {
      if (!signal.aborted) handleFailure(target, error)
    }
  }

  /** A failure ends the session, because a screen reported as paused could still be visible. */
  async function syncTracks(): Promise<void> {
    const state = store.getState()
    if (state.phase !== 'presenting' || !attempt?.peer) return
    const { signal } = attempt.controller
    const capture = state.presentation.isPaused ? null : captureSlot.getCapture()
    try {
      await attempt.peer.sendCapture(capture, preferencesStore.getState().contentMode)
    } catch (error) {
      if (!signal.aborted) handleFailure(state.target, error)
    }
  }

  return {
    store,
    start,
    stop,

    async setPaused(isPaused) {
      updatePresentation({ isPaused })
      attempt?.session?.sendMessage({ type: 'pause', isPaused })
      await syncTracks()
    },

    async changeSource() {
      if (!attempt || !getPresentation()) return
      const { isSoundShared, contentMode } = preferencesStore.getState()
      const request = { isSoundShared, contentMode, signal: attempt.controller.signal }
      if (!(await captureSlot.replaceCapture(request).catch(() => null))) return
      updatePresentation({ soundStatus: getCurrentSoundStatus() })
      await syncTracks()
    },

    async setContentMode(contentMode) {
      preferencesStore.setState({ contentMode })
      await syncTracks()
    },

    answerTakeover(isAccepted) {
      const promptId = getPresentation()?.takeoverRequest?.promptId
      if (promptId === undefined) return
      attempt?.session?.sendMessage({ type: 'takeover_answer', promptId, isAccepted })
      updatePresentation({ takeoverRequest: null })
    },

    dismissSoundWarning: () => updatePresentation({ soundStatus: 'off' }),
  }
}
