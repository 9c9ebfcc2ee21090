import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Session } from './admission'

export interface SessionConnection {
  streamUrl: string | null
  isPaused: boolean
  isInterrupted: boolean
}

export interface Prompt extends Session {
  /** Names the prompt to the presenter, who must not learn the session ID: it authorizes DELETE. */
  promptId: string
  remainingSeconds: number
}

export interface MirroringState {
  engineStatus: 'stopped' | 'running'
  lanUrl: string | null
  code: string
  /** A sender is waiting to read the new code, so it has to be visible. */
  isSecondCodeRequested: boolean
  presenter: Session | null
  /** The presenter's connection and, before its first frame, the applicant's; by session ID. */
  connections: Record<string, SessionConnection>
  prompt: Prompt | null
  isBannerVisible: boolean
  isMuted: boolean
}

export type MirroringStore = StoreApi<MirroringState>

export function createMirroringStore(): MirroringStore {
  return createStore<MirroringState>(() => ({
    engineStatus: 'stopped',
    lanUrl: null,
    code: '',
    isSecondCodeRequested: false,
    presenter: null,
    connections: {},
    prompt: null,
    isBannerVisible: false,
    isMuted: false,
  }))
}
