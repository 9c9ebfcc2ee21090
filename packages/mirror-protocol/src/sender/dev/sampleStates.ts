import type { DisplayTarget, Presentation, SenderState } from '../state'
import { OUTCOMES } from '../wording/outcomeNotices'

type ActiveState = Exclude<SenderState, { phase: 'idle' }>

function createDisplay(connectionName: string): DisplayTarget {
  return { connectionName, serverUrl: 'https://present.example.edu', lanUrl: null }
}

const target = createDisplay('Room 204')

export const SAMPLE_DISPLAYS: [DisplayTarget, ...DisplayTarget[]] = [
  target,
  createDisplay('Science Lab 2'),
  createDisplay('Library'),
  createDisplay('Staff Room'),
]

export const LONGEST_DISPLAY = createDisplay(
  'Performing Arts Center Auditorium, West Wing Mezzanine Lobby 7K2',
)

function createPresentingState(
  changes: Partial<Presentation>,
  display = target,
): Extract<SenderState, { phase: 'presenting' }> {
  const presentation: Presentation = {
    startedAtMs: Date.now() - 754_000,
    code: '4827',
    isPaused: false,
    isCoveredByAlert: false,
    isReconnecting: false,
    soundStatus: 'off',
    quality: { level: 'good', roundTripMs: 6 },
    takeoverRequest: null,
    ...changes,
  }
  return { phase: 'presenting', target: display, presentation }
}

function createTakeoverState(senderName: string): ActiveState {
  const takeoverRequest = { promptId: 'sample', senderName, expiresAtMs: Date.now() + 12_000 }
  return createPresentingState({ takeoverRequest })
}

/** Every state of the sender after `idle`, for both senders' galleries. */
export const SAMPLE_STATES = {
  capturing: { phase: 'capturing', target },
  connecting: { phase: 'connecting', target },
  waiting: { phase: 'waiting', target },
  'wrong-code': { phase: 'codeRefused', target, refusal: 'wrong_code' },
  'second-code': { phase: 'codeRefused', target, refusal: 'second_code_required' },
  presenting: createPresentingState({}),
  'presenting-paused': createPresentingState({ isPaused: true }),
  'presenting-covered': createPresentingState({ isCoveredByAlert: true }),
  'presenting-reconnecting': createPresentingState({ isReconnecting: true }),
  'presenting-without-sound': createPresentingState({ soundStatus: 'missing' }),
  'presenting-longest': createPresentingState(
    { startedAtMs: Date.now() - 37_230_000, quality: { level: 'poor', roundTripMs: 480 } },
    LONGEST_DISPLAY,
  ),
  takeover: createTakeoverState('Chromebook'),
  'takeover-longest': createTakeoverState('Mathematics Department Shared Laptop 012'),
  ...Object.fromEntries(
    OUTCOMES.map((outcome) => [
      `ended-${outcome.replaceAll('_', '-')}`,
      { phase: 'ended', target, outcome } as const,
    ]),
  ),
} satisfies Record<string, ActiveState>
