import type { ConnectionQuality } from './connectionQuality'
import type { Outcome } from './outcome'

/** Where a display can be reached. At least one of the two origins is set. */
export interface DisplayTarget {
  connectionName: string
  serverUrl: string | null
  lanUrl: string | null
}

export interface TakeoverRequest {
  promptId: string
  senderName: string
  expiresAtMs: number
}

export interface Presentation {
  startedAtMs: number
  /** The code that the next presenter needs. */
  code: string
  isPaused: boolean
  isCoveredByAlert: boolean
  isReconnecting: boolean
  /** `missing`: sound was requested, but the chosen source has none. */
  soundStatus: 'off' | 'shared' | 'missing'
  quality: ConnectionQuality | null
  takeoverRequest: TakeoverRequest | null
}

export type ProgressPhase = 'capturing' | 'connecting' | 'waiting'
export type CodeRefusal = 'wrong_code' | 'second_code_required'

export type SenderState =
  | { phase: 'idle' }
  | { phase: ProgressPhase; target: DisplayTarget }
  | { phase: 'codeRefused'; target: DisplayTarget; refusal: CodeRefusal }
  | { phase: 'presenting'; target: DisplayTarget; presentation: Presentation }
  | { phase: 'ended'; target: DisplayTarget; outcome: Outcome; retryAfterSeconds?: number }
