import type { DisplayStatusMessage } from '../channelMessages'
import type { ScreenCapture } from './device'
import type { Presentation } from './state'

export function getSoundStatus(
  capture: ScreenCapture | null,
  isSoundShared: boolean,
): Presentation['soundStatus'] {
  if (!isSoundShared) return 'off'
  return capture?.audioTrack ? 'shared' : 'missing'
}

/** The fields of a presentation that the display owns. */
export function readDisplayStatus({
  code,
  isCoveredByAlert,
  takeoverPrompt,
}: DisplayStatusMessage): Pick<Presentation, 'code' | 'isCoveredByAlert' | 'takeoverRequest'> {
  const takeoverRequest = takeoverPrompt && {
    promptId: takeoverPrompt.promptId,
    senderName: takeoverPrompt.senderName,
    expiresAtMs: Date.now() + takeoverPrompt.remainingMs,
  }
  return { code, isCoveredByAlert, takeoverRequest }
}

export function createPresentation(
  status: DisplayStatusMessage,
  soundStatus: Presentation['soundStatus'],
): Presentation {
  return {
    ...readDisplayStatus(status),
    startedAtMs: Date.now(),
    isPaused: false,
    isReconnecting: false,
    quality: null,
    soundStatus,
  }
}
